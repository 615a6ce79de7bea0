import type { pay as en } from '../../en/activity/pay';
import { payRules, rulePeriod } from '../payRules';

export const pay: typeof en = {
  'pay.ratesChanged': ({ changes, currency }, formats) =>
    changes
      .map(({ before, after, ...days }) => {
        const [was, is] = [before, after].map((rate) => rate && `“${payRules.rateSentence(rate, currency)}”`);
        const period = rulePeriod(days, formats);
        if (was && is) return `${period} ${was} 규칙을 ${is} 규칙으로 변경했습니다.`;
        return is ? `${period} ${is} 규칙을 추가했습니다.` : `${period} ${was} 규칙을 중단했습니다.`;
      })
      .join(' '),
  'pay.lastDaySet': ({ lastDay, backOn }, formats) => {
    if (lastDay) return `마지막 근무일을 ${formats.date(lastDay)}로 정했습니다.`;
    return backOn ? `${formats.date(backOn)}에 복귀했습니다.` : '마지막 근무일을 지웠습니다.';
  },
  'pay.withholdingSet': ({ from, to }) =>
    `“${payRules.withholdingSentence(from)}”에서 “${payRules.withholdingSentence(to)}” 방식으로 변경했습니다.`,
};
