import { UploadQueue, type UploadState } from '@phone-shop/sync';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useConnection, useIsOffline } from '../../data';
import { useServices } from '../../services';
import { useRequiredContext } from '../../state/required-context';
import { createUploadTransport } from './file-transfer';

const UploadQueueContext = createContext<UploadQueue | null>(null);

export function useUploadQueue(): UploadQueue {
  return useRequiredContext(UploadQueueContext, 'UploadQueueContext');
}

/** Returns undefined unless the document's file is on this phone. */
export function useUploadState(documentId: string): UploadState | undefined {
  return useStore(useUploadQueue().state, (uploadStates) => uploadStates[documentId]);
}

export function useIsFileOnPhone(documentId: string): boolean {
  return useStore(useUploadQueue().state, (uploadStates) => documentId in uploadStates);
}

export function UploadQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { syncClient, token } = useConnection();
  const isOffline = useIsOffline();
  const queue = useMemo(
    () =>
      new UploadQueue({
        syncClient,
        storage: services.uploadStorage,
        transport: createUploadTransport(services, token),
      }),
    [services, syncClient, token],
  );

  // Restarting when `isOffline` changes ends a stalled upload and skips the backoff delay.
  useEffect(() => {
    queue.start();
    return () => queue.stop();
  }, [queue, isOffline]);

  // A shared document is still on disk if the app was terminated while its viewer was open.
  useEffect(() => services.deleteSharedFiles(), [services]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
