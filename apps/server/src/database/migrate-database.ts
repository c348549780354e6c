import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { MIGRATIONS } from '../migrations';
import type { ServerDatabase } from './tables';

function createMigration(migrationSql: string): Migration {
  return {
    async up(database) {
      await sql.raw(migrationSql).execute(database);
    },
  };
}

/** Kysely holds an advisory lock while migrating, so processes may start concurrently. */
export async function migrateDatabase(database: ServerDatabase): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, migrationSql]) => [name, createMigration(migrationSql)]),
  );
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
