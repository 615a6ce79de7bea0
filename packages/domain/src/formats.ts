import { firstDayOf, minutesOf } from './calendar';
import type { ClockTime, Day, Month } from './calendar';
import { tagOf } from './locale';
import type { Language, Locale } from './locale';

/** Days and times as one reader writes them. */
export interface Formats {
  locale: Locale;
  /** "Sep 25, 2026", "25 Sept 2026", "2026년 9월 25일". */
  date: (day: Day) => string;
  /** "September 2026", "2026년 9월". */
  month: (month: Month) => string;
  /** "19:30", "7:30 PM", "오후 7:30". `parseClockTime` reads it back. */
  time: (time: ClockTime) => string;
  /** "19:30–20:20", "7:30–8:20 PM", "오전 11:30–오후 12:20". */
  timeRange: (start: ClockTime, end: ClockTime) => string;
}

const intlTag = ({ language, region }: Locale): string => tagOf({ language, region });

/** A day is formatted as midnight UTC, so that the device's zone cannot move it. */
export function dayFormat(locale: Locale, options: Intl.DateTimeFormatOptions): (day: Day) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (day) => {
    format ??= new Intl.DateTimeFormat(intlTag(locale), { ...options, timeZone: 'UTC' });
    return format.format(Date.parse(`${day}T00:00:00Z`));
  };
}

/** The clock that is usual for a language tag. */
export function clockOf(tag: string): 12 | 24 {
  const hour = new Intl.DateTimeFormat(tag, { hour: 'numeric', timeZone: 'UTC' });
  return hour.format(Date.UTC(2001, 0, 1, 13)).includes('13') ? 24 : 12;
}

// Plain English is read all over the world, and the 24-hour clock cannot be misread.
const usualClock = (locale: Locale): 12 | 24 =>
  locale.language === 'en' && !locale.region ? 24 : clockOf(intlTag(locale));

// Fixed here, because the spaces and words that `Intl` puts in a time differ from one engine to the next.
const HALF_DAYS: Record<Language, { names: [string, string]; comeFirst: boolean }> = {
  en: { names: ['AM', 'PM'], comeFirst: false },
  ko: { names: ['오전', '오후'], comeFirst: true },
};

function twelveHourClock(language: Language): Pick<Formats, 'time' | 'timeRange'> {
  const { names, comeFirst } = HALF_DAYS[language];
  const hourOf = (time: ClockTime): number => Math.floor(minutesOf(time) / 60) % 24;
  const halfOf = (time: ClockTime): string => names[hourOf(time) < 12 ? 0 : 1];
  const digits = (time: ClockTime): string => `${hourOf(time) % 12 || 12}${time.slice(2)}`;
  const inHalf = (text: string, half: string): string => (comeFirst ? `${half} ${text}` : `${text} ${half}`);
  const time = (at: ClockTime): string => inHalf(digits(at), halfOf(at));
  return {
    time,
    timeRange: (start, end) =>
      halfOf(start) === halfOf(end) && start < end && end !== '24:00'
        ? inHalf(`${digits(start)}–${digits(end)}`, halfOf(start))
        : `${time(start)}–${time(end)}`,
  };
}

const FULL_CLOCK: Pick<Formats, 'time' | 'timeRange'> = {
  time: (time) => time,
  timeRange: (start, end) => `${start}–${end}`,
};

export function formatsFor(locale: Locale): Formats {
  const month = dayFormat(locale, { year: 'numeric', month: 'long' });
  return {
    locale,
    date: dayFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' }),
    month: (of) => month(firstDayOf(of)),
    ...((locale.clock ?? usualClock(locale)) === 12 ? twelveHourClock(locale.language) : FULL_CLOCK),
  };
}
