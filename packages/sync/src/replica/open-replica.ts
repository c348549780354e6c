import type { SyncedTableName } from '@phone-shop/domain';
import { Kysely, sql } from 'kysely';
import { migrateReplica } from '../schema/migrate';
import type { SqliteConnection } from '../sqlite/connection';
import { createSqliteDialect } from '../sqlite/dialect';
import type { ReplicaDatabase } from './tables';

const SETTINGS_SQL = `
  pragma journal_mode = wal;
  -- Overwrites the rows that a permission change or a sign-out erases.
  pragma secure_delete = on;
  -- 32 MB. With the default of 2 MB, a first sync writes the same index pages many times.
  pragma cache_size = -32768;
`;

export async function openReplica(sqlite: SqliteConnection): Promise<ReplicaDatabase> {
  await sqlite.executeScript(SETTINGS_SQL);
  await migrateReplica(sqlite);
  return new Kysely({ dialect: createSqliteDialect(sqlite) });
}

/** The column names of each synced table in this version of the app. */
export type SyncedColumns = Map<SyncedTableName, string[]>;

/** A table is synced if it has a `version` column. */
export async function readSyncedColumns(database: ReplicaDatabase): Promise<SyncedColumns> {
  const { rows } = await sql<{ tableName: SyncedTableName; columnNames: string }>`
    select tables.name as tableName, group_concat(columns.name) as columnNames
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table'
    group by tables.name
    having max(columns.name = 'version')
  `.execute(database);
  return new Map(rows.map(({ tableName, columnNames }) => [tableName, columnNames.split(',')]));
}
