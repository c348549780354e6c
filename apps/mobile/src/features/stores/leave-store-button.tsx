import type { AccountStore } from '@phone-shop/domain';
import { router } from 'expo-router';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useIsOffline } from '../../data';
import { useRunAction } from '../../feedback';
import { Button } from '../../ui';

export function LeaveStoreButton({ store }: { store: AccountStore }): ReactNode {
  const { t } = useTranslation();
  const { api, syncClient } = useConnection();
  const runAction = useRunAction();
  const isOffline = useIsOffline();
  const { id: storeId, name } = store;

  async function leaveStore(): Promise<void> {
    // The server rejects a former member's mutations, so the outbox is pushed first.
    await syncClient.loop.syncStore(storeId);
    // Leaving the last store unmounts the navigator, so the navigation precedes the request.
    router.dismissTo('/');
    await api.memberships.leave.mutate({ storeId });
  }

  function confirmLeaving(): Promise<void> {
    return runAction(leaveStore, {
      confirmation: {
        title: t('stores.leaveTitle', { name }),
        message: t('stores.leaveMessage'),
        confirmLabel: t('stores.leave'),
        isDestructive: true,
      },
      successMessage: t('stores.left'),
    });
  }

  return (
    <Button
      variant="danger"
      icon={LogOutIcon}
      label={t('stores.leave')}
      isDisabled={isOffline}
      onPress={confirmLeaving}
    />
  );
}
