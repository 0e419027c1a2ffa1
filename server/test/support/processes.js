import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './assertions.js';

/** Runs an entry point of server/src on loopback. Kills it when the test of `context` ends. */
export function spawnEntryPoint(context, fileName, settings) {
  const path = fileURLToPath(new URL(`../../src/${fileName}`, import.meta.url));
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...settings };
  const child = spawn(process.execPath, [path], { env });
  context.after(() => child.kill('SIGKILL'));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
    });
  }
  return {
    getOutput: () => output,
    sendSignal: (signal) => child.kill(signal),
    exit: once(child, 'close').then(([exitCode]) => ({ exitCode, output })),
  };
}

/** Starts the production entry point, and waits until it listens. */
export async function spawnServer(context, databaseUrl) {
  const server = spawnEntryPoint(context, 'main.js', { DATABASE_URL: databaseUrl });
  const [, port] = await waitUntil(() => server.getOutput().match(/"port":(\d+),/));
  return { ...server, url: `http://127.0.0.1:${port}` };
}
