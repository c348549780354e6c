import { DomainError, normalizeMemberAccess, type MemberAccess } from '@phone-shop/domain';
import type { StoreLock } from '../sync/store-lock';
import { getEmployeeOrThrow, markEmployeeChanged } from './employees';
import { listOwnerIds } from './membership-records';

/**
 * Applies `changes` to the membership of `email`, unless they leave the store without an owner.
 * The store lock makes the second of two concurrent requests see the first one's result.
 */
async function changeMembership(
  lock: StoreLock,
  email: string,
  changes: MemberAccess | { status: 'removed' },
): Promise<void> {
  const { transaction, storeId } = lock;
  await transaction
    .updateTable('membership')
    .set(changes)
    .where('storeId', '=', storeId)
    .where('inviteEmail', '=', email)
    .execute();

  const ownerIds = await listOwnerIds(transaction, storeId);
  if (ownerIds.length === 0) {
    throw new DomainError('LAST_OWNER', `storeId=${storeId} would have no active owner`);
  }
  await transaction
    .updateTable('store')
    .set({ ownerId: ownerIds[0] })
    .where('id', '=', storeId)
    .where('ownerId', 'not in', ownerIds)
    .execute();
  await markEmployeeChanged(lock, email);
}

export async function updateEmployee(
  lock: StoreLock,
  membershipId: string,
  access: MemberAccess,
): Promise<void> {
  const { email } = await getEmployeeOrThrow(lock, membershipId);
  await changeMembership(lock, email, normalizeMemberAccess(access));
}

/** The row stays, so that the former member's last push can be recorded as rejected. */
export function endMembership(lock: StoreLock, email: string): Promise<void> {
  return changeMembership(lock, email, { status: 'removed' });
}

/** Removes a member, or revokes a pending invitation. */
export async function removeEmployee(lock: StoreLock, membershipId: string): Promise<void> {
  const { email } = await getEmployeeOrThrow(lock, membershipId);
  await endMembership(lock, email);
}
