import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { DEMO_COMPANY_NAME, DEMO_CREWS, DEMO_PASSWORD } from '../../dev/demoData.js';
import {
  createTemporaryDirectory,
  RELEASE_ENV,
  removeDirectory,
  REPOSITORY_DIRECTORY,
  runCommand,
} from './support/expoProject.js';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const MAX_BYTECODE_BYTES = 4_000_000;

const outputDirectory = await createTemporaryDirectory();
const readOutput = (fileName) => readFile(path.join(outputDirectory, fileName));
await runCommand(
  REPOSITORY_DIRECTORY,
  ['expo', 'export', '--source-maps', '--output-dir', outputDirectory],
  RELEASE_ENV,
);
const { fileMetadata } = JSON.parse(await readOutput('metadata.json'));
after(() => removeDirectory(outputDirectory));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    const { bundle } = fileMetadata[platform];

    async function findSources(pattern) {
      const { sources } = JSON.parse(await readOutput(`${bundle}.map`));
      return sources.filter((source) => pattern.test(source));
    }

    test('is Hermes bytecode', async () => {
      assert.equal((await readOutput(bundle)).readBigUInt64LE(), HERMES_MAGIC_NUMBER);
    });

    test('is smaller than 4 MB', async (context) => {
      const { byteLength } = await readOutput(bundle);
      context.diagnostic(`${byteLength} bytes`);
      assert.ok(byteLength < MAX_BYTECODE_BYTES);
    });

    test("starts from the phone's entry", async () => {
      assert.deepEqual(await findSources(/^\/index\.js$/), ['/index.js']);
    });

    test('has no module from dev/, test/, bench/ or server/', async () => {
      assert.deepEqual(await findSources(/^\/(dev|test|bench|server|rules\/test)\//), []);
    });

    test("has none of the browser preview's libraries", async () => {
      assert.deepEqual(await findSources(/\/node_modules\/(react-native-web|react-dom)\//), []);
    });

    test("leaves out Paper's index, which imports all of its components", async () => {
      assert.deepEqual(await findSources(/react-native-paper\/(lib\/module|src)\/index\./), []);
    });

    test('has no demo login', async () => {
      const bytecode = await readOutput(bundle);
      const emails = DEMO_CREWS.flatMap(({ accounts }) => accounts.map(({ email }) => email));
      // The app's own string proves that the search can find one.
      const candidates = ['sifon.db', DEMO_PASSWORD, DEMO_COMPANY_NAME, ...emails];
      const foundStrings = candidates.filter((text) => bytecode.includes(text));
      assert.deepEqual(foundStrings, ['sifon.db']);
    });

    test('ships with three weights of Barlow and one icon font', async () => {
      const fontNames = (await findSources(/\.ttf$/)).map((source) => path.parse(source).name);
      assert.deepEqual(fontNames.sort(), [
        'Barlow_400Regular',
        'Barlow_600SemiBold',
        'Barlow_700Bold',
        'MaterialCommunityIcons',
      ]);
    });
  });
}
