import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const DEV_DIRECTORY = fileURLToPath(new URL('../../../dev', import.meta.url));
const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));

export const API_PATH = '/api';
export const EXPORT_DIRECTORY = `${DEV_DIRECTORY}/dist`;

/** Builds the production web export of the dev entry, with the API on the same origin. */
export default function exportWebApp() {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, SIFON_API_URL: API_PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
