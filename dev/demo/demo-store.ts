import { addToDate, getBusinessDate, getStartOfDay, type Timestamp } from '@phone-shop/domain';
import type { DevServer } from '../server/create-dev-server';
import type { Random } from './random';
import type { ApiMember } from './store-client';

const HOUR_MS = 60 * 60_000;

export interface DemoStore {
  server: DevServer;
  owner: ApiMember;
  /** The owner, in a store without staff. */
  staff: ApiMember;
  random: Random;
}

/** Returns a past instant. Today's hours are compressed into the part of the day that has passed. */
export function getDemoTime(daysAgo: number, hour: number): Timestamp {
  const startOfDayMs = Date.parse(
    getStartOfDay(addToDate(getBusinessDate(new Date()), -daysAgo, 'day')),
  );
  const elapsedFraction = Math.min(1, (Date.now() - startOfDayMs) / (20 * HOUR_MS));
  return new Date(startOfDayMs + hour * HOUR_MS * elapsedFraction).toISOString();
}
