import type { Day, Month } from '../../../calendar';
import { formatMoney } from '../../../money';
import type { Currency } from '../../../money';
import { RULE_FIELD_NAMES, monthName } from '../phrases';
import type { PayRuleField } from '../../../settlement/payRule';
import type { Formats } from '../../../formats';

export const pay = {
  aboveAdvanced: ({ amount, currency }: { amount: number; currency: Currency }): string =>
    amount > 0
      ? `Only ${formatMoney(amount, currency)} of advances is left to pay back.`
      : 'No advance is left to pay back.',
  adjustmentInFuture: 'An adjustment that names a sale cannot be put in a future month.',
  accountNumberInvalid: 'Enter 4 to 34 digits or letters. Spaces and hyphens may stand between them.',
  afterLastDay: ({ day }: { day: Day }, formats: Formats): string =>
    `That is after their last day, ${formats.date(day)}.`,
  alreadyLocked: ({ month }: { month: Month }): string => `${monthName(month)} is already locked.`,
  backPayStays:
    'Back pay follows its rate. To undo it, change the rate again from the same day, or delete the rate.',
  backPayTooOld: ({ month }: { month: Month }): string =>
    `Back pay reaches no further back than ${monthName(month)}. For earlier months, add an adjustment.`,
  bandIncomplete: 'Fill this in.',
  'bandInvalid.edge': 'Start above the band before.',
  'bandInvalid.limited':
    'A rule with a least or a most for a class has one rate. Remove those, or the bands.',
  'bandInvalid.rate': 'Pay more than the band before.',
  changeBeforeStart: ({ day }: { day: Day }, formats: Formats): string =>
    `The rule that this replaces only starts on ${formats.date(day)}. Choose that day or a later one.`,
  'datesReversed.return': ({ day }: { day: Day }, formats: Formats): string =>
    `Choose a day after their last one, ${formats.date(day)}.`,
  draftChanged: 'The draft has changed since you opened it. Check the new figures, then lock.',
  earlierMonthOpen: ({ month }: { month: Month }): string =>
    `Months lock in order. Lock ${monthName(month)} first.`,
  invalidDay: 'Enter a real date.',
  monthLocked: ({ month }: { month: Month }): string =>
    `${monthName(month)} is locked. To correct pay, add an adjustment to an open month.`,
  'monthLocked.rate': ({ month }: { month: Month }): string =>
    `${monthName(month)} is locked. Ask for back pay, which posts the difference as an adjustment, or choose an open day.`,
  monthNotEnded: ({ month }: { month: Month }): string =>
    `${monthName(month)} can be locked once it has ended.`,
  monthNotLocked: ({ month }: { month: Month }): string =>
    `${monthName(month)} is still a draft. Lock it first.`,
  monthStillOpen: ({ month }: { month: Month }): string =>
    `${monthName(month)} is still open, so it can be corrected directly.`,
  monthTooFar: ({ month }: { month: Month }): string =>
    `Settlement looks no further ahead than ${monthName(month)}.`,
  noRates: 'Enter at least one rate.',
  noShowsPending: ({ month }: { month: Month }): string =>
    `${monthName(month)} can be locked 15 minutes after its last session ends, when no-shows are known.`,
  nothingToCopy: ({ month }: { month: Month }): string => `${monthName(month)} has no expenses to copy.`,
  'nothingToCopy.notLoaded': 'Their rules have not loaded yet. Try again.',
  'nothingToCopy.rules': 'That instructor has no current pay rules.',
  paidInFuture: 'The day of payment cannot be in the future.',
  paidTooEarly: ({ month }: { month: Month }): string =>
    `The day of payment cannot be before ${monthName(month)}.`,
  payStartsLongAgo: 'Enter the day from which this app should work out their pay.',
  returnDayNeeded: ({ day }: { day: Day }, formats: Formats): string =>
    `Their pay stopped after ${formats.date(day)}, and the next day is locked. Clear the last day, and give the day that they are paid again from.`,
  'ruleFieldInvalid.count': ({ least, most }: { least: number; most: number }): string =>
    `Enter a whole number from ${least} to ${most.toLocaleString('en')}.`,
  'ruleFieldInvalid.fraction': 'That amount has too many decimals for the currency.',
  'ruleFieldInvalid.maxAmount': 'The most for a class cannot be below the least.',
  'ruleFieldInvalid.maxHeads': 'The most heads paid must be above the threshold.',
  'ruleFieldInvalid.negative': 'Enter an amount of 0 or more.',
  'ruleFieldInvalid.noClassTypes': 'Choose at least one class type.',
  'ruleFieldInvalid.noTeam': 'Choose at least one instructor.',
  'ruleFieldInvalid.percentage': 'Enter a percentage from 0 to 100.',
  'ruleFieldInvalid.tooLarge': 'That amount is too large.',
  'ruleFieldInvalid.twoDecimals': 'Use at most two decimals.',
  ruleFieldMissing: ({ field }: { field: PayRuleField }): string => `Enter the ${RULE_FIELD_NAMES[field]}.`,
  ruleFieldNotTaken: ({ field }: { field: PayRuleField }): string =>
    `This kind of rule takes no ${RULE_FIELD_NAMES[field]}.`,
  rulesChanged: 'These pay rules have just been changed. Check them, then save again.',
  tooManyExpenses: ({ limit }: { limit: number }): string =>
    `A month holds at most ${limit} expenses. Combine some of them.`,
  tooManyRules: ({ limit }: { limit: number }): string =>
    `A facility can have ${limit.toLocaleString('en')} pay rules, with each class that a rule names counted as one more.`,
  'tooManyRules.instructor': 'An instructor can have at most 1,000 pay rules, past ones included.',
  wholeMonthRule: 'The rule that this replaces judges a whole month, so it changes on a 1st.',
  'wholeMonthRule.end': 'This rule judges a whole month, so it ends on the last day of one.',
  'wholeMonthRule.start': 'This rule judges a whole month, so it starts on a 1st.',
  withholdingInvalid: 'Enter a percentage from 0 to 100, with at most two decimals.',
  withholdingNeedsWon: 'The Korean freelancer rule needs pay in won.',
};
