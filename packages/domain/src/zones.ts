// For the server only: the API sends the app local days and times. The rules come from moment-timezone, since
// Node's own are as old as its release: Node 20 is an hour off in Vancouver from November 2026.
import moment from 'moment-timezone';
import { addDays, firstDayOf, lastDayOf, MINUTE, minutesOf } from './calendar';
import type { ClockTime, Day, Instant, Month, Span } from './calendar';
import type { OffsetTable } from './offsetTable';
import type { LocalTime } from './words/values';

const NAMES = new Set(moment.tz.names().map((name) => name.toLowerCase()));

export const isTimeZone = (name: string): boolean => NAMES.has(name.toLowerCase());

function rulesOf(zone: string): moment.MomentZone {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone ${zone}`);
  return rules;
}

const toOffset = (minutesBehindUtc: number): number => 0 - Math.round(minutesBehindUtc * MINUTE);

/** What is added to UTC to give the zone's clock, in milliseconds. */
export const offsetAt = (instant: Instant, zone: string): number =>
  toOffset(rulesOf(zone).utcOffset(instant));

/** The library keeps the rules of each zone that it is asked about, 8 MB for them all. Loading them again lets those go. */
export async function forgetZones(): Promise<void> {
  const packed = await import('moment-timezone/data/packed/latest.json', { with: { type: 'json' } });
  moment.tz.load(packed.default);
}

export function offsetTableOf(zone: string): OffsetTable {
  const { untils, offsets } = rulesOf(zone);
  return offsets.map((minutesBehind, index) => [
    Number.isFinite(untils[index]) ? (untils[index] ?? null) : null,
    toOffset(minutesBehind),
  ]);
}

/** When the zone's clocks show what a clock on UTC shows at `reading`. A time that is skipped moves forward. */
export const instantShowing = (reading: number, zone: string): Instant =>
  reading - toOffset(rulesOf(zone).parse(reading));

/** One instant is often asked for its day, then its month and its time. */
let lastRead = { instant: NaN, zone: '', clock: '' };

function wallClock(instant: Instant, zone: string): string {
  if (instant !== lastRead.instant || zone !== lastRead.zone) {
    lastRead = { instant, zone, clock: new Date(instant + offsetAt(instant, zone)).toISOString() };
  }
  return lastRead.clock;
}

export const dayAt = (instant: Instant, zone: string): Day => wallClock(instant, zone).slice(0, 10);
export const monthAt = (instant: Instant, zone: string): Month => wallClock(instant, zone).slice(0, 7);
export const clockTimeAt = (instant: Instant, zone: string): ClockTime =>
  wallClock(instant, zone).slice(11, 16);

export function localTimeAt(instant: Instant, zone: string): LocalTime {
  const clock = wallClock(instant, zone);
  return { day: clock.slice(0, 10), time: clock.slice(11, 16) };
}

export const instantOf = (day: Day, time: ClockTime, zone: string): Instant =>
  instantShowing(Date.parse(`${day}T00:00:00Z`) + minutesOf(time) * MINUTE, zone);

/** From the first day's start up to, and not including, the start of the day after the last. */
export const spanOfDays = (first: Day, last: Day, zone: string): Span => ({
  startsAt: instantOf(first, '00:00', zone),
  endsAt: instantOf(addDays(last, 1), '00:00', zone),
});

export const spanOfMonth = (month: Month, zone: string): Span =>
  spanOfDays(firstDayOf(month), lastDayOf(month), zone);
