import type { SaleAccessory } from '../accessories/sale-accessories';
import { DomainError } from '../errors';
import { priceSchema } from '../operations/schemas';
import { receivableTermsSchema, type ReceivableTerms } from '../receivables/receivable-records';
import { paymentsSchema, type Payment } from '../transactions/payments';
import { sumAmounts } from '../values/money';

/** `payments` is money in or, if the trade-in is worth more than the goods, the one payment out. */
export const settlementFields = {
  priceKurus: priceSchema.required(),
  payments: paymentsSchema.required(),
  receivable: receivableTermsSchema.nullable().optional().default(undefined),
};

interface SaleAmounts {
  priceKurus: number;
  accessories: Pick<SaleAccessory, 'quantity' | 'unitPriceKurus'>[];
  tradeInKurus: number;
}

/** Returns what the customer owes. A negative balance is what the shop pays the customer. */
export function calculateBalanceKurus({
  priceKurus,
  accessories,
  tradeInKurus,
}: SaleAmounts): number {
  const accessoriesKurus = sumAmounts(
    accessories.map(({ quantity, unitPriceKurus }) => quantity * (unitPriceKurus ?? 0)),
  );
  return priceKurus + accessoriesKurus - tradeInKurus;
}

/** Open credit is cancelled before any money is refunded. */
export function calculateRefundKurus(salePriceKurus: number, openKurus: number): number {
  return Math.max(0, salePriceKurus - openKurus);
}

/** Checks that the payments and the receivable settle the balance, and gives each its direction. */
export function splitPayments(
  balanceKurus: number,
  payments: Payment[],
  receivable: ReceivableTerms | null,
): { receipts: Payment[]; payouts: Payment[] } {
  const isPayout = balanceKurus < 0;
  const paidKurus = sumAmounts(payments.map(({ amountKurus }) => amountKurus));
  const settledKurus = paidKurus + (receivable?.amountKurus ?? 0);
  const isValidPayout = payments.length === 1 && receivable === null;
  if (settledKurus !== Math.abs(balanceKurus) || (isPayout && !isValidPayout)) {
    throw new DomainError(
      'PAYMENT_TOTAL_MISMATCH',
      `settledKurus=${settledKurus} does not settle balanceKurus=${balanceKurus}`,
    );
  }
  return isPayout ? { receipts: [], payouts: payments } : { receipts: payments, payouts: [] };
}
