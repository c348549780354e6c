import { DomainError } from '../errors';
import { getCreationColumns, type MutationContext } from '../operations/context';
import { requireRow, updateRow } from '../operations/rows';
import { deriveId } from '../operations/synced-row';
import { getBusinessDate } from '../values/period';
import { getSourcedCostColumns } from './accessory-cost';
import { assertSufficientStock } from './accessory-records';
import type { AccessoryMovementRow, AccessoryRow } from './tables';

type NewMovement = Pick<AccessoryMovementRow, 'id' | 'kind' | 'quantityDelta' | 'unitPriceKurus'> &
  Partial<Pick<AccessoryMovementRow, 'paymentMethod' | 'saleId' | 'note'>>;

export function getCashMovementId(movementId: string): string {
  return deriveId(movementId, 'cash');
}

/** Returns a title such as "2 × USB-C kablo". */
export function formatMovementTitle(accessory: AccessoryRow, quantityDelta: number): string {
  return `${Math.abs(quantityDelta)} × ${accessory.name}`;
}

/** Inserts a movement and applies it to the accessory's quantity and cost. It writes no cash. */
export async function recordMovement(
  context: MutationContext,
  accessory: AccessoryRow,
  movement: NewMovement,
): Promise<void> {
  const { database, occurredAt } = context;
  if (movement.kind !== 'correction') {
    assertSufficientStock(accessory, movement.quantityDelta);
  }
  const isOutgoing = movement.kind === 'sale' || movement.kind === 'gift';
  const priceEnteredBy = movement.unitPriceKurus === null ? null : context.membership.userId;
  const currentCost = {
    unitCostKurus: database
      .selectFrom('accessory')
      .select('costPriceKurus')
      .where('id', '=', accessory.id),
    costSourceId: accessory.costSourceId,
  };

  await database
    .insertInto('accessoryMovement')
    .values({
      ...getCreationColumns(context),
      ...movement,
      ...(isOutgoing && currentCost),
      accessoryId: accessory.id,
      priceEnteredBy,
      businessDate: getBusinessDate(occurredAt),
    })
    .execute();

  // Opening stock is the source even without a price, so that adding one later sets the cost.
  const isCostSource = movement.kind === 'in' || movement.kind === 'opening_stock';
  await updateRow(context, 'accessory', accessory.id, {
    ...(isCostSource && getSourcedCostColumns({ ...movement, priceEnteredBy })),
    quantity: accessory.quantity + movement.quantityDelta,
    lastActivityAt: occurredAt > accessory.lastActivityAt ? occurredAt : accessory.lastActivityAt,
  });
}

/** Returns a movement that may be corrected or deleted on its own. */
export async function getStandaloneMovementOrThrow(
  context: MutationContext,
  movementId: string,
): Promise<AccessoryMovementRow> {
  const row = await context.database
    .selectFrom('accessoryMovement')
    .selectAll()
    .where('storeId', '=', context.storeId)
    .where('id', '=', movementId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  const movement = requireRow(row, `movementId=${movementId}`);
  if (movement.saleId !== null) {
    throw new DomainError('PART_OF_SALE', `movementId=${movementId} has saleId=${movement.saleId}`);
  }
  return movement;
}

/** Marks the movement deleted and undoes its quantity change, also on a deleted accessory. */
export async function revertMovement(
  context: MutationContext,
  movement: AccessoryMovementRow,
): Promise<void> {
  await updateRow(context, 'accessoryMovement', movement.id, { deletedAt: context.occurredAt });
  await context.database
    .updateTable('accessory')
    .set((builder) => ({
      quantity: builder('quantity', '-', movement.quantityDelta),
      version: context.version,
    }))
    .where('storeId', '=', context.storeId)
    .where('id', '=', movement.accessoryId)
    .execute();
}
