import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { NativeModules, Platform } from 'react-native';
import { version } from 'react-native/package.json';
import '../locales/i18n';

// react-query frees an unused answer after five minutes, and jest would wait for that before it exits.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The presets claim to be React Native 1000 inside Expo Go, for which libraries take paths that no build of ours does.
const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));

// mmkv keeps its values in memory under jest, once its native bridge is out of the way.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({ getRandomBytes: (count) => require('node:crypto').randomBytes(count) }));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return { getItem: (key) => secrets.get(key) ?? null, setItem: (key, value) => secrets.set(key, value) };
});
// jest-expo lacks the first two of expo-notifications' modules, and gives the others the wrong answers.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => null,
  },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
});
NativeModules.RNPermissions = { canScheduleExactAlarms: async () => true };
jest.mock('react-native-maps', () => require('./fakeMap'));
