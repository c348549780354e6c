import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ANIMATION_DURATION_MS, Column, createStyles, radii, spacing, useTheme } from '../../../ui';
import { RESULT_STYLES } from './result-styles';
import type { ScanSession } from './scan-session';

const FLASH_DURATION_MS = 900;
const BORDER_WIDTH = 3;
const MAX_SIDE_LENGTH = 280;

/** The aiming frame, which flashes the colour of each result. */
export function Viewfinder({ session }: { session: ScanSession }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const lastScan = useStore(session.state, (state) => state.lastScan);
  const flashOpacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(0, { duration: ANIMATION_DURATION_MS });
    flashOpacity.set(lastScan ? 1 : 0);
    // Reduced motion would otherwise skip the delay, and the colour would never show.
    flashOpacity.set(withDelay(FLASH_DURATION_MS, fadeOut, ReduceMotion.Never));
  }, [lastScan, flashOpacity]);

  const color = colors[lastScan ? RESULT_STYLES[lastScan.result].color : 'text'];
  return (
    <Column isFlexible align="center" justify="center" style={styles.container}>
      <View style={styles.frame}>
        <Animated.View
          style={[
            styles.flash,
            { borderColor: color, boxShadow: `0 0 28px -4px ${color}` },
            opacityStyle,
          ]}
        />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { padding: spacing.lg, pointerEvents: 'none' },
  frame: {
    height: '100%',
    maxHeight: MAX_SIDE_LENGTH,
    maxWidth: MAX_SIDE_LENGTH,
    aspectRatio: 1,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.text,
    borderRadius: radii.card * 2,
  },
  flash: {
    position: 'absolute',
    inset: -BORDER_WIDTH - 1,
    borderWidth: BORDER_WIDTH + 2,
    borderRadius: radii.card * 2 + 1,
  },
}));
