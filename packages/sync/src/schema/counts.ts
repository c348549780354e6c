import { buildSyncedTableSql } from './synced-table';

/** Returns a trigger body that adds the matching scans to `countTotal`, or subtracts them. */
function buildTotalUpdateSql(scanCondition: string, sign: 1 | -1): string {
  return `
    when exists (select 1 from countScan where ${scanCondition} and deletedAt is null) begin
      insert into countTotal (countId, result, scanCount, inStockCount)
      select countId, result, ${sign}, ${sign} * exists (
        select 1 from device
        where device.id = countScan.deviceId and status = 'in_stock' and device.deletedAt is null
      )
      from countScan where ${scanCondition} and deletedAt is null
      on conflict (countId, result) do update set
        scanCount = scanCount + excluded.scanCount,
        inStockCount = inStockCount + excluded.inStockCount;
    end;`;
}

/**
 * Returns triggers that subtract the scans which depend on a row before it is written, and add them
 * afterwards. The insert pair also covers `insert or replace`, which fires no delete trigger.
 * These tables must not be written with `on conflict`, which skips the trigger after the insert.
 */
function buildTotalTriggersSql(tableName: string, scanColumn: string): string {
  const triggers = ['insert', 'update', 'delete'].map((event) => {
    const scanCondition = `countScan.${scanColumn} = ${event === 'delete' ? 'old' : 'new'}.id`;
    return `
      create trigger ${tableName}_before_${event} before ${event} on ${tableName}
      ${buildTotalUpdateSql(scanCondition, -1)}
      create trigger ${tableName}_after_${event} after ${event} on ${tableName}
      ${buildTotalUpdateSql(scanCondition, 1)}`;
  });
  return triggers.join('');
}

// `countTotal` materializes the server's view of that name, so the live counters take constant time.
export const countSchemaSql = `
  ${buildSyncedTableSql(
    'stockCount',
    `status text, notCountedCount integer, notCountedValueKurus integer, createdBy text,
    createdAt text, finishedAt text`,
  )}
  create index stockCount_list on stockCount (storeId, status, createdAt, id);

  ${buildSyncedTableSql(
    'countScan',
    `countId text, code text, matchKey text, result text, deviceId text, listPriceKurus integer,
    createdBy text, createdAt text, deletedAt text`,
  )}
  create index countScan_matchKey on countScan (countId, matchKey) where deletedAt is null;
  create index countScan_device on countScan (deviceId, countId, result) where deletedAt is null;
  create index countScan_list on countScan (countId, result, createdAt, id) where deletedAt is null;

  ${buildSyncedTableSql(
    'countMissingDevice',
    'countId text, deviceId text, listPriceKurus integer, stockedAt text, deletedAt text',
  )}
  create index countMissingDevice_list on countMissingDevice (countId, stockedAt, id)
    where deletedAt is null;

  create table countTotal (
    countId text, result text, scanCount integer, inStockCount integer,
    primary key (countId, result)
  ) without rowid;
  ${buildTotalTriggersSql('countScan', 'id')}
  ${buildTotalTriggersSql('device', 'deviceId')}
`;
