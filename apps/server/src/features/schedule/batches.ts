import type { Session } from '../../records/sessions/repository';

/** How much one transaction takes on. A session counts as one, and so does each of its bookings. */
export const BATCH_WEIGHT = 150;

/** In order. A session is never split, so one with very many bookings is a batch of its own. */
export function inWeighedBatches<Item>(
  items: readonly Item[],
  sessionOf: (item: Item) => Pick<Session, 'bookedCount'>,
): Item[][] {
  const batches: Item[][] = [];
  let room = 0;
  for (const item of items) {
    const weight = 1 + sessionOf(item).bookedCount;
    if (weight > room) {
      batches.push([]);
      room = BATCH_WEIGHT;
    }
    batches.at(-1)?.push(item);
    room -= weight;
  }
  return batches;
}
