import {
  DomainError,
  type Account,
  type Membership,
  type PullCursor,
  type QueryContext,
  type SyncedTableName,
  type Timestamp,
} from '@phone-shop/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { SyncedColumns } from './replica/open-replica';
import { getOutboxSummary, type OutboxSummary } from './replica/outbox';
import type { ReplicaDatabase } from './replica/tables';
import type { SyncTransport } from './transport';

export type ConnectionStatus = 'connecting' | 'online' | 'offline' | 'failing' | 'unauthorized';

export interface SyncState extends OutboxSummary {
  account: Account | null;
  /** The membership of each store whose rows are in the replica, by store id. */
  memberships: Record<string, Membership | undefined>;
  /** The downloaded fraction of each store's latest whole-store load, by store id. */
  loadProgress: Record<string, number | undefined>;
  connectionStatus: ConnectionStatus;
  lastSyncedAt: Timestamp | null;
}

export interface ReplicaChange {
  storeId: string;
  tableNames: ReadonlySet<SyncedTableName>;
  /** True if the store's rows were replaced or erased, so earlier results may be unauthorized. */
  isReload: boolean;
}

/** A multi-page pull whose pages so far are in the `stagedRows` table. */
export interface PartialPull {
  storeEpoch: string;
  cursor: PullCursor;
  isReload: boolean;
  rowCount: number;
  totalRowCount: number | null;
}

export interface SyncContext {
  database: ReplicaDatabase;
  syncedColumns: SyncedColumns;
  transport: SyncTransport;
  state: StoreApi<SyncState>;
  partialPulls: Map<string, PartialPull>;
  createId: () => string;
  getNow: () => Date;
  publishChange: (change: ReplicaChange) => void;
}

export function createQueryContext(
  { state }: SyncContext,
  database: ReplicaDatabase,
  storeId: string,
): QueryContext {
  const membership = state.getState().memberships[storeId];
  if (!membership) {
    throw new DomainError('FORBIDDEN', `storeId=${storeId} is not in the replica`);
  }
  return { database: database.$pickTables<SyncedTableName>(), storeId, membership };
}

export async function discardPartialPull(context: SyncContext, storeId: string): Promise<void> {
  context.partialPulls.delete(storeId);
  await context.database.deleteFrom('stagedRows').where('storeId', '=', storeId).execute();
}

export async function refreshOutboxState({ database, state }: SyncContext): Promise<void> {
  state.setState(await getOutboxSummary(database));
}

/** Announces the store's new rows and membership. `membership` is undefined for an erased store. */
export function publishReload(
  context: SyncContext,
  storeId: string,
  membership: Membership | undefined,
): void {
  context.state.setState(({ memberships }) => ({
    memberships: { ...memberships, [storeId]: membership },
  }));
  context.publishChange({
    storeId,
    tableNames: new Set(context.syncedColumns.keys()),
    isReload: true,
  });
}
