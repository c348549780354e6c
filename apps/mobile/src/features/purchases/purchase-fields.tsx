import type { RegistryStatus } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormField, FormMoneyField, FormNoteField } from '../../forms';
import { useLastPriceHint } from '../catalog/use-last-price-hint';
import { CollapsedDetailFields } from '../devices/form/collapsed-detail-fields';
import {
  DeviceModelField,
  ListingFields,
  SpecificationFields,
} from '../devices/form/device-form-fields';
import { AttachmentsField } from '../documents/attachments-field';
import { RegistryNotice } from '../registry/registry-notice';
import type { PurchaseFormValues } from './purchase-form-values';

function PriceField({ label }: { label: string }): ReactNode {
  const { control } = useFormContext<PurchaseFormValues>();
  const [model, storageGb] = useWatch({ control, name: ['model', 'storageGb'] });
  const hint = useLastPriceHint('purchase', model, storageGb);
  return (
    <FormMoneyField control={control} name="price" label={label} variant="display" hint={hint} />
  );
}

interface PurchaseFieldsProps {
  registryStatus: RegistryStatus;
  priceLabel: string;
  /** A trade-in has neither: its sale holds the payment and the customer. */
  paymentField?: ReactNode;
  sellerSection?: ReactNode;
}

export function PurchaseFields({
  registryStatus,
  priceLabel,
  paymentField,
  sellerSection,
}: PurchaseFieldsProps): ReactNode {
  const { control } = useFormContext<PurchaseFormValues>();
  return (
    <>
      <RegistryNotice status={registryStatus} />
      <DeviceModelField />
      <PriceField label={priceLabel} />
      {paymentField}
      <SpecificationFields />
      {sellerSection}
      <FormField control={control} name="attachments">
        {(field) => <AttachmentsField {...field} />}
      </FormField>
      <ListingFields />
      <CollapsedDetailFields>
        <FormNoteField control={control} name="note" />
      </CollapsedDetailFields>
    </>
  );
}
