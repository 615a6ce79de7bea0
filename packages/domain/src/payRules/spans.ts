// The days on which a rule can start and end.
import { firstDayOf, lastDayOf, monthOf } from '../calendar';
import type { Day } from '../calendar';
import { judgesWholeMonth } from '../settlement/payRule';
import type { PayRuleKind, PayRuleTerms } from '../settlement/payRule';

/** Both days are included. With no `endsOn`, it runs on. */
export interface Days {
  startsOn: Day;
  endsOn?: Day;
}

export const includesDay = ({ startsOn, endsOn }: Days, day: Day): boolean =>
  startsOn <= day && (endsOn === undefined || day <= endsOn);

/** The first day on or before `day` on which a rule of this kind can start. */
export const startFor = (kind: PayRuleKind, day: Day): Day =>
  judgesWholeMonth(kind) ? firstDayOf(monthOf(day)) : day;

/** The first day on or after `day` on which a rule of this kind can end. */
export const endFor = (kind: PayRuleKind, day: Day): Day =>
  judgesWholeMonth(kind) ? lastDayOf(monthOf(day)) : day;

export const firstStart = (rules: readonly PayRuleTerms[]): Day =>
  rules.map((rule) => rule.startsOn).reduce((a, b) => (a < b ? a : b));
