import { createOwner, createStoreFor } from '@phone-shop/test/api-users';
import { getDevice } from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { listNotificationTitles } from '@phone-shop/test/notification-fixtures';
import { purchaseFromSeller } from '@phone-shop/test/sms-purchases';
import type { ServerOptions } from '@phone-shop/test/start-server';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it, vi } from 'vitest';
import type { SmsSender } from './sms-sender';

const FAILING_SENDER: SmsSender = { sendSms: () => Promise.reject(new Error('status=500')) };

async function createPurchase(options?: ServerOptions) {
  const server = await createTestServer(options);
  const owner = await createOwner(server);
  return { server, owner, purchase: await purchaseFromSeller(server, owner) };
}

it("sends the IMEI, the device and the store to the seller's number", async () => {
  const { server, purchase } = await createPurchase();

  await purchase.sendCode();

  expect(server.inbox.find(({ channel }) => channel === 'sms')).toMatchObject({
    recipient: '+905000000077',
    text: expect.stringContaining(`IMEI ${purchase.imei}, Apple iPhone 13. Magaza: Merkez`),
  });
});

it('refuses a resend within 60 seconds', async () => {
  const { purchase } = await createPurchase();
  await purchase.sendCode();

  await expect(purchase.sendCode()).rejects.toHaveProperty('data.code', 'RESEND_TOO_SOON');
});

it('refuses a fourth send', async () => {
  const { server, purchase } = await createPurchase();
  await purchase.sendCode();
  server.clock.advanceTime(60_000);
  await purchase.sendCode();
  server.clock.advanceTime(60_000);
  await purchase.sendCode();
  server.clock.advanceTime(60 * 60_000);

  await expect(purchase.sendCode()).rejects.toHaveProperty('data.code', 'RESEND_LIMIT_REACHED');
});

it('sends one SMS for concurrent requests', async () => {
  const { server, purchase } = await createPurchase();

  await Promise.allSettled([purchase.sendCode(), purchase.sendCode(), purchase.sendCode()]);

  expect(server.inbox.filter(({ channel }) => channel === 'sms')).toHaveLength(1);
});

it.each(['0212 000 00 00', '+49 151 0000000', ''])(
  'refuses the seller number %j',
  async (phone) => {
    const server = await createTestServer();
    const purchase = await purchaseFromSeller(server, await createOwner(server), { phone });

    await expect(purchase.sendCode()).rejects.toHaveProperty('data.code', 'MOBILE_NUMBER_REQUIRED');
  },
);

it("refuses another store's purchase", async () => {
  const { server, purchase } = await createPurchase();
  const { api, storeId } = await createOwner(server);

  await expect(
    api.smsConfirmations.send.mutate({ storeId, purchaseId: purchase.purchaseId }),
  ).rejects.toHaveProperty('data.code', 'NOT_FOUND');
});

it('reports that SMS is not configured', async () => {
  const { purchase } = await createPurchase({ services: { smsSender: null } });

  await expect(purchase.sendCode()).rejects.toHaveProperty('data.code', 'SMS_NOT_CONFIGURED');
});

it("shares the daily quota among the staff of all the owner's stores", async () => {
  const { server, owner, purchase } = await createPurchase({
    environment: { SMS_DAILY_QUOTA: '1' },
  });
  await purchase.sendCode();
  const branchStaff = await addStaff(server, await createStoreFor(owner));
  const branchPurchase = await purchaseFromSeller(server, branchStaff);

  await expect(branchPurchase.sendCode()).rejects.toHaveProperty('data.code', 'SMS_QUOTA_EXCEEDED');
});

it('resets the quota on the next day', async () => {
  const { server, purchase } = await createPurchase({ environment: { SMS_DAILY_QUOTA: '1' } });
  await purchase.sendCode();
  server.clock.advanceTime(24 * 60 * 60_000);

  await purchase.sendCode();

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'sent', sendCount: 2 });
});

it('keeps the current code valid when the quota refuses a resend', async () => {
  const { server, purchase } = await createPurchase({ environment: { SMS_DAILY_QUOTA: '1' } });
  const code = await purchase.sendCode();
  server.clock.advanceTime(60_000);
  await expect(purchase.sendCode()).rejects.toHaveProperty('data.code', 'SMS_QUOTA_EXCEEDED');

  await purchase.verifyCode(code);

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'verified' });
});

it('marks the confirmation failed when the gateway refuses', async () => {
  const { purchase } = await createPurchase({ services: { smsSender: FAILING_SENDER } });

  await expect(purchase.sendCode()).rejects.toHaveProperty('data.code', 'SMS_DELIVERY_FAILED');

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'failed' });
});

it('keeps the purchase when the gateway refuses', async () => {
  const { owner, purchase } = await createPurchase({ services: { smsSender: FAILING_SENDER } });

  await expect(purchase.sendCode()).rejects.toThrow();

  expect(await getDevice(owner, purchase)).toMatchObject({ status: 'in_stock' });
});

it('notifies the owner of a failed SMS', async () => {
  const { owner, purchase } = await createPurchase({ services: { smsSender: FAILING_SENDER } });

  await expect(purchase.sendCode()).rejects.toThrow();

  expect(await listNotificationTitles(owner)).toEqual(['SMS could not be sent']);
});

it('marks the confirmation failed when the gateway times out', async () => {
  const { purchase } = await createPurchase({
    environment: { SMS_TIMEOUT_MS: '50' },
    services: { smsSender: { sendSms: () => new Promise(() => undefined) } },
  });

  await expect(purchase.sendCode()).rejects.toHaveProperty('data.code', 'SMS_DELIVERY_FAILED');

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'failed' });
});

it('accepts the code of an SMS that arrives after a reported failure', async () => {
  const sendSms = vi.fn<SmsSender['sendSms']>().mockRejectedValue(new Error('status=500'));
  const { purchase } = await createPurchase({ services: { smsSender: { sendSms } } });
  await expect(purchase.sendCode()).rejects.toThrow();

  await purchase.verifyCode(sendSms.mock.lastCall?.[0].content.slice(0, 6) ?? '');

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'verified' });
});

it('defaults to a quota of 100 and a timeout of 10 seconds', async () => {
  const server = await createTestServer();

  expect(server.context.config).toMatchObject({ smsDailyQuota: 100, smsTimeoutMs: 10_000 });
});
