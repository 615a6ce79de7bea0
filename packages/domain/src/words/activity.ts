import type { Formats } from '../formats';
import type { NameOf } from './activityValues';
import type { Words } from './index';

type Sentences = Words['activity'];

export type ActivityKind = keyof Sentences;

/** What was done, in no language: a kind with the values that its sentence needs. */
export type Activity<Kind extends ActivityKind = ActivityKind> = {
  [Code in Kind]: { code: Code; /** As staff typed it. */ reason?: string } & Parameters<Sentences[Code]>[0];
}[Kind];

export interface Reader {
  nameOf: NameOf;
  isStaff: boolean;
}

export function wordActivity(what: Activity, { nameOf, isStaff }: Reader, words: Words): string {
  const sentence: (values: never, formats: Formats, names: NameOf) => string = words.activity[what.code];
  const said = sentence(what as never, words.formats, nameOf);
  return isStaff && what.reason ? words.withReason(said, what.reason) : said;
}

export const ACTIVITY_SUBJECTS = ['booking', 'pass', 'sale', 'session', 'pay', 'waitlist'] as const;
export type ActivitySubject = (typeof ACTIVITY_SUBJECTS)[number];

const EARLIER_SUBJECTS = {
  attendance: 'booking',
  session: 'session',
  sale: 'sale',
  credit: 'sale',
  rule: 'pay',
} as const;

/** A kind is named after what it is done to: `sale.voided`. */
export function subjectOf(what: Activity): ActivitySubject {
  if (what.code === 'sentence') return EARLIER_SUBJECTS[what.subject];
  const named: `${ActivitySubject}.${string}` = what.code;
  return named.slice(0, named.indexOf('.')) as ActivitySubject;
}
