import type { PaymentMethod, QueryOutput } from '@phone-shop/domain';
import type { ReactNode } from 'react';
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
import { useServices } from '../../services';
import { RowGroup, ScrollBody, Section } from '../../ui';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { CustomerField } from '../customers/customer-field';
import { DeviceSummaryRow } from '../devices/device-row';
import { useResubmission } from '../sync/use-resubmission';
import { openTransactionResult } from '../transactions/open-transaction-result';
import { useConfirmBelowCost } from './use-confirm-below-cost';

interface SaleFormValues {
  price: string;
  paymentMethod: PaymentMethod;
  customerId: string | null;
  note: string;
}

const schema = object({ price: requiredMoneyFieldSchema, note: noteFieldSchema });

export function SaleForm({ device }: { device: QueryOutput<'devices.get'> }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { random } = useServices();
  const { rejectedInput, saveMutation } = useResubmission('devices.sell');
  const confirmBelowCost = useConfirmBelowCost(device.costKurus);
  const form = useAppForm<SaleFormValues>({
    schema,
    defaultValues: {
      price: formatAmount(rejectedInput?.priceKurus ?? device.listPriceKurus),
      paymentMethod: rejectedInput?.payments[0]?.paymentMethod ?? 'cash',
      customerId: rejectedInput?.customerId ?? null,
      note: rejectedInput?.note ?? '',
    },
    async onSubmit({ price, paymentMethod, customerId, note }) {
      const priceKurus = toKurus(price);
      if (!(await confirmBelowCost(priceKurus))) {
        return false;
      }
      const { saleId } = await saveMutation({
        saleId: random.createId(),
        deviceId: device.id,
        expectedPurchaseId: device.purchaseId,
        priceKurus,
        payments: [{ paymentMethod, amountKurus: priceKurus }],
        customerId,
        note: toNullableText(note),
      });
      openTransactionResult(saleId);
      return true;
    },
  });
  useDiscardGuard(form);

  const { control } = form;
  return (
    <ScrollBody
      footer={
        <AmountSubmitButton
          form={form}
          amountName="price"
          label={t('sales.save')}
          getAmountLabel={(amount) => t('sales.sellFor', { amount })}
        />
      }
    >
      <RowGroup>
        <DeviceSummaryRow device={device} />
      </RowGroup>
      <FormMoneyField
        control={control}
        name="price"
        label={t('sales.price')}
        variant="display"
        autoFocus={device.listPriceKurus === null}
      />
      <FormField control={control} name="paymentMethod">
        {(field) => <PaymentMethodControl {...field} />}
      </FormField>
      <Section title={t('customers.parties.buyer')}>
        <FormField control={control} name="customerId">
          {(field) => <CustomerField party="buyer" hint={t('sales.walkInHint')} {...field} />}
        </FormField>
        <FormNoteField control={control} name="note" />
      </Section>
    </ScrollBody>
  );
}
