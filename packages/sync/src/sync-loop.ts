import { DomainError } from '@phone-shop/domain';
import { ACCOUNT_CACHE_KEY, writeCacheEntry } from './replica/cache';
import { hasOutboxEntry, hasQueuedMutation } from './replica/outbox';
import { listStoreStates } from './replica/store-state';
import { refreshOutboxState, type ConnectionStatus, type SyncContext } from './sync-context';
import { runSyncRound } from './sync-store';
import { getRetryDelayMs, waitForDelay } from './timing';

function getFailureStatus(error: unknown): ConnectionStatus {
  const code = error instanceof DomainError ? error.code : null;
  if (code === 'UNAUTHORIZED') {
    return 'unauthorized';
  }
  return code === 'SERVICE_UNAVAILABLE' ? 'offline' : 'failing';
}

/** Schedules pushes and pulls, one at a time, and waits for server changes between them. */
export class SyncLoop {
  private readonly context: SyncContext;
  private readonly staleStoreIds = new Set<string>();
  private isAccountStale = false;
  private activeRun: Promise<void> | null = null;
  private loopController: AbortController | null = null;
  private longPollController: AbortController | null = null;

  constructor(context: SyncContext) {
    this.context = context;
  }

  /** Syncs everything now and keeps it current. Calling it again skips any backoff delay. */
  start(): void {
    this.stop();
    this.loopController = new AbortController();
    void this.runLoop(this.loopController.signal);
  }

  stop(): void {
    this.loopController?.abort();
    this.longPollController?.abort();
    this.loopController = null;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.activeRun]);
  }

  syncAll(): Promise<void> {
    this.markAllStale();
    return this.syncStaleData();
  }

  syncAccount(): Promise<void> {
    this.isAccountStale = true;
    return this.syncStaleData();
  }

  syncStore(storeId: string): Promise<void> {
    this.staleStoreIds.add(storeId);
    return this.syncStaleData();
  }

  /** Syncs the store in the background if the loop is running. The loop retries a failure. */
  scheduleSync(storeId: string): void {
    if (this.loopController) {
      this.syncStore(storeId).catch(() => undefined);
    }
  }

  private markAllStale(): void {
    this.isAccountStale = true;
    for (const store of this.context.state.getState().account?.stores ?? []) {
      this.staleStoreIds.add(store.id);
    }
  }

  private syncStaleData(): Promise<void> {
    if (this.isAccountStale || this.staleStoreIds.size > 0) {
      this.activeRun ??= this.runUntilCurrent();
    }
    return this.activeRun ?? Promise.resolve();
  }

  private async runUntilCurrent(): Promise<void> {
    const { state } = this.context;
    try {
      while (this.isAccountStale || this.staleStoreIds.size > 0) {
        await this.runNextStep();
      }
      state.setState({
        connectionStatus: 'online',
        lastSyncedAt: this.context.getNow().toISOString(),
      });
    } catch (error) {
      this.markAllStale();
      state.setState({ connectionStatus: getFailureStatus(error) });
      // Ending the long poll makes the loop schedule the retry.
      this.longPollController?.abort();
      throw error;
    } finally {
      this.activeRun = null;
    }
  }

  private async runNextStep(): Promise<void> {
    const [storeId] = this.staleStoreIds;
    if (this.isAccountStale || storeId === undefined) {
      this.isAccountStale = false;
      // This step follows every failure, which can leave the outbox state stale.
      await refreshOutboxState(this.context);
      await this.refreshAccount();
      return;
    }
    this.staleStoreIds.delete(storeId);
    const isCurrent = await runSyncRound(this.context, storeId);
    this.context.state.setState({ connectionStatus: 'online' });
    if (!isCurrent) {
      this.staleStoreIds.add(storeId);
    }
  }

  private async refreshAccount(): Promise<void> {
    const { database, state, transport } = this.context;
    const knownStoreIds = state.getState().account?.stores.map(({ id }) => id) ?? [];
    const account = await transport.getAccount();
    await writeCacheEntry(database, ACCOUNT_CACHE_KEY, account);
    state.setState({ account });

    const accountStoreIds = account.stores.map(({ id }) => id);
    for (const storeId of accountStoreIds) {
      if (!knownStoreIds.includes(storeId) || !state.getState().memberships[storeId]) {
        this.staleStoreIds.add(storeId);
      }
    }
    for (const { storeId, membership } of await listStoreStates(database)) {
      // A former store's retained mutations must still reach the server after a restore.
      const hasLocalData = membership !== null || (await hasOutboxEntry(database, storeId));
      const isRemoved = hasLocalData && !accountStoreIds.includes(storeId);
      if (isRemoved || (await hasQueuedMutation(database, storeId))) {
        this.staleStoreIds.add(storeId);
      }
    }
  }

  private async runLoop(signal: AbortSignal): Promise<void> {
    const { state } = this.context;
    let failureCount = 0;
    this.markAllStale();
    while (!signal.aborted && state.getState().connectionStatus !== 'unauthorized') {
      try {
        await this.syncStaleData();
        await this.waitForServerChange(signal);
        failureCount = 0;
      } catch {
        // A failed long poll sets no status: the sync that follows the delay reports the cause.
        this.markAllStale();
        await waitForDelay(getRetryDelayMs(failureCount++), signal);
      }
    }
  }

  private async waitForServerChange(loopSignal: AbortSignal): Promise<void> {
    const { database, state, transport } = this.context;
    const storeStates = await listStoreStates(database);
    if (loopSignal.aborted) {
      return;
    }
    const request = {
      accountVersion: state.getState().account?.version ?? 0,
      stores: storeStates.flatMap(({ storeId, storeEpoch, cursor }) =>
        cursor ? [{ storeId, storeEpoch, version: cursor.version }] : [],
      ),
    };

    this.longPollController = new AbortController();
    const changes = await transport.waitForChange(request, this.longPollController.signal);
    this.isAccountStale ||= changes.isAccountChanged;
    for (const storeId of changes.changedStoreIds) {
      this.staleStoreIds.add(storeId);
    }
  }
}
