import { createOwner, signInUser } from '@phone-shop/test/api-users';
import { createCustomer, getDevice, purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import { addOwner, addStaff, inviteStaff } from '@phone-shop/test/members';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

async function createStore() {
  const server = await createTestServer();
  return { server, owner: await createOwner(server) };
}

function findStore(server, storeId: string) {
  return server.context.database
    .selectFrom('store')
    .selectAll()
    .where('id', '=', storeId)
    .executeTakeFirst();
}

/** Returns every row of every table in the public schema, as JSON. */
async function dumpDatabase({ context: { database } }) {
  const tables = await database.introspection.getTables();
  const publicTables = tables.filter(({ schema }) => schema === 'public');
  return JSON.stringify(
    await Promise.all(
      publicTables.map(({ name }) => database.selectFrom(name).selectAll().execute()),
    ),
  );
}

it('deletes a confirmed store that has no other member', async () => {
  const { server, owner } = await createStore();
  await sellDevice(owner, await purchaseDevice(owner), { customerId: await createCustomer(owner) });

  await owner.api.account.delete.mutate({ confirmedStoreIds: [owner.storeId] });

  expect(await findStore(server, owner.storeId)).toBeUndefined();
});

it('refuses to delete a store that the user did not confirm', async () => {
  const { owner } = await createStore();

  await expect(owner.api.account.delete.mutate({ confirmedStoreIds: [] })).rejects.toMatchObject({
    data: { code: 'CONFLICT' },
  });
});

it('refuses the sole owner of a store that has staff', async () => {
  const { server, owner } = await createStore();
  await addStaff(server, owner);

  await expect(
    owner.api.account.delete.mutate({ confirmedStoreIds: [owner.storeId] }),
  ).rejects.toMatchObject({
    data: { code: 'LAST_OWNER' },
  });
});

it('passes a shared store to the remaining owner', async () => {
  const { server, owner } = await createStore();
  const partner = await addOwner(server, owner);

  await owner.api.account.delete.mutate({ confirmedStoreIds: [owner.storeId] });

  expect(await findStore(server, owner.storeId)).toMatchObject({ ownerId: partner.userId });
});

it("keeps a staff member's records under an anonymous name", async () => {
  const { server, owner } = await createStore();
  const staff = await addStaff(server, owner);
  const device = await purchaseDevice(staff);

  await staff.api.account.delete.mutate({ confirmedStoreIds: [] });

  expect(await getDevice(owner, device)).toMatchObject({
    history: [{ memberName: 'Deleted user' }],
  });
});

it('leaves the address in no table', async () => {
  const { server, owner } = await createStore();
  const staff = await addStaff(server, owner);

  await staff.api.account.delete.mutate({ confirmedStoreIds: [] });

  expect(await dumpDatabase(server)).not.toContain(staff.email);
});

it('erases the address from a declined invitation', async () => {
  const { server, owner } = await createStore();
  const invitee = await signInUser(server);
  const { membershipId } = await inviteStaff(owner, invitee.email);
  await invitee.api.memberships.decline.mutate({ membershipId });

  await invitee.api.account.delete.mutate({ confirmedStoreIds: [] });

  expect(await dumpDatabase(server)).not.toContain(invitee.email);
});

it("reports the deletion of a store to a pending invitee's phone", async () => {
  const { server, owner } = await createStore();
  const invitee = await signInUser(server);
  await inviteStaff(owner, invitee.email);
  const { version } = await invitee.api.account.get.query();

  await owner.api.account.delete.mutate({ confirmedStoreIds: [owner.storeId] });

  expect((await invitee.api.account.get.query()).version).toBeGreaterThan(version);
});

it("revokes the sessions of the user's other phones", async () => {
  const server = await createTestServer();
  const user = await signInUser(server);
  const otherPhone = await signInUser(server, user.email);

  await user.api.account.delete.mutate({ confirmedStoreIds: [] });

  await expect(otherPhone.api.account.get.query()).rejects.toMatchObject({
    data: { code: 'UNAUTHORIZED' },
  });
});

it('creates a new user when the address signs in again', async () => {
  const server = await createTestServer();
  const user = await signInUser(server);
  await user.api.account.delete.mutate({ confirmedStoreIds: [] });

  const { userId } = await signInUser(server, user.email);

  expect(userId).not.toBe(user.userId);
});
