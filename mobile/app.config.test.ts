import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { colors } from '@/constants/theme';

/** Runs one of Expo's commands in this folder, and reads its JSON. */
function expo(bin: string, args: string[], env: Record<string, string> = {}) {
  const output = execFileSync(process.execPath, [require.resolve(`expo/bin/${bin}`), ...args, '--json'], {
    cwd: __dirname,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_ANDROID_KEY: '',
      EIGHTH_MILE_WEB_BASE: '',
      ...env,
    },
  });
  return JSON.parse(output);
}

function generate(env?: Record<string, string>) {
  const config = expo('cli', ['config', '--type', 'introspect'], env);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, manifest, application: manifest.application[0], ios };
}

/** Gradle merges each linked library's manifest into the app's, and Expo's output does not show those. */
function permissionsOfLibraries(): string[] {
  const { modules } = expo('autolinking', ['resolve', '--platform', 'android']);
  const { dependencies } = expo('autolinking', ['react-native-config', '--platform', 'android']);
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ root }) => join(root, 'android')),
  ]
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

const mapKeyOf = (application) =>
  application['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY')?.$[
    'android:value'
  ];

const { config, manifest, application, ios } = generate();

test('Android asks for foreground location, and for nothing else that needs consent', () => {
  const listed = manifest['uses-permission'].map(({ $ }) => $);
  const removed = listed
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const asked = new Set([...listed.map((entry) => entry['android:name']), ...permissionsOfLibraries()]);

  expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  expect(application.$['android:allowBackup']).toBe('false');
});

test('iOS asks for location while in use, and for nothing else', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(ios.entitlements).toEqual({});
});

test('the app opens dark, on the ground of its theme', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Dark');
  expect(config.backgroundColor).toBe(colors.ground);
});

test('the map key and the browser’s base path come from the environment', () => {
  expect(mapKeyOf(application)).toBeUndefined();
  expect(config.extra.hasAndroidMapKey).toBe(false);
  expect(config.experiments.baseUrl).toBeUndefined();

  const given = generate({ GOOGLE_MAPS_ANDROID_KEY: 'test-key', EIGHTH_MILE_WEB_BASE: '/app' });
  expect(mapKeyOf(given.application)).toBe('test-key');
  expect(given.config.extra.hasAndroidMapKey).toBe(true);
  expect(given.config.experiments.baseUrl).toBe('/app');
});
