import { tidy } from '../typed/tidy';
import { textOf, withoutBrackets, wordOf } from './cells';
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

const meaningOf = (cell: Cell): { field: Field; rank: number } | undefined =>
  MEANINGS.get(wordOf(textOf(cell))) ?? MEANINGS.get(wordOf(withoutBrackets(textOf(cell))));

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

const countFilled = (row: Cell[]): number => row.filter((cell) => cell !== '').length;

/** A date, an address or a long number is in no heading. */
const holdsData = (row: Cell[]): boolean => row.some((cell) => /@|\d{4}/.test(textOf(cell)));

export interface Headings {
  cells: Cell[];
  /** The index of the first row below them. */
  firstRow: number;
  known: number;
}

/** The row with the most known headings, or else the fullest. A list that starts with a person has none. */
export function findHeadings(rows: Cell[][]): Headings {
  const top = rows.slice(0, TITLE_ROWS);
  const fullest = Math.max(0, ...top.map(countFilled));
  // A title such as "Members" or "Status: all" is one known word in a row of its own.
  const counts = top.map((row) => (countFilled(row) * 3 > fullest ? countHeadings(row) : 0));
  const known = Math.max(0, ...counts);
  const index = counts.indexOf(known);
  if (known > 1 || (known === 1 && !holdsData(top[index] ?? []))) {
    return { cells: top[index] ?? [], firstRow: index + 1, known };
  }
  const first = top.findIndex((row) => countFilled(row) * 2 > fullest);
  const cells = top[first] ?? [];
  if (!holdsData(cells)) return { cells, firstRow: first + 1, known: 0 };
  const width = Math.max(...top.map((row) => row.length));
  return { cells: Array<Cell>(width).fill(''), firstRow: first, known: 0 };
}

/** What a column's amounts are counted in, if its heading says: "금액 (만원)" is in ten thousands. */
export function unitOf(heading: Cell): number {
  const text = tidy(textOf(heading));
  if (/만 ?원/.test(text)) return 10_000;
  if (/천 ?원|thousands|\b000s?\b/.test(text)) return 1000;
  return /\bcents\b/.test(text) ? 0.01 : 1;
}
