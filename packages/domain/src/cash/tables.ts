import type { SyncedRow } from '../operations/synced-row';
import type { PlainDate, Timestamp } from '../values/period';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const CASH_DIRECTIONS = ['in', 'out'] as const;
export type CashDirection = (typeof CASH_DIRECTIONS)[number];

export const MANUAL_CASH_CATEGORIES = ['expense', 'other_income', 'repair', 'refund'] as const;
export type ManualCashCategory = (typeof MANUAL_CASH_CATEGORIES)[number];

export type CashCategory =
  | ManualCashCategory
  | 'device_purchase'
  | 'device_sale'
  | 'accessory_purchase'
  | 'accessory_sale'
  | 'receivable_payment';

export interface CashMovementRow extends SyncedRow {
  direction: CashDirection;
  category: CashCategory;
  amountKurus: number;
  paymentMethod: PaymentMethod;
  /** The record that created the movement. Null for a manual entry. */
  sourceId: string | null;
  deviceId: string | null;
  accessoryId: string | null;
  /** The sale that the movement pays or refunds. Every member may see such a movement. */
  saleId: string | null;
  /** The device cycle that a repair cost belongs to. */
  purchaseId: string | null;
  note: string | null;
  businessDate: PlainDate;
  createdBy: string;
  createdAt: Timestamp;
  /** A reversed movement stays in the list and is excluded from every total. */
  reversedAt: Timestamp | null;
}
