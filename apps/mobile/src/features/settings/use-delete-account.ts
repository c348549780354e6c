import type { StoreDeletionOutcome } from '@phone-shop/domain';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../data';
import { useRunAction } from '../../feedback';
import { useAppStores } from '../../state/app-stores';

/** Returns an action that confirms, deletes the account and `deletedStores`, and clears the phone. */
export function useDeleteAccount(): (deletedStores: StoreDeletionOutcome[]) => Promise<void> {
  const { t } = useTranslation();
  const { api, syncClient } = useConnection();
  const { session, preferences } = useAppStores();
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
    await syncClient.eraseServerData();
    await syncClient.database.deleteFrom('outbox').execute();
    session.setState({ credentials: null, expiredEmail: null });
    preferences.setState({ selectedStoreId: null, showsAllStores: false });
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
