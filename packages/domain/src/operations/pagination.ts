import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { number, object } from 'yup';
import type { Timestamp } from '../values/period';
import { idSchema, timestampSchema } from './schemas';

export const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export interface PageCursor {
  timestamp: Timestamp;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}

interface PageRequest {
  cursor?: PageCursor | null;
  limit?: number;
}

interface SortKey<TableName, Column> {
  table: NoInfer<TableName>;
  timestampColumn: Column;
}

export const pageFields = {
  cursor: object({ timestamp: timestampSchema.required(), id: idSchema.required() })
    .exact()
    .nullable()
    .optional()
    .default(undefined),
  limit: number().integer().min(1).max(MAX_PAGE_SIZE),
};

/** Limits `query` to one keyset page, newest first, and one more row that shows a next page. */
export function limitToPage<Tables, TableName extends keyof Tables & string, Item>(
  query: SelectQueryBuilder<Tables, TableName, Item>,
  sortKey: SortKey<TableName, string>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
): SelectQueryBuilder<Tables, TableName, Item> {
  const timestamp = sql.id(sortKey.table, sortKey.timestampColumn);
  const id = sql.id(sortKey.table, 'id');
  const remainingRows = cursor
    ? query.where(sql<SqlBool>`(${timestamp}, ${id}) < (${cursor.timestamp}, ${cursor.id})`)
    : query;
  // With a parameter as the limit, PostgreSQL plans every execution again.
  const rowLimit = sql.lit(limit + 1);
  return remainingRows.orderBy(timestamp, 'desc').orderBy(id, 'desc').limit(rowLimit);
}

/** Runs `query` as one keyset page, newest first. It must select `id` and `timestampColumn`. */
export async function fetchPage<
  Tables,
  TableName extends keyof Tables & string,
  Column extends string,
  Item extends Record<'id' | Column, string>,
>(
  query: SelectQueryBuilder<Tables, TableName, Item>,
  sortKey: SortKey<TableName, Column>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
): Promise<Page<Item>> {
  const rows = await limitToPage(query, sortKey, { cursor, limit }).execute();

  const items = rows.slice(0, limit) as Item[];
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem ? { timestamp: lastItem[sortKey.timestampColumn], id: lastItem.id } : null,
  };
}
