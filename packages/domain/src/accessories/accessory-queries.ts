import type { SelectQueryBuilder } from 'kysely';
import { boolean, object } from 'yup';
import type { QueryContext } from '../operations/context';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import { requireRow } from '../operations/rows';
import { emptyInputSchema, idSchema, searchSchema } from '../operations/schemas';
import type { StoreTables } from '../tables';
import { buildContainsCondition, splitSearchWords } from '../values/search-text';
import { skuSchema } from './accessory-schemas';
import { normalizeSku } from './accessory-values';
import type { AccessoryRow } from './tables';
import { selectVisibleCostPrice } from './visibility';

const UNREDACTED_COLUMNS = [
  'id',
  'version',
  'name',
  'sku',
  'quantity',
  'lowStockThreshold',
  'salePriceKurus',
  'costEnteredBy',
  'lastActivityAt',
] as const;

export type Accessory = Pick<AccessoryRow, (typeof UNREDACTED_COLUMNS)[number] | 'costPriceKurus'>;

function selectAccessories(
  context: QueryContext,
): SelectQueryBuilder<StoreTables, 'accessory', Accessory> {
  return context.database
    .selectFrom('accessory')
    .select(UNREDACTED_COLUMNS)
    .select(selectVisibleCostPrice(context.membership).as('costPriceKurus'))
    .where('storeId', '=', context.storeId)
    .where('deletedAt', 'is', null);
}

export const getAccessory = defineQuery({
  permission: 'member',
  input: object({ accessoryId: idSchema.required() }).exact(),

  async runQuery(context, { accessoryId }) {
    const accessory = await selectAccessories(context)
      .where('id', '=', accessoryId)
      .executeTakeFirst();
    return requireRow(accessory, `accessoryId=${accessoryId}`);
  },
});

export const identifyAccessory = defineQuery({
  permission: 'member',
  input: object({ sku: skuSchema.required() }).exact(),

  async runQuery(context, { sku }) {
    const accessory = await selectAccessories(context)
      .where('sku', '=', normalizeSku(sku))
      .executeTakeFirst();
    return { accessory: accessory ?? null };
  },
});

export const listAccessories = defineQuery({
  permission: 'member',
  input: object({ search: searchSchema, isLowStockOnly: boolean(), ...pageFields }).exact(),

  runQuery(context, { search = '', isLowStockOnly, ...pageRequest }) {
    const words = splitSearchWords(normalizeSku(search));
    let query = selectAccessories(context).where((builder) =>
      builder.and(words.map((word) => buildContainsCondition('searchText', word))),
    );
    if (isLowStockOnly) {
      query = query.whereRef('quantity', '<=', 'lowStockThreshold');
    }
    return fetchPage(query, { table: 'accessory', timestampColumn: 'lastActivityAt' }, pageRequest);
  },
});

export const countAccessories = defineQuery({
  permission: 'member',
  input: emptyInputSchema,

  runQuery(context) {
    return selectAccessories(context)
      .clearSelect()
      .select(({ fn }) => [
        fn.countAll<number>().as('totalCount'),
        fn
          .countAll<number>()
          .filterWhereRef('quantity', '<=', 'lowStockThreshold')
          .as('lowStockCount'),
      ])
      .executeTakeFirstOrThrow();
  },
});
