import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import {
  createLabelCode,
  type DeviceFields,
  type MutationInput,
  type Purchase,
} from '@phone-shop/domain';
import { completeImei } from '../../dev/demo/random';
import type { StoreClient } from '../../dev/demo/store-client';

export const ALL_TIME = { startDate: '2000-01-01', endDate: '2100-01-01' };

export function createImei() {
  return completeImei(`35${randomInt(10 ** 11, 10 ** 12)}`);
}

export async function createCustomer(
  store: StoreClient,
  fields: Partial<MutationInput<'customers.create'>> = {},
) {
  const { customerId } = await store.runMutation('customers.create', {
    customerId: randomUUID(),
    fullName: 'Elif Şahin',
    ...fields,
  });
  return customerId;
}

type PurchaseOverrides = Partial<Omit<MutationInput<'devices.purchase'>, 'device'>> & {
  device?: Partial<DeviceFields>;
};

/** By default, a new iPhone 13 for ₺12,000. */
export function buildPurchase({ device, ...overrides }: PurchaseOverrides = {}): Purchase {
  return {
    purchaseId: randomUUID(),
    deviceId: randomUUID(),
    labelCode: createLabelCode(randomBytes),
    priceKurus: 1_200_000,
    device: {
      imei: createImei(),
      brand: 'Apple',
      modelText: 'iPhone 13',
      condition: 'new',
      ...device,
    },
    ...overrides,
  };
}

export async function purchaseDevice(
  store: StoreClient,
  overrides: PurchaseOverrides = {},
  occurredAt?: string,
) {
  const purchase = buildPurchase(overrides);
  const { deviceId, purchaseId } = await store.runMutation(
    'devices.purchase',
    purchase,
    occurredAt,
  );
  return { deviceId, purchaseId, labelCode: purchase.labelCode, imei: purchase.device.imei ?? '' };
}

/** By default, sells for ₺14,500 in cash to a walk-in customer. */
export function sellDevice(
  store: StoreClient,
  { deviceId, purchaseId }: { deviceId: string; purchaseId: string },
  { priceKurus = 1_450_000, ...overrides }: Partial<MutationInput<'devices.sell'>> = {},
  occurredAt?: string,
) {
  const payments = [{ paymentMethod: 'cash' as const, amountKurus: priceKurus }];
  return store.runMutation(
    'devices.sell',
    {
      saleId: randomUUID(),
      deviceId,
      expectedPurchaseId: purchaseId,
      priceKurus,
      payments,
      ...overrides,
    },
    occurredAt,
  );
}

/** By default, a cash expense of ₺500. */
export function addCashEntry(
  store: StoreClient,
  overrides: Partial<MutationInput<'cash.add'>> = {},
  occurredAt?: string,
) {
  return store.runMutation(
    'cash.add',
    {
      movementId: randomUUID(),
      category: 'expense',
      direction: 'out',
      amountKurus: 50_000,
      ...overrides,
    },
    occurredAt,
  );
}

export function getDevice(store: StoreClient, { deviceId }: { deviceId: string }) {
  return store.runQuery('devices.get', { deviceId });
}

export async function listCashMovements(store: StoreClient) {
  return (await store.runQuery('cash.list', {})).items;
}

export function getDashboardSummary(store: StoreClient, period = ALL_TIME) {
  return store.runQuery('dashboard.summary', { period });
}
