import { completeImei } from '../../../dev/demo/random';
import { createImei } from '../../support/factories';
import { getNewestDevice } from '../demo-records';
import { LONG_PRODUCT_NAME } from '../extreme-values';
import type { SceneContext } from '../scene';

export async function captureRegistryCheck({ owner, openPhone }: SceneContext) {
  const { t, page, captureScreen, pressControl, fillField, scrollDown } = await openPhone(
    owner,
    `/devices/identify?code=${createImei()}`,
  );
  await pressControl(t('registry.title'));
  const registryPage = page.frameLocator('iframe');
  await registryPage.getByRole('combobox').selectOption('KAYIT BULUNAMADI');
  await registryPage.getByRole('button', { name: 'Sorgula' }).click();
  await captureScreen('registry-page', t('registry.imeiCopied'));

  await registryPage.getByRole('button', { name: 'Sonucu kopyala' }).click();
  await pressControl(t('registry.recordResult'));
  await pressControl(t('registry.saveResult'));
  await captureScreen('registry-result-invalid', t('registry.resultRequired'));
  await pressControl(t('registry.statuses.registered'), 'radio');
  await fillField(t('registry.modelText'), 'Galaxy S22 FE');
  await pressControl(t('registry.match'));
  await scrollDown();
  await captureScreen('registry-no-match', t('registry.noMatch'));
  await pressControl(t('registry.pasteResult'));
  await captureScreen('registry-result', 'Samsung Galaxy A54 5G');

  await pressControl(t('registry.saveResult'));
  await captureScreen('registry-identify', t('registry.notices.unregistered'));
  await pressControl(t('identify.actions.purchase'));
  await captureScreen('registry-purchase', 'Samsung Galaxy A54 5G');
}

export async function captureRegistryFailures({ owner, openPhone }: SceneContext) {
  const device = await getNewestDevice(owner);
  const { t, page, captureScreen, pressRow, setConnected } = await openPhone(
    owner,
    `/devices/${device.id}`,
  );
  await captureScreen('registry-device', t('registry.title'));
  await page.evaluate(() => (fakeServices.fakeWebView.isReachable = false));
  await pressRow(t('registry.title'));
  await captureScreen('registry-load-failed', t('registry.loadFailedTitle'));
  await setConnected(false);
  await captureScreen('registry-offline', t('registry.offlineTitle'));
}

export async function captureModelPicker({ owner, openPhone, isExtreme }: SceneContext) {
  const { t, page, captureScreen, pressRow, fillField } = await openPhone(
    owner,
    `/devices/purchase?imei=${createImei()}`,
  );
  await captureScreen('model-chips', t('catalog.chooseModel'));
  await pressRow(t('catalog.chooseModel'));
  await captureScreen('model-picker', t('catalog.sections.recent'));
  await fillField(t('catalog.searchPlaceholder'), 'ayfon 15');
  await captureScreen('model-search', 'iPhone 15 Plus');
  await fillField(t('catalog.searchPlaceholder'), isExtreme ? LONG_PRODUCT_NAME : 'Pixel 8');
  await captureScreen('model-typed', t('catalog.sections.typed'));

  await page.goto(`/devices/purchase?imei=${completeImei('35000018000001')}`);
  await captureScreen('model-suggested', t('catalog.suggestedFromImei'));
}
