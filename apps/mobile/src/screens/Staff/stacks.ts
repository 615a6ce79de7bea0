import { firstDayOf, isMonth, monthOf, type Day, type Month } from '@facility/domain/calendar';
import type { BandedRule, RuleStack } from '@facility/domain/payRules/bands';
import { classTypeNamesOf } from '@facility/domain/payRules/classTypeNames';
import { defaultStart } from '@facility/domain/payRules/templates';
import type { PayRuleTerms } from '@facility/domain/settlement/payRule';
import { t } from 'i18next';
import type { PayTerms, SavedRule } from '../../api/payRules';
import { formatDay, formatDayRange, words } from '../../locales';
import { useFacility } from '../../session';

/** A rule as the screens show it: with its bands, which are saved as rules of their own. */
export type SavedStack = RuleStack<SavedRule>;

/** What the parts of an instructor's pay screen are given. `month` is the one being viewed in Settlement. */
export interface TermsProps {
  terms: PayTerms;
  month?: string;
  canEdit: boolean;
}

export const idsOf = ({ rules }: SavedStack): string[] => rules.map(({ id }) => id);

export function useSentence(classTypes: PayTerms['classTypes']): (rule: BandedRule) => string {
  const { currency } = useFacility();
  return (rule) => words.payRules.bandedSentence(rule, currency, classTypeNamesOf(rule.terms, classTypes));
}

export const periodOf = ({ startsOn, endsOn }: PayRuleTerms): string =>
  endsOn ? formatDayRange(startsOn, endsOn) : t('staff.pay.from', { day: formatDay(startsOn) });

/** A month comes from the address, where anything can be typed. */
export const viewedMonth = (month: string | undefined): Month | undefined =>
  month && isMonth(month) ? month : undefined;

/** The 1st of the month being viewed. First rules start on the hire date, and no rule before it. */
export function useUsualStart(month: string | undefined, terms?: PayTerms): Day {
  const facility = useFacility();
  const first = firstDayOf(viewedMonth(month) ?? monthOf(facility.today));
  const hiredOn = terms?.hiredOn;
  return defaultStart(
    terms ?? facility,
    hiredOn && (terms.rules.length === 0 || hiredOn > first) ? hiredOn : first,
  );
}
