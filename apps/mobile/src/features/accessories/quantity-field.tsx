import { MAX_ACCESSORY_QUANTITY } from '@phone-shop/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { NumberSchema } from 'yup';
import { createRuleSchema, requireText, type FieldBinding, type TextSchema } from '../../forms';
import { TextField, type TextFieldProps } from '../../ui';
import { QuantityStepper } from './quantity-stepper';

/** Returns null unless `text` is an integer. */
export function parseQuantity(text: string): number | null {
  return /^-?\d+$/.test(text.trim()) ? Number(text) : null;
}

export function createQuantityFieldSchema(quantitySchema: NumberSchema): TextSchema {
  function getMessage(): string {
    const key = quantitySchema.isValidSync(0) ? 'invalidQuantity' : 'invalidPositiveQuantity';
    return t(`accessories.${key}`, { maximum: MAX_ACCESSORY_QUANTITY });
  }

  return requireText(
    createRuleSchema(getMessage, (text) => quantitySchema.isValidSync(parseQuantity(text))),
    getMessage,
  );
}

/** A quantity that can be typed or stepped. */
export function FormQuantityField<Values extends FieldValues>({
  control,
  name,
  minimum,
  ...props
}: FieldBinding<Values, string> & TextFieldProps & { minimum: number }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <QuantityStepper
          minimum={minimum}
          value={parseQuantity(value) ?? 0}
          onChange={(quantity) => onChange(String(quantity))}
        />
      }
      {...props}
    />
  );
}
