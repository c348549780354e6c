import { randomUUID } from 'node:crypto';
import type { DeviceStatus, Timestamp } from '@phone-shop/domain';
import { getDemoTime, type DemoStore } from './demo-store';

const START_HOUR = 9;
const SCAN_INTERVAL_HOURS = 9 / 3600;

/** Lists the identifiers of the devices that had `status` at `timestamp`. */
async function listCodes(
  { owner }: DemoStore,
  status: DeviceStatus,
  timestamp: Timestamp,
): Promise<string[]> {
  const { items } = await owner.runQuery('devices.list', { stockedBefore: timestamp, limit: 200 });
  return items
    .filter(
      (device) => (device.statusChangedAt > timestamp ? 'in_stock' : device.status) === status,
    )
    .flatMap(({ imei, serial }) => imei ?? serial ?? []);
}

async function runCount({ staff }: DemoStore, daysAgo: number, codes: string[]): Promise<void> {
  function getScanTime(index: number): Timestamp {
    return getDemoTime(daysAgo, START_HOUR + index * SCAN_INTERVAL_HOURS);
  }

  const countId = randomUUID();
  await staff.runMutation('counts.start', { countId }, getScanTime(0));
  for (const [index, code] of codes.entries()) {
    const scan = { scanId: randomUUID(), countId, code };
    await staff.runMutation('counts.scan', scan, getScanTime(index));
  }
  await staff.runMutation('counts.finish', { countId }, getScanTime(codes.length));
}

/** Adds two counts that found everything, and a recent one with each kind of difference. */
export async function seedCounts(store: DemoStore): Promise<void> {
  for (const daysAgo of [29, 15]) {
    const codes = await listCodes(store, 'in_stock', getDemoTime(daysAgo, START_HOUR));
    await runCount(store, daysAgo, codes);
  }

  const startedAt = getDemoTime(1, START_HOUR);
  const stockCodes = await listCodes(store, 'in_stock', startedAt);
  const soldCodes = await listCodes(store, 'sold', startedAt);
  const foundCodes = stockCodes.slice(0, -3);
  const duplicateCodes = foundCodes.slice(-2);
  await runCount(store, 1, [
    ...foundCodes,
    ...duplicateCodes,
    ...soldCodes.slice(0, 1),
    'KRG4821907735',
  ]);
}
