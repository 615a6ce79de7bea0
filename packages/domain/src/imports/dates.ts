// "3/4/2027" is read in the order that the file's other dates show, and if none does, in the one that is answered.
import { addDays, isDay } from '../calendar';
import type { Day } from '../calendar';
import { invalid } from '../refusal';
import { parseDay } from '../typed/days';
import { tidy } from '../typed/tidy';
import { dayAt } from '../zones';
import { textOf } from './cells';
import type { Cell } from './cells';
import type { Interview, Option } from './interview';

const ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
type Order = (typeof ORDERS)[number];

const TIME_OF_DAY =
  /(t|,? )(오[전후] ?)?\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const ZONED = /^\d{4}-\d\d-\d\dt(?!00:00)[\d:.]+(z|[+-]\d\d:\d\d)$/i;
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
  year: 'first' | 'last' | 'short';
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

/** `cells` are all the dates of the file. */
export function dayReader(cells: Cell[], timeZone: string, interview: Interview): (cell: Cell) => Day {
  const byText = new Map<string, Numbered | undefined>();
  for (const cell of cells) {
    if (typeof cell === 'string' && !byText.has(cell)) byText.set(cell, numbered(withoutTime(cell)));
  }
  const all = [...byText.values()].filter((date) => date !== undefined).filter((date) => ordersOf(date)[0]);
  const withYear = (year: Numbered['year']): Numbered[] => all.filter((date) => date.year === year);

  // "27.02.01" follows "2027.1.5", which is written with the same mark. It says nothing about "3/4/2027".
  const shortMarks = new Set(withYear('short').map(({ separator }) => separator));
  const orders = {
    first: ['yearFirst'] as Order[],
    last: ordersFitting(withYear('last')),
    short: ordersFitting(all.filter(({ separator }) => shortMarks.has(separator))),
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
    const id = date.year === 'short' ? 'shortDateOrder' : 'dateOrder';
    const answer = interview.choice({ id, about: { code: 'dateOrder', example: example.text } }, options);
    return (answer as Order | undefined) ?? ordersOf(date)[0];
  }
  const examples: Partial<Record<Numbered['year'], Numbered>> = {};

  return (cell) => {
    const date = typeof cell === 'string' ? byText.get(cell) : undefined;
    if (date && ZONED.test(textOf(cell))) return dayAt(Date.parse(textOf(cell)), timeZone);
    if (date && ordersOf(date).length > 0) {
      const order = orderFor(date);
      const day = order && date.days[order];
      if (!day) throw invalid('dateInOtherOrder');
      return day;
    }
    const text = withoutTime(textOf(cell));
    if (SERIAL.test(text)) return parseDay(addDays(DAY_ZERO, Math.floor(Number(text))));
    return parseDay(text.replace(SHORT_YEAR_AFTER_MONTH, (_all, start, year) => `${start}20${year}`));
  };
}
