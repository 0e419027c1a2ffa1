import { randomUUID } from 'node:crypto';
import { queryServer } from '../../../dev/localPostgres.js';
import {
  createEmptyDatabase,
  createTestDatabase,
  generateTestName,
} from '../../../test/support/postgres.js';
import { migrateDatabase } from '../../src/database/migrator.js';

/** Creates a role, and returns the URL that connects to `databaseUrl` as that role. */
async function createLoginRole(databaseUrl, attributes) {
  const name = generateTestName();
  const password = randomUUID();
  await queryServer(
    `CREATE ROLE ${name} LOGIN PASSWORD '${password}' ${attributes} ROLE CURRENT_USER`,
  );

  const url = new URL(databaseUrl);
  url.searchParams.set('user', name);
  url.searchParams.set('password', password);
  // A Unix socket usually admits only the role that is named after the operating system's user.
  if (url.searchParams.get('host')?.startsWith('/')) {
    url.searchParams.set('host', 'localhost');
  }
  return { name, url: url.href };
}

// From PostgreSQL 16, CREATEROLE no longer covers a role that another role created.
async function allowGrantingCrewRole(roleName) {
  const [{ server_version_num: version }] = await queryServer('SHOW server_version_num');
  if (Number(version) >= 160_000) {
    // A migration ensures that sifon_crew exists.
    await (await createTestDatabase()).drop();
    await queryServer(`GRANT sifon_crew TO ${roleName} WITH ADMIN TRUE, SET FALSE, INHERIT FALSE`);
  }
}

/**
 * Creates a database as managed PostgreSQL provides it: `url` connects as an owner that is no
 * superuser. `officeRole` is a second role, without grants.
 */
export async function createManagedDatabase() {
  const database = await createEmptyDatabase();
  const owner = await createLoginRole(database.url, 'CREATEROLE');
  const officeRole = await createLoginRole(database.url, 'NOCREATEROLE');
  await queryServer(`ALTER DATABASE ${database.name} OWNER TO ${owner.name}`);
  await allowGrantingCrewRole(owner.name);
  await migrateDatabase(owner.url);
  return {
    url: owner.url,
    officeRole,
    async drop() {
      await database.drop();
      await queryServer(`DROP ROLE ${owner.name}, ${officeRole.name}`);
    },
  };
}
