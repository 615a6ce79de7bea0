import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

export const REMINDER_CHANNEL = 'reminders';

export async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL, {
    name: t('permissions.reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android lets the user block one channel, and the permission does not show it. */
export async function isReminderChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
