import { signInUser } from '@phone-shop/test/api-users';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

it('resolves a model code for a signed-in user', async () => {
  const { api } = await signInUser(await createTestServer());

  expect(await api.catalog.resolve.query({ text: 'SM-A546E/DS' })).toEqual([
    { catalogModelId: 'samsung-galaxy-a54-5g', confidence: 0.97 },
  ]);
});
