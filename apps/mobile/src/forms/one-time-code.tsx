import { ONE_TIME_CODE, oneTimeCodeSchema } from '@phone-shop/domain';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useCountdown } from '../state/use-countdown';
import { Button, spacing, TextField, type TextFieldProps } from '../ui';
import type { AppForm } from './use-app-form';

export const codeFormSchema = object({
  code: string().test(
    'code',
    () => translate('validation.code'),
    (code) => oneTimeCodeSchema.isValidSync(code),
  ),
});

/** Keeps only the digits of typed or pasted text, and submits the form at the last digit. */
export function FormCodeField({
  form,
  ...props
}: { form: AppForm<{ code: string }> } & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'code' });

  function handleChangeText(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, ONE_TIME_CODE.length);
    onChange(code);
    if (code.length === ONE_TIME_CODE.length && code !== value) {
      void form.submitForm();
    }
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      error={fieldState.error?.message}
      variant="display"
      inputMode="numeric"
      placeholder="••••••"
      style={{ letterSpacing: spacing.sm }}
      {...props}
    />
  );
}

interface ResendButtonProps {
  /** When the current code was sent, as a Unix time in milliseconds. */
  sentAtMs: number;
  onResend: () => Promise<unknown>;
}

export function ResendButton({ sentAtMs, onResend }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const seconds = useCountdown(sentAtMs + ONE_TIME_CODE.resendDelayMs);
  return (
    <Button
      variant="plain"
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      isDisabled={seconds > 0}
      onPress={onResend}
    />
  );
}
