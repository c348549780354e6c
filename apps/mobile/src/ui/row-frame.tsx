import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { DIVIDER_WIDTH } from './card';
import { Icon } from './icon';
import { createStyles } from './theme';
import { spacing } from './tokens';
import { Touchable } from './touchable';

export interface RowFrameProps extends AccessibilityProps {
  leading?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The padding, divider and pressed state that every row shares. */
export function RowFrame({
  leading,
  hasChevron,
  onPress,
  onLongPress,
  minHeight,
  children,
  ...accessibilityProps
}: RowFrameProps & { minHeight: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={[styles.body, { minHeight }]}>
        {children}
        {hasChevron && <Icon icon={ChevronRightIcon} size={18} color="textMuted" />}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: DIVIDER_WIDTH,
    borderTopColor: colors.border,
  },
}));
