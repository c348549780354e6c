import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  getDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../../dev/server/database';

/** Returns a database name prefix that no concurrent test run shares. */
export function createDatabasePrefix() {
  return `phone_shop_test_${randomBytes(4).toString('hex')}`;
}

export function getTestDatabaseUrl(databaseName: string) {
  return replaceDatabaseName(getDatabaseUrl(), databaseName);
}

export function getDocumentDirectory(databaseName: string) {
  return join(tmpdir(), databaseName);
}

/** Also deletes the documents of each database. */
export async function dropDatabases(prefix: string) {
  const databases = await runMaintenanceQuery<{ datname: string }>(
    getDatabaseUrl(),
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  await Promise.all(
    databases.map(({ datname }) =>
      runMaintenanceQuery(getDatabaseUrl(), `drop database ${datname} with (force)`),
    ),
  );
  await Promise.all(
    databases.map(({ datname }) =>
      rm(getDocumentDirectory(datname), { recursive: true, force: true }),
    ),
  );
}
