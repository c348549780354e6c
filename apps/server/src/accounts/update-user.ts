import type { AccountUser } from '@phone-shop/domain';
import type { ServerDatabase } from '../database/tables';
import { listOwnerIds, writeMemberProfile } from '../memberships/membership-records';
import type { MembershipStatus } from '../memberships/tables';
import type { ServerContext } from '../server-context';
import { lockStore, type StoreLock } from '../sync/store-lock';
import { markAccountsChanged } from './account-changes';

/** Locks, in id order, each store in which the user's membership has one of `statuses`. */
export async function lockUserStores(
  transaction: ServerDatabase,
  userId: string,
  statuses: MembershipStatus[],
): Promise<StoreLock[]> {
  const memberships = await transaction
    .selectFrom('membership')
    .select('storeId')
    .where('userId', '=', userId)
    .where('status', 'in', statuses)
    .orderBy('storeId')
    .execute();
  const locks: StoreLock[] = [];
  for (const { storeId } of memberships) {
    locks.push(await lockStore(transaction, storeId));
  }
  return locks;
}

/** Changes the name on the user and in each locked store's records and employee list. */
export async function writeUserName(
  transaction: ServerDatabase,
  locks: StoreLock[],
  userId: string,
  name: string,
): Promise<void> {
  const affectedUserIds = [userId];
  for (const { storeId } of locks) {
    affectedUserIds.push(...(await listOwnerIds(transaction, storeId)));
  }
  // This precedes the update so that the user rows are locked in id order.
  await markAccountsChanged(transaction, affectedUserIds);
  await transaction.updateTable('user').set({ name }).where('id', '=', userId).execute();
  for (const lock of locks) {
    await writeMemberProfile(lock, userId);
  }
}

/** A store that the user has left keeps the name that they had there. */
export function renameUser(server: ServerContext, userId: string, name: string): Promise<void> {
  return server.database.transaction().execute(async (transaction) => {
    const locks = await lockUserStores(transaction, userId, ['active']);
    await writeUserName(transaction, locks, userId, name);
  });
}

export function updatePreferences(
  server: ServerContext,
  userId: string,
  preferences: Pick<AccountUser, 'language' | 'themePreference'>,
): Promise<void> {
  return server.database.transaction().execute(async (transaction) => {
    await transaction.updateTable('user').set(preferences).where('id', '=', userId).execute();
    await markAccountsChanged(transaction, [userId]);
  });
}
