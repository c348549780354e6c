import type { PaymentMethod } from '../cash/tables';
import type { SyncedRow } from '../operations/synced-row';
import type { PlainDate, Timestamp } from '../values/period';

export type TransactionKind =
  'purchase' | 'opening_stock' | 'transfer_in' | 'sale' | 'return' | 'transfer_out' | 'write_off';

export const WRITE_OFF_REASONS = ['lost', 'stolen', 'scrapped'] as const;
export type WriteOffReason = (typeof WRITE_OFF_REASONS)[number];

export interface DeviceTransactionRow extends SyncedRow {
  deviceId: string;
  /** The position in the device's history. Phones' clocks differ, so `createdAt` cannot order it. */
  sequenceNumber: number;
  kind: TransactionKind;
  /** Null if the transaction has no price, or if it is a cost that the member may not see. */
  priceKurus: number | null;
  priceEnteredBy: string;
  /** How a purchase or a refund was paid. The payments of a sale are its cash movements. */
  paymentMethod: PaymentMethod | null;
  customerId: string | null;
  /** The transaction that started the cycle. Null on that transaction itself. */
  purchaseId: string | null;
  /** On a return, the returned sale. On a purchase, the sale that took it as a trade-in. */
  saleId: string | null;
  /** On a transfer, the other store and the device's record in it. */
  relatedStoreId: string | null;
  relatedDeviceId: string | null;
  writeOffReason: WriteOffReason | null;
  note: string | null;
  businessDate: PlainDate;
  createdBy: string;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

/** The columns from which a transaction's payments, receivable and device status are derived. */
export type TransactionHeader = Pick<
  DeviceTransactionRow,
  'id' | 'deviceId' | 'kind' | 'customerId' | 'createdAt'
>;
