import type { StoreTables, SyncedTableName } from '@phone-shop/domain';
import { sql, type QueryExecutorProvider } from 'kysely';
import { VISIBILITY_RULES } from './checks/visibility';

export const SYNCED_TABLE_NAMES = Object.keys(VISIBILITY_RULES) as SyncedTableName[];

export type StoreRows = { [TableName in SyncedTableName]: StoreTables[TableName][] };

/** Reads every synced row of the store, from the server's database or from a replica. */
export async function readStoreRows(database: QueryExecutorProvider, storeId: string) {
  const entries = [];
  for (const tableName of SYNCED_TABLE_NAMES) {
    const { rows } = await sql`
      select * from ${sql.table(tableName)} where "storeId" = ${storeId} order by id
    `.execute(database);
    entries.push([tableName, rows]);
  }
  return Object.fromEntries(entries) as StoreRows;
}
