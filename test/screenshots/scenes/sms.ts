import { getBusinessDate } from '@phone-shop/domain';
import { UNREACHABLE_PHONE_NUMBER } from '../../../dev/server/fake-sms-sender';
import { createOwner, readLatestCode } from '../../support/api-users';
import { createImei } from '../../support/factories';
import {
  createIncorrectCode,
  createPhoneNumber,
  purchaseFromSeller,
} from '../../support/sms-purchases';
import { LONG_PERSON_NAME } from '../extreme-values';
import type { SceneContext } from '../scene';

async function createPurchase(
  { server, openPhone, isExtreme }: SceneContext,
  phone = createPhoneNumber(),
) {
  const owner = await createOwner(server);
  const fullName = isExtreme ? LONG_PERSON_NAME : 'Elif Şahin';
  const purchase = await purchaseFromSeller(server, owner, { phone, fullName });
  return {
    ...purchase,
    owner,
    phone,
    openConfirmation: () => openPhone(owner, `/transactions/${purchase.purchaseId}/confirm`),
  };
}

export async function captureToggle(context: SceneContext) {
  const { owner } = await createPurchase(context);
  const { t, page, captureScreen, pressRow, scrollDown, setConnected } = await context.openPhone(
    owner,
    `/devices/purchase?imei=${createImei()}`,
  );
  await pressRow(t('customers.choose.seller'));
  await pressRow('0500');
  await page.getByRole('switch', { name: t('sms.title') }).click();
  await scrollDown(200);
  await captureScreen('sms-toggle', t('sms.title'));
  await setConnected(false);
  await captureScreen('sms-toggle-offline', t('sms.sendOffline'));
}

export async function captureQuotaExceeded(context: SceneContext) {
  const { owner, openConfirmation } = await createPurchase(context);
  await context.server.context.database
    .insertInto('smsUsage')
    .values({ ownerId: owner.userId, businessDate: getBusinessDate(new Date()), sendCount: 100 })
    .execute();
  const { t, captureScreen, pressControl } = await openConfirmation();
  await pressControl(t('sms.send'));
  await captureScreen('sms-quota-exceeded', t('errors.SMS_QUOTA_EXCEEDED'));
}

export async function captureVerification(context: SceneContext) {
  const { owner, phone, deviceId, openConfirmation } = await createPurchase(context);
  const { t, page, captureScreen, fillField, pressControl, pressRow } = await openConfirmation();
  await captureScreen('sms-not-sent', t('sms.steps.notSent.title'));
  await page.route('**/smsConfirmations.send', async (route) => {
    await captureScreen('sms-sending', t('sms.steps.sending.title'));
    await route.continue();
  });
  await pressControl(t('sms.send'));
  await captureScreen('sms-code', t('sms.steps.awaitingCode.title'));

  const code = await readLatestCode(context.server, phone);
  await fillField(t('sms.code'), createIncorrectCode(code));
  await captureScreen('sms-code-incorrect', t('errors.CODE_INCORRECT'));
  await fillField(t('sms.code'), code);
  await page.waitForURL((url) => !url.pathname.endsWith('/confirm'));
  await page.goto(`/devices/${deviceId}`);
  await captureScreen('sms-status-row', t('sms.statuses.verified'));
  await pressRow(t('sms.rowLabel'));
  await captureScreen('sms-verified', t('sms.verifiedAt'));

  await owner.runMutation('devices.update', { deviceId, changes: { imei: createImei() } });
  await captureScreen('sms-outdated', t('sms.steps.outdated.title'));
}

export async function captureDeliveryFailure(context: SceneContext) {
  const { openConfirmation } = await createPurchase(context, UNREACHABLE_PHONE_NUMBER);
  const { t, captureScreen, pressControl, pressRow, setConnected } = await openConfirmation();
  await pressControl(t('sms.send'));
  await captureScreen('sms-failed', t('sms.steps.deliveryFailed.title'));
  await pressRow(t('sms.enterLateCode'));
  await setConnected(false);
  await captureScreen('sms-offline', t('sms.verifyOffline'));
}

export async function captureAttemptsExceeded(context: SceneContext) {
  const { sendCode, verifyCode, openConfirmation } = await createPurchase(context);
  const incorrectCode = createIncorrectCode(await sendCode());
  await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(incorrectCode)));
  const { t, captureScreen } = await openConfirmation();
  await captureScreen('sms-attempts-exceeded', t('sms.steps.attemptsExceeded.title'));
}

export async function captureLastCodeExpired(context: SceneContext) {
  const { purchaseId, sendCode, openConfirmation } = await createPurchase(context);
  await sendCode();
  await context.server.context.database
    .updateTable('smsConfirmation')
    .set({ sendCount: 3, expiresAt: new Date().toISOString() })
    .where('purchaseId', '=', purchaseId)
    .execute();
  const { t, captureScreen } = await openConfirmation();
  await captureScreen('sms-expired', t('sms.steps.expired.title'));
}
