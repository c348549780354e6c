import type { SyncedRow } from '../operations/synced-row';
import type { PlainDate, Timestamp } from '../values/period';

/** The part of a sale that was left on credit. */
export interface ReceivableRow extends SyncedRow {
  saleId: string;
  deviceId: string;
  customerId: string;
  amountKurus: number;
  collectedKurus: number;
  /** What is still owed. The rest of `amountKurus` was collected, or cancelled by a return. */
  openKurus: number;
  dueDate: PlainDate | null;
  createdBy: string;
  createdAt: Timestamp;
}
