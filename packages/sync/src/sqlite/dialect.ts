import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqliteConnection, SqliteValue } from './connection';

// SQLite has no boolean type, so a boolean column is recognized by its name.
const BOOLEAN_COLUMN_PATTERN = /^(is|has)[A-Z]/;

function toSqliteValue(parameter: unknown): SqliteValue {
  return typeof parameter === 'boolean' ? Number(parameter) : (parameter as SqliteValue);
}

function convertBooleanColumns(rows: Record<string, unknown>[]): void {
  const booleanColumns = Object.keys(rows[0] ?? {}).filter((name) =>
    BOOLEAN_COLUMN_PATTERN.test(name),
  );
  for (const column of booleanColumns) {
    for (const row of rows) {
      row[column] = row[column] === null ? null : row[column] === 1;
    }
  }
}

function createDriver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlite.executeStatement(sql, parameters.map(toSqliteValue));
      convertBooleanColumns(rows);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by the SQLite driver');
    },
  };

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => sqlite.executeScript('begin immediate'),
    commitTransaction: () => sqlite.executeScript('commit'),
    rollbackTransaction: () => sqlite.executeScript('rollback'),
    destroy: () => sqlite.close(),
  };
}

/** `SqliteAdapter` makes Kysely hold a mutex on the connection, so transactions are exclusive. */
export function createSqliteDialect(sqlite: SqliteConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlite),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
