import { formatDate } from '../../../calendar';
import type { Currency } from '../../../money';
import type { Leaving } from '../../../payRules/lastDay';
import type { NamedRate } from '../../../payRules/names';
import type { Days } from '../../../payRules/spans';
import type { Withholding } from '../../../settlement/withholding';
import { rateSentence, rulePeriod, withholdingSentence } from '../payRules';

/** On these days a rule paid `before`, and now pays `after`. */
type Change = Days & { before?: NamedRate; after?: NamedRate };

function changeSentence({ before, after, ...days }: Change, currency: Currency): string {
  const [was, is] = [before, after].map((rate) => rate && `“${rateSentence(rate, currency)}”`);
  if (was && is) return `Changed ${was} to ${is} ${rulePeriod(days)}.`;
  return `${is ? `Added ${is}` : `Stopped ${was}`} ${rulePeriod(days)}.`;
}

export const pay = {
  'pay.ratesChanged': ({ changes, currency }: { changes: Change[]; currency: Currency }): string =>
    changes.map((change) => changeSentence(change, currency)).join(' '),
  'pay.lastDaySet': ({ lastDay, backOn }: Leaving): string => {
    if (lastDay) return `Set the last day to ${formatDate(lastDay)}.`;
    return backOn ? `Came back on ${formatDate(backOn)}.` : 'Took back the last day.';
  },
  'pay.withholdingSet': ({ from, to }: Record<'from' | 'to', Withholding>): string =>
    `Changed “${withholdingSentence(from)}” to “${withholdingSentence(to)}”.`,
};
