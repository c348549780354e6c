import { prepareQuery, type Membership, type Timestamp } from '@phone-shop/domain';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { ServerDatabase, ServerTables } from '../database/tables';

export interface Session {
  id: string;
  userId: string;
  email: string;
  expiresAt: Timestamp;
  /** Active when the request arrived. A write checks its membership again under the store lock. */
  memberships: (Membership & { storeId: string })[];
}

/** Finds a session by the hash of its token. */
export type SessionLoader = DataLoader<string, Session | undefined>;

const querySessions = prepareQuery<
  { tokenHashes: readonly string[] },
  Session & { tokenHash: string },
  ServerTables
>(
  (_database, { tokenHashes }) => sql`
    select "tokenHash", session.id, "user".id as "userId", email, "expiresAt", (
      select coalesce(json_agg(member), '[]') from (
        select "storeId", "userId", role, permissions from membership
        where "userId" = "user".id and status = 'active'
      ) as member
    ) as memberships
    from session join "user" using ("authId")
    -- The subquery hides the array's length, for which PostgreSQL would plan every execution again.
    where "tokenHash" = any((select ${tokenHashes}::text[])::text[])
  `,
);

/** The requests of one event loop iteration share one statement. Nothing is cached. */
export function createSessionLoader(database: ServerDatabase): SessionLoader {
  async function findSessions(tokenHashes: readonly string[]): Promise<(Session | undefined)[]> {
    const rows = await querySessions(database, { tokenHashes });
    const sessionsByHash = new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
    return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
  }
  return new DataLoader(findSessions, { cache: false, batchScheduleFn: setImmediate });
}
