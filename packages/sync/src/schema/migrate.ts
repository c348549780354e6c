import type { SqliteConnection } from '../sqlite/connection';
import { accessorySchemaSql } from './accessories';
import { countSchemaSql } from './counts';
import { derivedTableSchemaSql } from './derived-tables';
import { documentSchemaSql } from './documents';
import { localSchemaSql } from './local';
import { smsConfirmationSchemaSql } from './sms-confirmations';
import { tradingSchemaSql } from './trading';

/** `PRAGMA user_version` holds the number of applied migrations. Released ones never change. */
export const MIGRATIONS = [
  [
    localSchemaSql,
    tradingSchemaSql,
    smsConfirmationSchemaSql,
    documentSchemaSql,
    countSchemaSql,
    accessorySchemaSql,
  ].join(''),
  derivedTableSchemaSql,
];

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
