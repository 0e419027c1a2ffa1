import { randomBytes } from 'node:crypto';
import { ensureDatabase, queryServer } from '../../dev/localPostgres.js';
import { migrateDatabase } from '../../server/src/database/migrator.js';

/** Returns a name for a database or role that no concurrent test uses. */
export const generateTestName = () => `sifon_test_${randomBytes(8).toString('hex')}`;

/**
 * Creates a database without a schema.
 * @returns {Promise<{name: string, url: string, drop: () => Promise<void>}>}
 */
export async function createEmptyDatabase() {
  const name = generateTestName();
  return {
    name,
    url: await ensureDatabase(name),
    async drop() {
      // Not WITH (FORCE): for a non-superuser it fails while an autovacuum worker is connected.
      await queryServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await queryServer(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND backend_type = 'client backend'`,
        [name],
      );
      await queryServer(`DROP DATABASE ${name}`);
    },
  };
}

/** Creates a migrated database. `drop` also ends the connections that are still open to it. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
