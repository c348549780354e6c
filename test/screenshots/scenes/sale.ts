import { createAccessory } from '../../support/accessory-factories';
import { createOwner, createStoreFor } from '../../support/api-users';
import { collectPayment, sellOnCredit } from '../../support/deal-factories';
import { createCustomer, createImei, purchaseDevice, sellDevice } from '../../support/factories';
import { createRejectedSale } from '../../support/rejected-sale';
import { LONG_PERSON_NAME, LONG_PRODUCT_NAME } from '../extreme-values';
import type { SceneContext } from '../scene';

async function createStockedStore({ server, isExtreme }: SceneContext) {
  const owner = await createOwner(server);
  await createCustomer(owner, {
    fullName: isExtreme ? LONG_PERSON_NAME : 'Elif Şahin',
    phone: '0500 000 00 42',
  });
  await createAccessory(owner, { name: 'Silikon kılıf' });
  const fields = {
    modelText: isExtreme ? LONG_PRODUCT_NAME : 'iPhone 15',
    colour: 'pink',
    storageGb: 128,
    listPriceKurus: isExtreme ? 1_000_000_000 : 4_200_000,
  };
  return { owner, device: await purchaseDevice(owner, { priceKurus: 3_500_000, device: fields }) };
}

export async function captureSale(context: SceneContext) {
  const { owner } = await createStockedStore(context);
  const { t, captureScreen, fillField, pressControl, pressRow } = await context.openPhone(
    owner,
    '/devices/sell',
  );
  await captureScreen('sale-choose-device', '…');
  await pressRow('…');
  await captureScreen('sale', t('sales.addTradeIn'));

  await pressControl(t('sales.addTradeIn'));
  await fillField('IMEI', createImei());
  await pressControl(t('identify.actions.purchase'));
  await pressRow(t('catalog.chooseModel'));
  await fillField(t('catalog.searchPlaceholder'), 'Model X');
  await pressRow(t('catalog.useTypedModel', { modelText: 'Model X' }));
  await fillField(t('sales.tradeInValue'), '18000');
  await captureScreen('sale-trade-in', t('sales.tradeInValue'));
  await pressControl(/₺18/);

  await pressControl(t('sales.addAccessory'));
  await pressRow('Silikon kılıf');
  await captureScreen('sale-accessory', t('sales.addToSale'));
  await pressControl(t('sales.gift'), 'radio');
  await pressControl(t('sales.addToSale'));
  await captureScreen('sale-extras', t('sales.gift'));

  await pressControl(t('sales.splitPayment'));
  await fillField(t('cash.methods.cash'), '10000');
  await fillField(t('cash.methods.card'), '9000');
  await pressControl(/^Sell |^Sat · /);
  await captureScreen('sale-split-invalid', t('errors.CUSTOMER_REQUIRED'));
  await pressControl(t('sales.remainderOnCredit'), 'switch');
  await pressRow(t('customers.choose.buyer'));
  await pressRow('0500');
  await pressControl(/^Sell |^Sat · /);
  await captureScreen('sale-result', t('sales.saved'));
}

export async function captureSavedSale({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const sale = await sellOnCredit(owner, '2027-03-01');
  await collectPayment(owner, sale, 100_000);
  const { t, page, captureScreen, fillField, pressControl, waitForText } = await openPhone(
    owner,
    `/transactions/${sale.saleId}`,
  );
  await captureScreen('sale-saved', t('receivables.stillOwed'));
  await pressControl(t('common.correct'));
  await fillField(t('sales.price'), '14000');
  await captureScreen('sale-correct', t('transactions.correct'));
  await pressControl(t('common.saveChanges'));
  await pressControl(t('sales.takeReturn'));
  await captureScreen('sale-return', t('sales.cancelledCredit'));
  await pressControl(/^Refund ₺|iade et$/);
  await waitForText(t('sales.returnedNotice'));
  await page.goto('/audit-log');
  await captureScreen('audit-log', '→');
  await page.goto('/receivables');
  await captureScreen('receivables-empty', t('receivables.emptyTitle'));
}

export async function captureReceivables({ owner, openPhone }: SceneContext) {
  const { t, captureScreen, pressRow } = await openPhone(owner, '/receivables');
  await captureScreen('receivables', t('receivables.balance'));
  await pressRow(/overdue|gecikti/);
  await captureScreen('receivables-collect', t('receivables.stillOwed'));
}

export async function captureConflict(context: SceneContext) {
  const { owner, device } = await createStockedStore(context);
  const { t, captureScreen, pressControl, setConnected, waitForText } = await context.openPhone(
    owner,
    `/devices/${device.deviceId}/sell`,
  );
  await waitForText(t('sales.price'));
  await setConnected(false);
  await pressControl(/^Sell |^Sat · /);
  await waitForText(t('sales.saved'));
  await sellDevice(owner, device);
  await setConnected(true);
  await captureScreen('sale-rejected', t('transactions.rejectedTitle'));
  await pressControl(t('transactions.seeReason'));
  await captureScreen('needs-attention', t('errors.DEVICE_NOT_IN_STOCK'));
  await pressControl(t('sync.dismiss'));
  await waitForText(t('sync.dismissTitle'));
  await pressControl(t('sync.dismiss'));
  await captureScreen('needs-attention-empty', t('sync.attentionEmptyTitle'));
}

export async function captureResubmittedSale({ server, openPhone }: SceneContext) {
  const { owner, staff, saleId } = await createRejectedSale(server);
  await sellDevice(staff, await purchaseDevice(owner), { saleId });
  const { t, captureScreen } = await openPhone(owner, '/needs-attention');
  await captureScreen('needs-attention-resubmitted', t('sync.resubmitted'));
}

export async function captureStockActions(context: SceneContext) {
  const { owner, device } = await createStockedStore(context);
  await createStoreFor(owner, { name: 'Çarşı Şubesi' });
  const { t, page, captureScreen, fillField, pressControl, pressRow, scrollDown } =
    await context.openPhone(owner, `/devices/${device.deviceId}/write-off`);
  await captureScreen('device-write-off', t('stock.reason'));
  await page.goto(`/devices/${device.deviceId}`);
  await pressControl(t('common.moreActions'));
  await pressRow(t('stock.addRepair'));
  await fillField(t('stock.repairCost'), '1500');
  await fillField(t('common.note'), 'Batarya');
  await captureScreen('device-repair', t('stock.repairNotice'));
  await pressControl(/₺1/);
  await captureScreen('device-repaired', t('stock.afterRepairs'));
  await pressControl(t('common.moreActions'));
  await pressRow(t('stock.transfer'));
  await captureScreen('device-transfer', t('stock.destination'));
  await pressControl(t('stock.transferDevice'));
  await pressRow(t('stock.transferredTo'));
  await scrollDown();
  await captureScreen('device-transferred', t('stock.earlierHistory'));
}
