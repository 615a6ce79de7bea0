// "3/4/2027" is read in the order that the file's other dates show, and if none does, in the one that is answered.
import { addDays, isDay } from '../calendar';
import type { Day, Instant } from '../calendar';
import { memoized } from '../memoized';
import { offsetIn } from '../offsetTable';
import type { OffsetTable } from '../offsetTable';
import { invalid } from '../refusal';
import { parseDay } from '../typed/days';
import { tidy } from '../typed/tidy';
import { textOf } from './cells';
import type { Cell } from './cells';
import type { Interview, Option } from './interview';

const ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
type Order = (typeof ORDERS)[number];

const TIME_OF_DAY =
  /(t|,? )(오[전후] ?)?\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const ZONED = /^\d{4}-\d\d-\d\d[t ](?!00:00)\d\d:[\d:.]+ ?(z|utc|[+-]\d\d:?\d\d)$/i;
const THREE_NUMBERS = /^(\d{1,4}) ?([-./년 ]) ?(\d{1,2}) ?[-./월 ] ?(\d{1,4})(?![\d:])[^\da-z]*$/;
const SHORT_YEAR_AFTER_MONTH = /^(\d{1,2}[- ][a-z]{3,9}[- ]|[a-z]{3,9}\.? \d{1,2}, ?)(\d\d)$/;

/** A spreadsheet counts days from here. Its 36526 is 1 January 2000. */
const DAY_ZERO = '1899-12-30';
const SERIAL = /^\d{5}(\.\d+)?$/;

interface Numbered {
  text: string;
  /** What it would be in each order that gives a real date. */
  days: Partial<Record<Order, Day>>;
  separator: string;
  /** A `cell` is a workbook's own date, which the spreadsheet may have misread when it was typed. */
  year: 'first' | 'last' | 'short' | 'cell';
}

function numbered(text: string): Numbered | undefined {
  const [, first, separator = '', second = '', third = ''] = THREE_NUMBERS.exec(text) ?? [];
  if (!first) return undefined;
  const days: Numbered['days'] = {};
  const note = (order: Order, year: string, month: string, date: string): void => {
    const day = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
    if (isDay(day)) days[order] = day;
  };
  note('yearFirst', first, second, third);
  if (separator !== '년') {
    note('dayFirst', third, second, first);
    note('monthFirst', third, first, second);
  }
  const year = first.length === 4 || separator === '년' ? 'first' : third.length === 4 ? 'last' : 'short';
  return { text, days, separator, year };
}

const ordersOf = ({ days }: Numbered): Order[] => ORDERS.filter((order) => days[order]);

/** The orders that all the dates allow. Where they contradict each other, those that any allows. */
function ordersFitting(dates: Numbered[]): Order[] {
  const fitting = ORDERS.filter((order) => dates.every(({ days }) => days[order]));
  return fitting.length > 0 ? fitting : ORDERS.filter((order) => dates.some(({ days }) => days[order]));
}

const withoutTime = (typed: string): string => tidy(typed).replace(TIME_OF_DAY, '');

function readUnnumbered(typed: string): Day {
  const text = withoutTime(typed);
  if (SERIAL.test(text)) return parseDay(addDays(DAY_ZERO, Math.floor(Number(text))));
  return parseDay(text.replace(SHORT_YEAR_AFTER_MONTH, (_all, start, year) => `${start}20${year}`));
}

const dayIn = (offsets: OffsetTable, instant: Instant): Day =>
  new Date(instant + offsetIn(offsets, instant)).toISOString().slice(0, 10);

const yearOf = (day: Day): number => Number(day.slice(0, 4));

/**
 * "27.02.01" follows "2027.1.5", which is written with the same mark, and says nothing about "3/4/2027". But "15.06.27"
 * does not follow it into 2015.
 */
function ordersOfShort(short: Numbered[], all: Numbered[]): Order[] {
  const marks = new Set(short.map(({ separator }) => separator));
  const alike = all.filter(({ separator }) => marks.has(separator));
  const years = new Set(
    alike.flatMap(({ year, days }) => (year === 'short' ? [] : Object.values(days).map(yearOf))),
  );
  const isNear = (day?: Day): boolean => !!day && [-1, 0, 1].some((more) => years.has(yearOf(day) + more));
  const followed = ordersFitting(alike).filter((order) => short.every(({ days }) => isNear(days[order])));
  return followed.length > 0 ? followed : ordersFitting(short);
}

/**
 * A spreadsheet that expects the month first makes 4 March of 3/4/2027, and leaves 25/4/2027 as text. Where a
 * workbook's dates divide just so, this gives its own as they were typed.
 */
function asTyped(own: Day[], texts: Numbered[]): Map<Day, Numbered | undefined> {
  const [order, other] = ordersFitting(texts);
  const wereLeft = order && !other && texts.every((date) => ordersOf(date).length === 1);
  if (!wereLeft || own.some((day) => Number(day.slice(8)) > 12)) return new Map();
  return new Map(
    own.map((day) => {
      const [year, month, date] = day.split('-');
      const typed = numbered((order === 'dayFirst' ? [month, date, year] : [date, month, year]).join('/'));
      return [day, typed && { ...typed, year: 'cell' }];
    }),
  );
}

const QUESTION_IDS = { first: '', last: 'dateOrder', short: 'shortDateOrder', cell: 'cellDateOrder' };

/** `cells` are all the dates of the file. */
export function dayReader(cells: Cell[], offsets: OffsetTable, interview: Interview): (cell: Cell) => Day {
  const byText = new Map<string, Numbered | undefined>();
  for (const cell of cells) {
    if (typeof cell === 'string' && !byText.has(cell)) byText.set(cell, numbered(withoutTime(cell)));
  }
  const all = [...byText.values()].filter((date) => date !== undefined).filter((date) => ordersOf(date)[0]);
  const withYear = (year: Numbered['year']): Numbered[] => all.filter((date) => date.year === year);
  const byDay = asTyped(
    cells.flatMap((cell) => (typeof cell === 'object' ? cell.day : [])),
    withYear('last'),
  );
  all.push(...[...byDay.values()].filter((date) => date !== undefined));

  const orders = {
    first: ['yearFirst'] as Order[],
    last: ordersFitting(withYear('last')),
    short: ordersOfShort(withYear('short'), all),
    cell: ['dayFirst', 'monthFirst'] as Order[],
  };

  function orderFor(date: Numbered): Order | undefined {
    const open = orders[date.year];
    const isPlain = open.every((order) => date.days[order] === date.days[open[0] ?? order]);
    if (isPlain) return open[0];
    const possible = (one: Numbered): number => new Set(open.flatMap((order) => one.days[order] ?? [])).size;
    const example = (examples[date.year] ??= withYear(date.year).reduce((best, one) =>
      possible(one) > possible(best) ? one : best,
    ));
    const options = open.map((value): Option => ({
      value,
      label: { code: value, day: example.days[value] },
    }));
    const id = QUESTION_IDS[date.year];
    const answer = interview.choice({ id, about: { code: 'dateOrder', example: example.text } }, options);
    return (answer as Order | undefined) ?? ordersOf(date)[0];
  }
  const examples: Partial<Record<Numbered['year'], Numbered>> = {};

  const readOther = memoized(readUnnumbered);

  return (cell) => {
    const date = typeof cell === 'object' ? byDay.get(cell.day) : byText.get(textOf(cell));
    if (date && ZONED.test(textOf(cell))) return dayIn(offsets, Date.parse(textOf(cell)));
    if (date && ordersOf(date).length > 0) {
      const order = orderFor(date);
      const day = order && date.days[order];
      if (!day) throw invalid('dateInOtherOrder');
      return day;
    }
    return readOther(textOf(cell));
  };
}
