// `npm run dev`: database, demo data, API and browser preview.
import pg from 'pg';
import { readConfig } from '../server/src/config.js';
import { migrateDatabase } from '../server/src/database/migrator.js';
import { startServer } from '../server/src/server.js';
import { DEMO_CREWS, DEMO_PASSWORD } from './demoData.js';
import { startExpo } from './expoProcess.js';
import { ensureDatabase, getMaintenanceUrl } from './localPostgres.js';
import { listenToOfficeEvents } from './officeFeed.js';
import { assertPortIsFree } from './ports.js';
import { seedDemoData } from './seedDemoData.js';

const API_PORT = 3000;
const APP_PORT = 8081;
const API_URL = `http://localhost:${API_PORT}`;
const APP_URL = `http://localhost:${APP_PORT}`;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

async function prepareDatabase() {
  try {
    const url = process.env.DATABASE_URL ? getMaintenanceUrl() : await ensureDatabase('sifon_dev');
    await migrateDatabase(url);
    return url;
  } catch (error) {
    throw new Error(
      `Cannot prepare the database (${error.message || error.code}). Start PostgreSQL and give ` +
        'your user a role with CREATEDB and CREATEROLE, or set DATABASE_URL to a database that ' +
        'you own: postgresql://user:password@host/database.',
    );
  }
}

function printInstructions() {
  const logins = DEMO_CREWS.flatMap((crew) =>
    crew.accounts.map((account) => `  ${account.email}  ${DEMO_PASSWORD}  (${crew.name})`),
  );
  console.log(`
Sifon is running at ${APP_URL} (API: ${API_URL})

Demo logins:
${logins.join('\n')}

Payments and finished orders appear below as the office receives them. Ctrl-C stops everything.
`);
}

async function runDevEnvironment() {
  await assertPortIsFree(API_PORT);
  await assertPortIsFree(APP_PORT);
  const databaseUrl = await prepareDatabase();

  const office = new pg.Client(databaseUrl);
  office.on('error', (error) => exitWithError(`Lost the database connection: ${error.message}`));
  await office.connect();
  await seedDemoData(office);
  await listenToOfficeEvents(office, console.log);

  await startServer({
    ...readConfig({ DATABASE_URL: databaseUrl }),
    host: '127.0.0.1',
    port: API_PORT,
    logLevel: 'warn',
    corsOrigins: [APP_URL, `http://127.0.0.1:${APP_PORT}`],
  });
  const expo = await startExpo({ port: APP_PORT, apiUrl: API_URL });
  printInstructions();

  await expo.exit;
  throw new Error('Expo exited; its output is above.');
}

// process.exit runs the listener that ends Expo; the default signal handling does not.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(0));
}
await runDevEnvironment().catch((error) => exitWithError(error.message));
