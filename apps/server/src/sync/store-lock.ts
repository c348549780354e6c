import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';
import { createNotMemberError } from '../memberships/membership-records';
import { CHANGE_CHANNEL } from './change-listener';

export interface StoreLock {
  transaction: ServerDatabase;
  storeId: string;
  storeEpoch: string;
  /** The version of every row that the lock's holder writes. */
  version: number;
}

interface LockOptions {
  originSessionId?: string;
  /** The number of consecutive versions to reserve. The returned lock has the first one. */
  versionCount?: number;
}

/**
 * Increments the store's version. The row lock serializes the store's writers until the commit,
 * which then wakes the long poll of every phone except the one of `originSessionId`.
 */
export async function lockStore(
  transaction: ServerDatabase,
  storeId: string,
  { originSessionId = '', versionCount = 1 }: LockOptions = {},
): Promise<StoreLock> {
  const {
    rows: [store],
  } = await sql<{ version: number; epoch: string }>`
    update store set version = version + ${versionCount} where id = ${storeId}
    returning version, epoch, pg_notify(${CHANGE_CHANNEL}, ${`${storeId} ${originSessionId}`})
  `.execute(transaction);
  if (!store) {
    throw createNotMemberError(storeId);
  }
  return {
    transaction,
    storeId,
    storeEpoch: store.epoch,
    version: store.version - versionCount + 1,
  };
}
