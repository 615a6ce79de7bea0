import type { Day } from '../calendar';
import { totalOf } from './credited';
import { taxesOn } from './withholding';
import type { Tax, Withholding } from './withholding';

export interface Payout {
  /** The sum of the lines. It can be negative. */
  total: number;
  carriedIn: number;
  gross: number;
  taxes: Tax[];
  withheld: number;
  payable: number;
  /** Zero, or the debt that becomes next month's `carriedIn`. */
  carriedOut: number;
}

export function payoutOf(total: number, carriedIn: number, withholding: Withholding): Payout {
  const gross = Math.max(0, total + carriedIn);
  const taxes = taxesOn(gross, withholding);
  const withheld = totalOf(taxes);
  const carriedOut = Math.min(0, total + carriedIn);
  return { total, carriedIn, gross, taxes, withheld, payable: gross - withheld, carriedOut };
}

/** `isSum` marks a sum of the steps above it. */
export type PayoutStep = { amount: number; isSum?: boolean } & (
  | { code: 'total' | 'carriedIn' | 'carriedOut' | 'gross' | 'payable' }
  | { code: 'tax'; tax: Tax }
  | { code: 'advanceIn' | 'advanceOut' | 'toTransfer' }
  | { code: 'advance'; advance: { id: string; paidOn: Day } }
);

/** From the total of the lines down to what is paid, without the steps that change nothing. */
export function payoutSteps({ total, carriedIn, carriedOut, gross, taxes, payable }: Payout): PayoutStep[] {
  const steps: PayoutStep[] = [{ code: 'total', amount: total, isSum: true }];
  if (carriedIn !== 0) steps.push({ code: 'carriedIn', amount: carriedIn });
  if (carriedOut !== 0) steps.push({ code: 'carriedOut', amount: 0 - carriedOut });
  if (steps.length + taxes.length > 1) steps.push({ code: 'gross', amount: gross, isSum: true });
  for (const tax of taxes) steps.push({ code: 'tax', tax, amount: 0 - tax.amount });
  return [...steps, { code: 'payable', amount: payable, isSum: true }];
}
