import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PendingBadge } from './badge';
import { Column } from './layout';
import { RowFrame, type RowFrameProps } from './row-frame';
import { Text } from './text';
import { sizes, spacing, type ColorName } from './tokens';
import { useIsCompact } from './use-is-compact';

interface ListRowProps extends RowFrameProps {
  title: string;
  titleColor?: ColorName;
  /** Shortens the title in its middle, for text without spaces such as an e-mail address. */
  isTitleSingleLine?: boolean;
  subtitle?: string | null;
  /** An amount or a count. It never truncates. */
  value?: string | null;
  valueColor?: ColorName;
  caption?: string | null;
  captionColor?: ColorName;
  /** Replaces the caption with the Pending badge. */
  isPending?: boolean;
  isStruckThrough?: boolean;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  isTitleSingleLine,
  subtitle,
  value,
  valueColor,
  caption,
  captionColor = 'textMuted',
  isPending,
  isStruckThrough,
  trailing,
  ...frameProps
}: ListRowProps): ReactNode {
  const isCompact = useIsCompact();
  const decoration = isStruckThrough && styles.struckThrough;
  const figures = (
    <View style={isCompact ? styles.inlineFigures : styles.stackedFigures}>
      {Boolean(value) && (
        <Text
          variant="bodyStrong"
          color={isStruckThrough ? 'textMuted' : valueColor}
          isTabular
          style={decoration}
        >
          {value}
        </Text>
      )}
      {isPending && <PendingBadge />}
      {!isPending && Boolean(caption) && (
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      )}
    </View>
  );

  return (
    <RowFrame minHeight={sizes.row} {...frameProps}>
      <Column isFlexible>
        <Text
          variant="bodyStrong"
          color={isStruckThrough ? 'textMuted' : titleColor}
          numberOfLines={isTitleSingleLine ? 1 : 2}
          ellipsizeMode={isTitleSingleLine ? 'middle' : 'tail'}
          style={decoration}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isCompact && figures}
      </Column>
      {!isCompact && figures}
      {trailing}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  stackedFigures: { alignItems: 'flex-end' },
  inlineFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  struckThrough: { textDecorationLine: 'line-through' },
});
