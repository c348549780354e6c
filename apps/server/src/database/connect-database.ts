import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../environment';
import { toConnectionError, toQueryError } from './errors';
import type { ServerDatabase } from './tables';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5000;
// A new connection has to parse and plan every statement again.
const IDLE_TIMEOUT_MS = 5 * 60_000;
const MAX_PREPARED_STATEMENT_COUNT = 1000;
const MAX_PREPARED_PARAMETER_COUNT = 100;

function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(DATE, String);
  types.setTypeParser(TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
  return types;
}

const statementNames = new Map<string, string>();

/** The best plan for LIKE depends on the pattern, so a prepared statement's generic plan is slow. */
function isPreparable(text: string, parameterCount: number): boolean {
  return (
    parameterCount > 0 && parameterCount <= MAX_PREPARED_PARAMETER_COUNT && !text.includes(' like ')
  );
}

/** Returns a name that makes pg prepare the statement once per connection, within fixed limits. */
function getStatementName(text: string, parameterCount: number): string | undefined {
  const knownName = statementNames.get(text);
  if (
    knownName ||
    statementNames.size >= MAX_PREPARED_STATEMENT_COUNT ||
    !isPreparable(text, parameterCount)
  ) {
    return knownName;
  }
  const name = `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw toConnectionError(error);
  });
  function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    return client
      .query({ text, values, name: getStatementName(text, values.length) })
      .catch((error: unknown) => {
        throw toQueryError(error);
      });
  }
  // The cast omits the cursor overload of `query`, which only Kysely's `stream()` calls.
  return {
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: (isBroken) => client.release(isBroken),
  };
}

export function createUnreachableDatabaseError(databaseUrl: string, cause: unknown): StartupError {
  const address = URL.canParse(databaseUrl) ? new URL(databaseUrl).host : 'an invalid address';
  const { message, code } = cause as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot connect to PostgreSQL at ${address} (${message || code}). Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
  );
}

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<ServerDatabase> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    max: POOL_SIZE,
    // JIT compilation takes longer than any of the server's statements.
    options: '-c jit=off',
    types: createTypeParsers(),
  });
  // Without these listeners, a lost connection ends the process. The pool repeats a client's error.
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'PostgreSQL connection lost')),
  );
  pool.on('error', () => undefined);

  try {
    await pool.query('select 1');
  } catch (error) {
    throw createUnreachableDatabaseError(databaseUrl, error);
  }
  const dialect = new PostgresDialect({
    pool: { connect: () => acquireClient(pool), end: () => pool.end(), options: pool.options },
  });
  return new Kysely({ dialect });
}
