import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createApiClient } from '@phone-shop/mobile/api';
import { createSession } from '@phone-shop/server';
import type { FastifyInstance } from 'fastify';
import { beforeAll } from 'vitest';
import { createEmail, createStoreFor } from '../../support/api-users';
import { startServer } from '../../support/start-server';
import { createFakeClock, getWorkerDatabaseUrl, type TestServer } from '../../support/test-server';
import type { EndpointCase } from '../cases/endpoint-case';

type SharedServer = TestServer & { routeNames: string[] };

/** Starts one server for the tests of a file, and records each route that Fastify registers. */
export function setUpSharedServer(): SharedServer {
  const server = { routeNames: [] as string[] } as SharedServer;
  function recordRoutes(message: unknown) {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      server.routeNames.push(...[method].flat().map((methodName) => `${methodName} ${url}`));
    });
  }

  beforeAll(async () => {
    subscribe('fastify.initialization', recordRoutes);
    const clock = createFakeClock();
    const options = { environment: { LOG_LEVEL: 'error' }, services: { clock } };
    Object.assign(server, await startServer(getWorkerDatabaseUrl(), options), { clock });
    unsubscribe('fastify.initialization', recordRoutes);
    return () => server.app.close();
  });
  return server;
}

/** Creates a session without a sign-in code, which saves three requests. */
export async function createUser(server: TestServer) {
  const email = createEmail();
  const credentials = await createSession(server.context, email, 'en');
  return { ...credentials, email, api: createApiClient(server, credentials.token) };
}

/** Creates a store, and an input with which its owner can call the endpoint. */
export async function createValidCall(server: TestServer, { name, createInput }: EndpointCase) {
  const owner = await createStoreFor(await createUser(server));
  return { name, owner, input: await createInput(owner, { server, owner }) };
}
