import { DomainError } from '@phone-shop/domain';
import { createOwner } from '@phone-shop/test/api-users';
import {
  addCashEntry,
  getDevice,
  listCashMovements,
  purchaseDevice,
  sellDevice,
} from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createTestPhone, openTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { describe, expect, it, vi } from 'vitest';

async function createOwnerPhone() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  return { server, owner, phone: await createTestPhone(owner) };
}

async function attemptSyncs(phone, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await Promise.allSettled([phone.syncAll()]);
  }
}

it('marks a written row as pending until it is synced', async () => {
  const { phone } = await createOwnerPhone();
  const device = await purchaseDevice(phone);
  expect(await getDevice(phone, device)).toMatchObject({ version: null });

  await phone.syncAll();

  expect(await getDevice(phone, device)).toMatchObject({ version: expect.any(Number) });
});

it('pushes the outbox after a restart', async () => {
  const { owner, phone } = await createOwnerPhone();
  const sale = await sellDevice(phone, await purchaseDevice(phone));

  const restartedPhone = await openTestPhone(owner, phone.sqlite);
  await restartedPhone.syncAll();

  expect(await getDevice(owner, sale)).toMatchObject({ status: 'sold' });
});

it('queues nothing when the local mutation fails', async () => {
  const { phone } = await createOwnerPhone();

  await Promise.allSettled([purchaseDevice(phone, { priceKurus: 0 })]);

  expect(await phone.client.database.selectFrom('outbox').selectAll().execute()).toEqual([]);
});

it('applies a mutation once when its response is lost', async () => {
  const { owner, phone } = await createOwnerPhone();
  await addCashEntry(phone);
  vi.spyOn(phone.transport, 'push').mockImplementationOnce(async (request) => {
    await owner.api.sync.push.mutate(request);
    throw new DomainError('SERVICE_UNAVAILABLE', 'The response was lost');
  });

  await attemptSyncs(phone, 2);

  expect(await listCashMovements(owner)).toHaveLength(1);
  expect(await phone.runQuery('rejectedMutations.list', {})).toEqual([]);
});

it('keeps a write that is made while a pull is in flight', async () => {
  const { owner, phone } = await createOwnerPhone();
  vi.spyOn(phone.transport, 'pull').mockImplementationOnce(async (request) => {
    await addCashEntry(phone);
    return owner.api.sync.pull.query(request);
  });

  await phone.syncAll();

  expect(await listCashMovements(phone)).toMatchObject([{ version: expect.any(Number) }]);
});

it('dates an offline write at the time it happened', async () => {
  const { owner, phone } = await createOwnerPhone();
  await addCashEntry(phone, {}, '2026-03-01T10:00:00.000Z');

  await phone.syncAll();

  expect(await listCashMovements(owner)).toMatchObject([{ businessDate: '2026-03-01' }]);
});

it('clamps a time in the future', async () => {
  const { phone } = await createOwnerPhone();
  await addCashEntry(phone, {}, '2099-01-01T00:00:00.000Z');

  await phone.syncAll();

  const [movement] = await listCashMovements(phone);
  expect(Date.parse(movement.createdAt)).toBeLessThanOrEqual(Date.now());
});

it('updates a second phone without a manual sync', async () => {
  const { server, owner, phone } = await createOwnerPhone();
  const staffPhone = await createTestPhone(await addStaff(server, owner));
  const waitForChange = vi.spyOn(staffPhone.transport, 'waitForChange');
  staffPhone.client.loop.start();
  await expect.poll(() => waitForChange).toHaveBeenCalled();

  await purchaseDevice(phone);
  await phone.syncAll();

  await expect
    .poll(() => staffPhone.runQuery('devices.count', {}))
    .toMatchObject({ inStockCount: 1 });
});

it('reports only the queries that read a written table as affected', async () => {
  const { phone } = await createOwnerPhone();
  await phone.runQuery('devices.list', {});
  await listCashMovements(phone);
  const listener = vi.fn();
  phone.client.subscribeToChanges(listener);

  await addCashEntry(phone);

  const [change] = listener.mock.lastCall;
  expect(phone.client.isQueryAffected('cash.list', change)).toBe(true);
  expect(phone.client.isQueryAffected('devices.list', change)).toBe(false);
});

describe('when two phones sell one device offline', () => {
  async function sellTwice() {
    const { server, owner, phone } = await createOwnerPhone();
    const device = await purchaseDevice(phone);
    await phone.syncAll();
    const latePhone = await createTestPhone(await addStaff(server, owner));
    await sellDevice(phone, device, { priceKurus: 1_450_000 });
    await sellDevice(latePhone, device, { priceKurus: 1_500_000 });
    await phone.syncAll();
    return { owner, device, latePhone };
  }

  it('keeps the sale that synced first', async () => {
    const { device, latePhone } = await sellTwice();

    await latePhone.syncAll();

    expect((await getDevice(latePhone, device)).history).toMatchObject([
      { kind: 'sale', payments: [{ amountKurus: 1_450_000 }] },
      { kind: 'purchase' },
    ]);
  });

  it('lists the other sale with its input and reason', async () => {
    const { latePhone } = await sellTwice();

    await latePhone.syncAll();

    expect(await latePhone.runQuery('rejectedMutations.list', {})).toMatchObject([
      { errorCode: 'DEVICE_NOT_IN_STOCK', inputJson: expect.stringContaining('1500000') },
    ]);
  });

  it('keeps the conflict for the owner after staff dismiss it', async () => {
    const { owner, latePhone } = await sellTwice();
    await latePhone.syncAll();
    const [{ id }] = await latePhone.runQuery('rejectedMutations.list', {});

    await latePhone.runMutation('rejectedMutations.dismiss', { rejectedMutationId: id });
    await latePhone.syncAll();

    expect(await owner.runQuery('rejectedMutations.list', {})).toHaveLength(1);
  });

  it('applies the mutations queued after the rejected one', async () => {
    const { owner, latePhone } = await sellTwice();
    const { movementId } = await addCashEntry(latePhone);

    await latePhone.syncAll();

    expect(await owner.runQuery('cash.get', { movementId })).toMatchObject({ amountKurus: 50_000 });
  });
});

it.each(['SERVICE_UNAVAILABLE', 'RATE_LIMITED', 'UNAUTHORIZED'] as const)(
  'keeps a mutation queued through repeated %s errors',
  async (code) => {
    const { phone } = await createOwnerPhone();
    await addCashEntry(phone);
    vi.spyOn(phone.transport, 'push').mockRejectedValue(new DomainError(code, 'Injected fault'));

    await attemptSyncs(phone, 5);

    expect(phone.client.state.getState()).toMatchObject({ queuedCount: 1, failedMutations: [] });
  },
);

describe('when one mutation always causes a server error', () => {
  async function failMutation() {
    const { owner, phone } = await createOwnerPhone();
    const { mutationId } = await addCashEntry(phone, { note: 'failing' });
    await addCashEntry(phone, { note: 'valid' });
    const push = vi
      .spyOn(phone.transport, 'push')
      .mockImplementation((request) =>
        request.mutations[0].id === mutationId
          ? Promise.reject(new DomainError('INTERNAL_ERROR', 'Injected fault'))
          : owner.api.sync.push.mutate(request),
      );
    await attemptSyncs(phone, 3);
    push.mockRestore();
    return { owner, phone, mutationId };
  }

  it('moves it out of the queue and applies the others', async () => {
    const { owner, phone, mutationId } = await failMutation();

    expect(phone.client.state.getState().failedMutations).toMatchObject([{ id: mutationId }]);
    expect(await listCashMovements(owner)).toMatchObject([{ note: 'valid' }]);
  });

  it('keeps its id on retry', async () => {
    const { phone, mutationId } = await failMutation();

    await phone.client.retryFailedMutation(mutationId);

    await expect(phone.client.waitForAcknowledgement(mutationId)).resolves.toBeUndefined();
  });
});
