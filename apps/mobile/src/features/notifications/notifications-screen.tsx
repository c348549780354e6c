import { getBusinessDate } from '@phone-shop/domain';
import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentStore } from '../../data';
import { QueryBoundary } from '../../feedback';
import { useFormat } from '../../i18n';
import {
  CardList,
  EmptyState,
  ListSkeleton,
  Row,
  Screen,
  SectionHeader,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { ConnectionBanner } from '../sync/sync-banner';
import { NotificationRow } from './notification-row';
import { PushStatus } from './push-status';
import { useNotifications, type AppNotification } from './use-notifications';
import { useOpenTarget } from './use-open-target';

interface UnreadSummaryProps {
  unreadCount: number;
  onMarkAllRead: () => void;
}

function UnreadSummary({ unreadCount, onMarkAllRead }: UnreadSummaryProps): ReactNode {
  const { t } = useTranslation();
  const hasUnread = unreadCount > 0;
  return (
    <Row justify="space-between" canWrap style={styles.summary}>
      <Text color="textMuted" aria-live="polite">
        {hasUnread ? t('notifications.unreadCount', { unreadCount }) : t('notifications.allRead')}
      </Text>
      {hasUnread && (
        <Touchable onPress={onMarkAllRead} style={styles.summaryAction}>
          <Text variant="bodyMedium" color="accent">
            {t('notifications.markAllRead')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

function NoNotificationsState(): ReactNode {
  const { t } = useTranslation();
  const isOwner = useCurrentStore().role === 'owner';
  return (
    <EmptyState
      icon={BellIcon}
      title={t('notifications.emptyTitle')}
      message={t(isOwner ? 'notifications.emptyOwnerMessage' : 'notifications.emptyStaffMessage')}
      action={{
        label: t('common.goHome'),
        variant: 'secondary',
        onPress: () => router.dismissTo('/'),
      }}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { unreadIds, markRead, ...query } = useNotifications();
  const openTarget = useOpenTarget();

  function openNotification(notification: AppNotification): void {
    void markRead([notification.id]);
    void openTarget(notification);
  }

  return (
    <Screen title={t('notifications.title')}>
      {Boolean(query.data?.length) && (
        <UnreadSummary
          unreadCount={unreadIds.length}
          onMarkAllRead={() => void markRead(unreadIds)}
        />
      )}
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {(notifications) => (
          <CardList
            items={notifications}
            header={
              <>
                <ConnectionBanner />
                <PushStatus />
              </>
            }
            getSectionKey={({ createdAt }) => getBusinessDate(createdAt)}
            renderSectionHeader={(date) => <SectionHeader title={formatDay(date)} />}
            renderRow={(notification) => (
              <NotificationRow
                notification={notification}
                onOpen={() => openNotification(notification)}
                onMarkRead={() => void markRead([notification.id])}
              />
            )}
            emptyState={<NoNotificationsState />}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, alignContent: 'center', paddingHorizontal: spacing.lg },
  summaryAction: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
