import { CURRENCY_DECIMALS } from '../money';
import { tidy } from '../typed/tidy';
import { textOf, withoutAsides, wordOf } from './cells';
import type { Cell } from './cells';
import { FIELDS, REPEATABLE } from './fields';
import type { Columns, Field } from './fields';
import { HEADING_WORDS } from './headingWords';

/** How far down the headings are looked for, below a title. */
export const TITLE_ROWS = 30;

const MEANINGS = new Map(
  FIELDS.flatMap((field) =>
    HEADING_WORDS[field].flatMap((group, rank) =>
      group.split(',').map((heading) => [wordOf(heading), { field, rank }] as const),
    ),
  ),
);

const CURRENCY = `(?:\\b(?:${Object.keys(CURRENCY_DECIMALS).join('|').toLowerCase()})\\b|[a-z]{0,2}\\p{Sc})`;
const UNITS = "[만천]? ?원|thousands|'?000s?|cents|회|p|sessions|credits|visits|classes";
const FORMATS = '[ymd]{1,4}([-./ ]?[ymd]{1,4}){2}|010[-\\dx*]*';
const REMARKS =
  'required|optional|필수|선택|\\*|s|mobile|cell|home|휴대폰|핸드폰|inc\\w*\\.? (vat|tax)|(vat|부가세) ?포함';

/** What a heading can have in brackets, and still mean the same. */
const ASIDE = new RegExp(
  `^((in |단위 ?:? ?)?(${CURRENCY}|${UNITS})[ ,]*){1,2}$|^(${FORMATS}|${REMARKS})$`,
  'u',
);

export const meaningOf = (cell: Cell): { field: Field; rank: number } | undefined =>
  MEANINGS.get(wordOf(textOf(cell))) ?? MEANINGS.get(wordOf(withoutAsides(textOf(cell), ASIDE)));

export function matchColumns(headings: Cell[]): Columns {
  const meanings = headings.map(meaningOf);
  return meanings.map((meaning) => {
    if (!meaning) return null;
    const { field, rank } = meaning;
    const isBeaten = meanings.some((other) => other?.field === field && other.rank < rank);
    return isBeaten && !(REPEATABLE.includes(field) && rank < 2) ? null : field;
  });
}

export const countHeadings = (row: Cell[]): number =>
  new Set(row.flatMap((cell) => meaningOf(cell)?.field ?? [])).size;

export const countFilled = (row: Cell[]): number => row.filter((cell) => cell !== '').length;

/** A date, an address or a long number is in no heading. */
const holdsData = (row: Cell[]): boolean => row.some((cell) => /@|\d{4}/.test(textOf(cell)));

export interface Headings {
  cells: Cell[];
  /** The index of the first row below them. */
  firstRow: number;
  known: number;
}

/** A title's "(단위: 만원)" holds for the amounts below it, so it is put into their headings. */
export function withUnitOfTitle(cells: Cell[], title: Cell[][]): Cell[] {
  const unit = /단위 ?:? ?([만천]) ?원/.exec(tidy(title.flat().map(textOf).join(' ')))?.[1];
  const isAmount = (text: string): boolean =>
    meaningOf(text)?.field === 'price' || /[액가격료비]$/.test(text);
  return cells.map((cell) =>
    unit && isAmount(textOf(cell)) && !/\W원\W/.test(textOf(cell)) ? `${textOf(cell)} (${unit}원)` : cell,
  );
}

/** Headings with a person below them, unlike a title's "Client: all, Status: active". */
function startsTable([row = [], next = []]: Cell[][]): boolean {
  const fields = row.map((cell) => (textOf(cell).endsWith(':') ? undefined : meaningOf(cell)?.field));
  const name = fields.findIndex((field) => field === 'name' || field === 'firstName');
  const hasPerson = (next[name] ?? '') !== '' && countHeadings(next) < 2;
  return hasPerson && countHeadings(row) > 1 && !holdsData(row);
}

/** The first table's headings: the row with the most known ones, or else the fullest. A list that starts with a person has none. */
export function findHeadings(rows: Cell[][]): Headings {
  const top = rows.slice(0, TITLE_ROWS);
  const fullest = Math.max(0, ...top.map(countFilled));
  // A title such as "Members" or "Status: all" is one known word in a row of its own.
  const counts = top.map((row) => (countFilled(row) * 3 > fullest ? countHeadings(row) : 0));
  const best = counts.indexOf(Math.max(0, ...counts));
  const earlier = top.findIndex((_row, index) => index < best && startsTable(top.slice(index, best)));
  const index = earlier === -1 ? best : earlier;
  const known = earlier === -1 ? (counts[best] ?? 0) : countHeadings(top[earlier] ?? []);
  if (known > 1 || (known === 1 && !holdsData(top[index] ?? []))) {
    return { cells: withUnitOfTitle(top[index] ?? [], top.slice(0, index)), firstRow: index + 1, known };
  }
  const first = top.findIndex((row) => countFilled(row) * 2 > fullest);
  const cells = top[first] ?? [];
  if (!holdsData(cells)) return { cells, firstRow: first + 1, known: 0 };
  const width = Math.max(...top.map((row) => row.length));
  return { cells: Array<Cell>(width).fill(''), firstRow: first, known: 0 };
}

/** The currency's code or sign, if the heading has one: "Price (USD)". */
export const currencyIn = (heading: Cell): string | undefined =>
  new RegExp(`${CURRENCY}|(?<=[(만천] ?)원`, 'u').exec(tidy(textOf(heading)))?.[0];

/** What a column's amounts are counted in, if its heading says: "금액 (만원)" is in ten thousands. */
export function unitOf(heading: Cell): number {
  const text = tidy(textOf(heading));
  if (/만 ?원/.test(text)) return 10_000;
  if (/천 ?원|thousands|\b000s?\b/.test(text)) return 1000;
  return /\bcents\b/.test(text) ? 0.01 : 1;
}
