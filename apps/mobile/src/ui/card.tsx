import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';

export const DIVIDER_WIDTH = 1;

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

/** A card of rows. Each row draws a divider above itself, and the card clips the first one. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  rows: { marginTop: -DIVIDER_WIDTH },
  divider: { height: DIVIDER_WIDTH, backgroundColor: colors.border },
}));
