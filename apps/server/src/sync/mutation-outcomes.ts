import { prepareQuery, type MutationOutcome } from '@phone-shop/domain';
import { sql, type Expression } from 'kysely';
import type { ServerTables } from '../database/tables';
import type { StoreLock } from './store-lock';

/** Builds an expression for the saved outcomes of `mutationIds`, as a JSON array. */
export function selectOutcomes(
  storeId: string,
  mutationIds: string[],
): Expression<MutationOutcome[]> {
  // `limit 1` forces one index lookup for each id. With `id = any(...)`, a generic plan can scan
  // all of the store's outcomes. With `unnest`, PostgreSQL plans every execution again.
  return sql`(
    select coalesce(json_agg(
      case when "errorCode" is null
        then json_build_object('mutationId', id, 'status', 'applied', 'result', "resultJson"::json)
        else json_build_object('mutationId', id, 'status', 'rejected', 'errorCode', "errorCode")
      end
    ), '[]')
    from json_array_elements_text(${JSON.stringify(mutationIds)}) as "requestedId", lateral (
      select * from "mutationOutcome"
      where "storeId" = ${storeId} and id = "requestedId"::uuid limit 1
    ) as outcome
  )`;
}

// One JSON parameter keeps the statement prepared for any number of outcomes.
const insertOutcomes = prepareQuery<
  { storeId: string; outcomesJson: string },
  unknown,
  ServerTables
>((database, { storeId, outcomesJson }) => {
  const rows = sql`
    select ${storeId}, "mutationId", result::text, "errorCode"
    from json_to_recordset(${outcomesJson})
      as outcome ("mutationId" uuid, result json, "errorCode" text)
  `;
  return database
    .insertInto('mutationOutcome')
    .columns(['storeId', 'id', 'resultJson', 'errorCode'])
    .expression(rows);
});

export async function saveOutcomes(
  { transaction, storeId }: StoreLock,
  outcomes: MutationOutcome[],
): Promise<void> {
  if (outcomes.length > 0) {
    await insertOutcomes(transaction, { storeId, outcomesJson: JSON.stringify(outcomes) });
  }
}
