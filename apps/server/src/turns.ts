import { Refusal } from '@facility/domain/refusal';
import { Semaphore, withTimeout } from 'async-mutex';
import type { SemaphoreInterface } from 'async-mutex';

const LONGEST_WAIT_MS = 25_000;

/** For work that takes much memory: `room` of it runs at once, and the rest waits its turn, or gets 503. */
export const takingTurns = (room: number): SemaphoreInterface =>
  withTimeout(
    new Semaphore(room),
    LONGEST_WAIT_MS,
    new Refusal('unavailable', 'busy', {
      retryAfterSeconds: 10,
    }),
  );
