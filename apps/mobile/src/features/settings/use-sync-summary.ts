import type { SyncState } from '@phone-shop/sync';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudCheckIcon from 'lucide-react-native/icons/cloud-check';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data';
import type { IconComponent, Tone } from '../../ui';
import { useUnsentFileCount } from './use-unsent-file-count';

const STATUS_APPEARANCES = {
  synced: { icon: CloudCheckIcon, tone: 'success' },
  syncing: { icon: RefreshCwIcon, tone: 'accent' },
  offline: { icon: CloudOffIcon, tone: 'neutral' },
  failing: { icon: CloudAlertIcon, tone: 'caution' },
} as const;

interface SyncSummary {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

function getSyncStatus(
  { connectionStatus, queuedCount }: SyncState,
  unsentFileCount: number,
): keyof typeof STATUS_APPEARANCES {
  if (connectionStatus === 'offline' || connectionStatus === 'failing') {
    return connectionStatus;
  }
  return connectionStatus === 'online' && queuedCount + unsentFileCount === 0
    ? 'synced'
    : 'syncing';
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const unsentFileCount = useUnsentFileCount();
  const status = useSyncState((state) => getSyncStatus(state, unsentFileCount));
  return {
    ...STATUS_APPEARANCES[status],
    title: t(`settings.syncTitles.${status}`),
    message: t(`settings.syncMessages.${status}`),
  };
}
