import { getBusinessDate, type PlainDate } from '@phone-shop/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the date in Istanbul, and renders again when it changes. */
export function useToday(): PlainDate {
  return useSyncExternalStore(subscribeToClock, () => getBusinessDate(new Date()));
}
