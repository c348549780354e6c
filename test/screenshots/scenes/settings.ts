import { createOwner } from '../../support/api-users';
import type { SceneContext } from '../scene';

export async function captureMore({ owner, openPhone }: SceneContext) {
  const { t, page, captureScreen, pressRow, scrollDown, setConnected } = await openPhone(
    owner,
    '/more',
  );
  await captureScreen('more', t('settings.shortcuts.archive'));
  await scrollDown(620);
  await captureScreen('more-middle', t('settings.dataGroup'));
  await scrollDown();
  await captureScreen('more-end', t('settings.accountGroup'));
  await pressRow(t('settings.theme'));
  await captureScreen('more-theme', t('settings.themes.dark'));

  await page.goto('/profile');
  await captureScreen('more-profile', t('settings.nameHint'));
  await page.goto('/delete-account');
  await captureScreen('more-delete-account-blocked', t('settings.deletion.blockedReason'));
  await page.goto('/sync-status');
  await captureScreen('more-sync-status', t('settings.syncMessages.synced'));
  await setConnected(false);
  await captureScreen('more-sync-status-offline', t('settings.syncMessages.offline'));
}

export async function capturePermissions({ staff, openPhone }: SceneContext) {
  const { t, page, captureScreen, pressRow } = await openPhone(staff, '/more');
  await captureScreen('more-staff', t('settings.shortcuts.archive'));
  await page.evaluate(() => {
    fakeServices.fakePlatform.permissionStatuses.notifications = 'denied';
  });
  await pressRow(t('settings.permissions'));
  await captureScreen('more-permissions', t('settings.permissionStatuses.denied'));
}

export async function captureAccountDeletion({ server, openPhone }: SceneContext) {
  const { t, captureScreen, pressControl } = await openPhone(
    await createOwner(server),
    '/delete-account',
  );
  await captureScreen('more-delete-account', t('settings.deletion.outcomes.deleted'));
  await pressControl(t('settings.deletion.submit'));
  await captureScreen('more-delete-account-confirmation', t('settings.deletion.confirmTitle'));
  await pressControl(t('common.delete'));
  await captureScreen('more-delete-account-done', t('settings.deletion.done'));
}
