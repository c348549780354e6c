import { createOwner } from '../../support/api-users';
import { buildPurchase, createCustomer, purchaseDevice, sellDevice } from '../../support/factories';
import type { SceneContext } from '../scene';

export async function capturePaperwork({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner);
  const device = await purchaseDevice(owner, { customerId });
  const { saleId } = await sellDevice(owner, device, {
    customerId,
    tradeIn: buildPurchase({ priceKurus: 450_000, device: { modelText: 'iPhone 11' } }),
    payments: [{ paymentMethod: 'card', amountKurus: 1_000_000 }],
  });
  const { t, page, captureScreen, pressControl, pressRow } = await openPhone(
    owner,
    `/transactions/${saleId}/result`,
  );
  await captureScreen('paperwork-sale-result', t('paperwork.titles.tradeInAgreement'));
  await page.goto(`/devices/${device.deviceId}`);
  await pressControl(t('common.moreActions'));
  await captureScreen('paperwork-device-menu', t('paperwork.titles.deviceHistory'));
  await pressRow(t('paperwork.titles.deviceHistory'));
  await captureScreen('paperwork-print-or-share', t('paperwork.share'));
}
