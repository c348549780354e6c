import { randomUUID } from 'node:crypto';
import type { ApiMember } from '../../dev/demo/store-client';

/** Returns the input of a `sync.push` with one mutation. */
export async function buildPushInput({ api, storeId }: ApiMember, name: string, input: object) {
  // A pull with a stale epoch returns the current epoch and no rows.
  const { storeEpoch } = await api.sync.pull.query({
    storeId,
    storeEpoch: 'stale',
    cursor: null,
    pendingRows: [],
  });
  const mutation = { id: randomUUID(), name, input, occurredAt: new Date().toISOString() };
  return { storeId, storeEpoch, mutations: [mutation] };
}
