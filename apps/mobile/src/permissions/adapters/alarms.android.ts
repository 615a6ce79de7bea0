// expo-notifications sets an exact alarm whenever it may, but does not tell whether it may.
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import type { PermissionAdapter, SystemState } from '../states';

const ANDROID_12 = 31;

export const hasAlarmPermission = (): boolean => Number(Platform.Version) >= ANDROID_12;

const read = async (): Promise<SystemState> => ({
  kind: (await canScheduleExactAlarms()) ? 'granted' : 'askable',
});

/** It has no prompt, only a page in the system's settings. The answer is read on the return to the app. */
export const alarms: PermissionAdapter = {
  read,
  request: () => openSettings('alarms').then(read),
  withdraw: () => openSettings('alarms'),
};
