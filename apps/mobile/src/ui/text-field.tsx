import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Pressable, type TextInput as NativeTextInput } from 'react-native';
import { FieldMessage } from './field-message';
import { Column, Row } from './layout';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { createStyles } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

const BORDER_WIDTH = 1.5;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown after the label, such as a digit count. */
  labelDetail?: string;
  prefix?: string;
  hint?: string | null;
  error?: string | null;
  /** A doubt about the value that does not prevent saving. */
  warning?: string | null;
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelDetail,
  prefix,
  hint,
  error,
  warning,
  trailing,
  variant = 'headline',
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(ref, () => inputRef.current);

  return (
    <Column gap="sm">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        <Column isFlexible style={styles.content}>
          <Text aria-hidden variant="caption" color="textMuted">
            {labelDetail ? `${label} · ${labelDetail}` : label}
          </Text>
          <Row style={styles.inputRow}>
            {prefix !== undefined && <Text variant={variant}>{prefix}</Text>}
            <TextInput
              ref={inputRef}
              aria-label={label}
              variant={variant}
              style={!inputProps.value && variant === 'headline' && styles.placeholder}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              {...inputProps}
            />
          </Row>
          {Boolean(hint) && (
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          )}
        </Column>
        {trailing}
      </Pressable>
      <FieldMessage message={error ?? warning} color={error ? 'danger' : 'caution'} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.md - BORDER_WIDTH,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  content: { gap: 2 },
  inputRow: { minHeight: 24 },
  placeholder: { fontFamily: typography.body.fontFamily },
}));
