import { router } from 'expo-router';

/** Replaces the whole purchase or sale flow, so that going back cannot reopen its form. */
export function openTransactionResult(
  transactionId: string,
  params: Record<string, string | undefined> = {},
): void {
  router.dismissAll();
  router.push({ pathname: `/transactions/${transactionId}/result`, params });
}
