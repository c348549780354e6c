import type { StoreClient } from '../../../dev/demo/store-client';
import { purchaseDevice } from '../../support/factories';

const WRITER_COUNT = 4;
const PURCHASE_COUNT_BEFORE_FAULT = 20;

/** Buys devices concurrently until `injectFault` stops every writer. Returns the acknowledged ids. */
export async function purchaseUntilFault(store: StoreClient, injectFault: () => unknown) {
  const deviceIds: string[] = [];
  async function runWriter() {
    for (;;) {
      deviceIds.push((await purchaseDevice(store)).deviceId);
      if (deviceIds.length === PURCHASE_COUNT_BEFORE_FAULT) {
        await injectFault();
      }
    }
  }
  await Promise.allSettled(Array.from({ length: WRITER_COUNT }, runWriter));
  if (deviceIds.length < PURCHASE_COUNT_BEFORE_FAULT) {
    throw new Error(`The writers failed before the fault, at purchaseCount=${deviceIds.length}`);
  }
  return deviceIds;
}

export async function listDeviceIds(store: StoreClient) {
  const { items } = await store.runQuery('devices.list', { limit: 200 });
  return items.map(({ id }) => id);
}
