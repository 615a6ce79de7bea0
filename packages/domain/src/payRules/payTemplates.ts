// Common pay plans. Rates differ too much from studio to studio to suggest any, so a template only asks for them.
import type { Day } from '../calendar';
import { invalid } from '../refusal';
import { payRuleProblems } from '../settlement/payRule';
import type { PayRuleTerms } from '../settlement/payRule';
import { rateField } from './bands';

export const TEMPLATE_RATES = {
  base: { kind: 'base' },
  perGroupClass: { kind: 'perGroupClass' },
  perPrivateClass: { kind: 'perPrivateClass' },
  perAttendee: { kind: 'perAttendee' },
  lessonValuePct: { kind: 'lessonValuePct' },
  salesPct: { kind: 'salesPct' },
  newSales: { kind: 'salesPct', saleKind: 'new' },
  renewals: { kind: 'salesPct', saleKind: 'renewal' },
  assistedClass: { kind: 'perGroupClass', role: 'assistant' },
  assistedHour: { kind: 'perHour', role: 'assistant' },
  teamSales: { kind: 'salesPct' },
} as const satisfies Record<string, Partial<PayRuleTerms>>;
export type TemplateRate = keyof typeof TEMPLATE_RATES;

export const PAY_TEMPLATES = {
  salaried: ['base', 'perGroupClass'],
  perClass: ['perGroupClass', 'perPrivateClass'],
  perHead: ['perAttendee'],
  ptShare: ['lessonValuePct', 'salesPct'],
  renewals: ['lessonValuePct', 'newSales', 'renewals'],
  assistant: ['assistedClass', 'assistedHour'],
  teamLead: ['base', 'salesPct', 'teamSales'],
} as const satisfies Record<string, readonly TemplateRate[]>;
export type PayTemplate = keyof typeof PAY_TEMPLATES;

export interface TemplateAnswers {
  rates: Partial<Record<TemplateRate, number | null>>;
  /** For `perAttendee`. */
  minAmount: number | null;
  maxAmount: number | null;
  /** For `teamSales`. */
  salesOf: string[];
}

/** A rule for each rate that was given. A refusal names the answer at fault. */
export function templateRules(
  template: PayTemplate,
  answers: TemplateAnswers,
  startsOn: Day,
): PayRuleTerms[] {
  const { rates, minAmount, maxAmount, salesOf } = answers;
  const options: Partial<Record<TemplateRate, Partial<PayRuleTerms>>> = {
    perAttendee: { minAmount: minAmount ?? undefined, maxAmount: maxAmount ?? undefined },
    teamSales: { salesOf },
  };
  return PAY_TEMPLATES[template].flatMap((name) => {
    const terms = { ...TEMPLATE_RATES[name], ...options[name], startsOn };
    const rate = rates[name];
    if (!rate) {
      const hasOptions =
        terms.minAmount !== undefined || terms.maxAmount !== undefined || !!terms.salesOf?.length;
      if (hasOptions)
        throw invalid({ code: 'ruleFieldMissing', field: rateField(terms.kind) }, `rates.${name}`);
      return [];
    }
    const rule = { ...terms, [rateField(terms.kind)]: rate };
    const problem = payRuleProblems(rule).find(({ extras }) => extras.field && extras.field in answers);
    if (problem) throw problem;
    return rule;
  });
}
