import { setTimeout as waitForTimeout } from 'node:timers/promises';
import {
  LONG_POLL_TIMEOUT_MS,
  type WaitForChangeRequest,
  type WaitForChangeResponse,
} from '@phone-shop/domain';
import type { Session } from '../auth/session-loader';
import type { ServerContext } from '../server-context';

async function findChanges(
  { database }: ServerContext,
  userId: string,
  request: WaitForChangeRequest,
): Promise<WaitForChangeResponse> {
  const rows = await database
    .selectFrom('user')
    .leftJoin('membership', (join) =>
      join.onRef('membership.userId', '=', 'user.id').on('membership.status', '=', 'active'),
    )
    .leftJoin('store', 'store.id', 'membership.storeId')
    .select(['user.version as accountVersion', 'store.id', 'store.epoch', 'store.version'])
    .where('user.id', '=', userId)
    .execute();

  const changedStores = request.stores.filter(({ storeId, storeEpoch, version }) => {
    const store = rows.find(({ id }) => id === storeId);
    return store?.epoch !== storeEpoch || store.version !== version;
  });
  return {
    isAccountChanged: rows[0]?.accountVersion !== request.accountVersion,
    changedStoreIds: changedStores.map(({ storeId }) => storeId),
  };
}

/** A long poll: responds when the account or a store differs from the phone's versions. */
export async function waitForChange(
  server: ServerContext,
  session: Session,
  request: WaitForChangeRequest,
  disconnectSignal: AbortSignal | undefined,
): Promise<WaitForChangeResponse> {
  const wakeController = new AbortController();
  disconnectSignal?.addEventListener('abort', () => wakeController.abort());
  const isCancelled = (): boolean =>
    server.changeListener.isClosed || disconnectSignal?.aborted === true;
  const watchedIds = [session.userId, ...request.stores.map(({ storeId }) => storeId)];
  // Subscribing before the first check leaves no interval in which a change is missed.
  const unsubscribe = server.changeListener.subscribe(watchedIds, (originSessionId) => {
    if (originSessionId !== session.id) {
      wakeController.abort();
    }
  });

  try {
    const changes = await findChanges(server, session.userId, request);
    if (changes.isAccountChanged || changes.changedStoreIds.length > 0 || isCancelled()) {
      return changes;
    }
    const isWoken = await waitForTimeout(LONG_POLL_TIMEOUT_MS, false, {
      signal: wakeController.signal,
    }).catch(() => true);
    return isWoken && !isCancelled() ? await findChanges(server, session.userId, request) : changes;
  } finally {
    unsubscribe();
  }
}
