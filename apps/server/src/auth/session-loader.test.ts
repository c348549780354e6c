import { expect, it } from 'vitest';
import { signInUser } from '../../../../test/support/api-users';
import { createTestServer } from '../../../../test/support/test-server';
import { authenticateRequest } from './sessions';

it('gives each of the concurrent requests its own session', async () => {
  const server = await createTestServer();
  const firstUser = await signInUser(server);
  const secondUser = await signInUser(server);

  const results = await Promise.allSettled([
    authenticateRequest(server.context, `Bearer ${secondUser.token}`),
    authenticateRequest(server.context, 'Bearer unknown'),
    authenticateRequest(server.context, `Bearer ${firstUser.token}`),
  ]);

  expect(results).toMatchObject([
    { value: { userId: secondUser.userId } },
    { reason: { code: 'UNAUTHORIZED' } },
    { value: { userId: firstUser.userId } },
  ]);
});
