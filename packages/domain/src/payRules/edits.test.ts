import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, daysFrom } from '../calendar';
import { Refusal } from '../refusal';
import { isInForce, payRuleProblems } from '../settlement/payRule';
import { ruleTerms } from '../settlement/testing/arbitraries';
import { ruleTermsOf } from './bands';
import { applyEdit } from './edits';
import type { RuleEdit } from './edits';
import type { EditableRule } from './spans';
import { applyLastDay, applyReturn } from './lastDay';
import { rulesToPreview } from './preview';
import { copyRules, currentRules } from './templates';

const perClass: EditableRule = { id: 'class', kind: 'perGroupClass', amount: 20_000, startsOn: '2026-07-01' };
const perMember: EditableRule = { id: 'member', kind: 'perMember', amount: 1_000, startsOn: '2026-07-01' };
const raised = (startsOn: string) => ({ ...ruleTermsOf(perClass), amount: 25_000, startsOn });
const limits = { lockedThrough: '2026-08', lastDay: null };
const spans = (rules: EditableRule[]) =>
  rules.map(({ amount, startsOn, endsOn }) => [amount, startsOn, endsOn]);
const refusal = (code: string, field?: string) => expect.objectContaining({ code, extras: { field } });

describe('changing from a date', () => {
  const change = (rules, startsOn) =>
    applyEdit(rules, { type: 'change', ruleIds: [rules[0].id], rules: [raised(startsOn)] }, limits);

  it('ends the rule the day before its successor', () => {
    expect(spans(change([perClass], '2026-09-16'))).toEqual([
      [20_000, '2026-07-01', '2026-09-15'],
      [25_000, '2026-09-16', undefined],
    ]);
  });

  it('replaces a rule that starts that day, and never lengthens one that has ended', () => {
    expect(spans(change([{ ...perClass, startsOn: '2026-09-16' }], '2026-09-16'))).toEqual([
      [25_000, '2026-09-16', undefined],
    ]);
    expect(change([{ ...perClass, endsOn: '2026-07-31' }], '2026-09-16')[0].endsOn).toBe('2026-07-31');
  });

  it('is refused in a locked month, before the rule starts, and mid-month for a whole-month rule', () => {
    expect(() => change([perClass], '2026-08-31')).toThrow(refusal('monthLocked', 'rules.0.startsOn'));
    expect(() => change([{ ...perClass, startsOn: '2026-10-01' }], '2026-09-16')).toThrow(
      refusal('changeBeforeStart', 'rules.0.startsOn'),
    );
    expect(() => change([perMember], '2026-09-16')).toThrow(refusal('wholeMonthRule', 'rules.0.startsOn'));
  });
});

describe('a raise', () => {
  const edited = (rules, edit, lastDay = null) =>
    applyEdit(rules, edit, { ...limits, lastDay }).map((rule) => ({ id: `${rule.amount}`, ...rule }));
  const change = (id, ...rules) => ({ type: 'change', ruleIds: [id], rules });
  const moveTo = (startsOn) => ({ type: 'correct', ruleIds: ['25000'], rules: [raised(startsOn)] });
  const remove = { type: 'remove', ruleIds: ['25000'] };
  const agreed = edited([perClass], change('class', raised('2026-10-01')));

  it('that is moved takes the old rate’s end with it, each time', () => {
    const postponed = edited(agreed, moveTo('2026-11-01'));
    expect(postponed[0].endsOn).toBe('2026-10-31');
    expect(edited(postponed, moveTo('2026-09-16'))[0].endsOn).toBe('2026-09-15');
  });

  it('that is deleted gives its days back, even to another kind of rule', () => {
    expect(spans(edited(agreed, remove))).toEqual(spans([perClass]));
    expect(spans(edited(edited([perMember], change('member', raised('2026-10-01'))), remove))).toEqual(
      spans([perMember]),
    );
    const { rules } = rulesToPreview(agreed, remove, null, '2026-08');
    expect(spans(rules.filter((rule) => isInForce(rule, '2026-08-15')))).toEqual([
      [20_000, '2026-08-01', undefined],
    ]);
  });

  it('gives back no day of the next raise, and none after a last day', () => {
    const twice = edited(agreed, change('25000', { ...raised('2026-12-01'), amount: 30_000 }));
    expect(edited(twice, remove)[0].endsOn).toBe('2026-11-30');
    const leaving = edited(applyLastDay(agreed, '2026-10-10', limits), remove, '2026-10-10');
    expect(spans(leaving)).toEqual([[20_000, '2026-07-01', '2026-10-10']]);
    expect(spans(applyLastDay(leaving, null, limits))).toEqual(spans([perClass]));
  });

  it('leaves the old rate its own end, not the raise’s', () => {
    const brief = edited([perClass], change('class', { ...raised('2026-10-01'), endsOn: '2026-10-15' }));
    expect(spans(edited(brief, remove))).toEqual(spans([perClass]));
    expect(edited(brief, moveTo('2026-12-01'))[0].endsOn).toBe('2026-11-30');
    const ending = { ...perClass, endsOn: '2026-10-15' };
    expect(spans(edited(edited([ending], change('class', raised('2026-10-01'))), remove))).toEqual(
      spans([ending]),
    );
  });

  it('gives a whole-month rule no month that another rule pays part of', () => {
    const once = edited([perMember], change('member', raised('2026-10-01')));
    const twice = edited(once, change('25000', { ...raised('2026-10-16'), amount: 30_000 }));
    const thinned = edited(twice, remove);
    expect(thinned[0].endsOn).toBe('2026-09-30');
    expect(spans(edited(thinned, { type: 'remove', ruleIds: ['30000'] }))).toEqual(spans([perMember]));
  });

  it('that began with a return gives its days back, and not the days away', () => {
    const away = [...applyLastDay(agreed, '2026-09-10', limits), agreed[1]];
    const back = applyReturn(away, { lastDay: '2026-09-10', backOn: '2026-10-01' }, limits);
    const before = [20_000, '2026-07-01', '2026-09-10'];
    expect(spans(edited(back, remove))).toEqual([before, [20_000, '2026-10-01', undefined]]);
    expect(spans(edited(back, moveTo('2026-11-01')))).toEqual([
      before,
      [20_000, '2026-10-01', '2026-10-31'],
      [25_000, '2026-11-01', undefined],
    ]);
  });

  it('of another kind is previewed with the old rate counted once, or not at all', () => {
    const rules = edited([perMember], change('member', raised('2026-10-01')));
    const inAugust = (edit) =>
      rulesToPreview(rules, edit, null, '2026-08')
        .rules.filter((rule) => isInForce(rule, '2026-08-15'))
        .map((rule) => rule.amount);
    expect([inAugust(remove), inAugust(moveTo('2026-11-01'))]).toEqual([[1_000], [25_000]]);
  });

  it('revives no rule that had ended by itself, or that one of its bands still replaces', () => {
    const summer = { ...perClass, endsOn: '2026-09-30' };
    for (const edit of [
      change('class', raised('2026-10-01')),
      { type: 'add', rules: [raised('2026-10-01')] },
    ]) {
      expect(edited(edited([summer], edit), remove)).toEqual([summer]);
    }
    const band = { ...raised('2026-10-01'), amount: 5_000, minHeads: 6 };
    const banded = edited([perClass], change('class', raised('2026-10-01'), band));
    expect(edited(banded, { type: 'remove', ruleIds: ['5000'] })[0].endsOn).toBe('2026-09-30');
  });
});

describe('a last day', () => {
  const bonus = { ...perMember, id: 'bonus', amount: 7, endsOn: '2026-09-30' };
  const later = { ...raised('2026-11-01'), id: 'later' };
  const left = applyLastDay([perClass, perMember, bonus, later], '2026-09-10', limits);

  it('ends rules on it, whole-month ones with its month, and drops later ones', () => {
    expect(left.map((rule) => rule.endsOn)).toEqual(['2026-09-10', '2026-09-30', '2026-09-30']);
  });

  it('restores only what it cut short when it moves or is taken back', () => {
    expect(applyLastDay(left, '2026-10-05', limits).map((rule) => rule.endsOn)).toEqual([
      '2026-10-05',
      '2026-10-31',
      '2026-09-30',
    ]);
    expect(applyLastDay(left, null, limits)).toEqual([perClass, perMember, bonus]);
  });

  it('is not taken back across a locked gap without a day of return', () => {
    expect(() => applyLastDay(left, null, { lockedThrough: '2026-10' })).toThrow(
      refusal('returnDayNeeded', 'lastDay'),
    );
  });

  it('pays someone who comes back from that day, at the rate planned for it', () => {
    const planned = [{ ...perClass, endsOn: '2026-10-31' }, perMember, bonus];
    const away = [...applyLastDay(planned, '2026-09-10', limits), later];
    const back = (backOn, lock = limits) => spans(applyReturn(away, { lastDay: '2026-09-10', backOn }, lock));
    expect(back('2026-09-11')).toEqual(spans([...planned, later]));
    expect(back('2026-10-02', { lockedThrough: '2026-09' })).toEqual([
      [20_000, '2026-07-01', '2026-09-10'],
      [20_000, '2026-10-02', '2026-10-31'],
      ...spans([perMember, bonus, later]),
    ]);
    expect(back('2026-12-05', { lockedThrough: '2026-11' })).toEqual([
      [20_000, '2026-07-01', '2026-09-10'],
      [1_000, '2026-07-01', '2026-09-30'],
      [1_000, '2026-12-01', undefined],
      ...spans([bonus]),
      [25_000, '2026-12-05', undefined],
    ]);
    expect(() => back('2026-09-10')).toThrow(refusal('datesReversed', 'backOn'));
    expect(() => back('2026-09-30', { lockedThrough: '2026-09' })).toThrow(refusal('monthLocked', 'backOn'));
  });

  it('takes a corrected day of return', () => {
    const lastDay = '2026-09-10';
    const back = applyReturn(
      applyLastDay([perClass], lastDay, limits),
      { lastDay, backOn: '2026-09-21' },
      limits,
    );
    expect(applyReturn(back, { lastDay, backOn: '2026-09-11' }, limits)[1].startsOn).toBe('2026-09-11');
  });

  it('bounds rules added afterwards', () => {
    const add = (startsOn) =>
      applyEdit([], { type: 'add', rules: [raised(startsOn)] }, { ...limits, lastDay: '2026-09-10' });
    expect(add('2026-09-01')[0].endsOn).toBe('2026-09-10');
    expect(() => add('2026-09-11')).toThrow(refusal('afterLastDay', 'rules.0.startsOn'));
  });
});

it('no run of edits and last days changes a locked day or leaves an invalid rule', () => {
  const lock = { lockedThrough: '2026-09', lastDay: null };
  const lockedDays = (rules) =>
    daysFrom('2026-08-25', '2026-09-30').map((day) =>
      rules
        .filter((rule) => isInForce(rule, day))
        .map((rule) => ({ ...rule, endsOn: 0, plannedEnd: 0, chainId: 0, ownEnd: 0 })),
    );
  const day = fc.oneof(
    fc.constantFrom('2026-09-30', '2026-10-01', '2026-10-31'),
    fc.nat(70).map((n) => addDays('2026-09-01', n)),
  );
  const step = fc.tuple(
    fc.constantFrom('add', 'change', 'correct', 'end', 'remove', 'leave'),
    fc.nat(),
    ruleTerms,
    fc.option(day, { nil: undefined }),
  );
  const accepted = new Set();
  fc.assert(
    fc.property(fc.array(ruleTerms, { minLength: 1, maxLength: 4 }), fc.array(step), (first, steps) => {
      let made = 0;
      const saved = (rules) => rules.map((rule) => ({ ...rule, id: rule.id ?? `r${made++}` }));
      let rules = saved(first);
      const locked = lockedDays(rules);
      for (const [type, pick, terms, date] of steps) {
        const edit = {
          type,
          ruleIds: [rules[pick % rules.length]?.id],
          endsOn: date,
          ...(['end', 'remove'].includes(type) || {
            rules: [{ ...terms, startsOn: date ?? terms.startsOn }],
          }),
        };
        try {
          rules = saved(
            type === 'leave'
              ? applyLastDay(rules, date ?? null, lock)
              : applyEdit(rules, edit as RuleEdit, lock),
          );
          accepted.add(type);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      expect(lockedDays(rules)).toEqual(locked);
      expect(rules.flatMap((rule) => payRuleProblems(rule))).toEqual([]);
    }),
    { seed: 2, numRuns: 300 },
  );
  expect(accepted.size).toBe(6);
});

describe('a preview', () => {
  const forerunner = { ...perClass, id: 'old', amount: 18_000, startsOn: '2026-01-01', endsOn: '2026-06-30' };
  const edit: RuleEdit = { type: 'change', ruleIds: ['class'], rules: [raised('2026-09-16')] };
  const inForce = (month, change = edit) => {
    const { rules, asIf } = rulesToPreview([forerunner, perClass, perMember], change, null, month);
    return [
      asIf,
      rules.filter((rule) => isInForce(rule, `${month}-01`, `${month}-28`)).map((rule) => rule.amount),
    ];
  };

  it('keeps the real dates from the month of the change', () => {
    expect(inForce('2026-09')).toEqual([false, [20_000, 1_000, 25_000]]);
  });

  it('tries an earlier month at the new rate alone, whichever rule paid it then', () => {
    expect(inForce('2026-08')).toEqual([true, [1_000, 25_000]]);
    expect(inForce('2026-05')).toEqual([true, [25_000]]);
  });

  it('tries an earlier month without a rule that is ending, and with one that runs on', () => {
    expect(inForce('2026-08', { type: 'end', ruleIds: ['class'], endsOn: '2026-09-30' })).toEqual([
      true,
      [1_000],
    ]);
    expect(inForce('2026-05', { type: 'end', ruleIds: ['old'] })).toEqual([true, [18_000]]);
  });
});

it('a copy takes the rules that a leaver last had, and starts whole-month ones on the 1st', () => {
  const rules = applyLastDay(
    [{ ...perClass, amount: 1, startsOn: '2026-01-01', endsOn: '2026-06-30' }, perClass, perMember],
    '2026-09-10',
    limits,
  );
  expect(
    spans(copyRules(currentRules({ rules, lastDay: '2026-09-10' }, '2026-12-01'), '2026-12-15')),
  ).toEqual([
    [20_000, '2026-12-15', undefined],
    [1_000, '2026-12-01', undefined],
  ]);
});
