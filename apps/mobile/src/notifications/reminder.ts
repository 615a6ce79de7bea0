import type { Instant } from '@facility/domain/calendar';

/** What a tap on a reminder opens. */
export type ReminderTarget = { bookingId: string } | { membershipId: string };

export interface Reminder {
  /** Changes when the class moves or the pass is extended, so that it counts as unread again. */
  id: string;
  dueAt: Instant;
  /** From then on it is no use to anyone, and is no longer shown. */
  staleAt: Instant;
  title: string;
  body: string;
  target: ReminderTarget;
}

export type PendingReminder = Pick<Reminder, 'id' | 'dueAt' | 'title' | 'body'>;

/** A way of delivering reminders. */
export interface PushService {
  /** Gets ready to deliver. It never asks for a permission. */
  register(): Promise<void>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  pending(): Promise<PendingReminder[]>;
}
