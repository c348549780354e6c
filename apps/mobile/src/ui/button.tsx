import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'fill' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  plain: { foreground: 'accent', background: null },
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows the spinner for an action that started without a press, such as a return key. */
  isLoading?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading = false,
  isFlexible,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const [isPressPending, setIsPressPending] = useState(false);
  const isBusy = isPressPending || isLoading;
  // A second tap can arrive before the render that applies `isBusy`.
  const isRunning = useRef(false);

  async function handlePress(): Promise<void> {
    const result = isRunning.current ? null : onPress();
    if (result instanceof Promise) {
      isRunning.current = true;
      setIsPressPending(true);
      await result.finally(() => {
        isRunning.current = false;
        setIsPressPending(false);
      });
    }
  }

  const { background } = VARIANT_COLORS[variant];
  const foreground = isDisabled ? 'textMuted' : VARIANT_COLORS[variant].foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => void handlePress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[isDisabled ? 'fill' : background] },
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={foreground} />}
      <Text
        variant={variant === 'plain' ? 'bodyStrong' : 'headline'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  flexible: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
