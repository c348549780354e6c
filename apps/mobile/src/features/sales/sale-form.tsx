import type { QueryOutput } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountSubmitButton,
  FormField,
  FormMoneyField,
  useAppForm,
  useDiscardGuard,
  type AppForm,
} from '../../forms';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import { RowGroup, ScrollBody } from '../../ui';
import { useLastPriceHint } from '../catalog/use-last-price-hint';
import { DeviceSummaryRow } from '../devices/device-row';
import { useSaveAttachments } from '../documents/attachments';
import { AttachmentsField } from '../documents/attachments-field';
import { SmsToggle } from '../sms/sms-toggle';
import { useResubmission } from '../sync/use-resubmission';
import { openTransactionResult } from '../transactions/open-transaction-result';
import { SaleExtras } from './sale-extras';
import { toSaleFormValues, toSaleInput, type SaleFormValues } from './sale-form-values';
import { BuyerFields, PaymentFields } from './settlement-fields';
import { getSettlementTotals, settlementFormSchema } from './settlement-values';
import { useConfirmBelowCost } from './use-confirm-below-cost';

type Device = QueryOutput<'devices.get'>;

function useSaleForm(device: Device): AppForm<SaleFormValues> {
  const { random } = useServices();
  const { rejectedInput, saveMutation } = useResubmission('devices.sell');
  const confirmBelowCost = useConfirmBelowCost(device.costKurus);
  const saveAttachments = useSaveAttachments();

  async function saveSale(values: SaleFormValues): Promise<boolean> {
    const input = toSaleInput(values, device, rejectedInput?.saleId ?? random.createId());
    if (!(await confirmBelowCost(input.priceKurus))) {
      return false;
    }
    const { customerId, tradeIn } = values;
    const { deviceId, saleId, mutationId } = await saveMutation(input);
    await saveAttachments(values.attachments, { deviceId, customerId, transactionId: saleId });
    if (tradeIn) {
      await saveAttachments(values.tradeInAttachments, {
        deviceId: tradeIn.deviceId,
        customerId,
        transactionId: tradeIn.purchaseId,
      });
    }
    openTransactionResult(
      saleId,
      tradeIn && values.isSmsRequested ? { purchaseId: tradeIn.purchaseId, mutationId } : undefined,
    );
    return true;
  }

  return useAppForm({
    schema: settlementFormSchema,
    defaultValues: toSaleFormValues(device, rejectedInput),
    onSubmit: saveSale,
  });
}

function TradeInSmsToggle(): ReactNode {
  const { control } = useFormContext<SaleFormValues>();
  const [tradeIn, customerId] = useWatch({ control, name: ['tradeIn', 'customerId'] });
  return (
    tradeIn && (
      <FormField control={control} name="isSmsRequested">
        {(field) => <SmsToggle customerId={customerId} {...field} />}
      </FormField>
    )
  );
}

/** Names the balance in place of the price if a trade-in or accessories make them differ. */
function SellButton({ form }: { form: AppForm<SaleFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const balanceKurus = useWatch({
    control: form.control,
    compute: (values) => getSettlementTotals(values).balanceKurus,
  });

  function getAmountLabel(price: string): string {
    if (price === formatMoney(balanceKurus)) {
      return t('sales.sellFor', { amount: price });
    }
    const amount = formatMoney(Math.abs(balanceKurus));
    return t(balanceKurus < 0 ? 'sales.sellAndPay' : 'sales.sellWithBalance', { amount });
  }

  return (
    <AmountSubmitButton
      form={form}
      amountName="price"
      label={t('sales.save')}
      getAmountLabel={getAmountLabel}
    />
  );
}

export function SaleForm({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const lastPriceHint = useLastPriceHint('sale', device, device.storageGb);
  const form = useSaleForm(device);
  useDiscardGuard(form);
  return (
    <FormProvider {...form}>
      <ScrollBody footer={<SellButton form={form} />}>
        <RowGroup>
          <DeviceSummaryRow device={device} />
        </RowGroup>
        <FormMoneyField
          control={form.control}
          name="price"
          label={t('sales.price')}
          hint={lastPriceHint}
          variant="display"
          autoFocus={device.listPriceKurus === null}
        />
        <SaleExtras />
        <PaymentFields />
        <BuyerFields>
          <TradeInSmsToggle />
        </BuyerFields>
        <FormField control={form.control} name="attachments">
          {(field) => <AttachmentsField {...field} />}
        </FormField>
      </ScrollBody>
    </FormProvider>
  );
}
