// Stands in for the native side of expo-location, expo-camera, expo-notifications and react-native-permissions.
// The packages' own JavaScript still runs. Its answers follow their Swift and Kotlin sources; they were not
// recorded on a device.
import { act } from '@testing-library/react-native';
import CameraModule from 'expo-camera/build/ExpoCameraManager';
import LocationModule from 'expo-location/build/ExpoLocation';
import Channels from 'expo-notifications/build/NotificationChannelManager';
import NotificationPermissions from 'expo-notifications/build/NotificationPermissionsModule';
import Presenter from 'expo-notifications/build/NotificationPresenterModule';
import Scheduler from 'expo-notifications/build/NotificationScheduler';
import Emitter from 'expo-notifications/build/NotificationsEmitterModule';
import { AppState, Linking, NativeModules, Platform } from 'react-native';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
export const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };

export const fixAt = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng } });

export function fakePhone(answers = {}) {
  const listeners = new Set();
  const emit = (type, value) => [...listeners].forEach((entry) => entry.type === type && entry.call(value));

  const phone = {
    /** What reading each permission gives. */
    answers: { location: UNDETERMINED, camera: UNDETERMINED, notifications: UNDETERMINED, ...answers },
    /** What requesting each gives, or a promise of it. */
    replies: { location: DENIED, camera: DENIED, notifications: DENIED },
    /** Every permission request and channel creation, in order. */
    calls: [],
    locationServices: true,
    lastKnownPosition: jest.fn(async () => null),
    currentPosition: jest.fn(() => new Promise(() => {})),
    channel: null,
    scheduled: new Map(),
    launchedBy: null,
    /** The ids of the notifications on the phone's screen. */
    delivered: new Set(),
    exactAlarms: true,
    openSettings: jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue(),
    sendIntent: jest.spyOn(Linking, 'sendIntent').mockReset().mockResolvedValue(),
    requests: () => phone.calls.filter((call) => call !== 'channel'),
    /** Leaves the app, changes something in the system's settings, and comes back. */
    visitSettings: (change = () => {}) =>
      act(async () => {
        emit('change', 'background');
        change();
        emit('change', 'active');
      }),
    closeQuickSettings: () => act(async () => emit('focus')),
  };

  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, call) => {
    const entry = { type, call };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  });

  const get = (permission) => async () => phone.answers[permission];
  const request = (permission) => async () => {
    phone.calls.push(permission);
    emit('change', Platform.OS === 'android' ? 'background' : 'inactive');
    phone.answers[permission] = await phone.replies[permission];
    emit('change', 'active');
    return phone.answers[permission];
  };

  Object.assign(LocationModule, {
    getForegroundPermissionsAsync: get('location'),
    requestForegroundPermissionsAsync: request('location'),
    hasServicesEnabledAsync: async () => phone.locationServices,
    getLastKnownPositionAsync: phone.lastKnownPosition,
    getCurrentPositionAsync: phone.currentPosition,
  });
  Object.assign(CameraModule, {
    getCameraPermissionsAsync: get('camera'),
    requestCameraPermissionsAsync: request('camera'),
  });
  Object.assign(NotificationPermissions, {
    getPermissionsAsync: get('notifications'),
    requestPermissionsAsync: request('notifications'),
  });
  Object.assign(Channels, {
    getNotificationChannelAsync: async () => phone.channel,
    async setNotificationChannelAsync(id, channel) {
      phone.calls.push('channel');
      // Once a channel exists, only the user can change its importance.
      phone.channel ??= { id, ...channel };
      return phone.channel;
    },
  });
  Object.assign(Scheduler, {
    scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
      if (trigger.timestamp <= Date.now()) throw new Error('The trigger is in the past');
      if (Platform.OS === 'ios' && phone.scheduled.size >= 64) return identifier;
      phone.scheduled.set(identifier, { identifier, content, trigger });
      return identifier;
    }),
    cancelScheduledNotificationAsync: async (identifier) => void phone.scheduled.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  });
  phone.schedule = Scheduler.scheduleNotificationAsync;
  Object.assign(Presenter, {
    getPresentedNotificationsAsync: async () =>
      [...phone.delivered].map((identifier) => ({ request: { identifier, content: {} } })),
    dismissNotificationAsync: async (identifier) => void phone.delivered.delete(identifier),
  });
  Object.assign(NativeModules.RNPermissions, {
    canScheduleExactAlarms: async () => phone.exactAlarms,
    // It answers as soon as the page is open, not when the user comes back.
    openSettings: async (page) => void phone.calls.push(page),
  });
  Object.assign(Emitter, {
    getLastNotificationResponse: () => phone.launchedBy && { notification: { request: phone.launchedBy } },
    clearLastNotificationResponse: () => void (phone.launchedBy = null),
  });
  return phone;
}
