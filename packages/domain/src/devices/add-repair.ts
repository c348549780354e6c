import { object } from 'yup';
import { insertCashMovement } from '../cash/cash-records';
import { paymentMethodSchema } from '../cash/cash-schemas';
import { DomainError } from '../errors';
import { defineMutation } from '../operations/define-operation';
import { idSchema, noteSchema, priceSchema } from '../operations/schemas';
import { getDeviceOrThrow } from './device-records';

export const addRepair = defineMutation({
  permission: 'member',
  input: object({
    movementId: idSchema.required(),
    deviceId: idSchema.required(),
    expectedPurchaseId: idSchema.required(),
    amountKurus: priceSchema.required(),
    paymentMethod: paymentMethodSchema,
    note: noteSchema.nullable(),
  }).exact(),

  async applyMutation(context, { movementId, deviceId, expectedPurchaseId, ...repair }) {
    const { id, purchaseId } = await getDeviceOrThrow(context, deviceId);
    if (purchaseId !== expectedPurchaseId) {
      throw new DomainError(
        'CONFLICT',
        `deviceId=${deviceId} has purchaseId=${purchaseId}, expectedPurchaseId=${expectedPurchaseId}`,
      );
    }

    await insertCashMovement(context, {
      ...repair,
      id: movementId,
      direction: 'out',
      category: 'repair',
      deviceId: id,
      purchaseId,
    });
    return { movementId };
  },
});
