import { randomUUID } from 'node:crypto';
import type { StoreClient } from '../../dev/demo/store-client';
import { createCustomer, purchaseDevice, sellDevice } from './factories';

/** Sells a ₺12,000 device for ₺14,500, with ₺9,500 paid and ₺5,000 on credit. */
export async function sellOnCredit(store: StoreClient, dueDate: string | null = null) {
  const customerId = await createCustomer(store);
  const sale = await sellDevice(store, await purchaseDevice(store), {
    customerId,
    payments: [{ paymentMethod: 'cash', amountKurus: 950_000 }],
    receivable: { amountKurus: 500_000, dueDate },
  });
  return { ...sale, customerId };
}

export function collectPayment(
  store: StoreClient,
  { saleId }: { saleId: string },
  amountKurus: number,
) {
  return store.runMutation('payments.add', { paymentId: randomUUID(), saleId, amountKurus });
}

export function returnDevice(
  store: StoreClient,
  { deviceId, saleId }: { deviceId: string; saleId: string },
  expectedRefundKurus: number,
  occurredAt?: string,
) {
  return store.runMutation(
    'devices.return',
    { returnId: randomUUID(), deviceId, expectedSaleId: saleId, expectedRefundKurus },
    occurredAt,
  );
}

export function listReceivables(store: StoreClient) {
  return store.runQuery('receivables.list', {});
}
