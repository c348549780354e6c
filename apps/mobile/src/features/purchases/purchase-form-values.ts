import {
  createLabelCode,
  isSellerRequired,
  type DeviceRow,
  type MutationInput,
  type PaymentMethod,
  type Purchase,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { string } from 'yup';
import {
  noteFieldSchema,
  requiredMoneyFieldSchema,
  toAmountText,
  toKurus,
  toNullableText,
} from '../../forms';
import type { Services } from '../../services';
import {
  deviceFormSchema,
  toDeviceFields,
  toDeviceFormValues,
  type DeviceFormValues,
} from '../devices/form/device-form-values';
import type { Attachment } from '../documents/attachments';
import type { RegistryResult } from '../registry/registry-check-button';

type PurchaseInput = MutationInput<'devices.purchase'>;

/** What is known about a purchase before its form opens. */
export type PurchaseDraft = Partial<Omit<PurchaseInput, 'device'>> & {
  device: Partial<PurchaseInput['device']>;
};

export interface PurchaseFormValues extends DeviceFormValues {
  price: string;
  paymentMethod: PaymentMethod;
  customerId: string | null;
  note: string;
  isSmsRequested: boolean;
  attachments: Attachment[];
}

export const purchaseFormSchema = deviceFormSchema.shape({
  price: requiredMoneyFieldSchema,
  note: noteFieldSchema,
  customerId: string()
    .nullable()
    .test(
      'seller',
      () => t('errors.SELLER_REQUIRED'),
      (customerId, { parent }) =>
        Boolean(customerId) || !isSellerRequired((parent as PurchaseFormValues).condition),
    ),
});

/** A returning device keeps its specifications and label, but is used and no longer listed. */
export function toRepurchaseDraft(device: DeviceRow): PurchaseDraft {
  return {
    deviceId: device.id,
    labelCode: device.status === 'transferred' ? undefined : device.labelCode,
    device: {
      ...device,
      condition: 'used',
      listPriceKurus: null,
      isPublic: false,
      batteryHealthPercent: null,
    },
  };
}

export function addRegistryResult(
  draft: PurchaseDraft,
  result: RegistryResult | undefined,
): PurchaseDraft {
  const { model, ...registryFields } = result ?? {};
  return { ...draft, ...registryFields, device: { ...draft.device, ...model } };
}

export function toPurchaseFormValues(draft: PurchaseDraft): PurchaseFormValues {
  return {
    ...toDeviceFormValues(draft.device),
    price: toAmountText(draft.priceKurus),
    paymentMethod: draft.paymentMethod ?? 'cash',
    customerId: draft.customerId ?? null,
    note: draft.note ?? '',
    isSmsRequested: false,
    attachments: [],
  };
}

/** Keeps the draft's ids, so that a printed label and attached files still refer to the purchase. */
export function toPurchase(
  values: PurchaseFormValues,
  draft: PurchaseDraft,
  random: Services['random'],
): Purchase {
  const device = toDeviceFields(values);
  // The registry result belongs to the IMEI that was checked.
  const checkedDraft = device.imei === draft.device.imei ? draft : null;
  return {
    purchaseId: draft.purchaseId ?? random.createId(),
    deviceId: draft.deviceId ?? random.createId(),
    labelCode: draft.labelCode ?? createLabelCode(random.getBytes),
    device,
    priceKurus: toKurus(values.price),
    note: toNullableText(values.note),
    registryStatus: checkedDraft?.registryStatus,
    registryModelText: checkedDraft?.registryModelText,
  };
}
