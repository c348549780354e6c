import { DomainError } from '@phone-shop/domain';
import { runLocalMutations } from './local-mutations';
import type { SyncContext } from './sync-context';

/**
 * After a restore, a replayed mutation can arrive before another phone's mutation that it depends
 * on. Resubmits each one that now succeeds on the replica, unless a member has dismissed it.
 * Returns the number of resubmitted mutations.
 */
export async function resubmitDeferredMutations(
  context: SyncContext,
  storeId: string,
): Promise<number> {
  const entries = await context.database
    .selectFrom('outbox')
    .innerJoin('rejectedMutation', 'rejectedMutation.id', 'outbox.id')
    .selectAll('outbox')
    .where('outbox.status', '=', 'deferred')
    .where('outbox.storeId', '=', storeId)
    .where('authorDismissedAt', 'is', null)
    .where('ownerDismissedAt', 'is', null)
    .orderBy('sequenceNumber')
    .execute();

  let resubmittedCount = 0;
  for (const entry of entries) {
    const inputJson = JSON.stringify({ rejectedMutationId: entry.id });
    try {
      await runLocalMutations(context, storeId, [
        entry,
        { name: 'rejectedMutations.dismiss', inputJson },
      ]);
      resubmittedCount++;
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
  }
  return resubmittedCount;
}
