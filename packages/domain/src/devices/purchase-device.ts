import { insertCashMovement } from '../cash/cash-records';
import { paymentMethodSchema } from '../cash/cash-schemas';
import { assertCustomerExists } from '../customers/customer-records';
import { defineMutation } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { getPaymentId } from '../transactions/payments';
import { purchaseSchema, recordPurchase } from './record-purchase';

export const purchaseDevice = defineMutation({
  permission: 'member',
  input: purchaseSchema.shape({
    customerId: idSchema.nullable(),
    paymentMethod: paymentMethodSchema,
  }),

  async applyMutation(context, { customerId = null, paymentMethod = 'cash', ...purchase }) {
    await assertCustomerExists(context, customerId);

    const deviceId = await recordPurchase(context, purchase, {
      customerId,
      paymentMethod,
      saleId: null,
    });
    await insertCashMovement(context, {
      id: getPaymentId(purchase.purchaseId, 0),
      direction: 'out',
      category: 'device_purchase',
      amountKurus: purchase.priceKurus,
      paymentMethod,
      sourceId: purchase.purchaseId,
      deviceId,
    });
    return { deviceId, purchaseId: purchase.purchaseId };
  },
});
