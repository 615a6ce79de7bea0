export type RefusalKind =
  | 'invalid'
  | 'unauthenticated'
  | 'paymentFailed'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'tooMany'
  | 'unavailable';

export interface RefusalExtras {
  /** The input at fault, as a dotted path such as `rules.0.amount`. */
  field?: string;
  retryAfterSeconds?: number;
}

/** A request that the rules turn down, with a stable code and a sentence fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    readonly extras: RefusalExtras = {},
  ) {
    super(message);
  }
}

/** The input is wrong whatever the state of the data. */
export const invalid = (code: string, message: string, field?: string): Refusal =>
  new Refusal('invalid', code, message, { field });

/** The input is well formed, but the data as it stands does not allow it. */
export const conflict = (code: string, message: string, field?: string): Refusal =>
  new Refusal('conflict', code, message, { field });

export const forbidden = (code: string, message: string): Refusal => new Refusal('forbidden', code, message);

/** Other people's records are reported as missing too, so that an id reveals nothing. */
export function found<T>(record: T | undefined | null, noun: string, field?: string): T {
  if (record === undefined || record === null) {
    throw new Refusal('notFound', 'notFound', `That ${noun} was not found.`, { field });
  }
  return record;
}
