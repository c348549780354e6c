import type { Permission } from '@phone-shop/domain';
import { createOwner } from '@phone-shop/test/api-users';
import { getTimeAt, scanCode, startCount } from '@phone-shop/test/count-factories';
import { createCustomer, purchaseDevice } from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createSqlJsDriver } from '@phone-shop/test/sql-js';
import {
  createTestPhone,
  interruptNextPull,
  openTestPhone,
  splitNextPull,
} from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it, vi } from 'vitest';

async function createStaffPhone(permissions: Permission[] = []) {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner, permissions);
  const { storeId, membershipId } = staff;
  return {
    owner,
    staff,
    customerId: await createCustomer(owner, { nationalId: '10000000146' }),
    phone: await createTestPhone(staff),
    setPermissions: (newPermissions: Permission[]) =>
      owner.api.memberships.update.mutate({
        storeId,
        membershipId,
        role: 'staff',
        permissions: newPermissions,
      }),
  };
}

async function createDriverThatCannotOptimize() {
  const driver = createSqlJsDriver();
  const connection = await driver.openDatabase('replica');
  vi.spyOn(driver, 'openDatabase').mockResolvedValue({
    ...connection,
    executeStatement: (sql, parameters) =>
      sql.startsWith('pragma optimize')
        ? Promise.reject(new Error('database or disk is full'))
        : connection.executeStatement(sql, parameters),
  });
  return driver;
}

it('hides an ID number before the reload that removes it has finished', async () => {
  const { phone, customerId, setPermissions } = await createStaffPhone(['viewIdDocuments']);
  await setPermissions([]);

  await interruptNextPull(phone);

  expect(await phone.runQuery('customers.get', { customerId })).toMatchObject({ nationalId: null });
});

it('withholds an added permission until the reload has finished', async () => {
  const { phone, setPermissions } = await createStaffPhone(['viewIdDocuments']);
  await setPermissions(['viewFinance']);

  await interruptNextPull(phone);

  expect(phone.client.state.getState().memberships[phone.storeId].permissions).toEqual([]);
});

it('keeps every page of a load when the optimization after it fails', async () => {
  const { owner, customerId } = await createStaffPhone();
  const phone = await openTestPhone(owner, await createDriverThatCannotOptimize());
  splitNextPull(phone);
  await Promise.allSettled([phone.syncAll()]);

  await phone.syncAll();

  expect(await phone.runQuery('customers.get', { customerId })).toMatchObject({ id: customerId });
});

it('pulls a store that returns to the account before it was erased', async () => {
  const { owner, staff, phone } = await createStaffPhone();
  const account = await staff.api.account.get.query();
  vi.spyOn(phone.transport, 'getAccount').mockResolvedValueOnce({ ...account, stores: [] });
  vi.spyOn(phone.transport, 'pull').mockRejectedValueOnce(new Error('The connection closed'));
  await Promise.allSettled([phone.syncAll()]);
  await purchaseDevice(owner);

  await phone.syncAll();

  expect(await phone.runQuery('devices.count', {})).toMatchObject({ inStockCount: 1 });
});

it('keeps a finished count that a scan changes while a pull is in flight', async () => {
  const { owner, staff, phone } = await createStaffPhone(['manageCounts']);
  const device = await purchaseDevice(owner, {}, getTimeAt('09:00'));
  const countId = await startCount(owner, getTimeAt('10:00'));
  await owner.runMutation('counts.finish', { countId }, getTimeAt('11:00'));
  await phone.syncAll();
  await startCount(phone);
  vi.spyOn(phone.transport, 'pull').mockImplementationOnce(async (request) => {
    await scanCode(phone, countId, device.imei, getTimeAt('10:30'));
    vi.spyOn(phone.transport, 'push').mockRejectedValueOnce(new Error('The connection closed'));
    return staff.api.sync.pull.query(request);
  });

  await Promise.allSettled([phone.syncAll()]);

  expect(await phone.runQuery('counts.get', { countId })).toMatchObject({ status: 'finished' });
});
