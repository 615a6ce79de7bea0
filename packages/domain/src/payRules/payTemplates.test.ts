import { expect, test } from 'vitest';
import { templateRules } from './payTemplates';

const startsOn = '2026-09-01';
const rulesOf = (template, answers) =>
  templateRules(template, { rates: {}, minAmount: null, maxAmount: null, salesOf: [], ...answers }, startsOn);

test('a template gives a rule for each of its rates that is filled in, with that rate’s options', () => {
  const rates = { base: null, salesPct: 10, teamSales: 2, renewals: 5, perAttendee: 500, assistedHour: 900 };
  const answers = { rates, minAmount: 3_000, salesOf: ['ben'] };
  expect(rulesOf('teamLead', answers)).toEqual([
    { kind: 'salesPct', pct: 10, startsOn },
    { kind: 'salesPct', pct: 2, salesOf: ['ben'], startsOn },
  ]);
  expect(rulesOf('perHead', answers)).toEqual([
    { kind: 'perAttendee', amount: 500, minAmount: 3_000, startsOn },
  ]);
  expect(rulesOf('renewals', answers)).toEqual([{ kind: 'salesPct', pct: 5, saleKind: 'renewal', startsOn }]);
  expect(rulesOf('assistant', answers)).toEqual([
    { kind: 'perHour', amount: 900, role: 'assistant', startsOn },
  ]);
});

test.each([
  ['teamLead', { rates: { teamSales: 2 } }, 'salesOf'],
  ['teamLead', { salesOf: ['ben'] }, 'rates.teamSales'],
  ['perHead', { minAmount: 3_000 }, 'rates.perAttendee'],
  ['perHead', { rates: { perAttendee: 5 }, minAmount: 30, maxAmount: 20 }, 'maxAmount'],
])('%s with %j is refused on %s', (template, answers, field) => {
  expect(() => rulesOf(template, answers)).toThrow(expect.objectContaining({ extras: { field } }));
});
