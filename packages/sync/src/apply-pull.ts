import type { PullPage, RowIds, SyncedTableName, TableRows } from '@phone-shop/domain';
import { sql, type Expression } from 'kysely';
import {
  hasQueuedMutationExceptScans,
  reconcileQueuedScans,
  selectQueuedScanIds,
} from './queued-scans';
import { eraseRetainedPersonalData } from './replica/erase-personal-data';
import { hasQueuedMutation } from './replica/outbox';
import { eraseStoreRows } from './replica/store-state';
import type { ReplicaDatabase } from './replica/tables';
import { publishReload, type SyncContext } from './sync-context';

export async function stageRows(
  database: ReplicaDatabase,
  storeId: string,
  tables: TableRows[],
): Promise<void> {
  if (tables.length === 0) {
    return;
  }
  const stagedRows = tables.map(({ tableName, columns, rows }) => ({
    storeId,
    tableName,
    columnsJson: JSON.stringify(columns),
    rowsJson: JSON.stringify(rows),
  }));
  await database.insertInto('stagedRows').values(stagedRows).execute();
}

interface JsonRows {
  tableName: SyncedTableName;
  columns: string[];
  rowsJson: Expression<unknown>;
}

/** Upserts a JSON array of rows in one statement, skipping what only a newer server knows. */
async function upsertJsonRows(
  context: SyncContext,
  database: ReplicaDatabase,
  { tableName, columns, rowsJson }: JsonRows,
): Promise<void> {
  const knownColumns = columns.filter((column) =>
    context.syncedColumns.get(tableName)?.includes(column),
  );
  if (knownColumns.length === 0) {
    return;
  }
  const columnNames = knownColumns.map((column) => sql.id(column));
  const values = knownColumns.map((column) => sql`value ->> ${sql.lit(columns.indexOf(column))}`);
  // Materializing each row as JSONB parses it once, instead of looking up its text for each column.
  await sql`
    with parsedRow as materialized (select jsonb(value) as value from json_each(${rowsJson}))
    insert or replace into ${sql.table(tableName)} (${sql.join(columnNames)})
    select ${sql.join(values)} from parsedRow
  `.execute(database);
}

async function moveStagedRows(
  context: SyncContext,
  transaction: ReplicaDatabase,
  storeId: string,
): Promise<SyncedTableName[]> {
  const batches = await transaction
    .selectFrom('stagedRows')
    .select(['sequenceNumber', 'tableName', 'columnsJson'])
    .where('storeId', '=', storeId)
    .orderBy('sequenceNumber')
    .execute();

  for (const { sequenceNumber, tableName, columnsJson } of batches) {
    const rowsJson = transaction
      .selectFrom('stagedRows')
      .select('rowsJson')
      .where('sequenceNumber', '=', sequenceNumber);
    await upsertJsonRows(context, transaction, {
      tableName,
      columns: JSON.parse(columnsJson) as string[],
      rowsJson,
    });
    await transaction
      .deleteFrom('stagedRows')
      .where('sequenceNumber', '=', sequenceNumber)
      .execute();
  }
  return batches.map(({ tableName }) => tableName);
}

interface CompletePull {
  storeId: string;
  lastPage: PullPage;
  isReload: boolean;
  pendingRows: RowIds[];
}

async function writePull(
  context: SyncContext,
  transaction: ReplicaDatabase,
  { storeId, lastPage, isReload, pendingRows }: CompletePull,
): Promise<Set<SyncedTableName>> {
  if (isReload) {
    await eraseStoreRows(transaction, context.syncedColumns, storeId);
  }
  const pendingTableNames = pendingRows.map(({ tableName }) => tableName as SyncedTableName);
  // A scan can change other rows after the request. The response has no replacement for those.
  for (const { tableName, ids } of pendingRows) {
    await transaction
      .deleteFrom(tableName as SyncedTableName)
      .where('storeId', '=', storeId)
      .where('version', 'is', null)
      .where('id', 'in', sql<string>`(select value from json_each(${JSON.stringify(ids)}))`)
      .where('id', 'not in', selectQueuedScanIds(transaction, storeId))
      .execute();
  }

  await stageRows(transaction, storeId, lastPage.tables);
  const pulledTableNames = await moveStagedRows(context, transaction, storeId);
  if (pulledTableNames.includes('countScan') || pulledTableNames.includes('alias')) {
    await reconcileQueuedScans(transaction, storeId);
  }
  if (pulledTableNames.includes('customer')) {
    await eraseRetainedPersonalData(transaction, storeId);
  }
  await transaction
    .replaceInto('storeState')
    .values({
      storeId,
      storeEpoch: lastPage.storeEpoch,
      cursorJson: JSON.stringify(lastPage.cursor),
      membershipJson: JSON.stringify(lastPage.membership),
    })
    .execute();
  return new Set([...pendingTableNames, ...pulledTableNames]);
}

/**
 * Replaces the pending rows with the server's rows and stores the cursor, in one transaction.
 * Returns false, having written nothing, if a mutation was queued since the push. Count scans block
 * only a reload, so a phone sees the other phones' progress while it keeps scanning.
 */
export async function applyPull(context: SyncContext, pull: CompletePull): Promise<boolean> {
  const { storeId, isReload } = pull;
  const tableNames = await context.database.transaction().execute(async (transaction) => {
    const isBlocked = isReload
      ? await hasQueuedMutation(transaction, storeId)
      : await hasQueuedMutationExceptScans(transaction, storeId);
    return isBlocked ? null : writePull(context, transaction, pull);
  });
  if (!tableNames) {
    return false;
  }

  context.partialPulls.delete(storeId);
  if (isReload) {
    publishReload(context, storeId, pull.lastPage.membership);
  } else if (tableNames.size > 0) {
    context.publishChange({ storeId, tableNames, isReload });
  }
  return true;
}
