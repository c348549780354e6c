export type SqliteValue = string | number | null;

/** One SQLite connection. The dialect serializes its use, so an adapter needs no locking. */
export interface SqliteConnection {
  executeStatement(sql: string, parameters: SqliteValue[]): Promise<Record<string, unknown>[]>;
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
