import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import plist from 'plist';
import { prebuildRelease, removeDirectory } from './support/expoProject.js';

const directory = await prebuildRelease('ios');
const readText = (fileName) => readFile(path.join(directory, fileName), 'utf8');
const infoPlist = plist.parse(await readText('ios/Sifon/Info.plist'));
after(() => removeDirectory(directory));

describe('the iOS project of a release', () => {
  test('is named Sifon', () => {
    assert.equal(infoPlist.CFBundleDisplayName, 'Sifon');
  });

  test('has its own bundle identifier', async () => {
    const project = await readText('ios/Sifon.xcodeproj/project.pbxproj');
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?be\.sifon\.app"?;/);
  });

  test('has the version of package.json', async () => {
    const { version } = JSON.parse(await readText('package.json'));
    assert.equal(infoPlist.CFBundleShortVersionString, version);
  });

  test('asks for no permission: no location, photos or Face ID', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(permissionKeys, []);
  });

  test('has no entitlement', async () => {
    assert.deepEqual(plist.parse(await readText('ios/Sifon/Sifon.entitlements')), {});
  });

  test('allows no cleartext traffic', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('excludes the database directory from backups before JavaScript starts', async () => {
    assert.match(
      await readText('ios/Sifon/AppDelegate.swift'),
      /didFinishLaunching.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test('does not share its documents with the Files app', () => {
    assert.equal(infoPlist.UIFileSharingEnabled, undefined);
  });

  test('declares Dutch and French', () => {
    assert.deepEqual(infoPlist.CFBundleLocalizations, ['nl', 'fr']);
  });

  test("follows the device's dark mode", () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
  });

  test('stays in portrait', () => {
    assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('has an icon', async () => {
    const catalog = await readText('ios/Sifon/Images.xcassets/AppIcon.appiconset/Contents.json');
    assert.match(JSON.parse(catalog).images[0].filename, /1024x1024/);
  });

  test('shows the logo on its splash screen', async () => {
    assert.match(await readText('ios/Sifon/SplashScreen.storyboard'), /image="SplashScreenLogo"/);
  });
});
