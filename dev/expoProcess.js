import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { isPortInUse } from './ports.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 200;

// With these, Expo contacts no external host and opens no browser.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/**
 * Serves the browser preview until this process exits. Resolves once `port` accepts connections.
 * @returns {Promise<{exit: Promise<unknown>}>} `exit` resolves when Expo ends.
 */
export async function startExpo({ port, apiUrl }) {
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--web', '--localhost', '--port', String(port)],
    {
      cwd: new URL('..', import.meta.url),
      env: { ...process.env, ...OFFLINE_ENVIRONMENT, SIFON_API_URL: apiUrl },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  process.on('exit', () => expo.kill());
  const exit = once(expo, 'exit');

  while (!(await isPortInUse(port))) {
    if (expo.exitCode !== null || expo.signalCode !== null) {
      throw new Error('Expo exited during start-up; its output is above.');
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { exit };
}
