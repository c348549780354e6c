import { object, type InferType } from 'yup';
import { recordUpdate } from '../audit/record-change';
import { paymentMethodSchema } from '../cash/cash-schemas';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import {
  idSchema,
  noteSchema,
  priceSchema,
  validateInput,
  type InputSchema,
} from '../operations/schemas';
import { replaceCostSource } from './accessory-cost';
import { assertSufficientStock, getAccessoryOrThrow } from './accessory-records';
import { correctionNoteSchema, movedQuantitySchema } from './accessory-schemas';
import {
  formatMovementTitle,
  getCashMovementId,
  getStandaloneMovementOrThrow,
} from './movement-records';
import type { AccessoryMovementKind } from './tables';

const changesSchema = object({
  quantity: movedQuantitySchema,
  unitPriceKurus: priceSchema,
  paymentMethod: paymentMethodSchema,
  note: noteSchema.nullable(),
}).exact();

const CHANGES_SCHEMAS: Record<
  AccessoryMovementKind,
  InputSchema<InferType<typeof changesSchema>>
> = {
  in: changesSchema,
  sale: changesSchema,
  opening_stock: changesSchema.omit(['paymentMethod']),
  gift: changesSchema.pick(['quantity', 'note']),
  correction: object({ note: correctionNoteSchema.optional() }).exact(),
};

export const updateMovement = defineMutation({
  permission: 'editPrices',
  input: object({ movementId: idSchema.required(), changes: changesSchema.required() }).exact(),

  async applyMutation(context, { movementId, changes }) {
    const movement = await getStandaloneMovementOrThrow(context, movementId);
    validateInput(CHANGES_SCHEMAS[movement.kind], changes);
    const accessory = await getAccessoryOrThrow(context, movement.accessoryId);
    const previousQuantity = Math.abs(movement.quantityDelta);
    const { quantity = previousQuantity, ...columnChanges } = changes;
    const quantityDelta = Math.sign(movement.quantityDelta) * quantity;
    const stockDelta = quantityDelta - movement.quantityDelta;
    assertSufficientStock(accessory, stockDelta);

    const hasNewPrice = changes.unitPriceKurus !== undefined;
    const unitPriceKurus = changes.unitPriceKurus ?? movement.unitPriceKurus;
    const priceEnteredBy = hasNewPrice ? context.membership.userId : movement.priceEnteredBy;
    await updateRow(context, 'accessoryMovement', movementId, {
      ...columnChanges,
      quantityDelta,
      priceEnteredBy,
    });
    await updateRow(context, 'accessory', accessory.id, {
      quantity: accessory.quantity + stockDelta,
    });
    if (hasNewPrice && movement.kind !== 'sale') {
      const source = { id: movementId, unitPriceKurus, priceEnteredBy };
      await replaceCostSource(context, accessory, movementId, source);
    }
    if (movement.paymentMethod !== null && unitPriceKurus !== null) {
      await updateRow(context, 'cashMovement', getCashMovementId(movementId), {
        amountKurus: quantity * unitPriceKurus,
        paymentMethod: changes.paymentMethod ?? movement.paymentMethod,
        note: formatMovementTitle(accessory, quantity),
      });
    }
    await recordUpdate(
      context,
      { recordType: 'accessory_movement', recordId: movementId, recordName: accessory.name },
      { ...movement, quantity: previousQuantity },
      changes,
    );
    return { movementId };
  },
});
