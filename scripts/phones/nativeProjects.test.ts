// Nothing here is compiled or run on a phone: these are the files that Xcode and Gradle would be given.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { expo, fromApp, prebuild } from './testing/prebuild';

/** Gradle merges these into the app's manifest after the config plugins have run. */
const declaredByLibraries = () =>
  Object.keys(fromApp('./package.json').dependencies)
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g)])
    .map(([, permission]) => permission);

const BUILDS = [
  {
    name: 'a store build with map keys',
    hasKeys: true,
    isLan: false,
    settings: {
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: 'https://booking.example',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    },
  },
  {
    name: 'a preview for a --lan server, with no map key',
    hasKeys: false,
    isLan: true,
    settings: { EAS_BUILD_PROFILE: 'preview', EXPO_PUBLIC_API_URL: 'http://192.168.0.10:3000' },
  },
];

describe.each(BUILDS)('$name', ({ settings, hasKeys, isLan }) => {
  let project;
  beforeAll(async () => void (project = await prebuild(settings)), 300_000);

  test('iOS starts React Native from a scene, and only there', () => {
    const { UISceneConfigurations } = project.infoPlist.UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(readFileSync('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift', 'utf8')).toContain(
      `@objc(${UISceneDelegateClassName})`,
    );
    expect(project.appDelegate).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    );
    expect(project.appDelegate).toContain('reactNativeFactory = factory');
    expect(project.appDelegate).not.toMatch(/startReactNative|UIWindow\(/);
  });

  test('Google Maps is set up exactly when it has a key', () => {
    expect({
      started: /provideAPIKey\("ios-key"\)[^}]*return super\.application\(application, didFinish/.test(
        project.appDelegate,
      ),
      linked: project.podfile.includes('react-native-maps/Google'),
      android: project.metaData['com.google.android.geo.API_KEY'] === 'android-key',
    }).toEqual({ started: hasKeys, linked: hasKeys, android: hasKeys });
  });

  test('iOS has a sentence of ours for what prompts and for what is only linked, and no other', () => {
    const purposes = Object.entries(project.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^The front-desk kiosk/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Your location sorts facilities/),
      NSMotionUsageDescription: expect.stringMatching(/does not use motion data/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Photos that you choose/),
      // The development client's build step takes its own sentence out of a release, and leaves any other.
      NSLocalNetworkUsageDescription: expect.stringMatching(isLan ? /^This preview/ : /^Expo Dev Launcher/),
    });
  });

  test('iOS has each of those sentences in Korean', () => {
    const purposes = Object.keys(project.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(project.koreanPrompts.match(/\w+(?="? = ".*[가-힣])/g).sort()).toEqual(purposes.sort());
  });

  test('iOS has no entitlement and no background mode, so a free account can sign it', () => {
    expect([project.entitlements, project.infoPlist.UIBackgroundModes]).toEqual([{}, undefined]);
  });

  test('Android can ask for the four optional permissions only, and needs no hardware for them', () => {
    const entries = project.manifest['uses-permission'].map(({ $ }) => $);
    const nameOf = (entry) => entry['android:name'];
    const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(nameOf);
    const all = new Set([...entries.map(nameOf), ...declaredByLibraries()]);
    const neverPrompts = /\.(INTERNET|VIBRATE|RECEIVE_BOOT_COMPLETED|ACCESS_(NETWORK|WIFI)_STATE)$/;

    expect([...all].filter((name) => !removed.includes(name) && !neverPrompts.test(name)).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ]);
    const optional = project.manifest['uses-feature'].filter(({ $ }) => $['android:required'] === 'false');
    expect(optional.map(({ $ }) => nameOf($))).toEqual(
      expect.arrayContaining(['android.hardware.camera', 'android.hardware.location']),
    );
  });

  test('Android’s notification icon is a shape on a clear ground, since only its outline is drawn', async () => {
    expect(project.metaData['expo.modules.notifications.default_notification_icon']).toBe(
      '@drawable/notification_icon',
    );
    const { channels } = await sharp(project.notificationIcon).stats();
    expect(channels[3].mean / 255).toBeGreaterThan(0.15);
    expect(channels[3].mean / 255).toBeLessThan(0.6);
  });

  test('plain HTTP is allowed for a --lan server only', () => {
    expect(project.application['android:usesCleartextTraffic']).toBe(String(isLan));
    expect({ ...project.infoPlist.NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

test.each([
  ['android', true],
  ['ios', false],
])('react-native-permissions is linked on %s: %s', async (platform, isLinked) => {
  const { stdout } = await expo(['react-native-config', '--json', '--platform', platform], {
    bin: 'autolinking',
  });
  const linked = Object.keys(JSON.parse(stdout).dependencies);
  expect([linked.includes('react-native-maps'), linked.includes('react-native-permissions')]).toEqual([
    true,
    isLinked,
  ]);
});
