import { sql, type Expression } from 'kysely';
import type { MutationContext, Operand, StoreScope } from '../operations/context';
import type { AliasRow } from './tables';

/** Builds an expression for the target of `id` if it is an alias, and otherwise for `id` itself. */
export function resolveAlias(
  { database, storeId }: StoreScope,
  id: Operand<string>,
): Expression<string> {
  const targetId = database
    .selectFrom('alias')
    .select('alias.targetId')
    .where('alias.storeId', '=', storeId)
    .where('alias.id', '=', id);
  return sql<string>`coalesce(${targetId}, ${id})`;
}

export async function insertAlias(
  context: MutationContext,
  alias: Pick<AliasRow, 'id' | 'targetId' | 'labelCode'>,
): Promise<void> {
  await context.database
    .insertInto('alias')
    .values({ ...alias, storeId: context.storeId, version: context.version })
    // A label comes back to the store when its device is transferred a second time.
    .onConflict((conflict) =>
      conflict
        .columns(['labelCode', 'storeId'])
        .doUpdateSet({ targetId: alias.targetId, version: context.version }),
    )
    .execute();
}
