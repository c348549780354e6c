import type { MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { assertNotAlias, countInputSchema, getActiveCountOrThrow } from './count-records';

async function setActiveStatus(
  context: MutationContext,
  countId: string,
  status: 'open' | 'paused',
): Promise<{ countId: string }> {
  const count = await getActiveCountOrThrow(context, countId);
  await updateRow(context, 'stockCount', count.id, { status });
  return { countId: count.id };
}

export const pauseCount = defineMutation({
  permission: 'member',
  input: countInputSchema,
  applyMutation: (context, { countId }) => setActiveStatus(context, countId, 'paused'),
});

export const resumeCount = defineMutation({
  permission: 'member',
  input: countInputSchema,
  applyMutation: (context, { countId }) => setActiveStatus(context, countId, 'open'),
});

export const cancelCount = defineMutation({
  permission: 'manageCounts',
  input: countInputSchema,

  async applyMutation(context, { countId }) {
    const count = await getActiveCountOrThrow(context, countId);
    assertNotAlias(count, countId);

    await updateRow(context, 'stockCount', countId, { status: 'cancelled' });
    return { countId };
  },
});
