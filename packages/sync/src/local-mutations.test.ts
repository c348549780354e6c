import { createOwner } from '@phone-shop/test/api-users';
import { scanCode, startCount } from '@phone-shop/test/count-factories';
import { addCashEntry, purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { describe, expect, it } from 'vitest';

const CLOCK_SKEW_MS = 10 * 60_000;

it('refuses a second resubmission of the same row as a conflict', async () => {
  const owner = await createOwner(await createTestServer());
  const { movementId } = await addCashEntry(owner);
  const phone = await createTestPhone(owner);

  await expect(addCashEntry(phone, { movementId })).rejects.toMatchObject({ code: 'CONFLICT' });
});

describe("when the phone's clock is behind the server's", () => {
  it('counts a device that was just bought', async () => {
    const server = await createTestServer();
    const owner = await createOwner(server);
    server.clock.advanceTime(CLOCK_SKEW_MS);
    const device = await purchaseDevice(owner);
    const countId = await startCount(owner);
    const phone = await createTestPhone(owner);

    await scanCode(phone, countId, device.imei);
    await phone.syncAll();

    expect(await owner.runQuery('counts.get', { countId })).toMatchObject({
      scanCounts: { counted: 1, unknown: 0 },
    });
  });

  it('does not report a device that was just sold as missing', async () => {
    const server = await createTestServer();
    const owner = await createOwner(server);
    const device = await purchaseDevice(owner);
    const countId = await startCount(owner);
    server.clock.advanceTime(CLOCK_SKEW_MS);
    await sellDevice(owner, device);
    const phone = await createTestPhone(owner);

    await phone.runMutation('counts.finish', { countId });
    await phone.syncAll();

    expect(await owner.runQuery('counts.get', { countId })).toMatchObject({ notCountedCount: 0 });
  });
});
