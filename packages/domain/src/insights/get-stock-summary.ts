import { sql, type RawBuilder } from 'kysely';
import { object } from 'yup';
import type { QueryContext } from '../operations/context';
import { defineQuery } from '../operations/define-operation';
import { dateSchema } from '../operations/schemas';
import { sumAmounts } from '../values/money';
import type { PlainDate } from '../values/period';
import { AGE_BANDS, getStockedRange } from './age-bands';

interface StockTotals {
  deviceCount: number;
  costKurus: number;
  listPriceKurus: number;
  /** Covers only the devices that have both a cost and a list price. */
  expectedMarginKurus: number;
  unknownCostCount: number;
  unpricedCount: number;
}

function selectBandIndex(today: PlainDate): RawBuilder<number> {
  const branches = AGE_BANDS.map((band, index) => {
    const { stockedSince } = getStockedRange(band, today);
    return stockedSince
      ? sql`when "stockedAt" >= ${stockedSince} then ${sql.lit(index)}`
      : sql`else ${sql.lit(index)}`;
  });
  return sql`case ${sql.join(branches, sql` `)} end`;
}

function listBandTotals(
  context: QueryContext,
  today: PlainDate,
): Promise<(StockTotals & { bandIndex: number })[]> {
  const cost = sql.ref('purchase.priceKurus');
  return context.database
    .selectFrom('device')
    .leftJoin('deviceTransaction as purchase', 'purchase.id', 'device.purchaseId')
    .select([
      selectBandIndex(today).as('bandIndex'),
      sql<number>`count(*)`.as('deviceCount'),
      sql<number>`coalesce(sum(${cost}), 0)`.as('costKurus'),
      sql<number>`coalesce(sum("listPriceKurus"), 0)`.as('listPriceKurus'),
      sql<number>`coalesce(sum("listPriceKurus" - ${cost}), 0)`.as('expectedMarginKurus'),
      sql<number>`count(*) - count(${cost})`.as('unknownCostCount'),
      sql<number>`count(*) - count("listPriceKurus")`.as('unpricedCount'),
    ])
    .where('device.storeId', '=', context.storeId)
    .where('device.status', '=', 'in_stock')
    .where('device.deletedAt', 'is', null)
    .groupBy('bandIndex')
    .execute();
}

function sumTotals(groups: StockTotals[]): StockTotals {
  function sumField(field: keyof StockTotals): number {
    return sumAmounts(groups.map((group) => group[field]));
  }

  return {
    deviceCount: sumField('deviceCount'),
    costKurus: sumField('costKurus'),
    listPriceKurus: sumField('listPriceKurus'),
    expectedMarginKurus: sumField('expectedMarginKurus'),
    unknownCostCount: sumField('unknownCostCount'),
    unpricedCount: sumField('unpricedCount'),
  };
}

export const getStockSummary = defineQuery({
  permission: 'viewFinance',
  input: object({ today: dateSchema.required() }).exact(),

  async runQuery(context, { today }) {
    const groups = await listBandTotals(context, today);
    return {
      ...sumTotals(groups),
      bands: AGE_BANDS.map((band, index) => ({
        ...band,
        ...sumTotals(groups.filter(({ bandIndex }) => bandIndex === index)),
      })),
    };
  },
});
