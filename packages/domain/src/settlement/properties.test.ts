import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar';
import { sum } from '../money';
import { creditsFor, netOf } from './credited';
import { factsBehind } from './facts';
import { classOutcomes, countLeftOut } from './leftOut';
import { countsClasses, payRuleProblems } from './payRule';
import { ruleTerms, SCENARIO_MONTHS, scenarios } from './testing/arbitraries';
import { comparable, figuresOf, settleInOrder, visitsIn } from './testing/cases';

const forAnyStudio = (check) => fc.assert(fc.property(scenarios, check), { seed: 20_260_901, numRuns: 120 });
const settle = (scenario) => settleInOrder(scenario, SCENARIO_MONTHS);
const statementsOf = (scenario) => settle(scenario).flatMap(({ statements }) => statements);
const figures = (scenario) => settle(scenario).map((month) => comparable(figuresOf(month)));
const visitsOf = (scenario) => (id) =>
  visitsIn(
    scenario,
    scenario.sessions.find((session) => session.id === id),
  );

describe('for any studio', () => {
  test('the generated rules are valid', () => {
    fc.assert(
      fc.property(ruleTerms, (terms) => payRuleProblems(terms).length === 0),
      { seed: 1 },
    );
  });

  test("a line's facts add up to its quantity", () => {
    forAnyStudio((scenario) => {
      for (const { lines, work } of statementsOf(scenario)) {
        for (const line of lines) {
          const facts = factsBehind(line, work, visitsOf(scenario));
          expect(sum(facts.map((fact) => fact.quantity))).toBe(line.quantity);
        }
      }
    });
  });

  test('every payment is in exactly one month', () => {
    forAnyStudio((scenario) => {
      const signed = scenario.payments.map(({ type, amount }) => (type === 'refund' ? -amount : amount));
      expect(sum(settle(scenario).map(({ totals }) => totals.income))).toBe(sum(signed));
    });
  });

  test('what an instructor earned is paid, withheld or still owed, to the last unit', () => {
    forAnyStudio((scenario) => {
      for (const { id } of scenario.instructors) {
        const own = statementsOf(scenario).filter(({ work }) => work.payee.id === id);
        const earned = sum(own.flatMap(({ lines }) => lines.map((line) => line.amount)));
        const handedOver = sum(own.map(({ payout }) => payout.payable + payout.withheld));
        expect(handedOver + own.at(-1).payout.carriedOut).toBe(earned);
        for (const { payout } of own) expect(payout.payable).toBeGreaterThanOrEqual(0);
      }
    });
  });

  test('the order of the records changes nothing', () => {
    forAnyStudio((scenario) => {
      const reversed = {
        ...scenario,
        rules: scenario.rules.toReversed(),
        sessions: scenario.sessions.toReversed(),
        payments: scenario.payments.toReversed(),
      };
      expect(figures(reversed)).toEqual(figures(scenario));
    });
  });

  test('changing rules from a later month leaves the earlier months as they were', () => {
    forAnyStudio((scenario) => {
      const from = '2026-11-01';
      const rules = scenario.rules.flatMap((rule) =>
        rule.endsOn === undefined
          ? [
              { ...rule, endsOn: addDays(from, -1) },
              { ...rule, id: `${rule.id}next`, startsOn: from, amount: 1, pct: 1 },
            ]
          : [rule],
      );
      expect(figures({ ...scenario, rules }).slice(0, 2)).toEqual(figures(scenario).slice(0, 2));
    });
  });

  test('refunding every sale takes back all commission, but for rounding', () => {
    forAnyStudio((scenario) => {
      const sales = scenario.payments.filter(({ type }) => type === 'purchase');
      const refunds = sales.map(({ id, amount }) => ({
        id: `${id}back`,
        type: 'refund',
        status: 'paid',
        refundOf: id,
        amount,
        paidAt: '2026-11-30T12:00:00Z',
      }));
      const rules = scenario.rules.filter(({ kind }) => kind === 'salesPct');
      const lines = statementsOf({
        ...scenario,
        rules,
        adjustments: [],
        payments: [...sales, ...refunds],
      }).flatMap((statement) => statement.lines);
      expect(Math.abs(sum(lines.map((line) => line.amount)))).toBeLessThanOrEqual(lines.length / 2);
    });
  });

  test('the instructors’ net sales add up to the credited payments, however they are shared', () => {
    forAnyStudio((scenario) => {
      for (const { statements } of settle(scenario)) {
        const { sales, refunds } = statements[0].work.everyone;
        const isCredited = (payment) => creditsFor(payment).length > 0;
        expect(sum(statements.map(({ work }) => work.netSales))).toBe(
          netOf({ sales: sales.filter(isCredited), refunds: refunds.filter(isCredited) }),
        );
      }
    });
  });

  test('a team’s sales are its members’ own, and new sales and renewals make up all sales', () => {
    const commission = (instructorId, terms) => ({
      id: JSON.stringify([instructorId, terms]),
      instructorId,
      kind: 'salesPct',
      pct: 100,
      startsOn: '2026-01-01',
      ...terms,
    });
    const rules = [
      commission('ana', { salesOf: ['ben', 'cho'] }),
      commission('ben'),
      commission('cho', { saleKind: 'new' }),
      commission('cho', { saleKind: 'renewal' }),
    ];
    forAnyStudio((scenario) => {
      for (const { statements } of settle({ ...scenario, rules, adjustments: [] })) {
        const [, ben, cho] = statements.map(({ work }) => work.netSales);
        expect(statements.map(({ payout }) => payout.total)).toEqual([ben + cho, ben, cho]);
      }
    });
  });

  test('an assistant is paid as if they had led the class, and takes nothing from whoever did', () => {
    forAnyStudio((scenario) => {
      const pay = (changes) =>
        statementsOf({ ...scenario, ...changes }).map(({ work, payout }) => [work.payee.id, payout.total]);
      const anas = (changes) => pay(changes).filter(([id]) => id === 'ana');
      const withRole = (role) =>
        scenario.rules.map((rule) => (countsClasses(rule.kind) ? { ...rule, role } : rule));
      const alone = scenario.sessions.map((session) => ({ ...session, assistantIds: [] }));
      const takenOver = scenario.sessions.map(({ assistantIds, ...session }) => ({
        ...session,
        instructorId: assistantIds.find((id) => id === 'ana'),
      }));
      const rules = withRole(undefined);
      expect(anas({ rules: withRole('assistant') })).toEqual(anas({ rules, sessions: takenOver }));
      expect(pay({ rules })).toEqual(pay({ rules, sessions: alone }));
    });
  });

  test('each class pays between the least and the most, and the classes add up to the line', () => {
    forAnyStudio((scenario) => {
      for (const { lines, work } of statementsOf(scenario)) {
        for (const line of lines.filter(({ limited, conditionMet }) => limited && conditionMet)) {
          const { amount, minAmount = 0, maxAmount = 1e12 } = line.rule;
          const { heads, atLeast, atMost } = line.limited;
          const pays = factsBehind(line, work, visitsOf(scenario)).map(({ pay }) => pay);
          expect(pays.filter((pay) => pay < minAmount || pay > maxAmount)).toEqual([]);
          expect(sum(pays)).toBe(line.amount);
          expect(heads * amount + atLeast * minAmount + atMost * maxAmount).toBe(line.amount);
        }
      }
    });
  });

  test('a class is either behind a line or has a reason not to be', () => {
    forAnyStudio((scenario) => {
      for (const statement of statementsOf(scenario)) {
        const outcomes = classOutcomes(statement);
        expect(countLeftOut(statement)).toBe(outcomes.filter(({ reason }) => reason !== null).length);
        expect(outcomes).toHaveLength(statement.work.sessions.length);
        for (const line of statement.lines) {
          if (line.type !== 'rule' || !countsClasses(line.rule.kind) || !line.conditionMet) continue;
          if (line.rule.kind === 'perMember' || line.rule.kind === 'lessonValuePct') continue;
          const counted = outcomes.filter(
            ({ held, missedBy }) => held && !missedBy.some(({ lineId }) => lineId === line.id),
          );
          expect(counted.map(({ session }) => session.id)).toEqual(
            factsBehind(line, statement.work, visitsOf(scenario)).map(({ session }) => session.id),
          );
          for (const { reason } of counted) expect(reason).toBeNull();
        }
      }
    });
  });
});
