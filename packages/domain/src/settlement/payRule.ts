import { firstDayOf, isDay, lastDayOf, monthOf } from '../calendar';
import type { Day } from '../calendar';
import { fromBasisPoints, MAX_AMOUNT, toBasisPoints } from '../money';
import { invalid } from '../refusal';
import type { Reason, Refusal } from '../refusal';

export const PAY_RULE_KINDS = [
  'base',
  'perMember',
  'perGroupClass',
  'excessClass',
  'excessSales',
  'salesPct',
  'perPrivateClass',
  'perHour',
  'perAttendee',
  'lessonValuePct',
] as const;
export type PayRuleKind = (typeof PAY_RULE_KINDS)[number];

export const SALE_KINDS = ['new', 'renewal'] as const;
export type SaleKind = (typeof SALE_KINDS)[number];

/** What an operator sets. `fieldsOf` says which of the optional fields a kind takes. */
export interface PayRuleTerms {
  kind: PayRuleKind;
  /** In force from this day to `endsOn`, both included. */
  startsOn: Day;
  endsOn?: Day;
  amount?: number;
  pct?: number;
  /** Classes for `excessClass`, money for `excessSales`, heads for `perAttendee`. */
  threshold?: number;
  maxHeads?: number;
  classTypeIds?: string[];
  minHeads?: number;
  countNoShows?: boolean;
  /** The rule earns only in a month whose net sales are strictly above this. */
  aboveNetSales?: number;
  /** Counts the classes that they assisted, in place of those that they led. */
  role?: 'assistant';
  /** The least and the most that each counted class pays. */
  minAmount?: number;
  maxAmount?: number;
  /** Only such sales, and their refunds, earn commission. `aboveNetSales` still looks at both kinds. */
  saleKind?: SaleKind;
  /** The instructors whose sales it looks at, in place of its owner's. */
  salesOf?: string[];
}

export interface PayRule extends PayRuleTerms {
  id: string;
  instructorId: string;
}

export const PAY_RULE_FIELDS = [
  'amount',
  'pct',
  'threshold',
  'maxHeads',
  'classTypeIds',
  'minHeads',
  'countNoShows',
  'aboveNetSales',
  'role',
  'minAmount',
  'maxAmount',
  'saleKind',
  'salesOf',
] as const;
export type PayRuleField = (typeof PAY_RULE_FIELDS)[number];

export interface KindFields {
  required: readonly PayRuleField[];
  optional: readonly PayRuleField[];
}

const SALES_OPTIONS = ['aboveNetSales', 'salesOf'] as const;
const CLASS_OPTIONS = ['classTypeIds', 'minHeads', 'countNoShows', 'role', ...SALES_OPTIONS] as const;

const FIELDS: Record<PayRuleKind, KindFields> = {
  base: { required: ['amount'], optional: SALES_OPTIONS },
  perMember: { required: ['amount'], optional: CLASS_OPTIONS },
  perGroupClass: { required: ['amount'], optional: CLASS_OPTIONS },
  excessClass: { required: ['amount', 'threshold'], optional: CLASS_OPTIONS },
  excessSales: { required: ['amount', 'threshold'], optional: SALES_OPTIONS },
  salesPct: { required: ['pct'], optional: ['saleKind', ...SALES_OPTIONS] },
  perPrivateClass: { required: ['amount'], optional: CLASS_OPTIONS },
  perHour: { required: ['amount'], optional: CLASS_OPTIONS },
  perAttendee: {
    required: ['amount'],
    optional: ['threshold', 'maxHeads', 'minAmount', 'maxAmount', ...CLASS_OPTIONS],
  },
  lessonValuePct: { required: ['pct'], optional: CLASS_OPTIONS },
};

export const fieldsOf = (kind: PayRuleKind): KindFields => FIELDS[kind];

export const takesField = (kind: PayRuleKind, field: PayRuleField): boolean =>
  FIELDS[kind].required.includes(field) || FIELDS[kind].optional.includes(field);

export const countsClasses = (kind: PayRuleKind): boolean => takesField(kind, 'classTypeIds');

export const looksAtSales = ({
  kind,
  aboveNetSales,
}: Pick<PayRuleTerms, 'kind' | 'aboveNetSales'>): boolean =>
  kind === 'salesPct' || kind === 'excessSales' || aboveNetSales !== undefined;

/** Such a rule takes no bands: they add up, so each would pay the least, and the most, over again. */
export const limitsEachClass = (rule: Pick<PayRuleTerms, 'minAmount' | 'maxAmount'>): boolean =>
  rule.minAmount !== undefined || rule.maxAmount !== undefined;

/** Such a rule starts on a 1st and ends on a month's last day. */
export const judgesWholeMonth = (kind: PayRuleKind): boolean =>
  kind === 'perMember' || kind === 'excessClass' || kind === 'excessSales';

export const isInForce = (rule: PayRuleTerms, first: Day, last: Day = first): boolean =>
  rule.startsOn <= last && (rule.endsOn === undefined || rule.endsOn >= first);

const MAX_COUNT = 10_000;

type Problem = [field: string, reason: Reason];

export function percentageProblem(pct: number): Reason | undefined {
  if (!(pct >= 0 && pct <= 100)) return 'ruleFieldInvalid.percentage';
  return fromBasisPoints(toBasisPoints(pct)) === pct ? undefined : 'ruleFieldInvalid.twoDecimals';
}

function amountProblem(amount: number): Reason | undefined {
  if (amount < 0) return 'ruleFieldInvalid.negative';
  if (amount > MAX_AMOUNT) return 'ruleFieldInvalid.tooLarge';
  return Number.isInteger(amount) ? undefined : 'ruleFieldInvalid.fraction';
}

const countProblem = (count: number, least: number): Reason | undefined =>
  Number.isInteger(count) && count >= least && count <= MAX_COUNT
    ? undefined
    : { code: 'ruleFieldInvalid.count', least, most: MAX_COUNT };

function valueProblem(rule: PayRuleTerms, field: PayRuleField): Reason | undefined {
  if (field === 'countNoShows' || field === 'role' || field === 'saleKind') return undefined;
  if (field === 'salesOf') return rule.salesOf?.length === 0 ? 'ruleFieldInvalid.noTeam' : undefined;
  if (field === 'classTypeIds') {
    return rule.classTypeIds?.length === 0 ? 'ruleFieldInvalid.noClassTypes' : undefined;
  }
  const value = rule[field] ?? 0;
  switch (field) {
    case 'pct':
      return percentageProblem(value);
    case 'amount':
    case 'aboveNetSales':
    case 'minAmount':
      return amountProblem(value);
    case 'maxAmount':
      return (
        amountProblem(value) ?? (value < (rule.minAmount ?? 0) ? 'ruleFieldInvalid.maxAmount' : undefined)
      );
    case 'threshold':
      return rule.kind === 'excessSales' ? amountProblem(value) : countProblem(value, 0);
    case 'minHeads':
      return countProblem(value, 0);
    case 'maxHeads':
      return (
        countProblem(value, 1) ?? (value <= (rule.threshold ?? 0) ? 'ruleFieldInvalid.maxHeads' : undefined)
      );
  }
}

function fieldProblems(rule: PayRuleTerms): Problem[] {
  return PAY_RULE_FIELDS.flatMap((field): Problem[] => {
    if (rule[field] === undefined) {
      const required = FIELDS[rule.kind].required.includes(field);
      return required ? [[field, { code: 'ruleFieldMissing', field }]] : [];
    }
    if (!takesField(rule.kind, field)) {
      if (rule[field] === false) return [];
      return [[field, { code: 'ruleFieldNotTaken', field }]];
    }
    const reason = valueProblem(rule, field);
    return reason ? [[field, reason]] : [];
  });
}

function dateProblems({ kind, startsOn, endsOn }: PayRuleTerms): Problem[] {
  if (!isDay(startsOn)) return [['startsOn', 'invalidDay']];
  if (endsOn !== undefined && !isDay(endsOn)) return [['endsOn', 'invalidDay']];
  if (endsOn !== undefined && endsOn < startsOn) {
    return [['endsOn', { code: 'datesReversed', first: startsOn, last: endsOn }]];
  }
  if (!judgesWholeMonth(kind)) return [];
  const problems: Problem[] = [];
  if (startsOn !== firstDayOf(monthOf(startsOn))) {
    problems.push(['startsOn', 'wholeMonthRule.start']);
  }
  if (endsOn !== undefined && endsOn !== lastDayOf(monthOf(endsOn))) {
    problems.push(['endsOn', 'wholeMonthRule.end']);
  }
  return problems;
}

/** Everything wrong with a rule, each on its field. `path` prefixes the fields, as in `rules.0`. */
export function payRuleProblems(rule: PayRuleTerms, path?: string): Refusal[] {
  return [...fieldProblems(rule), ...dateProblems(rule)].map(([field, reason]) =>
    invalid(reason, path ? `${path}.${field}` : field),
  );
}

export function assertValidPayRule(rule: PayRuleTerms, path?: string): void {
  const [problem] = payRuleProblems(rule, path);
  if (problem) throw problem;
}
