import { object, string, type InferType } from 'yup';
import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { idSchema, noteSchema, priceSchema } from '../operations/schemas';
import { writePayments, type Payment } from '../transactions/payments';
import { insertTransaction } from '../transactions/transaction-records';
import { LABEL_CODE_PATTERN } from '../values/label-code';
import { deviceFieldsSchema } from './device-schemas';
import { getDeviceName } from './device-text';
import { stockDevice } from './stock-device';
import { REGISTRY_STATUSES, type DeviceCondition } from './tables';

/** What a purchase and a trade-in have in common. */
export const purchaseSchema = object({
  purchaseId: idSchema.required(),
  deviceId: idSchema.required(),
  labelCode: string().matches(LABEL_CODE_PATTERN, { name: 'labelCode' }).required(),
  device: deviceFieldsSchema.required(),
  priceKurus: priceSchema.required(),
  registryStatus: string().oneOf(REGISTRY_STATUSES),
  registryModelText: noteSchema.nullable(),
  note: noteSchema.nullable(),
}).exact();

export type Purchase = InferType<typeof purchaseSchema>;

export function isSellerRequired(condition: DeviceCondition): boolean {
  return condition !== 'new';
}

export function assertSellerPresent(condition: DeviceCondition, customerId: string | null): void {
  if (isSellerRequired(condition) && customerId === null) {
    throw new DomainError('SELLER_REQUIRED', `customerId is required for condition=${condition}`);
  }
}

interface PurchaseTerms {
  customerId: string | null;
  /** The sale that takes the device as a trade-in. */
  saleId: string | null;
  payments: Payment[];
}

/** Puts the device in stock, with its purchase and payments. Returns the device's id. */
export async function recordPurchase(
  context: MutationContext,
  purchase: Purchase,
  { customerId, saleId, payments }: PurchaseTerms,
): Promise<string> {
  assertSellerPresent(purchase.device.condition, customerId);
  const deviceId = await stockDevice(context, purchase);
  const transaction = await insertTransaction(context, {
    id: purchase.purchaseId,
    deviceId,
    kind: 'purchase',
    priceKurus: purchase.priceKurus,
    paymentMethod: payments[0]?.paymentMethod,
    customerId,
    saleId,
    note: purchase.note,
  });
  await writePayments(context, transaction, payments);
  context.publishEvent({
    type: 'device_purchased',
    deviceId,
    deviceName: getDeviceName(purchase.device),
  });
  return deviceId;
}
