import {
  calculateBalanceKurus,
  formatMoney,
  PAYMENT_METHODS,
  sumAmounts,
  type Payment,
  type PaymentMethod,
  type PlainDate,
  type SaleAccessory,
  type Settlement,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { boolean, object, string } from 'yup';
import {
  amountFieldSchema,
  noteFieldSchema,
  requiredMoneyFieldSchema,
  toAmountText,
  toKurus,
} from '../../forms';
import { getLanguage } from '../../i18n';

/** The values that the Sale form and the correction of a sale have in common. */
export interface SettlementValues {
  price: string;
  /** Empty without a trade-in. */
  tradeInPrice: string;
  accessories: SaleAccessory[];
  paymentMethod: PaymentMethod;
  /** If true, `splitAmounts` and `hasReceivable` apply in place of `paymentMethod`. */
  isSplit: boolean;
  splitAmounts: Record<PaymentMethod, string>;
  hasReceivable: boolean;
  dueDate: PlainDate | null;
  customerId: string | null;
  note: string;
}

export interface SettlementTotals {
  balanceKurus: number;
  /** A payout, or a balance of zero, cannot be split. */
  isSplit: boolean;
  payments: Payment[];
  /** The balance less the payments. */
  remainderKurus: number;
}

export function getSettlementTotals(values: SettlementValues): SettlementTotals {
  const balanceKurus = calculateBalanceKurus({
    priceKurus: toKurus(values.price),
    accessories: values.accessories,
    tradeInKurus: toKurus(values.tradeInPrice),
  });
  const isSplit = values.isSplit && balanceKurus > 0;
  const splitPayments = PAYMENT_METHODS.map((paymentMethod) => ({
    paymentMethod,
    amountKurus: toKurus(values.splitAmounts[paymentMethod]),
  }));
  const singlePayment = {
    paymentMethod: values.paymentMethod,
    amountKurus: Math.abs(balanceKurus),
  };
  const payments = (isSplit ? splitPayments : [singlePayment]).filter(
    ({ amountKurus }) => amountKurus > 0,
  );
  const remainderKurus =
    Math.abs(balanceKurus) - sumAmounts(payments.map(({ amountKurus }) => amountKurus));
  return { balanceKurus, isSplit, payments, remainderKurus };
}

function getRemainderError(values: SettlementValues): string | null {
  const { remainderKurus } = getSettlementTotals(values);
  const amount = formatMoney(Math.abs(remainderKurus), getLanguage());
  if (remainderKurus < 0) {
    return t('sales.overpaid', { amount });
  }
  return remainderKurus > 0 && !values.hasReceivable ? t('sales.underpaid', { amount }) : null;
}

export function isBuyerRequired(values: SettlementValues): boolean {
  return (
    values.tradeInPrice !== '' ||
    (values.hasReceivable && getSettlementTotals(values).remainderKurus > 0)
  );
}

export const settlementFormSchema = object({
  price: requiredMoneyFieldSchema,
  splitAmounts: object({
    cash: amountFieldSchema,
    card: amountFieldSchema,
    transfer: amountFieldSchema,
  }),
  hasReceivable: boolean().test('remainder', (_value, context) => {
    const message = getRemainderError(context.parent as SettlementValues);
    return message === null || context.createError({ message });
  }),
  customerId: string()
    .nullable()
    .test(
      'buyer',
      () => t('errors.CUSTOMER_REQUIRED'),
      (customerId, { parent }) =>
        Boolean(customerId) || !isBuyerRequired(parent as SettlementValues),
    ),
  note: noteFieldSchema,
});

export const EMPTY_SPLIT_AMOUNTS = { cash: '', card: '', transfer: '' };

type KnownSale = Partial<Settlement> &
  Partial<Pick<SettlementValues, 'accessories' | 'customerId'>> & { note?: string | null };

export function toSettlementValues({
  payments = [],
  receivable,
  ...sale
}: KnownSale): SettlementValues {
  const isSplit = payments.length > 1 || Boolean(receivable);
  const amounts = payments.map(
    ({ paymentMethod, amountKurus }) => [paymentMethod, toAmountText(amountKurus)] as const,
  );
  return {
    price: toAmountText(sale.priceKurus),
    tradeInPrice: toAmountText(sale.tradeInKurus),
    accessories: sale.accessories ?? [],
    paymentMethod: payments[0]?.paymentMethod ?? 'cash',
    isSplit,
    splitAmounts: { ...EMPTY_SPLIT_AMOUNTS, ...Object.fromEntries(isSplit ? amounts : []) },
    hasReceivable: Boolean(receivable),
    dueDate: receivable?.dueDate ?? null,
    customerId: sale.customerId ?? null,
    note: sale.note ?? '',
  };
}

/** `values` must have passed `settlementFormSchema`. */
export function toSettlement(values: SettlementValues): Omit<Settlement, 'tradeInKurus'> {
  const { payments, remainderKurus } = getSettlementTotals(values);
  return {
    priceKurus: toKurus(values.price),
    payments,
    receivable:
      remainderKurus > 0 ? { amountKurus: remainderKurus, dueDate: values.dueDate } : null,
  };
}
