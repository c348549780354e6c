import type { Membership, PullCursor } from '@phone-shop/domain';
import { clearCachedResponses } from './cache';
import type { SyncedColumns } from './open-replica';
import type { ReplicaDatabase } from './tables';

export interface StoreState {
  storeId: string;
  storeEpoch: string;
  cursor: PullCursor | null;
  membership: Membership | null;
}

export async function listStoreStates(database: ReplicaDatabase): Promise<StoreState[]> {
  const rows = await database.selectFrom('storeState').selectAll().execute();
  return rows.map(({ storeId, storeEpoch, cursorJson, membershipJson }) => ({
    storeId,
    storeEpoch,
    cursor: cursorJson === null ? null : (JSON.parse(cursorJson) as PullCursor),
    membership: membershipJson === null ? null : (JSON.parse(membershipJson) as Membership),
  }));
}

export async function findStoreState(
  database: ReplicaDatabase,
  storeId: string,
): Promise<StoreState | undefined> {
  const storeStates = await listStoreStates(database);
  return storeStates.find((storeState) => storeState.storeId === storeId);
}

export async function readMemberships(
  database: ReplicaDatabase,
): Promise<Record<string, Membership | undefined>> {
  const storeStates = await listStoreStates(database);
  return Object.fromEntries(
    storeStates.map(({ storeId, membership }) => [storeId, membership ?? undefined]),
  );
}

/** Deletes everything that was read from the server for the store. The outbox is kept. */
export async function eraseStoreRows(
  transaction: ReplicaDatabase,
  syncedColumns: SyncedColumns,
  storeId: string,
): Promise<void> {
  for (const tableName of syncedColumns.keys()) {
    await transaction.deleteFrom(tableName).where('storeId', '=', storeId).execute();
  }
  // The triggers leave zero totals, which still name the store's models.
  await transaction.deleteFrom('deviceTotal').where('storeId', '=', storeId).execute();
  await transaction
    .updateTable('storeState')
    .set({ cursorJson: null, membershipJson: null })
    .where('storeId', '=', storeId)
    .execute();
  await clearCachedResponses(transaction);
}
