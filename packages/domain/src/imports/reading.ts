// What a file is read into.
import type { Day } from '../calendar';
import type { Currency } from '../money';
import type { OffsetTable } from '../offsetTable';
import type { DayRange } from '../passes/status';
import type { Reason } from '../refusal';
import type { PassKind } from '../vocabulary';
import type { Saying, Words } from '../words';
import type { Field } from './fields';

export interface KnownPassType {
  name: string;
  kind: PassKind;
  sessions: number | null;
  days: number | null;
  price: number;
}

/** What reading needs to know of the facility. It lists nothing that is archived. */
export interface Destination {
  today: Day;
  /** Its zone's, so that the reader need not load every zone's rules. */
  offsets: OffsetTable;
  currency: Currency;
  /** Of phone numbers with no country code. */
  country: string;
  passTypes: KnownPassType[];
  classTypes: { id: string; name: string; isGroup: boolean }[];
}

export interface PersonRead {
  name: string;
  contacts: string[];
  kioskPhone: string | null;
  notes: string;
  level: string | null;
  mileage: number | null;
}

export interface PassRead extends DayRange {
  row: number;
  name: string;
  /** Both are null for a period pass. */
  totalSessions: number | null;
  remainingSessions: number | null;
  totalDays: number;
  value: number;
  freezes: DayRange[];
  wasOnHold: boolean;
  /** The file gave neither day, so it starts on the day of the import. */
  isUndated: boolean;
}

/** Why a row is not imported. `text` is what its cell holds. */
export interface Problem {
  field: Field | null;
  text: string;
  reason: Reason;
}

export type Notice = Saying<Words['imports']['notices']>;

/** A row that is `leftOut` brings its person, but not its pass. One with a `problem` brings nothing. */
export const OUTCOMES = ['read', 'waiting', 'leftOut', 'repeated', 'problem', 'passedOver'] as const;

export interface RowRead {
  /** As a spreadsheet numbers it. */
  row: number;
  outcome: (typeof OUTCOMES)[number];
  person: PersonRead | null;
  pass: PassRead | null;
  /** The other system's numbers for the two. */
  memberRef: string;
  passRef: string;
  problems: Problem[];
  notices: Notice[];
}

export interface Person extends PersonRead {
  rows: number[];
  passes: PassRead[];
}

/** A pass name that the facility does not have yet. */
export interface NewPassType extends KnownPassType {
  classTypeIds: string[];
}

/** The terms that a pass was sold with. */
export const offerOf = ({ name, totalSessions, totalDays, value }: PassRead): KnownPassType => ({
  name,
  kind: totalSessions === null ? 'period' : 'sessions',
  sessions: totalSessions,
  days: totalDays,
  price: value,
});
