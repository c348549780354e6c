import { DomainError } from '@phone-shop/domain';
import { pullNextPage } from './pull';
import { pushOutbox } from './push';
import { hasQueuedMutation } from './replica/outbox';
import { eraseStoreRows } from './replica/store-state';
import { publishReload, type SyncContext } from './sync-context';

export async function eraseStore(context: SyncContext, storeId: string): Promise<void> {
  context.partialPulls.delete(storeId);
  await context.database.transaction().execute(async (transaction) => {
    await eraseStoreRows(transaction, context.syncedColumns, storeId);
    await transaction.deleteFrom('stagedRows').where('storeId', '=', storeId).execute();
  });
  await publishReload(context, storeId);
}

/** Pushes the store's outbox and then pulls one page. Returns true if nothing is left to do. */
export async function runSyncRound(context: SyncContext, storeId: string): Promise<boolean> {
  await pushOutbox(context, storeId);
  try {
    return await pullNextPage(context, storeId);
  } catch (error) {
    const isMembershipLost = error instanceof DomainError && error.code === 'FORBIDDEN';
    if (!isMembershipLost) {
      throw error;
    }
    await eraseStore(context, storeId);
    return !(await hasQueuedMutation(context.database, storeId));
  }
}
