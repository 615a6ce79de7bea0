// Parts that several English sentences share.
import type { Day, Month } from '../../calendar';
import { formatsFor } from '../../formats';
import type { Formats } from '../../formats';
import { PLAIN_ENGLISH } from '../../locale';
import type { DayRange } from '../../passes/status';
import type { PayRuleField } from '../../settlement/payRule';
import { waitOf } from '../figures';
import type { LocalTime } from '../values';

/** "September 2026", wherever English is read. */
export const monthName: (month: Month) => string = formatsFor(PLAIN_ENGLISH).month;

/** "Sep 15, 2026 at 10:00". */
export const when = ({ day, time }: LocalTime, formats: Formats): string =>
  `${formats.date(day)} at ${formats.time(time)}`;

/** "at 10:00", with the day unless it is today. */
export const atTime = ({ day, time }: LocalTime, today: Day, formats: Formats): string =>
  day === today ? `at ${formats.time(time)}` : `at ${formats.time(time)} on ${formats.date(day)}`;

/** "from Sep 15, 2026 to Sep 18, 2026", or "on Sep 15, 2026". */
export const onDays = ({ startsOn, endsOn }: DayRange, formats: Formats): string =>
  startsOn === endsOn
    ? `on ${formats.date(startsOn)}`
    : `from ${formats.date(startsOn)} to ${formats.date(endsOn)}`;

export function inWords(seconds: number): string {
  const { count, unit } = waitOf(seconds);
  return count === 1 ? `a ${unit}` : `${count} ${unit}s`;
}

/** The field `classTypeIds` reads "Class type". */
export function fieldLabel(field: string | null): string {
  if (!field) return 'The request';
  const words = field.replace(/Ids?$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.replace(/^pct$/, 'percentage').replace(/^./, (letter) => letter.toUpperCase());
}

export const TYPE_NAMES: Record<string, string> = {
  int: 'a whole number',
  number: 'a number',
  string: 'text',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

const UNITS: Record<string, string> = { string: ' characters', array: ' items' };

/** A bound on a value of this type: "80 characters". */
export const countOf = (limit: number, type: string): string =>
  limit.toLocaleString('en') + (UNITS[type] ?? '');

export const RULE_FIELD_NAMES: Record<PayRuleField, string> = {
  amount: 'amount',
  pct: 'percentage',
  threshold: 'threshold',
  maxHeads: 'most heads paid',
  classTypeIds: 'class types',
  minHeads: 'minimum heads',
  countNoShows: 'no-show option',
  aboveNetSales: 'net sales condition',
  role: 'role',
  minAmount: 'least for a class',
  maxAmount: 'most for a class',
  saleKind: 'kind of sale',
  salesOf: 'team',
};
