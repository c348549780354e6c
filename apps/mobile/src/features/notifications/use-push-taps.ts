import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useRefresh } from '../../data';
import { useServices } from '../../services';
import { useShowToast } from '../../ui';
import { parsePushData, type PushData } from './notification-target';
import { useNotifications } from './use-notifications';
import { useOpenTarget } from './use-open-target';

/**
 * Opens the target of a tapped push above the tabs. Open screens are closed first, and the tap
 * waits while an edited form stays open, so that the store never changes under a form.
 */
export function usePushTaps(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const { syncClient } = useConnection();
  const { markRead } = useNotifications();
  const openTarget = useOpenTarget();
  const showToast = useShowToast();
  const refreshReplica = useEffectEvent(useRefresh());
  const segments: string[] = useSegments();
  const isOnTabs = segments.includes('(tabs)');
  const [pendingTap, setPendingTap] = useState<PushData | null>(null);

  const completeTap = useEffectEvent(({ notificationId, ...target }: PushData) => {
    setPendingTap(null);
    if (notificationId) {
      void markRead([notificationId]);
    }
    if (syncClient.state.getState().connectionStatus === 'offline') {
      showToast({ message: t('notifications.offlineTarget'), isError: true });
    }
    void openTarget(target);
  });

  useEffect(() => push.subscribeToTaps((data) => setPendingTap(parsePushData(data))), [push]);

  useEffect(() => {
    if (pendingTap && router.canDismiss()) {
      router.dismissAll();
    }
  }, [pendingTap]);

  useEffect(() => {
    if (!pendingTap || !isOnTabs) {
      return;
    }
    let isCurrent = true;
    // The app does not sync in the background, so the target is usually not in the replica yet.
    void refreshReplica().then(() => {
      if (isCurrent) {
        completeTap(pendingTap);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [pendingTap, isOnTabs]);
}
