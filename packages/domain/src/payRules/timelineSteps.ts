// What can be done to one timeline. Nothing here knows of locks.
import type { Day } from '../calendar';
import { invalid } from '../refusal';
import { firstDayOfRule, firstPaidDay } from './timeline';
import type { Rate, Timeline } from './timeline';

const hides = (rate: Rate, older: Rate): boolean =>
  rate.terms.startsOn === older.terms.startsOn &&
  firstPaidDay(rate) <= firstPaidDay(older) &&
  (rate.terms.endsOn === undefined || (older.terms.endsOn ?? 'never') <= rate.terms.endsOn);

/** A rate that the new one hides for good is dropped. */
export const withRate = (timeline: Timeline, rate: Rate): Timeline => ({
  ...timeline,
  rates: [...timeline.rates.filter((older) => !hides(rate, older)), rate],
});

export const withoutRate = (timeline: Timeline, rate: Rate): Timeline => ({
  ...timeline,
  rates: timeline.rates.filter((other) => other !== rate),
});

export const withLastDay = (rate: Rate, endsOn: Day | undefined): Rate => ({
  ...rate,
  terms: { ...rate.terms, endsOn },
});

export function assertNotBeforeRule(timeline: Timeline, day: Day): void {
  const first = firstDayOfRule(timeline);
  if (first && day < first) throw invalid({ code: 'changeBeforeStart', day: first }, 'rules.0.startsOn');
}

/** The end that stops a rate which starts on `day`. */
export const endAfter = ({ ends }: Timeline, day: Day): Day | undefined =>
  ends.filter((end) => end >= day).sort()[0];

/** The day after which the rule never pays again, if it has been ended. */
export const finalEnd = (timeline: Timeline): Day | undefined =>
  endAfter(
    timeline,
    timeline.rates
      .map(({ terms }) => terms.startsOn)
      .sort()
      .at(-1) ?? '',
  );

/** Moves or clears an end, or with no `from` sets one. Changes that were to come before the old end go with it. */
export function moveEnd(timeline: Timeline, from: Day | undefined, to: Day | undefined): Timeline {
  const isCutOff = ({ terms: { startsOn } }: Rate): boolean =>
    !!to && startsOn > to && (!from || startsOn <= from);
  return {
    ...timeline,
    rates: timeline.rates.filter((rate) => !isCutOff(rate)),
    ends: [...timeline.ends.filter((end) => end !== from), ...(to ? [to] : [])],
  };
}

export const endRule = (timeline: Timeline, day: Day | undefined): Timeline =>
  moveEnd(timeline, finalEnd(timeline), day);

/** Whether the rule starts with this rate, or starts again with it, so that it interrupts no other. */
export function opensRule(timeline: Timeline, rate: Rate): boolean {
  const { startsOn } = rate.terms;
  const end = endAfter(timeline, startsOn);
  const earlier = timeline.rates.filter(
    (other, position) =>
      other.terms.startsOn < startsOn ||
      (other.terms.startsOn === startsOn && position < timeline.rates.indexOf(rate)),
  );
  return !earlier.some((other) => endAfter(timeline, other.terms.startsOn) === end);
}

/** An end that stops no rate is forgotten, or it would stop one entered later. */
export const withoutIdleEnds = (timeline: Timeline): Timeline => ({
  ...timeline,
  ends: [...new Set(timeline.rates.flatMap(({ terms }) => endAfter(timeline, terms.startsOn) ?? []))].sort(),
});
