import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 40;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omitted for a chip that is an action and not one of several choices. */
  isSelected?: boolean;
  leading?: ReactNode;
}

export function Chip({ label, onPress, isSelected, leading }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {leading}
      <Text variant="captionMedium" color={isSelected ? 'background' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface OptionGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" canWrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
