import { expect, it } from 'vitest';
import { finishRestore } from '../../apps/server/src/finish-restore';
import { addMember } from '../../dev/demo/add-member';
import { runMaintenanceQuery } from '../../dev/server/database';
import { createOwner, signInUser } from '../support/api-users';
import { ALL_TIME, getDevice, purchaseDevice, sellDevice } from '../support/factories';
import { addStaff } from '../support/members';
import { createTestPhone, openTestPhone } from '../support/test-phone';
import { createTestServer, createUniqueDatabaseUrl } from '../support/test-server';
import { callEndpoint } from './support/call-endpoint';

function copyDatabase(sourceUrl, copyUrl) {
  const [source, copy] = [sourceUrl, copyUrl].map((url) => new URL(url).pathname.slice(1));
  return runMaintenanceQuery(sourceUrl, `create database ${copy} template ${source}`);
}

/** Backs up a store with one device that its phone bought. `address` follows the running server. */
async function createBackedUpStore() {
  const databaseUrl = createUniqueDatabaseUrl();
  const backupUrl = createUniqueDatabaseUrl();
  const startServerOn = (url) => createTestServer({ environment: { DATABASE_URL: url } });
  let server = await startServerOn(databaseUrl);
  const address = { apiUrl: '', fetch: (path, init) => fetch(server.apiUrl + path, init) };
  const owner = await createOwner(address);
  const phone = await createTestPhone(owner);
  const device = await purchaseDevice(phone);
  await phone.syncAll();

  await server.app.close();
  await copyDatabase(databaseUrl, backupUrl);
  server = await startServerOn(databaseUrl);

  async function restoreBackup({ shouldRevokeSessions = false } = {}) {
    await server.app.close();
    server = await startServerOn(backupUrl);
    await finishRestore(server.context.database, { shouldRevokeSessions });
  }
  return { address, owner, phone, device, restoreBackup };
}

it('recovers a sale made after the backup, without repeating the earlier purchase', async () => {
  const { owner, phone, device, restoreBackup } = await createBackedUpStore();
  await sellDevice(phone, device);
  await phone.syncAll();
  await restoreBackup();

  await phone.syncAll();

  expect(await owner.runQuery('cash.summary', { period: ALL_TIME })).toMatchObject({
    incomeKurus: 1_450_000,
    expenseKurus: 1_200_000,
  });
});

it('recovers the sale of a user who signed up after the backup, once they rejoin', async () => {
  const { address, owner, device, restoreBackup } = await createBackedUpStore();
  const staff = await addStaff(address, owner);
  const staffPhone = await createTestPhone(staff);
  await sellDevice(staffPhone, device);
  await staffPhone.syncAll();
  await restoreBackup();

  const user = await signInUser(address, staff.email);
  const member = await addMember(owner, user, { role: 'staff', permissions: [] });
  await (await openTestPhone(member, staffPhone.sqlite)).syncAll();

  // The app selects the replica by user id.
  expect(user.userId).toBe(staff.userId);
  expect(await getDevice(owner, device)).toMatchObject({ status: 'sold' });
});

it('can revoke a session that the restore revived', async () => {
  const { address, owner, restoreBackup } = await createBackedUpStore();
  await owner.api.auth.signOut.mutate();

  await restoreBackup({ shouldRevokeSessions: true });

  expect(await callEndpoint(address, owner, 'account.get')).toHaveProperty('status', 401);
});
