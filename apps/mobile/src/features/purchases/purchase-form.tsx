import { isSellerRequired } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountSubmitButton, FormField, useAppForm, useDiscardGuard } from '../../forms';
import { useServices } from '../../services';
import { ScrollBody, Section } from '../../ui';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { CustomerField } from '../customers/customer-field';
import { useSaveAttachments } from '../documents/attachments';
import { useRegistryParams } from '../registry/registry-params';
import { useConfirmRegistryRisk } from '../registry/use-confirm-registry-risk';
import { SmsToggle } from '../sms/sms-toggle';
import { useResubmission } from '../sync/use-resubmission';
import { openTransactionResult } from '../transactions/open-transaction-result';
import { PurchaseFields } from './purchase-fields';
import {
  addRegistryResult,
  purchaseFormSchema,
  toPurchase,
  toPurchaseFormValues,
  type PurchaseDraft,
  type PurchaseFormValues,
} from './purchase-form-values';

function SellerSection(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<PurchaseFormValues>();
  const [condition, customerId] = useWatch({ control, name: ['condition', 'customerId'] });
  const hint = isSellerRequired(condition) ? t('purchases.sellerRequired') : t('common.optional');
  return (
    <Section title={t('customers.parties.seller')}>
      <FormField control={control} name="customerId">
        {(field) => <CustomerField party="seller" hint={hint} {...field} />}
      </FormField>
      <FormField control={control} name="isSmsRequested">
        {(field) => <SmsToggle customerId={customerId} {...field} />}
      </FormField>
    </Section>
  );
}

export function PurchaseForm({ draft: newDraft }: { draft: PurchaseDraft }): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const { rejectedInput, saveMutation } = useResubmission('devices.purchase');
  const registryResult = useRegistryParams();
  const confirmRegistryRisk = useConfirmRegistryRisk();
  const saveAttachments = useSaveAttachments();
  const draft: PurchaseDraft = rejectedInput ?? addRegistryResult(newDraft, registryResult);
  const registryStatus = draft.registryStatus ?? 'unchecked';

  async function savePurchase(values: PurchaseFormValues): Promise<boolean> {
    if (!(await confirmRegistryRisk(registryStatus))) {
      return false;
    }
    const { customerId, paymentMethod } = values;
    const { deviceId, purchaseId, mutationId } = await saveMutation({
      ...toPurchase(values, draft, random),
      customerId,
      paymentMethod,
    });
    await saveAttachments(values.attachments, { deviceId, customerId, transactionId: purchaseId });
    openTransactionResult(
      purchaseId,
      values.isSmsRequested ? { purchaseId, mutationId } : undefined,
    );
    return true;
  }

  const form = useAppForm({
    schema: purchaseFormSchema,
    defaultValues: toPurchaseFormValues(draft),
    onSubmit: savePurchase,
  });
  useDiscardGuard(form);
  return (
    <FormProvider {...form}>
      <ScrollBody
        footer={
          <AmountSubmitButton
            form={form}
            amountName="price"
            label={t('purchases.save')}
            getAmountLabel={(amount) => t('purchases.buyFor', { amount })}
          />
        }
      >
        <PurchaseFields
          registryStatus={registryStatus}
          priceLabel={t('purchases.price')}
          paymentField={
            <FormField control={form.control} name="paymentMethod">
              {(field) => <PaymentMethodControl {...field} />}
            </FormField>
          }
          sellerSection={<SellerSection />}
        />
      </ScrollBody>
    </FormProvider>
  );
}
