import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';
import type { MembershipStatus } from '../memberships/tables';
import { CHANGE_CHANNEL } from '../sync/change-listener';

/** Makes the users' phones fetch their account, and their cached server lists, again. */
export async function markAccountsChanged(
  transaction: ServerDatabase,
  userIds: string[],
): Promise<void> {
  // Locking in id order prevents a deadlock between two stores that share members.
  await sql`
    update "user" set version = version + 1
    where id in (select id from "user" where id = any(${userIds}) order by id for no key update)
    returning pg_notify(${CHANGE_CHANNEL}, id::text)
  `.execute(transaction);
}

/** Marks the accounts whose membership of the store has one of `statuses`. */
export async function markStoreAccountsChanged(
  transaction: ServerDatabase,
  storeId: string,
  statuses: MembershipStatus[],
): Promise<void> {
  const users = await transaction
    .selectFrom('membership')
    .innerJoin('user', 'user.email', 'membership.inviteEmail')
    .select('user.id')
    .where('storeId', '=', storeId)
    .where('status', 'in', statuses)
    .execute();
  const userIds = users.map(({ id }) => id);
  await markAccountsChanged(transaction, userIds);
}
