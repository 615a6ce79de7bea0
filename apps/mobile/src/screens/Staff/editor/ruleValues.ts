// Between the rule form's values and the rules that they stand for.
import type { Day } from '@facility/domain/calendar';
import { bandedRuleProblems, edgeField, rateField, rateOf } from '@facility/domain/payRules/bands';
import type { BandedRule, BandMeasure } from '@facility/domain/payRules/bands';
import { invalid, type Refusal } from '@facility/domain/refusal';
import { looksAtSales, takesField } from '@facility/domain/settlement/payRule';
import type { PayRuleKind, PayRuleTerms, SaleKind } from '@facility/domain/settlement/payRule';
import type { TeamValues } from './teamFields';

export interface BandValues {
  from: number | null;
  rate: number | null;
}

export interface RuleValues extends TeamValues {
  kind: PayRuleKind;
  rate: number | null;
  measure: BandMeasure | 'flat';
  higherBands: BandValues[];
  threshold: number | null;
  maxHeads: number | null;
  classTypeIds: string[];
  minHeads: number | null;
  countNoShows: boolean;
  aboveNetSales: number | null;
  role: 'lead' | 'assistant';
  saleKind: SaleKind | 'all';
  startsOn: Day | null;
  endsOn: Day | null;
}

export const BLANK_BAND: BandValues = { from: null, rate: null };

export const valuesOf = ({ terms, measure, higherBands }: BandedRule): RuleValues => ({
  kind: terms.kind,
  rate: terms[rateField(terms.kind)] === undefined ? null : rateOf(terms),
  measure: measure ?? 'flat',
  higherBands,
  threshold: terms.threshold ?? null,
  maxHeads: terms.maxHeads ?? null,
  classTypeIds: terms.classTypeIds ?? [],
  minHeads: terms.minHeads ?? null,
  countNoShows: terms.countNoShows ?? false,
  aboveNetSales: terms.aboveNetSales ?? null,
  role: terms.role ?? 'lead',
  minAmount: terms.minAmount ?? null,
  maxAmount: terms.maxAmount ?? null,
  saleKind: terms.saleKind ?? 'all',
  salesOf: terms.salesOf ?? [],
  startsOn: terms.startsOn,
  endsOn: terms.endsOn ?? null,
});

/** The field that the table's first row has taken over, if there is a table. */
export const fieldInTable = ({
  kind,
  measure,
}: Pick<RuleValues, 'kind' | 'measure'>): ReturnType<typeof edgeField> | undefined =>
  measure === 'flat' ? undefined : edgeField(kind, measure);

/** Whether anything in the form looks at sales, and so asks whose. */
export const asksWhoseSales = ({ kind, measure, aboveNetSales }: RuleValues): boolean =>
  measure === 'sales' || looksAtSales({ kind, aboveNetSales: aboveNetSales ?? undefined });

type NumberField = 'threshold' | 'maxHeads' | 'minHeads' | 'aboveNetSales' | 'minAmount' | 'maxAmount';

function termsFrom(values: RuleValues): PayRuleTerms {
  const { kind, classTypeIds, role, saleKind, salesOf } = values;
  const count = (field: NumberField): number | undefined =>
    takesField(kind, field) ? (values[field] ?? undefined) : undefined;
  return {
    kind,
    startsOn: values.startsOn ?? '',
    endsOn: values.endsOn ?? undefined,
    [rateField(kind)]: values.rate ?? undefined,
    threshold: count('threshold'),
    maxHeads: count('maxHeads'),
    minHeads: count('minHeads'),
    aboveNetSales: count('aboveNetSales'),
    minAmount: count('minAmount'),
    maxAmount: count('maxAmount'),
    role: takesField(kind, 'role') && role === 'assistant' ? role : undefined,
    saleKind: takesField(kind, 'saleKind') && saleKind !== 'all' ? saleKind : undefined,
    salesOf: asksWhoseSales(values) && salesOf.length > 0 ? salesOf : undefined,
    classTypeIds: takesField(kind, 'classTypeIds') && classTypeIds.length > 0 ? classTypeIds : undefined,
    countNoShows: (takesField(kind, 'countNoShows') && values.countNoShows) || undefined,
  };
}

/** The form's name for a field of a rule, or of the request that saves it. */
export const formFieldOf = (field: string): string =>
  field.replace(/^rules\.\d+\./, '').replace(/^(amount|pct)$/, 'rate');

/** Blank rows of the table are skipped. Each problem names the form's own field. */
export function readRuleValues(values: RuleValues): { rule: BandedRule; problems: Refusal[] } {
  const measure = values.measure === 'flat' ? undefined : values.measure;
  const rows = (measure ? values.higherBands : []).map((band, row) => ({ ...band, row }));
  const whole = rows.flatMap(({ from, rate, row }) =>
    from === null || rate === null ? [] : { from, rate, row },
  );
  const halfFilled = rows
    .filter(({ from, rate }) => (from === null) !== (rate === null))
    .map(({ from, row }) =>
      invalid('bandIncomplete', `higherBands.${row}.${from === null ? 'from' : 'rate'}`),
    );
  const rule = {
    terms: termsFrom(values),
    measure,
    higherBands: whole.map(({ from, rate }) => ({ from, rate })),
  };
  const problems = bandedRuleProblems(rule).map(({ reason, extras: { field = '' } }) =>
    invalid(
      reason,
      formFieldOf(field).replace(/\d+/, (band) => String(whole[Number(band)]?.row)),
    ),
  );
  return { rule, problems: [...problems, ...halfFilled] };
}
