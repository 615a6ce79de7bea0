import { cancelDeadline } from './booking';
import { HOUR } from './calendar';
import type { Instant } from './calendar';

/** How many people can wait for one class. */
export const MAX_WAITING = 100;

/** The last instant at which a freed seat is booked for someone who waits. It leaves them an hour to cancel. */
export const promotionCutOff = (startsAt: Instant, cancelWindowHours: number): Instant =>
  cancelDeadline(startsAt, cancelWindowHours) - HOUR;

interface Waiter {
  memberId: string;
  /** Of their pass, which keeps the terms that it was sold with. */
  cancelWindowHours: number;
}

/** How many of the queue are served before this member. Nobody is after their cut-off. */
export function countServedBefore(
  queue: readonly Waiter[],
  memberId: string,
  { startsAt, now }: Record<'startsAt' | 'now', Instant>,
): number {
  const place = queue.findIndex((waiter) => waiter.memberId === memberId);
  const ahead = place < 0 ? queue : queue.slice(0, place);
  return ahead.filter(({ cancelWindowHours }) => now <= promotionCutOff(startsAt, cancelWindowHours)).length;
}
