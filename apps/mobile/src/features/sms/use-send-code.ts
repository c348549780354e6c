import type { SmsConfirmation } from '@phone-shop/domain';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useConnection, useCurrentStore, useRefresh } from '../../data';

export interface SendRequest {
  sendCode: () => void;
  isSending: boolean;
  error: Error | null;
}

/** Sends the first code at once if the route names the mutation that has just saved the purchase. */
export function useSendCode({ purchaseId, status }: SmsConfirmation): SendRequest {
  const { mutationId } = useLocalSearchParams<{ mutationId?: string }>();
  const { api, syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  const refresh = useRefresh();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (mutationId) {
        await syncClient.waitForAcknowledgement(mutationId);
      }
      // The outbox may hold the purchase, or a correction of the seller's number.
      if (syncClient.state.getState().queuedCount > 0) {
        await refresh();
      }
      await api.smsConfirmations.send.mutate({ storeId, purchaseId });
    },
    onSettled: refresh,
  });

  const shouldSendOnMount = useRef(mutationId !== undefined && status === 'not_sent');
  useEffect(() => {
    if (shouldSendOnMount.current) {
      shouldSendOnMount.current = false;
      mutate();
    }
  }, [mutate]);

  return { sendCode: () => mutate(), isSending: isPending, error };
}
