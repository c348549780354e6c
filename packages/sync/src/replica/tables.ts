import type {
  DerivedTables,
  ErrorCode,
  MutationName,
  StoreTables,
  SyncedTableName,
  Timestamp,
} from '@phone-shop/domain';
import type { Generated, Kysely } from 'kysely';

export interface OutboxRow {
  sequenceNumber: Generated<number>;
  id: string;
  storeId: string;
  name: MutationName;
  inputJson: string;
  occurredAt: Timestamp;
  /**
   * `failed` means that the server never recorded the mutation, so a retry keeps its id. `deferred`
   * means that its replay after a restore was rejected for a row that another phone may yet replay.
   */
  status: 'queued' | 'acknowledged' | 'rejected' | 'deferred' | 'failed';
  errorCode: ErrorCode | null;
  failureCount: number;
  /** When the server last processed the mutation. A queued entry that has it is a replay. */
  settledAt: Timestamp | null;
}

interface StoreStateRow {
  storeId: string;
  storeEpoch: string;
  /** Null when the next pull must reload the store. */
  cursorJson: string | null;
  /** Null while the replica holds no rows of the store. */
  membershipJson: string | null;
}

/** The pages of a pull, held until the last one arrives. */
interface StagedRowsRow {
  sequenceNumber: Generated<number>;
  storeId: string;
  tableName: SyncedTableName;
  columnsJson: string;
  rowsJson: string;
}

export interface ReplicaTables extends StoreTables {
  cacheEntry: { key: string; valueJson: string };
  deviceTotal: DerivedTables['deviceTotal'];
  outbox: OutboxRow;
  stagedRows: StagedRowsRow;
  storeState: StoreStateRow;
}

export type ReplicaDatabase = Kysely<ReplicaTables>;
