import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { StorageServices } from '../services';
import { expoSqliteDriver } from './sqlite';

// Readable when iOS launches the app on a locked phone, and never restored to another phone.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeStorageServices: StorageServices = {
  sqlite: expoSqliteDriver,
  secureStorage: {
    getItem: (key) => SecureStore.getItem(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItem(key, value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  preferenceStorage: {
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
    removeItem: (key) => Storage.removeItemSync(key),
  },
};
