import { PAY_RULE_KINDS, SALE_KINDS } from '@facility/domain/settlement/payRule';
import { z } from 'zod';
import { because, id } from '../../http/fields';

/** The shape alone: `assertValidPayRule` judges the values, so that each refusal has its own sentence. */
export const payRuleTerms = z.object({
  kind: z.enum(PAY_RULE_KINDS),
  startsOn: z.string().max(10),
  endsOn: z.string().max(10).optional(),
  amount: z.number().optional(),
  pct: z.number().optional(),
  threshold: z.number().optional(),
  maxHeads: z.number().optional(),
  classTypeIds: z.array(id).max(200).optional(),
  minHeads: z.number().optional(),
  countNoShows: z.boolean().optional(),
  aboveNetSales: z.number().optional(),
  role: z.literal('assistant').optional(),
  minAmount: z.number().optional(),
  maxAmount: z.number().optional(),
  saleKind: z.enum(SALE_KINDS).optional(),
  salesOf: z.array(id).max(200).optional(),
});

/** An id, with the number of the period where a rate pays again after a break. */
export const ruleId = z.string().regex(/^[0-9a-f-]{36}(_\d{1,4})?$/, because('invalidInput.id'));

export const bandedRule = z.object({
  terms: payRuleTerms,
  measure: z.enum(['heads', 'sales']).optional(),
  higherBands: z.array(z.object({ from: z.number(), rate: z.number() })),
});

export const withholding = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('percent'), pct: z.number() }),
  z.object({ kind: z.literal('koreanFreelancer') }),
]);
