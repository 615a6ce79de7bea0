// A table of rates, and the rules that add up to it, which are what the calculation and the API take.
import { fromBasisPoints, toBasisPoints } from '../money';
import { invalid } from '../refusal';
import type { Reason, Refusal } from '../refusal';
import { limitsEachClass, PAY_RULE_FIELDS, payRuleProblems, takesField } from '../settlement/payRule';
import type { PayRuleKind, PayRuleTerms } from '../settlement/payRule';

export type BandMeasure = 'heads' | 'sales';

/** From this many heads, or above these net sales, the whole rate is `rate`. */
export interface Band {
  from: number;
  rate: number;
}

export interface BandedRule {
  /** The lowest band, with everything that the bands share. */
  terms: PayRuleTerms;
  measure?: BandMeasure;
  higherBands: Band[];
}

export interface RuleStack<Rule> extends BandedRule {
  rules: Rule[];
}

export const rateField = (kind: PayRuleKind): 'amount' | 'pct' =>
  takesField(kind, 'pct') ? 'pct' : 'amount';

/** Stacking by heads gives a table of rates only where each class is paid on its own. */
export const measuresOf = (kind: PayRuleKind): BandMeasure[] =>
  takesField(kind, 'minHeads') && kind !== 'perMember' && kind !== 'excessClass'
    ? ['heads', 'sales']
    : ['sales'];

export function edgeField(
  kind: PayRuleKind,
  measure: BandMeasure,
): 'minHeads' | 'threshold' | 'aboveNetSales' {
  if (measure === 'heads') return 'minHeads';
  return kind === 'excessSales' ? 'threshold' : 'aboveNetSales';
}

const edgeOf = (terms: PayRuleTerms, measure: BandMeasure): number =>
  terms[edgeField(terms.kind, measure)] ?? (measure === 'heads' ? 0 : -1);

export const rateOf = (terms: PayRuleTerms): number => terms[rateField(terms.kind)] ?? 0;

const addRates = (kind: PayRuleKind, a: number, b: number): number =>
  rateField(kind) === 'pct' ? fromBasisPoints(toBasisPoints(a) + toBasisPoints(b)) : a + b;

/** The rules that pay what the table says. Rule `n + 1` is higher band `n`. */
export function stackBands({ terms, measure, higherBands }: BandedRule): PayRuleTerms[] {
  if (!measure) return [terms];
  const steps = higherBands.map((band, index) => ({
    ...terms,
    [edgeField(terms.kind, measure)]: band.from,
    [rateField(terms.kind)]: addRates(
      terms.kind,
      band.rate,
      -(higherBands[index - 1]?.rate ?? rateOf(terms)),
    ),
  }));
  return [terms, ...steps];
}

/** Everything wrong with a table, on fields such as `amount` and `higherBands.0.rate`. */
export function bandedRuleProblems({ terms, measure, higherBands }: BandedRule): Refusal[] {
  const problems = payRuleProblems(terms);
  if (!measure) return problems;
  if (higherBands.length > 0 && limitsEachClass(terms))
    problems.push(invalid('bandInvalid.limited', 'minAmount'));
  const [edge, rate] = [edgeField(terms.kind, measure), rateField(terms.kind)];
  higherBands.forEach((band, index) => {
    const below = higherBands[index - 1] ?? { from: edgeOf(terms, measure), rate: rateOf(terms) };
    const asRule = payRuleProblems({ ...terms, [edge]: band.from, [rate]: band.rate });
    const check = (column: keyof Band, field: string, notRising: Reason): void => {
      const reason =
        asRule.find((problem) => problem.extras.field === field)?.reason ??
        (band[column] > below[column] ? undefined : notRising);
      if (reason) problems.push(invalid(reason, `higherBands.${index}.${column}`));
    };
    check('from', edge, 'bandInvalid.edge');
    check('rate', rate, 'bandInvalid.rate');
  });
  return problems;
}

/** The terms alone, without a stored rule's ids, and written one way, so that equal terms give equal JSON. */
export const ruleTermsOf = (rule: PayRuleTerms): PayRuleTerms => ({
  kind: rule.kind,
  startsOn: rule.startsOn,
  endsOn: rule.endsOn,
  ...Object.fromEntries(
    PAY_RULE_FIELDS.flatMap((field) => {
      const value = rule[field];
      if (value === undefined || value === false) return [];
      return [[field, Array.isArray(value) ? [...new Set(value)].sort() : value]];
    }),
  ),
});

const sharedTerms = (rule: PayRuleTerms, measure: BandMeasure): string =>
  JSON.stringify(ruleTermsOf({ ...rule, [rateField(rule.kind)]: 0, [edgeField(rule.kind, measure)]: 0 }));

function stackAround<Rule extends PayRuleTerms>(first: Rule, others: Rule[]): RuleStack<Rule> {
  for (const measure of limitsEachClass(first) ? [] : measuresOf(first.kind)) {
    const shared = sharedTerms(first, measure);
    const rules = [first];
    for (const other of others) {
      const isNewEdge = rules.every((rule) => edgeOf(rule, measure) !== edgeOf(other, measure));
      if (isNewEdge && rateOf(other) > 0 && sharedTerms(other, measure) === shared) rules.push(other);
    }
    if (rules.length === 1) continue;
    const [lowest = first, ...higher] = rules.sort((a, b) => edgeOf(a, measure) - edgeOf(b, measure));
    let rate = rateOf(lowest);
    const higherBands = higher.map((rule) => {
      rate = addRates(first.kind, rate, rateOf(rule));
      return { from: edgeOf(rule, measure), rate };
    });
    return { terms: ruleTermsOf(lowest), measure, higherBands, rules };
  }
  return { terms: ruleTermsOf(first), higherBands: [], rules: [first] };
}

/** Reads rules back as tables: those that differ only in rate and in where they start form one. */
export function readBands<Rule extends PayRuleTerms>(rules: readonly Rule[]): RuleStack<Rule>[] {
  const stacks: RuleStack<Rule>[] = [];
  let left = [...rules];
  for (let first = left.shift(); first; first = left.shift()) {
    const stack = stackAround(first, left);
    stacks.push(stack);
    left = left.filter((rule) => !stack.rules.includes(rule));
  }
  return stacks;
}
