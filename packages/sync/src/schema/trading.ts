import { buildSyncedTableSql } from './synced-table';

// The replica is never analyzed: a new store's statistics would cause table scans once it grows.
// Without statistics, SQLite prefers an index that avoids a sort to a more selective one, so a
// lookup index ends with the sort columns of its query.
export const tradingSchemaSql = `
  ${buildSyncedTableSql('memberProfile', 'userId text, name text')}
  create index memberProfile_user on memberProfile (storeId, userId);

  ${buildSyncedTableSql('alias', 'targetId text, labelCode text')}
  create unique index alias_labelCode on alias (labelCode, storeId);

  ${buildSyncedTableSql(
    'customer',
    `fullName text, phone text, nationalId text, maskedNationalId text, note text, searchText text,
    createdBy text, createdAt text, deletedAt text`,
  )}
  create index customer_list on customer (storeId, createdAt, id, searchText)
    where deletedAt is null;
  create index customer_phone on customer (storeId, phone, createdAt);
  create index customer_nationalId on customer (storeId, nationalId, createdAt);

  ${buildSyncedTableSql(
    'device',
    `imei text, imei2 text, serial text, labelCode text, catalogModelId text, type text, brand text,
    modelText text, colour text, storageGb integer, condition text, batteryHealthPercent integer,
    replacedParts text, warrantyEnd text, listPriceKurus integer, isPublic integer,
    registryStatus text, registryModelText text, registryCheckedAt text, status text,
    statusChangedAt text, purchaseId text, saleId text, stockedAt text, searchText text,
    identifierText text, createdBy text, createdAt text, deletedAt text`,
  )}
  create index device_imei on device (storeId, imei) where deletedAt is null;
  create index device_imei2 on device (storeId, imei2) where deletedAt is null;
  create index device_serial on device (storeId, serial) where deletedAt is null;
  create index device_labelCode on device (storeId, labelCode) where deletedAt is null;
  create index device_model on device (storeId, searchText, statusChangedAt, storageGb)
    where deletedAt is null;
  create index device_list
    on device (storeId, statusChangedAt, id, searchText, identifierText, storageGb)
    where deletedAt is null;
  create index device_listByStatus
    on device (storeId, status, statusChangedAt, id, searchText, identifierText, storageGb)
    where deletedAt is null;

  ${buildSyncedTableSql(
    'deviceTransaction',
    `deviceId text, sequenceNumber integer, kind text, priceKurus integer, priceEnteredBy text,
    paymentMethod text, customerId text, purchaseId text, saleId text, note text,
    relatedStoreId text, relatedDeviceId text, writeOffReason text,
    businessDate text, createdBy text, createdAt text, deletedAt text`,
  )}
  create index deviceTransaction_device on deviceTransaction (deviceId, sequenceNumber);
  create index deviceTransaction_customer on deviceTransaction (customerId, createdAt, id)
    where customerId is not null;
  create index deviceTransaction_sale on deviceTransaction (saleId, kind, storeId)
    where saleId is not null;
  create index deviceTransaction_totals
    on deviceTransaction (storeId, kind, businessDate, priceKurus) where deletedAt is null;

  ${buildSyncedTableSql(
    'cashMovement',
    `direction text, category text, amountKurus integer, paymentMethod text, sourceId text,
    deviceId text, accessoryId text, saleId text, purchaseId text, note text, businessDate text,
    createdBy text, createdAt text, reversedAt text`,
  )}
  create index cashMovement_source on cashMovement (storeId, sourceId, createdAt);
  create index cashMovement_device on cashMovement (deviceId);
  create index cashMovement_list on cashMovement (storeId, createdAt, id);
  create index cashMovement_totals
    on cashMovement (storeId, businessDate, direction, paymentMethod, amountKurus)
    where reversedAt is null;

  ${buildSyncedTableSql(
    'receivable',
    `saleId text, deviceId text, customerId text, amountKurus integer, collectedKurus integer,
    openKurus integer, dueDate text, createdBy text, createdAt text`,
  )}
  create index receivable_sale on receivable (storeId, saleId);
  create index receivable_open on receivable (storeId, customerId) where openKurus > 0;

  ${buildSyncedTableSql(
    'auditEntry',
    `action text, recordType text, recordId text, recordName text, deviceId text, changesJson text,
    createdBy text, createdAt text`,
  )}
  create index auditEntry_list on auditEntry (storeId, createdAt, id);

  ${buildSyncedTableSql(
    'rejectedMutation',
    `operationName text, inputJson text, errorCode text, createdBy text, createdAt text,
    authorDismissedAt text, ownerDismissedAt text`,
  )}
`;
