// Version 0.1.0 could leave a rule with two rates on one day, or with none. The upgrade keeps that pay, and marks the rule.
import { addDays, firstDayOf, lastDayOf } from '../calendar';
import type { Day, Month } from '../calendar';
import type { PayRuleKind } from '../settlement/payRule';
import type { BandedRule } from './bands';
import { includesDay } from './spans';
import { periodsOf } from './timeline';
import type { PayPlan, Period, Timeline } from './timeline';

export interface UpgradeDoubts {
  /** Timelines that were one rule with this one, and paid on the same days. */
  twins: string[];
  /** Ends that came from a change with a last day, and not from ending the rule. */
  ends: Day[];
}

export interface DoubtedPlan extends PayPlan {
  instructorId: string;
  doubts: (UpgradeDoubts & { timelineId: string })[];
}

export interface DoubtInMonth {
  kind: 'twoRates' | 'noRate';
  instructorId: string;
  /** `day` is the month's first with two rates, or with none. */
  rule: { id: string; kind: PayRuleKind; day: Day };
}

const rateOn = (periods: readonly Period[], day: Day): BandedRule | undefined =>
  periods.find((period) => includesDay(period, day))?.rate;

/** Those that still hold in the month. Putting the rule right, in any way, ends a doubt. */
export function doubtsIn(plan: DoubtedPlan, month: Month): DoubtInMonth[] {
  const [first, last] = [firstDayOf(month), lastDayOf(month)];
  const periodsIn = (timeline?: Timeline): Period[] => (timeline ? periodsOf(timeline, plan, 'paid') : []);
  const byId = (wanted: string): Timeline | undefined => plan.timelines.find(({ id }) => id === wanted);

  return plan.doubts.flatMap(({ timelineId, twins, ends }) => {
    const timeline = byId(timelineId);
    const own = periodsIn(timeline);
    const ofTwins = twins.flatMap((id) => periodsIn(byId(id)));
    const ranOn = periodsIn(
      timeline && { ...timeline, ends: timeline.ends.filter((end) => !ends.includes(end)) },
    );
    const doubts = new Map<DoubtInMonth['kind'], DoubtInMonth>();
    for (let day = last; day >= first; day = addDays(day, -1)) {
      const paid = rateOn(own, day);
      const rate = paid ? rateOn(ofTwins, day) && paid : rateOn(ranOn, day);
      const kind = paid ? 'twoRates' : 'noRate';
      if (rate)
        doubts.set(kind, {
          kind,
          instructorId: plan.instructorId,
          rule: { id: timelineId, kind: rate.terms.kind, day },
        });
    }
    return [...doubts.values()];
  });
}
