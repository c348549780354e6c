import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver } from '../services';

export const expoSqliteDriver: SqliteDriver = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      executeStatement: (sql, parameters) => database.getAllAsync(sql, parameters),
      executeScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: deleteDatabaseAsync,
};
