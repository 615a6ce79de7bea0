import type { Instant } from '@facility/domain/calendar';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => Date.now() };

/** A clock that stands still until it is moved. */
export class ManualClock implements Clock {
  constructor(private instant: Instant) {}

  now(): Instant {
    return this.instant;
  }

  set(instant: Instant | string): void {
    this.instant = typeof instant === 'string' ? Date.parse(instant) : instant;
  }

  advance(milliseconds: number): void {
    this.instant += milliseconds;
  }
}
