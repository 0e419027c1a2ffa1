import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import {
  copyProject,
  readCommandJson,
  removeDirectory,
  runCommand,
} from './support/expoProject.js';

// The bundling step that Gradle and Xcode run for a release.
const EMBED_COMMAND =
  'expo export:embed --platform android --dev false --entry-file index.js --bundle-output bundle';

let directory;
beforeEach(async () => {
  directory = await copyProject();
});
afterEach(() => removeDirectory(directory));

const bundleRelease = (env) => runCommand(directory, EMBED_COMMAND.split(' '), env);

const writeEnvFile = (apiUrl) =>
  writeFile(path.join(directory, '.env'), `SIFON_API_URL=${apiUrl}\n`);

test('a release without an address fails', async () => {
  await assert.rejects(bundleRelease(), { stderr: /SIFON_API_URL is not set/ });
});

test('a release with an http address fails', async () => {
  await assert.rejects(bundleRelease({ SIFON_API_URL: 'http://sifon.example.com' }), {
    stderr: /SIFON_API_URL must be a URL that starts with https:\/\/\./,
  });
});

test('with NODE_ENV unset, the address in .env must be https', async () => {
  await writeEnvFile('http://sifon.example.com');
  await assert.rejects(runCommand(directory, ['expo', 'export']), { stderr: /starts with https/ });
});

test('development passes an http address from .env to the app', async () => {
  await writeEnvFile('http://192.168.1.20:3000/');
  const { extra } = await readCommandJson(directory, ['expo', 'config', '--type', 'public']);
  assert.equal(extra.apiUrl, 'http://192.168.1.20:3000');
});

test('a development build for iOS may use http on the local network', async () => {
  const { ios } = await readCommandJson(directory, ['expo', 'config']);
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
});
