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
import { CustomerField } from '../customers/customer-field';
import { CollapsedDetailFields } from '../devices/form/collapsed-detail-fields';
import {
  DeviceModelField,
  ListingFields,
  SpecificationFields,
} from '../devices/form/device-form-fields';
import { useResubmission } from '../sync/use-resubmission';
import { openTransactionResult } from '../transactions/open-transaction-result';
import {
  purchaseFormSchema,
  toPurchase,
  toPurchaseFormValues,
  type PurchaseDraft,
  type PurchaseFormValues,
} from './purchase-form-values';

function SellerSection(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<PurchaseFormValues>();
  const condition = useWatch({ control, name: 'condition' });
  const hint = isSellerRequired(condition) ? t('purchases.sellerRequired') : t('common.optional');
  return (
    <Section title={t('customers.parties.seller')}>
      <FormField control={control} name="customerId">
        {(field) => <CustomerField party="seller" hint={hint} {...field} />}
      </FormField>
    </Section>
  );
}

export function PurchaseForm({ draft: newDraft }: { draft: PurchaseDraft }): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const { rejectedInput, saveMutation } = useResubmission('devices.purchase');
  const draft = rejectedInput ?? newDraft;
  const form = useAppForm({
    schema: purchaseFormSchema,
    defaultValues: toPurchaseFormValues(draft),
    async onSubmit(values) {
      const { customerId, paymentMethod } = values;
      const { purchaseId } = await saveMutation({
        ...toPurchase(values, draft, random),
        customerId,
        paymentMethod,
      });
      openTransactionResult(purchaseId);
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
        <DeviceModelField />
        <FormMoneyField
          control={control}
          name="price"
          label={t('purchases.price')}
          variant="display"
        />
        <FormField control={control} name="paymentMethod">
          {(field) => <PaymentMethodControl {...field} />}
        </FormField>
        <SpecificationFields />
        <SellerSection />
        <ListingFields />
        <CollapsedDetailFields>
          <FormNoteField control={control} name="note" />
        </CollapsedDetailFields>
      </ScrollBody>
    </FormProvider>
  );
}
