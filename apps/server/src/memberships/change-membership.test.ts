import { createOwner } from '@phone-shop/test/api-users';
import {
  addCashEntry,
  getDevice,
  listCashMovements,
  purchaseDevice,
} from '@phone-shop/test/factories';
import { addOwner, addStaff, inviteStaff } from '@phone-shop/test/members';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { describe, expect, it, vi } from 'vitest';

async function createStore() {
  const server = await createTestServer();
  const creator = await createOwner(server);
  const [{ membershipId }] = await listEmployees(creator);
  return { server, owner: { ...creator, membershipId } };
}

function listEmployees({ api, storeId }) {
  return api.memberships.list.query({ storeId });
}

function makeStaff(actor, { storeId, membershipId }, permissions: string[] = []) {
  return actor.api.memberships.update.mutate({ storeId, membershipId, role: 'staff', permissions });
}

function removeMember(actor, { storeId, membershipId }) {
  return actor.api.memberships.remove.mutate({ storeId, membershipId });
}

function listActiveOwners(server, storeId: string) {
  return server.context.database
    .selectFrom('membership')
    .select('userId')
    .where('storeId', '=', storeId)
    .where('role', '=', 'owner')
    .where('status', '=', 'active')
    .execute();
}

describe.each([
  ['demotion', makeStaff],
  ['removal', removeMember],
])('%s of an owner', (_name, changeMember) => {
  it('is refused for the last owner', async () => {
    const { owner } = await createStore();

    await expect(changeMember(owner, owner)).rejects.toMatchObject({
      data: { code: 'LAST_OWNER' },
    });
  });

  it('leaves one owner when two owners target themselves concurrently', async () => {
    const { server, owner } = await createStore();
    const partner = await addOwner(server, owner);

    await Promise.allSettled([changeMember(owner, owner), changeMember(partner, partner)]);

    expect(await listActiveOwners(server, owner.storeId)).toHaveLength(1);
  });

  it('leaves one owner when two owners target each other concurrently', async () => {
    const { server, owner } = await createStore();
    const partner = await addOwner(server, owner);

    await Promise.allSettled([changeMember(owner, partner), changeMember(partner, owner)]);

    expect(await listActiveOwners(server, owner.storeId)).toHaveLength(1);
  });
});

it('does not count an invited owner as an owner', async () => {
  const { owner } = await createStore();
  const invitation = await inviteStaff(owner);
  await owner.api.memberships.update.mutate({ ...invitation, role: 'owner', permissions: [] });

  await expect(
    owner.api.memberships.leave.mutate({ storeId: owner.storeId }),
  ).rejects.toMatchObject({
    data: { code: 'LAST_OWNER' },
  });
});

it.each([
  ['list', listEmployees],
  ['invite', (staff) => inviteStaff(staff)],
  ['update', (staff) => makeStaff(staff, staff, ['viewFinance'])],
  ['remove', (staff) => removeMember(staff, staff)],
])('refuses memberships.%s to staff', async (_name, runOperation) => {
  const { server, owner } = await createStore();
  const staff = await addStaff(server, owner, ['deleteRecords']);

  await expect(runOperation(staff)).rejects.toMatchObject({ data: { code: 'FORBIDDEN' } });
});

it('refuses a membership id from another store', async () => {
  const { server, owner } = await createStore();
  const { membershipId } = await addStaff(server, await createOwner(server));

  await expect(removeMember(owner, { storeId: owner.storeId, membershipId })).rejects.toMatchObject(
    {
      data: { code: 'NOT_FOUND' },
    },
  );
});

async function createStaffPhone(permissions) {
  const { server, owner } = await createStore();
  const device = await purchaseDevice(owner, { priceKurus: 1_234_567 });
  const staff = await addStaff(server, owner, permissions);
  return { owner, staff, device, phone: await createTestPhone(staff) };
}

/** Returns every row of every replica table, as JSON. */
async function dumpReplica({ client: { database } }) {
  const tables = await database.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => database.selectFrom(name).selectAll().execute())),
  );
}

describe('a permission change', () => {
  it('delivers the newly visible costs at the next sync', async () => {
    const { owner, staff, device, phone } = await createStaffPhone([]);

    await makeStaff(owner, staff, ['viewFinance']);
    await phone.syncAll();

    expect(await getDevice(phone, device)).toMatchObject({ costKurus: 1_234_567 });
  });

  it('erases the costs that may no longer be seen', async () => {
    const { owner, staff, phone } = await createStaffPhone(['viewFinance']);
    expect(await dumpReplica(phone)).toContain('1234567');

    await makeStaff(owner, staff, []);
    await phone.syncAll();

    expect(await dumpReplica(phone)).not.toContain('1234567');
  });

  it("keeps the phone's outbox", async () => {
    const { owner, staff, phone } = await createStaffPhone(['viewFinance']);
    await addCashEntry(phone, { amountKurus: 7500 });

    await makeStaff(owner, staff, []);
    await phone.syncAll();

    expect(await listCashMovements(owner)).toMatchObject([
      { amountKurus: 7500 },
      { amountKurus: 1_234_567 },
    ]);
  });

  it('rejects a queued mutation that is no longer allowed', async () => {
    const { owner, staff, device, phone } = await createStaffPhone(['deleteRecords']);
    await phone.runMutation('devices.delete', { deviceId: device.deviceId });

    await makeStaff(owner, staff, []);
    await phone.syncAll();

    expect(await phone.runQuery('rejectedMutations.list', {})).toMatchObject([
      { operationName: 'devices.delete', errorCode: 'FORBIDDEN' },
    ]);
  });

  it('reaches a connected phone without a manual sync', async () => {
    const { owner, staff, phone } = await createStaffPhone([]);
    const waitForChange = vi.spyOn(phone.transport, 'waitForChange');
    phone.client.loop.start();
    await expect.poll(() => waitForChange).toHaveBeenCalled();

    await makeStaff(owner, staff, ['editPrices']);

    await expect
      .poll(() => phone.client.state.getState().memberships[staff.storeId])
      .toMatchObject({ permissions: ['editPrices'] });
  });
});

describe('a removed member', () => {
  it('has the last push recorded as rejected', async () => {
    const { owner, staff, phone } = await createStaffPhone([]);
    await addCashEntry(phone);

    await removeMember(owner, staff);
    await phone.syncAll();

    expect(await owner.runQuery('rejectedMutations.list', {})).toMatchObject([
      { operationName: 'cash.add', errorCode: 'MEMBERSHIP_REMOVED', createdBy: staff.userId },
    ]);
  });

  it('has the store erased from the replica', async () => {
    const { owner, staff, device, phone } = await createStaffPhone([]);
    expect(await dumpReplica(phone)).toContain(device.imei);

    await removeMember(owner, staff);
    await phone.syncAll();

    expect(await dumpReplica(phone)).not.toContain(device.imei);
  });
});
