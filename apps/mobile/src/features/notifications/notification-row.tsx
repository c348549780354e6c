import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import MailIcon from 'lucide-react-native/icons/mail';
import MessageSquareXIcon from 'lucide-react-native/icons/message-square-x';
import TagIcon from 'lucide-react-native/icons/tag';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UserCheckIcon from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../data';
import { joinDetails, useFormat } from '../../i18n';
import {
  Column,
  createStyles,
  IconCircle,
  radii,
  RowFrame,
  sizes,
  Text,
  type IconComponent,
  type Tone,
} from '../../ui';
import type { AppNotification } from './use-notifications';

const DOT_DIAMETER = 10;

const KIND_APPEARANCES: Record<AppNotification['kind'], { icon: IconComponent; tone: Tone }> = {
  device_purchased: { icon: ArrowDownToLineIcon, tone: 'accent' },
  device_sold: { icon: TagIcon, tone: 'success' },
  record_deleted: { icon: TrashIcon, tone: 'neutral' },
  mutation_rejected: { icon: TriangleAlertIcon, tone: 'danger' },
  count_finished: { icon: ClipboardCheckIcon, tone: 'accent' },
  sms_failed: { icon: MessageSquareXIcon, tone: 'warning' },
  invitation_sent: { icon: MailIcon, tone: 'accent' },
  invitation_accepted: { icon: UserCheckIcon, tone: 'success' },
};

interface NotificationRowProps {
  notification: AppNotification;
  onOpen: () => void;
  onMarkRead: () => void;
}

export function NotificationRow({
  notification,
  onOpen,
  onMarkRead,
}: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, formatTime } = useFormat();
  const { stores } = useAccount();
  const { kind, isRead, storeName, createdAt } = notification;
  const { title, body } = notification.text[language];
  // An invitation's body already names the store.
  const isStoreShown = stores.length > 1 && kind !== 'invitation_sent';
  const caption = joinDetails(formatTime(createdAt), isStoreShown && storeName);

  return (
    <RowFrame
      minHeight={sizes.row}
      leading={<IconCircle {...KIND_APPEARANCES[kind]} />}
      aria-label={joinDetails(!isRead && t('notifications.unread'), title, body, caption)}
      accessibilityActions={
        isRead ? [] : [{ name: 'markRead', label: t('notifications.markRead') }]
      }
      onAccessibilityAction={onMarkRead}
      onPress={onOpen}
      onLongPress={onMarkRead}
    >
      <Column isFlexible>
        <Text variant={isRead ? 'bodyMedium' : 'bodyStrong'}>{title}</Text>
        <Text variant="caption" color={isRead ? 'textMuted' : 'text'}>
          {body}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </Text>
      </Column>
      <View style={[styles.dot, !isRead && styles.unreadDot]} />
    </RowFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.accent },
}));
