import {
  movedQuantitySchema,
  parseMoney,
  priceSchema,
  type Accessory,
  type AccessoryMovementKind,
  type PaymentMethod,
} from '@phone-shop/domain';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  FormField,
  FormMoneyField,
  FormNoteField,
  moneyFieldSchema,
  noteFieldSchema,
  requiredMoneyFieldSchema,
  requireText,
  SubmitButton,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../../forms';
import { useFormat } from '../../../i18n';
import { Notice, RowGroup, ScrollBody } from '../../../ui';
import { PaymentMethodControl } from '../../cash/payment-method-control';
import { AccessoryListRow } from '../accessory-row';
import { createQuantityFieldSchema, FormQuantityField, parseQuantity } from '../quantity-field';

export interface MovementFields {
  quantity: number;
  unitPriceKurus?: number;
  /** Undefined for a movement without cash, whose form has no payment method. */
  paymentMethod?: PaymentMethod;
  note: string | null;
}

export type PriceField = 'required' | 'optional' | 'hidden';

interface FormValues {
  quantity: string;
  unitPrice: string;
  paymentMethod: PaymentMethod;
  note: string;
}

const quantityFieldSchema = createQuantityFieldSchema(movedQuantitySchema);

export const reasonFieldSchema = requireText(noteFieldSchema, () =>
  translate('accessories.reasonRequired'),
);

/** Returns null while either field is invalid. */
function calculateTotalKurus(quantityText: string, unitPriceText: string): number | null {
  const quantity = parseQuantity(quantityText) ?? 0;
  const unitPriceKurus = parseMoney(unitPriceText) ?? 0;
  return movedQuantitySchema.isValidSync(quantity) && priceSchema.isValidSync(unitPriceKurus)
    ? quantity * unitPriceKurus
    : null;
}

interface MovementFormProps {
  accessory: Accessory;
  kind: AccessoryMovementKind;
  initialFields: MovementFields;
  priceField: PriceField;
  /** `total` is the formatted quantity times the unit price, or null if there is none. */
  getSubmitLabel: (total: string | null) => string;
  onSave: (fields: MovementFields) => Promise<void>;
}

export function MovementForm({
  accessory,
  kind,
  initialFields,
  priceField,
  getSubmitLabel,
  onSave,
}: MovementFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormat();
  const isCorrection = kind === 'correction';
  const hasCash = initialFields.paymentMethod !== undefined;
  const form = useAppForm<FormValues>({
    schema: isCorrection
      ? object({ note: reasonFieldSchema })
      : object({
          quantity: quantityFieldSchema,
          unitPrice: priceField === 'required' ? requiredMoneyFieldSchema : moneyFieldSchema,
          note: noteFieldSchema,
        }),
    defaultValues: {
      quantity: String(initialFields.quantity),
      unitPrice: formatAmount(initialFields.unitPriceKurus ?? null),
      paymentMethod: initialFields.paymentMethod ?? 'cash',
      note: initialFields.note ?? '',
    },
    errorFields: { INSUFFICIENT_STOCK: 'quantity' },
    onSubmit: (values) =>
      onSave({
        quantity: Number(values.quantity),
        unitPriceKurus: parseMoney(values.unitPrice) ?? undefined,
        paymentMethod: hasCash ? values.paymentMethod : undefined,
        note: toNullableText(values.note),
      }),
  });
  useDiscardGuard(form);

  const { control } = form;
  const [quantity, unitPrice] = useWatch({ control, name: ['quantity', 'unitPrice'] });
  const totalKurus = calculateTotalKurus(quantity, unitPrice);
  const submitLabel = getSubmitLabel(totalKurus === null ? null : formatMoney(totalKurus));

  return (
    <ScrollBody footer={<SubmitButton form={form} label={submitLabel} />}>
      <RowGroup>
        <AccessoryListRow accessory={accessory} />
      </RowGroup>
      {!isCorrection && (
        <FormQuantityField
          control={control}
          name="quantity"
          minimum={1}
          label={t('accessories.quantity')}
          variant="display"
        />
      )}
      {priceField !== 'hidden' && (
        <FormMoneyField
          control={control}
          name="unitPrice"
          label={t(kind === 'sale' ? 'accessories.unitPrice' : 'accessories.unitCost')}
          variant="title"
        />
      )}
      {hasCash && (
        <FormField control={control} name="paymentMethod">
          {(field) => <PaymentMethodControl {...field} />}
        </FormField>
      )}
      <FormNoteField
        control={control}
        name="note"
        placeholder={t(isCorrection ? 'accessories.reasonPlaceholder' : 'common.optional')}
      />
      {kind === 'gift' && <Notice tone="neutral" message={t('accessories.giftNotice')} />}
    </ScrollBody>
  );
}
