import { randomUUID } from 'node:crypto';
import { createOwner, createStoreFor } from '@phone-shop/test/api-users';
import {
  attachDocument,
  createUploadedDocument,
  downloadFile,
  publishPhoto,
} from '@phone-shop/test/documents-factories';
import { getDashboardSummary, getDevice, purchaseDevice } from '@phone-shop/test/factories';
import { createTestServer } from '@phone-shop/test/test-server';
import { describe, expect, it, vi } from 'vitest';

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

describe('documents', () => {
  async function createStoresWithPhoto() {
    const stores = await createTwoStores();
    const { server, source, device } = stores;
    const photoId = await createUploadedDocument(server, source, {
      transactionId: device.purchaseId,
    });
    return { ...stores, photoId };
  }

  async function listDocuments(store, { deviceId }) {
    return (await store.runQuery('documents.list', { deviceId })).items;
  }

  it.each(['file', 'thumbnail'] as const)(
    "copies a photo's %s to the destination",
    async (variant) => {
      const { server, source, destination, device, photoId } = await createStoresWithPhoto();

      const arrival = await transferDevice(source, destination, device);

      const [copy] = await listDocuments(destination, arrival);
      const copyResponse = await downloadFile(server, destination, copy.id, variant);
      const sourceResponse = await downloadFile(server, source, photoId, variant);
      expect(await copyResponse.arrayBuffer()).toStrictEqual(await sourceResponse.arrayBuffer());
    },
  );

  it('keeps a private photo private', async () => {
    const { source, destination, device } = await createStoresWithPhoto();

    const arrival = await transferDevice(source, destination, device);

    expect(await listDocuments(destination, arrival)).toMatchObject([{ isPublic: false }]);
  });

  it('keeps a public photo public', async () => {
    const { source, destination, device, photoId } = await createStoresWithPhoto();
    await publishPhoto(source, photoId, device.purchaseId);

    const arrival = await transferDevice(source, destination, device);

    expect(await listDocuments(destination, arrival)).toMatchObject([{ isPublic: true }]);
  });

  it.each(['id', 'invoice', 'warranty', 'other'] as const)(
    'does not copy the type %s',
    async (type) => {
      const { server, source, destination, device } = await createTwoStores();
      await createUploadedDocument(server, source, { type, deviceId: device.deviceId });

      const arrival = await transferDevice(source, destination, device);

      expect(await listDocuments(destination, arrival)).toEqual([]);
    },
  );

  it('does not copy a deleted photo', async () => {
    const { source, destination, device, photoId } = await createStoresWithPhoto();
    await source.runMutation('documents.delete', { documentId: photoId });

    const arrival = await transferDevice(source, destination, device);

    expect(await listDocuments(destination, arrival)).toEqual([]);
  });

  it('does not copy a photo that is not uploaded yet', async () => {
    const { source, destination, device } = await createTwoStores();
    await attachDocument(source, { deviceId: device.deviceId });

    const arrival = await transferDevice(source, destination, device);

    expect(await listDocuments(destination, arrival)).toEqual([]);
  });

  it('does not copy a photo whose file is missing from the storage', async () => {
    const { server, source, destination, device } = await createStoresWithPhoto();
    await server.context.fileStorage.deleteDirectory(source.storeId);

    const arrival = await transferDevice(source, destination, device);

    expect(await listDocuments(destination, arrival)).toEqual([]);
  });

  it('does not duplicate a photo when the device is transferred back', async () => {
    const { source, destination, device, photoId } = await createStoresWithPhoto();
    const arrival = await transferDevice(source, destination, device);

    await transferDevice(destination, source, arrival);

    expect(await listDocuments(source, device)).toMatchObject([{ id: photoId }]);
  });

  it('rolls the transfer back if the storage is unavailable', async () => {
    const { server, source, destination, device } = await createStoresWithPhoto();
    vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await Promise.allSettled([transferDevice(source, destination, device)]);

    expect(await getDevice(source, device)).toMatchObject({ status: 'in_stock' });
  });
});
