import { isDay, type Day } from '../calendar';
import { invalid, type Refusal } from '../refusal';
import { tidy } from './tidy';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const WEEKDAY_NAME = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*\b/;

const unreadable = (): Refusal => invalid('badDate');

function dayOf(year: string, month: string, date: string): Day {
  if (year.length !== 4) throw invalid('shortYear');
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  if (!year.startsWith('20')) throw invalid('yearOutOfRange');
  if (!isDay(day)) throw invalid('noSuchDate');
  return day;
}

function withMonthName(name: string, numbers: string[]): Day {
  const month = MONTH_NAMES.findIndex((full) => name.length >= 3 && full.startsWith(name)) + 1;
  const [first, second] = numbers;
  if (month === 0 || !first || !second || numbers.length > 2) throw unreadable();
  return first.length === 4 ? dayOf(first, String(month), second) : dayOf(second, String(month), first);
}

/** "2026-09-25", "2026. 9. 25.", "20260925", "25 Sep 2026", "9/25/2026"; "3/4/2026" is refused as ambiguous. */
export function parseDay(typed: string): Day {
  const text = tidy(typed)
    .replace(WEEKDAY_NAME, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bof\b/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];
  const [name, ...otherWords] = text.match(/[a-z]+/g) ?? [];
  if (otherWords.length > 0) throw unreadable();
  if (name) return withMonthName(name, numbers);

  const [first, second, third, ...rest] = numbers;
  if (!first || !second || !third || rest.length > 0) throw unreadable();
  if (first.length === 4) return dayOf(first, second, third);
  if (Number(second) > 12) return dayOf(third, first, second);
  const dayFirst = dayOf(third, second, first);
  if (Number(first) > 12 || Number(first) === Number(second)) return dayFirst;
  throw invalid({ code: 'ambiguousDate', dayFirst, monthFirst: dayOf(third, first, second) });
}
