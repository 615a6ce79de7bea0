import type { PayRuleTerms } from '../settlement/payRule';

export const classTypeNamesOf = (
  rule: PayRuleTerms,
  classTypes: readonly { id: string; name: string }[],
): string[] => classTypes.filter(({ id }) => rule.classTypeIds?.includes(id)).map(({ name }) => name);
