import { sql } from 'kysely';
import type { ServerDatabase } from './database/tables';

interface RestoreSummary {
  storeCount: number;
  revokedSessionCount: number;
}

/**
 * Gives every store of a restored database a new epoch, which makes the phones push their retained
 * mutations again. A restore also revives the sessions that were revoked after the backup, and
 * `shouldRevokeSessions` deletes them along with all others.
 */
export function finishRestore(
  database: ServerDatabase,
  { shouldRevokeSessions }: { shouldRevokeSessions: boolean },
): Promise<RestoreSummary> {
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('store')
      .set({ epoch: sql`gen_random_uuid()` })
      .executeTakeFirstOrThrow();
    const storeCount = Number(numUpdatedRows);
    if (!shouldRevokeSessions) {
      return { storeCount, revokedSessionCount: 0 };
    }
    const { numDeletedRows } = await transaction.deleteFrom('session').executeTakeFirstOrThrow();
    return { storeCount, revokedSessionCount: Number(numDeletedRows) };
  });
}
