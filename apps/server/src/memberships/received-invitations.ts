import { DomainError, type AccountInvitation } from '@phone-shop/domain';
import type { Session } from '../auth/session-loader';
import type { ServerDatabase } from '../database/tables';
import { writeNotifications } from '../notifications/write-notifications';
import type { ServerContext } from '../server-context';
import { createMutationContext } from '../sync/run-store-mutation';
import { lockStore, type StoreLock } from '../sync/store-lock';
import { endMembership } from './change-membership';
import { markEmployeeChanged } from './employees';
import { writeMemberProfile } from './membership-records';
import type { MembershipStatus } from './tables';

export function listInvitations(
  database: ServerDatabase,
  email: string,
): Promise<AccountInvitation[]> {
  return database
    .selectFrom('membership')
    .innerJoin('store', 'store.id', 'membership.storeId')
    .innerJoin('user as inviter', 'inviter.id', 'membership.invitedBy')
    .select([
      'membership.id as membershipId',
      'store.name as storeName',
      'store.city as storeCity',
      'inviter.name as inviterName',
      'role',
      'permissions',
    ])
    .where('inviteEmail', '=', email)
    .where('status', '=', 'invited')
    .orderBy('invitedAt', 'desc')
    .execute();
}

function createUnavailableError(membershipId: string): DomainError {
  return new DomainError(
    'INVITATION_NOT_AVAILABLE',
    `membershipId=${membershipId} is not a pending invitation to the session's address`,
  );
}

/** Locks the invitation's store, and then reads the status that no other request can now change. */
async function lockInvitation(
  transaction: ServerDatabase,
  email: string,
  membershipId: string,
): Promise<{ lock: StoreLock; status: MembershipStatus }> {
  const query = transaction
    .selectFrom('membership')
    .select(['storeId', 'status'])
    .where('id', '=', membershipId)
    .where('inviteEmail', '=', email);
  const { storeId } = await query.executeTakeFirstOrThrow(() =>
    createUnavailableError(membershipId),
  );
  const lock = await lockStore(transaction, storeId);
  const { status } = await query.executeTakeFirstOrThrow(() =>
    createUnavailableError(membershipId),
  );
  return { lock, status };
}

/** Repeating the call after a lost response succeeds and changes nothing. */
export function acceptInvitation(
  server: ServerContext,
  { userId, email }: Session,
  membershipId: string,
): Promise<{ storeId: string }> {
  return server.database.transaction().execute(async (transaction) => {
    const { lock, status } = await lockInvitation(transaction, email, membershipId);
    if (status === 'removed') {
      throw createUnavailableError(membershipId);
    }
    if (status === 'active') {
      return { storeId: lock.storeId };
    }

    const access = await transaction
      .updateTable('membership')
      .set({ userId, status: 'active' })
      .where('id', '=', membershipId)
      .returning(['role', 'permissions'])
      .executeTakeFirstOrThrow();
    await markEmployeeChanged(lock, email);
    await writeMemberProfile(lock, userId);

    const context = createMutationContext(server, lock, { userId, ...access });
    context.publishEvent({ type: 'invitation_accepted', membershipId });
    await writeNotifications(server, context);
    return { storeId: lock.storeId };
  });
}

export function declineInvitation(
  server: ServerContext,
  { email }: Session,
  membershipId: string,
): Promise<void> {
  return server.database.transaction().execute(async (transaction) => {
    const { lock, status } = await lockInvitation(transaction, email, membershipId);
    if (status !== 'invited') {
      throw createUnavailableError(membershipId);
    }
    await endMembership(lock, email);
  });
}
