import type { Membership, SyncedRow } from '@phone-shop/domain';
import type { Expression, RawBuilder, SqlBool } from 'kysely';

type DataColumn<Row> = Exclude<keyof Row, keyof SyncedRow> & string;

/** What a member's phone receives of one table, besides `id`, `storeId` and `version`. */
export interface SyncPolicy<Column extends string = string> {
  /** The allowlist of columns that every member receives. */
  columns: Column[];
  /** Columns whose expression yields null where the member may not see the value. */
  redactedColumns?: Partial<Record<Column, (membership: Membership) => RawBuilder<unknown>>>;
  /** Selects the visible rows. It may read only immutable columns, since a pull never removes a row. */
  buildRowCondition?: (membership: Membership) => Expression<SqlBool>;
}

export type SyncPolicies<Tables> = { [Name in keyof Tables]: SyncPolicy<DataColumn<Tables[Name]>> };
