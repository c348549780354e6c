import { randomUUID } from 'node:crypto';
import { createOwner } from '@phone-shop/test/api-users';
import { returnDevice } from '@phone-shop/test/deal-factories';
import {
  addCashEntry,
  createCustomer,
  getDevice,
  purchaseDevice,
  sellDevice,
} from '@phone-shop/test/factories';
import {
  downloadExport,
  importFile,
  previewFile,
  requestExport,
} from '@phone-shop/test/imports-files';
import { addStaff } from '@phone-shop/test/members';
import { createTestServer } from '@phone-shop/test/test-server';
import { unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';

const DEVICE_FIELDS = {
  imei: '013327001234568',
  imei2: '356938035643809',
  serial: '00123456',
  storageGb: 1024,
  colour: 'blue',
  condition: 'new',
  batteryHealthPercent: 87,
  warrantyEnd: '2030-01-02',
  listPriceKurus: 1_500_050,
} as const;

/** The store has one device and one accessory, each with a cost of ₺12.345,67. */
async function createStockedStore() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const purchase = { priceKurus: 1_234_567, device: DEVICE_FIELDS };
  const device = await purchaseDevice(owner, purchase, '2024-03-04T21:30:00.000Z');
  await owner.runMutation('accessories.create', {
    accessoryId: randomUUID(),
    name: 'AirPods Max',
    sku: '00123',
    openingQuantity: 1,
    costPriceKurus: 1_234_567,
  });
  return { server, owner, device };
}

function extractXml(file: Buffer) {
  return Buffer.concat(Object.values(unzipSync(file))).toString();
}

it.each(['tr', 'en'])('imports devices exported in %s into an empty store', async (language) => {
  const { server, owner } = await createStockedStore();
  const newOwner = await createOwner(server);

  await importFile(server, newOwner, await downloadExport(server, owner, 'devices', { language }));

  const { items } = await newOwner.runQuery('devices.list', {});
  expect(await getDevice(newOwner, { deviceId: items[0].id })).toMatchObject({
    ...DEVICE_FIELDS,
    modelText: 'iPhone 13',
    costKurus: 1_234_567,
    stockedAt: '2024-03-04T21:00:00.000Z',
  });
});

it.each(['tr', 'en'])('reads back accessories exported in %s', async (language) => {
  const { server, owner } = await createStockedStore();
  const file = await downloadExport(server, owner, 'accessories', { language });

  const { items } = await previewFile(server, await createOwner(server), file);

  expect(items).toMatchObject([
    { name: 'AirPods Max', sku: '00123', quantity: 1, costKurus: 1_234_567 },
  ]);
});

it.each([
  ['devices', 'tr'],
  ['devices', 'en'],
  ['transactions', 'tr'],
] as const)('imports no sold device from the %s export in %s', async (kind, language) => {
  const { server, owner, device } = await createStockedStore();
  await sellDevice(owner, device);
  const file = await downloadExport(server, owner, kind, { language });

  expect(await importFile(server, await createOwner(server), file)).toBe(0);
});

it.each(['devices', 'transactions', 'accessories', 'cash'] as const)(
  'includes the cost in the %s export for staff with viewFinance',
  async (kind) => {
    const { server, owner } = await createStockedStore();
    const staff = await addStaff(server, owner, ['viewFinance']);

    expect(extractXml(await downloadExport(server, staff, kind))).toContain('12345.67');
  },
);

it.each(['devices', 'transactions', 'accessories', 'customers'] as const)(
  'omits the cost and margin from the %s export for staff without viewFinance',
  async (kind) => {
    const { server, owner, device } = await createStockedStore();
    await sellDevice(owner, device, { priceKurus: 1_450_000 });

    const file = await downloadExport(server, await addStaff(server, owner), kind);

    expect(extractXml(file)).not.toMatch(/12\.?345[.,]67|2154\.33/);
  },
);

it('reverses the margin of a returned sale in the transactions export', async () => {
  const { server, owner, device } = await createStockedStore();
  const sale = await sellDevice(
    owner,
    device,
    { priceKurus: 1_450_000 },
    '2024-03-06T10:00:00.000Z',
  );
  await returnDevice(owner, sale, 1_450_000);

  const rows = await readSheet(await downloadExport(server, owner, 'transactions'));

  expect(rows.map((cells) => [cells[1], cells[5]])).toEqual([
    ['Transaction', 'Margin'],
    ['Purchase', null],
    ['Sale', 2154.33],
    ['Return', -2154.33],
  ]);
});

it('refuses the cash export without viewFinance', async () => {
  const { server, owner } = await createStockedStore();

  expect((await requestExport(server, await addStaff(server, owner), 'cash')).status).toBe(403);
});

it("refuses the export of another user's store", async () => {
  const { server, owner } = await createStockedStore();
  const otherUser = { ...(await createOwner(server)), storeId: owner.storeId };

  expect((await requestExport(server, otherUser, 'devices')).status).toBe(403);
});

it('masks ID numbers without viewIdDocuments', async () => {
  const { server, owner } = await createStockedStore();
  await createCustomer(owner, { nationalId: '10000000146' });

  const file = await downloadExport(server, await addStaff(server, owner), 'customers');

  expect(extractXml(file)).not.toContain('10000000146');
});

it('writes text that starts with an equals sign as text', async () => {
  const { server, owner } = await createStockedStore();
  await createCustomer(owner, { fullName: '=1+1' });

  const file = await downloadExport(server, owner, 'customers');

  expect((await readSheet(file))[1][0]).toBe('=1+1');
  expect(extractXml(file)).not.toContain('<f>');
});

it("writes the period's cash as typed cells in Istanbul time", async () => {
  const { server, owner } = await createStockedStore();
  await addCashEntry(owner, { amountKurus: 50_025 }, '2024-03-31T21:00:00.000Z');
  await addCashEntry(owner, {}, '2024-04-30T21:00:00.000Z');
  const april = { startDate: '2024-04-01', endDate: '2024-05-01' };

  const [, ...rows] = await readSheet(await downloadExport(server, owner, 'cash', april));

  expect(rows.map((cells) => cells.slice(0, 5))).toEqual([
    [new Date('2024-04-01T00:00:00Z'), 'Expense', null, 500.25, 'Cash'],
  ]);
});

it('lists only devices in stock in the price list, without costs or IMEIs', async () => {
  const { server, owner } = await createStockedStore();
  await sellDevice(owner, await purchaseDevice(owner, { device: { modelText: 'iPhone 11' } }));
  await purchaseDevice(owner, { device: { modelText: 'iPhone 15' } });

  const response = await requestExport(server, owner, 'price-list', { language: 'tr' });

  expect((await response.text()).split('\n')).toEqual([
    'Merkez',
    expect.stringMatching(/^Fiyat listesi · \d\d\.\d\d\.\d{4}$/),
    '',
    'Sıfır',
    '• Apple iPhone 13 1 TB Mavi – ₺15.000,50',
    '• Apple iPhone 15 – Fiyat sorunuz',
    '',
    '0500 000 00 01',
  ]);
});
