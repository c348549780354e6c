import { DomainError } from '@phone-shop/domain';
import { resubmitDeferredMutations } from './deferred-mutations';
import { pullNextPage } from './pull';
import { pushOutbox } from './push';
import { hasQueuedMutation } from './replica/outbox';
import { eraseStoreRows } from './replica/store-state';
import { discardPartialPull, publishReload, type SyncContext } from './sync-context';

export async function eraseStore(context: SyncContext, storeId: string): Promise<void> {
  await discardPartialPull(context, storeId);
  if (context.state.getState().memberships[storeId]) {
    await context.database
      .transaction()
      .execute((transaction) => eraseStoreRows(transaction, context.syncedColumns, storeId));
    publishReload(context, storeId, undefined);
  }
}

/** Pushes the store's outbox and then pulls one page. Returns true if nothing is left to do. */
export async function runSyncRound(context: SyncContext, storeId: string): Promise<boolean> {
  await pushOutbox(context, storeId);
  try {
    const isCurrent = await pullNextPage(context, storeId);
    return isCurrent && (await resubmitDeferredMutations(context, storeId)) === 0;
  } catch (error) {
    const isMembershipLost = error instanceof DomainError && error.code === 'FORBIDDEN';
    if (!isMembershipLost) {
      throw error;
    }
    await eraseStore(context, storeId);
    return !(await hasQueuedMutation(context.database, storeId));
  }
}
