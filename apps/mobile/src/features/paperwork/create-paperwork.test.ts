import { returnDevice } from '@phone-shop/test/deal-factories';
import {
  buildPurchase,
  createCustomer,
  purchaseDevice,
  sellDevice,
} from '@phone-shop/test/factories';
import { createInMemoryBackend, type TestMember } from '@phone-shop/test/in-memory-backend';
import { describe, expect, it } from 'vitest';
import { FORMATTERS } from '../../i18n';
import { createPaperwork, type PaperworkRequest } from './create-paperwork';

const backend = await createInMemoryBackend();

/** Returns the document's Turkish text, with `____` for each line to fill in by hand. */
async function renderText(member: TestMember, kind: PaperworkRequest['kind'], recordId: string) {
  const { markup } = await createPaperwork(
    {
      store: { name: 'Merkez', city: 'İzmir', phone: '0500 000 00 01', taxNumber: null },
      formatter: FORMATTERS.tr,
      accountStores: [],
      runQuery: (name, input) => member.runQuery(name, input),
    },
    { kind, recordId },
  );
  return markup
    .replaceAll('<span class="blank">', '____')
    .replace(/<style>[^<]*|<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

/** Buys a device for ₺12,000 from a seller with an ID number. */
async function createPurchase(fullName = 'Elif Şahin') {
  const store = backend.createStore();
  const customerId = await createCustomer(store, { fullName, nationalId: '10000000146' });
  const device = await purchaseDevice(
    store,
    {
      customerId,
      registryStatus: 'registered',
      device: { imei: '350000007390418', warrantyEnd: '2026-09-01' },
    },
    '2026-03-01T10:00:00.000Z',
  );
  return { store, customerId, device };
}

/** Sells the device for ₺14,500 against a trade-in of ₺20,000. */
async function createTradeInSale() {
  const { store, customerId, device } = await createPurchase();
  const { saleId } = await sellDevice(store, device, {
    customerId,
    tradeIn: buildPurchase({ priceKurus: 2_000_000 }),
    payments: [{ paymentMethod: 'cash', amountKurus: 550_000 }],
  });
  return { store, saleId };
}

describe('the purchase agreement', () => {
  it.each([
    'Kimlik no 10000000146',
    'IMEI 350000007390418',
    '₺12.000',
    'IMEI sorgusu Kayıtlı',
    'SMS onayı Onaylanmadı',
    'yasal sahibiyim',
    'mali değeri yoktur',
  ])('contains "%s"', async (expectedText) => {
    const { store, device } = await createPurchase();

    expect(await renderText(store, 'purchaseAgreement', device.purchaseId)).toContain(expectedText);
  });

  it('leaves the ID number blank without viewIdDocuments', async () => {
    const { store, device } = await createPurchase();

    const text = await renderText(await store.addStaff(), 'purchaseAgreement', device.purchaseId);

    expect(text).toContain('Kimlik no ____');
  });

  it("leaves another member's purchase price blank without viewFinance", async () => {
    const { store, device } = await createPurchase();

    const text = await renderText(await store.addStaff(), 'purchaseAgreement', device.purchaseId);

    expect(text).toContain('Alış fiyatı ____');
  });

  it('omits the registry result of a later purchase of the device', async () => {
    const { store, device } = await createPurchase();
    await sellDevice(store, device);
    await purchaseDevice(store, { registryStatus: 'blocked', device: { imei: device.imei } });

    const text = await renderText(store, 'purchaseAgreement', device.purchaseId);

    expect(text).toContain('IMEI sorgusu Sonuç saklanmadı');
  });

  it("escapes markup in the seller's name", async () => {
    const { store, device } = await createPurchase('<b>Elif');

    expect(await renderText(store, 'purchaseAgreement', device.purchaseId)).toContain(
      '&lt;b&gt;Elif',
    );
  });
});

describe('the sale summary', () => {
  it('contains no amount other than the sale price', async () => {
    const { store, device } = await createPurchase();
    const { saleId } = await sellDevice(store, device, { note: 'Alış ₺12.000' });

    const text = await renderText(store, 'saleSummary', saleId);

    expect(new Set(text.match(/₺\S+/g))).toEqual(new Set(['₺14.500']));
  });

  it.each([
    ['2026-09-01T10:00:00.000Z', '1 Eylül 2026 tarihine kadar garantilidir'],
    ['2026-09-02T10:00:00.000Z', 'kayıtlı bir garanti yoktur'],
  ])('states the warranty of a sale at %s', async (soldAt, expectedText) => {
    const { store, device } = await createPurchase();
    const { saleId } = await sellDevice(store, device, {}, soldAt);

    expect(await renderText(store, 'saleSummary', saleId)).toContain(expectedText);
  });

  it('states the difference paid for a trade-in that is worth more', async () => {
    const { store, saleId } = await createTradeInSale();

    expect(await renderText(store, 'saleSummary', saleId)).toContain(
      '−₺20.000 Müşteriye ödenen ₺5.500',
    );
  });

  it("leaves another member's trade-in value blank without viewFinance", async () => {
    const { store, saleId } = await createTradeInSale();

    expect(await renderText(await store.addStaff(), 'saleSummary', saleId)).toContain(
      '____ Toplam ____',
    );
  });

  it('marks a returned sale', async () => {
    const { store, device } = await createPurchase();
    const sale = await sellDevice(store, device);
    await returnDevice(store, sale, 1_450_000);

    expect(await renderText(store, 'saleSummary', sale.saleId)).toContain('Bu satış iade alındı.');
  });
});

describe('the device history report', () => {
  it('lists the seller before the buyer', async () => {
    const { store, device } = await createPurchase();
    await sellDevice(store, device, {
      customerId: await createCustomer(store, { fullName: 'Can Işık' }),
    });

    expect(await renderText(store, 'deviceHistory', device.deviceId)).toMatch(
      /Alış Elif Şahin.+Satış Can Işık/,
    );
  });

  it('contains no amount', async () => {
    const { store, device } = await createPurchase();
    await sellDevice(store, device);

    expect(await renderText(store, 'deviceHistory', device.deviceId)).not.toContain('₺');
  });

  it('leaves the ID number blank without viewIdDocuments', async () => {
    const { store, device } = await createPurchase();

    const text = await renderText(await store.addStaff(), 'deviceHistory', device.deviceId);

    expect(text).toContain('Kimlik no: ____');
  });
});
