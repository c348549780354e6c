import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, IconCircle, ListRow, useTheme, type IconComponent } from '../../ui';

interface ExportRowProps {
  icon: IconComponent;
  title: string;
  description: string;
  isDisabled: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function ExportRow({
  icon,
  title,
  description,
  isDisabled,
  isBusy,
  onPress,
}: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMuted = isDisabled && !isBusy;
  return (
    <ListRow
      aria-disabled={isDisabled}
      aria-busy={isBusy}
      leading={<IconCircle icon={icon} tone={isMuted ? 'neutral' : 'accent'} />}
      title={title}
      titleColor={isMuted ? 'textMuted' : 'text'}
      subtitle={isBusy ? t('exporting.preparing') : description}
      trailing={
        isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon icon={ShareIcon} size={20} color={isMuted ? 'textMuted' : 'accent'} />
        )
      }
      onPress={isDisabled ? undefined : onPress}
    />
  );
}
