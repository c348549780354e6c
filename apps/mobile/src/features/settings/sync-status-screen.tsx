import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh, useSyncState } from '../../data';
import { useFormat } from '../../i18n';
import {
  Button,
  DetailRow,
  IconCircle,
  IdentityHeader,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../ui';
import { useUnsavedMutations } from '../sync/use-unsaved-mutations';
import { useSyncSummary } from './use-sync-summary';
import { useUnsentFileCount } from './use-unsent-file-count';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDateTime } = useFormat();
  const refresh = useRefresh();
  const { icon, tone, title, message } = useSyncSummary();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const queuedCount = useSyncState((state) => state.queuedCount);
  const unsentFileCount = useUnsentFileCount();
  const unsavedCount = useUnsavedMutations()?.length ?? 0;
  return (
    <Screen title={t('settings.syncStatus')}>
      <ScrollBody footer={<Button label={t('settings.syncNow')} onPress={refresh} />}>
        <IdentityHeader
          image={<IconCircle icon={icon} tone={tone} size={72} />}
          title={title}
          subtitle={message}
        />
        <RowGroup>
          <DetailRow
            label={t('settings.lastSynced')}
            value={lastSyncedAt ? formatDateTime(lastSyncedAt) : t('settings.notSyncedYet')}
          />
          <DetailRow label={t('settings.waitingChanges')} value={formatCount(queuedCount)} />
          <DetailRow label={t('settings.waitingFiles')} value={formatCount(unsentFileCount)} />
          <DetailRow
            label={t('sync.attentionTitle')}
            value={formatCount(unsavedCount)}
            valueColor={unsavedCount > 0 ? 'danger' : 'text'}
            hasChevron
            onPress={() => router.navigate('/needs-attention')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
