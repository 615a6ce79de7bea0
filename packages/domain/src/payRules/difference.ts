import type { Day } from '../calendar';
import { isLocked } from '../openMonth';
import type { LockState } from '../openMonth';
import { ruleTermsOf } from './bands';
import type { BandedRule } from './bands';
import { includesDay } from './spans';
import type { Days } from './spans';
import { periodsOf, stretchesOf, turnsOf } from './timeline';
import type { PayPlan, Period, Reckoning } from './timeline';

/** On these days a rule paid `before`, and now pays `after`. Without one, it pays nothing. */
export interface RateChange extends Days {
  timelineId: string;
  before?: BandedRule;
  after?: BandedRule;
}

/** Equal for two rates that pay the same, whatever their days. */
const payOf = (rate: BandedRule | undefined): string =>
  JSON.stringify(
    rate && [{ ...ruleTermsOf(rate.terms), startsOn: '', endsOn: '' }, rate.higherBands, rate.measure],
  );

function rateOn(periods: readonly Period[], day: Day): BandedRule | undefined {
  const rate = periods.find((period) => includesDay(period, day))?.rate;
  return rate && { terms: rate.terms, measure: rate.measure, higherBands: rate.higherBands };
}

/** Every stretch of days on which the two plans pay differently, earliest first. */
export function changesBetween(was: PayPlan, is: PayPlan, reckoning: Reckoning): RateChange[] {
  const ids = new Set([...was.timelines, ...is.timelines].map(({ id }) => id));
  const isSameEmployment = was.lastDay === is.lastDay && was.absences === is.absences;
  const changes = [...ids].flatMap((timelineId) => {
    const [earlier, later] = [was, is].map(({ timelines }) => timelines.find(({ id }) => id === timelineId));
    // An edit hands on the timelines that it leaves alone.
    if (earlier === later && isSameEmployment) return [];
    const old = earlier ? periodsOf(earlier, was, reckoning) : [];
    const now = later ? periodsOf(later, is, reckoning) : [];
    return stretchesOf(
      [...old, ...now].flatMap(turnsOf),
      (day) => {
        const [before, after] = [rateOn(old, day), rateOn(now, day)];
        return payOf(before) === payOf(after) ? undefined : { before, after };
      },
      (a, b) => payOf(a.before) === payOf(b.before) && payOf(a.after) === payOf(b.after),
    ).map(({ value, ...days }) => ({ timelineId, ...days, ...value }));
  });
  return changes.sort((a, b) => a.startsOn.localeCompare(b.startsOn));
}

export const firstLockedChange = (
  was: PayPlan,
  is: PayPlan,
  reckoning: Reckoning,
  lock: LockState,
): RateChange | undefined =>
  changesBetween(was, is, reckoning).find(({ startsOn }) => isLocked(lock, startsOn));
