// A page cannot schedule notifications: on the web, reminders are delivered in the app alone.
import type { PushService } from './reminder';

const nothing = async (): Promise<void> => {};

export const systemPush: PushService = {
  register: nothing,
  schedule: nothing,
  cancel: nothing,
  pending: async () => [],
};

export const clearDelivered = nothing;
export const onReminderTapped = (): (() => void) => () => {};
