import { memoized } from '../memoized';
import { foldForSearch } from '../search';
import { tidy } from '../typed/tidy';
import { isNothing, textOf, wordOf } from './cells';
import type { Cell } from './cells';
import { dayReader } from './dates';
import type { Field } from './fields';
import { unitOf } from './headings';
import type { Headings } from './headings';
import type { Interview } from './interview';
import { COUNT_FIELDS, readPass } from './readPass';
import type { PassReader } from './readPass';
import { CONTACT_FIELDS, readPerson } from './readPerson';
import type { Destination, Notice, RowRead } from './reading';
import { RowCells } from './rowCells';
import type { Positions } from './rowCells';
import { readAmount, readCount } from './values';

export interface SheetToRead {
  rows: Cell[][];
  headings: Headings;
  positions: Positions;
}

const NAME_FIELDS = ['name', 'firstName', 'lastName'] as const;

const TOTAL =
  /^((grand |sub-?)?totals?|sum|합 ?계|총 ?계|소 ?계|총 ?합계?|계|총)( ?(clients|members|customers|rows|인원|회원 ?수?))?( ?[:(\d].*)?$/;
/** "Printed on 1 March 2027", "Source: front desk" or "※ 참고", with nothing beside it. */
const REMARK = /^[#*※(]|:|\d{4}|^end of |^page \d|^[^\p{L}\p{N}]+$/u;

function isPassedOver(row: RowCells, headings: string[]): boolean {
  const filled = row.cells.filter((cell) => cell !== '');
  const isHeading = (cell: Cell, index: number): boolean => wordOf(textOf(cell)) === headings[index];
  if (row.cells.every(isHeading)) return true;
  if (row.verbatim) return false;
  const first = tidy(textOf(filled[0]));
  if (filled.length === 1 && REMARK.test(first)) return true;
  if (!row.has(...NAME_FIELDS, ...CONTACT_FIELDS, 'passName', 'endsOn')) return true;
  const hasContact = CONTACT_FIELDS.some((field) => /@|\d{4}/.test(row.filled(field).map(textOf).join()));
  if (hasContact || row.has('endsOn')) return false;
  const names = NAME_FIELDS.flatMap((field) => row.filled(field)).map((cell) => tidy(textOf(cell)));
  return [first, ...names].some((text) => TOTAL.test(text));
}

/** Every row below the headings that holds anything. */
export function readRows(layout: SheetToRead, destination: Destination, interview: Interview): RowRead[] {
  const { headings, positions } = layout;
  // Only this product's own export has both.
  const verbatim = positions.otherContacts !== undefined && positions.freezes !== undefined;
  const filled = layout.rows.flatMap((cells, index) =>
    index < headings.firstRow || cells.every(isNothing) ? [] : { number: index + 1, cells },
  );
  const rowOf = ({ cells }: { cells: Cell[] }): RowCells => new RowCells(cells, positions, verbatim);

  function amountReader(field: Field): (cell: Cell) => number {
    const unit = unitOf(headings.cells[positions[field]?.[0] ?? -1] ?? '');
    return memoized((cell) => readAmount(cell, destination.currency, unit));
  }
  const headingWords = headings.cells.map((cell) => wordOf(textOf(cell)));
  const readMileage = amountReader('mileage');
  const dates = new Set<Cell>();
  const counted = new Set<string>();
  for (const row of filled.map(rowOf)) {
    for (const cell of [...row.filled('startsOn'), ...row.filled('endsOn')]) dates.add(cell);
    const hasCount = COUNT_FIELDS.some((field) => /^[1-9]\d{0,2}(\D|$)/.test(textOf(row.filled(field)[0])));
    if (hasCount) counted.add(textOf(row.filled('passName')[0]));
  }
  const reader: PassReader = {
    destination,
    interview,
    passTypes: new Map(destination.passTypes.map((type) => [foldForSearch(type.name), type])),
    counted: new Set([...counted].map(foldForSearch)),
    takenAsUnlimited: new Set(),
    readDay: dayReader([...dates], destination.timeZone, interview),
    readCount: memoized(readCount),
    keyOf: memoized(foldForSearch),
    readPrice: amountReader('price'),
  };

  return filled.map((source): RowRead => {
    const row = rowOf(source);
    const notices: Notice[] = [];
    const read: RowRead = {
      row: source.number,
      outcome: 'passedOver',
      person: null,
      pass: null,
      memberRef: textOf(row.filled('memberRef')[0]),
      passRef: textOf(row.filled('passRef')[0]),
      problems: row.problems,
      notices,
    };
    if (isPassedOver(row, headingWords)) return read;
    // A separator that was not quoted, as in 900,000, moves every later cell into the wrong column.
    if (row.cells.slice(headings.cells.length).some((cell) => cell !== '')) row.refuse(null, 'tooManyCells');
    const misses = interview.misses;
    read.person = readPerson(row, destination.country, readMileage);
    const before = row.problems.length;
    const pass = readPass(reader, row, notices);
    const isWaiting = interview.misses > misses;
    // What was read with a stand-in for the answer proves nothing.
    if (isWaiting) [row.problems.length, notices.length] = [before, 0];

    if (row.problems.length > 0) return { ...read, outcome: 'problem', notices: [] };
    read.pass = typeof pass === 'object' ? { row: read.row, ...pass } : null;
    read.outcome = isWaiting ? 'waiting' : pass === 'ended' ? 'leftOut' : 'read';
    return read;
  });
}
