import type { GeneratorContext, Generators } from './generator-context';

const STANDALONE_MOVEMENT = 'deletedAt is null and saleId is null';

function createAccessoryFields({ pickInteger, pickItem, pickPrice }: GeneratorContext) {
  return {
    name: `Kılıf ${pickInteger(1, 99)}`,
    sku: pickItem([null, `SKU${pickInteger(1, 4)}`]),
    salePriceKurus: pickItem([null, pickPrice()]),
    costPriceKurus: pickItem([null, pickPrice()]),
  };
}

export const accessoryGenerators: Generators = {
  async 'accessories.create'(context) {
    return {
      ...createAccessoryFields(context),
      accessoryId: context.createId(),
      openingQuantity: context.pickInteger(0, 6),
    };
  },

  async 'accessories.update'(context) {
    const accessory = await context.pickRow('accessory');
    const changes = context.pickFields(createAccessoryFields(context));
    return accessory && { accessoryId: accessory.id, changes };
  },

  async 'accessories.delete'({ pickRow }) {
    const accessory = await pickRow('accessory');
    return accessory && { accessoryId: accessory.id };
  },

  async 'accessories.move'(context) {
    const accessory = await context.pickRow('accessory');
    const kind = context.pickItem(['in', 'sale', 'gift']);
    return (
      accessory && {
        movementId: context.createId(),
        accessoryId: accessory.id,
        kind,
        quantity: context.pickInteger(1, 3),
        unitPriceKurus: kind === 'gift' ? null : context.pickPrice(),
        paymentMethod: context.pickPaymentMethod(),
      }
    );
  },

  async 'accessories.correctQuantity'({ pickRow, pickItem, createId, createNote }) {
    const accessory = await pickRow('accessory');
    return (
      accessory && {
        movementId: createId(),
        accessoryId: accessory.id,
        expectedQuantity: accessory.quantity,
        quantity: accessory.quantity + pickItem([-2, -1, 1, 3]),
        note: createNote(),
      }
    );
  },

  async 'accessoryMovements.update'(context) {
    const movement = await context.pickRow('accessoryMovement', STANDALONE_MOVEMENT);
    const changes = context.pickFields({
      quantity: context.pickInteger(1, 4),
      unitPriceKurus: context.pickPrice(),
      paymentMethod: context.pickPaymentMethod(),
      note: context.createNote(),
    });
    return movement && { movementId: movement.id, changes };
  },

  async 'accessoryMovements.delete'({ pickRow }) {
    const movement = await pickRow('accessoryMovement', STANDALONE_MOVEMENT);
    return movement && { movementId: movement.id };
  },
};
