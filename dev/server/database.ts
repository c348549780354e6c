import { createUnreachableDatabaseError } from '@phone-shop/server';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/phone_shop';
// duplicate_database and unique_violation: a concurrent process created the database first.
const DUPLICATE_DATABASE_SQLSTATES = ['42P04', '23505'];

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement in the server's `postgres` database, as CREATE and DROP DATABASE require. */
export async function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  let client: pg.Client;
  try {
    client = new pg.Client({
      connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
  } catch (error) {
    throw createUnreachableDatabaseError(databaseUrl, error);
  }
  const { rows } = await client.query<Row>(text, values).finally(() => client.end());
  return rows;
}

function ignoreDuplicateDatabase(error: unknown): void {
  if (!DUPLICATE_DATABASE_SQLSTATES.includes((error as pg.DatabaseError).code ?? '')) {
    throw error;
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databases = await runMaintenanceQuery<{ datname: string }>(
    databaseUrl,
    'select datname from pg_database',
  );
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!databases.some(({ datname }) => datname === databaseName)) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
    ).catch(ignoreDuplicateDatabase);
  }
}
