import { priceSchema } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useFormat } from '../i18n';
import { Button, FieldMessage, type ButtonProps } from '../ui';
import { toKurus } from './field-schemas';
import type { AppForm } from './use-app-form';

interface SubmitButtonProps<Values extends FieldValues> extends Omit<ButtonProps, 'onPress'> {
  form: AppForm<Values>;
}

/** The form's primary action, below any error that belongs to no single field. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...buttonProps
}: SubmitButtonProps<Values>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <FieldMessage message={errors.root?.message} />
      <Button isLoading={isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}

interface AmountSubmitButtonProps<Values extends FieldValues> extends SubmitButtonProps<Values> {
  amountName: FieldPathByValue<Values, string>;
  getAmountLabel: (amount: string) => string;
}

/** Names the amount that will be saved, once the field holds a valid one. */
export function AmountSubmitButton<Values extends FieldValues>({
  amountName,
  getAmountLabel,
  label,
  ...props
}: AmountSubmitButtonProps<Values>): ReactNode {
  const { formatMoney } = useFormat();
  const amountKurus = toKurus(useWatch({ control: props.form.control, name: amountName }));
  return (
    <SubmitButton
      label={
        priceSchema.isValidSync(amountKurus) ? getAmountLabel(formatMoney(amountKurus)) : label
      }
      {...props}
    />
  );
}
