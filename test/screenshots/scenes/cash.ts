import { createOwner } from '../../support/api-users';
import type { SceneContext } from '../scene';

export async function captureCash({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, fillField, pressControl, pressRow, setConnected } = await openPhone(
    owner,
    '/cash',
  );
  await captureScreen('cash', t('cash.methods.transfer'));
  await setConnected(false);
  await pressControl(t('cash.newEntry'));
  await pressControl(t('cash.categories.repair'), 'radio');
  await fillField(t('cash.amount'), '1250');
  await fillField(t('common.note'), 'Şarj soketi');
  await captureScreen('cash-new', t('cash.directions.out'));
  await pressControl(/₺1/);
  await captureScreen('cash-pending', t('sync.pending'));

  await pressRow('Şarj soketi');
  await captureScreen('cash-movement', t('common.recordedBy'));
  await pressControl(t('common.delete'));
  await captureScreen('cash-delete', t('cash.deleteTitle'));
  await pressControl(t('common.cancel'));
  await pressControl(t('common.correct'));
  await fillField(t('cash.amount'), '1350');
  await captureScreen('cash-correct', t('cash.correctEntry'));
  await pressControl(/₺1/);
  await captureScreen('cash-corrected', t('cash.net'));
}

export async function captureEmptyCash({ server, openPhone }: SceneContext) {
  const { t, captureScreen } = await openPhone(await createOwner(server), '/cash');
  await captureScreen('cash-empty', t('cash.emptyTitle'));
}

export async function captureStaffCash({ staff, openPhone }: SceneContext) {
  const { t, captureScreen } = await openPhone(staff, '/cash');
  await captureScreen('cash-no-permission', t('errors.FORBIDDEN'));
}
