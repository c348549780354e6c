import type { MutationContext, QueryContext } from '../operations/context';
import { requireRow } from '../operations/rows';
import type { CustomerRow } from './tables';
import { selectVisibleNationalId } from './visibility';

export type Customer = Pick<
  CustomerRow,
  'id' | 'version' | 'fullName' | 'phone' | 'nationalId' | 'maskedNationalId' | 'note' | 'createdAt'
> & { isErased: boolean };

export async function getCustomerOrThrow(
  context: QueryContext,
  customerId: string,
): Promise<Customer> {
  const customer = await context.database
    .selectFrom('customer')
    .select(['id', 'version', 'fullName', 'phone', 'maskedNationalId', 'note', 'createdAt'])
    .select(selectVisibleNationalId(context.membership).as('nationalId'))
    .select((builder) => builder('searchText', '=', '').$castTo<boolean>().as('isErased'))
    .where('storeId', '=', context.storeId)
    .where('id', '=', customerId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return requireRow(customer, `customerId=${customerId}`);
}

/** Accepts an absent `customerId`, which is a walk-in customer. */
export async function assertCustomerExists(
  context: QueryContext,
  customerId: string | null | undefined,
): Promise<void> {
  if (customerId) {
    await getCustomerOrThrow(context, customerId);
  }
}

/** Reports whether the mutation was made before the customer's erasure and syncs after it. */
export async function hasLaterErasure(
  { database, storeId, occurredAt }: MutationContext,
  customerId: string | null,
): Promise<boolean> {
  if (!customerId) {
    return false;
  }
  const laterErasure = await database
    .selectFrom('auditEntry')
    .select('id')
    .where('storeId', '=', storeId)
    .where('createdAt', '>', occurredAt)
    .where('recordId', '=', customerId)
    .where('action', '=', 'deleted')
    .executeTakeFirst();
  return laterErasure !== undefined;
}
