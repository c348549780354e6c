import { createOwner } from '../../support/api-users';
import { startCount } from '../../support/count-factories';
import { addStaff } from '../../support/members';
import { getNewestDevice } from '../demo-records';
import type { SceneContext } from '../scene';

export async function captureCount({ owner, openPhone }: SceneContext) {
  const { t, page, captureScreen, fillField, pressControl, pressRow, scanCode, setConnected } =
    await openPhone(owner, '/scan');
  const { items } = await owner.runQuery('devices.list', { status: 'in_stock', limit: 14 });
  const newestDevice = await getNewestDevice(owner);
  await captureScreen('scan', t('counts.earlierCounts'));

  // The phone stays offline, so the demo store never gets an active count.
  await setConnected(false);
  await pressControl(t('counts.start'));
  await captureScreen('count', t('counts.hint'));
  for (const { imei, serial } of items.toReversed()) {
    await scanCode(imei ?? serial ?? '');
  }
  await captureScreen('count-counted', t('counts.undo'));
  await scanCode(`https://example.com/d/${newestDevice.labelCode}`);
  await captureScreen('count-duplicate', t('counts.results.duplicate'));
  await scanCode((await getNewestDevice(owner, 'sold')).imei ?? '');
  await captureScreen('count-sold', t('counts.results.sold_found'));
  await scanCode('https://example.com/menu');
  await captureScreen('count-unknown', t('counts.results.unknown'));

  await pressControl(t('counts.typeCode'));
  await fillField(t('counts.codeLabel'), '350000007390412');
  await pressControl(t('counts.addCode'));
  await captureScreen('count-typed-invalid', t('counts.codeInvalid'));
  await pressControl(t('common.close'));
  await pressRow(t('counts.remaining', { value: '' }).trim());
  await captureScreen('count-remaining', t('counts.remainingTitle'));
  await pressControl(t('common.close'));

  await pressControl(t('counts.finish'));
  await captureScreen('count-finish', t('counts.finishTitle'));
  await pressControl(t('counts.keepCounting'));
  await pressControl(t('counts.pause'));
  await page.waitForURL('**/scan');
  await captureScreen('scan-paused', t('counts.paused'));
}

export async function captureCountReport({ owner, openPhone }: SceneContext) {
  const [latestCount, completeCount] = (await owner.runQuery('counts.list', {})).items;
  const { t, page, captureScreen, pressControl, pressRow } = await openPhone(
    owner,
    `/counts/${latestCount.id}/report`,
  );
  await captureScreen('count-report', t('counts.export.title'));
  const sectionTexts = [
    ['counted', '×2'],
    ['sold_found', t('devices.statuses.sold')],
    ['unknown', 'KRG'],
  ] as const;
  for (const [section, expectedText] of sectionTexts) {
    await pressControl(new RegExp(`^${t(`counts.sections.${section}`)}:`), 'tab');
    await captureScreen(`count-report-${section}`, expectedText);
  }

  await pressControl(t('counts.export.title'));
  await captureScreen('count-report-export', t('counts.export.pdfDescription'));
  const download = page.waitForEvent('download');
  await pressRow(t('counts.export.spreadsheet'));
  await download;

  await pressControl(new RegExp(`^${t('counts.sections.not_counted')}:`), 'tab');
  await pressRow(t('counts.deviceActions', { name: '' }).trim());
  await captureScreen('count-report-device-menu', t('counts.writeOffDescription'));

  await page.goto(`/counts/${completeCount.id}/report`);
  await pressControl(`${t('counts.sections.not_counted')}: 0`, 'tab');
  await captureScreen('count-report-complete', t('counts.emptyTitles.not_counted'));
}

export async function captureCountWithoutCamera({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const { t, page, captureScreen, pressControl } = await openPhone(
    await addStaff(server, owner),
    '/scan',
  );
  await captureScreen('scan-empty-staff', t('counts.cannotStart'));

  const countId = await startCount(owner);
  for (const status of ['undetermined', 'blocked', 'denied'] as const) {
    await page.evaluate((value) => {
      fakeServices.fakePlatform.permissionStatuses.camera = value;
      document.dispatchEvent(new Event('visibilitychange'));
    }, status);
    await captureScreen(`scan-camera-${status}`, t('counts.inProgress'));
  }
  await pressControl(t('counts.resume'));
  await captureScreen('count-camera-denied', t('counts.pause'));

  await owner.runMutation('counts.cancel', { countId });
  await captureScreen('count-cancelled', t('counts.cancelledMessage'));
}
