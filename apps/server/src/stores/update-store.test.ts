import { createOwner } from '@phone-shop/test/api-users';
import { addStaff } from '@phone-shop/test/members';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

const FIELDS = { name: 'Kordon', city: 'İzmir', phone: '0500 000 00 02', taxNumber: null };

it("shows the edited store in a member's account", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);

  await owner.api.stores.update.mutate({ storeId: owner.storeId, ...FIELDS });

  expect(await staff.api.account.get.query()).toMatchObject({
    stores: [{ name: 'Kordon', phone: '+905000000002' }],
  });
});

it('refuses an edit by staff', async () => {
  const server = await createTestServer();
  const { api, storeId } = await addStaff(server, await createOwner(server), ['editPrices']);

  await expect(api.stores.update.mutate({ storeId, ...FIELDS })).rejects.toMatchObject({
    data: { code: 'FORBIDDEN' },
  });
});
