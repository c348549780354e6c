import { sql, type SelectQueryBuilder } from 'kysely';
import type { QueryContext } from '../operations/context';
import type { StoreTables } from '../tables';

/** Builds a scalar subquery for the name of the user whose id is in `userIdColumn`. */
export function selectMemberName(
  context: QueryContext,
  userIdColumn: string,
): SelectQueryBuilder<StoreTables, 'memberProfile', { name: string }> {
  return context.database
    .selectFrom('memberProfile')
    .select('memberProfile.name')
    .where('memberProfile.storeId', '=', context.storeId)
    .where('memberProfile.userId', '=', sql.ref<string>(userIdColumn));
}
