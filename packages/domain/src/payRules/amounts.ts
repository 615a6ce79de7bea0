import type { PayRuleField, PayRuleKind } from '../settlement/payRule';
import { rateField } from './bands';
import type { BandedRule } from './bands';

const MONEY_FIELDS = ['amount', 'aboveNetSales', 'minAmount', 'maxAmount'] as const satisfies PayRuleField[];

const moneyFieldsOf = (kind: PayRuleKind) =>
  kind === 'excessSales' ? [...MONEY_FIELDS, 'threshold' as const] : MONEY_FIELDS;

/** The rate with each of its amounts of money converted. Counts and percentages stay. */
export function mapAmounts<Rate extends BandedRule>(rate: Rate, convert: (amount: number) => number): Rate {
  const terms = { ...rate.terms };
  for (const field of moneyFieldsOf(terms.kind)) {
    const amount = terms[field];
    if (amount !== undefined) terms[field] = convert(amount);
  }
  const higherBands = rate.higherBands.map((band) => ({
    from: rate.measure === 'sales' ? convert(band.from) : band.from,
    rate: rateField(terms.kind) === 'amount' ? convert(band.rate) : band.rate,
  }));
  return { ...rate, terms, higherBands };
}

export function amountsOf(rate: BandedRule): number[] {
  const amounts: number[] = [];
  mapAmounts(rate, (amount) => amounts.push(amount));
  return amounts;
}
