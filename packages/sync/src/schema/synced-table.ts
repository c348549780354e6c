/** Returns the SQL for a synced table: the common columns, `columnsSql` and the pending-row index. */
export function buildSyncedTableSql(tableName: string, columnsSql: string): string {
  return `
    create table "${tableName}" (id text primary key, storeId text, version integer, ${columnsSql});
    create index "${tableName}_pending" on "${tableName}" (storeId, version, id) where version is null;
  `;
}
