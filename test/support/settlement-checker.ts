import { sumAmounts, type QueryContext } from '@phone-shop/domain';

/**
 * Recomputes every transaction's settlement from the stored rows, independently of the operations.
 * Returns the ids of the transactions whose price differs from payments + trade-in + credit.
 */
export async function listUnsettledTransactions(
  database: QueryContext['database'],
  storeId: string,
) {
  const transactions = await database
    .selectFrom('deviceTransaction')
    .selectAll()
    .where('storeId', '=', storeId)
    .execute();
  const movements = await database
    .selectFrom('cashMovement')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('reversedAt', 'is', null)
    .execute();
  const receivables = await database
    .selectFrom('receivable')
    .selectAll()
    .where('storeId', '=', storeId)
    .execute();
  const lines = await database
    .selectFrom('accessoryMovement')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('deletedAt', 'is', null)
    .execute();

  function sumCash(sourceId: string | undefined) {
    return sumAmounts(
      movements
        .filter((movement) => movement.sourceId === sourceId)
        .map(({ direction, amountKurus }) => (direction === 'in' ? amountKurus : -amountKurus)),
    );
  }

  function findLinked(saleId: string, kind: string) {
    return transactions.find((row) => row.saleId === saleId && row.kind === kind && !row.deletedAt);
  }

  function getSaleSettledKurus(saleId: string) {
    const tradeIn = findLinked(saleId, 'purchase');
    const saleReturn = findLinked(saleId, 'return');
    const receivable = receivables.find((row) => row.saleId === saleId);
    const paidKurus = sumCash(saleId) + sumCash(receivable?.id);
    const tradeInKurus = (tradeIn?.priceKurus ?? 0) + sumCash(tradeIn?.id);
    const cancelledKurus = (saleReturn?.priceKurus ?? 0) + sumCash(saleReturn?.id);
    const accessoriesKurus = sumAmounts(
      lines
        .filter((line) => line.saleId === saleId)
        .map((line) => -line.quantityDelta * (line.unitPriceKurus ?? 0)),
    );
    return (
      paidKurus + tradeInKurus + (receivable?.openKurus ?? 0) + cancelledKurus - accessoriesKurus
    );
  }

  function isSettled({ id, kind, saleId, priceKurus, deletedAt }: (typeof transactions)[number]) {
    if (kind === 'sale') {
      return getSaleSettledKurus(id) === (deletedAt ? 0 : priceKurus);
    }
    // A trade-in or a return is checked as part of its sale.
    if (saleId && !deletedAt) {
      return true;
    }
    return -sumCash(id) === (kind === 'purchase' && !deletedAt ? priceKurus : 0);
  }

  return transactions.filter((transaction) => !isSettled(transaction)).map(({ id }) => id);
}
