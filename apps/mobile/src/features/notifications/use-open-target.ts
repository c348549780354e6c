import type { NotificationTarget } from '@phone-shop/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore } from '../../data';
import { useRunAction } from '../../feedback';
import { useShowToast } from '../../ui';
import { useSelectStore } from '../stores/store-selection';
import { getTargetPath } from './notification-target';

/** Returns a function that selects the target's store and opens the target's screen. */
export function useOpenTarget(): (target: NotificationTarget) => Promise<void> {
  const { t } = useTranslation();
  const { syncClient } = useConnection();
  const currentStore = useCurrentStore();
  const selectStore = useSelectStore();
  const showToast = useShowToast();
  const runAction = useRunAction();

  async function openTarget(target: NotificationTarget): Promise<void> {
    // An invited user is not a member of the store yet.
    if (target.targetType === 'invitation') {
      router.navigate(getTargetPath(target));
      return;
    }

    const { account, memberships } = syncClient.state.getState();
    const store = account?.stores.find(({ id }) => id === target.storeId);
    if (!store) {
      showToast({ message: t('notifications.storeUnavailable'), isError: true });
      return;
    }
    // Selecting a store that is not in the replica would unmount the navigator.
    if (!memberships[store.id]) {
      await syncClient.loop.syncStore(store.id);
    }
    if (store.id !== currentStore.id) {
      selectStore(store.id);
      showToast({ message: t('notifications.storeSelected', { storeName: store.name }) });
    }
    router.navigate(getTargetPath(target));
  }

  return (target) => runAction(() => openTarget(target));
}
