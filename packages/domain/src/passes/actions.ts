import type { Reason } from '../refusal';
import type { PassKind } from '../vocabulary';
import { isUsedUp } from './status';
import { remainingValueOf } from './value';
import type { PassUse, ValuedPass } from './value';

export const PASS_ACTIONS = ['freeze', 'change', 'transfer', 'adjust'] as const;
export type PassAction = (typeof PASS_ACTIONS)[number];

type Pass = ValuedPass & { kind: PassKind };
type Use = PassUse & { refundPending: boolean };

export function whyUnalterable({ state }: Pick<Pass, 'state'>, { refundPending }: Use): Reason | undefined {
  if (state !== 'active') return { code: 'passEnded', state };
  return refundPending ? 'refundPending' : undefined;
}

const OWN_RULES: Record<PassAction, (pass: Pass, use: Use) => Reason | undefined> = {
  freeze(pass, { today, futureBookings }) {
    if (pass.kind === 'oneTime') return 'ticketNotFreezable';
    if (pass.endsOn < today) return 'passExpired.freeze';
    return isUsedUp(pass, futureBookings) ? 'passUsedUp' : undefined;
  },
  change: ({ owed }) => (owed > 0 ? 'priceNotPaid' : undefined),
  adjust: ({ kind }) => (kind === 'oneTime' ? 'ticketNotAdjustable' : undefined),
  transfer(pass, use) {
    if (pass.owed > 0) return 'priceNotPaid';
    if (pass.endsOn < use.today) return 'passExpired.transfer';
    const { unit, unused } = remainingValueOf(pass, use);
    return unused === 0 ? { code: 'passUsedUp.transfer', unit } : undefined;
  },
};

/** The server refuses with this, and the desk is offered only the actions that it lets through. */
export const whyCannot = (action: PassAction, pass: Pass, use: Use): Reason | undefined =>
  whyUnalterable(pass, use) ?? OWN_RULES[action](pass, use);
