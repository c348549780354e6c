import type {
  Membership,
  PullCursor,
  PullPosition,
  SyncedTableName,
  TableRows,
} from '@phone-shop/domain';
import { sql, type RawBuilder } from 'kysely';
import type { ServerDatabase } from '../database/tables';
import { SYNC_POLICIES, SYNCED_TABLE_NAMES } from './policies';
import type { SyncPolicy } from './policies/sync-policy';

export interface PullScope {
  snapshot: ServerDatabase;
  storeId: string;
  membership: Membership;
}

function buildVisibleRowsClause(
  { storeId, membership }: PullScope,
  tableName: SyncedTableName,
): RawBuilder<unknown> {
  const rowCondition = SYNC_POLICIES[tableName].buildRowCondition?.(membership) ?? sql`true`;
  return sql`from ${sql.table(tableName)} where "storeId" = ${storeId} and ${rowCondition}`;
}

/** Expresses `(version, table, id) > cursor` in a form that the table's version index serves. */
function buildCursorCondition(
  tableName: SyncedTableName,
  { version, position }: PullCursor,
): RawBuilder<unknown> {
  if (!position) {
    return sql`version > ${version}`;
  }
  if (tableName === position.tableName) {
    return sql`(version, id) > (${position.version}, ${position.id})`;
  }
  return sql`version > ${tableName < position.tableName ? position.version : position.version - 1}`;
}

/** Returns the sort keys of the first `limit` visible rows after `cursor`. */
export async function listChangedRowKeys(
  scope: PullScope,
  cursor: PullCursor,
  limit: number,
): Promise<PullPosition[]> {
  const selections = SYNCED_TABLE_NAMES.map(
    (tableName) => sql`(
      select version, ${sql.lit(tableName)} collate "C" as "tableName", id
      ${buildVisibleRowsClause(scope, tableName)} and ${buildCursorCondition(tableName, cursor)}
      order by version, id limit ${sql.lit(limit)}
    )`,
  );
  const { rows } = await sql<PullPosition>`
    ${sql.join(selections, sql` union all `)} order by version, "tableName", id limit ${sql.lit(limit)}
  `.execute(scope.snapshot);
  return rows;
}

export async function countVisibleRows(scope: PullScope): Promise<number> {
  const counts = SYNCED_TABLE_NAMES.map(
    (tableName) => sql`(select count(*) ${buildVisibleRowsClause(scope, tableName)})`,
  );
  const { rows } = await sql<{
    rowCount: number;
  }>`select ${sql.join(counts, sql` + `)} as "rowCount"`.execute(scope.snapshot);
  return rows[0]?.rowCount ?? 0;
}

/** Reads the rows with the given ids, redacted for the member. */
export async function readVisibleRows(
  scope: PullScope,
  tableName: SyncedTableName,
  ids: string[],
): Promise<TableRows> {
  const policy: SyncPolicy = SYNC_POLICIES[tableName];
  const columns = [
    'id',
    'storeId',
    'version',
    ...policy.columns,
    ...Object.keys(policy.redactedColumns ?? {}),
  ];
  const selections = columns.map((column) => {
    const value = policy.redactedColumns?.[column]?.(scope.membership) ?? sql.id(column);
    return sql`${value} as ${sql.id(column)}`;
  });
  const { rows } = await sql<Record<string, unknown>>`
    select ${sql.join(selections)} ${buildVisibleRowsClause(scope, tableName)} and id = any(${ids})
  `.execute(scope.snapshot);
  return { tableName, columns, rows: rows.map((row) => Object.values(row)) };
}
