/** Returns a statement that adds the stored device to `deviceTotal`, or subtracts it. */
function buildDeviceTotalUpdateSql(deviceId: string, sign: 1 | -1): string {
  return `
    insert into deviceTotal (storeId, searchText, status, deviceCount)
    select storeId, searchText, status, ${sign} from device
    where id = ${deviceId} and deletedAt is null
    on conflict do update set deviceCount = deviceCount + excluded.deviceCount;`;
}

export const derivedTableSchemaSql = `
  create view cashTotal as
    select storeId, businessDate, direction, paymentMethod, amountKurus from cashMovement
    where reversedAt is null;

  create view tradeTotal as
    select storeId, businessDate, kind, 1 as transactionCount, priceKurus from deviceTransaction
    where deletedAt is null and kind in ('purchase', 'sale', 'return');

  create table deviceTotal (
    storeId text, searchText text, status text, deviceCount integer,
    primary key (storeId, searchText, status)
  ) without rowid;
  insert into deviceTotal
    select storeId, searchText, status, count(*) from device where deletedAt is null
    group by storeId, searchText, status;
  create view deviceModel as select storeId, searchText from deviceTotal;

  -- "insert or replace" fires no delete trigger for the row that it replaces.
  create trigger deviceTotal_before_insert before insert on device
    begin ${buildDeviceTotalUpdateSql('new.id', -1)} end;
  create trigger deviceTotal_after_insert after insert on device
    begin ${buildDeviceTotalUpdateSql('new.id', 1)} end;
  create trigger deviceTotal_before_update before update on device
    begin ${buildDeviceTotalUpdateSql('old.id', -1)} end;
  create trigger deviceTotal_after_update after update on device
    begin ${buildDeviceTotalUpdateSql('new.id', 1)} end;
  create trigger deviceTotal_before_delete before delete on device
    begin ${buildDeviceTotalUpdateSql('old.id', -1)} end;
`;
