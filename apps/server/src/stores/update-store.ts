import { normalizePhoneNumber, type StoreFields } from '@phone-shop/domain';
import { markAccountsChanged } from '../accounts/account-changes';
import type { ServerMutationContext } from '../sync/run-store-mutation';

export async function updateStore(
  { transaction, storeId }: ServerMutationContext,
  { name, phone, city, taxNumber }: StoreFields,
): Promise<void> {
  await transaction
    .updateTable('store')
    .set({ name, phone: normalizePhoneNumber(phone), city, taxNumber })
    .where('id', '=', storeId)
    .execute();

  const membersAndInvitees = await transaction
    .selectFrom('membership')
    .innerJoin('user', 'user.email', 'membership.inviteEmail')
    .select('user.id')
    .where('storeId', '=', storeId)
    .where('status', '!=', 'removed')
    .execute();
  await markAccountsChanged(
    transaction,
    membersAndInvitees.map(({ id }) => id),
  );
}
