import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing, type ColorName } from './tokens';

interface StatisticProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The colour of a legend dot before the label. */
  markerColor?: ColorName;
}

export function Statistic({ label, value, valueColor, markerColor }: StatisticProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.statistic}>
      <Row style={styles.label}>
        {markerColor && <View style={[styles.marker, { backgroundColor: colors[markerColor] }]} />}
        <Text variant="caption" color="textMuted" style={styles.labelText}>
          {label}
        </Text>
      </Row>
      <Text variant="headline" color={valueColor}>
        {value}
      </Text>
    </View>
  );
}

/** Lays statistics side by side, and wraps them before an amount would truncate. */
export function StatisticRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" align="flex-start" canWrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  label: { gap: 6 },
  labelText: { flexShrink: 1 },
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
