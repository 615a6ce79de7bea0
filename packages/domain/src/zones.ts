// For the server only: Hermes rejects some zone names, so the API sends the app local days and times.
import { DateTime, IANAZone } from 'luxon';
import { addDays, DAY, firstDayOf, lastDayOf, MINUTE, minutesOf } from './calendar';
import type { ClockTime, Day, Instant, Month, Span } from './calendar';

export const isTimeZone = (name: string): boolean => /^[A-Za-z]/.test(name) && IANAZone.isValidZone(name);

// Asking Intl for an offset is slow enough to dominate a month's payroll, so it is asked once a day.
const offsetsAtUtcMidnight = new Map<string, number>();

function offsetAtUtcMidnight(dayNumber: number, zone: string): number {
  const key = `${zone} ${dayNumber}`;
  let offset = offsetsAtUtcMidnight.get(key);
  if (offset === undefined) {
    if (offsetsAtUtcMidnight.size > 100_000) offsetsAtUtcMidnight.clear();
    offset = IANAZone.create(zone).offset(dayNumber * DAY) * MINUTE;
    offsetsAtUtcMidnight.set(key, offset);
  }
  return offset;
}

/** The zone's offset, unless it changes between the two instants' UTC days. */
function steadyOffset(from: Instant, to: Instant, zone: string): number | undefined {
  const offset = offsetAtUtcMidnight(Math.floor(from / DAY), zone);
  return offset === offsetAtUtcMidnight(Math.floor(to / DAY) + 1, zone) ? offset : undefined;
}

function wallClock(instant: Instant, zone: string): string {
  const offset = steadyOffset(instant, instant, zone) ?? IANAZone.create(zone).offset(instant) * MINUTE;
  return new Date(instant + offset).toISOString();
}

export const dayAt = (instant: Instant, zone: string): Day => wallClock(instant, zone).slice(0, 10);
export const monthAt = (instant: Instant, zone: string): Month => wallClock(instant, zone).slice(0, 7);
export const clockTimeAt = (instant: Instant, zone: string): ClockTime =>
  wallClock(instant, zone).slice(11, 16);

/** A time that daylight saving skips moves forward with the clocks. */
export function instantOf(day: Day, time: ClockTime, zone: string): Instant {
  const asIfUtc = Date.parse(`${day}T00:00:00Z`) + minutesOf(time) * MINUTE;
  const offset = steadyOffset(asIfUtc - DAY, asIfUtc + DAY, zone);
  if (offset !== undefined) return asIfUtc - offset;
  return DateTime.fromMillis(asIfUtc, { zone: 'utc' }).setZone(zone, { keepLocalTime: true }).toMillis();
}

/** From the first day's start up to, and not including, the start of the day after the last. */
export const spanOfDays = (first: Day, last: Day, zone: string): Span => ({
  startsAt: instantOf(first, '00:00', zone),
  endsAt: instantOf(addDays(last, 1), '00:00', zone),
});

export const spanOfMonth = (month: Month, zone: string): Span =>
  spanOfDays(firstDayOf(month), lastDayOf(month), zone);
