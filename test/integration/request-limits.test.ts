import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOwner } from '../support/api-users';
import { addCashEntry, createCustomer } from '../support/factories';
import { buildPushInput } from '../support/push-input';
import { createTestServer } from '../support/test-server';
import { callEndpoint } from './support/call-endpoint';
import { setUpSharedServer } from './support/shared-server';

const NESTED_JSON = '['.repeat(100_000) + ']'.repeat(100_000);

const server = setUpSharedServer();

async function postBody(path, body, headers = {}) {
  const response = await fetch(`${server.apiUrl}/trpc/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  const { error } = await response.json();
  return { status: response.status, code: error?.data.code, message: error?.message };
}

it('refuses a body above 1 MiB', async () => {
  expect(await postBody('auth.requestCode', ' '.repeat(1024 * 1024 + 1))).toMatchObject({
    status: 413,
    code: 'PAYLOAD_TOO_LARGE',
  });
});

it.each(['multipart/form-data; boundary=a', 'application/octet-stream', 'text/plain'])(
  'refuses a body of type %s',
  async (contentType) => {
    expect(await postBody('auth.requestCode', '--a--', { 'content-type': contentType })).toEqual({
      status: 400,
      code: 'INVALID_INPUT',
      message: expect.stringContaining('Unsupported Media Type'),
    });
  },
);

it.each(['', '{', 'null', '[]', '1', '"text"', '{"__proto__":{"email":"a@example.com"}}'])(
  'refuses the body %j',
  async (body) => {
    expect(await postBody('auth.requestCode', body)).toHaveProperty('code', 'INVALID_INPUT');
  },
);

it('refuses malformed JSON in a store operation', async () => {
  const { token } = await createOwner(server);

  const response = await postBody('devices.list', '{', { authorization: `Bearer ${token}` });

  expect(response.code).toBe('INVALID_INPUT');
});

it('refuses a deeply nested field', async () => {
  const response = await postBody('auth.requestCode', `{"email":${NESTED_JSON}}`);

  expect(response.code).toBe('INVALID_INPUT');
});

it('refuses a deeply nested input in a push', async () => {
  const owner = await createOwner(server);
  const input = await buildPushInput(owner, 'cash.add', {});
  const body = JSON.stringify(input).replace('{}', NESTED_JSON);

  const response = await postBody('sync.push', body, { authorization: `Bearer ${owner.token}` });

  expect(response.code).toBe('INVALID_INPUT');
});

it('refuses a batch of calls', async () => {
  const response = await postBody('account.get,account.get?batch=1', '{}');

  expect(response.code).toBe('INVALID_INPUT');
});

it.each([
  [200, 'OK'],
  [201, 'INVALID_INPUT'],
])('answers a push of %i mutations with %s', async (mutationCount, expectedOutcome) => {
  const owner = await createOwner(server);
  const input = await buildPushInput(owner, 'counts.start', { countId: randomUUID() });
  const mutations = Array(mutationCount).fill(input.mutations[0]);

  const { outcome } = await callEndpoint(server, owner, 'sync.push', { ...input, mutations });

  expect(outcome).toBe(expectedOutcome);
});

it.each([
  ['fullName', 101],
  ['phone', 41],
  ['note', 501],
])('names the field when %s has %i characters', async (field, length) => {
  const owner = await createOwner(server);

  await expect(createCustomer(owner, { [field]: '1'.repeat(length) })).rejects.toMatchObject({
    message: `path=${field} fails rule=max`,
    data: { code: 'INVALID_INPUT' },
  });
});

it('refuses an object in a field that the rule of another field reads', async () => {
  const owner = await createOwner(server);

  await expect(addCashEntry(owner, { category: { toString: null } })).rejects.toMatchObject({
    data: { code: 'INVALID_INPUT' },
  });
});

it('refuses a page of more than 200 items', async () => {
  const owner = await createOwner(server);

  await expect(owner.runQuery('devices.list', { limit: 201 })).rejects.toMatchObject({
    message: 'path=limit fails rule=max',
  });
});

it.each(['/trpc/account.get', '/d/2345678923', '/unknown'])(
  'limits the request rate of %s, and says when to retry',
  async (path) => {
    const { apiUrl } = await createTestServer({ environment: { MAX_REQUESTS_PER_MINUTE: '1' } });
    await fetch(apiUrl + path);

    const response = await fetch(apiUrl + path);

    expect(await response.json()).toMatchObject({ error: { data: { code: 'RATE_LIMITED' } } });
    expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
  },
);

it.each(['GET /unknown', 'unknown.operation', 'constructor'])(
  'answers %s with NOT_FOUND',
  async (name) => {
    expect(await callEndpoint(server, null, name)).toEqual({ status: 404, outcome: 'NOT_FOUND' });
  },
);
