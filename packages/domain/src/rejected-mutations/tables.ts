import type { ErrorCode } from '../errors';
import type { SyncedRow } from '../operations/synced-row';
import type { Timestamp } from '../values/period';

/** A queued mutation that the server refused. `id` is the mutation's id. */
export interface RejectedMutationRow extends SyncedRow {
  operationName: string;
  inputJson: string;
  errorCode: ErrorCode;
  createdBy: string;
  createdAt: Timestamp;
  /** The author and the owners dismiss separately, so staff cannot hide a conflict from an owner. */
  authorDismissedAt: Timestamp | null;
  ownerDismissedAt: Timestamp | null;
}
