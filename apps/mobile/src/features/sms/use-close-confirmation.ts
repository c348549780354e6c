import { router, useLocalSearchParams, useNavigation } from 'expo-router';

/** Returns a function that continues to the result of a new purchase, or else goes back. */
export function useCloseConfirmation(): () => void {
  const { transactionId, resultTransactionId } = useLocalSearchParams<{
    transactionId: string;
    resultTransactionId?: string;
  }>();
  const navigation = useNavigation();

  return () => {
    // The user may have left the screen while a request was running.
    if (!navigation.isFocused()) {
      return;
    }
    if (resultTransactionId) {
      router.replace(`/transactions/${resultTransactionId}/result`);
    } else if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(`/transactions/${transactionId}`);
    }
  };
}
