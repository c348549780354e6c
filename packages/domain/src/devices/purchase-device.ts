import { paymentMethodSchema } from '../cash/cash-schemas';
import { assertCustomerExists } from '../customers/customer-records';
import { defineMutation } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { purchaseSchema, recordPurchase } from './record-purchase';

export const purchaseDevice = defineMutation({
  permission: 'member',
  input: purchaseSchema.shape({
    customerId: idSchema.nullable(),
    paymentMethod: paymentMethodSchema,
  }),

  async applyMutation(context, { customerId = null, paymentMethod = 'cash', ...purchase }) {
    await assertCustomerExists(context, customerId);

    const payments = [{ paymentMethod, amountKurus: purchase.priceKurus }];
    const deviceId = await recordPurchase(context, purchase, {
      customerId,
      saleId: null,
      payments,
    });
    return { deviceId, purchaseId: purchase.purchaseId };
  },
});
