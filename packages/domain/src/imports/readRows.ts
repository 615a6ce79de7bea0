import { memoized } from '../memoized';
import { foldForSearch, searchNameOf } from '../search';
import { MAX_NAME_LENGTH } from '../textLimits';
import { tidy } from '../typed/tidy';
import { isNothing, textOf } from './cells';
import type { Cell } from './cells';
import { dayReader } from './dates';
import { isOwnExport } from './fields';
import type { Field } from './fields';
import { currencyIn, unitOf } from './headings';
import type { Interview } from './interview';
import { COUNT_FIELDS, NEVER_ENDS, readPass } from './readPass';
import type { PassReader } from './readPass';
import { CONTACT_FIELDS, readName, readPerson } from './readPerson';
import type { Destination, Notice, RowRead } from './reading';
import { RowCells } from './rowCells';
import type { Positions } from './rowCells';
import type { Line } from './sections';
import { assertCurrency, readAmount, readCount, readLine } from './values';

export interface SheetToRead {
  lines: Line[];
  headings: Cell[];
  positions: Positions;
  /** Those whose table has other headings than the first. */
  inDoubt: Set<Line>;
  /** The cells of those that wait to hear what a column counts. */
  waiting: Set<Cell[]>;
}

export interface RowReader {
  /** Every row below the headings that holds anything. */
  lines: Line[];
  /** The same for namesakes. */
  nameOf(line: Line): string;
  /** For each line once, in their order. */
  read(line: Line): RowRead;
}

const NAME_FIELDS = ['name', 'firstName', 'lastName'] as const;

const TOTAL =
  /^((grand |sub-?)?totals?|sum|합 ?계|총 ?계|소 ?계|총 ?합계?|계|총)( ?(clients|members|customers|rows|인원|회원 ?수?))?( ?[:(\d].*)?$/;
/** "Total paid", "January total", "그룹 소계" or "평균". */
const SUMMARY =
  /^(totals?|average|avg)\b|\b(sub-?)?totals?:?$|(합계|소계|총계|누계|평균)(?![가-힣])|^총 ?(금액|매출|결제)/;
/** "Printed on 1 March 2027", "Source: front desk" or "※ 참고", with nothing beside it. */
const REMARK = /^[#*※(]|:|\d{4}|^end of |^page \d|^[^\p{L}\p{N}]+$/u;

function isPassedOver(row: RowCells): boolean {
  if (row.verbatim) return false;
  const hasLastDay = row.cell('endsOn') !== undefined;
  if (hasLastDay && row.has(...NAME_FIELDS)) return false;
  const filled = row.cells.filter((cell) => cell !== '');
  const first = tidy(textOf(filled[0]));
  if (filled.length === 1 && REMARK.test(first)) return true;
  if (hasLastDay) return false;
  if (!row.has(...NAME_FIELDS, ...CONTACT_FIELDS, 'passName')) return true;
  const hasContact = CONTACT_FIELDS.some((field) => /@|\d{4}/.test(row.filled(field).map(textOf).join()));
  if (hasContact) return false;
  const names = NAME_FIELDS.flatMap((field) => row.filled(field)).map((cell) => tidy(textOf(cell)));
  return [first, ...names].some((text) => TOTAL.test(text) || SUMMARY.test(text));
}

/**
 * A separator that was not quoted, as in 900,000, moves every later cell into the wrong column. If the last column
 * is blank, only the amount's two halves show it.
 */
function isShifted({ written: cells, section: { places } }: Line, pricePlace = -1): boolean {
  const [width, price] = [places.length, places.indexOf(pricePlace)];
  if (cells.findLastIndex((cell) => cell !== '') >= width) return true;
  const [amount, next] = price === -1 ? [] : [cells[price], cells[price + 1]];
  if (typeof amount !== 'string' || typeof next !== 'string' || !/^\D*\d{1,3}$/.test(amount)) return false;
  return (cells.length > width ? /^\d{3}(\.\d+)?\D?$/ : /^000(\.\d+)?\D?$/).test(next);
}

export function rowReader(layout: SheetToRead, destination: Destination, interview: Interview): RowReader {
  const { headings, positions } = layout;
  const verbatim = isOwnExport(Object.keys(positions));
  const filled = layout.lines.filter(({ cells }) => !cells.every(isNothing));
  const rowOf = ({ number, cells }: Line): RowCells => new RowCells(number, cells, positions, verbatim);

  function amountReader(field: Field): (cell: Cell) => number {
    const heading = headings[positions[field]?.[0] ?? -1] ?? '';
    const [unit, mark = ''] = [unitOf(heading), currencyIn(heading)];
    return memoized((cell) => {
      assertCurrency(mark, destination.currency);
      return readAmount(cell, destination.currency, unit);
    });
  }
  const readMileage = amountReader('mileage');
  const neverEnds = memoized((cell: Cell) => NEVER_ENDS.test(tidy(textOf(cell))));
  const dates = new Set<Cell>();
  const counted = new Set<string>();
  for (const line of filled) {
    const row = rowOf(line);
    dates.add(row.cell('startsOn') ?? '').add(row.cell('endsOn') ?? '');
    const hasCount = COUNT_FIELDS.some((field) => /^[1-9]\d{0,2}(\D|$)/.test(textOf(row.cell(field))));
    if (hasCount) counted.add(textOf(row.cell('passName')));
  }
  const readDay = dayReader([...dates], destination.offsets, interview);
  const reader: PassReader = {
    destination,
    interview,
    passTypes: new Map(destination.passTypes.map((type) => [foldForSearch(type.name), type])),
    counted: new Set([...counted].map(foldForSearch)),
    takenAsUnlimited: new Set(),
    readDay,
    readLastDay: (cell) => (neverEnds(cell) ? undefined : readDay(cell)),
    readName: memoized((cell) => readLine(cell, MAX_NAME_LENGTH)),
    readCount: memoized(readCount),
    keyOf: memoized(foldForSearch),
    readPrice: amountReader('price'),
  };

  function readRow(line: Line): RowRead {
    const row = rowOf(line);
    const notices: Notice[] = [];
    const read: RowRead = {
      row: row.number,
      outcome: 'passedOver',
      person: null,
      pass: null,
      memberRef: textOf(row.cell('memberRef')),
      passRef: textOf(row.cell('passRef')),
      problems: row.problems,
      notices,
    };
    if (line.isHeading) return read;
    if (layout.inDoubt.has(line)) {
      row.refuse(null, { code: 'otherHeadings', row: line.section.row });
      return { ...read, outcome: 'problem' };
    }
    if (isPassedOver(row)) return read;
    if (isShifted(line, positions.price?.[0])) row.refuse(null, 'tooManyCells');
    const misses = interview.misses;
    read.person = readPerson(row, destination.country, readMileage);
    const before = row.problems.length;
    const pass = readPass(reader, row, notices);
    const isWaiting = interview.misses > misses || (pass !== 'ended' && layout.waiting.has(line.cells));
    // What was read with a stand-in for the answer proves nothing.
    if (isWaiting) [row.problems.length, notices.length] = [before, 0];

    if (row.problems.length > 0) return { ...read, outcome: 'problem', notices: [] };
    read.pass = typeof pass === 'object' ? pass : null;
    read.outcome = isWaiting ? 'waiting' : pass === 'ended' ? 'leftOut' : 'read';
    return read;
  }
  return { lines: filled, nameOf: (line) => searchNameOf(readName(rowOf(line))), read: readRow };
}
