import { hasPermission } from '../memberships/permissions';
import { selectMemberName } from '../memberships/select-member-name';
import type { QueryContext } from '../operations/context';
import type { Payment } from './payments';
import type { DeviceTransactionRow } from './tables';
import { selectVisiblePrice } from './visibility';

type VisibleTransaction = Pick<
  DeviceTransactionRow,
  | 'id'
  | 'version'
  | 'deviceId'
  | 'kind'
  | 'priceKurus'
  | 'paymentMethod'
  | 'customerId'
  | 'purchaseId'
  | 'saleId'
  | 'relatedStoreId'
  | 'relatedDeviceId'
  | 'writeOffReason'
  | 'note'
  | 'createdAt'
> & { customerName: string | null; customerPhone: string | null; memberName: string | null };

export interface HistoryEntry extends VisibleTransaction {
  /** The money received at the time of a sale. */
  payments: Payment[];
  /** A sale's price less the price of the purchase that it closed. */
  marginKurus: number | null;
}

function listVisibleTransactions(
  context: QueryContext,
  deviceId: string,
): Promise<VisibleTransaction[]> {
  return context.database
    .selectFrom('deviceTransaction')
    .leftJoin('customer', 'customer.id', 'deviceTransaction.customerId')
    .select([
      'deviceTransaction.id',
      'deviceTransaction.version',
      'deviceId',
      'kind',
      'paymentMethod',
      'customerId',
      'purchaseId',
      'saleId',
      'relatedStoreId',
      'relatedDeviceId',
      'writeOffReason',
      'deviceTransaction.note',
      'deviceTransaction.createdAt',
      'customer.fullName as customerName',
      'customer.phone as customerPhone',
      selectVisiblePrice(context.membership).as('priceKurus'),
      selectMemberName(context, 'deviceTransaction.createdBy').as('memberName'),
    ])
    .where('deviceTransaction.storeId', '=', context.storeId)
    .where('deviceId', '=', deviceId)
    .where('deviceTransaction.deletedAt', 'is', null)
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

function getMarginKurus(
  sale: VisibleTransaction,
  transactions: VisibleTransaction[],
): number | null {
  const costKurus = transactions.find(({ id }) => id === sale.purchaseId)?.priceKurus ?? null;
  return sale.kind === 'sale' && sale.priceKurus !== null && costKurus !== null
    ? sale.priceKurus - costKurus
    : null;
}

/** Returns the device's transactions as the member may see them, newest first. */
export async function getDeviceHistory(
  context: QueryContext,
  deviceId: string,
): Promise<HistoryEntry[]> {
  const transactions = await listVisibleTransactions(context, deviceId);
  const salePayments = await context.database
    .selectFrom('cashMovement')
    .select(['sourceId', 'paymentMethod', 'amountKurus'])
    .where('deviceId', '=', deviceId)
    .where('category', '=', 'device_sale')
    .where('reversedAt', 'is', null)
    .orderBy('amountKurus', 'desc')
    .execute();

  const canViewMargin = hasPermission(context.membership, 'viewFinance');
  return transactions.map((transaction) => ({
    ...transaction,
    payments: salePayments
      .filter(({ sourceId }) => sourceId === transaction.id)
      .map(({ paymentMethod, amountKurus }) => ({ paymentMethod, amountKurus })),
    marginKurus: canViewMargin ? getMarginKurus(transaction, transactions) : null,
  }));
}
