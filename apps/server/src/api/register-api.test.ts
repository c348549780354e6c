import { expect, it } from 'vitest';
import { createOwner } from '../../../../test/support/api-users';
import { createTestServer } from '../../../../test/support/test-server';

async function sendGetRequest(path: string) {
  const server = await createTestServer();
  const { storeId, token } = await createOwner(server);
  const response = await server.app.inject({
    url: `/trpc/${path}`,
    query: { input: JSON.stringify({ storeId }) },
    headers: { authorization: `Bearer ${token}` },
  });
  return response.json();
}

it('serves a query over GET', async () => {
  expect(await sendGetRequest('devices.list')).toEqual({
    result: { data: { items: [], nextCursor: null } },
  });
});

it('refuses a mutation over GET', async () => {
  expect(await sendGetRequest('cash.add')).toEqual({
    error: {
      code: -32603,
      message: 'path=cash.add is a mutation and requires method=POST',
      data: { code: 'INVALID_INPUT', httpStatus: 400 },
    },
  });
});
