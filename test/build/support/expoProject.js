import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
export const RELEASE_ENV = { NODE_ENV: 'production', SIFON_API_URL: 'https://sifon.example.com' };

const MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
const CONFIG_INPUTS = ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins', 'src'];

/** Runs a package's command offline. `SIFON_API_URL` and `NODE_ENV` come from `env` alone. */
export function runCommand(directory, commandLine, env = {}) {
  const [command, ...args] = commandLine;
  return promisify(execFile)(path.join(MODULES_DIRECTORY, '.bin', command), args, {
    cwd: directory,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: undefined,
      SIFON_API_URL: undefined,
      ...env,
    },
  });
}

export async function readCommandJson(directory, commandLine, env) {
  const { stdout } = await runCommand(directory, [...commandLine, '--json'], env);
  return JSON.parse(stdout);
}

export const createTemporaryDirectory = () => mkdtemp(path.join(tmpdir(), 'sifon-build-'));

export const removeDirectory = (directory) => rm(directory, { recursive: true });

/** Copies what Expo needs to evaluate the config, without the developer's own .env. */
export async function copyProject() {
  const directory = await createTemporaryDirectory();
  for (const name of CONFIG_INPUTS) {
    const sourcePath = path.join(REPOSITORY_DIRECTORY, name);
    await cp(sourcePath, path.join(directory, name), { recursive: true });
  }
  await symlink(MODULES_DIRECTORY, path.join(directory, 'node_modules'));
  return directory;
}

/** Generates the native project of a release in a copy, and resolves with the copy's path. */
export async function prebuildRelease(platform) {
  const directory = await copyProject();
  const commandLine = ['expo', 'prebuild', '--no-install', '--platform', platform];
  await runCommand(directory, commandLine, RELEASE_ENV);
  return directory;
}
