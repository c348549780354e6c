import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { requireRow } from '../operations/rows';
import { hasSufficientStock } from './accessory-values';
import type { AccessoryRow } from './tables';

export async function getAccessoryOrThrow(
  context: MutationContext,
  accessoryId: string,
): Promise<AccessoryRow> {
  const accessory = await context.database
    .selectFrom('accessory')
    .selectAll()
    .where('storeId', '=', context.storeId)
    .where('id', '=', accessoryId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return requireRow(accessory, `accessoryId=${accessoryId}`);
}

/** `sku` must be normalized. */
export async function assertSkuAvailable(
  context: MutationContext,
  accessoryId: string,
  sku: string | null,
): Promise<void> {
  if (sku === null) {
    return;
  }
  const match = await context.database
    .selectFrom('accessory')
    .select('id')
    .where('storeId', '=', context.storeId)
    .where('sku', '=', sku)
    .where('id', '!=', accessoryId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (match) {
    throw new DomainError('SKU_IN_USE', `sku=${sku} belongs to accessoryId=${match.id}`);
  }
}

export function assertSufficientStock(accessory: AccessoryRow, quantityDelta: number): void {
  if (!hasSufficientStock(accessory, quantityDelta)) {
    throw new DomainError(
      'INSUFFICIENT_STOCK',
      `accessoryId=${accessory.id} has quantity=${accessory.quantity}, quantityDelta=${quantityDelta}`,
    );
  }
}
