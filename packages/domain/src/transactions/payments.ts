import { array, object } from 'yup';
import { insertCashMovement } from '../cash/cash-records';
import { paymentMethodSchema } from '../cash/cash-schemas';
import { PAYMENT_METHODS, type CashMovementRow, type PaymentMethod } from '../cash/tables';
import type { MutationContext, QueryContext } from '../operations/context';
import { updateRow } from '../operations/rows';
import { priceSchema } from '../operations/schemas';
import { deriveId } from '../operations/synced-row';
import type { TransactionHeader } from './tables';

export interface Payment {
  paymentMethod: PaymentMethod;
  amountKurus: number;
}

export const paymentsSchema = array(
  object({ paymentMethod: paymentMethodSchema.required(), amountKurus: priceSchema.required() })
    .exact()
    .required(),
).max(PAYMENT_METHODS.length);

/** Returns the id of the cash movement for the transaction's payment at `index`. */
export function getPaymentId(transactionId: string, index: number): string {
  return deriveId(transactionId, `payment/${index}`);
}

export type StoredPayment = Payment & Pick<CashMovementRow, 'id' | 'createdAt'>;

/** Lists the payments of a sale, a receivable or a return, which every member may see. */
export function listPayments(context: QueryContext, sourceId: string): Promise<StoredPayment[]> {
  return context.database
    .selectFrom('cashMovement')
    .select(['id', 'paymentMethod', 'amountKurus', 'createdAt'])
    .where('storeId', '=', context.storeId)
    .where('sourceId', '=', sourceId)
    .where('saleId', 'is not', null)
    .where('reversedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

function insertPayment(
  context: MutationContext,
  transaction: TransactionHeader,
  payment: Payment,
  index: number,
): Promise<void> {
  const isSale = transaction.kind === 'sale';
  return insertCashMovement(context, {
    ...payment,
    id: getPaymentId(transaction.id, index),
    direction: isSale ? 'in' : 'out',
    category: isSale ? 'device_sale' : 'device_purchase',
    saleId: isSale ? transaction.id : null,
    sourceId: transaction.id,
    deviceId: transaction.deviceId,
    createdAt: transaction.createdAt,
  });
}

/** Inserts one cash movement for each payment of a new sale or purchase. */
export async function writePayments(
  context: MutationContext,
  transaction: TransactionHeader,
  payments: Payment[],
): Promise<void> {
  for (const [index, payment] of payments.entries()) {
    await insertPayment(context, transaction, payment, index);
  }
}

/** Corrects the transaction's cash movements in place, on its own date, and reverses any surplus. */
export async function rewritePayments(
  context: MutationContext,
  transaction: TransactionHeader,
  payments: Payment[],
): Promise<void> {
  const movements = await context.database
    .selectFrom('cashMovement')
    .select(['id', 'reversedAt'])
    .where('storeId', '=', context.storeId)
    .where('sourceId', '=', transaction.id)
    .execute();

  for (const index of PAYMENT_METHODS.keys()) {
    const payment = payments[index];
    const movement = movements.find(({ id }) => id === getPaymentId(transaction.id, index));
    if (payment && movement) {
      await updateRow(context, 'cashMovement', movement.id, { ...payment, reversedAt: null });
    } else if (payment) {
      await insertPayment(context, transaction, payment, index);
    } else if (movement?.reversedAt === null) {
      await updateRow(context, 'cashMovement', movement.id, { reversedAt: context.occurredAt });
    }
  }
}
