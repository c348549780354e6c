import { object } from 'yup';
import { insertCashMovement } from '../cash/cash-records';
import { paymentMethodSchema } from '../cash/cash-schemas';
import { DomainError } from '../errors';
import { defineMutation } from '../operations/define-operation';
import { requireRow, updateRow } from '../operations/rows';
import { idSchema, priceSchema } from '../operations/schemas';
import { findReceivable } from './receivable-records';

export const addPayment = defineMutation({
  permission: 'member',
  input: object({
    paymentId: idSchema.required(),
    saleId: idSchema.required(),
    amountKurus: priceSchema.required(),
    paymentMethod: paymentMethodSchema,
  }).exact(),

  async applyMutation(context, { paymentId, saleId, amountKurus, paymentMethod }) {
    const receivable = requireRow(
      await findReceivable(context, saleId),
      `receivable of saleId=${saleId}`,
    );
    if (amountKurus > receivable.openKurus) {
      throw new DomainError(
        'PAYMENT_EXCEEDS_BALANCE',
        `amountKurus=${amountKurus} exceeds openKurus=${receivable.openKurus}`,
      );
    }

    await updateRow(context, 'receivable', receivable.id, {
      collectedKurus: receivable.collectedKurus + amountKurus,
      openKurus: receivable.openKurus - amountKurus,
    });
    await insertCashMovement(context, {
      id: paymentId,
      direction: 'in',
      category: 'receivable_payment',
      amountKurus,
      paymentMethod,
      sourceId: receivable.id,
      saleId,
      deviceId: receivable.deviceId,
    });
    return { paymentId };
  },
});
