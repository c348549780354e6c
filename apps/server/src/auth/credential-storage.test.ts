import { createHash } from 'node:crypto';
import { readLatestCode, signInUser } from '@phone-shop/test/api-users';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';
import { deleteExpiredCredentialsJob } from './jobs';

const DAY_MS = 24 * 60 * 60_000;

/** Returns a user with one session and one unused code. */
async function createCredentials() {
  const server = await createTestServer();
  const { database } = server.context;
  const { api, email, token } = await signInUser(server);
  await api.auth.requestCode.mutate({ email });
  const codeQuery = database.selectFrom('signInCode').selectAll().where('email', '=', email);
  const sessionQuery = database
    .selectFrom('session')
    .innerJoin('user', 'user.authId', 'session.authId')
    .selectAll('session')
    .where('email', '=', email);
  return { server, email, token, codeQuery, sessionQuery };
}

it('stores the SHA-256 hash of a session token', async () => {
  const { token, sessionQuery } = await createCredentials();

  expect(await sessionQuery.execute()).toMatchObject([
    { tokenHash: createHash('sha256').update(token).digest('hex') },
  ]);
});

it('does not store a sign-in code', async () => {
  const { server, email, codeQuery } = await createCredentials();

  const row = await codeQuery.executeTakeFirstOrThrow();

  expect(Object.values(row)).not.toContain(await readLatestCode(server, email));
});

it.each([
  { elapsedMs: 0, codeCount: 1, sessionCount: 1 },
  { elapsedMs: 10 * 60_000, codeCount: 0, sessionCount: 1 },
  { elapsedMs: 60 * DAY_MS, codeCount: 0, sessionCount: 0 },
])(
  'keeps $codeCount code and $sessionCount session in a cleanup after $elapsedMs ms',
  async ({ elapsedMs, codeCount, sessionCount }) => {
    const { server, codeQuery, sessionQuery } = await createCredentials();
    server.clock.advanceTime(elapsedMs);

    await deleteExpiredCredentialsJob.runJob(server.context, null);

    expect(await codeQuery.execute()).toHaveLength(codeCount);
    expect(await sessionQuery.execute()).toHaveLength(sessionCount);
  },
);
