import { createOwner } from '@phone-shop/test/api-users';
import {
  addCashEntry,
  createCustomer,
  getDevice,
  listCashMovements,
  purchaseDevice,
  sellDevice,
} from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createBackup, restoreBackup } from '@phone-shop/test/simulation-backup';
import { createTestPhone, openTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { describe, expect, it, vi } from 'vitest';

/** The backup holds one device in stock. */
async function createBackedUpStore() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const device = await purchaseDevice(owner);
  const backup = await createBackup(server.context.database, [owner.storeId]);
  return {
    owner,
    staff,
    device,
    ownerPhone: await createTestPhone(owner),
    staffPhone: await createTestPhone(staff),
    restoreDatabase: () => restoreBackup(server.context.database, backup),
  };
}

function listRejections(store) {
  return store.runQuery('rejectedMutations.list', {});
}

it('applies a mutation from after the backup once', async () => {
  const { owner, staffPhone, restoreDatabase } = await createBackedUpStore();
  await addCashEntry(staffPhone);
  await staffPhone.syncAll();

  await restoreDatabase();
  await staffPhone.syncAll();

  expect(await listCashMovements(owner)).toMatchObject([
    { category: 'expense' },
    { category: 'device_purchase' },
  ]);
});

it('counts a mutation as unsynced while it is replayed', async () => {
  const { staffPhone, restoreDatabase } = await createBackedUpStore();
  await addCashEntry(staffPhone);
  await staffPhone.syncAll();
  await restoreDatabase();
  const listener = vi.fn(({ queuedCount }) => queuedCount);
  staffPhone.client.state.subscribe(listener);

  await staffPhone.syncAll();

  expect(listener).toHaveReturnedWith(1);
});

it('lists the sale of a member who is removed before their phone replays it', async () => {
  const { owner, staff, device, staffPhone, restoreDatabase } = await createBackedUpStore();
  await sellDevice(staffPhone, device);
  await staffPhone.syncAll();
  await restoreDatabase();

  await owner.api.memberships.remove.mutate({
    storeId: owner.storeId,
    membershipId: staff.membershipId,
  });
  await staffPhone.syncAll();

  expect(await listRejections(owner)).toMatchObject([{ errorCode: 'MEMBERSHIP_REMOVED' }]);
});

it('replays a sale to a customer who has since been erased', async () => {
  const { owner, device, staffPhone, restoreDatabase } = await createBackedUpStore();
  const customerId = await createCustomer(staffPhone);
  await sellDevice(staffPhone, device, { customerId });
  await staffPhone.syncAll();
  await owner.runMutation('customers.erase', { customerId });
  await staffPhone.syncAll();

  await restoreDatabase();
  await staffPhone.syncAll();

  expect(await getDevice(owner, device)).toMatchObject({ status: 'sold' });
});

it('replays a sale from a phone whose session has since ended', async () => {
  const { owner, staff, device, staffPhone, restoreDatabase } = await createBackedUpStore();
  await sellDevice(staffPhone, device);
  await staffPhone.syncAll();
  await staffPhone.client.eraseServerData();

  await restoreDatabase();
  const signedInPhone = await openTestPhone(staff, staffPhone.sqlite);
  await signedInPhone.syncAll();

  expect(await getDevice(owner, device)).toMatchObject({ status: 'sold' });
});

describe('when a sale was rejected after the backup', () => {
  async function rejectSale() {
    const store = await createBackedUpStore();
    await sellDevice(store.ownerPhone, store.device);
    const { mutationId } = await sellDevice(store.staffPhone, store.device);
    await store.ownerPhone.syncAll();
    await store.staffPhone.syncAll();
    return { ...store, rejectedMutationId: mutationId };
  }

  it('lists it again', async () => {
    const { owner, ownerPhone, staffPhone, restoreDatabase } = await rejectSale();

    await restoreDatabase();
    await ownerPhone.syncAll();
    await staffPhone.syncAll();

    expect(await listRejections(owner)).toMatchObject([{ errorCode: 'DEVICE_NOT_IN_STOCK' }]);
  });

  it('does not apply it if it was dismissed', async () => {
    const { owner, device, staffPhone, rejectedMutationId, restoreDatabase } = await rejectSale();
    await staffPhone.runMutation('rejectedMutations.dismiss', { rejectedMutationId });
    await staffPhone.syncAll();

    await restoreDatabase();
    await staffPhone.syncAll();

    expect(await getDevice(owner, device)).toMatchObject({ status: 'in_stock' });
  });

  it("does not apply it if the owner dismissed it before its author's session ended", async () => {
    const { owner, staff, device, staffPhone, rejectedMutationId, restoreDatabase } =
      await rejectSale();
    await owner.runMutation('rejectedMutations.dismiss', { rejectedMutationId });
    await staffPhone.syncAll();
    await staffPhone.client.eraseServerData();

    await restoreDatabase();
    const signedInPhone = await openTestPhone(staff, staffPhone.sqlite);
    await signedInPhone.syncAll();

    expect(await getDevice(owner, device)).toMatchObject({ status: 'in_stock' });
  });
});

describe("when a sale is replayed before another phone's purchase", () => {
  async function replayOutOfOrder() {
    const { owner, ownerPhone, staffPhone, restoreDatabase } = await createBackedUpStore();
    const device = await purchaseDevice(ownerPhone);
    await ownerPhone.syncAll();
    await staffPhone.syncAll();
    const { mutationId } = await sellDevice(staffPhone, device);
    await staffPhone.syncAll();
    await restoreDatabase();
    await staffPhone.syncAll();
    await ownerPhone.syncAll();
    return { owner, device, staffPhone, rejectedMutationId: mutationId };
  }

  it('applies the sale once the purchase has arrived', async () => {
    const { owner, device, staffPhone } = await replayOutOfOrder();

    await staffPhone.syncAll();

    expect(await getDevice(owner, device)).toMatchObject({ status: 'sold' });
    expect(await listRejections(staffPhone)).toEqual([]);
  });

  it('does not apply the sale if the owner dismissed it', async () => {
    const { owner, device, staffPhone, rejectedMutationId } = await replayOutOfOrder();
    await owner.runMutation('rejectedMutations.dismiss', { rejectedMutationId });

    await staffPhone.syncAll();

    expect(await getDevice(owner, device)).toMatchObject({ status: 'in_stock' });
  });
});
