/** A calendar day, `YYYY-MM-DD`. Days, months and clock times compare correctly as strings. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** A wall-clock time, `HH:mm`. `24:00` may end a block. */
export type ClockTime = string;
/** Milliseconds since 1970 UTC. */
export type Instant = number;

/** Opening hours and availability. Weekday 0 is Sunday. */
export interface WeeklyBlock {
  weekday: number;
  start: ClockTime;
  /** On the next day if it is before `start`. */
  end: ClockTime;
}

export interface Span {
  startsAt: Instant;
  endsAt: Instant;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const utcMidnight = (day: Day): number => Date.parse(`${day}T00:00:00Z`);
const utcDay = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** A real date from 2000 to 2099. */
export const isDay = (text: string): boolean =>
  /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) && utcDay(utcMidnight(text)) === text;

export const isMonth = (text: string): boolean => isDay(`${text}-01`);

export const addDays = (day: Day, days: number): Day => utcDay(utcMidnight(day) + days * DAY);
export const daysBetween = (from: Day, to: Day): number => (utcMidnight(to) - utcMidnight(from)) / DAY;
export const weekdayOf = (day: Day): number => new Date(utcMidnight(day)).getUTCDay();

/** Both ends included. */
export const daysFrom = (first: Day, last: Day): Day[] =>
  Array.from({ length: Math.max(0, daysBetween(first, last) + 1) }, (_, index) => addDays(first, index));

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => addDays(firstDayOf(addMonths(month, 1)), -1);

export function addMonths(month: Month, months: number): Month {
  const date = new Date(utcMidnight(firstDayOf(month)));
  date.setUTCMonth(date.getUTCMonth() + months);
  return monthOf(utcDay(date.getTime()));
}

export const minutesOf = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const clockTimeOf = (minutes: number): ClockTime =>
  `${String(Math.floor(minutes / 60)).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;

/** Back-to-back spans do not overlap. */
export const overlaps = (a: Span, b: Span): boolean => a.startsAt < b.endsAt && b.startsAt < a.endsAt;
