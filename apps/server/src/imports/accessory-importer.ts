import { randomUUID } from 'node:crypto';
import {
  buildOpeningAccessoryRows,
  DEFAULT_LOW_STOCK_THRESHOLD,
  MAX_NAME_LENGTH,
  normalizeSearchText,
  type OpeningAccessory,
} from '@phone-shop/domain';
import { sql, type SqlBool } from 'kysely';
import { parsePriceCell, parseQuantityCell, parseSkuCell } from './cell-values';
import type { Importer } from './importer';

type AccessoryIdentity = Pick<OpeningAccessory, 'name' | 'sku'>;

// `searchText` is the normalized name, followed by a space and the SKU if there is one.
const NORMALIZED_NAME = sql`left("searchText", length("searchText") - coalesce(length(sku) + 1, 0))`;

/** The SKU identifies an accessory. Without one, the name does. */
function getKey({ name, sku }: AccessoryIdentity): string {
  return sku === null ? `name/${normalizeSearchText(name)}` : `sku/${sku}`;
}

function listReservedKeys({ name, sku }: AccessoryIdentity): string[] {
  return [getKey({ name, sku }), getKey({ name, sku: null })];
}

export const accessoryImporter: Importer<OpeningAccessory> = {
  parseRow: (row) => ({
    kind: 'accessories',
    name: row.readText('name', MAX_NAME_LENGTH) ?? row.excludeRow('missing_value', 'name'),
    sku: row.readValue('sku', parseSkuCell) || null,
    quantity:
      row.readValue('quantity', parseQuantityCell) ?? row.excludeRow('missing_value', 'quantity'),
    costKurus: row.readValue('cost', parsePriceCell),
    salePriceKurus: row.readValue('listPrice', parsePriceCell),
    lowStockThreshold:
      row.readValue('lowStockThreshold', parseQuantityCell) ?? DEFAULT_LOW_STOCK_THRESHOLD,
  }),
  listLookupKeys: (item) => [getKey(item)],
  listReservedKeys,

  async findStoredKeys(context, items) {
    const skus = items.map(({ sku }) => sku);
    const names = items.map(({ name }) => normalizeSearchText(name));
    const accessories = await context.database
      .selectFrom('accessory')
      .select(['name', 'sku'])
      .where('storeId', '=', context.storeId)
      .where('deletedAt', 'is', null)
      .where(sql<SqlBool>`(sku = any(${skus}) or ${NORMALIZED_NAME} = any(${names}))`)
      .execute();
    return accessories.flatMap(listReservedKeys);
  },

  async insertItems(context, items) {
    const rows = items.map((item) => buildOpeningAccessoryRows(context, randomUUID(), item));
    const accessories = rows.map(({ accessory }) => accessory);
    const movements = rows.flatMap(({ movement }) => movement ?? []);
    await context.database.insertInto('accessory').values(accessories).execute();
    if (movements.length > 0) {
      await context.database.insertInto('accessoryMovement').values(movements).execute();
    }
  },
};
