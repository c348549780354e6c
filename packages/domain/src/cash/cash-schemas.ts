import { object, string } from 'yup';
import { noteSchema, priceSchema } from '../operations/schemas';
import {
  CASH_DIRECTIONS,
  MANUAL_CASH_CATEGORIES,
  PAYMENT_METHODS,
  type CashDirection,
  type ManualCashCategory,
} from './tables';

/** A repair or a refund can be money in or out, so neither has a fixed direction. */
export const FIXED_CASH_DIRECTIONS: Partial<Record<ManualCashCategory, CashDirection>> = {
  other_income: 'in',
  expense: 'out',
};

export const paymentMethodSchema = string().oneOf(PAYMENT_METHODS);

export const cashEntrySchema = object({
  category: string().oneOf(MANUAL_CASH_CATEGORIES).required(),
  direction: string().oneOf(CASH_DIRECTIONS).required(),
  amountKurus: priceSchema.required(),
  paymentMethod: paymentMethodSchema,
  note: noteSchema.nullable(),
})
  .exact()
  .test(
    'categoryDirection',
    ({ category, direction }) => (FIXED_CASH_DIRECTIONS[category] ?? direction) === direction,
  );
