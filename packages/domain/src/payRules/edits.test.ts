import { describe, expect, it } from 'vitest';
import { isInForce } from '../settlement/payRule';
import { applyEdit } from './edits';
import { applyLastDay } from './lastDay';
import { rulesToPreview, tryEdit } from './preview';
import { copyRules, currentRules } from './templates';
import { rulesOf, rulesOnHold } from './timeline';

let made = 100;
const open = { lockedThrough: null, newId: () => `id${made++}` };
const lockedThrough = (month) => ({ ...open, lockedThrough: month });
const refusal = (code, field?) => expect.objectContaining({ code, extras: { field } });

const rate = (amount, startsOn, endsOn?, more = {}) => ({
  kind: 'perGroupClass',
  amount,
  startsOn,
  endsOn,
  ...more,
});
const perMember = (amount, startsOn, endsOn?) => rate(amount, startsOn, endsOn, { kind: 'perMember' });
const planOf = (...rules) =>
  applyEdit({ timelines: [], lastDay: null, absences: [] }, { type: 'add', rules }, open);
const idsOf = (plan, amounts) =>
  [amounts].flat().map((amount) => rulesOf(plan, 'agreed').find((rule) => rule.amount === amount).id);

/** Edits the rules with these amounts. */
const edit = (plan, type, amounts, rest = {}, lock = open) =>
  applyEdit(plan, { type, ruleIds: idsOf(plan, amounts), ...rest }, lock);
const change = (plan, amounts, ...rules) => edit(plan, 'change', amounts, { rules });

const days = (plan, reckoning?) =>
  rulesOf(plan, reckoning)
    .sort((a, b) => a.startsOn.localeCompare(b.startsOn))
    .map(({ amount, startsOn, endsOn = '' }) => `${amount} ${startsOn.slice(5)}..${endsOn.slice(5)}`);

const january = planOf(rate(20, '2027-01-01'));
const raised = change(january, 20, rate(25, '2027-02-15'));

describe('one rate a day', () => {
  it('holds when the old rate’s end is cleared', () => {
    expect(days(edit(raised, 'end', 20))).toEqual(['20 01-01..02-14', '25 02-15..']);
  });

  it('gives the old rate back after a change with a last day, under an id that stays', () => {
    const week = change(january, 20, rate(50, '2027-01-11', '2027-01-17'));
    expect(days(week)).toEqual(['20 01-01..01-10', '50 01-11..01-17', '20 01-18..']);
    const later = change(week, 20, rate(25, '2027-03-01'));
    expect(
      rulesOf(later)
        .slice(0, 3)
        .map(({ id }) => id),
    ).toEqual(rulesOf(week).map(({ id }) => id));
    expect(days(edit(week, 'end', 50))).toEqual(['20 01-01..01-10', '50 01-11..']);
  });

  it('holds when an earlier rate is changed from after a raise', () => {
    expect(days(change(raised, 20, rate(30, '2027-03-01')))).toEqual([
      '20 01-01..02-14',
      '25 02-15..02-28',
      '30 03-01..',
    ]);
  });

  it('holds when a rule that ended is started again, and its end then cleared', () => {
    const again = change(planOf(rate(20, '2027-01-01', '2027-01-31')), 20, rate(25, '2027-03-01'));
    expect(days(again)).toEqual(['20 01-01..01-31', '25 03-01..']);
    expect(days(edit(again, 'remove', 25))).toEqual(['20 01-01..01-31']);
    expect(days(edit(again, 'end', 20))).toEqual(['20 01-01..02-28', '25 03-01..']);
    expect(days(edit(again, 'end', 20, { endsOn: '2027-01-20' }))).toEqual(['20 01-01..01-20', '25 03-01..']);
  });
});

describe('an edit', () => {
  it('ends the whole rule, with the changes still to come, or deletes it, by the timeline’s id', () => {
    const whole = (body) => applyEdit(raised, { ruleIds: [raised.timelines[0].id], ...body }, open);
    expect(days(whole({ type: 'end', endsOn: '2027-01-31' }))).toEqual(['20 01-01..01-31']);
    expect(days(whole({ type: 'end', endsOn: '2027-02-28' }))).toEqual([
      '20 01-01..02-14',
      '25 02-15..02-28',
    ]);
    expect(() => whole({ type: 'end', endsOn: '2026-12-31' })).toThrow(refusal('datesReversed', 'endsOn'));
    expect(whole({ type: 'remove' }).timelines).toEqual([]);
  });

  it('that corrects a rate and sends back the last day shown leaves the raise after it', () => {
    const corrected = edit(raised, 'correct', 20, { rules: [rate(21, '2027-01-04', '2027-02-14')] });
    expect(days(corrected)).toEqual(['21 01-04..02-14', '25 02-15..']);
    expect(days(edit(corrected, 'remove', 25))).toEqual(['21 01-04..']);
  });

  it('that corrects a rule’s only rate sets and clears the rule’s end', () => {
    const ending = edit(january, 'correct', 20, { rules: [rate(21, '2027-01-01', '2027-01-31')] });
    expect(ending.timelines[0].ends).toEqual(['2027-01-31']);
    expect(days(edit(ending, 'correct', 21, { rules: [rate(22, '2027-01-01')] }))).toEqual(['22 01-01..']);
  });

  it('is refused before the rule starts, for a rule that is gone, and mid-month for a whole-month rate', () => {
    const field = 'rules.0.startsOn';
    expect(() => change(january, 20, rate(25, '2026-12-31'))).toThrow(refusal('changeBeforeStart', field));
    expect(() => applyEdit(january, { type: 'remove', ruleIds: ['gone'] }, open)).toThrow(
      refusal('notFound'),
    );
    const monthly = planOf(perMember(1, '2027-01-01'));
    for (const rule of [rate(25, '2027-02-15'), rate(25, '2027-02-01', '2027-02-10')]) {
      expect(() => change(monthly, 1, rule)).toThrow(refusal('wholeMonthRule', field));
    }
  });

  it('dated in a locked month needs back pay, and is then paid from the first open day', () => {
    const backDated = (backPay) =>
      edit(january, 'change', 20, { backPay, rules: [rate(25, '2027-01-16')] }, lockedThrough('2027-02'));
    expect(() => backDated(false)).toThrow(refusal('monthLocked', 'rules.0.startsOn'));
    expect(days(backDated(true))).toEqual(['20 01-01..02-28', '25 03-01..']);
    expect(days(backDated(true), 'agreed')).toEqual(['20 01-01..01-15', '25 01-16..']);
  });
});

describe('bands', () => {
  const banded = planOf(rate(20, '2027-01-01'), rate(5, '2027-01-01', undefined, { minHeads: 6 }));

  it('are stored as one rate, and change together', () => {
    expect(banded.timelines).toMatchObject([
      { rates: [{ measure: 'heads', higherBands: [{ from: 6, rate: 25 }] }] },
    ]);
    expect(days(change(banded, [20, 5], rate(30, '2027-02-01')))).toEqual([
      '20 01-01..01-31',
      '5 01-01..01-31',
      '30 02-01..',
    ]);
  });

  it('that an edit does not name go on', () => {
    expect(days(change(banded, 20, rate(22, '2027-02-01'))).slice(2)).toEqual(['22 02-01..', '5 02-01..']);
    expect(days(edit(banded, 'remove', 5))).toEqual(['20 01-01..']);
    expect(days(edit(banded, 'end', 5, { endsOn: '2027-01-31' })).slice(2)).toEqual(['20 02-01..']);
  });
});

describe('a last day', () => {
  const plan = applyEdit(raised, { type: 'add', rules: [perMember(1, '2027-01-01')] }, open);
  const left = applyLastDay(plan, { lastDay: '2027-01-10' }, open);

  it('ends rules on it, whole-month ones with its month, and puts later ones on hold', () => {
    expect(days(left)).toEqual(['20 01-01..01-10', '1 01-01..01-31']);
    expect(rulesOnHold(left)).toMatchObject([{ amount: 25 }]);
    expect(() => applyEdit(left, { type: 'add', rules: [rate(1, '2027-01-11')] }, open)).toThrow(
      refusal('afterLastDay', 'rules.0.startsOn'),
    );
  });

  it('is taken back across a locked month only with a day of return', () => {
    const lock = lockedThrough('2027-02');
    expect(() => applyLastDay(left, { lastDay: null }, lock)).toThrow(refusal('returnDayNeeded', 'lastDay'));
    expect(days(applyLastDay(left, { lastDay: null, backOn: '2027-03-05' }, lock)).slice(2)).toEqual([
      '1 03-01..',
      '25 03-05..',
    ]);
  });

  it('leaves a copy the rules that the leaver last had', () => {
    const copied = copyRules(currentRules({ ...left, rules: rulesOf(left) }, '2027-04-01'), '2027-04-15');
    expect(copied.map(({ amount, startsOn }) => [amount, startsOn])).toEqual([
      [20, '2027-04-15'],
      [1, '2027-04-01'],
    ]);
  });
});

describe('a preview', () => {
  const trialOf = (type, amount, rest = {}) =>
    tryEdit(raised, { type, ruleIds: idsOf(raised, amount), ...rest }, open);
  const inMonth = (trial, month) => {
    const { rules, asIf } = rulesToPreview(trial, month);
    return [
      asIf,
      ...rules.filter((rule) => isInForce(rule, `${month}-01`, `${month}-28`)).map(({ amount }) => amount),
    ];
  };

  it('names the first month that changes, and the change from each date', () => {
    const trial = trialOf('end', 20, { endsOn: '2027-01-31' });
    expect(trial.firstMonth).toBe('2027-02');
    expect(trial.changes).toMatchObject([
      { startsOn: '2027-02-01', endsOn: '2027-02-14', before: { terms: { amount: 20 } }, after: undefined },
      { startsOn: '2027-02-15', before: { terms: { amount: 25 } }, after: undefined },
    ]);
    expect(trialOf('end', 20)).toMatchObject({ changes: [], firstMonth: undefined });
  });

  it('tries an earlier month as if the change had come before it', () => {
    const trial = trialOf('change', 25, { rules: [rate(30, '2027-03-16')] });
    expect(inMonth(trial, '2027-03')).toEqual([false, 25, 30]);
    expect(inMonth(trial, '2027-01')).toEqual([true, 30]);
    expect(inMonth(trialOf('remove', 25), '2027-01')).toEqual([true, 20]);
  });
});
