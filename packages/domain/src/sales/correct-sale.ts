import { object, type InferType } from 'yup';
import { listSaleAccessories } from '../accessories/sale-accessories';
import type { AuditValue } from '../audit/tables';
import { PAYMENT_METHODS } from '../cash/tables';
import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { updateRow } from '../operations/rows';
import { priceSchema } from '../operations/schemas';
import {
  findReceivable,
  reassignReceivable,
  rewriteReceivable,
} from '../receivables/receivable-records';
import { listPayments, rewritePayments } from '../transactions/payments';
import type { DeviceTransactionRow } from '../transactions/tables';
import { assertSaleNotReturned, findLinkedTransaction } from '../transactions/transaction-records';
import { sumAmounts } from '../values/money';
import { calculateBalanceKurus, settlementFields, splitPayments } from './settlement';

/** A sale's amounts must add up, so a correction replaces all of them together. */
export const settlementSchema = object({ ...settlementFields, tradeInKurus: priceSchema }).exact();

export type Settlement = InferType<typeof settlementSchema>;

export async function correctSettlement(
  context: MutationContext,
  sale: DeviceTransactionRow,
  settlement: Settlement,
): Promise<void> {
  const { priceKurus, payments, receivable = null, tradeInKurus = 0 } = settlement;
  await assertSaleNotReturned(context, sale.id);
  const tradeIn = await findLinkedTransaction(context, sale.id, 'purchase');
  const hasTradeIn = tradeIn !== undefined;
  const hasTradeInValue = tradeInKurus > 0;
  if (hasTradeIn !== hasTradeInValue) {
    throw new DomainError(
      'INVALID_INPUT',
      `tradeInKurus is required exactly if saleId=${sale.id} has a trade-in`,
    );
  }
  const accessories = await listSaleAccessories(context, sale.id);
  const { receipts, payouts } = splitPayments(
    calculateBalanceKurus({ priceKurus, accessories, tradeInKurus }),
    payments,
    receivable,
  );

  await rewritePayments(context, sale, receipts);
  await rewriteReceivable(context, sale, receivable);
  if (tradeIn) {
    const isValueChanged = tradeInKurus !== tradeIn.priceKurus;
    await updateRow(context, 'deviceTransaction', tradeIn.id, {
      priceKurus: tradeInKurus,
      priceEnteredBy: isValueChanged ? context.membership.userId : tradeIn.priceEnteredBy,
      paymentMethod: payouts[0]?.paymentMethod ?? null,
    });
    await rewritePayments(context, tradeIn, payouts);
  }
}

/** Makes the sale's new buyer the debtor of its receivable and the seller of its trade-in. */
export async function correctBuyer(
  context: MutationContext,
  sale: DeviceTransactionRow,
): Promise<void> {
  await reassignReceivable(context, sale);
  const tradeIn = await findLinkedTransaction(context, sale.id, 'purchase');
  if (tradeIn && sale.customerId === null) {
    throw new DomainError(
      'CUSTOMER_REQUIRED',
      `saleId=${sale.id} has a trade-in and no customerId`,
    );
  }
  const saleReturn = await findLinkedTransaction(context, sale.id, 'return');
  for (const transaction of [tradeIn, saleReturn].filter((row) => row !== undefined)) {
    await updateRow(context, 'deviceTransaction', transaction.id, { customerId: sale.customerId });
  }
}

/** Returns the stored settlement as flat values, which the audit log compares. */
export async function getSettlementValues(
  context: MutationContext,
  saleId: string,
): Promise<Record<string, AuditValue>> {
  const payments = await listPayments(context, saleId);
  const receivable = await findReceivable(context, saleId);
  const tradeIn = await findLinkedTransaction(context, saleId, 'purchase');
  const methodTotals = PAYMENT_METHODS.map((method) => {
    const amounts = payments
      .filter(({ paymentMethod }) => paymentMethod === method)
      .map(({ amountKurus }) => amountKurus);
    return [`${method}Kurus`, sumAmounts(amounts)] as const;
  });
  return {
    ...Object.fromEntries(methodTotals),
    tradeInKurus: tradeIn?.priceKurus ?? null,
    receivableKurus: receivable?.amountKurus ?? 0,
    dueDate: receivable?.dueDate ?? null,
  };
}
