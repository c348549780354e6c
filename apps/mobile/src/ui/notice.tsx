import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  onPress?: () => void;
}

export function Notice({
  message,
  tone = 'accent',
  icon = InfoIcon,
  onPress,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon icon={icon} size={17} color={foreground} />
      <Text variant="captionMedium" color={foreground} style={styles.message}>
        {message}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={[style, styles.pressable]}>
      {content}
      <Icon icon={ChevronRightIcon} size={17} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.control,
  },
  pressable: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});
