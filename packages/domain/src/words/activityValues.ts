// What entries of activity hold. They are stored, so a field is only ever added, and as an optional one.
import type { Day } from '../calendar';
import type { Currency } from '../money';
import type { PaymentMethod } from '../vocabulary';
import type { LocalTime } from './values';

/** A session as it stood at the time. */
export interface ClassThen extends LocalTime {
  className: string;
  minutes: number;
  instructorId: string | null;
}

export interface SessionThen extends ClassThen {
  capacity: number;
  spaceName: string | null;
  assistantIds?: string[];
}

export interface ClassChange<Class = ClassThen> {
  from: Class;
  to: Class;
}

export interface SaleThen {
  passName: string;
  amount: number;
  currency: Currency;
}

interface TypedSale {
  price: number;
  amount: number;
  paidOn: Day;
  method: PaymentMethod;
}

export interface Correction {
  passName: string;
  currency: Currency;
  from: TypedSale;
  to: TypedSale;
}

/** Why a booking was cancelled. */
export type CancelCause =
  | 'member'
  | 'declined'
  | 'removed'
  | 'sessionCancelled'
  | 'notCovered'
  | 'leftBehind'
  | 'passEnded'
  | 'passFrozen'
  | 'passShortened'
  | 'merged';

/** Entries name people by id. This finds today's name, or null for someone who is no longer on record. */
export type NameOf = (instructorId: string) => string | null;
