import type { StoreDeletionOutcome } from '@phone-shop/domain';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../data';
import { useRunAction } from '../../feedback';
import { useServices } from '../../services';
import { useAppStores } from '../../state/app-stores';
import { useUploadQueue } from '../documents/upload-queue-provider';

/** Returns a function that signs out and, unlike `useSignOut`, also erases the unsynced work. */
function useEraseLocalData(): () => Promise<void> {
  const { syncClient } = useConnection();
  const { uploadStorage } = useServices();
  const { session, preferences } = useAppStores();
  const uploadQueue = useUploadQueue();

  return async () => {
    uploadQueue.stop();
    try {
      await syncClient.eraseServerData();
      await syncClient.database.deleteFrom('outbox').execute();
      for (const documentId of Object.keys(uploadQueue.state.getState())) {
        await uploadStorage.deleteFile(documentId);
      }
      await Image.clearDiskCache();
    } finally {
      session.setState({ credentials: null, expiredEmail: null });
      preferences.setState({ selectedStoreId: null, showsAllStores: false });
    }
  };
}

/** Returns an action that confirms, deletes the account and `deletedStores`, and clears the phone. */
export function useDeleteAccount(): (deletedStores: StoreDeletionOutcome[]) => Promise<void> {
  const { t } = useTranslation();
  const { api, syncClient } = useConnection();
  const eraseLocalData = useEraseLocalData();
  const runAction = useRunAction();

  async function deleteAccount(confirmedStoreIds: string[]): Promise<void> {
    // A running loop would receive a 401 and close the replica before it is erased.
    syncClient.loop.stop();
    await syncClient.loop.waitUntilIdle();
    try {
      await api.account.delete.mutate({ confirmedStoreIds });
    } catch (error) {
      syncClient.loop.start();
      throw error;
    }
    await eraseLocalData();
  }

  return (deletedStores) => {
    const storeNames = deletedStores.map(({ storeName }) => storeName).join(', ');
    const message =
      deletedStores.length > 0
        ? t('settings.deletion.confirmStores', { storeNames })
        : t('settings.deletion.warning');
    return runAction(() => deleteAccount(deletedStores.map(({ storeId }) => storeId)), {
      confirmation: {
        title: t('settings.deletion.confirmTitle'),
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      successMessage: t('settings.deletion.done'),
    });
  };
}
