import { createImei } from '../../support/factories';
import { getNewestDevice } from '../demo-records';
import { LONG_PRODUCT_NAME } from '../extreme-values';
import type { SceneContext } from '../scene';

export async function captureIdentify({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, fillField } = await openPhone(owner, '/devices/identify');
  await captureScreen('identify', t('identify.hints.imei'));
  await fillField('IMEI', '350000007390412');
  await captureScreen('identify-invalid', t('validation.imei'));
  await fillField('IMEI', createImei());
  await captureScreen('identify-unknown', t('identify.results.purchase'));
  await fillField('IMEI', (await getNewestDevice(owner)).imei ?? '');
  await captureScreen('identify-in-stock', t('identify.results.sale'));
  await fillField('IMEI', (await getNewestDevice(owner, 'sold')).imei ?? '');
  await captureScreen('identify-sold', t('identify.results.repurchase'));
}

export async function capturePurchase({ owner, openPhone, isExtreme }: SceneContext) {
  const { t, captureScreen, fillField, pressControl, pressRow, scrollDown, setConnected } =
    await openPhone(owner, `/devices/purchase?imei=${createImei()}`);
  const modelText = isExtreme ? LONG_PRODUCT_NAME : 'Pixel 8';
  await pressControl(t('purchases.save'));
  await captureScreen('purchase-invalid', t('validation.model'));

  await pressRow(t('catalog.chooseModel'));
  await fillField(t('catalog.searchPlaceholder'), modelText);
  await pressRow(t('catalog.useTypedModel', { modelText }));
  await fillField(t('purchases.price'), isExtreme ? '9999999,99' : '9000');
  await pressControl('128 GB', 'radio');
  await pressRow(t('devices.fields.colour'));
  await captureScreen('purchase-colour', t('devices.otherColour'));
  await pressControl(/Green|Yeşil/, 'radio');
  await scrollDown(-10_000);
  await captureScreen('purchase', t('purchases.price'));
  await pressRow(t('devices.fields.warrantyEnd'));
  await captureScreen('purchase-warranty', t('common.pickDate'));
  await pressRow(t('common.months', { count: 6 }));

  await pressRow(t('customers.choose.seller'));
  await captureScreen('purchase-seller', '0500');
  await pressRow('0500');
  await scrollDown();
  await captureScreen('purchase-end', t('devices.moreDetails'));

  await setConnected(false);
  await pressControl(/₺9/);
  await captureScreen('purchase-result', t('purchases.saved'));
}
