import { once } from 'node:events';
import { readConfig } from './config.js';
import { startServer } from './server.js';

try {
  const server = await startServer(readConfig(process.env));
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  server.logger.info({ port: server.port }, 'Listening');

  await stopSignal;
  server.logger.info('Shutting down');
  await server.close();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
