import { createLogger } from '@phone-shop/server';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { createOwner, readLatestCode } from '../support/api-users';
import { createUploadedDocument } from '../support/documents-factories';
import { createCustomer, purchaseDevice } from '../support/factories';
import { purchaseFromSeller } from '../support/sms-purchases';
import { createTestServer } from '../support/test-server';
import { callEndpoint } from './support/call-endpoint';
import { startDatabaseProxy } from './support/database-proxy';

const NATIONAL_ID = '10000000146';

async function createLoggingServer(environment = {}) {
  const lines: string[] = [];
  const logger = createLogger('trace', { write: (line) => lines.push(line) });
  const server = await createTestServer({ environment, services: { logger } });
  return { server, logger, lines };
}

it('logs no code, token or ID number for successful, refused and failed requests', async () => {
  const proxy = await startDatabaseProxy();
  const { server, lines } = await createLoggingServer(proxy.environment);
  const owner = await createOwner(server);
  const signInCode = await readLatestCode(server, owner.email);
  const purchase = await purchaseFromSeller(server, owner);
  const smsCode = await purchase.sendCode();
  const query = { input: { storeId: owner.storeId, nationalId: NATIONAL_ID } };
  const sendRequests = () =>
    Promise.allSettled([
      callEndpoint(server, null, 'auth.verifyCode', { email: owner.email, code: signInCode }),
      callEndpoint(server, owner, 'GET /trpc/customers.findDuplicate', { query }),
      callEndpoint(server, owner, 'GET /unknown', { query }),
      createCustomer(owner, { nationalId: NATIONAL_ID }),
      createCustomer(owner, { nationalId: Number(NATIONAL_ID) }),
      purchase.verifyCode(smsCode),
    ]);

  await sendRequests();
  proxy.startOutage();
  await sendRequests();

  const words = lines.join('').split(/[^\w-]+/);
  const secrets = [signInCode, smsCode, owner.token];
  expect(secrets.filter((secret) => words.includes(secret))).toEqual([]);
  expect(lines.join('')).not.toContain(NATIONAL_ID);
});

it('logs a constraint violation without the values of the row', async () => {
  const { server, logger, lines } = await createLoggingServer();
  const customerId = await createCustomer(await createOwner(server), { nationalId: NATIONAL_ID });

  await sql`update customer set "fullName" = null where id = ${customerId}`
    .execute(server.context.database)
    .catch((err) => logger.error({ err }));

  expect(lines.join('')).toContain('violates not-null constraint');
  expect(lines.join('')).not.toContain(NATIONAL_ID);
});

it('logs the cause of a storage failure', async () => {
  const { server, lines } = await createLoggingServer();
  const owner = await createOwner(server);
  const { deviceId } = await purchaseDevice(owner);
  vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await createUploadedDocument(server, owner, { deviceId });

  expect(lines.join('')).toContain('ENOSPC');
});

it('logs a request as JSON', async () => {
  const { server, lines } = await createLoggingServer();

  await callEndpoint(server, null, 'account.get');

  await expect
    .poll(() => lines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ path: '/trpc/account.get', statusCode: 401 }));
});

it('sends security headers with an API response', async () => {
  const { apiUrl } = await createTestServer();

  const response = await fetch(`${apiUrl}/trpc/account.get`);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
  });
});
