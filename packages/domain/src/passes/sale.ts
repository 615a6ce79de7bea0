import type { Instant } from '../calendar';
import type { PassKind } from '../vocabulary';
import type { PassState } from './status';

/** One for each desk method, and one for a second card. */
export const MAX_PAYMENTS_AT_ONCE = 4;
/** Weekly instalments for a year. */
export const MAX_PAYMENTS = 60;

export interface PassHeld {
  id: string;
  kind: PassKind;
  state: PassState;
  carriedOver: boolean;
  /** When it was sold, or else when it came to this member. */
  since: Instant;
}

/** A pass that was carried over was held before anything sold here, whenever it was typed in. */
export const isRenewal = (sold: Pick<PassHeld, 'id' | 'since'>, held: readonly PassHeld[]): boolean =>
  held.some(
    ({ id, kind, state, carriedOver, since }) =>
      id !== sold.id &&
      kind !== 'oneTime' &&
      state !== 'voided' &&
      (carriedOver || since < sold.since || (since === sold.since && id < sold.id)),
  );
