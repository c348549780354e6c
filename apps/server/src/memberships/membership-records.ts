import { deriveId, DomainError, type Membership } from '@phone-shop/domain';
import type { ServerDatabase } from '../database/tables';
import type { MembershipStatus } from './tables';

/** Returns a current or former membership. An unknown store gives the same error as no membership. */
export async function getMembershipOrThrow(
  database: ServerDatabase,
  storeId: string,
  userId: string,
): Promise<Membership & { status: MembershipStatus }> {
  const membership = await database
    .selectFrom('membership')
    .select(['role', 'permissions', 'status'])
    .where('userId', '=', userId)
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  if (!membership) {
    throw createNotMemberError(storeId);
  }
  return { ...membership, userId };
}

export async function getActiveMembershipOrThrow(
  database: ServerDatabase,
  storeId: string,
  userId: string,
): Promise<Membership> {
  const { status, ...membership } = await getMembershipOrThrow(database, storeId, userId);
  if (status !== 'active') {
    throw createNotMemberError(storeId);
  }
  return membership;
}

export function createNotMemberError(storeId: string): DomainError {
  return new DomainError('FORBIDDEN', `The user is not a member of storeId=${storeId}`);
}

/** Returns the store's active members, the longest-standing first. */
export function listActiveMembers(
  database: ServerDatabase,
  storeId: string,
): Promise<Membership[]> {
  return database
    .selectFrom('membership')
    .select(['userId', 'role', 'permissions'])
    .where('storeId', '=', storeId)
    .where('status', '=', 'active')
    .orderBy('createdAt')
    .$narrowType<{ userId: string }>()
    .execute();
}

export async function listOwnerIds(database: ServerDatabase, storeId: string): Promise<string[]> {
  const members = await listActiveMembers(database, storeId);
  return members.filter(({ role }) => role === 'owner').map(({ userId }) => userId);
}

/** Copies the user's name into the store's synced `memberProfile` table, under the store lock. */
export async function writeMemberProfile(
  {
    transaction,
    storeId,
    version,
  }: { transaction: ServerDatabase; storeId: string; version: number },
  userId: string,
): Promise<void> {
  const name = transaction.selectFrom('user').select('name').where('id', '=', userId);
  await transaction
    .insertInto('memberProfile')
    .values({ id: deriveId(storeId, userId), storeId, userId, version, name })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ version, name }))
    .execute();
}
