import { createOwner } from '@phone-shop/test/api-users';
import { attachDocument } from '@phone-shop/test/documents-factories';
import {
  buildPurchase,
  createCustomer,
  purchaseDevice,
  sellDevice,
} from '@phone-shop/test/factories';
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

describe("the retained inputs of an erased customer's transactions", () => {
  const note = 'Komşunun kızı';

  async function createPhoneWithCustomer() {
    const owner = await createOwner(await createTestServer());
    const customerId = await createCustomer(owner);
    const phone = await createTestPhone(owner);
    return {
      phone,
      customerId,
      async eraseCustomer() {
        await phone.syncAll();
        await owner.runMutation('customers.erase', { customerId });
        await phone.syncAll();
      },
    };
  }

  async function readOutboxText(phone) {
    return JSON.stringify(await listRows(phone, 'outbox'));
  }

  it('lose the notes of a sale, its trade-in and its return', async () => {
    const { phone, customerId, eraseCustomer } = await createPhoneWithCustomer();
    const sale = await sellDevice(phone, await purchaseDevice(phone), {
      customerId,
      note,
      tradeIn: buildPurchase({ note }),
      payments: [{ paymentMethod: 'cash', amountKurus: 250_000 }],
    });
    await phone.runMutation('devices.return', {
      returnId: crypto.randomUUID(),
      deviceId: sale.deviceId,
      expectedSaleId: sale.saleId,
      expectedRefundKurus: 1_450_000,
      note,
    });

    await eraseCustomer();

    expect(await readOutboxText(phone)).not.toContain('Komşunun kızı');
  });

  it('lose the notes of a purchase that a correction assigned to the customer', async () => {
    const { phone, customerId, eraseCustomer } = await createPhoneWithCustomer();
    const { purchaseId } = await purchaseDevice(phone, { note });
    await phone.runMutation('transactions.update', {
      transactionId: purchaseId,
      changes: { customerId, note },
    });

    await eraseCustomer();

    expect(await readOutboxText(phone)).not.toContain('Komşunun kızı');
  });

  it('lose the file name of a document', async () => {
    const { phone, customerId, eraseCustomer } = await createPhoneWithCustomer();
    const { purchaseId } = await purchaseDevice(phone, { customerId });
    await attachDocument(phone, { type: 'other', transactionId: purchaseId, fileName: 'Elif.jpg' });

    await eraseCustomer();

    expect(await readOutboxText(phone)).not.toContain('Elif.jpg');
  });

  it("exclude the device's sale to another buyer", async () => {
    const { phone, customerId, eraseCustomer } = await createPhoneWithCustomer();
    await sellDevice(phone, await purchaseDevice(phone, { customerId }), { note: 'Kutusuz' });

    await eraseCustomer();

    expect(await readOutboxText(phone)).toContain('Kutusuz');
  });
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
