import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, IconButton, radii, spacing } from '../../ui';
import { useNotifications } from './use-notifications';

const BADGE_DIAMETER = 13;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useNotifications().unreadIds.length;
  const hasUnread = unreadCount > 0;
  return (
    <View>
      <IconButton
        icon={BellIcon}
        label={
          hasUnread ? t('notifications.titleWithUnread', { unreadCount }) : t('notifications.title')
        }
        onPress={() => router.navigate('/notifications')}
      />
      {hasUnread && <View style={styles.badge} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
