import { getCreationColumns } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { insertRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { deriveId } from '../operations/synced-row';
import { getManualCostColumns } from './accessory-cost';
import { assertSkuAvailable, getAccessoryOrThrow } from './accessory-records';
import {
  accessoryFieldsSchema,
  DEFAULT_LOW_STOCK_THRESHOLD,
  stockQuantitySchema,
} from './accessory-schemas';
import { getAccessoryTextColumns } from './accessory-values';
import { recordMovement } from './movement-records';

/** `openingQuantity` is stock that the store already owns, so it creates no cash movement. */
export const createAccessory = defineMutation({
  permission: 'member',
  input: accessoryFieldsSchema.shape({
    accessoryId: idSchema.required(),
    openingQuantity: stockQuantitySchema,
  }),

  async applyMutation(
    context,
    { accessoryId, openingQuantity = 0, costPriceKurus = null, ...fields },
  ) {
    const textColumns = getAccessoryTextColumns(fields.name, fields.sku ?? null);
    await assertSkuAvailable(context, accessoryId, textColumns.sku);

    await insertRow(context, 'accessory', {
      ...getCreationColumns(context),
      ...getManualCostColumns(context, costPriceKurus),
      ...textColumns,
      id: accessoryId,
      quantity: 0,
      salePriceKurus: fields.salePriceKurus,
      lowStockThreshold: fields.lowStockThreshold ?? DEFAULT_LOW_STOCK_THRESHOLD,
      lastActivityAt: context.occurredAt,
    });
    if (openingQuantity > 0) {
      await recordMovement(context, await getAccessoryOrThrow(context, accessoryId), {
        id: deriveId(accessoryId, 'opening-stock'),
        kind: 'opening_stock',
        quantityDelta: openingQuantity,
        unitPriceKurus: costPriceKurus,
      });
    }
    return { accessoryId };
  },
});
