import type { ReplicaDatabase } from './tables';

export const ACCOUNT_CACHE_KEY = 'account';

/** Returns the last stored response of a server-only query, or null. */
export async function readCacheEntry<Value>(
  database: ReplicaDatabase,
  key: string,
): Promise<Value | null> {
  const entry = await database
    .selectFrom('cacheEntry')
    .select('valueJson')
    .where('key', '=', key)
    .executeTakeFirst();
  return entry ? (JSON.parse(entry.valueJson) as Value) : null;
}

export async function writeCacheEntry(
  database: ReplicaDatabase,
  key: string,
  value: unknown,
): Promise<void> {
  await database
    .replaceInto('cacheEntry')
    .values({ key, valueJson: JSON.stringify(value) })
    .execute();
}

/** Deletes every cached response except the account, which holds nothing permission-dependent. */
export async function clearCachedResponses(database: ReplicaDatabase): Promise<void> {
  await database.deleteFrom('cacheEntry').where('key', '!=', ACCOUNT_CACHE_KEY).execute();
}
