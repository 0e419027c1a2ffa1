import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import {
  prebuildRelease,
  readCommandJson,
  removeDirectory,
  REPOSITORY_DIRECTORY,
} from './support/expoProject.js';

async function listLibraryDirectories() {
  const runAutolinking = (command) =>
    readCommandJson(REPOSITORY_DIRECTORY, ['expo-modules-autolinking', command, '-p', 'android']);
  const { modules } = await runAutolinking('resolve');
  const { dependencies } = await runAutolinking('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

const directory = await prebuildRelease('android');
const appDirectory = path.join(directory, 'android/app');
const gradleModuleDirectories = [appDirectory, ...(await listLibraryDirectories())];

const readAppFile = (fileName) => readFile(path.join(appDirectory, fileName), 'utf8');

/** Parses `fileName` of the app and of each linked library, all of which Gradle merges. */
function readXmlFiles(fileName) {
  const filePaths = gradleModuleDirectories
    .map((moduleDirectory) => path.join(moduleDirectory, 'src/main', fileName))
    .filter(existsSync);
  return Promise.all(filePaths.map((xmlPath) => configPlugins.XML.readXMLAsync({ path: xmlPath })));
}

const getNames = (elements) => elements.map(({ $ }) => $['android:name']);

const manifests = (await readXmlFiles('AndroidManifest.xml')).map(({ manifest }) => manifest);
const [application] = manifests[0].application;
after(() => removeDirectory(directory));

describe('the Android project of a release', () => {
  test('is named Sifon', async () => {
    assert.match(await readAppFile('src/main/res/values/strings.xml'), /"app_name">Sifon</);
  });

  test('has its own application id', async () => {
    assert.match(await readAppFile('build.gradle'), /applicationId 'be\.sifon\.app'/);
  });

  test("has only network permissions, its libraries' included", () => {
    const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const removedNames = getNames(elements.filter(({ $ }) => $['tools:node'] === 'remove'));
    const keptNames = getNames(elements).filter((name) => !removedNames.includes(name));
    assert.deepEqual(
      new Set(keptNames),
      new Set([
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_WIFI_STATE',
      ]),
    );
  });

  test("keeps Android's default of no cleartext traffic", () => {
    assert.doesNotMatch(JSON.stringify(manifests), /usesCleartextTraffic|networkSecurityConfig/);
  });

  test('allows no backup', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  // From Android 12, allowBackup does not cover this. The database is in the domain "file".
  test('keeps the database and the tokens out of a transfer to another phone', async () => {
    const resourceName = application.$['android:dataExtractionRules'].replace('@', '');
    const [rules] = await readXmlFiles(`res/${resourceName}.xml`);
    const [{ include, exclude }] = rules['data-extraction-rules']['device-transfer'];
    const describeRule = ({ $ }) => `${$.domain}/${$.path}`;
    assert.deepEqual(include.map(describeRule), ['sharedpref/.']);
    assert.deepEqual(exclude.map(describeRule), ['sharedpref/SecureStore']);
  });

  test('declares Dutch and French', async () => {
    const [locales] = await readXmlFiles('res/xml/locales_config.xml');
    assert.deepEqual(getNames(locales['locale-config'].locale), ['nl', 'fr']);
  });

  test("follows the device's dark mode", async () => {
    const strings = await readAppFile('src/main/res/values/strings.xml');
    assert.match(strings, /user_interface_style"[^>]*>automatic</);
  });

  test('stays in portrait', () => {
    assert.equal(application.activity[0].$['android:screenOrientation'], 'portrait');
  });

  test('has an adaptive icon with a monochrome layer', async () => {
    const [icon] = await readXmlFiles('res/mipmap-anydpi-v26/ic_launcher.xml');
    const { $, ...layers } = icon['adaptive-icon'];
    assert.deepEqual(Object.keys(layers), ['background', 'foreground', 'monochrome']);
  });

  test('shows the logo on its splash screen', async () => {
    const styles = await readAppFile('src/main/res/values/styles.xml');
    assert.match(styles, /"windowSplashScreenAnimatedIcon">@drawable\/splashscreen_logo</);
  });
});
