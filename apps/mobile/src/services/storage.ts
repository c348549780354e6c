import type { SqliteConnection } from '@phone-shop/sync';

export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => unknown;
}

export interface SqliteDriver {
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
}

export interface StorageServices {
  sqlite: SqliteDriver;
  /** The Keychain or the Android Keystore. */
  secureStorage: KeyValueStorage;
  preferenceStorage: KeyValueStorage;
}
