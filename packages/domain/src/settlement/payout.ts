import { taxesOn } from './withholding';
import type { Tax, Withholding } from './withholding';
import { totalOf } from './workload';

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
