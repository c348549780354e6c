import { createAccessory, moveAccessory } from '../../support/accessory-factories';
import { createOwner } from '../../support/api-users';
import type { SceneContext } from '../scene';

const DEMO_CABLE_NAME = 'USB-C kablo 1 m';
const EXTREME_FIELDS = {
  name: 'MagSafe uyumlu, kamera korumalı, darbeye dayanıklı iPhone 15 Pro Max şeffaf silikon kılıf',
  sku: 'KLF-IP15PM-MAGSAFE-SEFFAF-2026-000000001',
  salePriceKurus: 999_999_999,
  costPriceKurus: 888_888_888,
  openingQuantity: 99_999,
  lowStockThreshold: 99_999,
};

export async function captureAccessories({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, pressControl, pressRow } = await openPhone(owner, '/accessories');
  await captureScreen('accessories', DEMO_CABLE_NAME);
  await pressRow(DEMO_CABLE_NAME);
  await captureScreen('accessory', t('accessories.history'));
  await pressControl(t('accessories.kinds.in'));
  await captureScreen('accessory-goods-in', t('common.note'));
}

export async function captureAccessorySale({ staff, openPhone }: SceneContext) {
  const { t, captureScreen, fillField, pressControl, pressRow } = await openPhone(staff);
  await pressControl(t('home.accessory'));
  await captureScreen('accessory-sell', DEMO_CABLE_NAME);
  await pressRow(DEMO_CABLE_NAME);
  await captureScreen('accessory-sale', t('accessories.unitPrice'));
  await fillField(t('accessories.quantity'), '300');
  await pressControl(/₺75/);
  await captureScreen('accessory-sale-no-stock', t('errors.INSUFFICIENT_STOCK'));
}

export async function captureNewAccessory({ server, openPhone }: SceneContext) {
  const { t, captureScreen, fillField, pressControl, scanCode, waitForText } = await openPhone(
    await createOwner(server),
    '/accessories',
  );
  await captureScreen('accessories-empty', t('accessories.emptyTitle'));
  await pressControl(t('scanner.scanBarcode'));
  await scanCode('2000000000015');
  await captureScreen('accessories-unknown-barcode', t('accessories.unknownBarcodeMessage'));
  await pressControl(t('accessories.add'));
  await fillField(t('accessories.name'), 'Kablosuz şarj standı');
  await fillField(t('accessories.salePrice'), '650');
  await captureScreen('accessory-new', t('accessories.prices'));
  await pressControl(t('accessories.save'));
  await waitForText(t('accessories.stockLevels.out'));

  await pressControl(t('common.clear'));
  await pressControl(t('scanner.scanBarcode'));
  await scanCode('2000000000015');
  await captureScreen('accessory-no-movements', t('accessories.noMovementsTitle'));
  await pressControl(t('common.moreActions'));
  await pressControl(t('accessories.edit'));
  await fillField(t('accessories.salePrice'), '700');
  await captureScreen('accessory-edit', t('accessories.prices'));
  await pressControl(t('common.saveChanges'));
  await waitForText('₺700');
  await pressControl(t('common.moreActions'));
  await pressControl(t('accessories.delete'));
  await captureScreen('accessory-delete', t('accessories.deleteTitle'));
}

export async function captureAccessoryMovements({ server, isExtreme, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const fields = isExtreme ? EXTREME_FIELDS : { costPriceKurus: 8500 };
  const accessoryId = await createAccessory(owner, fields);
  await moveAccessory(owner, accessoryId, { quantity: 2, paymentMethod: 'card' });
  const { t, captureScreen, fillField, pressControl, pressRow, setConnected } = await openPhone(
    owner,
    `/accessories/${accessoryId}`,
  );
  await pressRow(t('cash.methods.card'));
  await captureScreen('accessory-movement', t('accessories.stockChange'));
  await pressControl(t('common.correct'));
  await pressControl(t('accessories.increase'));
  await captureScreen('accessory-movement-correct', t('common.saveChanges'));
  await pressControl(t('common.saveChanges'));
  await pressControl(t('common.delete'));
  await captureScreen('accessory-movement-delete', t('accessories.deleteMovementTitle'));
  await pressControl(t('common.delete'));

  await pressControl(t('accessories.kinds.gift'));
  await captureScreen('accessory-gift', t('accessories.giftNotice'));
  await pressControl(t('accessories.submit.gift'));
  await pressControl(t('accessories.kinds.correction'));
  await pressControl(t('accessories.decrease'));
  await pressControl(t('accessories.submit.correction'));
  await captureScreen('accessory-correction', t('accessories.reasonRequired'));
  await setConnected(false);
  await fillField(t('common.note'), 'Kutudan hasarlı çıktı');
  await pressControl(t('accessories.submit.correction'));
  await captureScreen('accessory-pending', t('accessories.margin'));
}
