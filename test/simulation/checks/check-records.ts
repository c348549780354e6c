import { isDeepStrictEqual } from 'node:util';
import { sumAmounts } from '@phone-shop/domain';
import type { StoreRows } from '../store-rows';

const OUT_OF_STOCK = ['absent', 'sold', 'transferred', 'written_off'];

/** The statuses in which each kind of transaction is possible, and the status that follows it. */
const TRANSITIONS = {
  purchase: { from: OUT_OF_STOCK, to: 'in_stock' },
  opening_stock: { from: OUT_OF_STOCK, to: 'in_stock' },
  transfer_in: { from: OUT_OF_STOCK, to: 'in_stock' },
  return: { from: ['sold'], to: 'in_stock' },
  sale: { from: ['in_stock'], to: 'sold' },
  transfer_out: { from: ['in_stock'], to: 'transferred' },
  write_off: { from: ['in_stock'], to: 'written_off' },
};

export function compareValues(subject: string, actual: unknown, expected: unknown) {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [`${subject}: actual=${JSON.stringify(actual)}, expected=${JSON.stringify(expected)}`];
}

function sumCash(rows: StoreRows, sourceId: string) {
  return sumAmounts(
    rows.cashMovement
      .filter((movement) => movement.sourceId === sourceId && !movement.reversedAt)
      .map(({ direction, amountKurus }) => (direction === 'in' ? amountKurus : -amountKurus)),
  );
}

// `listUnsettledTransactions` covers the cash of device transactions.
function listCashViolations(rows: StoreRows) {
  const sources = [...rows.deviceTransaction, ...rows.receivable, ...rows.accessoryMovement];
  return [
    ...rows.cashMovement
      .filter(({ sourceId }) => sourceId && !sources.some(({ id }) => id === sourceId))
      .map(({ id }) => `Cash: movementId=${id} has no source`),
    ...rows.receivable.flatMap(({ id, collectedKurus }) =>
      compareValues(`Cash of receivableId=${id}`, sumCash(rows, id), collectedKurus),
    ),
    ...rows.accessoryMovement.flatMap((movement) => {
      const { id, kind, saleId, quantityDelta, unitPriceKurus, deletedAt } = movement;
      const hasOwnCash = unitPriceKurus && !saleId && !deletedAt && kind !== 'opening_stock';
      const expectedKurus = hasOwnCash ? -quantityDelta * unitPriceKurus : 0;
      return compareValues(`Cash of accessory movementId=${id}`, sumCash(rows, id), expectedKurus);
    }),
  ];
}

function listQuantityViolations(rows: StoreRows) {
  return rows.accessory.flatMap(({ id, quantity }) => {
    const deltas = rows.accessoryMovement
      .filter(({ accessoryId, deletedAt }) => accessoryId === id && !deletedAt)
      .map(({ quantityDelta }) => quantityDelta);
    return compareValues(`Quantity of accessoryId=${id}`, quantity, sumAmounts(deltas));
  });
}

function listDeviceViolations(rows: StoreRows) {
  return rows.device.flatMap(({ id, status, purchaseId, saleId, deletedAt }) => {
    const history = rows.deviceTransaction
      .filter((transaction) => transaction.deviceId === id && !transaction.deletedAt)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    if (deletedAt) {
      return compareValues(`History of deleted deviceId=${id}`, history, []);
    }

    const expected = { status: 'absent', purchaseId: null, saleId: null };
    for (const transaction of history) {
      const { from, to } = TRANSITIONS[transaction.kind];
      if (!from.includes(expected.status)) {
        return [`History of deviceId=${id}: kind=${transaction.kind} in status=${expected.status}`];
      }
      expected.status = to;
      expected.purchaseId = from === OUT_OF_STOCK ? transaction.id : expected.purchaseId;
      expected.saleId = to === 'sold' ? transaction.id : null;
    }
    return compareValues(`State of deviceId=${id}`, { status, purchaseId, saleId }, expected);
  });
}

function listCountViolations(rows: StoreRows) {
  return rows.stockCount.flatMap(({ id, notCountedCount, notCountedValueKurus }) => {
    const prices = rows.countMissingDevice
      .filter(({ countId, deletedAt }) => countId === id && !deletedAt)
      .map(({ listPriceKurus }) => listPriceKurus ?? 0);
    return compareValues(
      `Missing devices of countId=${id}`,
      [notCountedCount, notCountedValueKurus],
      [prices.length, sumAmounts(prices)],
    );
  });
}

function listTransferViolations(stores: StoreRows[]) {
  const transactions = stores.flatMap((rows) => rows.deviceTransaction);
  const departures = transactions
    .filter(({ kind, deletedAt }) => kind === 'transfer_out' && !deletedAt)
    .map(({ deviceId, relatedDeviceId }) => `${deviceId} to ${relatedDeviceId}`);
  const arrivals = transactions
    .filter(({ kind, deletedAt }) => kind === 'transfer_in' && !deletedAt)
    .map(({ deviceId, relatedDeviceId }) => `${relatedDeviceId} to ${deviceId}`);
  return compareValues('Transfer arrivals', arrivals.sort(), departures.sort());
}

/** Checks each stored total and status against the rows that it derives from. */
export function listRecordViolations(stores: StoreRows[]) {
  return [
    ...stores.flatMap(listCashViolations),
    ...stores.flatMap(listQuantityViolations),
    ...stores.flatMap(listDeviceViolations),
    ...stores.flatMap(listCountViolations),
    ...listTransferViolations(stores),
  ];
}
