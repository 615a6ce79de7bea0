import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { createReminderChannel, isReminderChannelBlocked } from '../../notifications/channel';
import type { Permission, PermissionAdapter } from '../states';
import { alarms } from './alarms';
import { phoneAdapter } from './phoneAdapter';

const location = phoneAdapter({
  get: () => Location.getForegroundPermissionsAsync(),
  request: () => Location.requestForegroundPermissionsAsync(),
  async interpret({ granted, ios, android }) {
    // With the service off, iOS reads "denied" and Android may read "granted".
    if (!(await Location.hasServicesEnabledAsync())) return { kind: 'serviceOff' };
    if (!granted) return undefined;
    const approximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    return { kind: 'granted', limit: approximate ? 'approximate' : undefined };
  },
});

const camera = phoneAdapter({
  get: () => Camera.getCameraPermissionsAsync(),
  request: () => Camera.requestCameraPermissionsAsync(),
  interpret: async ({ granted }) => (granted ? { kind: 'granted' } : undefined),
});

const notifications = phoneAdapter({
  get: () => Notifications.getPermissionsAsync(),
  async request() {
    // Android 13 shows no prompt until the app has a channel.
    await createReminderChannel();
    return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  async interpret({ status, ios }) {
    const { PROVISIONAL, EPHEMERAL } = Notifications.IosAuthorizationStatus;
    if (ios?.status === PROVISIONAL || ios?.status === EPHEMERAL) return { kind: 'granted', limit: 'quiet' };
    // Not `granted`, which Android leaves true when the app's notifications are off as a whole.
    if (status !== 'granted') return undefined;
    return (await isReminderChannelBlocked()) ? { kind: 'blocked', channelOnly: true } : { kind: 'granted' };
  },
});

export const adapters: Record<Permission, PermissionAdapter> = { location, camera, notifications, alarms };
