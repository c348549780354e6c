import { randomUUID } from 'node:crypto';
import type { StoreClient } from '../../dev/demo/store-client';

/** Returns an instant on a fixed past day, such as `getTimeAt('10:05')`. */
export function getTimeAt(time: string) {
  return `2025-03-03T${time}:00.000Z`;
}

export function getLabelUrl({ labelCode }: { labelCode: string }) {
  return `https://shop.example/d/${labelCode}`;
}

/** Starts a count as the app does, and returns its id. */
export async function startCount(store: StoreClient, occurredAt?: string) {
  const input = { countId: randomUUID(), canMerge: true };
  return (await store.runMutation('counts.start', input, occurredAt)).countId;
}

export function scanCode(store: StoreClient, countId: string, code: string, occurredAt?: string) {
  return store.runMutation('counts.scan', { scanId: randomUUID(), countId, code }, occurredAt);
}

/** Returns each section of the report as device ids, or as codes where there is no device. */
export async function getReportIds(store: StoreClient, countId: string) {
  const { sections } = await store.runQuery('counts.report', { countId });
  return Object.fromEntries(
    Object.entries(sections).map(([section, rows]) => [
      section,
      rows.map((row) => row.device?.id ?? row.code),
    ]),
  );
}
