import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  parseMoney,
  stockQuantitySchema,
  type Accessory,
} from '@phone-shop/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useHasPermission } from '../../data';
import {
  createTextFieldSchema,
  FormMoneyField,
  FormTextField,
  moneyFieldSchema,
  requireText,
  SubmitButton,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { useFormat } from '../../i18n';
import { ScrollBody, Section } from '../../ui';
import { ProductScanButton } from './product-scan-button';
import { createQuantityFieldSchema, FormQuantityField } from './quantity-field';

export type AccessoryFields = Pick<
  Accessory,
  'name' | 'sku' | 'salePriceKurus' | 'costPriceKurus' | 'lowStockThreshold'
>;

const schema = object({
  name: requireText(createTextFieldSchema(MAX_NAME_LENGTH)),
  sku: createTextFieldSchema(MAX_SHORT_TEXT_LENGTH),
  salePrice: moneyFieldSchema,
  costPrice: moneyFieldSchema,
  openingQuantity: createQuantityFieldSchema(stockQuantitySchema),
  lowStockThreshold: createQuantityFieldSchema(stockQuantitySchema),
});

type FormValues = Record<keyof typeof schema.fields, string>;

function toAccessoryFields(values: FormValues): AccessoryFields {
  return {
    name: values.name.trim(),
    sku: toNullableText(values.sku),
    salePriceKurus: parseMoney(values.salePrice),
    costPriceKurus: parseMoney(values.costPrice),
    lowStockThreshold: Number(values.lowStockThreshold),
  };
}

interface PriceFieldsProps {
  control: Control<FormValues>;
  accessory: Partial<Accessory>;
}

function PriceFields({ control, accessory }: PriceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const canEditPrices = useHasPermission('editPrices');
  const hasCost = Boolean(accessory.costEnteredBy);
  const isCostRedacted = hasCost && accessory.costPriceKurus === null;
  const savedPriceProps = !canEditPrices && { readOnly: true, hint: t('accessories.priceLocked') };
  return (
    <Section title={t('accessories.prices')}>
      <FormMoneyField
        control={control}
        name="salePrice"
        label={t('accessories.salePrice')}
        {...(Boolean(accessory.salePriceKurus) && savedPriceProps)}
      />
      {!isCostRedacted && (
        <FormMoneyField
          control={control}
          name="costPrice"
          label={t('accessories.unitCost')}
          {...(hasCost && savedPriceProps)}
        />
      )}
    </Section>
  );
}

interface AccessoryFormProps {
  /** A new accessory has no `id`. */
  initialAccessory: Partial<Accessory>;
  onSave: (fields: AccessoryFields, openingQuantity: number) => Promise<void>;
}

export function AccessoryForm({ initialAccessory, onSave }: AccessoryFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const isNew = initialAccessory.id === undefined;
  const form = useAppForm<FormValues>({
    schema,
    defaultValues: {
      name: initialAccessory.name ?? '',
      sku: initialAccessory.sku ?? '',
      salePrice: formatAmount(initialAccessory.salePriceKurus ?? null),
      costPrice: formatAmount(initialAccessory.costPriceKurus ?? null),
      openingQuantity: '0',
      lowStockThreshold: String(initialAccessory.lowStockThreshold ?? DEFAULT_LOW_STOCK_THRESHOLD),
    },
    errorFields: { SKU_IN_USE: 'sku' },
    onSubmit: (values) => onSave(toAccessoryFields(values), Number(values.openingQuantity)),
  });
  useDiscardGuard(form);
  const { control } = form;

  function setScannedSku(sku: string): void {
    form.setValue('sku', sku, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <ScrollBody
      footer={
        <SubmitButton form={form} label={t(isNew ? 'accessories.save' : 'common.saveChanges')} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('accessories.name')}
        placeholder={t('accessories.namePlaceholder')}
        autoFocus={!initialAccessory.name}
      />
      <FormTextField
        control={control}
        name="sku"
        label={t('accessories.sku')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        trailing={<ProductScanButton variant="subtle" onScan={setScannedSku} />}
      />
      <PriceFields control={control} accessory={initialAccessory} />
      <Section title={t('accessories.stock')}>
        {isNew && (
          <FormQuantityField
            control={control}
            name="openingQuantity"
            minimum={0}
            label={t('accessories.openingQuantity')}
            hint={t('accessories.openingQuantityHint')}
          />
        )}
        <FormQuantityField
          control={control}
          name="lowStockThreshold"
          minimum={0}
          label={t('accessories.lowStockThreshold')}
          hint={t('accessories.lowStockThresholdHint')}
        />
      </Section>
    </ScrollBody>
  );
}
