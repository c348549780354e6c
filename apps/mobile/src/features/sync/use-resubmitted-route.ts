import { useLocalQuery } from '../../data';
import { parseMutationInput, type UnsavedMutation } from './use-unsaved-mutations';

function useTransactionRoute(mutation: UnsavedMutation): string | null {
  const transactionId =
    parseMutationInput(mutation, 'devices.sell')?.saleId ??
    parseMutationInput(mutation, 'devices.purchase')?.purchaseId ??
    parseMutationInput(mutation, 'devices.return')?.returnId ??
    parseMutationInput(mutation, 'devices.writeOff')?.writeOffId;
  const { isSuccess } = useLocalQuery('transactions.get', transactionId ? { transactionId } : null);
  return isSuccess ? `/transactions/${transactionId}` : null;
}

function useCashMovementRoute(mutation: UnsavedMutation): string | null {
  const movementId =
    parseMutationInput(mutation, 'cash.add')?.movementId ??
    parseMutationInput(mutation, 'devices.addRepair')?.movementId ??
    parseMutationInput(mutation, 'payments.add')?.paymentId;
  const { isSuccess } = useLocalQuery('cash.get', movementId ? { movementId } : null);
  return isSuccess ? `/cash/${movementId}` : null;
}

function useAccessoryRoute(mutation: UnsavedMutation): string | null {
  const accessoryId = parseMutationInput(mutation, 'accessories.create')?.accessoryId;
  const { isSuccess } = useLocalQuery('accessories.get', accessoryId ? { accessoryId } : null);
  return isSuccess ? `/accessories/${accessoryId}` : null;
}

function useAccessoryMovementRoute(mutation: UnsavedMutation): string | null {
  const movementId =
    parseMutationInput(mutation, 'accessories.move')?.movementId ??
    parseMutationInput(mutation, 'accessories.correctQuantity')?.movementId;
  const { isSuccess } = useLocalQuery('accessoryMovements.get', movementId ? { movementId } : null);
  return isSuccess ? `/accessories/movements/${movementId}` : null;
}

function useCustomerRoute(mutation: UnsavedMutation): string | null {
  const customerId = parseMutationInput(mutation, 'customers.create')?.customerId;
  const { isSuccess } = useLocalQuery('customers.get', customerId ? { customerId } : null);
  return isSuccess ? `/customers/${customerId}` : null;
}

function useDocumentRoute(mutation: UnsavedMutation): string | null {
  const documentId = parseMutationInput(mutation, 'documents.attach')?.documentId;
  const { isSuccess } = useLocalQuery('documents.get', documentId ? { documentId } : null);
  return isSuccess ? `/documents/${documentId}` : null;
}

/**
 * Returns the route of the record that another member saved by resubmitting `mutation`, or null.
 * A resubmission keeps the record's id, and dismisses the rejection only for that member.
 */
export function useResubmittedRoute(mutation: UnsavedMutation): string | null {
  const routes = [
    useTransactionRoute(mutation),
    useCashMovementRoute(mutation),
    useAccessoryRoute(mutation),
    useAccessoryMovementRoute(mutation),
    useCustomerRoute(mutation),
    useDocumentRoute(mutation),
  ];
  // The replica can still hold the local rows of a failed mutation.
  if (mutation.status === 'failed') {
    return null;
  }
  return routes.find((route) => route !== null) ?? null;
}
