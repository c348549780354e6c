import { randomUUID } from 'node:crypto';
import { createOwner, createStoreFor, signInUser } from '../../support/api-users';
import { purchaseDevice } from '../../support/factories';
import { addStaff, inviteStaff } from '../../support/members';
import { publishEvent, pushInvalidPurchases } from '../../support/notification-fixtures';
import { LONG_PERSON_NAME, LONG_PRODUCT_NAME } from '../extreme-values';
import type { SceneContext } from '../scene';

export async function captureDemoNotifications({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, pressRow } = await openPhone(owner);
  await captureScreen('notifications-bell', t('home.recentCash'));
  await pressRow(t('notifications.title'));
  await captureScreen('notifications-list', t('notifications.markAllRead'));
}

export async function captureNotificationKinds({ server, isExtreme, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner, ['deleteRecords']);
  await staff.api.account.rename.mutate({ name: isExtreme ? LONG_PERSON_NAME : 'Zeynep Kaya' });
  const deviceName = isExtreme ? LONG_PRODUCT_NAME : 'iPhone 13';
  const { deviceId } = await purchaseDevice(staff, { device: { modelText: deviceName } });
  await publishEvent(server, staff, { type: 'sms_failed', deviceId, deviceName });
  await staff.runMutation('devices.delete', { deviceId });
  await publishEvent(server, staff, {
    type: 'count_finished',
    countId: randomUUID(),
    countedCount: 46,
    notCountedCount: 2,
  });
  await pushInvalidPurchases(server, staff, 2);
  const inviter = await createStoreFor(await signInUser(server), { name: 'Ege Cep Dünyası' });
  await inviter.api.account.rename.mutate({ name: 'Murat Demir' });
  await inviteStaff(inviter, owner.email);

  const { t, page, captureScreen, pressControl, pressRow, setConnected } = await openPhone(
    owner,
    '/notifications',
  );
  await captureScreen('notifications-kinds', t('notifications.markAllRead'));
  await setConnected(false);
  await pressControl(t('notifications.markAllRead'));
  await captureScreen('notifications-read-offline', t('notifications.allRead'));
  await pressRow('SMS');
  await captureScreen('notifications-deleted-target', t('errors.NOT_FOUND'));
  await setConnected(true);
  await page.evaluate((data) => fakeServices.fakePush.emitTap(data), {
    storeId: inviter.storeId,
    targetType: 'device',
    targetId: deviceId,
  });
  await captureScreen('notifications-lost-store', t('notifications.storeUnavailable'));
}

export async function captureNotificationPermission({ server, openPhone }: SceneContext) {
  const { t, page, captureScreen, pressControl, waitForText } = await openPhone(
    await createOwner(server),
  );
  await waitForText(t('devices.addFirst'));
  await page.evaluate(() => {
    fakeServices.fakePlatform.permissionStatuses.notifications = 'undetermined';
  });
  await pressControl(t('notifications.title'));
  await captureScreen('notifications-permission', t('notifications.allow'));
  await page.evaluate(() => {
    fakeServices.fakePlatform.permissionStatuses.notifications = 'blocked';
  });
  await pressControl(t('notifications.allow'));
  await captureScreen('notifications-blocked', t('notifications.blocked'));
}
