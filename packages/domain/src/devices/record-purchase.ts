import { object, string, type InferType } from 'yup';
import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { idSchema, noteSchema, priceSchema } from '../operations/schemas';
import type { DeviceTransactionRow } from '../transactions/tables';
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

/** Puts the device in stock and inserts its purchase, without cash. Returns the device's id. */
export async function recordPurchase(
  context: MutationContext,
  purchase: Purchase,
  terms: Pick<DeviceTransactionRow, 'customerId' | 'paymentMethod' | 'saleId'>,
): Promise<string> {
  assertSellerPresent(purchase.device.condition, terms.customerId);
  const deviceId = await stockDevice(context, purchase);
  await insertTransaction(context, {
    ...terms,
    id: purchase.purchaseId,
    deviceId,
    kind: 'purchase',
    priceKurus: purchase.priceKurus,
    note: purchase.note,
  });
  context.publishEvent({
    type: 'device_purchased',
    deviceId,
    deviceName: getDeviceName(purchase.device),
  });
  return deviceId;
}
