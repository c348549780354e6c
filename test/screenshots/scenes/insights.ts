import { createAccessory, moveAccessory } from '../../support/accessory-factories';
import { createOwner } from '../../support/api-users';
import { addCashEntry, purchaseDevice, sellDevice } from '../../support/factories';
import type { SceneContext, ScenePhone } from '../scene';

function scrollToHeading({ page }: ScenePhone, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

export async function captureInsights({ owner, openPhone }: SceneContext) {
  const phone = await openPhone(owner, '/insights');
  const { t, captureScreen, pressControl, pressRow, scrollDown } = phone;
  await captureScreen('insights', t('insights.breakdown'));
  await pressControl(t('common.periods.week'), 'radio');
  await captureScreen('insights-week', t('insights.stockValue'));
  await pressControl(t('common.periods.custom'), 'radio');
  await captureScreen('insights-custom', t('common.firstDay'));
  await scrollToHeading(phone, t('insights.breakdown'));
  await captureScreen('insights-breakdown', t('insights.breakdown'));
  await scrollToHeading(phone, t('insights.bestModels'));
  await captureScreen('insights-models', t('insights.rankingNotes.byProfit'));
  await pressControl(t('insights.rankings.byDaysToSell'), 'radio');
  await scrollDown();
  await captureScreen('insights-stock', t('insights.stockAge'));
  await pressRow(t('insights.dayRange', { range: '30–59' }));
  await captureScreen('insights-stock-age', '…');
}

export async function captureEmptyInsights({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const { t, page, captureScreen } = await openPhone(owner, '/insights');
  await captureScreen('insights-empty', t('insights.emptyTitle'));
  await purchaseDevice(owner);
  await captureScreen('insights-no-sales', t('insights.emptyPeriodTitle'));
  await page.goto('/insights/stock-age/90');
  await captureScreen('insights-stock-age-empty', t('insights.emptyBandTitle'));
}

export async function captureLoss({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  await sellDevice(owner, await purchaseDevice(owner));
  await addCashEntry(owner, { amountKurus: 1_800_000 });
  await moveAccessory(owner, await createAccessory(owner));
  const { t, captureScreen, pressControl } = await openPhone(owner, '/insights');
  await pressControl(t('common.periods.day'), 'radio');
  await captureScreen('insights-loss', t('insights.unknownCost.title'));
}

export async function captureStaffInsights({ staff, openPhone }: SceneContext) {
  const { t, captureScreen } = await openPhone(staff, '/insights');
  await captureScreen('insights-no-permission', t('common.noPermissionMessage'));
}
