import { createOwner } from '@phone-shop/test/api-users';
import { addStaff } from '@phone-shop/test/members';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

it("syncs a member's new name to the other phones", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const phone = await createTestPhone(owner);

  await staff.api.account.rename.mutate({ name: ' Zeynep Kaya ' });
  await phone.syncAll();

  const profiles = await phone.client.database.selectFrom('memberProfile').select('name').execute();
  expect(profiles).toContainEqual({ name: 'Zeynep Kaya' });
});

it("invalidates the owner's employee list when a member is renamed", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const { version } = await owner.api.account.get.query();

  await staff.api.account.rename.mutate({ name: 'Zeynep Kaya' });

  expect((await owner.api.account.get.query()).version).toBeGreaterThan(version);
});
