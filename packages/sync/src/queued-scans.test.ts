import { createOwner } from '@phone-shop/test/api-users';
import { scanCode, startCount } from '@phone-shop/test/count-factories';
import { purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import { createTestPhone, openTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it, vi } from 'vitest';

async function createStockedPhone() {
  const owner = await createOwner(await createTestServer());
  const device = await purchaseDevice(owner);
  return { owner, device, phone: await createTestPhone(owner) };
}

async function createSharedCount() {
  const { owner, device, phone } = await createStockedPhone();
  const countId = await startCount(owner);
  await phone.syncAll();
  return { owner, device, phone, countId };
}

async function getScanCounts(store, countId: string) {
  return (await store.runQuery('counts.get', { countId })).scanCounts;
}

async function scanDistinctCodes(phone, countId: string, codeCount: number) {
  for (let index = 0; index < codeCount; index++) {
    await scanCode(phone, countId, `CODE${index}`);
  }
}

/** Scans `code` while a pull is in flight, and fails the push that follows, so the scan stays queued. */
async function scanDuringPull({ owner, phone, countId }, code: string) {
  vi.spyOn(phone.transport, 'pull').mockImplementationOnce(async (request) => {
    await scanCode(phone, countId, code);
    vi.spyOn(phone.transport, 'push').mockRejectedValueOnce(new Error('The connection closed'));
    return owner.api.sync.pull.query(request);
  });
  await Promise.allSettled([phone.syncAll()]);
}

it('delivers 1,000 offline scans exactly once after a restart', async () => {
  const { owner, device, phone, countId } = await createSharedCount();
  await scanCode(phone, countId, device.imei);
  await scanDistinctCodes(phone, countId, 999);

  const restartedPhone = await openTestPhone(owner, phone.sqlite);
  await restartedPhone.syncAll();

  const expectedCounts = { counted: 1, duplicate: 0, sold_found: 0, unknown: 999 };
  expect(await getScanCounts(owner, countId)).toEqual(expectedCounts);
  expect(await getScanCounts(restartedPhone, countId)).toEqual(expectedCounts);
}, 120_000);

it("shows another phone's scan while its own scan is still queued", async () => {
  const { owner, device, phone, countId } = await createSharedCount();
  await scanCode(owner, countId, device.imei);

  await scanDuringPull({ owner, phone, countId }, 'ABCD');

  expect(phone.client.state.getState().queuedCount).toBe(1);
  expect(await getScanCounts(phone, countId)).toMatchObject({ counted: 1, unknown: 1 });
});

it('marks a queued scan as a duplicate when another phone counted the device first', async () => {
  const { owner, device, phone, countId } = await createSharedCount();
  await scanCode(owner, countId, device.imei);

  await scanDuringPull({ owner, phone, countId }, device.imei);

  expect(await getScanCounts(phone, countId)).toMatchObject({ counted: 1, duplicate: 1 });
});

it("replaces the phone's result with the server's", async () => {
  const { owner, device, phone, countId } = await createSharedCount();
  await sellDevice(owner, device);
  await scanCode(phone, countId, device.imei);

  await phone.syncAll();

  expect(await getScanCounts(phone, countId)).toMatchObject({ counted: 0, sold_found: 1 });
});

it('updates the totals when a pull replaces a counted device', async () => {
  const { owner, device, phone, countId } = await createSharedCount();
  await scanCode(phone, countId, device.imei);
  await phone.syncAll();
  await sellDevice(owner, device);

  await phone.syncAll();

  expect(await phone.runQuery('counts.get', { countId })).toMatchObject({
    scanCounts: { counted: 1 },
    countedInStockCount: 0,
  });
});

it.each([
  ['counts.getActive', true],
  ['devices.count', false],
] as const)('reports for a pulled scan that %s has isAffected=%s', async (name, isAffected) => {
  const { owner, device, phone, countId } = await createSharedCount();
  await phone.runQuery(name, {});
  const listener = vi.fn((change) => phone.client.isQueryAffected(name, change));
  phone.client.subscribeToChanges(listener);
  await scanCode(owner, countId, device.imei);

  await phone.syncAll();

  expect(listener).toHaveLastReturnedWith(isAffected);
});

it('merges two counts that were started offline', async () => {
  const { owner, device, phone } = await createStockedPhone();
  const firstCountId = await startCount(owner);
  await scanCode(phone, await startCount(phone), device.imei);

  await phone.syncAll();

  expect(await phone.runQuery('counts.getActive', {})).toMatchObject({
    id: firstCountId,
    scanCounts: { counted: 1 },
  });
});

it('moves a queued scan to the merged count', async () => {
  const { owner, device, phone } = await createStockedPhone();
  const firstCountId = await startCount(owner);

  await scanDuringPull({ owner, phone, countId: await startCount(phone) }, device.imei);

  expect(await getScanCounts(phone, firstCountId)).toMatchObject({ counted: 1 });
});

it.each(['counts.finish', 'counts.cancel'] as const)(
  'rejects %s through an alias',
  async (name) => {
    const { owner, phone } = await createStockedPhone();
    await startCount(owner);
    await phone.runMutation(name, { countId: await startCount(phone) });

    await phone.syncAll();

    expect(await phone.runQuery('counts.getActive', {})).toMatchObject({ status: 'open' });
    expect(await phone.runQuery('rejectedMutations.list', {})).toMatchObject([
      { errorCode: 'COUNT_MERGED' },
    ]);
  },
);
