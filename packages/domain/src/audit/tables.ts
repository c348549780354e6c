import type { SyncedRow } from '../operations/synced-row';
import type { Timestamp } from '../values/period';

export type AuditRecordType =
  | 'device'
  | 'purchase'
  | 'sale'
  | 'return'
  | 'write_off'
  | 'cash_movement'
  | 'customer'
  | 'document'
  | 'accessory'
  | 'accessory_movement';

export type AuditValue = string | number | boolean | null;

export interface AuditChange {
  field: string;
  previousValue: AuditValue;
  newValue: AuditValue;
}

export interface AuditEntryRow extends SyncedRow {
  action: 'updated' | 'deleted';
  recordType: AuditRecordType;
  recordId: string;
  recordName: string;
  deviceId: string | null;
  /** A JSON array of `AuditChange`. */
  changesJson: string;
  createdBy: string;
  createdAt: Timestamp;
}
