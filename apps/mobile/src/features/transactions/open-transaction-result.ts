import { router } from 'expo-router';

interface SmsRequest {
  purchaseId: string;
  /** The mutation that the server must acknowledge before it can send the SMS. */
  mutationId: string;
}

/** Replaces the whole purchase or sale flow, so that going back cannot reopen its form. */
export function openTransactionResult(transactionId: string, smsRequest?: SmsRequest): void {
  router.dismissAll();
  if (smsRequest) {
    const params = { mutationId: smsRequest.mutationId, resultTransactionId: transactionId };
    router.push({ pathname: `/transactions/${smsRequest.purchaseId}/confirm`, params });
  } else {
    router.push(`/transactions/${transactionId}/result`);
  }
}
