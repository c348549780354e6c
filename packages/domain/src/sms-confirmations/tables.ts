import type { SyncedRow } from '../operations/synced-row';
import type { Timestamp } from '../values/period';

/** A purchase has at most one row for each pair of seller and device identifier. */
export interface SmsConfirmationRow extends SyncedRow {
  purchaseId: string;
  customerId: string;
  /** The IMEI or serial number that the SMS names. */
  identifier: string;
  /** The recipient of the last SMS. Null if none was sent, or if the customer is erased. */
  phone: string | null;
  status: 'sent' | 'verified' | 'skipped' | 'failed' | 'expired';
  sendCount: number;
  /** The number of incorrect attempts at the current code. */
  attemptCount: number;
  sentAt: Timestamp | null;
  expiresAt: Timestamp | null;
  verifiedAt: Timestamp | null;
  createdBy: string;
  createdAt: Timestamp;
}

export interface SmsConfirmationTables {
  smsConfirmation: SmsConfirmationRow;
}
