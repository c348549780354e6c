import { createOwner } from '../../support/api-users';
import { getNewestDevice } from '../demo-records';
import type { SceneContext } from '../scene';

export async function captureDeviceList({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, fillField, pressControl, setConnected } = await openPhone(
    owner,
    '/devices',
  );
  await captureScreen('devices', '…');
  await pressControl(t('scanner.scanBarcode'));
  await captureScreen('devices-scanner', t('scanner.deviceHint'));
  await pressControl(t('common.close'));
  await setConnected(false);
  await fillField(t('devices.searchPlaceholder'), 'nokia');
  await captureScreen('devices-no-results', t('common.noResultsTitle'));
}

export async function captureEmptyDeviceList({ server, openPhone }: SceneContext) {
  const { t, captureScreen } = await openPhone(await createOwner(server), '/devices');
  await captureScreen('devices-empty', t('devices.emptyStockTitle'));
}

export async function captureDevice({ owner, openPhone }: SceneContext) {
  const device = await getNewestDevice(owner);
  const { t, page, captureScreen, pressControl, pressRow, scrollDown } = await openPhone(
    owner,
    `/devices/${device.id}`,
  );
  await captureScreen('device', t('devices.history'));
  await scrollDown();
  await captureScreen('device-history', t('devices.history'));
  await pressControl(t('common.moreActions'));
  await captureScreen('device-menu', t('devices.delete'));
  await pressRow(t('devices.edit'));
  await captureScreen('device-edit', t('common.saveChanges'));
  await page.goto(`/devices/${(await getNewestDevice(owner, 'sold')).id}`);
  await captureScreen('device-sold', t('devices.history'));
}

export async function captureStaffDevice({ staff, openPhone }: SceneContext) {
  const { t, captureScreen } = await openPhone(
    staff,
    `/devices/${(await getNewestDevice(staff, 'sold')).id}`,
  );
  await captureScreen('device-staff', t('devices.history'));
}
