import type { FakeServices } from '@phone-shop/fakes';
import { createOwner } from '../../support/api-users';
import { purchaseDevice } from '../../support/factories';
import { getNewestDevice } from '../demo-records';
import type { SceneContext, ScenePhone } from '../scene';

async function configureFakePrinting(
  { page }: ScenePhone,
  changes: Partial<FakeServices['fakePrinting']>,
) {
  await page.evaluate((values) => void Object.assign(fakeServices.fakePrinting, values), changes);
}

/** Saves a discovered printer and returns to the current screen. */
async function choosePrinter({ t, page, pressControl, pressRow, waitForText }: ScenePhone) {
  await pressControl(t('printers.choose'));
  await pressRow('Zebra');
  await pressControl(t('printers.save'));
  await waitForText(t('printers.printTest'));
  await page.goBack();
}

export async function captureLabel({ owner, openPhone }: SceneContext) {
  const phone = await openPhone(owner, `/devices/${(await getNewestDevice(owner)).id}/label`);
  const { t, captureScreen, pressControl, pressRow } = phone;
  await choosePrinter(phone);
  await captureScreen('label', t('labels.previewCaption'));
  await pressRow(t('printers.labelSize'));
  await captureScreen('label-sizes', '80 × 50');
  await pressRow('50 × 25');
  await configureFakePrinting(phone, { maxJobCount: 0 });
  await pressControl(t('labels.print'));
  await captureScreen('label-unreachable', '192.0.2.41');
}

export async function captureLabelWithoutPrice({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const { deviceId } = await purchaseDevice(owner, { device: { storageGb: 128 } });
  const { t, captureScreen, pressControl } = await openPhone(owner, `/devices/${deviceId}/label`);
  await captureScreen('label-no-price', t('labels.noPriceNotice'));
  await pressControl(t('labels.shareImage'));
  await captureScreen('label-publish', t('labels.notNow'));
}

export async function captureLabelBatch({ owner, openPhone }: SceneContext) {
  const phone = await openPhone(owner, '/labels');
  const { t, page, captureScreen, pressControl } = phone;
  await choosePrinter(phone);
  await pressControl(t('labels.selectAll'));
  await page.getByRole('checkbox', { checked: true }).nth(1).click();
  await captureScreen('labels', t('labels.clearSelection'));
  await pressControl(/^(Print \d+ labels|\d+ etiket yazdır)$/);
  await page.waitForFunction(() => fakeServices.fakePrinting.receivedJobs.length >= 8);
  await configureFakePrinting(phone, { latencyMs: 60_000 });
  await captureScreen('labels-progress', t('labels.sending'));
}

export async function captureEmptyLabelBatch({ server, openPhone }: SceneContext) {
  const { t, captureScreen } = await openPhone(await createOwner(server), '/labels');
  await captureScreen('labels-empty', t('devices.emptyStockTitle'));
}

export async function capturePrinters({ server, openPhone }: SceneContext) {
  const { t, captureScreen, pressControl, pressRow } = await openPhone(
    await createOwner(server),
    '/printers',
  );
  await captureScreen('printers-searching', 'TSC TE210');
  await pressRow('TSC TE210');
  await captureScreen('printer-form', t('printers.save'));
  await pressControl(t('printers.save'));
  await captureScreen('printers', t('printers.printTest'));
}

export async function captureDiscoveryFailures({ owner, openPhone }: SceneContext) {
  const phone = await openPhone(owner, '/labels');
  const { t, captureScreen, pressControl, waitForText } = phone;
  await waitForText(t('printers.choose'));
  await configureFakePrinting(phone, { isLocalNetworkDenied: true });
  await pressControl(t('printers.choose'));
  await captureScreen('printers-denied', t('printers.deniedTitle'));
  await configureFakePrinting(phone, { isLocalNetworkDenied: false, advertisedPrinters: [] });
  await pressControl(t('printers.searchAgain'));
  await captureScreen('printers-none-found', t('printers.noneFoundTitle'));
}
