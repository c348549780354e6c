import {
  DomainError,
  type Account,
  type MutationInput,
  type MutationName,
  type MutationOutput,
  type QueryInput,
  type QueryName,
  type QueryOutput,
  type Timestamp,
} from '@phone-shop/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LocalExecutor } from './local-executor';
import { ACCOUNT_CACHE_KEY, readCacheEntry } from './replica/cache';
import { openReplica, readSyncedColumns } from './replica/open-replica';
import { deleteDismissedEntries, deleteExpiredEntries, getOutboxSummary } from './replica/outbox';
import { listStoreStates, readMemberships } from './replica/store-state';
import type { ReplicaDatabase } from './replica/tables';
import type { SqliteConnection } from './sqlite/connection';
import {
  refreshOutboxState,
  type ReplicaChange,
  type SyncContext,
  type SyncState,
} from './sync-context';
import { SyncLoop } from './sync-loop';
import { eraseStore } from './sync-store';
import { withTimeout } from './timing';
import { createAbortableTransport, type SyncTransport } from './transport';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export interface SyncClientOptions {
  sqlite: SqliteConnection;
  transport: SyncTransport;
  createId: () => string;
  getNow: () => Date;
}

type ChangeListener = (change: ReplicaChange) => void;

/** One user's replica, outbox and sync loop. */
export class SyncClient {
  readonly database: ReplicaDatabase;
  readonly state: StoreApi<SyncState>;
  readonly loop: SyncLoop;
  private readonly context: SyncContext;
  private readonly executor: LocalExecutor;
  private readonly changeListeners = new Set<ChangeListener>();
  private readonly transportController = new AbortController();

  private constructor(context: Omit<SyncContext, 'publishChange'>) {
    this.context = {
      ...context,
      transport: createAbortableTransport(context.transport, this.transportController.signal),
      publishChange: (change) => this.changeListeners.forEach((listener) => listener(change)),
    };
    this.database = context.database;
    this.state = context.state;
    this.executor = new LocalExecutor(this.context);
    this.loop = new SyncLoop(this.context);
  }

  /** Opens the replica without any network request. */
  static async open({ sqlite, ...options }: SyncClientOptions): Promise<SyncClient> {
    const database = await openReplica(sqlite);
    await deleteExpiredEntries(database, options.getNow());
    // A pull does not resume after a restart, and the member may since have lost the store.
    await database.deleteFrom('stagedRows').execute();
    const initialState: SyncState = {
      ...(await getOutboxSummary(database)),
      account: await readCacheEntry<Account>(database, ACCOUNT_CACHE_KEY),
      memberships: await readMemberships(database),
      loadProgress: {},
      connectionStatus: 'connecting',
      lastSyncedAt: null,
    };
    return new SyncClient({
      ...options,
      database,
      syncedColumns: await readSyncedColumns(database),
      state: createStore(() => initialState),
      partialPulls: new Map(),
    });
  }

  runQuery<Name extends QueryName>(
    storeId: string,
    name: Name,
    input: QueryInput<Name>,
  ): Promise<QueryOutput<Name>> {
    return this.executor.runQuery(storeId, name, input);
  }

  /** `occurredAt` defaults to now. A resubmitted mutation passes its original time. */
  async runMutation<Name extends MutationName>(
    storeId: string,
    name: Name,
    input: MutationInput<Name>,
    occurredAt?: Timestamp,
  ): Promise<MutationOutput<Name> & { mutationId: string }> {
    const output = await this.executor.runMutation(storeId, name, input, occurredAt);
    this.loop.scheduleSync(storeId);
    return output;
  }

  subscribeToChanges(listener: ChangeListener): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  isQueryAffected(name: QueryName, change: ReplicaChange): boolean {
    return this.executor.isQueryAffected(name, change);
  }

  /** Resolves once the server has processed every mutation queued for the store. */
  waitForStoreSync(storeId: string): Promise<void> {
    return withTimeout(this.loop.syncStore(storeId), ACKNOWLEDGEMENT_TIMEOUT_MS);
  }

  /** Resolves once the server has applied the mutation. Rejects with its error code otherwise. */
  async waitForAcknowledgement(mutationId: string): Promise<void> {
    const entryQuery = this.database.selectFrom('outbox').selectAll().where('id', '=', mutationId);
    const { storeId } = await entryQuery.executeTakeFirstOrThrow();
    await this.waitForStoreSync(storeId);

    const { status, errorCode } = await entryQuery.executeTakeFirstOrThrow();
    if (status !== 'acknowledged') {
      throw new DomainError(
        errorCode ?? 'INTERNAL_ERROR',
        `mutationId=${mutationId} has status=${status}`,
      );
    }
  }

  async retryFailedMutation(mutationId: string): Promise<void> {
    const entries = await this.database
      .updateTable('outbox')
      .set({ status: 'queued', failureCount: 0, errorCode: null })
      .where('id', '=', mutationId)
      .where('status', '=', 'failed')
      .returning('storeId')
      .execute();
    await refreshOutboxState(this.context);
    entries.forEach(({ storeId }) => this.loop.scheduleSync(storeId));
  }

  async discardFailedMutation(mutationId: string): Promise<void> {
    await this.database
      .deleteFrom('outbox')
      .where('id', '=', mutationId)
      .where('status', '=', 'failed')
      .execute();
    await refreshOutboxState(this.context);
  }

  /** Stops syncing and erases what the server can send again. The outbox stays for the next sign-in. */
  async eraseServerData(): Promise<void> {
    await this.disconnectServer();
    await deleteDismissedEntries(this.database);
    for (const { storeId } of await listStoreStates(this.database)) {
      await eraseStore(this.context, storeId);
    }
    // A store whose first load is unfinished has staged rows and no state.
    await this.database.deleteFrom('stagedRows').execute();
    await this.database.deleteFrom('cacheEntry').execute();
  }

  async close(): Promise<void> {
    await this.disconnectServer();
    // Acquiring the connection waits for the statements that are already queued.
    await this.database.connection().execute(() => Promise.resolve());
    await this.database.destroy();
  }

  /** Ends syncing permanently, without waiting for the network. */
  private async disconnectServer(): Promise<void> {
    this.loop.stop();
    this.transportController.abort();
    await this.loop.waitUntilIdle();
  }
}
