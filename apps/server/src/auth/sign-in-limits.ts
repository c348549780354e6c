import { createHmac } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { DomainError } from '@phone-shop/domain';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';
import type { ServerContext } from '../server-context';

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

/** A fixed-window limit. Its counters are in PostgreSQL, so all server processes share them. */
interface SignInLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export const CODE_LIMIT: SignInLimit = { name: 'codesPerAddress', maxCount: 10, windowMs: DAY_MS };
export const ATTEMPT_LIMIT: SignInLimit = {
  name: 'attemptsPerAddress',
  maxCount: 20,
  windowMs: DAY_MS,
};

// Hashed so that the table holds no e-mail or IP address.
function getCounterKey(server: ServerContext, limit: SignInLimit, subject: string): string {
  return createHmac('sha256', server.config.secret)
    .update(`sign-in-limit:${limit.name}:${subject}`)
    .digest('hex');
}

/** Counts one use by `subject`, and throws `RATE_LIMITED` if that exceeds the limit. */
export async function consumeLimit(
  server: ServerContext,
  database: ServerDatabase,
  limit: SignInLimit,
  subject: string,
): Promise<void> {
  const now = server.clock.getNow();
  const key = getCounterKey(server, limit, subject);
  await database
    .deleteFrom('signInCounter')
    .where('key', '=', key)
    .where('expiresAt', '<=', now.toISOString())
    .execute();
  const { useCount } = await database
    .insertInto('signInCounter')
    .values({ key, useCount: 1, expiresAt: new Date(now.getTime() + limit.windowMs).toISOString() })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ useCount: sql`"signInCounter"."useCount" + 1` }),
    )
    .returning('useCount')
    .executeTakeFirstOrThrow();
  if (useCount > limit.maxCount) {
    throw new DomainError(
      'RATE_LIMITED',
      `limit=${limit.name} allows maxCount=${limit.maxCount} in windowMs=${limit.windowMs}`,
    );
  }
}

/** An IPv6 client is identified by its /64 prefix, within which it can choose any address. */
export function consumeClientLimit(server: ServerContext, clientAddress: string): Promise<void> {
  const limit = {
    name: 'requestsPerClient',
    maxCount: server.config.maxSignInRequestsPerHour,
    windowMs: HOUR_MS,
  };
  return consumeLimit(server, server.database, limit, normalizeIP(clientAddress));
}

export async function resetAddressLimits(
  server: ServerContext,
  transaction: ServerDatabase,
  email: string,
): Promise<void> {
  const keys = [CODE_LIMIT, ATTEMPT_LIMIT].map((limit) => getCounterKey(server, limit, email));
  await transaction.deleteFrom('signInCounter').where('key', 'in', keys).execute();
}
