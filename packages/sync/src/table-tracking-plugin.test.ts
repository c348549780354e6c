import { createOwner } from '@phone-shop/test/api-users';
import { startCount } from '@phone-shop/test/count-factories';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

it("invalidates a count's totals when a device changes", async () => {
  const phone = await createTestPhone(await createOwner(await createTestServer()));
  await phone.runQuery('counts.get', { countId: await startCount(phone) });

  const change = {
    storeId: phone.storeId,
    tableNames: new Set(['device'] as const),
    isReload: false,
  };

  expect(phone.client.isQueryAffected('counts.get', change)).toBe(true);
});
