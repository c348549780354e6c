import type { ReactNode } from 'react';
import { usePushRegistration } from './use-push-registration';
import { usePushTaps } from './use-push-taps';
import { useReadStateSync } from './use-read-state-sync';

/** Runs the notification work that belongs to no screen. It never requests the permission. */
export function PushHandler(): ReactNode {
  usePushRegistration();
  usePushTaps();
  useReadStateSync();
  return null;
}
