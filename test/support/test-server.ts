import { randomBytes } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import { getTestDatabaseUrl } from './databases';
import { startServer, type ServerOptions } from './start-server';

export function getWorkerDatabaseUrl() {
  return getTestDatabaseUrl(`${inject('databasePrefix')}_${process.env.VITEST_POOL_ID}`);
}

/** Names a database that no other test uses. The test run drops it at its end. */
export function createUniqueDatabaseUrl() {
  return getTestDatabaseUrl(`${inject('databasePrefix')}_${randomBytes(4).toString('hex')}`);
}

export function createFakeClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Starts a server for one test. Tests share a database and are isolated by their own stores. */
export async function createTestServer({ environment, services }: ServerOptions = {}) {
  const clock = createFakeClock();
  const server = await startServer(getWorkerDatabaseUrl(), {
    environment,
    services: { clock, ...services },
  });
  onTestFinished(() => server.app.close());
  return { ...server, clock };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
