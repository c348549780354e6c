import { randomUUID } from 'node:crypto';
import type { StoreClient } from '../../dev/demo/store-client';
import { ALL_TIME, purchaseDevice } from './factories';
import { createInMemoryBackend } from './in-memory-backend';

export function getProfitSummary(store: StoreClient, period = ALL_TIME) {
  return store.runQuery('insights.getSummary', { period });
}

export async function getProfitKurus(store: StoreClient, period = ALL_TIME) {
  return (await getProfitSummary(store, period)).profitKurus;
}

export function writeOffDevice(
  store: StoreClient,
  { deviceId, purchaseId }: { deviceId: string; purchaseId: string },
) {
  return store.runMutation('devices.writeOff', {
    writeOffId: randomUUID(),
    deviceId,
    expectedPurchaseId: purchaseId,
    reason: 'lost',
  });
}

/** Returns a store whose one device has a ₺15,000 list price and no cost, as after an import. */
export async function createStoreWithUnknownCost() {
  const backend = await createInMemoryBackend();
  const store = backend.createStore();
  const device = await purchaseDevice(store, { device: { listPriceKurus: 1_500_000 } });
  await backend.database
    .updateTable('deviceTransaction')
    .set({ kind: 'opening_stock', priceKurus: null })
    .execute();
  return { store, device };
}
