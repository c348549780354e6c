import type { MutationContext } from '../operations/context';
import { updateRow } from '../operations/rows';
import type { AccessoryMovementRow, AccessoryRow } from './tables';

type CostSource = Pick<AccessoryMovementRow, 'id' | 'unitPriceKurus' | 'priceEnteredBy'>;
type CostColumns = Pick<AccessoryRow, 'costPriceKurus' | 'costEnteredBy' | 'costSourceId'>;

export function getManualCostColumns(
  context: MutationContext,
  costPriceKurus: number | null,
): CostColumns {
  return {
    costPriceKurus,
    costEnteredBy: costPriceKurus === null ? null : context.membership.userId,
    costSourceId: null,
  };
}

export function getSourcedCostColumns(source: CostSource | undefined): CostColumns {
  return {
    costPriceKurus: source?.unitPriceKurus ?? null,
    costEnteredBy: source?.priceEnteredBy ?? null,
    costSourceId: source?.id ?? null,
  };
}

export function findLatestCostSource(
  context: MutationContext,
  accessoryId: string,
): Promise<CostSource | undefined> {
  return context.database
    .selectFrom('accessoryMovement')
    .select(['id', 'unitPriceKurus', 'priceEnteredBy'])
    .where('storeId', '=', context.storeId)
    .where('accessoryId', '=', accessoryId)
    .where('kind', 'in', ['in', 'opening_stock'])
    .where('priceEnteredBy', 'is not', null)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Rewrites every cost that came from `previousSourceId`, after its correction or deletion. */
export async function replaceCostSource(
  context: MutationContext,
  accessory: AccessoryRow,
  previousSourceId: string,
  source: CostSource | undefined,
): Promise<void> {
  const cost = getSourcedCostColumns(source);
  if (accessory.costSourceId === previousSourceId) {
    await updateRow(context, 'accessory', accessory.id, cost);
  }
  await context.database
    .updateTable('accessoryMovement')
    .set({
      unitCostKurus: cost.costPriceKurus,
      costSourceId: cost.costSourceId,
      version: context.version,
    })
    .where('storeId', '=', context.storeId)
    .where('accessoryId', '=', accessory.id)
    .where('costSourceId', '=', previousSourceId)
    .execute();
}
