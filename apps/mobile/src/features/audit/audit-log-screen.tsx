import { getBusinessDate } from '@phone-shop/domain';
import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, type PageItem } from '../../data';
import { PagedList } from '../../feedback';
import { joinDetails, useFormat } from '../../i18n';
import {
  Column,
  EmptyState,
  IconCircle,
  RowFrame,
  Screen,
  SectionHeader,
  sizes,
  Text,
} from '../../ui';
import { openDevice } from '../devices/device-row';
import { formatChange } from './format-change';

function AuditEntryRow({ entry }: { entry: PageItem<'auditEntries.list'> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { deviceId, changes } = entry;
  const isDeletion = entry.action === 'deleted';
  const deletedAmountKurus = isDeletion && changes[0]?.previousValue;
  const title = t(`audit.actions.${entry.action}`, {
    record: t(`audit.records.${entry.recordType}`),
  });
  const subject = joinDetails(
    entry.recordName,
    typeof deletedAmountKurus === 'number' && formatter.formatMoney(deletedAmountKurus),
  );
  return (
    <RowFrame
      minHeight={sizes.row}
      leading={
        <IconCircle
          icon={isDeletion ? TrashIcon : PencilIcon}
          tone={isDeletion ? 'danger' : 'accent'}
        />
      }
      onPress={deviceId && !isDeletion ? () => openDevice(deviceId) : undefined}
    >
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subject !== '' && <Text variant="captionMedium">{subject}</Text>}
        {!isDeletion &&
          changes.map((change) => (
            <Text key={change.field} variant="caption">
              {formatChange(change, formatter)}
            </Text>
          ))}
        <Text variant="caption" color="textMuted">
          {joinDetails(entry.memberName, formatter.formatTime(entry.createdAt))}
        </Text>
      </Column>
    </RowFrame>
  );
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const pages = useLocalPages('auditEntries.list', {});
  return (
    <Screen title={t('audit.title')}>
      <PagedList
        pages={pages}
        getSectionKey={(entry) => getBusinessDate(entry.createdAt)}
        renderSectionHeader={(date) => <SectionHeader title={formatDay(date)} />}
        renderRow={(entry) => <AuditEntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={HistoryIcon}
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
            action={{ label: t('common.done'), variant: 'secondary', onPress: () => router.back() }}
          />
        }
      />
    </Screen>
  );
}
