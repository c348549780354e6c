export { readCacheEntry, writeCacheEntry } from './replica/cache';
export { openReplica } from './replica/open-replica';
export type { OutboxEntry } from './replica/outbox';
export type { ReplicaDatabase } from './replica/tables';
export type { SqliteConnection, SqliteValue } from './sqlite/connection';
export { SyncClient } from './sync-client';
export type { ConnectionStatus, ReplicaChange, SyncState } from './sync-context';
export { withTimeout } from './timing';
export type { SyncTransport } from './transport';
