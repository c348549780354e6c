import type { SyncClient } from '@phone-shop/sync';
import { useEffect } from 'react';
import { useServices } from '../../services';
import { useIsAppActive } from '../../state/use-is-app-active';

/** Runs the sync loop in the foreground, and restarts it whenever connectivity changes. */
export function useSyncLifecycle({ loop }: SyncClient): void {
  const { network } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    loop.start();
    const unsubscribe = network.subscribeToConnectivity(() => loop.start());
    return () => {
      unsubscribe();
      loop.stop();
    };
  }, [loop, network, isAppActive]);
}
