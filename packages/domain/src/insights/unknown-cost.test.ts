import { returnDevice } from '@phone-shop/test/deal-factories';
import { ALL_TIME, purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import {
  createStoreWithUnknownCost,
  getProfitSummary,
  writeOffDevice,
} from '@phone-shop/test/insights-factories';
import { expect, it } from 'vitest';

it('reports a sale without a cost apart from the sales that have one', async () => {
  const { store, device } = await createStoreWithUnknownCost();
  await sellDevice(store, await purchaseDevice(store));

  await sellDevice(store, device, { priceKurus: 900_000 });

  expect(await getProfitSummary(store)).toMatchObject({
    profitKurus: 250_000,
    unknownCostLines: [{ line: 'deviceSales', quantity: 1, revenueKurus: 900_000 }],
  });
});

it('subtracts nothing for the return of a sale without a cost', async () => {
  const { store, device } = await createStoreWithUnknownCost();

  await returnDevice(store, await sellDevice(store, device), 1_450_000);

  expect((await getProfitSummary(store)).lines).toEqual([]);
});

it('reports a write-off without a cost', async () => {
  const { store, device } = await createStoreWithUnknownCost();

  await writeOffDevice(store, device);

  expect((await getProfitSummary(store)).unknownCostLines).toEqual([
    { line: 'writeOffs', quantity: 1, revenueKurus: 0 },
  ]);
});

it('expects no margin from a stocked device without a cost', async () => {
  const { store } = await createStoreWithUnknownCost();

  expect(await store.runQuery('insights.getStock', { today: '2026-03-01' })).toMatchObject({
    listPriceKurus: 1_500_000,
    expectedMarginKurus: 0,
    unknownCostCount: 1,
  });
});

it('does not rank a model without a cost by profit', async () => {
  const { store, device } = await createStoreWithUnknownCost();

  await sellDevice(store, device);

  expect((await store.runQuery('insights.getBestModels', { period: ALL_TIME })).byProfit).toEqual(
    [],
  );
});
