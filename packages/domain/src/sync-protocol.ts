import type { ErrorCode } from './errors';
import type { Membership } from './memberships/permissions';
import type { MutationResult } from './operations/define-operation';
import type { SyncedTableName } from './tables';
import type { Timestamp } from './values/period';

export const MAX_PUSH_MUTATION_COUNT = 200;
export const MAX_PENDING_ROW_COUNT = 10_000;
export const MAX_REQUEST_BODY_BYTES = 1024 * 1024;
export const LONG_POLL_TIMEOUT_MS = 25_000;

export interface QueuedMutation {
  id: string;
  name: string;
  input?: unknown;
  occurredAt: Timestamp;
}

export interface PushRequest {
  storeId: string;
  /** The store epoch that the phone last saw. A database restore changes it. */
  storeEpoch: string;
  mutations: QueuedMutation[];
}

export type MutationOutcome =
  | { mutationId: string; status: 'applied'; result: MutationResult }
  | { mutationId: string; status: 'rejected'; errorCode: ErrorCode };

/** Nothing was applied or read. The phone requeues its acknowledged mutations and reloads. */
export interface StoreRestoredResponse {
  status: 'store_restored';
  storeEpoch: string;
}

export type PushResponse =
  { status: 'processed'; outcomes: MutationOutcome[] } | StoreRestoredResponse;

/** The sort key of the last row of a page. */
export interface PullPosition {
  version: number;
  tableName: string;
  id: string;
}

export interface PullCursor {
  /** Identifies the permissions that the replica's rows were redacted for. */
  accessEpoch: string;
  /** The replica holds every row up to this store version. */
  version: number;
  /** Set between the pages of one pull. */
  position: PullPosition | null;
}

export interface RowIds {
  tableName: string;
  ids: string[];
}

export interface PullRequest {
  storeId: string;
  storeEpoch: string | null;
  /** Null requests the whole store. */
  cursor: PullCursor | null;
  pendingRows: RowIds[];
}

export interface TableRows {
  tableName: SyncedTableName;
  columns: string[];
  rows: unknown[][];
}

export interface PullPage {
  status: 'page';
  storeEpoch: string;
  membership: Membership;
  /** True on the first page of a whole-store load, which replaces the replica's rows. */
  isReload: boolean;
  tables: TableRows[];
  /** Its `position` is null on the last page. */
  cursor: PullCursor;
  /** The number of rows in the whole load, on the first page of a reload. */
  totalRowCount: number | null;
}

export type PullResponse = PullPage | StoreRestoredResponse;

export interface WaitForChangeRequest {
  accountVersion: number;
  stores: { storeId: string; storeEpoch: string; version: number }[];
}

export interface WaitForChangeResponse {
  isAccountChanged: boolean;
  changedStoreIds: string[];
}
