import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { dependencies } from '../package.json';

const APP = join(__dirname, '..');

/** The native projects' settings as a build would write them, with a Maps key for Android only. */
function introspect() {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    GOOGLE_MAPS_ANDROID_KEY: 'key',
  };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: APP, env, encoding: 'utf8' }));
}

/** Gradle merges these into the app's manifest after the config plugins have run. */
function declaredByLibraries() {
  return Object.keys(dependencies).flatMap((name) => {
    const manifest = [APP, join(APP, '../..')]
      .map((root) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .find((path) => existsSync(path));
    const declarations = manifest
      ? readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g)
      : [];
    return [...declarations].map(([, permission]) => permission);
  });
}

if (Platform.OS === 'ios') {
  test('iOS declares the camera and location in use, each with a plain sentence', () => {
    const { _internal, extra } = introspect();
    const { infoPlist } = _internal.modResults.ios;
    // The development client adds this one, and its own build step removes it from a release.
    const { NSLocalNetworkUsageDescription, ...released } = infoPlist;
    expect(NSLocalNetworkUsageDescription).toMatch(/^Expo Dev Launcher/);
    expect(
      Object.fromEntries(Object.entries(released).filter(([key]) => key.endsWith('UsageDescription'))),
    ).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^The front-desk kiosk .* scan check-in codes\./),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Your location sorts facilities .*\.$/),
    });
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
    expect([extra.hasMapKey.ios, infoPlist.GMSApiKey]).toEqual([false, undefined]);
  });
} else {
  test('Android declares the camera, foreground location and notifications, and otherwise only what never prompts', () => {
    const { _internal, extra } = introspect();
    const { manifest } = _internal.modResults.android.manifest;
    const entries = manifest['uses-permission'].map((entry) => entry.$);
    const removed = entries
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const all = new Set([...entries.map((entry) => entry['android:name']), ...declaredByLibraries()]);
    const neverPrompts = /\.(INTERNET|VIBRATE|RECEIVE_BOOT_COMPLETED|ACCESS_(NETWORK|WIFI)_STATE)$/;

    expect([...all].filter((name) => !removed.includes(name) && !neverPrompts.test(name)).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
    ]);
    expect(manifest['uses-feature'].map((entry) => entry.$)).toEqual(
      expect.arrayContaining([{ 'android:name': 'android.hardware.camera', 'android:required': 'false' }]),
    );
    expect(extra.hasMapKey.android).toBe(true);
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'key' },
    });
  });
}
