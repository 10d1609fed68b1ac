import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../package.json';

// Runs the config plugins without generating the native projects.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;

/** Gradle merges these into the app's manifest. The manifests of a module's Maven dependencies are not installed. */
function listModulePermissions(packageName) {
  const manifestPath = `../../node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g);
  return [...matches].map(([, name]) => name);
}

test('requests only the Android permissions that the app uses', () => {
  const permissions = new Set(Object.keys(dependencies).flatMap(listModulePermissions));
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CONTACTS',
    'android.permission.VIBRATE',
  ]);
});

test('requests only the iOS permissions that the app uses', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSContactsUsageDescription',
    // expo-dev-launcher adds this one, and removes it from a release build.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});
