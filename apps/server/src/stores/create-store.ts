import { normalizePhoneNumber, type StoreFields } from '@phone-shop/domain';
import { markAccountsChanged } from '../accounts/account-changes';
import type { Session } from '../auth/session-loader';
import { getActiveMembershipOrThrow, writeMemberProfile } from '../memberships/membership-records';
import type { ServerContext } from '../server-context';
import { lockStore } from '../sync/store-lock';

/** Repeating the call with the same `storeId` does not create a second store. */
export async function createStore(
  server: ServerContext,
  { userId, email }: Session,
  storeId: string,
  fields: StoreFields,
): Promise<void> {
  const createdAt = server.clock.getNow().toISOString();
  await server.database.transaction().execute(async (transaction) => {
    const insertedStore = await transaction
      .insertInto('store')
      .values({
        ...fields,
        phone: normalizePhoneNumber(fields.phone),
        id: storeId,
        ownerId: userId,
        createdAt,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedStore) {
      await getActiveMembershipOrThrow(transaction, storeId, userId);
      return;
    }

    await transaction
      .insertInto('membership')
      .values({
        storeId,
        userId,
        inviteEmail: email,
        role: 'owner',
        permissions: [],
        status: 'active',
        createdAt,
      })
      .execute();
    await writeMemberProfile(await lockStore(transaction, storeId), userId);
    await markAccountsChanged(transaction, [userId]);
  });
}
