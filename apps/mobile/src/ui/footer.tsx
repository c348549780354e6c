import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DIVIDER_WIDTH } from './card';
import { createStyles } from './theme';
import { spacing } from './tokens';

interface FooterProps {
  children: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Holds a screen's primary action above the safe area and the keyboard. */
export function Footer({ children, onLayout }: FooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={onLayout}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: DIVIDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
