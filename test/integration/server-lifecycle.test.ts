import { expect, it, vi } from 'vitest';
import { createEmail, createOwner } from '../support/api-users';
import { createTestServer, createUniqueDatabaseUrl } from '../support/test-server';
import { callEndpoint } from './support/call-endpoint';
import { getLongPollInput, trackLongPolls } from './support/long-poll';

async function openLongPoll() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const countLongPolls = trackLongPolls(server);
  const controller = new AbortController();
  const response = owner.api.sync.waitForChange.query(await getLongPollInput(owner), {
    signal: controller.signal,
  });
  await expect.poll(countLongPolls).toBe(1);
  return { server, controller, response, countLongPolls };
}

it('starts four servers together on a database that does not exist yet', async () => {
  const environment = { DATABASE_URL: createUniqueDatabaseUrl() };

  const servers = await Promise.all(
    Array.from({ length: 4 }, () => createTestServer({ environment })),
  );

  expect(
    await Promise.all(servers.map((server) => callEndpoint(server, null, 'GET /health'))),
  ).toMatchObject(Array(4).fill({ status: 200 }));
});

it('ends a long poll when its client disconnects', async () => {
  const { controller, response, countLongPolls } = await openLongPoll();

  controller.abort();
  await Promise.allSettled([response]);

  await expect.poll(countLongPolls).toBe(0);
});

it('answers an open long poll at shutdown', async () => {
  const { server, response } = await openLongPoll();

  await server.app.close();

  expect(await response).toEqual({ isAccountChanged: false, changedStoreIds: [] });
});

it('finishes a running request at shutdown', async () => {
  const server = await createTestServer();
  const email = createEmail();
  vi.spyOn(server.context.mailer, 'sendMail').mockImplementation(async () => {
    await vi.waitUntil(() => !server.app.server.listening, 20_000);
  });
  const response = callEndpoint(server, null, 'auth.requestCode', { email });
  await expect
    .poll(() => server.context.mailer.sendMail)
    .toHaveBeenCalledWith(expect.objectContaining({ recipient: email }));

  await server.app.close();

  expect(await response).toHaveProperty('outcome', 'OK');
});
