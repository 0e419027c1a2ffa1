import { HOUR_MS } from '@sifon/rules';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { connectDatabase } from './database/dataSource.js';
import { assertSchemaIsCurrent } from './database/migrator.js';
import { startHttpServer } from './httpServer.js';
import { createLogger } from './logger.js';
import { createServices } from './services/index.js';

const CLEANUP_INTERVAL_MS = HOUR_MS;
const SHUTDOWN_TIMEOUT_MS = 20_000;

const POOL_TIMEOUTS = {
  // Below the phone's 15 s, so that a write blocked by an office transaction gets a 503.
  statement_timeout: 10_000,
  // Releases the locks of an instance that lost its network in the middle of a write.
  idle_in_transaction_session_timeout: 30_000,
  // A connection holds cached query plans, so it is worth keeping between fetches.
  idleTimeoutMillis: 120_000,
};

/**
 * Connects to the database and serves the API.
 * @param {object} options The result of `readConfig`, plus optional `clock` and `corsOrigins`.
 */
export async function startServer({ clock = systemClock, ...config }) {
  const logger = createLogger(config.logLevel);
  const dataSource = await connectDatabase(config.databaseUrl, {
    ...POOL_TIMEOUTS,
    max: config.poolSize,
    keepAlive: true,
  });
  const services = createServices({ dataSource, clock });
  const app = createApp({ ...config, services, clock, logger });

  let httpServer;
  try {
    await assertSchemaIsCurrent(dataSource);
    httpServer = await startHttpServer(app, config);
  } catch (error) {
    await dataSource.destroy();
    throw error;
  }

  const runCleanup = () =>
    services.maintenanceService
      .deleteExpiredRows()
      .catch((error) => logger.error(error, 'Deleting expired rows failed'));
  const firstCleanup = runCleanup();
  const cleanupTimer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);

  return {
    app,
    logger,
    port: httpServer.port,
    async close(timeoutMs = SHUTDOWN_TIMEOUT_MS) {
      clearInterval(cleanupTimer);
      await Promise.all([httpServer.close(timeoutMs), firstCleanup]);
      await dataSource.destroy();
    },
  };
}
