import { createOwner } from '@phone-shop/test/api-users';
import {
  getDashboardSummary,
  getDevice,
  purchaseDevice,
  sellDevice,
} from '@phone-shop/test/factories';
import { importFile, previewFile, sendImportFile } from '@phone-shop/test/imports-files';
import { addStaff } from '@phone-shop/test/members';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';
import { deleteExpiredUploadsJob } from './jobs';

const DEVICE_CSV = 'IMEI;Model;Alış;Alış Tarihi\n356938035643809;iPhone 13;12.500;05.03.2024';
const ACCESSORY_CSV =
  'Ürün;Barkod;Adet;Alış;Satış\nUSB-C kablo;8690000000012;12;45,50;150\nKılıf;;0;;';
const THREE_HOURS_MS = 3 * 60 * 60_000;

async function createSetup() {
  const server = await createTestServer();
  return { server, owner: await createOwner(server) };
}

async function importDevice(content: string) {
  const { server, owner } = await createSetup();
  await importFile(server, owner, content);
  const { items } = await owner.runQuery('devices.list', {});
  return { server, owner, device: await getDevice(owner, { deviceId: items[0].id }) };
}

it('adds a device as opening stock on its purchase date', async () => {
  const { device } = await importDevice(DEVICE_CSV);

  expect(device).toMatchObject({
    status: 'in_stock',
    costKurus: 1_250_000,
    stockedAt: '2024-03-04T21:00:00.000Z',
    history: [{ kind: 'opening_stock' }],
  });
});

it('records no cash and no purchase', async () => {
  const { owner } = await importDevice(DEVICE_CSV);

  expect(await getDashboardSummary(owner)).toMatchObject({ purchaseCount: 0, expenseKurus: 0 });
});

it('gives no margin for a device without a cost', async () => {
  const { owner, device } = await importDevice('IMEI;Model\n356938035643809;iPhone 13');

  await sellDevice(owner, { deviceId: device.id, purchaseId: device.purchaseId });

  expect((await getDevice(owner, { deviceId: device.id })).marginKurus).toBeNull();
});

it('resolves a model text that includes the storage and colour', async () => {
  const { device } = await importDevice('IMEI;Model\n356938035643809;IPHONE 13 PRO 256GB mavi');

  expect(device).toMatchObject({
    brand: 'Apple',
    modelText: 'iPhone 13 Pro',
    storageGb: 256,
    colour: 'blue',
  });
});

it('keeps the typed text of an unknown model', async () => {
  const { device } = await importDevice('IMEI;Model\n356938035643809;iPhone 99 Ultra');

  expect(device).toMatchObject({ catalogModelId: null, modelText: 'iPhone 99 Ultra' });
});

it.each(['MacBook Pro 16', 'Vitrin 16', 'Kutusu açılmamış teşhir ürünü 16'])(
  'keeps the typed text %j, which only resembles an iPhone 16',
  async (modelText) => {
    const { device } = await importDevice(`IMEI;Marka;Model\n356938035643809;Apple;${modelText}`);

    expect(device).toMatchObject({ catalogModelId: null, modelText });
  },
);

it('does not return a sold device to stock when its file is imported again', async () => {
  const { server, owner, device } = await importDevice(DEVICE_CSV);
  await sellDevice(owner, { deviceId: device.id, purchaseId: device.purchaseId });

  expect(await importFile(server, owner, DEVICE_CSV)).toBe(0);
});

it.each([DEVICE_CSV, ACCESSORY_CSV])('adds nothing in a second import of %j', async (content) => {
  const { server, owner } = await createSetup();
  await importFile(server, owner, content);

  expect(await importFile(server, owner, content)).toBe(0);
});

it('answers a repeated commit with the first result', async () => {
  const { server, owner } = await createSetup();
  const { commitInput } = await previewFile(server, owner, DEVICE_CSV);
  await owner.api.imports.commit.mutate(commitInput);

  expect(await owner.api.imports.commit.mutate(commitInput)).toEqual({ addedCount: 1 });
});

it('skips an IMEI that became a second IMEI in the store after the preview', async () => {
  const { server, owner } = await createSetup();
  const { commitInput } = await previewFile(server, owner, DEVICE_CSV);
  await purchaseDevice(owner, { device: { imei2: '356938035643809' } });

  expect(await owner.api.imports.commit.mutate(commitInput)).toEqual({ addedCount: 0 });
});

it('detects a duplicate of a row in an earlier batch', async () => {
  const { server, owner } = await createSetup();
  const lines = Array.from({ length: 600 }, (_, index) => `SERIAL${index};iPad`);
  const content = ['Seri No;Model', ...lines, 'SERIAL0;iPad'].join('\n');

  const { rows } = await previewFile(server, owner, content);

  expect(rows.skipped).toMatchObject([
    { rowNumber: 602, cause: 'duplicate_row', firstRowNumber: 2 },
  ]);
});

it('adds an accessory with its quantity and prices', async () => {
  const { server, owner } = await createSetup();

  await importFile(server, owner, ACCESSORY_CSV);

  expect(await owner.runQuery('accessories.identify', { sku: '8690000000012' })).toMatchObject({
    accessory: { name: 'USB-C kablo', quantity: 12, costPriceKurus: 4550, salePriceKurus: 15_000 },
  });
});

it('recognizes a stored accessory by name if the row has no barcode', async () => {
  const { server, owner } = await createSetup();
  await importFile(server, owner, ACCESSORY_CSV);

  expect(await importFile(server, owner, 'Ürün;Adet\nusb-c KABLO;5')).toBe(0);
});

it('refuses an upload from staff', async () => {
  const { server, owner } = await createSetup();
  const staff = await addStaff(server, owner, ['viewFinance']);

  expect((await sendImportFile(server, staff, DEVICE_CSV)).status).toBe(403);
});

it("does not commit another store's upload", async () => {
  const { server, owner } = await createSetup();
  const { commitInput } = await previewFile(server, owner, DEVICE_CSV);
  const { api, storeId } = await createOwner(server);

  await expect(api.imports.commit.mutate({ ...commitInput, storeId })).rejects.toMatchObject({
    data: { code: 'NOT_FOUND' },
  });
});

it('does not preview an expired upload', async () => {
  const { server, owner } = await createSetup();
  const { upload } = await previewFile(server, owner, DEVICE_CSV);

  server.clock.advanceTime(THREE_HOURS_MS);

  await expect(owner.api.imports.preview.query(upload)).rejects.toMatchObject({
    data: { code: 'NOT_FOUND' },
  });
});

it('deletes the rows of an expired upload', async () => {
  const { server, owner } = await createSetup();
  const { upload } = await previewFile(server, owner, DEVICE_CSV);
  server.clock.advanceTime(THREE_HOURS_MS);

  await deleteExpiredUploadsJob.runJob(server.context, {});

  const batches = server.context.database.selectFrom('importBatch').selectAll();
  expect(await batches.where('uploadId', '=', upload.uploadId).execute()).toEqual([]);
});
