import type { ServerContext } from '@phone-shop/server';
import { sql } from 'kysely';
import { SYNCED_TABLE_NAMES } from '../../apps/server/src/sync/policies';

const TABLE_NAMES = ['store', 'membership', 'mutationOutcome', ...SYNCED_TABLE_NAMES];

export interface StoreBackup {
  storeIds: string[];
  /** The rows of each table as a JSON array, by table name. */
  rowsJson: Record<string, string | null>;
}

/** Copies only the given stores, so that other users of the database are unaffected. */
export async function createBackup(
  database: ServerContext['database'],
  storeIds: string[],
): Promise<StoreBackup> {
  const selections = TABLE_NAMES.map(
    (tableName) => sql`(
      select json_agg(source)::text from ${sql.table(tableName)} as source
      where ${sql.ref(tableName === 'store' ? 'id' : 'storeId')} = any(${storeIds})
    ) as ${sql.id(tableName)}`,
  );
  const query = sql<StoreBackup['rowsJson']>`select ${sql.join(selections)}`;
  const { rows } = await query.execute(database);
  return { storeIds, rowsJson: rows[0] };
}

/** Replaces the stores' rows and changes their epoch, as the restore procedure does. */
export function restoreBackup(
  database: ServerContext['database'],
  { storeIds, rowsJson }: StoreBackup,
) {
  const insertions = TABLE_NAMES.map(
    (tableName) => sql`${sql.id(`${tableName}Insertion`)} as (
      insert into ${sql.table(tableName)}
      select * from json_populate_recordset(null::${sql.table(tableName)}, ${rowsJson[tableName]})
    )`,
  );
  return database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('store').where('id', 'in', storeIds).execute();
    // Foreign keys are checked at the end of a statement, so one statement needs no table order.
    await sql`with ${sql.join(insertions)} select`.execute(transaction);
    await transaction
      .updateTable('store')
      .set({ epoch: sql`gen_random_uuid()` })
      .where('id', 'in', storeIds)
      .execute();
  });
}
