// The values that sentences are made from. They are data, so each language formats them in its own way.
import type { ClockTime, Day } from '../calendar';
import type { Currency } from '../money';

export interface Money {
  /** In minor units. */
  amount: number;
  currency: Currency;
}

export interface Named {
  name: string;
}

/** At the facility. */
export interface LocalTime {
  day: Day;
  time: ClockTime;
}

/** The session that is in the way. */
export interface Clash extends LocalTime {
  className: string;
  endTime: ClockTime;
}

/** A field of a request by its name in the API, or null for the request as a whole. */
export interface Input {
  field: string | null;
}

export interface Bound {
  limit: number;
  inclusive: boolean;
  /** Of the value that it bounds: `string`, `array` or `number`. */
  type: string;
}

/** The kinds of record that a sentence can name. */
export type Thing =
  | 'adjustment'
  | 'advance'
  | 'booking'
  | 'class type'
  | 'closure'
  | 'coupon'
  | 'expense'
  | 'facility'
  | 'freeze'
  | 'import'
  | 'inquiry'
  | 'instructor'
  | 'level'
  | 'line'
  | 'manager'
  | 'member'
  | 'notice'
  | 'pass'
  | 'pass type'
  | 'pay rule'
  | 'payment'
  | 'photo'
  | 'report'
  | 'review'
  | 'sale'
  | 'session'
  | 'statement'
  | 'unfinished task'
  | 'waitlist place'
  | 'write-off';
