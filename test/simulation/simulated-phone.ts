import { DomainError } from '@phone-shop/domain';
import { createApiClient, createSyncTransport } from '@phone-shop/mobile/api';
import { SyncClient, type SqliteConnection } from '@phone-shop/sync';
import { createSqlJsDriver } from '@phone-shop/test/sql-js';
import type { Random } from './random';
import {
  createNetwork,
  type ApiRequest,
  type ApiResponse,
  type SimulationServer,
} from './simulation-server';

const REPLICA_NAME = 'replica';

class InjectedStorageError extends Error {}

export interface User {
  id: string;
  name: string;
  email: string;
}

/** A request in flight. `response` is set once the server has handled it. */
export interface Exchange {
  request: ApiRequest;
  response: ApiResponse | null;
  resolve(response: ApiResponse): void;
  reject(error: Error): void;
}

/**
 * The real sync client and API client. Each method returns only when the client is idle or waits for
 * `exchange`, so the order of events depends on the seed and never on timing.
 */
export class SimulatedPhone {
  client: SyncClient;
  exchange: Exchange | null = null;
  clockSkewMs = 0;
  /** The number of SQLite statements that succeed before one fails. */
  statementsUntilFailure = Infinity;
  token = '';
  private readonly sqlite = createSqlJsDriver();
  private waiter: { resolve(): void; reject(error: unknown): void };

  constructor(
    readonly user: User,
    private readonly server: SimulationServer,
    private readonly random: Random,
  ) {}

  async signIn() {
    this.token = await this.server.createToken(this.user.email);
    await this.restartApp();
  }

  isSessionExpired() {
    return this.client.state.getState().connectionStatus === 'unauthorized';
  }

  /** Discards everything in memory and keeps the SQLite database. */
  async restartApp() {
    await this.stopApp();
    const network = createNetwork((request) => this.holdRequest(request));
    this.client = await SyncClient.open({
      sqlite: await this.openSqlite(),
      transport: createSyncTransport(createApiClient(network, this.token)),
      createId: this.random.createId,
      getNow: () => new Date(this.server.clock.nowMs + this.clockSkewMs),
    });
  }

  /** Syncs one store or, without `storeId`, the account and every store. */
  startSync(storeId?: string) {
    return this.runUntilBlocked(() => {
      const { loop } = this.client;
      (storeId ? loop.syncStore(storeId) : loop.syncAll()).then(
        () => this.waiter.resolve(),
        (error) => this.handleSyncError(error),
      );
    });
  }

  receiveResponse(response: ApiResponse) {
    return this.runUntilBlocked(() => this.takeExchange().resolve(response));
  }

  failRequest() {
    return this.runUntilBlocked(() => this.takeExchange().reject(new Error('Connection lost')));
  }

  async deleteApp() {
    await this.stopApp();
    await this.sqlite.deleteDatabase(REPLICA_NAME);
  }

  private async stopApp() {
    this.takeExchange()?.reject(new Error('The app stopped'));
    await this.client?.close();
  }

  private handleSyncError(error: unknown) {
    if (error instanceof DomainError || error instanceof InjectedStorageError) {
      this.waiter.resolve();
    } else {
      this.waiter.reject(error);
    }
  }

  private runUntilBlocked(resumeClient: () => void) {
    return new Promise<void>((resolve, reject) => {
      this.waiter = { resolve, reject };
      resumeClient();
    });
  }

  private holdRequest(request: ApiRequest) {
    return new Promise<ApiResponse>((resolve, reject) => {
      this.exchange = { request, response: null, resolve, reject };
      this.waiter.resolve();
    });
  }

  private takeExchange() {
    const { exchange } = this;
    this.exchange = null;
    return exchange;
  }

  private async openSqlite(): Promise<SqliteConnection> {
    const connection = await this.sqlite.openDatabase(REPLICA_NAME);
    // sql.js would emulate a journal file for each transaction, which is slow.
    await connection.executeScript('pragma journal_mode = memory');
    return {
      ...connection,
      executeStatement: (sql, parameters) =>
        this.statementsUntilFailure-- === 0
          ? Promise.reject(new InjectedStorageError('disk I/O error'))
          : connection.executeStatement(sql, parameters),
    };
  }
}
