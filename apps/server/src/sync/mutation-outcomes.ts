import type { MutationOutcome, MutationResult } from '@phone-shop/domain';
import { sql } from 'kysely';
import type { StoreLock } from './store-lock';

export async function loadOutcomes(
  { transaction, storeId }: StoreLock,
  mutationIds: string[],
): Promise<Map<string, MutationOutcome>> {
  const rows = await transaction
    .selectFrom('mutationOutcome')
    .select(['id', 'resultJson', 'errorCode'])
    .where('storeId', '=', storeId)
    .where('id', '=', sql<string>`any(${mutationIds})`)
    .execute();

  const outcomes = rows.map(({ id, resultJson, errorCode }): MutationOutcome =>
    errorCode
      ? { mutationId: id, status: 'rejected', errorCode }
      : {
          mutationId: id,
          status: 'applied',
          result: JSON.parse(resultJson ?? '{}') as MutationResult,
        },
  );
  return new Map(outcomes.map((outcome) => [outcome.mutationId, outcome]));
}

export async function saveOutcomes(
  { transaction, storeId }: StoreLock,
  outcomes: MutationOutcome[],
): Promise<void> {
  if (outcomes.length === 0) {
    return;
  }
  const rows = outcomes.map((outcome) => ({
    storeId,
    id: outcome.mutationId,
    resultJson: outcome.status === 'applied' ? JSON.stringify(outcome.result) : null,
    errorCode: outcome.status === 'rejected' ? outcome.errorCode : null,
  }));
  await transaction.insertInto('mutationOutcome').values(rows).execute();
}
