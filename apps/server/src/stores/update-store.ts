import { normalizePhoneNumber, type StoreFields } from '@phone-shop/domain';
import { markStoreAccountsChanged } from '../accounts/account-changes';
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

  await markStoreAccountsChanged(transaction, storeId, ['active', 'invited']);
}
