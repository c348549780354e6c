import { createOwner } from '../../support/api-users';
import type { SceneContext } from '../scene';

export async function captureHome({ owner, openPhone }: SceneContext) {
  const { t, page, captureScreen, pressControl, pressRow } = await openPhone(owner);

  // The previous period's totals stay on screen until the next ones have loaded.
  async function selectPeriod(kind: 'day' | 'week' | 'custom') {
    const previousLabel = await page.getByText(t('home.netCash')).innerText();
    await pressControl(t(`common.periods.${kind}`), 'radio');
    await page.getByText(previousLabel, { exact: true }).waitFor({ state: 'hidden' });
  }

  await captureScreen('home-month', t('home.recentCash'));
  await selectPeriod('week');
  await captureScreen('home-week', t('home.netCash'));
  await selectPeriod('day');
  await captureScreen('home-today', t('home.netCash'));
  await selectPeriod('custom');
  await captureScreen('home-custom', t('common.firstDay'));
  await pressRow(t('common.firstDay'));
  await captureScreen('home-date-picker', t('common.firstDay'));
}

export async function captureEmptyHome({ server, openPhone }: SceneContext) {
  const { t, page, captureScreen } = await openPhone(await createOwner(server));
  await captureScreen('home-empty', t('devices.addFirst'));
  await page.goto('/unknown');
  await captureScreen('home-unknown-link', t('common.notFoundTitle'));
}

export async function captureStaffHome({ staff, openPhone }: SceneContext) {
  const { t, captureScreen } = await openPhone(staff);
  await captureScreen('home-staff', t('home.recentStock'));
}

export async function captureAllStores({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, pressControl, pressRow, scrollDown } = await openPhone(owner);
  await pressRow('İletişim');
  await captureScreen('home-store-switcher', t('stores.all'));
  await pressRow(t('stores.all'));
  await captureScreen('home-all-stores', 'Bursa');
  await scrollDown();
  await captureScreen('home-all-stores-end', t('home.netCashByStore'));
  await pressControl(t('home.sell'));
  await captureScreen('home-all-stores-action', t('home.chooseStore', { action: t('home.sell') }));
}
