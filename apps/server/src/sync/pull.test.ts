import { randomUUID } from 'node:crypto';
import { createOwner } from '@phone-shop/test/api-users';
import { buildPurchase, createCustomer, purchaseDevice } from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it, vi } from 'vitest';
import { SYNC_POLICIES, SYNCED_TABLE_NAMES } from './policies';

function pullStore({ api, storeId }) {
  return api.sync.pull.query({ storeId, storeEpoch: null, cursor: null, pendingRows: [] });
}

/** Writes 2,400 rows in four versions, so that a page ends inside a version. */
async function purchase800Devices(owner) {
  const { storeEpoch } = await pullStore(owner);
  for (let batchIndex = 0; batchIndex < 4; batchIndex++) {
    const mutations = Array.from({ length: 200 }, () => ({
      id: randomUUID(),
      name: 'devices.purchase',
      input: buildPurchase(),
      occurredAt: new Date().toISOString(),
    }));
    await owner.api.sync.push.mutate({ storeId: owner.storeId, storeEpoch, mutations });
  }
}

it('applies a multi-page pull only after its last page', async () => {
  const owner = await createOwner(await createTestServer());
  const phone = await createTestPhone(owner);
  await purchase800Devices(owner);
  const countsBeforePages = [];
  vi.spyOn(phone.transport, 'pull').mockImplementation(async (request) => {
    countsBeforePages.push((await phone.runQuery('devices.count', {})).totalCount);
    return owner.api.sync.pull.query(request);
  });

  await phone.syncAll();

  expect(countsBeforePages).toEqual([0, 0]);
  expect(await phone.runQuery('devices.count', {})).toMatchObject({ totalCount: 800 });
});

it('sends no cost to staff without viewFinance', async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const { deviceId } = await purchaseDevice(owner, { priceKurus: 1_234_567 });
  await owner.runMutation('devices.delete', { deviceId });

  const page = await pullStore(await addStaff(server, owner));

  expect(JSON.stringify(page)).toContain(deviceId);
  expect(JSON.stringify(page)).not.toContain('1234567');
});

it('sends only a masked ID number to staff without viewIdDocuments', async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  await createCustomer(owner, { nationalId: '10000000146' });

  const page = await pullStore(await addStaff(server, owner));

  expect(JSON.stringify(page)).toContain('•••••••••46');
  expect(JSON.stringify(page)).not.toContain('10000000146');
});

it("refuses another store's owner", async () => {
  const server = await createTestServer();
  const { storeId } = await createOwner(server);
  const { api } = await createOwner(server);

  await expect(pullStore({ api, storeId })).rejects.toMatchObject({
    data: { code: 'FORBIDDEN', httpStatus: 403 },
  });
});

it.each(SYNCED_TABLE_NAMES)(
  "has a policy for exactly the replica's columns of %s",
  async (tableName) => {
    const phone = await createTestPhone(await createOwner(await createTestServer()));
    const { columns, redactedColumns = {} } = SYNC_POLICIES[tableName];

    const table = (await phone.client.database.introspection.getTables()).find(
      ({ name }) => name === tableName,
    );

    expect(new Set(table.columns.map(({ name }) => name))).toEqual(
      new Set(['id', 'storeId', 'version', ...columns, ...Object.keys(redactedColumns)]),
    );
  },
);
