import { vi } from 'vitest';
import type { ApiMember } from '../../../dev/demo/store-client';
import type { RunningServer } from '../../support/start-server';

/** Returns the input of a long poll that stays open until the member's store or account changes. */
export async function getLongPollInput({ api, storeId }: ApiMember) {
  const account = await api.account.get.query();
  const page = await api.sync.pull.query({
    storeId,
    storeEpoch: null,
    cursor: null,
    pendingRows: [],
  });
  if (page.status !== 'page') {
    throw new Error(`The first pull returned status=${page.status}`);
  }
  return {
    accountVersion: account.version,
    stores: [{ storeId, storeEpoch: page.storeEpoch, version: page.cursor.version }],
  };
}

/** Returns a function that counts the long polls that start after this call and are still open. */
export function trackLongPolls({ context: { changeListener } }: RunningServer) {
  const subscribe = changeListener.subscribe.bind(changeListener);
  let openCount = 0;
  vi.spyOn(changeListener, 'subscribe').mockImplementation((ids, listener) => {
    const unsubscribe = subscribe(ids, listener);
    openCount += 1;
    return () => {
      openCount -= 1;
      unsubscribe();
    };
  });
  return () => openCount;
}
