import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { IconCircle, type IconComponent } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { spacing, type Tone } from './tokens';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </Column>
  );
}

interface NoResultsStateProps {
  search: string;
  onClear: () => void;
  secondaryAction?: ButtonProps;
}

export function NoResultsState({
  search,
  onClear,
  secondaryAction,
}: NoResultsStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchXIcon}
      tone="neutral"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage', { search })}
      action={{ label: t('common.clearSearch'), variant: 'secondary', onPress: onClear }}
      secondaryAction={secondaryAction}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  text: { maxWidth: 320 },
  action: { minWidth: 220 },
});
