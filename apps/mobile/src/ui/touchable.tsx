import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Shows a ripple on Android, and dims elsewhere, while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={({ pressed }) => [
        styles.clipped,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
