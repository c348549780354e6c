import { boolean, object } from 'yup';
import { insertAlias, resolveAlias } from '../aliases/aliases';
import { DomainError } from '../errors';
import { getCreationColumns, type QueryContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { insertRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { selectCounts } from './count-records';
import { ACTIVE_COUNT_STATUSES } from './tables';

/** A second resubmission must not make one id both a count and an alias of another count. */
async function assertIdUnused(context: QueryContext, countId: string): Promise<void> {
  const count = await selectCounts(context)
    .select('id')
    .where('id', '=', resolveAlias(context, countId))
    .executeTakeFirst();
  if (count) {
    throw new DomainError('CONFLICT', `countId=${countId} already exists`);
  }
}

export const startCount = defineMutation({
  permission: 'manageCounts',
  input: object({
    countId: idSchema.required(),
    // Set by phones, which cannot know offline whether another phone has started a count.
    canMerge: boolean(),
  }).exact(),

  async applyMutation(context, { countId, canMerge }) {
    await assertIdUnused(context, countId);
    const activeCount = await selectCounts(context)
      .select('id')
      .where('status', 'in', ACTIVE_COUNT_STATUSES)
      .executeTakeFirst();
    if (activeCount && !canMerge) {
      throw new DomainError('COUNT_ALREADY_ACTIVE', `countId=${activeCount.id} is active`);
    }
    if (activeCount) {
      await insertAlias(context, { id: countId, targetId: activeCount.id, labelCode: null });
      return { countId: activeCount.id };
    }

    await insertRow(context, 'stockCount', {
      ...getCreationColumns(context),
      id: countId,
      status: 'open',
      notCountedCount: 0,
      notCountedValueKurus: 0,
    });
    return { countId };
  },
});
