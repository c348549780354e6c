import { randomUUID } from 'node:crypto';
import { createOwner, createStoreFor } from '@phone-shop/test/api-users';
import { getDashboardSummary, getDevice, purchaseDevice } from '@phone-shop/test/factories';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

async function createTwoStores() {
  const server = await createTestServer();
  const source = await createOwner(server);
  return {
    server,
    source,
    destination: await createStoreFor(source),
    device: await purchaseDevice(source, { priceKurus: 1_200_000 }),
  };
}

async function transferDevice(source, destination, device, transferId = randomUUID()) {
  const { id, purchaseId } = await getDevice(source, device);
  return source.api.devices.transfer.mutate({
    storeId: source.storeId,
    destinationStoreId: destination.storeId,
    transferId,
    deviceId: id,
    expectedPurchaseId: purchaseId,
  });
}

it('keeps the label and the cost, and links the earlier history', async () => {
  const { source, destination, device } = await createTwoStores();

  const arrival = await transferDevice(source, destination, device);

  expect(await getDevice(destination, arrival)).toMatchObject({
    status: 'in_stock',
    labelCode: device.labelCode,
    costKurus: 1_200_000,
    history: [
      { kind: 'transfer_in', relatedStoreId: source.storeId, relatedDeviceId: device.deviceId },
    ],
  });
});

it('records no revenue, purchase or cash', async () => {
  const { source, destination, device } = await createTwoStores();

  await transferDevice(source, destination, device);

  expect(await getDashboardSummary(source)).toMatchObject({ saleCount: 0, incomeKurus: 0 });
  expect(await getDashboardSummary(destination)).toMatchObject({
    purchaseCount: 0,
    expenseKurus: 0,
  });
});

it('reuses the original device when it is transferred back', async () => {
  const { source, destination, device } = await createTwoStores();
  const arrival = await transferDevice(source, destination, device);

  expect(await transferDevice(destination, source, arrival)).toEqual({ deviceId: device.deviceId });
});

it('returns the first result for a repeated transferId', async () => {
  const { source, destination, device } = await createTwoStores();
  const transferId = randomUUID();
  const arrival = await transferDevice(source, destination, device, transferId);

  expect(await transferDevice(source, destination, device, transferId)).toEqual(arrival);
});

it('completes concurrent transfers in opposite directions', async () => {
  const { source, destination, device } = await createTwoStores();
  const otherDevice = await purchaseDevice(destination);

  const results = await Promise.allSettled([
    transferDevice(source, destination, device),
    transferDevice(destination, source, otherDevice),
  ]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

it('gives a transferred device a new label when its first store buys it again', async () => {
  const { source, destination, device } = await createTwoStores();
  await transferDevice(source, destination, device);

  const { labelCode } = await purchaseDevice(source, {
    deviceId: device.deviceId,
    device: { imei: device.imei },
  });

  expect(await getDevice(source, device)).toMatchObject({ status: 'in_stock', labelCode });
});

it("refuses another owner's store as the destination", async () => {
  const { server, source, device } = await createTwoStores();

  await expect(transferDevice(source, await createOwner(server), device)).rejects.toMatchObject({
    data: { code: 'FORBIDDEN' },
  });
});
