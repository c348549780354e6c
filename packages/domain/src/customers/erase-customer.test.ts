import { createOwner } from '@phone-shop/test/api-users';
import {
  attachDocument,
  createUploadedDocument,
  downloadFile,
} from '@phone-shop/test/documents-factories';
import { createCustomer, purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { describe, expect, it } from 'vitest';

it("erases the input of a rejected edit, on its author's phone too", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner);
  const staffPhone = await createTestPhone(await addStaff(server, owner));
  const edit = { customerId, changes: { nationalId: '10000000146' } };
  await owner.runMutation('customers.update', edit);
  await staffPhone.runMutation('customers.update', edit);
  await staffPhone.syncAll();

  await owner.runMutation('customers.erase', { customerId });
  await staffPhone.syncAll();

  expect(
    await staffPhone.client.database.selectFrom('rejectedMutation').select('inputJson').execute(),
  ).toEqual([{ inputJson: `{"customerId":"${customerId}"}` }]);
});

it('stores no personal data of an edit that is rejected after the erasure', async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner);
  const staff = await addStaff(server, owner);
  const staffPhone = await createTestPhone(staff);
  await staffPhone.runMutation('customers.update', {
    customerId,
    changes: { fullName: 'Elif Kaya' },
  });
  await owner.runMutation('customers.erase', { customerId });
  await owner.api.memberships.remove.mutate({
    storeId: owner.storeId,
    membershipId: staff.membershipId,
  });

  await staffPhone.syncAll();

  expect(
    await server.context.database
      .selectFrom('rejectedMutation')
      .select('inputJson')
      .where('storeId', '=', owner.storeId)
      .execute(),
  ).toEqual([{ inputJson: `{"customerId":"${customerId}"}` }]);
});

describe('a rejected sale to the customer', () => {
  async function queueConflictingSale() {
    const owner = await createOwner(await createTestServer());
    const customerId = await createCustomer(owner);
    const device = await purchaseDevice(owner);
    const phone = await createTestPhone(owner);
    await sellDevice(owner, device);
    await sellDevice(phone, device, { customerId, note: 'Elif Hanım' });
    return {
      phone,
      eraseCustomer: () => owner.runMutation('customers.erase', { customerId }),
      async getRejectedInput() {
        const [{ inputJson }] = await owner.runQuery('rejectedMutations.list', {});
        return JSON.parse(inputJson);
      },
    };
  }

  it('loses its note at the erasure', async () => {
    const { phone, eraseCustomer, getRejectedInput } = await queueConflictingSale();
    await phone.syncAll();

    await eraseCustomer();

    expect(await getRejectedInput()).not.toHaveProperty('note');
  });

  it('keeps its price at the erasure', async () => {
    const { phone, eraseCustomer, getRejectedInput } = await queueConflictingSale();
    await phone.syncAll();

    await eraseCustomer();

    expect(await getRejectedInput()).toHaveProperty('priceKurus', 1_450_000);
  });

  it('is stored without its note if it arrives after the erasure', async () => {
    const { phone, eraseCustomer, getRejectedInput } = await queueConflictingSale();
    await eraseCustomer();

    await phone.syncAll();

    expect(await getRejectedInput()).not.toHaveProperty('note');
  });
});

it("stores no file name of a transaction's document that arrives after the erasure", async () => {
  const owner = await createOwner(await createTestServer());
  const customerId = await createCustomer(owner);
  const { purchaseId } = await purchaseDevice(owner, { customerId });
  const phone = await createTestPhone(owner);
  await attachDocument(phone, { type: 'other', transactionId: purchaseId, fileName: 'Elif.jpg' });
  await owner.runMutation('customers.erase', { customerId });

  await phone.syncAll();

  expect(await owner.runQuery('rejectedMutations.list', {})).toMatchObject([
    { inputJson: `{"customerId":"${customerId}"}` },
  ]);
});

it("stops serving the customer's ID image", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner);
  const documentId = await createUploadedDocument(server, owner, { type: 'id', customerId });

  await owner.runMutation('customers.erase', { customerId });

  expect(await downloadFile(server, owner, documentId)).toHaveProperty('status', 404);
});
