import { MigrationExecutor } from 'typeorm';
import { connectDatabase } from './dataSource.js';

/**
 * Applies the pending migrations in one transaction.
 * @returns {Promise<string[]>} The names of the applied migrations.
 */
export async function migrateDatabase(databaseUrl) {
  const dataSource = await connectDatabase(databaseUrl);
  try {
    const migrations = await dataSource.transaction(async (manager) => {
      // TypeORM takes no lock, so concurrent runs would apply the same migration twice.
      await manager.query("SELECT pg_advisory_xact_lock(hashtextextended('sifon.migrations', 0))");
      // The default search_path starts with "$user", the private schema for an owner named sifon.
      await manager.query('SET LOCAL search_path = public');
      return new MigrationExecutor(dataSource, manager.queryRunner).executePendingMigrations();
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await dataSource.destroy();
  }
}

/** Throws if the database lacks a migration. */
export async function assertSchemaIsCurrent(dataSource) {
  const pending = await new MigrationExecutor(dataSource).getPendingMigrations();
  if (pending.length > 0) {
    throw new Error(
      `The database schema is ${pending.length} migration(s) behind: run "npm run migrate".`,
    );
  }
}
