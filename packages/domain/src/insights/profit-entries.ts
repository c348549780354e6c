import { sql } from 'kysely';
import {
  MANUAL_CASH_CATEGORIES,
  type CashDirection,
  type ManualCashCategory,
} from '../cash/tables';
import type { QueryContext } from '../operations/context';
import type { Period, PlainDate } from '../values/period';

/** The lines of the profit statement, in display order. */
export const PROFIT_LINES = [
  'deviceSales',
  'accessorySales',
  'repairIncome',
  'otherIncome',
  'refundsReceived',
  'returns',
  'writeOffs',
  'gifts',
  'repairCosts',
  'refundsPaid',
  'expenses',
] as const;
export type ProfitLine = (typeof PROFIT_LINES)[number];

/** The records of one line on one date. They add `revenueKurus - costKurus` to the profit. */
export interface ProfitEntry {
  line: ProfitLine;
  businessDate: PlainDate;
  /** The number of devices, accessory units or cash entries with a known cost. */
  quantity: number;
  revenueKurus: number;
  costKurus: number;
  /** Records without a cost, which the three fields above exclude. */
  unknownCostQuantity: number;
  unknownCostRevenueKurus: number;
}

const DEVICE_LINES = { sale: 'deviceSales', return: 'returns', write_off: 'writeOffs' } as const;

const CASH_LINES: Record<ManualCashCategory, Record<CashDirection, ProfitLine>> = {
  repair: { in: 'repairIncome', out: 'repairCosts' },
  refund: { in: 'refundsReceived', out: 'refundsPaid' },
  other_income: { in: 'otherIncome', out: 'otherIncome' },
  expense: { in: 'expenses', out: 'expenses' },
};

export async function listDeviceEntries(
  context: QueryContext,
  period: Period,
): Promise<ProfitEntry[]> {
  const groups = await context.database
    .selectFrom('deviceTransaction as entry')
    .leftJoin('deviceTransaction as purchase', 'purchase.id', 'entry.purchaseId')
    .select(({ fn }) => {
      const revenue = fn.sum<number | null>('entry.priceKurus');
      return [
        'entry.kind',
        'entry.businessDate',
        fn.countAll<number>().as('totalQuantity'),
        fn.count<number>('purchase.priceKurus').as('quantity'),
        fn.sum<number | null>('purchase.priceKurus').as('costKurus'),
        revenue.filterWhere('purchase.priceKurus', 'is not', null).as('revenueKurus'),
        revenue.filterWhere('purchase.priceKurus', 'is', null).as('unknownCostRevenueKurus'),
      ];
    })
    .where('entry.storeId', '=', context.storeId)
    .where('entry.kind', 'in', ['sale', 'return', 'write_off'])
    .where('entry.businessDate', '>=', period.startDate)
    .where('entry.businessDate', '<', period.endDate)
    .where('entry.deletedAt', 'is', null)
    .groupBy(['entry.kind', 'entry.businessDate'])
    .$narrowType<{ kind: keyof typeof DEVICE_LINES }>()
    .execute();

  return groups.map((group) => {
    // A return reverses both the revenue and the cost of its sale.
    const sign = group.kind === 'return' ? -1 : 1;
    return {
      line: DEVICE_LINES[group.kind],
      businessDate: group.businessDate,
      quantity: group.quantity,
      revenueKurus: sign * (group.revenueKurus ?? 0),
      costKurus: sign * (group.costKurus ?? 0),
      unknownCostQuantity: group.totalQuantity - group.quantity,
      unknownCostRevenueKurus: sign * (group.unknownCostRevenueKurus ?? 0),
    };
  });
}

export async function listAccessoryEntries(
  context: QueryContext,
  period: Period,
): Promise<ProfitEntry[]> {
  const groups = await context.database
    .selectFrom('accessoryMovement')
    .select([
      'kind',
      'businessDate',
      sql<boolean>`"unitCostKurus" is not null`.as('hasCost'),
      sql<number>`sum(-"quantityDelta")`.as('quantity'),
      sql<number>`coalesce(sum(-"quantityDelta" * "unitPriceKurus"), 0)`.as('revenueKurus'),
      sql<number>`coalesce(sum(-"quantityDelta" * "unitCostKurus"), 0)`.as('costKurus'),
    ])
    .where('storeId', '=', context.storeId)
    .where('kind', 'in', ['sale', 'gift'])
    .where('businessDate', '>=', period.startDate)
    .where('businessDate', '<', period.endDate)
    .where('deletedAt', 'is', null)
    .groupBy(['kind', 'businessDate', 'hasCost'])
    .execute();

  return groups.map(({ kind, businessDate, hasCost, quantity, revenueKurus, costKurus }) => ({
    line: kind === 'gift' ? 'gifts' : 'accessorySales',
    businessDate,
    quantity: hasCost ? quantity : 0,
    revenueKurus: hasCost ? revenueKurus : 0,
    costKurus,
    unknownCostQuantity: hasCost ? 0 : quantity,
    unknownCostRevenueKurus: hasCost ? 0 : revenueKurus,
  }));
}

export async function listCashEntries(
  context: QueryContext,
  period: Period,
): Promise<ProfitEntry[]> {
  const groups = await context.database
    .selectFrom('cashMovement')
    .select(({ fn }) => [
      'businessDate',
      'direction',
      'category',
      fn.countAll<number>().as('quantity'),
      fn.sum<number>('amountKurus').as('amountKurus'),
    ])
    .where('storeId', '=', context.storeId)
    .where('businessDate', '>=', period.startDate)
    .where('businessDate', '<', period.endDate)
    .where('reversedAt', 'is', null)
    .where('category', 'in', MANUAL_CASH_CATEGORIES)
    // A refund with a `saleId` belongs to a return, which `listDeviceEntries` already counts.
    .where('saleId', 'is', null)
    .groupBy(['businessDate', 'direction', 'category'])
    .$narrowType<{ category: ManualCashCategory }>()
    .execute();

  return groups.map(({ businessDate, direction, category, quantity, amountKurus }) => ({
    line: CASH_LINES[category][direction],
    businessDate,
    quantity,
    revenueKurus: direction === 'in' ? amountKurus : 0,
    costKurus: direction === 'out' ? amountKurus : 0,
    unknownCostQuantity: 0,
    unknownCostRevenueKurus: 0,
  }));
}
