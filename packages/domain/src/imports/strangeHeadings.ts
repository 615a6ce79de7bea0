// Headings that we do not know still show themselves: they are words where the table above has numbers.
import { tidy } from '../typed/tidy';
import { excerptOf, isData, isNothing, textOf, wordOf } from './cells';
import type { Cell } from './cells';
import type { Field } from './fields';
import { countFilled, meaningOf } from './headings';
import type { Interview, Option } from './interview';
import { COUNT_FIELDS, NEVER_ENDS } from './readPass';
import { CONTACT_FIELDS } from './readPerson';
import { SAYS_UNLIMITED } from './values';

const TAKE_NO_WORDS = new Set<Field | undefined>([
  ...CONTACT_FIELDS,
  ...COUNT_FIELDS,
  ...(['startsOn', 'endsOn', 'price', 'mileage'] as const),
]);

const OPTIONS = (['newTable', 'sameTable'] as const).map((value): Option => ({ value, label: value }));
/** Past this, rows share one question. */
const MOST_QUESTIONS = 20;

const hasFigure = (cell: Cell): boolean => /[\d@]/.test(textOf(cell));

function isStrayWord(cell: Cell): boolean {
  if (hasFigure(cell) || isNothing(cell)) return false;
  const text = tidy(textOf(cell));
  return !SAYS_UNLIMITED.test(text) && !NEVER_ENDS.test(text);
}

/** Which of a table's columns hold numbers, dates or contacts, to judge by its headings and its first row. */
export const figureColumns = (headings: Cell[], firstRow: Cell[]): number[] =>
  headings.flatMap((heading, index) => {
    const cell = firstRow[index] ?? '';
    return isData(cell) || (TAKE_NO_WORDS.has(meaningOf(heading)?.field) && !isStrayWord(cell)) ? index : [];
  });

export interface Suspect {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cell[];
  /** The `figureColumns` of the table above it. */
  figures: number[];
  isAfterGap: boolean;
  /** Whether a person above has that cell there too, as many have the level "Member". */
  isUsual: (cell: Cell, column: number) => boolean;
}

/**
 * Gives a test that asks where a row has two signs of being headings, and is undefined until it has the answer. Rows
 * with the same words share that.
 */
export function askingAboutHeadings(interview: Interview): (row: Suspect) => boolean | undefined {
  const ids = new Set<string>();
  return ({ number, cells, figures, isAfterGap, isUsual }) => {
    if (countFilled(cells) < 2 || cells.some(isData)) return false;
    const below = figures.map((index) => cells[index] ?? '');
    const strays = below.filter(isStrayWord);
    if (below.filter(hasFigure).length > strays.length) return false;
    const known = cells.filter((cell, column) => meaningOf(cell) && !isUsual(cell, column));
    const signs = [...new Set([...strays, ...known])];
    if (signs.length + Number(isAfterGap) < 2) return false;

    const own = `table:${excerptOf(signs.map((cell) => wordOf(textOf(cell))).join('-'))}`;
    const id = ids.has(own) || ids.size < MOST_QUESTIONS ? own : 'table:others';
    ids.add(id);
    const text = excerptOf(cells.map(textOf).filter(Boolean).join(' · '));
    const answer = interview.choice({ id, about: { code: 'table', row: number, text } }, OPTIONS);
    return answer === undefined ? undefined : answer === 'newTable';
  };
}
