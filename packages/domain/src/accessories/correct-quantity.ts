import { number, object } from 'yup';
import { DomainError } from '../errors';
import { defineMutation } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { getAccessoryOrThrow } from './accessory-records';
import { correctedQuantitySchema, correctionNoteSchema } from './accessory-schemas';
import { recordMovement } from './movement-records';

/** Sets the quantity. `expectedQuantity` is the one that the member saw when they counted. */
export const correctQuantity = defineMutation({
  permission: 'member',
  input: object({
    movementId: idSchema.required(),
    accessoryId: idSchema.required(),
    expectedQuantity: number().integer().required(),
    quantity: correctedQuantitySchema.required(),
    note: correctionNoteSchema,
  })
    .exact()
    .test('changesQuantity', ({ quantity, expectedQuantity }) => quantity !== expectedQuantity),

  async applyMutation(context, { movementId, accessoryId, expectedQuantity, quantity, note }) {
    const accessory = await getAccessoryOrThrow(context, accessoryId);
    if (accessory.quantity !== expectedQuantity) {
      throw new DomainError(
        'QUANTITY_CHANGED',
        `accessoryId=${accessoryId} has quantity=${accessory.quantity}, expectedQuantity=${expectedQuantity}`,
      );
    }

    await recordMovement(context, accessory, {
      id: movementId,
      kind: 'correction',
      quantityDelta: quantity - expectedQuantity,
      unitPriceKurus: null,
      note,
    });
    return { movementId };
  },
});
