import type { MutationContext } from '../operations/context';
import { markDocumentDeleted } from './document-records';

/** Deletes the documents of the customer and of their transactions, except photos of devices. */
export async function deleteCustomerDocuments(
  context: MutationContext,
  customerId: string,
): Promise<void> {
  const documents = context.database
    .selectFrom('document')
    .select('id')
    .where('storeId', '=', context.storeId)
    .where('deletedAt', 'is', null);
  // A correction can assign a transaction to the customer after its documents were attached.
  const transactionIds = context.database
    .selectFrom('deviceTransaction')
    .select('id')
    .where('customerId', '=', customerId);
  const personalDocuments = await documents
    .where('customerId', '=', customerId)
    .union(documents.where('transactionId', 'in', transactionIds).where('type', '!=', 'photo'))
    .execute();

  for (const { id } of personalDocuments) {
    await markDocumentDeleted(context, id);
  }
}
