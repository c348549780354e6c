import { object } from 'yup';
import { assertCustomerExists } from '../customers/customer-records';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema, noteSchema, priceSchema } from '../operations/schemas';
import { assertPaymentTotal, paymentsSchema, writePayments } from '../transactions/payments';
import { insertTransaction } from '../transactions/transaction-records';
import { getStockedDeviceOrThrow } from './device-records';
import { getDeviceName } from './device-text';

export const sellDevice = defineMutation({
  permission: 'member',
  input: object({
    saleId: idSchema.required(),
    deviceId: idSchema.required(),
    expectedPurchaseId: idSchema.required(),
    priceKurus: priceSchema.required(),
    payments: paymentsSchema.required(),
    customerId: idSchema.nullable(),
    note: noteSchema.nullable(),
  }).exact(),

  async applyMutation(context, input) {
    const { saleId, priceKurus, payments, customerId, note } = input;
    const device = await getStockedDeviceOrThrow(context, input.deviceId, input.expectedPurchaseId);
    await assertCustomerExists(context, customerId);
    assertPaymentTotal(payments, priceKurus);

    const sale = await insertTransaction(context, {
      id: saleId,
      deviceId: device.id,
      kind: 'sale',
      purchaseId: device.purchaseId,
      priceKurus,
      customerId,
      note,
    });
    await updateRow(context, 'device', device.id, {
      status: 'sold',
      statusChangedAt: context.occurredAt,
      saleId,
    });
    await writePayments(context, sale, payments);

    context.publishEvent({
      type: 'device_sold',
      deviceId: device.id,
      deviceName: getDeviceName(device),
      priceKurus,
    });
    return { deviceId: device.id, saleId };
  },
});
