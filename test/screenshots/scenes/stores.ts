import { createOwner } from '../../support/api-users';
import { addStaff } from '../../support/members';
import type { SceneContext } from '../scene';

export async function captureStores({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, pressRow } = await openPhone(owner, '/stores');
  await captureScreen('stores', t('stores.current'));
  await pressRow('Bursa');
  await captureScreen('stores-detail', t('stores.switchTo'));
  await pressRow(t('stores.editTitle'));
  await captureScreen('stores-edit', t('common.saveChanges'));
}

export async function captureNewStore({ server, openPhone }: SceneContext) {
  const { t, captureScreen, fillField, pressControl, pressRow } = await openPhone(
    await createOwner(server),
    '/more',
  );
  await pressRow(t('stores.title'));
  await pressControl(t('stores.add'));
  await captureScreen('stores-new', t('stores.newMessage'));
  await fillField(t('stores.name'), 'Kordon İletişim');
  await fillField(t('stores.city'), 'İzmir');
  await fillField(t('stores.phone'), '0500 000 00 03');
  await pressControl(t('stores.create'));
  await captureScreen('stores-created', t('devices.addFirst'));
}

export async function captureLeavingStore({ server, openPhone }: SceneContext) {
  const staff = await addStaff(server, await createOwner(server), ['manageCounts']);
  const { t, captureScreen, pressControl } = await openPhone(staff, `/stores/${staff.storeId}`);
  await captureScreen('stores-detail-staff', t('employees.accessTitle'));
  await pressControl(t('stores.leave'));
  await captureScreen('stores-leave', t('stores.leaveMessage'));
  await pressControl(t('stores.leave'));
  await captureScreen('stores-left', t('stores.onboardingTitle'));
}
