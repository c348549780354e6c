import type { SyncedRow } from '../operations/synced-row';
import type { Timestamp } from '../values/period';

export interface CustomerRow extends SyncedRow {
  fullName: string;
  phone: string | null;
  /** T.C. kimlik, tax or passport number. Redacted without `viewIdDocuments`. */
  nationalId: string | null;
  maskedNationalId: string | null;
  note: string | null;
  /** Normalized name and phone digits. Empty once the personal data is erased. */
  searchText: string;
  createdBy: string;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}
