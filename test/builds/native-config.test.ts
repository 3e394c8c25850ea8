import { scratchFolder } from '@test/support/scratch-folder';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { devDependencies } from '../../package.json';
import { autolinking, expo, linkedPackages, root } from './project';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainApplicationMetaDataValue } =
  AndroidConfig.Manifest;
const project = scratchFolder();
const generated = (path) => readFileSync(join(project, path), 'utf8');
const inPackage = (...path) => join(root, 'node_modules', ...path);
let manifest, ios, linked;

beforeAll(async () => {
  for (const part of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(root, part), join(project, part), { recursive: true });
  }
  symlinkSync(inPackage(), join(project, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install', '--template', inPackage('expo/template.tgz')], project);
  manifest = await readAndroidManifestAsync(join(project, 'android/app/src/main/AndroidManifest.xml'));
  ios = JSON.parse(await expo(['config', '--type', 'introspect', '--json']))._internal.modResults.ios;
  linked = { android: await linkedPackages('android'), ios: await linkedPackages('ios') };
}, 300_000);

/** As Android's build merges them: every linked library's entries, overruled by ours. */
async function mergedPermissions() {
  const files = linked.android.map((name) => inPackage(name, 'android/src/main/AndroidManifest.xml'));
  const libraries = await Promise.all(files.filter(existsSync).map(readAndroidManifestAsync));
  const entries = [...libraries, manifest].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const byName = new Map(entries.map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]));
  return Object.fromEntries([...byName].filter(([, entry]) => entry['tools:node'] !== 'remove'));
}

test.each([
  // On Android, burnt uses React Native's own toast.
  ['android', ['burnt', 'jest-expo']],
  ['ios', ['jest-expo']],
])('every package with native code is linked on %s', (platform, withoutNativeCode) => {
  const native = Object.keys(devDependencies).filter((name) => existsSync(inPackage(name, platform)));
  expect(native).toContain('react-native-tcp-socket');
  expect(native.filter((name) => !linked[platform].includes(name))).toEqual(withoutNativeCode);
});

test('a phone stays upright, since on its side a list has no room, and an iPad may turn', () => {
  expect(AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe(
    'portrait',
  );
  expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad'].join()).toContain('Landscape');
});

describe('Android', () => {
  test('asks for exactly the permissions that the documentation explains', async () => {
    const documented = readFileSync(join(root, 'docs/phone-build.md'), 'utf8')
      .split('\n')
      .flatMap((line) => line.match(/^\|[^|]+/)?.[0].match(/\b[A-Z_]{6,}\b/g) ?? []);
    expect(Object.keys(await mergedPermissions()).sort()).toEqual(documented.sort());
  });

  test('needs the location only up to Android 11, and never scans for it', async () => {
    expect(await mergedPermissions()).toMatchObject({
      ACCESS_COARSE_LOCATION: { 'android:maxSdkVersion': '30' },
      ACCESS_FINE_LOCATION: { 'android:maxSdkVersion': '30' },
      BLUETOOTH_SCAN: { 'android:usesPermissionFlags': 'neverForLocation' },
    });
  });

  test('keeps its data out of backups and device transfers', () => {
    const application = getMainApplicationOrThrow(manifest).$;
    expect(application['android:allowBackup']).toBe('false');
    const rules = generated(
      `android/app/src/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`,
    );
    expect(rules).not.toContain('<include');
    for (const route of ['cloud-backup', 'device-transfer']) {
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        expect(rules.split(route)[1]).toContain(`<exclude domain="${domain}" path="." />`);
      }
    }
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('turns off %s', (name) => expect(getMainApplicationMetaDataValue(manifest, name)).toBe('false'));

  test('has no Firebase project to register with', () => {
    expect(readdirSync(join(project, 'android/app'))).not.toContain('google-services.json');
  });

  test('starts at Android 8, allows plain HTTP and runs right to left', () => {
    expect(generated('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
    expect(getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:supportsRtl': 'true',
    });
  });

  test('names its target, and asks for the local network from the target that demands it', async () => {
    const [, target] = /^android.targetSdkVersion=(\d+)$/m.exec(generated('android/gradle.properties'));
    expect('ACCESS_LOCAL_NETWORK' in (await mergedPermissions())).toBe(Number(target) >= 37);
  });

  test('gives the app switcher no picture from Android 13', () => {
    expect(generated('android/app/src/main/java/app/hotspotmonitor/MainActivity.kt')).toMatch(
      /super\.onCreate\(null\)[^}]*SDK_INT >= 33\) setRecentsScreenshotEnabled\(false\)/,
    );
  });

  test('has adaptive, themed and notification icons', () => {
    expect(generated('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
      /<foreground.*<monochrome/s,
    );
    expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('@drawable/notification_icon');
  });
});

describe('iOS', () => {
  test('asks only for Bluetooth, Face ID and the local network, each in our own words', () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringMatching(/^Hotspot Monitor /);
    expect(Object.fromEntries(reasons)).toEqual({
      NSBluetoothAlwaysUsageDescription: ours,
      NSFaceIDUsageDescription: ours,
      NSLocalNetworkUsageDescription: ours,
    });
  });

  test('has no push, iCloud or background work', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('allows plain HTTP to any router', () => {
    // NSAllowsLocalNetworking beside it would cancel it.
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('prints on one side, from the patched source and not from the ready-made library', async () => {
    expect(
      readFileSync(inPackage('expo-print/ios/ExpoPrintWithPrinter.swift'), 'utf8').match(/Duplex\.\w+/g),
    ).toEqual(['Duplex.none']);
    expect((await autolinking('resolve', 'apple')).configuration.buildFromSource).toContain('expo-print');
  });

  test('excludes its documents from backups at launch', () => {
    expect(generated('ios/HotspotMonitor/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true.*return super\.application/s,
    );
  });
});
