import type { ErrorCode } from '@phone-shop/domain';

/** The outcome of a processed mutation id, so that a repeated request is not applied twice. */
interface MutationOutcomeRow {
  storeId: string;
  id: string;
  resultJson: string | null;
  errorCode: ErrorCode | null;
}

export interface SyncTables {
  mutationOutcome: MutationOutcomeRow;
}
