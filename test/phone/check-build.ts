// Checks what a native build would be made from. Run after `npm run build -w apps/phone`.
import plist from '@expo/plist';
import plugins from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';

const PHONE = fileURLToPath(new URL('../../apps/phone', import.meta.url));
const HERMES_MAGIC = 'c61fbc03c103191f';

const read = (path) => readFileSync(join(PHONE, path));
const readPlist = (path) => JSON.parse(JSON.stringify(plist.default.parse(String(read(path)))));
const npx = (...command) =>
  execFileSync('npx', command, {
    cwd: PHONE,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: '' },
  });

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const bundleDirectory = `dist/_expo/static/js/${platform}`;
    const bundle = readdirSync(join(PHONE, bundleDirectory)).find((name) => name.endsWith('.hbc'));
    const { sources } = JSON.parse(String(read(`${bundleDirectory}/${bundle}.map`)));
    const findSources = (pattern) => sources.filter((source) => pattern.test(source));

    it('is Hermes bytecode', () => {
      assert.equal(read(`${bundleDirectory}/${bundle}`).toString('hex', 0, 8), HERMES_MAGIC);
    });

    it('contains the real adapters', () => {
      assert.equal(
        findSources(/^\/apps\/phone\/src\/.*(ble-printer|nfc-tags|phone-storage)\.ts$/).length,
        3,
      );
    });

    it('contains no stand-in, test, server or browser code', () => {
      assert.deepEqual(findSources(/^\/(dev|test|bench|apps\/(web|server))\/|\.test\./), []);
    });

    // npm nests a copy under every Sentry package if the server's SDK needs another version.
    it('contains one copy of @sentry/core', () => {
      assert.equal(findSources(/@sentry\/core\/build\/esm\/client\.js$/).length, 1);
    });

    it('contains none of the heavy readers and writers', () => {
      const heavy =
        /node_modules\/(zpl-renderer-js|maplibre-gl|proj4|shpjs|@tmcw|pdfkit|csv-parse)\//;
      assert.deepEqual(findSources(heavy), []);
    });
  });
}

it('uses the major and minor version that the Expo SDK expects of each native module', () => {
  const { dependencies } = JSON.parse(read('package.json'));
  const expectedVersions = JSON.parse(read('../../node_modules/expo/bundledNativeModules.json'));
  const getMinorVersion = (range) => /\d+\.\d+/.exec(range)[0];
  for (const name of Object.keys(dependencies).filter((name) => name in expectedVersions)) {
    assert.equal(
      getMinorVersion(dependencies[name]),
      getMinorVersion(expectedVersions[name]),
      name,
    );
  }
});

describe('the native projects', () => {
  let manifest, info;

  before(async () => {
    npx('expo', 'prebuild', '--no-install', '--clean');
    const path = join(PHONE, 'android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(path));
    info = readPlist('ios/DebrisField/Info.plist');
  });
  after(() => {
    for (const name of ['android', 'ios'])
      rmSync(join(PHONE, name), { recursive: true, force: true });
  });

  it('ask Android only for what the app uses, with location on every version', () => {
    const asked = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) =>
        `${$['android:name'].split('.').at(-1)} ${$['android:maxSdkVersion'] ?? ''}`.trim(),
      );
    assert.deepEqual([...new Set(asked)].sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'NFC',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE 32',
    ]);
  });

  it('ask iOS only for what the app uses', () => {
    assert.deepEqual(
      Object.keys(info).filter((key) => key.includes('UsageDescription')),
      [
        'NFCReaderUsageDescription',
        'NSBluetoothAlwaysUsageDescription',
        'NSCameraUsageDescription',
        // The development launcher's, which a build phase strips from a release.
        'NSLocalNetworkUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ],
    );
    assert.deepEqual(info.UIBackgroundModes.sort(), ['fetch', 'processing']);
  });

  it('have the NFC entitlement that the App Store accepts, and no other', () => {
    assert.deepEqual(readPlist('ios/DebrisField/DebrisField.entitlements'), {
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });

  it('refuse traffic without TLS', () => {
    assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], 'false');
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('keep the data out of backups and phone-to-phone transfers', () => {
    const { $ } = manifest.application[0];
    assert.equal($['android:allowBackup'], 'false');
    const rules = $['android:dataExtractionRules'].replace('@', '');
    const xml = String(
      read(`../../node_modules/expo-secure-store/android/src/main/res/${rules}.xml`),
    );
    assert.deepEqual(xml.match(/(?<=<include domain=")\w+/g), ['sharedpref', 'sharedpref']);
    assert.match(npx('expo-modules-autolinking', 'resolve', '-p', 'apple'), /NoBackupSubscriber/);
  });
});
