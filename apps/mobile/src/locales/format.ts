import {
  addDays,
  clockTimeOf,
  daysBetween,
  firstDayOf,
  MINUTE,
  weekdayOf,
  type ClockTime,
  type Day,
  type Month,
} from '@facility/domain/calendar';
import { dayFormat as dayFormatIn } from '@facility/domain/formats';
import type { Locale } from '@facility/domain/locale';
import { t } from 'i18next';
import { words } from './words';

export const FIRST_WEEKDAY = 1;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Made again when the language or the region changes. */
function dayFormat(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  let made: { locale: Locale; format: (day: Day) => string } | undefined;
  return (day) => {
    const { locale } = words.formats;
    if (made?.locale !== locale) made = { locale, format: dayFormatIn(locale, options) };
    return made.format(day);
  };
}

/** "Sep 25, 2026". The examples here are for the United States. */
export const formatDay = (day: Day): string => words.formats.date(day);
/** "September 2026". */
export const formatMonth = (month: Month): string => words.formats.month(month);
/** "Sep 25". */
export const formatShortDay = dayFormat({ month: 'short', day: 'numeric' });
/** "Fri, Sep 25". */
export const formatDayWithWeekday = dayFormat({ weekday: 'short', month: 'short', day: 'numeric' });
/** "Friday, September 25, 2026": the label of a day in a calendar. */
export const formatFullDay = dayFormat({ weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' });

const shortMonth = dayFormat({ month: 'short' });
/** "Sep". */
export const formatShortMonth = (month: Month): string => shortMonth(firstDayOf(month));

const WEEKDAY_FORMATS = { short: dayFormat({ weekday: 'short' }), long: dayFormat({ weekday: 'long' }) };
const A_SUNDAY = '2023-01-01';

export const formatWeekday = (weekday: number, length: 'short' | 'long' = 'long'): string =>
  WEEKDAY_FORMATS[length](addDays(A_SUNDAY, weekday));

/** "Today", "Tomorrow", "Yesterday", "Fri, Sep 25", or with the year when it is another. */
export function formatRelativeDay(day: Day, today: Day): string {
  const near = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, day) + 1];
  if (near) return t(`common.${near}`);
  return day.slice(0, 4) === today.slice(0, 4) ? formatDayWithWeekday(day) : formatDay(day);
}

/** Within one year, the year stands once, at its own end: "Sep 15 – Dec 13, 2026", "2026년 9월 15일 – 12월 13일". */
export function formatDayRange(first: Day, last: Day): string {
  if (first === last) return formatDay(first);
  const year = first.slice(0, 4);
  if (!last.startsWith(year)) return `${formatDay(first)} – ${formatDay(last)}`;
  return formatDay(first).startsWith(year)
    ? `${formatDay(first)} – ${formatShortDay(last)}`
    : `${formatShortDay(first)} – ${formatDay(last)}`;
}

/** "7:30 PM", or "19:30" on a 24-hour clock. */
export const formatTime = (time: ClockTime): string => words.formats.time(time);

export const formatTimeRange = (start: ClockTime, end: ClockTime): string =>
  words.formats.timeRange(start, end);

/** "7 PM", or "19:00": a whole hour on an axis. */
export const formatHour = (time: ClockTime): string =>
  formatTime(time) === time ? time : t('common.wholeHour', { hour: formatTime(time).replace(':00', '') });

const atTime = (day: string, time: ClockTime): string =>
  t('common.dayAndTime', { day, time: formatTime(time) });

/** "Sep 25, 2026, 7:00 AM", at the facility. */
export const formatDatedTime = ({ day, time }: { day: Day; time: ClockTime }): string =>
  atTime(formatDay(day), time);

/** "Fri, Sep 25, 7:00 AM", at the facility. */
export const formatLocalMoment = ({ day, time }: { day: Day; time: ClockTime }): string =>
  atTime(formatDayWithWeekday(day), time);

export function weekOf(day: Day): { from: Day; to: Day } {
  const from = addDays(day, -((weekdayOf(day) - FIRST_WEEKDAY + 7) % 7));
  return { from, to: addDays(from, 6) };
}

/** An instant on this device's clock. A facility's own days and times come from the server. */
function onDeviceClock(instant: string | number): { day: Day; time: ClockTime } {
  const date = new Date(instant);
  return {
    day: new Date(date.getTime() - date.getTimezoneOffset() * MINUTE).toISOString().slice(0, 10),
    time: clockTimeOf(date.getHours() * 60 + date.getMinutes()),
  };
}

export const deviceToday = (): Day => onDeviceClock(Date.now()).day;

/** "Today, 2:05 PM", on this device's clock. */
export function formatMoment(instant: string | number): string {
  const { day, time } = onDeviceClock(instant);
  return atTime(formatRelativeDay(day, deviceToday()), time);
}

export const formatCount = (count: number): string => count.toLocaleString('en');

export type FactList = readonly (string | false | null | undefined)[];

export const joinFacts = (facts: FactList): string => facts.filter(Boolean).join(' · ');
