import { once } from 'node:events';
import { createServer } from 'node:http';

// Above the usual 60 s of a proxy, so that the proxy is the side that closes an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/**
 * Serves `app` over HTTP.
 * @returns {Promise<{port: number, close: (timeoutMs: number) => Promise<void>}>} `close` stops
 *   accepting connections and waits up to `timeoutMs` for the requests in flight.
 */
export async function startHttpServer(app, { host, port }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);

  // server.close() alone leaves a busy keep-alive connection open after its response.
  function closeIdleConnectionsOnShutdown() {
    if (!server.listening) {
      server.closeIdleConnections();
    }
  }
  server.on('request', (request, response) => response.on('close', closeIdleConnectionsOnShutdown));

  await once(server.listen(port, host), 'listening');
  return {
    port: server.address().port,
    async close(timeoutMs) {
      const timer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
