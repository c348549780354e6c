import { getErrorCode } from '@phone-shop/mobile/api';
import { createOwner } from '@phone-shop/test/api-users';
import { createCustomer, createImei } from '@phone-shop/test/factories';
import { createIncorrectCode, purchaseFromSeller } from '@phone-shop/test/sms-purchases';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

async function sendFirstCode() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const purchase = await purchaseFromSeller(server, owner);

  /** Returns the sorted outcomes of `attemptCount` concurrent attempts. */
  async function verifyConcurrently(code: string, attemptCount: number) {
    const attempts = Array.from({ length: attemptCount }, () =>
      purchase.verifyCode(code).then(() => 'VERIFIED', getErrorCode),
    );
    return (await Promise.all(attempts)).sort();
  }

  function changeImei() {
    return owner.runMutation('devices.update', {
      deviceId: purchase.deviceId,
      changes: { imei: createImei() },
    });
  }

  return {
    server,
    owner,
    purchase,
    verifyConcurrently,
    changeImei,
    code: await purchase.sendCode(),
  };
}

it('verifies the code from the SMS', async () => {
  const { purchase, code } = await sendFirstCode();

  await purchase.verifyCode(code);

  expect(await purchase.getConfirmation()).toMatchObject({
    status: 'verified',
    phone: '+905000000077',
  });
});

it('expires the code after 10 minutes', async () => {
  const { server, purchase, code } = await sendFirstCode();
  server.clock.advanceTime(10 * 60_000);

  await expect(purchase.verifyCode(code)).rejects.toHaveProperty('data.code', 'CODE_EXPIRED');

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'expired' });
});

it('accepts the correct code after four incorrect attempts', async () => {
  const { purchase, code, verifyConcurrently } = await sendFirstCode();
  await verifyConcurrently(createIncorrectCode(code), 4);

  await purchase.verifyCode(code);

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'verified' });
});

it('refuses the correct code after five incorrect attempts', async () => {
  const { purchase, code, verifyConcurrently } = await sendFirstCode();
  await verifyConcurrently(createIncorrectCode(code), 5);

  await expect(purchase.verifyCode(code)).rejects.toHaveProperty(
    'data.code',
    'CODE_ATTEMPTS_EXCEEDED',
  );

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'failed', attemptCount: 5 });
});

it('counts every concurrent incorrect attempt', async () => {
  const { code, verifyConcurrently } = await sendFirstCode();

  const outcomes = await verifyConcurrently(createIncorrectCode(code), 20);

  expect(outcomes.filter((outcome) => outcome === 'CODE_INCORRECT')).toHaveLength(4);
});

it('accepts the correct code once under concurrent verification', async () => {
  const { code, verifyConcurrently } = await sendFirstCode();

  expect(await verifyConcurrently(code, 3)).toEqual(['CODE_EXPIRED', 'CODE_EXPIRED', 'VERIFIED']);
});

it('refuses the previous code after a resend', async () => {
  const { server, purchase, code } = await sendFirstCode();
  server.clock.advanceTime(60_000);
  await purchase.sendCode();

  await expect(purchase.verifyCode(code)).rejects.toHaveProperty('data.code', 'CODE_INCORRECT');
});

it('refuses a resend after verification', async () => {
  const { purchase, code } = await sendFirstCode();
  await purchase.verifyCode(code);

  await expect(purchase.sendCode()).rejects.toHaveProperty('data.code', 'CONFLICT');
});

it('verifies a code after the confirmation was skipped', async () => {
  const { owner, purchase, code } = await sendFirstCode();
  await owner.runMutation('smsConfirmations.skip', { purchaseId: purchase.purchaseId });

  await purchase.verifyCode(code);

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'verified' });
});

it("keeps the verification when another phone's offline skip syncs later", async () => {
  const { owner, purchase, code } = await sendFirstCode();
  const { purchaseId } = purchase;
  const phone = await createTestPhone(owner);
  await phone.runMutation('smsConfirmations.skip', { purchaseId });
  await purchase.verifyCode(code);

  await phone.syncAll();

  expect(await phone.runQuery('smsConfirmations.get', { purchaseId })).toMatchObject({
    status: 'verified',
  });
});

it('removes the verified mark when the IMEI changes', async () => {
  const { purchase, code, changeImei } = await sendFirstCode();
  await purchase.verifyCode(code);

  await changeImei();

  expect(await purchase.getConfirmation()).toMatchObject({
    status: 'not_sent',
    hasOutdatedVerification: true,
  });
});

it('removes the verified mark when the seller changes', async () => {
  const { owner, purchase, code } = await sendFirstCode();
  await purchase.verifyCode(code);

  await owner.runMutation('transactions.update', {
    transactionId: purchase.purchaseId,
    changes: { customerId: await createCustomer(owner) },
  });

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'not_sent' });
});

it('refuses a code that was sent for the previous IMEI', async () => {
  const { purchase, code, changeImei } = await sendFirstCode();
  await changeImei();

  await expect(purchase.verifyCode(code)).rejects.toHaveProperty('data.code', 'CODE_EXPIRED');
});

it('keeps the verified mark without the number when the seller is erased', async () => {
  const { owner, purchase, code } = await sendFirstCode();
  await purchase.verifyCode(code);

  await owner.runMutation('customers.erase', { customerId: purchase.customerId });

  expect(await purchase.getConfirmation()).toMatchObject({ status: 'verified', phone: null });
});
