import {
  formatPhoneNumber,
  isValidTaxNumber,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  type StoreFields,
} from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import {
  createTextFieldSchema,
  FormTextField,
  requireText,
  toNullableText,
  useAppForm,
  type AppForm,
} from '../../forms';

const TAX_NUMBER_LENGTH = 10;

const storeFormSchema = object({
  name: requireText(createTextFieldSchema(MAX_NAME_LENGTH)),
  phone: requireText(createTextFieldSchema(MAX_SHORT_TEXT_LENGTH)),
  city: requireText(createTextFieldSchema(MAX_SHORT_TEXT_LENGTH)),
  taxNumber: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH),
});

export type StoreFormValues = InferType<typeof storeFormSchema>;

export function toStoreFields({ name, phone, city, taxNumber }: StoreFormValues): StoreFields {
  return {
    name: name.trim(),
    phone: phone.trim(),
    city: city.trim(),
    taxNumber: toNullableText(taxNumber),
  };
}

export function useStoreForm(
  initialStore: StoreFields | null,
  onSubmit: (values: StoreFormValues) => Promise<void>,
): AppForm<StoreFormValues> {
  return useAppForm({
    schema: storeFormSchema,
    defaultValues: {
      name: initialStore?.name ?? '',
      city: initialStore?.city ?? '',
      phone: initialStore ? formatPhoneNumber(initialStore.phone) : '',
      taxNumber: initialStore?.taxNumber ?? '',
    },
    onSubmit,
  });
}

export function StoreFormFields({ form }: { form: AppForm<StoreFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  function getTaxNumberWarning(text: string): string | null {
    return text.length >= TAX_NUMBER_LENGTH && !isValidTaxNumber(text)
      ? t('validation.taxNumberChecksum')
      : null;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('stores.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('city')}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('stores.city')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('stores.phone')}
        inputMode="tel"
        autoComplete="tel"
        formatText={formatPhoneNumber}
      />
      <FormTextField
        control={control}
        name="taxNumber"
        label={t('stores.taxNumber')}
        placeholder={t('common.optional')}
        inputMode="numeric"
        getWarning={getTaxNumberWarning}
      />
    </>
  );
}
