import type { SqliteConnection } from '../sqlite/connection';
import { localSchemaSql } from './local';
import { tradingSchemaSql } from './trading';

/** `PRAGMA user_version` holds the number of applied migrations. Released ones never change. */
const MIGRATIONS = [[localSchemaSql, tradingSchemaSql].join('')];

export async function migrateReplica(sqlite: SqliteConnection): Promise<void> {
  const [row] = await sqlite.executeStatement('pragma user_version', []);
  const appliedCount = Number(row?.user_version);

  for (const [index, migrationSql] of MIGRATIONS.entries()) {
    if (index >= appliedCount) {
      await sqlite.executeScript(
        `begin; ${migrationSql} pragma user_version = ${index + 1}; commit;`,
      );
    }
  }
}
