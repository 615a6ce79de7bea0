// What is stored is each rate as it was agreed, and the instructor's time away. The days that a rate pays on follow from those.
import { addDays } from '../calendar';
import type { Day } from '../calendar';
import { extended } from '../extended';
import type { PayRuleTerms } from '../settlement/payRule';
import { stackBands } from './bands';
import type { BandedRule } from './bands';
import { endFor, includesDay, startFor } from './spans';
import type { Days } from './spans';

/** It holds from `terms.startsOn` until the next rate starts. After a `terms.endsOn`, it gives way to the one that it interrupted. */
export interface Rate extends BandedRule {
  /** One for each band. */
  ids: string[];
  /** For a rate dated in a locked month: the first day that was still open. Back pay covers the days before it. */
  paidFrom?: Day;
}

/** A rule with its changes. */
export interface Timeline {
  id: string;
  /** In the order they were entered. Of two that start on one day, the later holds. */
  rates: Rate[];
  /** After each of these days the rule pays nothing, until a later rate starts it again. */
  ends: Day[];
}

export interface Absence {
  lastDay: Day;
  backOn: Day;
}

export interface Employment {
  lastDay: Day | null;
  absences: readonly Absence[];
}

export interface PayPlan extends Employment {
  timelines: readonly Timeline[];
}

/** Statements count the days as `paid`. As `agreed`, a rate with back pay also has its locked days. */
export type Reckoning = 'paid' | 'agreed';

export interface Period extends Days {
  rate: Rate;
}

export interface DatedRule extends PayRuleTerms {
  id: string;
}

export const firstPaidDay = (rate: Rate): Day => rate.paidFrom ?? rate.terms.startsOn;

export const firstDayOfRule = ({ rates }: Timeline): Day | undefined =>
  rates.map(({ terms }) => terms.startsOn).sort()[0];

/** A rate that judges a whole month keeps the months of leaving and of coming back. */
function isAway({ terms: { kind } }: Rate, { lastDay, absences }: Employment, day: Day): boolean {
  if (lastDay !== null && day > endFor(kind, lastDay)) return true;
  return absences.some((away) => day > endFor(kind, away.lastDay) && day < startFor(kind, away.backOn));
}

/** Cuts time at `turns`, and joins the neighbours for which `valueOn` gives the same. Days with no value are left out. */
export function stretchesOf<Value>(
  turns: readonly Day[],
  valueOn: (day: Day) => Value | undefined,
  isSame: (a: Value, b: Value) => boolean = Object.is,
): (Days & { value: Value })[] {
  const stretches: (Days & { value: Value })[] = [];
  let running: (Days & { value: Value }) | undefined;
  for (const day of [...new Set(turns)].sort()) {
    const value = valueOn(day);
    if (running && value !== undefined && isSame(running.value, value)) continue;
    if (running) running.endsOn = addDays(day, -1);
    running = value === undefined ? undefined : { startsOn: day, value };
    if (running) stretches.push(running);
  }
  return stretches;
}

export const turnsOf = ({ startsOn, endsOn }: Days): Day[] =>
  endsOn ? [startsOn, addDays(endsOn, 1)] : [startsOn];

function turnsAway({ rates }: Timeline, { lastDay, absences }: Employment): Day[] {
  return [...new Set(rates.map(({ terms }) => terms.kind))].flatMap((kind) => [
    ...(lastDay ? [addDays(endFor(kind, lastDay), 1)] : []),
    ...absences.flatMap((away) => [addDays(endFor(kind, away.lastDay), 1), startFor(kind, away.backOn)]),
  ]);
}

/** The days of each rate, in order. No two periods share a day. */
export function periodsOf(timeline: Timeline, employment: Employment, reckoning: Reckoning): Period[] {
  const { rates, ends } = timeline;
  const latestFirst = [...rates].sort((a, b) => a.terms.startsOn.localeCompare(b.terms.startsOn)).reverse();

  function rateOn(day: Day): Rate | undefined {
    const rate = latestFirst.find(
      (each) => includesDay(each.terms, day) && (reckoning === 'agreed' || firstPaidDay(each) <= day),
    );
    if (!rate || ends.some((end) => rate.terms.startsOn <= end && end < day)) return undefined;
    return isAway(rate, employment, day) ? undefined : rate;
  }

  const turns = [
    ...rates.flatMap((rate) => [...turnsOf(rate.terms), firstPaidDay(rate)]),
    ...ends.map((end) => addDays(end, 1)),
    ...turnsAway(timeline, employment),
  ];
  return stretchesOf(turns, rateOn).map(({ value, ...days }) => extended(days, { rate: value }));
}

/** A rate that pays again after a break adds the number of the period to its id, since each period gives a line. */
const PERIOD_MARK = '_';

export const rateIdOf = (ruleId: string): string => ruleId.split(PERIOD_MARK)[0] ?? ruleId;

export function rulesOfTimeline(
  timeline: Timeline,
  employment: Employment,
  reckoning: Reckoning,
): DatedRule[] {
  const counts = new Map<Rate, number>();
  return periodsOf(timeline, employment, reckoning).flatMap(({ rate, startsOn, endsOn }) => {
    const count = (counts.get(rate) ?? 0) + 1;
    counts.set(rate, count);
    const suffix = count > 1 ? `${PERIOD_MARK}${count}` : '';
    return stackBands(rate).map((terms, band) =>
      extended(terms, { id: `${rate.ids[band]}${suffix}`, startsOn, endsOn }),
    );
  });
}

/** What the calculation takes: a rule for each band of each period, oldest rate first. */
export const rulesOf = (plan: PayPlan, reckoning: Reckoning = 'paid'): DatedRule[] =>
  plan.timelines
    .flatMap((timeline) => rulesOfTimeline(timeline, plan, reckoning))
    .sort((a, b) => (a.id < b.id ? -1 : 1));

/** The rules that would start after the last day. They come back if it is moved past them, or cleared. */
export const rulesOnHold = ({ lastDay, ...plan }: PayPlan): DatedRule[] =>
  lastDay ? rulesOf({ ...plan, lastDay: null }).filter(({ startsOn }) => startsOn > lastDay) : [];
