import {
  formatPhoneNumber,
  isValidTaxNumber,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  type MutationInput,
} from '@phone-shop/domain';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import {
  createTextFieldSchema,
  FormNoteField,
  FormTextField,
  noteFieldSchema,
  requireText,
  toNullableText,
  type AppForm,
} from '../../forms';
import { Icon, TextField } from '../../ui';

export const customerFormSchema = object({
  fullName: requireText(createTextFieldSchema(MAX_NAME_LENGTH)),
  phone: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH),
  nationalId: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH),
  note: noteFieldSchema,
});

export type CustomerFormValues = InferType<typeof customerFormSchema>;

export function toCustomerFields({
  fullName,
  phone,
  nationalId,
  note,
}: CustomerFormValues): Omit<MutationInput<'customers.create'>, 'customerId'> {
  return {
    fullName: fullName.trim(),
    phone: toNullableText(phone),
    nationalId: toNullableText(nationalId),
    note: toNullableText(note),
  };
}

interface CustomerFormFieldsProps {
  form: AppForm<CustomerFormValues>;
  duplicateSuggestion?: ReactNode;
  /** Shown read-only in place of the ID number field, if the member may not see the number. */
  maskedNationalId?: string | null;
}

export function CustomerFormFields({
  form,
  duplicateSuggestion,
  maskedNationalId,
}: CustomerFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  // A passport number has no checksum, so only ten or more digits are checked.
  function getNationalIdWarning(text: string): string | null {
    return /^\d{10,}$/.test(text.replace(/\s/g, '')) && !isValidTaxNumber(text)
      ? t('validation.nationalIdChecksum')
      : null;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('customers.fullName')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('customers.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        formatText={formatPhoneNumber}
      />
      {duplicateSuggestion}
      {maskedNationalId ? (
        <TextField
          label={t('customers.nationalId')}
          value={maskedNationalId}
          hint={t('customers.nationalIdLocked')}
          trailing={<Icon icon={LockIcon} size={18} color="textMuted" />}
          readOnly
        />
      ) : (
        <FormTextField
          control={control}
          name="nationalId"
          label={t('customers.nationalId')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          getWarning={getNationalIdWarning}
        />
      )}
      <FormNoteField control={control} name="note" />
    </>
  );
}
