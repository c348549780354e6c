import { createOwner } from '@phone-shop/test/api-users';
import { scanCode, startCount } from '@phone-shop/test/count-factories';
import { returnDevice } from '@phone-shop/test/deal-factories';
import { getDevice, purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import { createSqlJsDriver } from '@phone-shop/test/sql-js';
import { openTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it, vi } from 'vitest';

/** Matches a plan step that reads a whole table, or all of a store's rows in it. */
const FULL_SCAN_PATTERN = /^SCAN [a-z]|\(storeId=\?\)/;

/** Returns a phone whose first sync loaded one sold device. */
async function createRecordingPhone() {
  const owner = await createOwner(await createTestServer());
  const device = await purchaseDevice(owner);
  const sale = await sellDevice(owner, device);
  const driver = createSqlJsDriver();
  const connection = await driver.openDatabase('replica');
  const phone = await openTestPhone(owner, { ...driver, openDatabase: async () => connection });
  await phone.syncAll();
  const executeStatement = vi.spyOn(connection, 'executeStatement');

  async function listFullScans() {
    // The plan for the maximum of an indexed column looks like a full scan, but reads one entry.
    const statements = executeStatement.mock.calls.filter(
      ([sql]) => !sql.includes('max(statusChangedAt)'),
    );
    const plans = await Promise.all(
      statements.map(([sql, parameters]) =>
        connection.executeStatement(`explain query plan ${sql}`, parameters),
      ),
    );
    return plans
      .flat()
      .map(({ detail }) => String(detail))
      .filter((detail) => FULL_SCAN_PATTERN.test(detail));
  }
  return { phone, device, sale, listFullScans };
}

it('buys and sells a device without a full scan', async () => {
  const { phone, listFullScans } = await createRecordingPhone();

  await sellDevice(phone, await purchaseDevice(phone));

  expect(await listFullScans()).toEqual([]);
});

it('returns a device without a full scan', async () => {
  const { phone, sale, listFullScans } = await createRecordingPhone();

  await returnDevice(phone, sale, 1_450_000);

  expect(await listFullScans()).toEqual([]);
});

it('reads a device and its sale without a full scan', async () => {
  const { phone, sale, listFullScans } = await createRecordingPhone();

  await getDevice(phone, sale);
  await phone.runQuery('transactions.get', { transactionId: sale.saleId });

  expect(await listFullScans()).toEqual([]);
});

it('counts a device and reads the counters without a full scan', async () => {
  const { phone, device, listFullScans } = await createRecordingPhone();
  const countId = await startCount(phone);

  await scanCode(phone, countId, device.imei);
  await phone.runQuery('counts.get', { countId });

  expect(await listFullScans()).toEqual([]);
});
