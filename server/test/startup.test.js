import assert from 'node:assert/strict';
import { getDatabaseUrl } from '../../dev/localPostgres.js';
import { createEmptyDatabase, generateTestName } from '../../test/support/postgres.js';
import { connectDatabase } from '../src/database/dataSource.js';
import { loadMigrations } from '../src/database/migrationFiles.js';
import { assertSchemaIsCurrent, migrateDatabase } from '../src/database/migrator.js';
import { setUpApiTests } from './support/fixture.js';
import { spawnEntryPoint } from './support/processes.js';

const test = setUpApiTests();

async function createEmptyDatabaseUrl(context) {
  const database = await createEmptyDatabase();
  context.after(database.drop);
  return database.url;
}

async function assertStartFails(context, fileName, settings, expectedPattern) {
  const { exitCode, output } = await spawnEntryPoint(context, fileName, settings).exit;
  assert.match(output, expectedPattern);
  assert.deepEqual(
    { exitCode, lineCount: output.trim().split('\n').length },
    { exitCode: 1, lineCount: 1 },
  );
}

for (const fileName of ['main.js', 'migrate.js']) {
  test(`${fileName} stops with one line without DATABASE_URL`, async (fixture, context) => {
    await assertStartFails(context, fileName, { DATABASE_URL: '' }, /DATABASE_URL is not set/);
  });
}

test('the server stops with one line on an invalid setting', async ({ database }, context) => {
  const settings = { DATABASE_URL: database.url, TRUST_PROXY: 'true' };
  await assertStartFails(context, 'main.js', settings, /TRUST_PROXY must be an integer/);
});

test('the server stops with one line if its database does not exist', async (fixture, context) => {
  const settings = { DATABASE_URL: getDatabaseUrl(generateTestName()) };
  await assertStartFails(context, 'main.js', settings, /Cannot connect to DATABASE_URL/);
});

test('the server stops with one line if the schema is behind', async (fixture, context) => {
  const settings = { DATABASE_URL: await createEmptyDatabaseUrl(context) };
  await assertStartFails(context, 'main.js', settings, /behind: run "npm run migrate"/);
});

test('the server stops with one line if its port is taken', async ({ api, database }, context) => {
  const settings = { DATABASE_URL: database.url, PORT: new URL(api.url).port };
  await assertStartFails(context, 'main.js', settings, /address already in use/);
});

test('concurrent migrations apply each migration once', async (fixture, context) => {
  const url = await createEmptyDatabaseUrl(context);
  const results = await Promise.all([url, url, url].map(migrateDatabase));
  const counts = results.map((names) => names.length).sort();
  assert.deepEqual(counts, [0, 0, loadMigrations().length]);
});

test('tables go to public even if search_path starts with sifon', async (fixture, context) => {
  const url = new URL(await createEmptyDatabaseUrl(context));
  // The default search_path of an owner named sifon.
  url.searchParams.set('options', '--search_path=sifon,public');
  await migrateDatabase(url.href);
  const dataSource = await connectDatabase(url.href);
  try {
    await assertSchemaIsCurrent(dataSource);
    assert.deepEqual(await dataSource.query('TABLE public.users'), []);
  } finally {
    await dataSource.destroy();
  }
});

test('migrating a current database changes nothing', async ({ database, selectOrder }, context) => {
  const row = await selectOrder();
  const migration = spawnEntryPoint(context, 'migrate.js', { DATABASE_URL: database.url });
  assert.deepEqual(await migration.exit, {
    exitCode: 0,
    output: 'Applied 0 migration(s); the schema is current.\n',
  });
  assert.deepEqual(await selectOrder(), row);
});
