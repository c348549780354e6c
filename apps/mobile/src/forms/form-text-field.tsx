import { MAX_NOTE_LENGTH, parseMoney } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n';
import { TextField, type TextFieldProps } from '../ui';
import { createTextFieldSchema } from './field-schemas';

export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

type FormTextFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  TextFieldProps & {
    /** Rewrites the text when the field loses focus. */
    formatText?: (text: string) => string;
    /** Returns a warning that does not prevent saving. */
    getWarning?: (text: string) => string | null;
  };

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  formatText,
  getWarning,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function handleBlur(): void {
    if (formatText) {
      onChange(formatText(value));
    }
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      error={fieldState.error?.message}
      warning={getWarning?.(value)}
      {...props}
    />
  );
}

/** Groups the digits on blur only, because a separator inserted mid-typing changes the amount. */
export function FormMoneyField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  const { formatAmount } = useFormat();

  function formatText(text: string): string {
    const amountKurus = parseMoney(text);
    return amountKurus === null ? text : formatAmount(amountKurus);
  }

  return (
    <FormTextField
      prefix="₺"
      placeholder="0"
      inputMode="decimal"
      selectTextOnFocus
      formatText={formatText}
      {...props}
    />
  );
}

export const noteFieldSchema = createTextFieldSchema(MAX_NOTE_LENGTH);

export function FormNoteField<Values extends FieldValues>(
  props: FieldBinding<Values, string> & Partial<TextFieldProps>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('common.note')}
      placeholder={t('common.optional')}
      variant="body"
      autoCapitalize="sentences"
      autoCorrect
      multiline
      {...props}
    />
  );
}
