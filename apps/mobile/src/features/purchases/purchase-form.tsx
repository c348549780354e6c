import { isSellerRequired } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountSubmitButton,
  FormField,
  FormMoneyField,
  FormNoteField,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { useServices } from '../../services';
import { ScrollBody, Section } from '../../ui';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { useLastPriceHint } from '../catalog/use-last-price-hint';
import { CustomerField } from '../customers/customer-field';
import { CollapsedDetailFields } from '../devices/form/collapsed-detail-fields';
import {
  DeviceModelField,
  ListingFields,
  SpecificationFields,
} from '../devices/form/device-form-fields';
import { useSaveAttachments } from '../documents/attachments';
import { AttachmentsField } from '../documents/attachments-field';
import { RegistryNotice } from '../registry/registry-notice';
import { useRegistryParams } from '../registry/registry-params';
import { useConfirmRegistryRisk } from '../registry/use-confirm-registry-risk';
import { SmsToggle } from '../sms/sms-toggle';
import { useResubmission } from '../sync/use-resubmission';
import { openTransactionResult } from '../transactions/open-transaction-result';
import {
  addRegistryResult,
  purchaseFormSchema,
  toPurchase,
  toPurchaseFormValues,
  type PurchaseDraft,
  type PurchaseFormValues,
} from './purchase-form-values';

function PriceField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<PurchaseFormValues>();
  const [model, storageGb] = useWatch({ control, name: ['model', 'storageGb'] });
  const hint = useLastPriceHint('purchase', model, storageGb);
  return (
    <FormMoneyField
      control={control}
      name="price"
      label={t('purchases.price')}
      variant="display"
      hint={hint}
    />
  );
}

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
  const draft: PurchaseDraft = rejectedInput ?? addRegistryResult(newDraft, registryResult);
  const registryStatus = draft.registryStatus ?? 'unchecked';
  const confirmRegistryRisk = useConfirmRegistryRisk();
  const saveAttachments = useSaveAttachments();
  const form = useAppForm({
    schema: purchaseFormSchema,
    defaultValues: toPurchaseFormValues(draft),
    async onSubmit(values) {
      if (!(await confirmRegistryRisk(registryStatus))) {
        return false;
      }
      const { customerId, paymentMethod } = values;
      const { deviceId, purchaseId, mutationId } = await saveMutation({
        ...toPurchase(values, draft, random),
        customerId,
        paymentMethod,
      });
      await saveAttachments(values.attachments, {
        deviceId,
        customerId,
        transactionId: purchaseId,
      });
      openTransactionResult(
        purchaseId,
        values.isSmsRequested ? { purchaseId, mutationId } : undefined,
      );
      return true;
    },
  });
  useDiscardGuard(form);

  const { control } = form;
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
        <RegistryNotice status={registryStatus} />
        <DeviceModelField />
        <PriceField />
        <FormField control={control} name="paymentMethod">
          {(field) => <PaymentMethodControl {...field} />}
        </FormField>
        <SpecificationFields />
        <SellerSection />
        <FormField control={control} name="attachments">
          {(field) => <AttachmentsField {...field} />}
        </FormField>
        <ListingFields />
        <CollapsedDetailFields>
          <FormNoteField control={control} name="note" />
        </CollapsedDetailFields>
      </ScrollBody>
    </FormProvider>
  );
}
