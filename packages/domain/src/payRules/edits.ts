// Every way to change an instructor's rules. The server saves the result, and the editor previews it.
import { addDays, monthOf } from '../calendar';
import type { Day } from '../calendar';
import { assertMonthOpen, isLocked } from '../openMonth';
import type { LockState } from '../openMonth';
import { conflict, found, invalid } from '../refusal';
import { assertValidPayRule } from '../settlement/payRule';
import type { PayRuleTerms } from '../settlement/payRule';
import { readBands, ruleTermsOf, stackBands } from './bands';
import { firstLockedChange } from './difference';
import { endFor, firstStart, startFor } from './spans';
import { defaultStart } from './templates';
import { firstDayOfRule, periodsOf, rateIdOf, rulesOfTimeline } from './timeline';
import type { PayPlan, Rate, Timeline } from './timeline';
import {
  assertNotBeforeRule,
  endAfter,
  endRule,
  moveEnd,
  opensRule,
  withLastDay,
  withoutIdleEnds,
  withoutRate,
  withRate,
} from './timelineSteps';

const MAX_RULES = 1000;

/** `ruleIds` name rates, by the rules derived from them, or whole timelines. `rules` that are bands of one table become one rate. */
export type RuleEdit = {
  /** Lets a rate be dated in a locked month. */
  backPay?: boolean;
} & (
  | { type: 'add'; rules: PayRuleTerms[] }
  /** A new rate in the same timeline, from its first day. */
  | { type: 'change'; ruleIds: string[]; rules: PayRuleTerms[] }
  /** Puts `rules` in the rate's place, as if it had never been. */
  | { type: 'correct'; ruleIds: string[]; rules: PayRuleTerms[] }
  /** Moves the last day of a change that has one, and otherwise the rule's end. With no `endsOn`, clears it. */
  | { type: 'end'; ruleIds: string[]; endsOn?: Day }
  | { type: 'remove'; ruleIds: string[] }
);

export interface EditContext extends LockState {
  newId: () => string;
}

interface Target {
  timeline: Timeline;
  /** Missing where the whole timeline is named. */
  rate?: Rate;
  /** The last day that the named rule was shown with. */
  shownEnd?: Day;
  /** The rate's bands that the edit does not name, which stay as they are. */
  spared: PayRuleTerms[];
}

function targetsOf(plan: PayPlan, ruleIds: readonly string[]): Target[] {
  const named = new Set(ruleIds.map(rateIdOf));
  const targets = plan.timelines.flatMap((timeline): Target[] => {
    if (named.has(timeline.id)) return [{ timeline, spared: [] }];
    const rates = timeline.rates.filter(({ ids }) => ids.some((id) => named.has(id)));
    return rates.map((rate) => ({
      timeline,
      rate,
      shownEnd: rulesOfTimeline(timeline, plan, 'paid').find(
        ({ id }) => ruleIds.includes(id) && rate.ids.includes(rateIdOf(id)),
      )?.endsOn,
      spared: stackBands(rate).filter((_, band) => !named.has(rate.ids[band] ?? '')),
    }));
  });
  const known = targets.flatMap(({ timeline, rate }) => [
    timeline.id,
    ...(rate ? [rate] : timeline.rates).flatMap(({ ids }) => ids),
  ]);
  for (const id of named) found(known.includes(id) || undefined, 'pay rule');
  return targets;
}

function admit(rules: readonly PayRuleTerms[], edit: RuleEdit, { lastDay }: PayPlan, lock: LockState): void {
  rules.forEach((rule, index) => {
    const field = `rules.${index}.startsOn`;
    assertValidPayRule(rule, `rules.${index}`);
    if (!edit.backPay && isLocked(lock, rule.startsOn)) {
      throw conflict({ code: 'monthLocked.rate', month: monthOf(rule.startsOn) }, field);
    }
    if (lastDay && rule.startsOn > lastDay) throw conflict({ code: 'afterLastDay', day: lastDay }, field);
  });
}

const ratesOf = (rules: readonly PayRuleTerms[], context: EditContext): Rate[] =>
  readBands(rules.map(ruleTermsOf)).map(({ rules: bands, ...banded }) => {
    const { startsOn } = banded.terms;
    const paidFrom = isLocked(context, startsOn) ? defaultStart(context, startsOn) : undefined;
    return { ...banded, ids: bands.map(() => context.newId()), paidFrom };
  });

/** A first rate has nothing to give way to, so its last day is the rule's end. */
const timelineOf = (rate: Rate, { newId }: EditContext): Timeline => ({
  id: newId(),
  rates: [withLastDay(rate, undefined)],
  ends: rate.terms.endsOn ? [rate.terms.endsOn] : [],
});

function corrected(timeline: Timeline, old: Rate, shownEnd: Day | undefined, rate: Rate): Timeline {
  const { startsOn, endsOn } = rate.terms;
  const others = withoutRate(timeline, old);
  if (firstDayOfRule(timeline) !== old.terms.startsOn) assertNotBeforeRule(others, startsOn);
  // A last day that was only sent back as it was shown is no decision.
  if (endsOn !== undefined && endsOn === shownEnd)
    return withRate(others, withLastDay(rate, old.terms.endsOn));
  if (old.terms.endsOn !== undefined || !opensRule(timeline, old)) return withRate(others, rate);
  const end = endAfter(timeline, old.terms.startsOn);
  const isAlone = !others.rates.some(({ terms }) => endAfter(timeline, terms.startsOn) === end);
  const replaced = withRate(others, withLastDay(rate, undefined));
  return endsOn || isAlone ? moveEnd(replaced, end, endsOn) : replaced;
}

function ended(timeline: Timeline, rate: Rate | undefined, endsOn: Day | undefined): Timeline {
  const [judged = timeline.rates[0]] = rate
    ? [rate]
    : timeline.rates.filter(({ terms }) => terms.startsOn <= (endsOn ?? '')).slice(-1);
  if (judged) assertValidPayRule({ ...judged.terms, endsOn });
  if (!rate) return endRule(timeline, endsOn);
  if (rate.terms.endsOn === undefined)
    return moveEnd(timeline, endAfter(timeline, rate.terms.startsOn), endsOn);
  return {
    ...timeline,
    rates: timeline.rates.map((each) => (each === rate ? withLastDay(rate, endsOn) : each)),
  };
}

/** A change or a correction. Each named rule takes one new rate, of its own kind if there is one. Rates left over start new rules. */
function replaced(
  timelines: Map<string, Timeline>,
  targets: readonly Target[],
  { type, rules }: Extract<RuleEdit, { type: 'change' | 'correct' }>,
  context: EditContext,
): Rate[] {
  const days = { startsOn: firstStart(rules), endsOn: rules[0]?.endsOn };
  const spared = targets.flatMap((target) => target.spared).map((band) => ({ ...band, ...days }));
  const left = ratesOf([...rules, ...spared], context);
  const takeFor = (kind?: string): Rate | undefined =>
    left.splice(
      Math.max(
        0,
        left.findIndex(({ terms }) => terms.kind === kind),
      ),
      1,
    )[0];
  const served = new Set<string>();
  for (const {
    timeline: { id },
    rate: old,
    shownEnd,
  } of targets) {
    const timeline = found(timelines.get(id), 'pay rule');
    if (type === 'change' && served.has(id)) continue;
    served.add(id);
    const rate = takeFor(old?.terms.kind);
    if (type === 'change') {
      assertNotBeforeRule(timeline, rate?.terms.startsOn ?? days.startsOn);
      timelines.set(id, rate ? withRate(timeline, rate) : endRule(timeline, addDays(days.startsOn, -1)));
    } else if (!old) {
      timelines.set(id, rate ? { ...timelineOf(rate, context), id } : { ...timeline, rates: [] });
    } else {
      timelines.set(id, rate ? corrected(timeline, old, shownEnd, rate) : withoutRate(timeline, old));
    }
  }
  return left;
}

/** An end or a deletion. */
function stopped(
  timeline: Timeline,
  { rate, spared }: Target,
  edit: Extract<RuleEdit, { type: 'end' | 'remove' }>,
  context: EditContext,
): Timeline {
  if (edit.type === 'remove') {
    if (!rate) return { ...timeline, rates: [] };
    return ratesOf(spared, context).reduce(withRate, withoutRate(timeline, rate));
  }
  const { endsOn } = edit;
  if (!rate || spared.length === 0 || !endsOn) return ended(timeline, rate, endsOn);
  // Ending some of the bands is a change to the others.
  assertValidPayRule({ ...rate.terms, endsOn });
  const rest = spared.map((band) => ({ ...band, startsOn: addDays(endsOn, 1) }));
  assertMonthOpen(context, addDays(endsOn, 1), 'endsOn');
  return ratesOf(rest, context).reduce(withRate, timeline);
}

function assertWholeMonths(timeline: Timeline, field: string | undefined): void {
  for (const reckoning of ['agreed', 'paid'] as const) {
    for (const { rate, startsOn, endsOn } of periodsOf(
      timeline,
      { lastDay: null, absences: [] },
      reckoning,
    )) {
      const { kind } = rate.terms;
      if (startsOn !== startFor(kind, startsOn) || (endsOn && endsOn !== endFor(kind, endsOn))) {
        throw invalid('wholeMonthRule', field);
      }
    }
  }
}

const FIELD_OF_DAY = {
  add: 'rules.0.startsOn',
  change: 'rules.0.startsOn',
  correct: undefined,
  end: 'endsOn',
  remove: undefined,
};

function assertLockedDaysStay(before: PayPlan, after: PayPlan, edit: RuleEdit, lock: LockState): void {
  const field = FIELD_OF_DAY[edit.type];
  const paid = firstLockedChange(before, after, 'paid', lock);
  if (paid) assertMonthOpen(lock, paid.startsOn, field);
  const agreed = !edit.backPay && firstLockedChange(before, after, 'agreed', lock);
  if (agreed) throw conflict({ code: 'monthLocked.rate', month: monthOf(agreed.startsOn) }, field);
}

const countRules = (timelines: readonly Timeline[]): number =>
  timelines.flatMap(({ rates }) => rates.flatMap(({ ids }) => ids)).length;

/** The plan after the edit. What a locked day paid never changes, and what was agreed for it only with `backPay`. */
export function applyEdit(plan: PayPlan, edit: RuleEdit, context: EditContext): PayPlan {
  const targets = edit.type === 'add' ? [] : targetsOf(plan, edit.ruleIds);
  if ('rules' in edit) admit(edit.rules, edit, plan, context);
  const edited = new Map(plan.timelines.map((timeline) => [timeline.id, timeline]));
  let newRates: Rate[] = [];
  if (edit.type === 'add') newRates = ratesOf(edit.rules, context);
  else if ('rules' in edit) newRates = replaced(edited, targets, edit, context);
  else {
    for (const target of targets) {
      const { id } = target.timeline;
      edited.set(id, stopped(found(edited.get(id), 'pay rule'), target, edit, context));
    }
  }
  for (const id of new Set(targets.map(({ timeline }) => timeline.id))) {
    const timeline = withoutIdleEnds(found(edited.get(id), 'pay rule'));
    assertWholeMonths(timeline, FIELD_OF_DAY[edit.type]);
    if (timeline.rates.length > 0) edited.set(id, timeline);
    else edited.delete(id);
  }
  const timelines = [...edited.values(), ...newRates.map((rate) => timelineOf(rate, context))];
  if (countRules(timelines) > Math.max(MAX_RULES, countRules(plan.timelines))) {
    throw conflict('tooManyRules.instructor');
  }
  const after = { ...plan, timelines };
  assertLockedDaysStay(plan, after, edit, context);
  return after;
}
