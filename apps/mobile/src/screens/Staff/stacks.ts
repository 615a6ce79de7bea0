import { firstDayOf, isMonth, monthOf, type Day, type Month } from '@facility/domain/calendar';
import type { BandedRule } from '@facility/domain/payRules/bands';
import { withRateNames, type NameLists } from '@facility/domain/payRules/names';
import type { Days } from '@facility/domain/payRules/spans';
import { defaultStart } from '@facility/domain/payRules/templates';
import { t } from 'i18next';
import type { PayTerms } from '../../api/payRules';
import { formatDay, formatDayRange, words } from '../../locales';
import { useFacility } from '../../session';

/** What the parts of an instructor's pay screen are given. `month` is the one being viewed in Settlement. */
export interface TermsProps {
  terms: PayTerms;
  month?: string;
  canEdit: boolean;
}

export function useSentence(lists: NameLists): (rule: BandedRule) => string {
  const { currency } = useFacility();
  return (rule) => words.payRules.rateSentence(withRateNames(rule, lists), currency);
}

export const periodOf = ({ startsOn, endsOn }: Days): string =>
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
    hiredOn && (terms.timelines.length === 0 || hiredOn > first) ? hiredOn : first,
  );
}
