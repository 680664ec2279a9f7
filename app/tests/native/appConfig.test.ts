import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../../package.json';
import permissionTexts from '../../permissionTexts.json';

const APP_DIRECTORY = path.resolve(__dirname, '../..');

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    {
      cwd: APP_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        PASSKEY_RP_ID: 'api.example.org',
      },
    },
  );
  return JSON.parse(output.toString())._internal.modResults;
}

/** Gradle merges each library's manifest into the app's, which introspection does not. */
function readLibraryPermissions(packageName: string) {
  const manifestPath = `${APP_DIRECTORY}/../node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(([, name]) => name);
}

const { ios, android } = introspectConfig();

function getMergedAndroidPermissions() {
  const permissions = new Set(Object.keys(appPackage.dependencies).flatMap(readLibraryPermissions));
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

it('declares only the Android permissions that the app uses', () => {
  expect(getMergedAndroidPermissions()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('declares only the iOS usage descriptions in permissionTexts.json', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual(permissionTexts.en);
});

it.each(['es', 'fr', 'id'] as const)('has every usage description in %s', (language) => {
  expect(Object.keys(permissionTexts[language])).toEqual(Object.keys(permissionTexts.en));
});

it('associates the iOS app with the domain in PASSKEY_RP_ID', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['webcredentials:api.example.org'],
  });
});

it('raises the AsyncStorage limit on Android to 200 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});
