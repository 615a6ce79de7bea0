import { useMemo } from 'react';
import { create } from 'zustand';
import type { PushService, Reminder } from './reminder';

const useSchedule = create<{ reminders: Reminder[]; now: number }>(() => ({ reminders: [], now: 0 }));

const without = (id: string): Reminder[] =>
  useSchedule.getState().reminders.filter((reminder) => reminder.id !== id);

/** Delivers to the banner and the inbox. It needs no permission and no network, and so is always on. */
export const inAppPush: PushService = {
  register: async () => {},
  async schedule(reminder) {
    useSchedule.setState({ reminders: [...without(reminder.id), reminder], now: Date.now() });
  },
  cancel: async (id) => useSchedule.setState({ reminders: without(id) }),
  pending: async () => useSchedule.getState().reminders,
};

/** Looks at the clock again, which brings out what has come due. */
export const deliverDue = (): void => useSchedule.setState({ now: Date.now() });

/** The reminders whose time has come and not yet passed, the most pressing first. */
export function useDueReminders(): Reminder[] {
  const { reminders, now } = useSchedule();
  return useMemo(
    () =>
      reminders
        .filter(({ dueAt, staleAt }) => dueAt <= now && now < staleAt)
        .sort((a, b) => a.staleAt - b.staleAt),
    [reminders, now],
  );
}
