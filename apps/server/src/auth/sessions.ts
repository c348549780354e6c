import { createHash, createHmac, randomBytes, randomUUID } from 'node:crypto';
import {
  deriveId,
  DomainError,
  MAX_NAME_LENGTH,
  type Language,
  type Membership,
  type Timestamp,
} from '@phone-shop/domain';
import { createNotMemberError } from '../memberships/membership-records';
import type { ServerContext } from '../server-context';
import type { Session } from './session-loader';

const DAY_MS = 24 * 60 * 60_000;
const SESSION_LIFETIME_MS = 60 * DAY_MS;

export interface Credentials {
  token: string;
  userId: string;
  expiresAt: Timestamp;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function getSessionExpiry(server: ServerContext): Timestamp {
  return new Date(server.clock.getNow().getTime() + SESSION_LIFETIME_MS).toISOString();
}

/**
 * A phone's replica belongs to a user id. Deriving the id from the address lets a user whose account
 * is missing from a restored backup reopen that replica. A deleted account keeps its id.
 */
async function createUserId({ config, database }: ServerContext, email: string): Promise<string> {
  const digest = createHmac('sha256', config.secret).update(`user-id:${email}`).digest('hex');
  const id = deriveId(digest, 'user');
  const user = await database
    .selectFrom('user')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return user ? randomUUID() : id;
}

/** Starts a session for a verified address, creating the user at the first sign-in. */
export async function createSession(
  server: ServerContext,
  email: string,
  language: Language,
): Promise<Credentials> {
  const createdAt = server.clock.getNow().toISOString();
  const defaultName = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
  const user = await server.database
    .insertInto('user')
    .values({
      id: await createUserId(server, email),
      email,
      name: defaultName,
      language,
      createdAt,
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ language }))
    .returning(['id', 'authId'])
    .executeTakeFirstOrThrow();

  const token = randomBytes(32).toString('base64url');
  const expiresAt = getSessionExpiry(server);
  await server.database
    .insertInto('session')
    .values({ tokenHash: hashToken(token), authId: user.authId, createdAt, expiresAt })
    .execute();
  return { token, userId: user.id, expiresAt };
}

export async function authenticateRequest(
  server: ServerContext,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader ?? '')?.[1];
  if (!token) {
    throw new DomainError('UNAUTHORIZED', 'The Authorization header has no bearer token');
  }
  const session = await server.sessionLoader.load(hashToken(token));
  if (!session || session.expiresAt <= server.clock.getNow().toISOString()) {
    throw new DomainError('UNAUTHORIZED', 'The session is unknown, revoked or expired');
  }
  return session;
}

export function getSessionMembershipOrThrow(session: Session, storeId: string): Membership {
  const membership = session.memberships.find((candidate) => candidate.storeId === storeId);
  if (!membership) {
    throw createNotMemberError(storeId);
  }
  return membership;
}

/** Extends a session that is in use, at most once a day. Returns its expiry. */
export async function renewSession(server: ServerContext, session: Session): Promise<Timestamp> {
  const expiresAt = getSessionExpiry(server);
  if (Date.parse(expiresAt) - Date.parse(session.expiresAt) < DAY_MS) {
    return session.expiresAt;
  }
  await server.database
    .updateTable('session')
    .set({ expiresAt })
    .where('id', '=', session.id)
    .execute();
  return expiresAt;
}

export async function revokeSession(server: ServerContext, session: Session): Promise<void> {
  await server.database.deleteFrom('session').where('id', '=', session.id).execute();
}

export async function revokeOtherSessions(
  { database }: ServerContext,
  session: Session,
): Promise<void> {
  const authId = database.selectFrom('user').select('authId').where('id', '=', session.userId);
  await database
    .deleteFrom('session')
    .where('authId', '=', authId)
    .where('id', '!=', session.id)
    .execute();
}
