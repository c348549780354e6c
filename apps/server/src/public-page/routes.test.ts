import type { DeviceFields } from '@phone-shop/domain';
import { createOwner, createStoreFor } from '@phone-shop/test/api-users';
import { createUploadedDocument, publishPhoto } from '@phone-shop/test/documents-factories';
import { createCustomer, purchaseDevice, sellDevice } from '@phone-shop/test/factories';
import { createTestServer, type TestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

async function createListing(fields: Partial<DeviceFields> = {}) {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const device = await purchaseDevice(owner, {
    customerId: await createCustomer(owner),
    device: { isPublic: true, listPriceKurus: 1_490_000, ...fields },
  });
  const photoId = await createUploadedDocument(server, owner, { deviceId: device.deviceId });
  await publishPhoto(owner, photoId, device.purchaseId);
  return { server, owner, device, photoId };
}

async function fetchPage({ app }: TestServer, labelCode: string, headers = {}) {
  const { statusCode, body } = await app.inject({ url: `/d/${labelCode}`, headers });
  return { statusCode, body };
}

async function fetchPhotoStatus({ app }: TestServer, labelCode: string, photoId: string) {
  return (await app.inject(`/d/${labelCode}/photos/${photoId}/file.jpg`)).statusCode;
}

async function markTransferred({ context }: TestServer, deviceId: string) {
  await context.database
    .updateTable('device')
    .set({ status: 'transferred' })
    .where('id', '=', deviceId)
    .execute();
}

it.each([
  [{}, '₺14.900'],
  [{ 'accept-language': 'de' }, '₺14.900'],
  [{ 'accept-language': 'tr-TR,en;q=0.8' }, '₺14.900'],
  [{ 'accept-language': 'en-GB,tr;q=0.8' }, '₺14,900'],
])('with the headers %o shows the price as %s', async (headers, expectedPrice) => {
  const { server, device } = await createListing();

  expect((await fetchPage(server, device.labelCode, headers)).body).toContain(expectedPrice);
});

it('shows no IMEI, serial, cost or seller', async () => {
  const { server, device } = await createListing({ imei: '350000007390418', serial: 'R5GX123456' });

  const { statusCode, body } = await fetchPage(server, device.labelCode);

  expect(statusCode).toBe(200);
  expect(body).not.toMatch(/350000007390418|R5GX123456|12\.000|Elif/);
});

it('is under 30 kB', async () => {
  const { server, device } = await createListing();

  expect(Buffer.byteLength((await fetchPage(server, device.labelCode)).body)).toBeLessThan(30_000);
});

it('keeps markup in a model name as text', async () => {
  const { server, device } = await createListing({ modelText: '"><script>alert(1)</script>' });

  const { body } = await fetchPage(server, device.labelCode);

  expect(body).toContain('&quot;&gt;&lt;script&gt;');
  expect(body).not.toContain('<script');
});

it('gives link previews the absolute URL of the first photo', async () => {
  const { server, device, photoId } = await createListing();

  expect((await fetchPage(server, device.labelCode)).body).toContain(
    `property="og:image" content="https://shop.example.com/d/${device.labelCode}/photos/${photoId}/file.jpg"`,
  );
});

it('does not advertise an expired warranty', async () => {
  const { server, device } = await createListing({ warrantyEnd: '2020-01-01' });

  expect((await fetchPage(server, device.labelCode)).body).toContain('Garantisi yok');
});

it('gives sold, unpublished, unknown and malformed labels one identical page', async () => {
  const { server, owner, device } = await createListing();
  const unpublishedDevice = await purchaseDevice(owner);
  await sellDevice(owner, device);

  const unknownPage = await fetchPage(server, 'AAAAAAAAAA');

  expect(unknownPage.statusCode).toBe(404);
  expect(await fetchPage(server, device.labelCode)).toEqual(unknownPage);
  expect(await fetchPage(server, unpublishedDevice.labelCode)).toEqual(unknownPage);
  expect(await fetchPage(server, '%00')).toEqual(unknownPage);
});

it.each(['photo', 'id'] as const)(
  'does not serve an unmarked document of type %s',
  async (type) => {
    const { server, owner, device } = await createListing();

    const documentId = await createUploadedDocument(server, owner, {
      type,
      deviceId: device.deviceId,
    });

    expect(await fetchPhotoStatus(server, device.labelCode, documentId)).toBe(404);
  },
);

it("does not serve an earlier cycle's photo after the device is bought again", async () => {
  const { server, owner, device, photoId } = await createListing();
  await sellDevice(owner, device);

  await purchaseDevice(owner, {
    deviceId: device.deviceId,
    device: { imei: device.imei, isPublic: true },
  });

  expect((await fetchPage(server, device.labelCode)).statusCode).toBe(200);
  expect(await fetchPhotoStatus(server, device.labelCode, photoId)).toBe(404);
});

it('resolves the label that a stale phone printed', async () => {
  const { server, owner, device } = await createListing();
  await sellDevice(owner, device);

  const alias = await purchaseDevice(owner, { device: { imei: device.imei, isPublic: true } });

  expect((await fetchPage(server, alias.labelCode)).body).toContain('Apple iPhone 13');
});

it('follows a label and its alias to the store that the device was transferred to', async () => {
  const { server, owner, device } = await createListing();
  const fields = { imei: device.imei, isPublic: true };
  await sellDevice(owner, device);
  const alias = await purchaseDevice(owner, { device: fields });
  const branch = await createStoreFor(owner, { name: 'Nilüfer' });

  await markTransferred(server, device.deviceId);
  await purchaseDevice(branch, { labelCode: device.labelCode, device: fields });

  expect((await fetchPage(server, device.labelCode)).body).toContain('Nilüfer');
  expect((await fetchPage(server, alias.labelCode)).body).toContain('Nilüfer');
});
