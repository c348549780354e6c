import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { RowFrame, type RowFrameProps } from './row-frame';
import { Text } from './text';
import { sizes, spacing, type ColorName } from './tokens';

interface DetailRowProps extends RowFrameProps {
  label: string;
  value?: string;
  valueColor?: ColorName;
  trailing?: ReactNode;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function DetailRow({
  label,
  value,
  valueColor,
  trailing,
  ...frameProps
}: DetailRowProps): ReactNode {
  return (
    <RowFrame minHeight={sizes.touchTarget} {...frameProps}>
      <Row isFlexible canWrap justify="space-between" style={styles.content}>
        <Text color="textMuted" style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="bodyMedium" color={valueColor} style={styles.text}>
            {value}
          </Text>
        )}
      </Row>
      {trailing}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  content: { columnGap: spacing.lg },
  text: { flexShrink: 1 },
});
