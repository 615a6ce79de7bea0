// A sheet can hold several tables, one below another. Each is read by its own headings, and all become one.
import { invalid } from '../refusal';
import { isData, textOf, wordOf } from './cells';
import type { Cell } from './cells';
import type { Columns } from './fields';
import { countFilled, currencyIn, meaningOf, unitOf, withUnitOfTitle } from './headings';
import type { Headings } from './headings';
import type { Interview } from './interview';
import { MAX_COLUMNS, MAX_ROWS } from './limits';
import { askingAboutHeadings, figureColumns } from './strangeHeadings';

export interface Section {
  /** The row of its headings, as a spreadsheet numbers it. */
  row: number;
  /** Where each of its columns is in the joined table. */
  places: number[];
}

export interface Line {
  /** As a spreadsheet numbers it. */
  number: number;
  /** In the joined table's order. */
  cells: Cell[];
  /** In the file's order. */
  written: Cell[];
  section: Section;
  /** A lower table's headings or title, or a row that waits to hear whether it is. */
  isHeading: boolean;
}

/** How far up a row's words are looked for among people's. */
const NEAR_LINES = 100;

const isFilled = (row: Cell[]): boolean => row.some((cell) => cell !== '');

function isHeadingRow(row: Cell[], firstWords: Set<string>, isAfterGap: boolean): boolean {
  const isFirstWord = (cell: Cell): boolean => firstWords.has(wordOf(textOf(cell)));
  if (row.some((cell) => isData(cell) && !isFirstWord(cell))) return false;
  const words = [...new Set(row.filter((cell) => !isData(cell)))];
  const repeated = words.filter(isFirstWord).length;
  if (firstWords.size === 1 && repeated === countFilled(row)) return true;
  // A person's row can have two by chance, such as the level "Member" and the pass "Package".
  const known = words.filter((cell) => isFirstWord(cell) || meaningOf(cell)).length;
  return known > 2 || (known === 2 && (isAfterGap || repeated > 0));
}

/** Headings with the same sense hold the same thing, in the same unit. */
function senseOf(heading: Cell): string {
  const field = meaningOf(heading)?.field;
  return field ? `${field} ${unitOf(heading)} ${currencyIn(heading) ?? ''}` : wordOf(textOf(heading));
}

/** It adds to `joined` the columns that no earlier table has. */
function placeColumns(own: Cell[], joined: Cell[]): number[] {
  const places = own.map(() => -1);
  for (const keyOf of [textOf, senseOf]) {
    const keys = joined.map((heading) => keyOf(heading));
    own.forEach((heading, index) => {
      if (places[index] !== -1) return;
      const wanted = keyOf(heading);
      places[index] = keys.findIndex((key, place) => key === wanted && !places.includes(place));
    });
  }
  return places.map((place, index) => (place === -1 ? joined.push(own[index] ?? '') - 1 : place));
}

function rearranged({ written, section: { places } }: Line, width: number): Cell[] {
  const cells = Array<Cell>(width).fill('');
  places.forEach((place, index) => (cells[place] = written[index] ?? ''));
  return [...cells, ...written.slice(places.length)];
}

/** The rows below the first headings that hold anything, and the headings of all tables. */
export function joinSections(
  rows: Cell[][],
  first: Headings,
  interview: Interview,
): { headings: Cell[]; lines: Line[] } {
  if (rows.slice(first.firstRow).filter(isFilled).length > MAX_ROWS) {
    throw invalid({ code: 'tooManyRows', limit: MAX_ROWS }, 'base64');
  }
  const headings = [...first.cells];
  const firstWords = new Set(headings.map((cell) => wordOf(textOf(cell))).filter(Boolean));
  const firstTitle = rows.slice(0, first.firstRow);
  const top: Section = { row: first.firstRow, places: headings.map((_heading, index) => index) };
  const lastIndex = rows.findLastIndex(isFilled);
  const lines: Line[] = [];
  const saysItIsHeadings = askingAboutHeadings(interview);
  const isUsual = (cell: Cell, column: number): boolean =>
    lines
      .slice(-NEAR_LINES)
      .some(({ written, isHeading }) => written[column] === cell && !isHeading && countFilled(written) > 1);
  let section = top;
  let figures: number[] | undefined;
  rows.forEach((written, index) => {
    if (index < first.firstRow || !isFilled(written)) return;
    const above = lines.at(-1);
    const isBelowTitle = above !== undefined && countFilled(above.written) === 1;
    const isAfterGap = isBelowTitle || above?.number !== index;
    const startsTable =
      isHeadingRow(written, firstWords, isAfterGap) ||
      (!!figures &&
        index < lastIndex &&
        saysItIsHeadings({ number: index + 1, cells: written, figures, isAfterGap, isUsual }));
    if (startsTable) {
      const title = lines.slice(-2).map((line) => line.written);
      const own = withUnitOfTitle(written, /단위/.test(title.flat().map(textOf).join()) ? title : firstTitle);
      if (Math.max(own.findLastIndex(Boolean), headings.findLastIndex(Boolean)) >= MAX_COLUMNS) {
        throw invalid({ code: 'tooManyColumns', limit: MAX_COLUMNS }, 'base64');
      }
      const places = placeColumns(own.slice(0, MAX_COLUMNS), headings);
      const isRepeat = places.join() === section.places.join();
      // Right above a page's repeated headings, a lone cell is rather someone's name.
      if (isBelowTitle && (!isRepeat || (lines.at(-2)?.number ?? first.firstRow) < above.number - 1))
        above.isHeading = true;
      if (!isRepeat) [section, figures] = [{ row: index + 1, places }, undefined];
    } else if (!figures && countFilled(written) > 1) {
      figures = figureColumns(
        section.places.map((place) => headings[place] ?? ''),
        written,
      );
    }
    lines.push({ number: index + 1, cells: written, written, section, isHeading: startsTable !== false });
  });
  if (section !== top) for (const line of lines) line.cells = rearranged(line, headings.length);
  return { headings, lines };
}

/** Its table lacks a column that is read, and has one of its own that is not. They may be the same thing. */
export const isInDoubt = (
  { cells, section: { places } }: Line,
  claims: Columns,
  firstWidth: number,
): boolean =>
  places.some((place) => place >= firstWidth && !claims[place] && cells[place] !== '') &&
  claims.some((claim, place) => claim !== null && !places.includes(place));
