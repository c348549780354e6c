import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOwner, createStoreFor } from '../support/api-users';
import { getDevice, purchaseDevice, sellDevice } from '../support/factories';
import { getProfitKurus } from '../support/insights-factories';
import { createTestServer } from '../support/test-server';

async function createTransfer() {
  const source = await createOwner(await createTestServer());
  const destination = await createStoreFor(source);
  const device = await purchaseDevice(source, { priceKurus: 1_200_000 });
  const arrival = await source.api.devices.transfer.mutate({
    storeId: source.storeId,
    destinationStoreId: destination.storeId,
    transferId: randomUUID(),
    deviceId: device.deviceId,
    expectedPurchaseId: device.purchaseId,
  });
  const { id, purchaseId } = await getDevice(destination, arrival);
  return { source, destination, device: { deviceId: id, purchaseId } };
}

it("changes neither store's profit with a transfer", async () => {
  const { source, destination } = await createTransfer();

  expect([await getProfitKurus(source), await getProfitKurus(destination)]).toEqual([0, 0]);
});

it('gives the margin of a transferred device to the store that sells it', async () => {
  const { source, destination, device } = await createTransfer();

  await sellDevice(destination, device, { priceKurus: 1_450_000 });

  expect([await getProfitKurus(source), await getProfitKurus(destination)]).toEqual([0, 250_000]);
});
