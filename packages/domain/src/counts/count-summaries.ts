import { sql, type SelectQueryBuilder } from 'kysely';
import { object } from 'yup';
import { resolveAlias } from '../aliases/aliases';
import { includeDerivedTables, type CountTotalRow } from '../derived-tables';
import { selectMemberName } from '../memberships/select-member-name';
import type { QueryContext } from '../operations/context';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import { requireRow } from '../operations/rows';
import { emptyInputSchema } from '../operations/schemas';
import type { StoreTables } from '../tables';
import type { Timestamp } from '../values/period';
import { countInputSchema, selectCounts } from './count-records';
import { ACTIVE_COUNT_STATUSES, type ScanResult, type StockCountRow } from './tables';

interface CountDetails extends StockCountRow {
  createdByName: string | null;
  lastCountedAt: Timestamp | null;
}

export interface CountSummary extends CountDetails {
  scanCounts: Record<ScanResult, number>;
  /** The devices still to find in an active count are the store's stock less this number. */
  countedInStockCount: number;
}

function selectCountDetails(
  context: QueryContext,
): SelectQueryBuilder<StoreTables, 'stockCount', CountDetails> {
  const lastCountedAt = context.database
    .selectFrom('countScan')
    .select(({ fn }) => fn.max('countScan.createdAt').as('createdAt'))
    .where('countScan.countId', '=', sql.ref<string>('stockCount.id'))
    .where('countScan.result', '=', 'counted')
    .where('countScan.deletedAt', 'is', null);
  return selectCounts(context)
    .selectAll()
    .select(lastCountedAt.as('lastCountedAt'))
    .select(selectMemberName(context, 'stockCount.createdBy').as('createdByName'));
}

function toCountSummary(count: CountDetails, totals: CountTotalRow[]): CountSummary {
  function findTotal(result: ScanResult): CountTotalRow | undefined {
    return totals.find((total) => total.countId === count.id && total.result === result);
  }
  return {
    ...count,
    countedInStockCount: findTotal('counted')?.inStockCount ?? 0,
    scanCounts: {
      counted: findTotal('counted')?.scanCount ?? 0,
      duplicate: findTotal('duplicate')?.scanCount ?? 0,
      sold_found: findTotal('sold_found')?.scanCount ?? 0,
      unknown: findTotal('unknown')?.scanCount ?? 0,
    },
  };
}

async function addTotals(context: QueryContext, counts: CountDetails[]): Promise<CountSummary[]> {
  if (counts.length === 0) {
    return [];
  }
  const countIds = counts.map(({ id }) => id);
  const totals = await includeDerivedTables(context.database)
    .selectFrom('countTotal')
    .selectAll()
    .where('countId', 'in', countIds)
    .execute();
  return counts.map((count) => toCountSummary(count, totals));
}

export async function getCountSummary(
  context: QueryContext,
  countId: string,
): Promise<CountSummary> {
  const counts = await selectCountDetails(context)
    .where('id', '=', resolveAlias(context, countId))
    .execute();
  const [summary] = await addTotals(context, counts);
  return requireRow(summary, `countId=${countId}`);
}

export const getCount = defineQuery({
  permission: 'member',
  input: countInputSchema,
  runQuery: (context, { countId }) => getCountSummary(context, countId),
});

export const getActiveCount = defineQuery({
  permission: 'member',
  input: emptyInputSchema,

  async runQuery(context) {
    const counts = await selectCountDetails(context)
      .where('status', 'in', ACTIVE_COUNT_STATUSES)
      .execute();
    const [summary] = await addTotals(context, counts);
    return summary ?? null;
  },
});

/** Lists the finished counts, newest first. */
export const listCounts = defineQuery({
  permission: 'member',
  input: object(pageFields).exact(),

  async runQuery(context, pageRequest) {
    const { items, nextCursor } = await fetchPage(
      selectCountDetails(context).where('status', '=', 'finished'),
      { table: 'stockCount', timestampColumn: 'createdAt' },
      pageRequest,
    );
    return { items: await addTotals(context, items), nextCursor };
  },
});
