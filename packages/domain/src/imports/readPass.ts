// A pass's price and size decide an instructor's pay. What the file lacks of them comes from the facility's pass type
// of that name, with a notice, or is asked.
import { addDays, isDay } from '../calendar';
import type { Day } from '../calendar';
import { lengthOf, sharedDays } from '../passes/status';
import type { DayRange } from '../passes/status';
import { usableLengthOf } from '../passes/freeze';
import { invalid } from '../refusal';
import { MAX_NAME_LENGTH } from '../textLimits';
import { parseWholeNumber } from '../typed/numbers';
import { textOf } from './cells';
import type { Cell } from './cells';
import type { Interview, Option } from './interview';
import { MAX_DAYS, MAX_SESSIONS } from './limits';
import type { Destination, KnownPassType, Notice, PassRead } from './reading';
import type { RowCells } from './rowCells';
import { assertCurrency, readFreezes, SAYS_UNLIMITED, standingOf, STANDINGS, statusWordOf } from './values';
import type { Standing } from './values';

export interface PassReader {
  destination: Destination;
  interview: Interview;
  /** By folded name. */
  passTypes: Map<string, KnownPassType>;
  /** The folded names of the passes that some row counts sessions of. */
  counted: Set<string>;
  /** Those of which a row has said so already. */
  takenAsUnlimited: Set<string>;
  readDay(cell: Cell): Day;
  readLastDay(cell: Cell): Day | undefined;
  readName(cell: Cell): string;
  readCount(cell: Cell): number | 'unlimited';
  keyOf(name: string): string;
  readPrice(cell: Cell): number;
}

/** One row's pass while it is read. */
interface Reading extends PassReader {
  row: RowCells;
  name: string;
  key: string;
  known: KnownPassType | undefined;
  notices: Notice[];
}

export const COUNT_FIELDS = ['totalSessions', 'remainingSessions', 'usedSessions'] as const;

export const NEVER_ENDS = /^(never|no expir\w*|unlimited|무제한|무기한)$|\b(9999|2999)\b/;
/** "10 Class Pack" and "그룹 30회", but not "3 classes a week" or "주 3회". */
const NAMES_A_COUNT = /\d+[ -]?(회|x\b|er\b|class|session|visit|credit|lesson)|\b(pack|punch)/;
const NAMES_A_RATE = /week|\/ ?wk|주 ?\d/;

const STANDING_OPTIONS = STANDINGS.map((value): Option => ({ value, label: value }));

function readStanding(row: RowCells, interview: Interview): Standing {
  const cell = row.cell('status');
  if (cell === undefined) return 'running';
  const word = statusWordOf(cell).slice(0, MAX_NAME_LENGTH);
  const asked = { id: `status:${word}`, about: { code: 'status', text: word } } as const;
  return standingOf(word) ?? ((interview.choice(asked, STANDING_OPTIONS) ?? 'running') as Standing);
}

type Counts = Partial<Record<(typeof COUNT_FIELDS)[number], number | 'unlimited'>>;
type Size = Pick<PassRead, 'totalSessions' | 'remainingSessions'>;

const PERIOD: Size = { totalSessions: null, remainingSessions: null };

function missingSize({ known, interview, key, name, notices }: Reading): number | undefined {
  if (!known?.sessions) {
    return interview.count({ id: `size:${key}`, about: { code: 'size', name } }, MAX_SESSIONS);
  }
  notices.push({ code: 'sizeAssumed', sessions: known.sessions });
  return known.sessions;
}

const soundsCounted = ({ counted, key }: Reading): boolean =>
  counted.has(key) || (NAMES_A_COUNT.test(key) && !NAMES_A_RATE.test(key));

function sizeOf(reading: Reading, counts: Counts): Size | undefined {
  const { row, key, known } = reading;
  const { totalSessions: total, remainingSessions: left, usedSessions: used } = counts;
  const isCounted = (count?: number | 'unlimited'): boolean => typeof count === 'number' && count > 0;
  if (total === 'unlimited') return isCounted(left) ? row.refuse('totalSessions', 'countsDisagree') : PERIOD;
  if (left === 'unlimited') return total ? row.refuse('remainingSessions', 'countsDisagree') : PERIOD;
  if (used === 'unlimited') return row.refuse('usedSessions', 'countsDisagree');

  if (total === undefined && left === undefined) {
    const isPeriod = known ? known.kind === 'period' : SAYS_UNLIMITED.test(key) || !soundsCounted(reading);
    if (row.verbatim) return PERIOD;
    if (isPeriod && !known && !SAYS_UNLIMITED.test(key) && !reading.takenAsUnlimited.has(key)) {
      reading.takenAsUnlimited.add(key);
      reading.notices.push({ code: 'unlimitedAssumed', name: reading.name });
    }
    if (isPeriod) return PERIOD;
  }
  if (left === undefined && used === undefined) return row.refuse('remainingSessions', 'balanceMissing.row');

  const sum = left === undefined || used === undefined ? undefined : left + used;
  if (sum !== undefined && sum !== (total ?? sum)) return row.refuse('usedSessions', 'countsDisagree');
  // Until the size is answered, the row waits, and any that fits will do.
  const totalSessions = total ?? sum ?? missingSize(reading) ?? MAX_SESSIONS;
  const remainingSessions = left ?? totalSessions - (used ?? 0);
  if (totalSessions > MAX_SESSIONS || remainingSessions < 0)
    return row.refuse('usedSessions', 'countsDisagree');
  if (remainingSessions > totalSessions) {
    return row.refuse('remainingSessions', { code: 'balanceTooLarge', sessions: totalSessions });
  }
  return { totalSessions, remainingSessions };
}

function daysOf(reading: Reading, first: Day | undefined, last: Day | undefined): DayRange {
  if (first && last) return { startsOn: first, endsOn: last };
  const { known, interview, key, name, notices, destination } = reading;
  const { today } = destination;
  const days =
    known?.days ??
    interview.count({ id: `days:${key}`, about: { code: 'days', name } }, MAX_DAYS) ??
    MAX_DAYS;
  const counted = last ? addDays(last, 1 - days) : today;
  const startsOn = first ?? (counted < today ? counted : today);
  notices.push({ code: last ? 'firstDayAssumed' : 'lastDayAssumed', days });
  return { startsOn, endsOn: last ?? addDays(startsOn, days - 1) };
}

function missingPrice({ known, interview, key, name, notices, destination }: Reading): number {
  if (!known) return interview.amount({ id: `price:${key}`, about: { code: 'price', name } }) ?? 0;
  notices.push({ code: 'priceAssumed', amount: known.price, currency: destination.currency });
  return known.price;
}

function areWithin(pass: DayRange, freezes: DayRange[]): boolean {
  const clashes = (one: DayRange): boolean =>
    freezes.some((other) => other !== one && lengthOf(sharedDays(one, other)) > 0);
  const fits = (one: DayRange): boolean =>
    lengthOf(one) > 0 && lengthOf(sharedDays(pass, one)) === lengthOf(one) && !clashes(one);
  return freezes.every(fits);
}

function readDays(cell: Cell): number {
  const days = parseWholeNumber(textOf(cell));
  if (days < 1 || days > MAX_DAYS) throw invalid({ code: 'countOutOfRange', limit: MAX_DAYS });
  return days;
}

function readRunningPass(reading: Reading, standing: Standing): PassRead | 'ended' | undefined {
  const { row, name, readDay, destination, notices } = reading;
  const before = row.problems.length;
  const first = row.read('startsOn', readDay);
  const last = row.read('endsOn', reading.readLastDay);
  if (first && last && last < first) return row.refuse('endsOn', { code: 'datesReversed', first, last });
  const lapsed = (): 'ended' | undefined =>
    standing === 'onHold' ? row.refuse('endsOn', 'holdHasLapsed') : 'ended';
  if (last && last < destination.today) return lapsed();

  const counts: Counts = {};
  for (const field of COUNT_FIELDS) counts[field] = row.read(field, reading.readCount);
  // Some systems write 0 of 0 for a pass that counts nothing.
  if (counts.totalSessions === 0) return row.refuse('totalSessions', 'noSessions');
  if (counts.remainingSessions === 0 && counts.totalSessions !== 'unlimited') {
    const isPeriod = reading.known?.kind === 'period' || SAYS_UNLIMITED.test(reading.key);
    if (counts.totalSessions !== undefined) return 'ended';
    // With no sign that it ever had sessions, the 0 may be all that a system can write for a month's pass.
    if (!isPeriod)
      return reading.known || soundsCounted(reading)
        ? 'ended'
        : row.refuse('remainingSessions', 'noSessions');
    counts.totalSessions = 'unlimited';
  }
  row.read('currency', (cell) => assertCurrency(cell, destination.currency));
  const price = row.read('price', reading.readPrice);
  const freezes = row.read('freezes', readFreezes) ?? [];
  const totalDays = row.read('totalDays', readDays);
  if (price !== undefined && price < 0) row.refuse('price', 'negativePrice');
  if (reading.known?.kind === 'oneTime') row.refuse('passName', 'ticketNotCarried');
  const size = row.problems.length === before && sizeOf(reading, counts);
  if (!size) return undefined;
  if (size.remainingSessions === 0) return 'ended';

  const days = daysOf(reading, first, last);
  if (days.endsOn < destination.today) return lapsed();
  const length = lengthOf(days);
  if (length > MAX_DAYS || (!last && !isDay(days.endsOn))) return row.refuse('endsOn', 'passTooLong');
  const usable = freezes.length > 0 ? usableLengthOf(days, freezes) : length;
  if (usable < 1 || !areWithin(days, freezes)) return row.refuse('freezes', 'badFreezes');
  const wasOnHold = standing === 'onHold' && freezes.length === 0;
  if (wasOnHold) notices.push('onHold');
  return {
    row: row.number,
    name,
    startsOn: days.startsOn,
    endsOn: days.endsOn,
    totalSessions: size.totalSessions,
    remainingSessions: size.remainingSessions,
    totalDays: totalDays ?? usable,
    value: price ?? missingPrice(reading),
    freezes,
    wasOnHold,
    isUndated: !first && !last,
  };
}

/** Undefined if the row holds no pass, or one with a problem. */
export function readPass(
  reader: PassReader,
  row: RowCells,
  notices: Notice[],
): PassRead | 'ended' | undefined {
  if (!row.has('passName', 'endsOn', ...COUNT_FIELDS)) return undefined;
  const { interview } = reader;
  const standing = readStanding(row, interview);
  if (standing === 'ended') return 'ended';

  const name = row.has('passName')
    ? row.read('passName', reader.readName)
    : interview.text({ id: 'passName', about: 'passName' });
  if (name === undefined) return undefined;
  const key = reader.keyOf(name);
  return readRunningPass({ row, name, key, known: reader.passTypes.get(key), notices, ...reader }, standing);
}
