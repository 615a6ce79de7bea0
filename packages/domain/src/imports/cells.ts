import type { Day } from '../calendar';
import { tidy } from '../typed/tidy';

/** A workbook's numbers and dates stay what they are, since as text they could be ambiguous. Blank is `''`. */
export type Cell = string | number | { day: Day };

/** A sheet of a workbook, or the whole of a CSV. Row 1 is first, blank rows included. */
export interface Table {
  name: string;
  rows: Cell[][];
}

export const textOf = (cell: Cell = ''): string => (typeof cell === 'object' ? cell.day : String(cell));

export const isDash = (cell: Cell): boolean => /^[-\s]*$/.test(tidy(textOf(cell)));

const NOTHING = /^([-\s]*|n\/?a|none|null|nil|없음|해당 ?없음)$/;

/** For a cell that holds no free text: a person can be called Na. */
export const isNothing = (cell: Cell): boolean =>
  typeof cell === 'string' && !/[\d@]/.test(cell) && NOTHING.test(tidy(cell));

/** An address, or a number or date with no letter in it. */
export const isData = (cell: Cell): boolean => /@|^\P{L}*\d\P{L}*$/u.test(textOf(cell));

/** Letters and digits alone, so that "E-mail:" is "email" and "남은 횟수" is "남은횟수". */
export const wordOf = (text: string): string => tidy(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Without the brackets whose contents are `aside`. Others change the meaning: "Remaining (days)" counts no sessions. */
export const withoutAsides = (text: string, aside: RegExp): string =>
  tidy(text).replace(/[([](.*?)[)\]]/g, (all, inside: string) => (aside.test(inside) ? '' : all));

/** On one line, and cut between characters, for quoting a cell. */
export const excerptOf = (cell: Cell | undefined, length = 60): string =>
  [
    ...textOf(cell)
      .slice(0, 2 * length)
      .replace(/[\s\p{Cc}]+/gu, ' '),
  ]
    .slice(0, length)
    .join('');
