import { codeOf, ENGLISH, say } from './words';
import type { Saying, Words } from './words';
import type { Thing } from './words/values';

export type RefusalKind =
  | 'invalid'
  | 'unauthenticated'
  | 'paymentFailed'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'tooMany'
  | 'failed'
  | 'unavailable';

export interface RefusalExtras {
  /** The input at fault, as a dotted path such as `rules.0.amount`. */
  field?: string;
  retryAfterSeconds?: number;
}

/**
 * Why a request is turned down: a key of the catalogue in `words/en/refusals`, with the values of its sentence. A key
 * such as `passEnded.voided` is a variant, and programs see only the part before the dot.
 */
export type Reason = Saying<Words['refusals']>;

export function wordReason(reason: Reason, { refusals, people, formats }: Words): string {
  // A record's name is empty once its person has deleted their account.
  const isErased = typeof reason === 'object' && 'name' in reason && reason.name === '';
  return say(refusals, isErased ? { ...reason, name: people.deletedAccount } : reason, formats);
}

/** A request that the rules turn down. Its `message` is in English. */
export class Refusal extends Error {
  readonly code: string;

  constructor(
    readonly kind: RefusalKind,
    readonly reason: Reason,
    readonly extras: RefusalExtras = {},
  ) {
    super(wordReason(reason, ENGLISH));
    this.code = codeOf(reason).replace(/\..*/, '');
  }

  wordedIn(words: Words): string {
    return wordReason(this.reason, words);
  }
}

/** The input is wrong whatever the state of the data. */
export const invalid = (reason: Reason, field?: string): Refusal => new Refusal('invalid', reason, { field });

/** The input is well formed, but the data as it stands does not allow it. */
export const conflict = (reason: Reason, field?: string): Refusal =>
  new Refusal('conflict', reason, { field });

export const forbidden = (reason: Reason): Refusal => new Refusal('forbidden', reason);

/** Other people's records are reported as missing too, so that an id reveals nothing. */
export function found<T>(record: T | undefined | null, thing: Thing, field?: string): T {
  if (record === undefined || record === null)
    throw new Refusal('notFound', { code: 'notFound', thing }, { field });
  return record;
}
