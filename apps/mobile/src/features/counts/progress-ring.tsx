import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column, Text, useTheme } from '../../ui';

const SIZES = {
  small: { diameter: 48, strokeWidth: 4, textVariant: 'label' },
  large: { diameter: 84, strokeWidth: 9, textVariant: 'headline' },
} as const;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: keyof typeof SIZES;
}

export function ProgressRing({ fraction, size }: ProgressRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  // One missing device in a large stock must not round up to 100%.
  const percent = fraction === 1 ? 100 : Math.min(99, Math.round(fraction * 100));

  return (
    <Column align="center" justify="center" style={{ width: diameter, height: diameter }}>
      <Svg width={diameter} height={diameter} style={styles.ring}>
        <Circle {...circle} stroke={colors.fill} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      <Text variant={textVariant} maxFontSizeMultiplier={1}>
        {t('common.percent', { value: percent })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
