import * as Notifications from 'expo-notifications';
import { createReminderChannel, REMINDER_CHANNEL } from './channel';
import type { PushService, Reminder, ReminderTarget } from './reminder';

/** Local notifications, scheduled on the phone. No push token is made and no push server is involved. */
export const systemPush: PushService = {
  register: createReminderChannel,
  async schedule({ id, dueAt, title, body, target }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // Each platform reads a trigger back in its own shape, so the time is kept in the data too.
      content: { title, body, sound: true, data: { dueAt, ...target } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: REMINDER_CHANNEL,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      dueAt: Number(content.data?.dueAt),
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },
};

/** Takes delivered notifications off the phone's screen, but for those whose reminders still stand. */
export async function clearDelivered(standing: readonly Reminder[]): Promise<void> {
  const delivered = await Notifications.getPresentedNotificationsAsync();
  const outdated = delivered
    .map(({ request }) => request.identifier)
    .filter((identifier) => !standing.some(({ id }) => id === identifier));
  await Promise.all(outdated.map((identifier) => Notifications.dismissNotificationAsync(identifier)));
}

/** Reports each tapped reminder once, the one that launched the app included. Returns how to stop. */
export function onReminderTapped(open: (id: string, target: ReminderTarget) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const { bookingId, membershipId } = content.data ?? {};
    if (typeof bookingId === 'string') open(identifier, { bookingId });
    else if (typeof membershipId === 'string') open(identifier, { membershipId });
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
