import { object } from 'yup';
import { recordSaleAccessories, saleAccessoriesSchema } from '../accessories/sale-accessories';
import { assertCustomerExists } from '../customers/customer-records';
import { getStockedDeviceOrThrow } from '../devices/device-records';
import { getDeviceName } from '../devices/device-text';
import { purchaseSchema, recordPurchase, type Purchase } from '../devices/record-purchase';
import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { idSchema, noteSchema } from '../operations/schemas';
import { insertReceivable } from '../receivables/receivable-records';
import { appendTransaction } from '../transactions/device-state';
import { writePayments, type Payment } from '../transactions/payments';
import type { TransactionHeader } from '../transactions/tables';
import { calculateBalanceKurus, settlementFields, splitPayments } from './settlement';

async function recordTradeIn(
  context: MutationContext,
  sale: TransactionHeader,
  tradeIn: Purchase,
  payouts: Payment[],
): Promise<void> {
  const deviceId = await recordPurchase(context, tradeIn, {
    customerId: sale.customerId,
    saleId: sale.id,
    payments: payouts,
  });
  if (deviceId === sale.deviceId) {
    throw new DomainError('DEVICE_ALREADY_IN_STOCK', `tradeIn is the sold deviceId=${deviceId}`);
  }
}

export const sellDevice = defineMutation({
  permission: 'member',
  input: object({
    saleId: idSchema.required(),
    deviceId: idSchema.required(),
    expectedPurchaseId: idSchema.required(),
    ...settlementFields,
    tradeIn: purchaseSchema.nullable().optional().default(undefined),
    accessories: saleAccessoriesSchema.optional(),
    customerId: idSchema.nullable(),
    note: noteSchema.nullable(),
  }).exact(),

  async applyMutation(context, input) {
    const {
      saleId,
      priceKurus,
      customerId,
      note,
      tradeIn,
      accessories = [],
      receivable = null,
    } = input;
    const device = await getStockedDeviceOrThrow(context, input.deviceId, input.expectedPurchaseId);
    await assertCustomerExists(context, customerId);
    const balanceKurus = calculateBalanceKurus({
      priceKurus,
      accessories,
      tradeInKurus: tradeIn?.priceKurus ?? 0,
    });
    const { receipts, payouts } = splitPayments(balanceKurus, input.payments, receivable);

    const sale = await appendTransaction(context, device, {
      id: saleId,
      kind: 'sale',
      priceKurus,
      customerId,
      note,
    });
    await writePayments(context, sale, receipts);
    await recordSaleAccessories(context, saleId, accessories);
    if (receivable) {
      await insertReceivable(context, sale, receivable);
    }
    if (tradeIn) {
      await recordTradeIn(context, sale, tradeIn, payouts);
    }

    context.publishEvent({
      type: 'device_sold',
      deviceId: device.id,
      deviceName: getDeviceName(device),
      priceKurus,
    });
    return { deviceId: device.id, saleId };
  },
});
