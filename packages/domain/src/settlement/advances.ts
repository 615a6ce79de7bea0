import type { Day } from '../calendar';
import { sum } from '../money';
import type { PayoutStep } from './payout';

/** Money handed over before the lock or, if negative, paid back. It changes no total, tax or expense. */
export interface Advance {
  id: string;
  amount: number;
  paidOn: Day;
}

export interface Transfer {
  /** What earlier months' advances were above their pay. */
  advanceIn: number;
  /** The sum of the month's own. */
  advanced: number;
  toTransfer: number;
  /** Next month's `advanceIn`. */
  advanceOut: number;
}

export function transferOf(payable: number, advanceIn = 0, advances: readonly Advance[] = []): Transfer {
  const advanced = sum(advances.map(({ amount }) => amount));
  const left = payable - advanceIn - advanced;
  return { advanceIn, advanced, toTransfer: Math.max(0, left), advanceOut: Math.max(0, 0 - left) };
}

/** From what is payable down to what is still to transfer. Without an advance there are none. */
export function advanceSteps(statement: Transfer & { advances: readonly Advance[] }): PayoutStep[] {
  const { advanceIn, advances, advanceOut, toTransfer } = statement;
  const steps: PayoutStep[] = [
    { code: 'advanceIn', amount: 0 - advanceIn },
    ...advances.map((advance) => ({ code: 'advance' as const, advance, amount: 0 - advance.amount })),
    { code: 'advanceOut', amount: advanceOut },
  ];
  const moving = steps.filter(({ amount }) => amount !== 0);
  return moving.length > 0 ? [...moving, { code: 'toTransfer', amount: toTransfer, isSum: true }] : [];
}
