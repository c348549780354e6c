import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { useTheme } from './theme';
import { radii, sizes } from './tokens';
import { Touchable } from './touchable';

const DIAMETER = 44;

const VARIANT_COLORS = {
  surface: { foreground: 'text', background: 'surface' },
  primary: { foreground: 'onAccent', background: 'accent' },
  subtle: { foreground: 'accent', background: 'accentSubtle' },
  plain: { foreground: 'text', background: null },
  accent: { foreground: 'accent', background: null },
  muted: { foreground: 'textMuted', background: null },
} as const;

interface IconButtonProps {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      hitSlop={(sizes.touchTarget - DIAMETER) / 2}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
