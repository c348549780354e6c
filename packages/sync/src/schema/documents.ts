import { buildSyncedTableSql } from './synced-table';

export const documentSchemaSql = `
  ${buildSyncedTableSql(
    'document',
    `type text, mimeType text, fileName text, deviceId text, customerId text, transactionId text,
    requiredPermission text, publicPurchaseId text, uploadedAt text, createdBy text, createdAt text,
    deletedAt text`,
  )}
  create index document_list on document (storeId, createdAt, id) where deletedAt is null;
  create index document_listByType on document (storeId, type, createdAt, id)
    where deletedAt is null;
  create index document_device on document (storeId, deviceId, createdAt, id)
    where deletedAt is null;
  create index document_customer on document (storeId, customerId, createdAt, id)
    where deletedAt is null;
  create index document_transaction on document (storeId, transactionId, createdAt, id)
    where deletedAt is null;

  create table upload (sequenceNumber integer primary key, documentId text unique, storeId text);
`;
