import { randomUUID } from 'node:crypto';
import type { MutationInput } from '@phone-shop/domain';
import type { StoreClient } from '../../dev/demo/store-client';

export async function createAccessory(
  store: StoreClient,
  fields: Partial<MutationInput<'accessories.create'>> = {},
) {
  const { accessoryId } = await store.runMutation('accessories.create', {
    accessoryId: randomUUID(),
    name: 'USB-C kablo',
    salePriceKurus: 25_000,
    openingQuantity: 10,
    ...fields,
  });
  return accessoryId;
}

/** Sells one unit for ₺250, unless `overrides` says otherwise. */
export async function moveAccessory(
  store: StoreClient,
  accessoryId: string,
  overrides: Partial<MutationInput<'accessories.move'>> = {},
) {
  const { movementId } = await store.runMutation('accessories.move', {
    movementId: randomUUID(),
    accessoryId,
    kind: 'sale',
    quantity: 1,
    unitPriceKurus: 25_000,
    ...overrides,
  });
  return movementId;
}

export function correctQuantity(
  store: StoreClient,
  accessoryId: string,
  fields: { expectedQuantity: number; quantity: number; note?: string },
) {
  return store.runMutation('accessories.correctQuantity', {
    movementId: randomUUID(),
    accessoryId,
    note: 'Sayım farkı',
    ...fields,
  });
}

export function getAccessory(store: StoreClient, accessoryId: string) {
  return store.runQuery('accessories.get', { accessoryId });
}
