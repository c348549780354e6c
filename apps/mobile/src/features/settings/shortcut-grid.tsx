import { router } from 'expo-router';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ContactRoundIcon from 'lucide-react-native/icons/contact-round';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, createStyles, Icon, radii, Row, spacing, Text, Touchable } from '../../ui';

const SHORTCUTS = [
  { name: 'accessories', icon: HeadphonesIcon, href: '/accessories' },
  { name: 'customers', icon: ContactRoundIcon, href: '/customers' },
  { name: 'receivables', icon: HandCoinsIcon, href: '/receivables' },
  { name: 'archive', icon: ArchiveIcon, href: '/archive' },
] as const;

export function ShortcutGrid(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch" canWrap>
      {SHORTCUTS.map(({ name, icon, href }) => (
        <Touchable key={name} onPress={() => router.navigate(href)} style={styles.tile}>
          <Icon icon={icon} size={24} color="accent" />
          <Column>
            <Text variant="bodyStrong">{t(`settings.shortcuts.${name}`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`settings.shortcutDescriptions.${name}`)}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
