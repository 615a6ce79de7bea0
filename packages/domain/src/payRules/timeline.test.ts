import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, addMonths, daysFrom, firstDayOf, lastDayOf, monthOf } from '../calendar';
import { Refusal } from '../refusal';
import { isInForce, payRuleProblems } from '../settlement/payRule';
import { applyEdit } from './edits';
import { applyLastDay } from './lastDay';
import { rulesOf } from './timeline';

const DAYS = daysFrom('2027-01-01', '2027-07-10');
const NEVER = '9999';

/**
 * What an owner means, worked out for one day at a time by going through what they did. It shares no code with the
 * timeline. Each rate has an amount of its own, which names it.
 */
class Intent {
  rates = [{ amount: 1, from: DAYS[0], until: NEVER, paidFrom: DAYS[0] }];
  end = NEVER;
  lastDay = null;
  away = [];

  constructor(readonly wholeMonths) {}

  copy() {
    return Object.assign(new Intent(this.wholeMonths), structuredClone({ ...this }));
  }

  worksOn(day) {
    const [first, last] = this.wholeMonths ? [firstDayOf(monthOf(day)), lastDayOf(monthOf(day))] : [day, day];
    if (this.lastDay && first > this.lastDay) return false;
    return !this.away.some(([lastDay, backOn]) => first > lastDay && last < backOn);
  }

  amountOn(day, reckoning) {
    let holder;
    for (const rate of this.rates) {
      const holds = rate.from <= day && day <= rate.until && (reckoning === 'agreed' || rate.paidFrom <= day);
      if (holds && (!holder || rate.from >= holder.from)) holder = rate;
    }
    return holder && day <= this.end && this.worksOn(day) ? [holder.amount] : [];
  }
}

const step = fc.record({
  type: fc.constantFrom(
    ...['change', 'change', 'brief', 'brief', 'correct', 'remove', 'moveLastDay', 'end', 'runOn'],
    ...['leave', 'stay', 'return', 'return', 'lock'],
  ),
  offset: fc.noBias(fc.nat(170)),
  length: fc.noBias(fc.nat(45)),
  pick: fc.nat(20),
  backPay: fc.boolean(),
});

it.each(['perGroupClass', 'perMember'])(
  'any run of edits, leavings and locks pays %s at the intended rate',
  (kind) => {
    const wholeMonths = kind === 'perMember';
    const outcomes = new Set();
    const property = fc.property(fc.array(step, { maxLength: 16, size: 'max' }), (steps) => {
      let made = 0;
      const lock = { lockedThrough: null, newId: () => `id${made++}` };
      const rule = (amount, startsOn, endsOn?) => [{ kind, amount, startsOn, endsOn }];
      const empty = { timelines: [], lastDay: null, absences: [] };
      let plan = applyEdit(empty, { type: 'add', rules: rule(1, DAYS[0]) }, lock);
      let intent = new Intent(wholeMonths);

      for (const [position, { type, offset, length, pick, backPay }] of steps.entries()) {
        const [day, amount] = [DAYS[offset], position + 2];
        const from = wholeMonths ? firstDayOf(monthOf(day)) : day;
        const toEnd = (last) => (wholeMonths ? lastDayOf(monthOf(last)) : last);
        const until = toEnd(addDays(day, length));
        const firstOpen = lock.lockedThrough ? firstDayOf(addMonths(lock.lockedThrough, 1)) : DAYS[0];
        const { rates } = plan.timelines[0];
        const { ids: ruleIds, terms } = rates[pick % rates.length];
        const wanted = intent.copy();
        const named = wanted.rates.find((rate) => rate.amount === terms.amount);
        const isFirst = !wanted.rates.some(
          (rate) =>
            rate !== named && rate.from <= named.from && rate.until === NEVER && rate.paidFrom === DAYS[0],
        );
        const edit = (body) => () => applyEdit(plan, { ruleIds, backPay, ...body }, lock);
        const leave = (leaving) => () => applyLastDay(plan, leaving, lock);
        const enter = (last) => {
          const paidFrom = from < firstOpen ? firstOpen : from;
          // One that is entered again for the same days takes the place of the first.
          wanted.rates = wanted.rates.filter(
            (old) => old.from !== from || old.until > last || old.paidFrom < paidFrom,
          );
          wanted.rates.push({ amount, from, until: last, paidFrom });
          return (from >= firstOpen || backPay) && from <= (intent.lastDay ?? NEVER);
        };
        let act;
        let allowed = true;

        if (type === 'lock') {
          if (firstOpen < '2027-05') lock.lockedThrough = monthOf(firstOpen);
          continue;
        } else if (type === 'change' || type === 'brief') {
          if (from > intent.end) continue;
          allowed = enter(type === 'brief' ? until : NEVER);
          act = edit({ type: 'change', rules: rule(amount, from, type === 'brief' ? until : undefined) });
        } else if (type === 'correct' || type === 'remove') {
          if (isFirst || (type === 'correct' && from > intent.end)) continue;
          wanted.rates = wanted.rates.filter((rate) => rate !== named);
          if (type === 'correct') allowed = enter(NEVER);
          act = edit(type === 'correct' ? { type, rules: rule(amount, from) } : { type });
        } else if (type === 'moveLastDay') {
          if (named.until === NEVER) continue;
          named.until = toEnd(addDays(named.from, length));
          act = edit({ type: 'end', endsOn: named.until });
        } else if (type === 'end' || type === 'runOn') {
          if (named.until !== NEVER) continue;
          const endsOn = type === 'end' ? until : undefined;
          allowed = (endsOn ?? NEVER) >= named.from;
          wanted.end = endsOn ?? NEVER;
          wanted.rates = wanted.rates.filter((rate) => rate.from <= wanted.end);
          act = edit({ type: 'end', endsOn });
        } else if (type === 'return') {
          if (!intent.lastDay) continue;
          const backOn = addDays(intent.lastDay, length);
          allowed = length > 0 && backOn >= firstOpen;
          wanted.away = [
            ...wanted.away.filter(([lastDay]) => lastDay !== intent.lastDay),
            [intent.lastDay, backOn],
          ];
          wanted.lastDay = null;
          act = leave({ lastDay: null, backOn });
        } else {
          wanted.lastDay = type === 'leave' ? day : null;
          act = leave({ lastDay: wanted.lastDay });
        }

        const keeps = (reckoning) =>
          DAYS.every(
            (each) =>
              each >= firstOpen ||
              `${intent.amountOn(each, reckoning)}` === `${wanted.amountOn(each, reckoning)}`,
          );
        const asksBackPay = backPay && !['leave', 'stay', 'return'].includes(type);
        allowed &&= keeps('paid') && (asksBackPay || keeps('agreed'));
        outcomes.add(`${type} ${allowed}`);
        if (!allowed) {
          expect(act).toThrow(Refusal);
          continue;
        }
        const lockedLines = () =>
          rulesOf(plan)
            .filter(({ startsOn }) => startsOn < firstOpen)
            .map(({ id, startsOn }) => [id, startsOn]);
        const before = lockedLines();
        [plan, intent] = [act(), wanted];
        expect(lockedLines()).toEqual(before);
        for (const reckoning of ['paid', 'agreed'] as const) {
          const rules = rulesOf(plan, reckoning);
          const paid = DAYS.map((each) =>
            rules.filter((one) => isInForce(one, each)).map((one) => one.amount),
          );
          expect(paid.join('|')).toBe(DAYS.map((each) => intent.amountOn(each, reckoning)).join('|'));
          expect(rules.flatMap((one) => payRuleProblems(one))).toEqual([]);
          expect(new Set(rules.map(({ id }) => id)).size).toBe(rules.length);
        }
      }
    });
    fc.assert(property, { seed: 13, numRuns: 200 });
    const countOf = (outcome) => [...outcomes].filter((each) => each.endsWith(outcome)).length;
    expect(countOf('true')).toBe(10);
    expect(countOf('false')).toBeGreaterThan(6);
  },
  30_000,
);
