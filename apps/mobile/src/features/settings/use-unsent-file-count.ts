import { useStore } from 'zustand';
import { useUploadQueue } from '../documents/upload-queue-provider';

/** Returns the number of attached files that have not reached the server. */
export function useUnsentFileCount(): number {
  return useStore(
    useUploadQueue().state,
    (uploads) => Object.values(uploads).filter((upload) => upload?.status !== 'uploaded').length,
  );
}
