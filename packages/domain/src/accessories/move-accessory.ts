import { object, string } from 'yup';
import { insertCashMovement } from '../cash/cash-records';
import { paymentMethodSchema } from '../cash/cash-schemas';
import { defineMutation } from '../operations/define-operation';
import { idSchema, noteSchema, priceSchema } from '../operations/schemas';
import { getAccessoryOrThrow } from './accessory-records';
import { ACCESSORY_TRADE_KINDS, movedQuantitySchema } from './accessory-schemas';
import { formatMovementTitle, getCashMovementId, recordMovement } from './movement-records';

export const moveAccessory = defineMutation({
  permission: 'member',
  input: object({
    movementId: idSchema.required(),
    accessoryId: idSchema.required(),
    kind: string().oneOf(ACCESSORY_TRADE_KINDS).required(),
    quantity: movedQuantitySchema.required(),
    unitPriceKurus: priceSchema.nullable(),
    paymentMethod: paymentMethodSchema,
    note: noteSchema.nullable(),
  })
    .exact()
    .test('pricedUnlessGift', ({ kind, unitPriceKurus }) => (kind === 'gift') === !unitPriceKurus),

  async applyMutation(context, { movementId, accessoryId, kind, quantity, ...details }) {
    const { unitPriceKurus = null, paymentMethod = 'cash', note } = details;
    const accessory = await getAccessoryOrThrow(context, accessoryId);
    const isPurchase = kind === 'in';

    await recordMovement(context, accessory, {
      id: movementId,
      kind,
      quantityDelta: isPurchase ? quantity : -quantity,
      unitPriceKurus,
      paymentMethod: unitPriceKurus === null ? null : paymentMethod,
      note,
    });
    if (unitPriceKurus !== null) {
      await insertCashMovement(context, {
        id: getCashMovementId(movementId),
        direction: isPurchase ? 'out' : 'in',
        category: isPurchase ? 'accessory_purchase' : 'accessory_sale',
        amountKurus: quantity * unitPriceKurus,
        paymentMethod,
        sourceId: movementId,
        accessoryId,
        note: formatMovementTitle(accessory, quantity),
      });
    }
    return { movementId };
  },
});
