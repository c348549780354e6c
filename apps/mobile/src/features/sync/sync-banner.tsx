import { router } from 'expo-router';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data';
import { Notice } from '../../ui';
import { useUnsavedMutations } from './use-unsaved-mutations';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const connectionStatus = useSyncState((state) => state.connectionStatus);
  const queuedCount = useSyncState((state) => state.queuedCount);

  if (connectionStatus === 'failing') {
    return <Notice tone="caution" icon={RefreshCwIcon} message={t('sync.failing')} />;
  }
  if (connectionStatus !== 'offline') {
    return null;
  }
  return (
    <Notice
      icon={CloudOffIcon}
      message={
        queuedCount > 0 ? t('sync.offlineWithChanges', { count: queuedCount }) : t('sync.offline')
      }
    />
  );
}

/** The offline banner and the link to "Needs attention". Renders nothing when all is synced. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const unsavedCount = useUnsavedMutations()?.length ?? 0;
  return (
    <>
      <ConnectionBanner />
      {unsavedCount > 0 && (
        <Notice
          tone="danger"
          icon={TriangleAlertIcon}
          message={t('sync.attentionBanner', { count: unsavedCount })}
          onPress={() => router.navigate('/needs-attention')}
        />
      )}
    </>
  );
}
