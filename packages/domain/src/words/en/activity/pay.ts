import type { Currency } from '../../../money';
import type { Leaving } from '../../../payRules/lastDay';
import type { NamedRate } from '../../../payRules/names';
import type { Days } from '../../../payRules/spans';
import type { Withholding } from '../../../settlement/withholding';
import { rateSentence, rulePeriod, withholdingSentence } from '../payRules';
import type { Formats } from '../../../formats';

/** On these days a rule paid `before`, and now pays `after`. */
type Change = Days & { before?: NamedRate; after?: NamedRate };

function changeSentence({ before, after, ...days }: Change, currency: Currency, formats: Formats): string {
  const [was, is] = [before, after].map((rate) => rate && `“${rateSentence(rate, currency)}”`);
  if (was && is) return `Changed ${was} to ${is} ${rulePeriod(days, formats)}.`;
  return `${is ? `Added ${is}` : `Stopped ${was}`} ${rulePeriod(days, formats)}.`;
}

export const pay = {
  'pay.ratesChanged': (
    { changes, currency }: { changes: Change[]; currency: Currency },
    formats: Formats,
  ): string => changes.map((change) => changeSentence(change, currency, formats)).join(' '),
  'pay.lastDaySet': ({ lastDay, backOn }: Leaving, formats: Formats): string => {
    if (lastDay) return `Set the last day to ${formats.date(lastDay)}.`;
    return backOn ? `Came back on ${formats.date(backOn)}.` : 'Took back the last day.';
  },
  'pay.withholdingSet': ({ from, to }: Record<'from' | 'to', Withholding>): string =>
    `Changed “${withholdingSentence(from)}” to “${withholdingSentence(to)}”.`,
};
