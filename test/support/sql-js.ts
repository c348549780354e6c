import type { SqliteDriver } from '@phone-shop/mobile/services';
import initSqlJs, { type Database } from 'sql.js';

function readRows(database: Database, sql: string, parameters: initSqlJs.SqlValue[]) {
  const statement = database.prepare(sql, parameters);
  try {
    const columnNames = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const values = statement.get();
      rows.push(Object.fromEntries(columnNames.map((name, index) => [name, values[index]])));
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** In-memory SQLite. A database keeps its contents when closed, like a file, until it is deleted. */
export function createSqlJsDriver(): SqliteDriver {
  const databases = new Map<string, Database>();
  return {
    async openDatabase(name) {
      const database = databases.get(name) ?? new (await initSqlJs()).Database();
      databases.set(name, database);
      return {
        executeStatement: async (sql, parameters) => readRows(database, sql, parameters),
        executeScript: async (sql) => void database.exec(sql),
        close: async () => undefined,
      };
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
