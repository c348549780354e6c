import type { SelectQueryBuilder } from 'kysely';
import { object } from 'yup';
import { resolveAlias } from '../aliases/aliases';
import { DomainError } from '../errors';
import type { QueryContext, StoreScope } from '../operations/context';
import { requireRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import type { StoreTables } from '../tables';
import { ACTIVE_COUNT_STATUSES, type CountScanRow, type StockCountRow } from './tables';

export const countInputSchema = object({ countId: idSchema.required() }).exact();
export const scanInputSchema = object({ scanId: idSchema.required() }).exact();

export function selectCounts({
  database,
  storeId,
}: StoreScope): SelectQueryBuilder<StoreTables, 'stockCount', object> {
  return database.selectFrom('stockCount').where('stockCount.storeId', '=', storeId);
}

/** `countId` may be an alias, so callers use the id of the returned row. */
export async function getCountOrThrow(
  context: QueryContext,
  countId: string,
): Promise<StockCountRow> {
  const count = await selectCounts(context)
    .selectAll()
    .where('id', '=', resolveAlias(context, countId))
    .executeTakeFirst();
  return requireRow(count, `countId=${countId}`);
}

export async function getActiveCountOrThrow(
  context: QueryContext,
  countId: string,
): Promise<StockCountRow> {
  const count = await getCountOrThrow(context, countId);
  if (!ACTIVE_COUNT_STATUSES.includes(count.status)) {
    throw new DomainError('COUNT_NOT_ACTIVE', `countId=${countId} has status=${count.status}`);
  }
  return count;
}

/** A phone that still uses an alias has not seen the other phone's scans, so it cannot end the count. */
export function assertNotAlias(count: StockCountRow, countId: string): void {
  if (count.id !== countId) {
    throw new DomainError('COUNT_MERGED', `countId=${countId} is an alias of id=${count.id}`);
  }
}

/** Also returns a scan that was undone. */
export async function getScanOrThrow(context: QueryContext, scanId: string): Promise<CountScanRow> {
  const scan = await context.database
    .selectFrom('countScan')
    .selectAll()
    .where('storeId', '=', context.storeId)
    .where('id', '=', scanId)
    .executeTakeFirst();
  return requireRow(scan, `scanId=${scanId}`);
}
