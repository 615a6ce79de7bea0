import type { Session } from '../../records/sessions/repository';

/** The most that one transaction takes on. A session counts as one, and so does each of its bookings. */
export const BATCH_WEIGHT = 150;

/** A batch looks at the time after each such part of it. */
export const STEP_WEIGHT = 50;

/** In order. A session is never split, so one with very many bookings is a batch of its own. */
export function inWeighedBatches<Item>(
  items: readonly Item[],
  sessionOf: (item: Item) => Pick<Session, 'bookedCount'>,
  most = BATCH_WEIGHT,
): Item[][] {
  const batches: Item[][] = [];
  let room = 0;
  for (const item of items) {
    const weight = 1 + sessionOf(item).bookedCount;
    if (weight > room) {
      batches.push([]);
      room = most;
    }
    batches.at(-1)?.push(item);
    room -= weight;
  }
  return batches;
}
