import { once } from 'node:events';
import express from 'express';
import { API_PATH, EXPORT_DIRECTORY } from './exportWebApp.js';

/**
 * Serves the web export and `apiApp` to one phone. `interceptApi(middleware)` puts a fault in
 * front of the API, and `interceptApi(null)` removes it.
 */
export async function startWebServer(apiApp) {
  let interceptor = null;
  const app = express()
    .use(API_PATH, (request, response, next) =>
      interceptor ? interceptor(request, response, next) : next(),
    )
    .use(API_PATH, apiApp)
    .use(express.static(EXPORT_DIRECTORY));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    interceptApi(middleware) {
      interceptor = middleware;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
