import { randomBytes, randomUUID } from 'node:crypto';
import {
  addToDate,
  createLabelCode,
  getBusinessDate,
  type DeviceFields,
  type PaymentMethod,
  type Timestamp,
} from '@phone-shop/domain';
import { seedCustomers } from './customers';
import { getDemoTime, type DemoStore } from './demo-store';
import { DEMO_MODELS, type DemoModel } from './models';
import { completeImei, type Random } from './random';

const PAYMENT_METHODS: PaymentMethod[] = ['cash', 'cash', 'card', 'transfer'];
const PRICE_STEP_KURUS = 25_000;
const LAST_RESTOCK_DAYS_AGO = 14;

interface StockedDevice {
  deviceId: string;
  purchaseId: string;
  listPriceKurus: number;
}

function scalePrice(amountKurus: number, percent: number): number {
  return Math.round((amountKurus * percent) / 100 / PRICE_STEP_KURUS) * PRICE_STEP_KURUS;
}

function createDeviceFields(
  { getInteger, pickItem }: Random,
  model: DemoModel,
  occurredAt: Timestamp,
): DeviceFields {
  const { catalogModelId, brand, modelText, type, storageGb } = model;
  const typeAllocationCode = 35_000_010 + DEMO_MODELS.indexOf(model);
  const condition = pickItem(['used', 'used', 'used', 'refurbished', 'new'] as const);
  const warrantyMonthCount = condition === 'new' ? 24 : pickItem([0, 0, 4, 9]);
  return {
    catalogModelId,
    brand,
    modelText,
    type,
    storageGb,
    condition,
    imei:
      type === 'phone'
        ? completeImei(`${typeAllocationCode}${getInteger(100_000, 999_999)}`)
        : null,
    serial: type === 'phone' ? null : `R5GX${getInteger(100_000, 999_999)}`,
    colour: pickItem(model.colours),
    batteryHealthPercent: brand === 'Apple' && condition !== 'new' ? getInteger(81, 99) : null,
    replacedParts: condition === 'refurbished' ? pickItem(['Batarya', 'Ekran']) : null,
    warrantyEnd:
      warrantyMonthCount > 0
        ? addToDate(getBusinessDate(occurredAt), warrantyMonthCount, 'month')
        : null,
    isPublic: getInteger(1, 4) > 1,
  };
}

async function purchaseDevice(
  { owner, staff, random }: DemoStore,
  customerId: string,
  occurredAt: Timestamp,
): Promise<StockedDevice> {
  const model = random.pickItem(DEMO_MODELS);
  const priceKurus = scalePrice(model.costLira * 100, random.getInteger(94, 106));
  const listPriceKurus = scalePrice(priceKurus, random.getInteger(114, 124));
  const ids = await random.pickItem([owner, owner, staff]).runMutation(
    'devices.purchase',
    {
      purchaseId: randomUUID(),
      deviceId: randomUUID(),
      labelCode: createLabelCode(randomBytes),
      device: { ...createDeviceFields(random, model, occurredAt), listPriceKurus },
      registryStatus: model.type === 'phone' ? 'registered' : 'unchecked',
      priceKurus,
      paymentMethod: random.pickItem(['cash', 'transfer'] as const),
      customerId,
    },
    occurredAt,
  );
  return { ...ids, listPriceKurus };
}

async function sellDevice(
  { owner, staff, random }: DemoStore,
  device: StockedDevice,
  customerId: string | null,
  occurredAt: Timestamp,
): Promise<void> {
  const priceKurus = scalePrice(device.listPriceKurus, random.getInteger(97, 100));
  await random.pickItem([owner, staff]).runMutation(
    'devices.sell',
    {
      saleId: randomUUID(),
      deviceId: device.deviceId,
      expectedPurchaseId: device.purchaseId,
      priceKurus,
      payments: [{ paymentMethod: random.pickItem(PAYMENT_METHODS), amountKurus: priceKurus }],
      customerId,
    },
    occurredAt,
  );
}

/** Buys and sells on each of the last `dayCount` days, keeping about `stockSize` devices. */
export async function seedTrading(
  store: DemoStore,
  { dayCount, stockSize }: { dayCount: number; stockSize: number },
): Promise<void> {
  const { getInteger, pickItem } = store.random;
  const customerIds = await seedCustomers(store, stockSize);
  const stock: StockedDevice[] = [];

  for (let daysAgo = dayCount; daysAgo >= 0; daysAgo--) {
    const isRestocking = stock.length < stockSize && daysAgo > LAST_RESTOCK_DAYS_AGO;
    const purchaseCount = isRestocking ? getInteger(1, 2) : 1;
    for (let index = 0; index < purchaseCount; index++) {
      const occurredAt = getDemoTime(daysAgo, 10 + index * 2 + getInteger(0, 110) / 60);
      stock.push(await purchaseDevice(store, pickItem(customerIds), occurredAt));
    }

    const saleCount = stock.length < stockSize * 0.7 ? getInteger(0, 1) : getInteger(1, 2);
    const soldDevices = stock.splice(getInteger(0, stock.length - 1), saleCount);
    for (const [index, device] of soldDevices.entries()) {
      const occurredAt = getDemoTime(daysAgo, 14 + index * 2.5 + getInteger(0, 140) / 60);
      await sellDevice(
        store,
        device,
        getInteger(1, 4) > 1 ? pickItem(customerIds) : null,
        occurredAt,
      );
    }
  }
}
