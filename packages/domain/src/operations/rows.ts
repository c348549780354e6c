import type { Kysely } from 'kysely';
import { DomainError } from '../errors';
import type { StoreTables, SyncedTableName } from '../tables';
import type { MutationContext } from './context';
import type { SyncedRow } from './synced-row';

/** Updates one row of the context's store and sets its version, so that the change syncs. */
export async function updateRow<TableName extends SyncedTableName>(
  context: MutationContext,
  tableName: TableName,
  id: string,
  changes: Partial<StoreTables[TableName]>,
): Promise<void> {
  // Kysely cannot resolve columns of a generic table name; the signature checks them instead.
  const database = context.database as unknown as Kysely<Record<SyncedTableName, SyncedRow>>;
  await database
    .updateTable<SyncedTableName>(tableName)
    .set({ ...changes, version: context.version })
    .where('storeId', '=', context.storeId)
    .where('id', '=', id)
    .execute();
}

/** A missing row, a deleted row and another store's row all give the same error. */
export function requireRow<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) {
    throw new DomainError('NOT_FOUND', `${description} does not exist`);
  }
  return row;
}
