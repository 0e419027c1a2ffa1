import { readConfig } from '../../server/src/config.js';
import { startServer } from '../../server/src/server.js';

const HOST = '127.0.0.1';

/**
 * Starts the real API in this process, on an ephemeral loopback port.
 * @param {object} options `databaseUrl`, and any option of `startServer`, such as `clock`.
 * @returns {Promise<{url: string, app: import('express').Express, close: () => Promise<void>}>}
 */
export async function startApiServer({ databaseUrl, ...overrides }) {
  const config = readConfig({ DATABASE_URL: databaseUrl, HOST, PORT: '0', LOG_LEVEL: 'silent' });
  const server = await startServer({ ...config, ...overrides });
  return { url: `http://${HOST}:${server.port}`, app: server.app, close: () => server.close(0) };
}
