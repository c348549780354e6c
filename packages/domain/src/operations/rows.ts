import type { Insertable, Kysely } from 'kysely';
import { DomainError } from '../errors';
import type { StoreTables, SyncedTableName } from '../tables';
import type { MutationContext } from './context';
import { prepareQuery, type PreparedQuery } from './prepare-query';
import type { SyncedRow } from './synced-row';

// Kysely cannot resolve the columns of a generic table name, so the exported signatures check them.
type AnyTables = Record<string, Partial<SyncedRow>>;
type RowInsert = PreparedQuery<object, unknown, AnyTables>;
type RowUpdate = PreparedQuery<SyncedRow, unknown, AnyTables>;

const insertsByTable: Record<string, RowInsert> = {};
const updatesByTable: Record<string, RowUpdate> = {};

function prepareInsert(tableName: string): RowInsert {
  return prepareQuery((database, row) => database.insertInto(tableName).values(row));
}

function prepareUpdate(tableName: string): RowUpdate {
  return prepareQuery((database, { storeId, id, ...changes }) =>
    database
      .updateTable(tableName)
      .set(changes)
      .where('storeId', '=', storeId)
      .where('id', '=', id),
  );
}

export async function insertRow<TableName extends SyncedTableName>(
  { database }: MutationContext,
  tableName: TableName,
  row: Insertable<StoreTables[TableName]>,
): Promise<void> {
  const runInsert = (insertsByTable[tableName] ??= prepareInsert(tableName));
  await runInsert(database as unknown as Kysely<AnyTables>, row);
}

/** Updates one row of the context's store and sets its version, so that the change syncs. */
export async function updateRow<TableName extends SyncedTableName>(
  { database, storeId, version }: MutationContext,
  tableName: TableName,
  id: string,
  changes: Partial<StoreTables[TableName]>,
): Promise<void> {
  const runUpdate = (updatesByTable[tableName] ??= prepareUpdate(tableName));
  await runUpdate(database as unknown as Kysely<AnyTables>, { ...changes, storeId, id, version });
}

/** A missing row, a deleted row and another store's row all give the same error. */
export function requireRow<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) {
    throw new DomainError('NOT_FOUND', `${description} does not exist`);
  }
  return row;
}
