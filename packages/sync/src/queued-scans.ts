import { sql, type SelectQueryBuilder } from 'kysely';
import { selectQueuedMutations } from './replica/outbox';
import type { ReplicaDatabase, ReplicaTables } from './replica/tables';

// A scan only inserts its own row, so a pull can be applied around the scans that are still queued.
const SCAN_MUTATION_NAME = 'counts.scan';

export async function hasQueuedMutationExceptScans(
  database: ReplicaDatabase,
  storeId: string,
): Promise<boolean> {
  const entry = await selectQueuedMutations(database, storeId)
    .select('id')
    .where('name', '!=', SCAN_MUTATION_NAME)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export function selectQueuedScanIds(
  database: ReplicaDatabase,
  storeId: string,
): SelectQueryBuilder<ReplicaTables, 'outbox', { scanId: string }> {
  return selectQueuedMutations(database, storeId)
    .select(sql<string>`inputJson ->> 'scanId'`.as('scanId'))
    .where('name', '=', SCAN_MUTATION_NAME);
}

/**
 * Gives the pending scans that remain after a pull the state that the server will: they move to the
 * count that theirs was merged into, and become duplicates of what another phone scanned first.
 */
export async function reconcileQueuedScans(
  transaction: ReplicaDatabase,
  storeId: string,
): Promise<void> {
  await sql`
    update countScan set countId = alias.targetId from alias
    where alias.id = countScan.countId
      and countScan.storeId = ${storeId} and countScan.version is null
  `.execute(transaction);
  await sql`
    update countScan set result = 'duplicate'
    where storeId = ${storeId} and version is null and exists (
      select 1 from countScan as synced
      where synced.countId = countScan.countId and synced.matchKey = countScan.matchKey
        and synced.version is not null and synced.deletedAt is null
    )
  `.execute(transaction);
}
