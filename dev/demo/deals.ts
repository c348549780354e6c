import { randomBytes, randomUUID } from 'node:crypto';
import { addToDate, createLabelCode, getBusinessDate } from '@phone-shop/domain';
import { getDemoTime, type DemoStore } from './demo-store';
import { completeImei } from './random';

const CREDIT_KURUS = 500_000;
const TRADE_IN_KURUS = 450_000;

interface ListedDevice {
  deviceId: string;
  expectedPurchaseId: string;
  priceKurus: number;
}

/** Returns a device above ₺10,000 that was already in stock `daysAgo` days ago. */
async function getListedDevice({ owner }: DemoStore, daysAgo: number): Promise<ListedDevice> {
  const { items } = await owner.runQuery('devices.list', {
    status: 'in_stock',
    stockedBefore: getDemoTime(daysAgo, 0),
  });
  const deviceId = items.find(({ listPriceKurus }) => (listPriceKurus ?? 0) > 1_000_000)?.id ?? '';
  const { purchaseId, listPriceKurus } = await owner.runQuery('devices.get', { deviceId });
  return { deviceId, expectedPurchaseId: purchaseId, priceKurus: listPriceKurus ?? 0 };
}

async function sellOnCredit(
  store: DemoStore,
  customerId: string,
  daysAgo: number,
): Promise<string> {
  const device = await getListedDevice(store, daysAgo);
  const occurredAt = getDemoTime(daysAgo, 18);
  const tradeIn = {
    purchaseId: randomUUID(),
    deviceId: randomUUID(),
    labelCode: createLabelCode(randomBytes),
    priceKurus: TRADE_IN_KURUS,
    device: {
      imei: completeImei(`35000050${store.random.getInteger(100_000, 999_999)}`),
      brand: 'Samsung',
      modelText: 'Galaxy A14',
      storageGb: 64,
      colour: 'black',
      condition: 'used' as const,
      listPriceKurus: 575_000,
    },
  };
  const { saleId } = await store.owner.runMutation(
    'devices.sell',
    {
      ...device,
      saleId: randomUUID(),
      customerId,
      tradeIn,
      payments: [
        { paymentMethod: 'card', amountKurus: device.priceKurus - TRADE_IN_KURUS - CREDIT_KURUS },
      ],
      receivable: {
        amountKurus: CREDIT_KURUS,
        dueDate: addToDate(getBusinessDate(occurredAt), 1, 'week'),
      },
    },
    occurredAt,
  );
  return saleId;
}

/** Adds three sales with a trade-in and partly collected credit, one overdue, and a repair. */
export async function seedDeals(store: DemoStore): Promise<void> {
  const { owner } = store;
  const customers = await owner.runQuery('customers.list', { limit: 3 });
  for (const [index, customer] of customers.items.entries()) {
    const saleId = await sellOnCredit(store, customer.id, 11 - index * 4);
    await owner.runMutation(
      'payments.add',
      { paymentId: randomUUID(), saleId, amountKurus: 100_000 * (index + 1) },
      getDemoTime(1, 11 + index),
    );
  }

  const { deviceId, expectedPurchaseId } = await getListedDevice(store, 3);
  await owner.runMutation(
    'devices.addRepair',
    {
      movementId: randomUUID(),
      deviceId,
      expectedPurchaseId,
      amountKurus: 125_000,
      note: 'Batarya değişimi',
    },
    getDemoTime(2, 10.25),
  );
}
