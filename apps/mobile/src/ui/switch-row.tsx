import type { ReactNode } from 'react';
import { useServices } from '../services';
import { Column } from './layout';
import { RowFrame } from './row-frame';
import { Text } from './text';
import { useTheme } from './theme';
import { sizes, themes } from './tokens';

export interface SwitchRowProps {
  label: string;
  /** Explains the setting, or why it is disabled. */
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const { Switch } = useServices();
  const { colors } = useTheme();
  return (
    <RowFrame minHeight={sizes.button}>
      <Column isFlexible>
        <Text variant="bodyMedium" color={isDisabled ? 'textMuted' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.chartNeutral, true: colors.accent }}
        thumbColor={themes.light.colors.surface}
      />
    </RowFrame>
  );
}
