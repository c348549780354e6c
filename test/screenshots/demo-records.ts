import type { DeviceStatus } from '@phone-shop/domain';
import type { StoreClient } from '../../dev/demo/store-client';

/** Returns the newest phone with the status. In the narrow variant it has extreme values. */
export async function getNewestDevice(store: StoreClient, status: DeviceStatus = 'in_stock') {
  const { items } = await store.runQuery('devices.list', { status });
  const [device] = items.filter(({ type }) => type === 'phone');
  return store.runQuery('devices.get', { deviceId: device.id });
}
