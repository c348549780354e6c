import { createOwner } from '@phone-shop/test/api-users';
import { createUploadedDocument, downloadFile } from '@phone-shop/test/documents-factories';
import { createCustomer } from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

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

it("stops serving the customer's ID image", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner);
  const documentId = await createUploadedDocument(server, owner, { type: 'id', customerId });

  await owner.runMutation('customers.erase', { customerId });

  expect(await downloadFile(server, owner, documentId)).toHaveProperty('status', 404);
});
