import { randomUUID } from 'node:crypto';
import { openReplica } from '@phone-shop/sync';
import { createSqlJsDriver } from '@phone-shop/test/sql-js';
import { expect, it } from 'vitest';
import type { MutationContext } from '../operations/context';
import { executeMutation, executeQuery } from '../operations/execute';
import type { SyncedTableName } from '../tables';
import {
  listSaleAccessories,
  recordSaleAccessories,
  revertSaleAccessories,
} from './sale-accessories';

/** Sells two of five cables and gives one away, as lines of one device sale. */
async function recordLines() {
  const replica = await openReplica(await createSqlJsDriver().openDatabase('replica'));
  const context: MutationContext = {
    database: replica.$pickTables<SyncedTableName>(),
    storeId: randomUUID(),
    membership: { userId: randomUUID(), role: 'owner', permissions: [] },
    mutationId: randomUUID(),
    occurredAt: '2026-03-09T10:00:00.000Z',
    version: 1,
    publishEvent: () => undefined,
  };
  const accessoryId = randomUUID();
  const saleId = randomUUID();
  await executeMutation(context, 'accessories.create', {
    accessoryId,
    name: 'USB-C kablo',
    openingQuantity: 5,
  });
  await recordSaleAccessories(context, saleId, [
    { accessoryId, quantity: 1, unitPriceKurus: null },
    { accessoryId, quantity: 2, unitPriceKurus: 25_000 },
  ]);
  return { context, accessoryId, saleId };
}

it("lists a sale's lines with their names", async () => {
  const { context, saleId } = await recordLines();

  expect(await listSaleAccessories(context, saleId)).toMatchObject([
    { name: 'USB-C kablo', quantity: 2, unitPriceKurus: 25_000 },
    { name: 'USB-C kablo', quantity: 1, unitPriceKurus: null },
  ]);
});

it('creates no cash movement for the lines', async () => {
  const { context } = await recordLines();

  expect(await executeQuery(context, 'cash.list', {})).toMatchObject({ items: [] });
});

it('refuses lines that together exceed the stock', async () => {
  const { context, accessoryId } = await recordLines();
  const line = { accessoryId, quantity: 2, unitPriceKurus: null };

  await expect(recordSaleAccessories(context, randomUUID(), [line, line])).rejects.toMatchObject({
    code: 'INSUFFICIENT_STOCK',
  });
});

it('returns the units to the stock once, however often the sale is reverted', async () => {
  const { context, accessoryId, saleId } = await recordLines();

  await revertSaleAccessories(context, saleId);
  await revertSaleAccessories(context, saleId);

  expect(await executeQuery(context, 'accessories.get', { accessoryId })).toMatchObject({
    quantity: 5,
  });
});

it.each([
  ['accessoryMovements.delete', {}],
  ['accessoryMovements.update', { changes: { quantity: 1 } }],
] as const)('refuses %s for a line', async (name, input) => {
  const { context, saleId } = await recordLines();
  const [line] = await listSaleAccessories(context, saleId);

  await expect(
    executeMutation(context, name, { ...input, movementId: line.id }),
  ).rejects.toMatchObject({ code: 'PART_OF_SALE' });
});
