import { createOwner } from '@phone-shop/test/api-users';
import { createCustomer } from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createTestPhone, interruptNextPull, openTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { describe, expect, it, vi } from 'vitest';

async function createOwnerWithCustomer() {
  const owner = await createOwner(await createTestServer());
  await createCustomer(owner);
  return owner;
}

function listRows(phone, tableName: string) {
  return phone.client.database.selectFrom(tableName).selectAll().execute();
}

it("removes an erased customer's data from the retained inputs", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const phone = await createTestPhone(await addStaff(server, owner));
  const customerId = await createCustomer(phone, { nationalId: '10000000146' });
  await phone.runMutation('customers.update', { customerId, changes: { phone: '0500 000 00 02' } });
  await phone.syncAll();

  await owner.runMutation('customers.erase', { customerId });
  await phone.syncAll();

  expect(await listRows(phone, 'outbox')).toMatchObject([
    { inputJson: `{"customerId":"${customerId}","fullName":"•••"}` },
    { inputJson: `{"customerId":"${customerId}","changes":{}}` },
  ]);
});

it('erases the pages of an unfinished load at a restart', async () => {
  const owner = await createOwnerWithCustomer();
  const phone = await openTestPhone(owner);
  await interruptNextPull(phone);

  const restartedPhone = await openTestPhone(owner, phone.sqlite);

  expect(await listRows(restartedPhone, 'stagedRows')).toEqual([]);
});

describe('sign-out', () => {
  it('erases the pages of an unfinished first load', async () => {
    const phone = await openTestPhone(await createOwnerWithCustomer());
    await interruptNextPull(phone);

    await phone.client.eraseServerData();

    expect(await listRows(phone, 'stagedRows')).toEqual([]);
  });

  it('does not wait for a stalled request', async () => {
    const phone = await createTestPhone(await createOwnerWithCustomer());
    vi.spyOn(phone.transport, 'getAccount').mockReturnValue(new Promise(() => undefined));

    await Promise.allSettled([phone.syncAll(), phone.client.eraseServerData()]);

    expect(await listRows(phone, 'customer')).toEqual([]);
  });

  it('keeps a later sync from loading the rows again', async () => {
    const phone = await createTestPhone(await createOwnerWithCustomer());
    await phone.client.eraseServerData();

    await Promise.allSettled([phone.syncAll()]);

    expect(await listRows(phone, 'customer')).toEqual([]);
  });
});
