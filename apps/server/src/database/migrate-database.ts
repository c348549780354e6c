import { runMigrations as migrateJobQueue } from 'graphile-worker';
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

async function migrateTables(database: ServerDatabase): Promise<void> {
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

/**
 * Safe when processes start together. Kysely and the job queue both create their migration tables
 * before they take a lock, so one advisory lock, held on a separate connection, covers both.
 */
export function migrateDatabase(database: ServerDatabase, databaseUrl: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended('migrations', 0))`.execute(transaction);
    await migrateJobQueue({ connectionString: databaseUrl });
    await migrateTables(database);
  });
}
