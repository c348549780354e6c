import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';

/** A payload is a store id or a user id, optionally followed by the id of the writing session. */
export const CHANGE_CHANNEL = 'changes';

const BROADCAST_EVENT = 'broadcast';
const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5000;
// The connection sends nothing, so only TCP keep-alive detects a peer that vanished.
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Holds the process's one `LISTEN` connection and dispatches its notifications. */
export class ChangeListener {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly databaseUrl: string;
  private readonly logger: Logger;
  private client: pg.Client | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  isClosed = false;

  constructor(databaseUrl: string, logger: Logger) {
    this.databaseUrl = databaseUrl;
    this.logger = logger;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('notification', ({ payload = '' }) => {
      const [id = '', originSessionId] = payload.split(' ');
      this.emitter.emit(id, originSessionId);
    });
    client.on('error', (err) => this.logger.warn({ err }, 'LISTEN connection lost'));
    client.once('end', () => this.scheduleReconnect());

    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      // Notifications sent while disconnected are lost, so every subscriber checks again.
      this.emitter.emit(BROADCAST_EVENT);
    } catch (err) {
      this.logger.warn({ err }, 'LISTEN connection failed');
      await client.end();
    }
  }

  /** Calls `listener` when a store or user in `ids` may have changed. Returns the unsubscriber. */
  subscribe(ids: string[], listener: (originSessionId?: string) => void): () => void {
    const eventNames = [...ids, BROADCAST_EVENT];
    eventNames.forEach((eventName) => this.emitter.on(eventName, listener));
    return () => eventNames.forEach((eventName) => this.emitter.off(eventName, listener));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.emitter.emit(BROADCAST_EVENT);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (!this.isClosed) {
      this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    }
  }
}
