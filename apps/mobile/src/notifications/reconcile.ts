import type { Instant } from '@facility/domain/calendar';
import type { PendingReminder, PushService, Reminder } from './reminder';

/** iOS keeps 64 pending notifications and drops the rest without a word. */
const SYSTEM_LIMIT = 60;

/** The soonest reminders that are still ahead. A time in the past would be dropped or rejected. */
export const fitForSystem = (reminders: readonly Reminder[], now: Instant): Reminder[] =>
  reminders
    .filter((reminder) => reminder.dueAt > now)
    .sort((a, b) => a.dueAt - b.dueAt)
    .slice(0, SYSTEM_LIMIT);

const fingerprint = ({ id, dueAt, title, body }: PendingReminder): string =>
  JSON.stringify([id, dueAt, title, body]);

interface Options {
  /** Also schedules again those that the service lists as pending. */
  afresh?: boolean;
}

async function applyDifference(
  service: PushService,
  wanted: readonly Reminder[],
  { afresh }: Options,
): Promise<void> {
  const pending = await service.pending();
  const have = new Set(pending.map(fingerprint));
  const want = new Set(wanted.map(fingerprint));
  const unwanted = pending.filter((reminder) => !want.has(fingerprint(reminder)));
  const missing = wanted.filter((reminder) => afresh || !have.has(fingerprint(reminder)));

  await Promise.allSettled(unwanted.map(({ id }) => service.cancel(id)));
  if (missing.length > 0) await service.register();
  // One that is rejected must not cost the others theirs. The next run tries it again.
  await Promise.allSettled(missing.map((reminder) => service.schedule(reminder)));
}

let lastRun = Promise.resolve();

/** Makes the service's pending reminders equal `wanted`. Runs take turns, so the latest list wins. */
export function reconcile(
  service: PushService,
  wanted: readonly Reminder[],
  options: Options = {},
): Promise<void> {
  lastRun = lastRun
    .then(() => applyDifference(service, wanted, options))
    .catch((error: unknown) => console.warn('Reminders could not be scheduled', error));
  return lastRun;
}
