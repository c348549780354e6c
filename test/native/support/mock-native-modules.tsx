// Replaces the third-party native modules that jest-expo leaves without behaviour.
import type { SqliteValue } from '@phone-shop/sync';
import { createSqlJsDriver } from '../../support/sql-js';

const mockSqliteDriver = createSqlJsDriver();
export const mockKeychain = new Map<string, string>();
export const mockKeyValueStore = new Map<string, string>();

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name: string) {
    const connection = await mockSqliteDriver.openDatabase(name);
    return {
      getAllAsync: (sql: string, values: SqliteValue[]) => connection.executeStatement(sql, values),
      execAsync: (sql: string) => connection.executeScript(sql),
      closeAsync: () => connection.close(),
    };
  },
  deleteDatabaseAsync: (name: string) => mockSqliteDriver.deleteDatabase(name),
}));

jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItemSync: (key: string) => mockKeyValueStore.get(key) ?? null,
    setItemSync: (key: string, value: string) => mockKeyValueStore.set(key, value),
  },
}));

jest.mock('expo-secure-store', () => ({
  getItem: (key: string) => mockKeychain.get(key) ?? null,
  setItem: (key: string, value: string) => mockKeychain.set(key, value),
}));

jest.mock('expo-crypto', () => ({
  randomUUID: () => crypto.randomUUID(),
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(bytes),
}));

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  setBadgeCountAsync: async () => true,
}));

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: jest.fn(() => null),
  PermissionStatus: { UNDETERMINED: 'undetermined' },
}));

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-webview', () => ({}));
