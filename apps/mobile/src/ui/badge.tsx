import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing, tones, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function PendingBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t('sync.pending')} icon={ClockIcon} />;
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
