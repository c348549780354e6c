import { array, object } from 'yup';
import type { MutationContext, QueryContext } from '../operations/context';
import { idSchema, priceSchema } from '../operations/schemas';
import { deriveId } from '../operations/synced-row';
import { getAccessoryOrThrow } from './accessory-records';
import { movedQuantitySchema } from './accessory-schemas';
import { recordMovement, revertMovement } from './movement-records';

export const MAX_SALE_ACCESSORY_COUNT = 20;

export interface SaleAccessory {
  accessoryId: string;
  quantity: number;
  /** Null for a gift. */
  unitPriceKurus: number | null;
}

export interface NamedSaleAccessory extends SaleAccessory {
  /** The id of the line's movement. */
  id: string;
  name: string;
}

export const saleAccessoriesSchema = array(
  object({
    accessoryId: idSchema.required(),
    quantity: movedQuantitySchema.required(),
    unitPriceKurus: priceSchema.nullable().defined(),
  })
    .exact()
    .required(),
).max(MAX_SALE_ACCESSORY_COUNT);

/** The sale must exist already. No cash is written, because the sale's payments cover the lines. */
export async function recordSaleAccessories(
  context: MutationContext,
  saleId: string,
  lines: readonly SaleAccessory[],
): Promise<void> {
  for (const [index, { accessoryId, quantity, unitPriceKurus }] of lines.entries()) {
    await recordMovement(context, await getAccessoryOrThrow(context, accessoryId), {
      id: deriveId(saleId, `accessory/${index}`),
      kind: unitPriceKurus === null ? 'gift' : 'sale',
      quantityDelta: -quantity,
      unitPriceKurus,
      saleId,
    });
  }
}

/** Deletes the sale's lines and returns their units to the stock. */
export async function revertSaleAccessories(
  context: MutationContext,
  saleId: string,
): Promise<void> {
  const movements = await context.database
    .selectFrom('accessoryMovement')
    .selectAll()
    .where('storeId', '=', context.storeId)
    .where('saleId', '=', saleId)
    .where('deletedAt', 'is', null)
    .execute();
  for (const movement of movements) {
    await revertMovement(context, movement);
  }
}

/** Returns the lines that are not reverted, sold ones before gifts. */
export async function listSaleAccessories(
  context: QueryContext,
  saleId: string,
): Promise<NamedSaleAccessory[]> {
  const movements = await context.database
    .selectFrom('accessoryMovement')
    .innerJoin('accessory', 'accessory.id', 'accessoryMovement.accessoryId')
    .select(['accessoryMovement.id', 'accessoryId', 'name', 'quantityDelta', 'unitPriceKurus'])
    .where('accessoryMovement.storeId', '=', context.storeId)
    .where('saleId', '=', saleId)
    .where('accessoryMovement.deletedAt', 'is', null)
    .orderBy('kind', 'desc')
    .orderBy('accessoryMovement.id')
    .execute();
  return movements.map(({ quantityDelta, ...line }) => ({ ...line, quantity: -quantityDelta }));
}
