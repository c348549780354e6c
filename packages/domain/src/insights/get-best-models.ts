import { sql } from 'kysely';
import { object } from 'yup';
import type { DeviceRow } from '../devices/tables';
import type { QueryContext } from '../operations/context';
import { defineQuery } from '../operations/define-operation';
import { periodSchema } from '../operations/schemas';
import type { Period, PlainDate } from '../values/period';

const RANKING_SIZE = 5;
const DAY_MS = 86_400_000;

interface Sale {
  deviceId: string;
  /** The normalized brand and model, which is equal for a typed and a catalog model. */
  modelKey: string;
  marginKurus: number | null;
  purchaseDate: PlainDate;
  saleDate: PlainDate;
}

interface ModelTotals {
  /** One sold device of the model, which supplies its name and illustration. */
  deviceId: string;
  saleCount: number;
  /** The sum of the known margins. */
  marginKurus: number;
  totalDayCount: number;
}

export interface ModelPerformance extends Pick<
  DeviceRow,
  'brand' | 'modelText' | 'type' | 'colour'
> {
  saleCount: number;
  marginKurus: number;
  averageDayCount: number;
}

function listUnreturnedSales(context: QueryContext, period: Period): Promise<Sale[]> {
  const returnedSaleIds = context.database
    .selectFrom('deviceTransaction')
    .select('saleId')
    .where('storeId', '=', context.storeId)
    .where('kind', '=', 'return')
    .where('deletedAt', 'is', null);
  return context.database
    .selectFrom('deviceTransaction as sale')
    .innerJoin('deviceTransaction as purchase', 'purchase.id', 'sale.purchaseId')
    .innerJoin('device', 'device.id', 'sale.deviceId')
    .select([
      'sale.deviceId',
      'device.searchText as modelKey',
      sql<number | null>`"sale"."priceKurus" - "purchase"."priceKurus"`.as('marginKurus'),
      'purchase.businessDate as purchaseDate',
      'sale.businessDate as saleDate',
    ])
    .where('sale.storeId', '=', context.storeId)
    .where('sale.kind', '=', 'sale')
    .where('sale.businessDate', '>=', period.startDate)
    .where('sale.businessDate', '<', period.endDate)
    .where('sale.deletedAt', 'is', null)
    .where('sale.id', 'not in', returnedSaleIds)
    .execute();
}

// The sum runs here because portable SQL cannot subtract dates.
function sumByModel(sales: Sale[]): ModelTotals[] {
  const models = new Map<string, ModelTotals>();
  for (const { deviceId, modelKey, marginKurus, purchaseDate, saleDate } of sales) {
    const model = models.get(modelKey) ?? {
      deviceId,
      saleCount: 0,
      marginKurus: 0,
      totalDayCount: 0,
    };
    model.saleCount += 1;
    model.marginKurus += marginKurus ?? 0;
    // `countDaysBetween` would allocate several dayjs objects for each sale.
    model.totalDayCount += Math.max(0, (Date.parse(saleDate) - Date.parse(purchaseDate)) / DAY_MS);
    models.set(modelKey, model);
  }
  return [...models.values()];
}

function getAverageDayCount({ totalDayCount, saleCount }: ModelTotals): number {
  return Math.round(totalDayCount / saleCount);
}

function compareByMargin(first: ModelTotals, second: ModelTotals): number {
  return second.marginKurus - first.marginKurus;
}

function compareByDayCount(first: ModelTotals, second: ModelTotals): number {
  return getAverageDayCount(first) - getAverageDayCount(second) || compareByMargin(first, second);
}

function describeTopModels(
  context: QueryContext,
  ranking: ModelTotals[],
): Promise<ModelPerformance[]> {
  return Promise.all(
    ranking.slice(0, RANKING_SIZE).map(async (model) => {
      const device = await context.database
        .selectFrom('device')
        .select(['brand', 'modelText', 'type', 'colour'])
        .where('id', '=', model.deviceId)
        .executeTakeFirstOrThrow();
      const { saleCount, marginKurus } = model;
      return { ...device, saleCount, marginKurus, averageDayCount: getAverageDayCount(model) };
    }),
  );
}

export const getBestModels = defineQuery({
  permission: 'viewFinance',
  input: object({ period: periodSchema.required() }).exact(),

  async runQuery(context, { period }) {
    const models = sumByModel(await listUnreturnedSales(context, period));
    const profitableModels = models.filter(({ marginKurus }) => marginKurus > 0);
    return {
      byProfit: await describeTopModels(context, profitableModels.sort(compareByMargin)),
      byDaysToSell: await describeTopModels(context, models.sort(compareByDayCount)),
    };
  },
});
