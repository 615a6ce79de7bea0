import { percentOf, percentOfRoundedDown } from '../money';
import type { Currency } from '../money';
import { invalid } from '../refusal';
import { percentageProblem } from './payRule';

export const WITHHOLDING_KINDS = ['none', 'percent', 'koreanFreelancer'] as const;

export type Withholding = { kind: 'none' } | { kind: 'percent'; pct: number } | { kind: 'koreanFreelancer' };

export const TAX_KINDS = ['withholding', 'incomeTax', 'localIncomeTax'] as const;
export type TaxKind = (typeof TAX_KINDS)[number];

/** `amount` is `pct` of `base`, after the rounding that the tax prescribes. */
export interface Tax {
  kind: TaxKind;
  pct: number;
  base: number;
  amount: number;
}

export function assertValidWithholding(
  withholding: Withholding,
  currency: Currency,
  path = 'withholding',
): void {
  if (withholding.kind === 'koreanFreelancer' && currency !== 'KRW') {
    throw invalid('withholdingNeedsWon', `${path}.kind`);
  }
  if (withholding.kind === 'percent' && percentageProblem(withholding.pct)) {
    throw invalid('withholdingInvalid', `${path}.pct`);
  }
}

function koreanTax(kind: TaxKind, base: number, pct: number): Tax {
  const exact = percentOfRoundedDown(base, pct);
  return { kind, pct, base, amount: exact - (exact % 10) };
}

export function taxesOn(gross: number, withholding: Withholding): Tax[] {
  switch (withholding.kind) {
    case 'none':
      return [];
    case 'percent':
      return [
        { kind: 'withholding', pct: withholding.pct, base: gross, amount: percentOf(gross, withholding.pct) },
      ];
    case 'koreanFreelancer': {
      const incomeTax = koreanTax('incomeTax', gross, 3);
      return [incomeTax, koreanTax('localIncomeTax', incomeTax.amount, 10)];
    }
  }
}
