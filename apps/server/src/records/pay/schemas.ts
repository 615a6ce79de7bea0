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
export const RULE_ID_PATTERN = /^[0-9a-f-]{36}(_\d{1,4})?$/;
export const ruleId = z.string().regex(RULE_ID_PATTERN, because('invalidInput.id'));

const rules = z.array(payRuleTerms).min(1).max(100);
const ruleIds = z.array(ruleId).min(1).max(100);
const edit = z.object({ version: z.string().max(64).optional(), backPay: z.boolean().optional() });
export const ruleEdit = z.discriminatedUnion('type', [
  edit.extend({ type: z.literal('add'), rules }),
  edit.extend({ type: z.literal('change'), ruleIds, rules }),
  edit.extend({ type: z.literal('correct'), ruleIds, rules }),
  edit.extend({ type: z.literal('end'), ruleIds, endsOn: payRuleTerms.shape.endsOn }),
  edit.extend({ type: z.literal('remove'), ruleIds }),
]);

export const bandedRule = z.object({
  terms: payRuleTerms,
  measure: z.enum(['heads', 'sales']).optional(),
  higherBands: z.array(z.object({ from: z.number(), rate: z.number() })),
});

const backPayLines = z.array(
  z.object({
    type: z.enum(['rule', 'refunds']),
    rule: payRuleTerms,
    quantity: z.number(),
    amount: z.number(),
    limited: z.object({ atLeast: z.number(), atMost: z.number(), heads: z.number() }).optional(),
  }),
);

/** The locked month's lines that differ, at the rates before and after the change. */
export const backPayWorking = z.object({ was: backPayLines, now: backPayLines });

/** An adjustment on the statement of `month` that corrects a locked one. */
export const correctionView = z.object({
  id: z.string(),
  month: z.string(),
  correctsMonth: z.string(),
  amount: z.number(),
  reason: z.string(),
  backPay: backPayWorking.optional(),
  authorName: z.string().nullable(),
  day: z.string(),
});

export const withholding = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('percent'), pct: z.number() }),
  z.object({ kind: z.literal('koreanFreelancer') }),
]);
