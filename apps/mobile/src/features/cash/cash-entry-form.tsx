import {
  CASH_DIRECTIONS,
  FIXED_CASH_DIRECTIONS,
  MANUAL_CASH_CATEGORIES,
  type CashDirection,
  type ManualCashCategory,
  type MutationInput,
  type PaymentMethod,
} from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  AmountSubmitButton,
  FormField,
  FormMoneyField,
  FormNoteField,
  noteFieldSchema,
  requiredMoneyFieldSchema,
  toKurus,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { useFormat } from '../../i18n';
import { ChipGroup, ScrollBody, Section, SegmentedControl } from '../../ui';
import { PaymentMethodControl } from './payment-method-control';

export type CashEntry = Omit<MutationInput<'cash.update'>, 'movementId'>;

interface FormValues {
  category: ManualCashCategory;
  direction: CashDirection;
  amount: string;
  paymentMethod: PaymentMethod;
  note: string;
}

const schema = object({ amount: requiredMoneyFieldSchema, note: noteFieldSchema });

function toCashEntry({ category, direction, amount, paymentMethod, note }: FormValues): CashEntry {
  return {
    category,
    direction: FIXED_CASH_DIRECTIONS[category] ?? direction,
    amountKurus: toKurus(amount),
    paymentMethod,
    note: toNullableText(note),
  };
}

interface CashEntryFormProps {
  initialEntry: CashEntry | null;
  onSave: (entry: CashEntry) => Promise<void>;
}

export function CashEntryForm({ initialEntry, onSave }: CashEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const form = useAppForm<FormValues>({
    schema,
    defaultValues: {
      category: initialEntry?.category ?? 'expense',
      direction: initialEntry?.direction ?? 'out',
      amount: formatAmount(initialEntry?.amountKurus ?? null),
      paymentMethod: initialEntry?.paymentMethod ?? 'cash',
      note: initialEntry?.note ?? '',
    },
    onSubmit: (values) => onSave(toCashEntry(values)),
  });
  useDiscardGuard(form);

  const { control } = form;
  const [category, selectedDirection] = useWatch({ control, name: ['category', 'direction'] });
  const fixedDirection = FIXED_CASH_DIRECTIONS[category];
  const direction = fixedDirection ?? selectedDirection;
  const categoryOptions = MANUAL_CASH_CATEGORIES.map((value) => ({
    value,
    label: t(`cash.categories.${value}`),
  }));
  const directionOptions = CASH_DIRECTIONS.map((value) => ({
    value,
    label: t(`cash.directions.${value}`),
  }));

  return (
    <ScrollBody
      footer={
        <AmountSubmitButton
          form={form}
          amountName="amount"
          label={t('common.save')}
          getAmountLabel={(amount) => t(`cash.saveAmount.${direction}`, { amount })}
        />
      }
    >
      <FormField control={control} name="category">
        {(field) => <ChipGroup label={t('cash.category')} options={categoryOptions} {...field} />}
      </FormField>
      {!fixedDirection && (
        <FormField control={control} name="direction">
          {(field) => (
            <SegmentedControl label={t('cash.direction')} options={directionOptions} {...field} />
          )}
        </FormField>
      )}
      <FormMoneyField
        control={control}
        name="amount"
        label={t('cash.amount')}
        variant="display"
        autoFocus={!initialEntry}
      />
      <FormNoteField
        control={control}
        name="note"
        placeholder={t(`cash.notePlaceholders.${category}`)}
      />
      <Section title={t('cash.paymentMethod')}>
        <FormField control={control} name="paymentMethod">
          {(field) => <PaymentMethodControl {...field} />}
        </FormField>
      </Section>
    </ScrollBody>
  );
}
