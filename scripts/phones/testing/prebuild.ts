import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const APP = resolve('apps/mobile');
export const fromApp = createRequire(join(APP, 'package.json'));

const { AndroidConfig } = fromApp('expo/config-plugins');
const plist = createRequire(fromApp.resolve('expo/config-plugins'))('@expo/plist').default;

const INPUTS = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'assets',
  'plugins',
  'src/locales/ko/phonePrompts.json',
];

/** Runs one of Expo's commands offline, with these settings and none from the shell. */
export function expo(args, { bin = 'cli', cwd = APP, settings = {} } = {}) {
  const env = { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const command = [fromApp.resolve(`expo/bin/${bin}`), ...args];
  return promisify(execFile)(process.execPath, command, { cwd, env: { ...env, EXPO_NO_DOTENV: '1' } });
}

/** Generates the iOS and Android projects in a temporary folder, and reads what a build would be given. */
export async function prebuild(settings) {
  const root = await mkdtemp(join(tmpdir(), 'facility-prebuild-'));
  const read = (path, encoding = 'utf8') => readFile(join(root, path), encoding);
  try {
    for (const name of INPUTS) await cp(join(APP, name), join(root, name), { recursive: true });
    await symlink(resolve('node_modules'), join(root, 'node_modules'), 'junction');
    await expo(['prebuild', '--no-install'], { cwd: root, settings });

    const main = 'android/app/src/main';
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(root, main, 'AndroidManifest.xml'),
    );
    const [application] = manifest.application;
    return {
      infoPlist: { ...plist.parse(await read('ios/FacilityBooking/Info.plist')) },
      entitlements: { ...plist.parse(await read('ios/FacilityBooking/FacilityBooking.entitlements')) },
      koreanPrompts: await read('ios/FacilityBooking/Supporting/ko.lproj/InfoPlist.strings'),
      appDelegate: await read('ios/FacilityBooking/AppDelegate.swift'),
      podfile: await read('ios/Podfile'),
      manifest,
      application: application.$,
      metaData: Object.fromEntries(
        application['meta-data'].map(({ $ }) => [
          $['android:name'],
          $['android:value'] ?? $['android:resource'],
        ]),
      ),
      notificationIcon: await read(`${main}/res/drawable-xxxhdpi/notification_icon.png`, null),
    };
  } finally {
    await rm(root, { recursive: true });
  }
}
