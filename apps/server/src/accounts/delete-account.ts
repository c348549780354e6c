import { randomUUID } from 'node:crypto';
import {
  DomainError,
  type Language,
  type Membership,
  type StoreDeletionOutcome,
} from '@phone-shop/domain';
import type { Session } from '../auth/session-loader';
import type { ServerDatabase } from '../database/tables';
import { endMembership } from '../memberships/change-membership';
import { listActiveMembers } from '../memberships/membership-records';
import type { ServerContext } from '../server-context';
import type { StoreLock } from '../sync/store-lock';
import { markStoreAccountsChanged } from './account-changes';
import { lockUserStores, writeUserName } from './update-user';

const ANONYMOUS_NAMES: Record<Language, string> = { en: 'Deleted user', tr: 'Silinmiş kullanıcı' };

function getOutcome(otherMembers: Membership[]): StoreDeletionOutcome['outcome'] {
  if (otherMembers.length === 0) {
    return 'deleted';
  }
  return otherMembers.some(({ role }) => role === 'owner') ? 'kept' : 'blocked';
}

export async function listDeletionOutcomes(
  database: ServerDatabase,
  userId: string,
): Promise<StoreDeletionOutcome[]> {
  const stores = await database
    .selectFrom('membership')
    .innerJoin('store', 'store.id', 'membership.storeId')
    .select(['storeId', 'store.name as storeName'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('store.createdAt')
    .execute();

  const outcomes: StoreDeletionOutcome[] = [];
  for (const store of stores) {
    const members = await listActiveMembers(database, store.storeId);
    const otherMembers = members.filter((member) => member.userId !== userId);
    outcomes.push({ ...store, outcome: getOutcome(otherMembers) });
  }
  return outcomes;
}

function assertDeletable(outcomes: StoreDeletionOutcome[], confirmedStoreIds: string[]): void {
  for (const { storeId, outcome } of outcomes) {
    if (outcome === 'blocked') {
      throw new DomainError('LAST_OWNER', `storeId=${storeId} has staff and no other owner`);
    }
    if (outcome === 'deleted' && !confirmedStoreIds.includes(storeId)) {
      throw new DomainError('CONFLICT', `storeId=${storeId} is missing from confirmedStoreIds`);
    }
  }
}

/** Also refreshes the accounts of the pending invitees, whose invitations go with the store. */
async function deleteStore({ transaction, storeId }: StoreLock): Promise<void> {
  await markStoreAccountsChanged(transaction, storeId, ['invited']);
  await transaction.deleteFrom('store').where('id', '=', storeId).execute();
}

/** Detaches the address, so that signing in with it again creates an unrelated user. */
async function eraseAddress(
  transaction: ServerDatabase,
  { userId, email }: Session,
): Promise<void> {
  // The reserved top-level domain `invalid` can never receive a sign-in code.
  const anonymousEmail = `${randomUUID()}@deleted.invalid`;
  await transaction
    .updateTable('user')
    .set({ email: anonymousEmail })
    .where('id', '=', userId)
    .execute();
  await transaction
    .updateTable('membership')
    .set({ inviteEmail: anonymousEmail })
    .where('inviteEmail', '=', email)
    .where('status', '=', 'removed')
    .execute();
  await transaction
    .updateTable('invitationMail')
    .set({ recipient: anonymousEmail })
    .where('recipient', '=', email)
    .execute();
  await transaction.deleteFrom('signInCode').where('email', '=', email).execute();
}

/**
 * Anonymizes the user, whose row stays because the remaining stores' records refer to it.
 * A store with no other member is deleted, but only if `confirmedStoreIds` lists it.
 */
export function deleteAccount(
  server: ServerContext,
  session: Session,
  confirmedStoreIds: string[],
): Promise<void> {
  const { userId, email } = session;
  return server.database.transaction().execute(async (transaction) => {
    const locks = await lockUserStores(transaction, userId, ['invited', 'active', 'removed']);
    const outcomes = await listDeletionOutcomes(transaction, userId);
    assertDeletable(outcomes, confirmedStoreIds);

    const { authId, language } = await transaction
      .selectFrom('user')
      .select(['authId', 'language'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    await writeUserName(transaction, locks, userId, ANONYMOUS_NAMES[language]);
    for (const lock of locks) {
      const outcome = outcomes.find(({ storeId }) => storeId === lock.storeId)?.outcome;
      if (outcome === 'deleted') {
        await deleteStore(lock);
      } else {
        await endMembership(lock, email);
      }
    }
    await eraseAddress(transaction, session);
    await transaction.deleteFrom('notification').where('userId', '=', userId).execute();
    await transaction.deleteFrom('session').where('authId', '=', authId).execute();
  });
}
