import { useLocalQuery } from '../../data';
import { parseMutationInput, type UnsavedMutation } from './use-unsaved-mutations';

/**
 * Returns the route of the record that another member saved by resubmitting `mutation`, or null.
 * A resubmission keeps the record's id, and dismisses the rejection only for that member.
 */
export function useResubmittedRoute(mutation: UnsavedMutation): string | null {
  const transactionId =
    parseMutationInput(mutation, 'devices.sell')?.saleId ??
    parseMutationInput(mutation, 'devices.purchase')?.purchaseId;
  const movementId =
    parseMutationInput(mutation, 'cash.add')?.movementId ??
    parseMutationInput(mutation, 'devices.addRepair')?.movementId ??
    parseMutationInput(mutation, 'payments.add')?.paymentId;
  const accessoryMovementId = parseMutationInput(mutation, 'accessories.move')?.movementId;
  const documentId = parseMutationInput(mutation, 'documents.attach')?.documentId;
  const transaction = useLocalQuery('transactions.get', transactionId ? { transactionId } : null);
  const movement = useLocalQuery('cash.get', movementId ? { movementId } : null);
  const accessoryMovement = useLocalQuery(
    'accessoryMovements.get',
    accessoryMovementId ? { movementId: accessoryMovementId } : null,
  );
  const document = useLocalQuery('documents.get', documentId ? { documentId } : null);

  // The replica can still hold the local rows of a failed mutation.
  if (mutation.status === 'failed') {
    return null;
  }
  if (transaction.isSuccess) {
    return `/transactions/${transactionId}`;
  }
  if (movement.isSuccess) {
    return `/cash/${movementId}`;
  }
  if (accessoryMovement.isSuccess) {
    return `/accessories/movements/${accessoryMovementId}`;
  }
  return document.isSuccess ? `/documents/${documentId}` : null;
}
