import { addDays, daysFrom } from '@facility/domain/calendar';
import { endFor, startFor } from '@facility/domain/payRules/spans';
import { isInForce } from '@facility/domain/settlement/payRule';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listPayRules } from '../../../records/pay/ruleRepository';
import { formatOne } from '../../../testing/formatOne';

/** One rate as format 1 kept it: a row for each band. */
const oldRate = fc.record({
  kind: fc.constantFrom('perGroupClass', 'perGroupClass', 'perMember', 'salesPct', 'excessSales'),
  steps: fc.array(fc.tuple(fc.nat(3), fc.constantFrom(0, 7, 1_010, 2_333)), { minLength: 1, maxLength: 3 }),
  byHeads: fc.boolean(),
  start: fc.nat(8),
  length: fc.option(fc.nat(5), { freq: 3 }),
  chainId: fc.constantFrom(null, 'a', 'a', 'b'),
  ownEnd: fc.constantFrom(null, 'open'),
});

const dayOf = (tens) => addDays('2026-08-01', tens * 10);

function rowsOf({ kind, steps, byHeads, start, length, chainId, ownEnd }, lastDay) {
  const startsOn = startFor(kind, dayOf(start));
  const planned = length === null ? null : endFor(kind, addDays(dayOf(start + length), 9));
  const isCut = lastDay && startsOn <= lastDay && (planned ?? 'never') > endFor(kind, lastDay);
  const days = isCut ? { endsOn: endFor(kind, lastDay), plannedEnd: planned ?? 'open' } : { endsOn: planned };
  const edge =
    kind === 'excessSales' ? 'threshold' : kind === 'perGroupClass' && byHeads ? 'minHeads' : 'aboveNetSales';
  return steps.map(([height, step]) => ({
    ...{ kind, startsOn, chainId, ownEnd, createdAt: 0, ...days },
    [kind === 'salesPct' ? 'basisPoints' : 'amount']: step,
    [edge]: height || (kind === 'excessSales' ? 0 : null),
  }));
}

test('any rules of format 1 pay the same on every day, under the same ids', async () => {
  const { add, facilityId, upgrade } = await formatOne();
  const payees = fc.sample(
    fc.tuple(fc.array(oldRate, { maxLength: 6 }), fc.option(fc.nat(10), { freq: 2 })),
    {
      seed: 13,
      numRuns: 120,
    },
  );
  const paid = [];
  for (const [rates, leaves] of payees) {
    const lastDay = leaves === null ? null : addDays(dayOf(leaves), 4);
    const instructorId = await add('instructors', { facilityId, name: 'Hana', lastDay, createdAt: 0 });
    for (const row of rates.flatMap((rate) => rowsOf(rate, lastDay))) {
      const id = await add('payRules', { facilityId, instructorId, ...row });
      const pct = row.basisPoints === undefined ? undefined : row.basisPoints / 100;
      if (!lastDay || row.startsOn <= lastDay)
        paid.push({ ...row, id, instructorId, pct, endsOn: row.endsOn ?? undefined });
    }
  }

  const { db } = await upgrade();
  const rules = await listPayRules(db, facilityId);
  const onDay = (all, day) =>
    all
      .filter((rule) => isInForce(rule, day))
      .map((rule) =>
        ['id', 'instructorId', 'kind', 'amount', 'pct', 'threshold', 'minHeads', 'aboveNetSales']
          .map((field) => rule[field])
          .join(),
      )
      .sort();
  for (const day of daysFrom('2026-07-31', '2027-01-05')) expect(onDay(rules, day)).toEqual(onDay(paid, day));
  const stored = await db.selectFrom('payRules').select('rates').execute();
  const rates = stored.map((row) => JSON.parse(row.rates));
  expect(rates.filter((own) => own.length > 1).length).toBeGreaterThan(10);
  expect(rates.flat().filter(({ higherBands }) => higherBands.length > 0).length).toBeGreaterThan(10);
});

test('the review points out the overlaps and gaps that format 1 made, until they are put right', async () => {
  const { add, facilityId, ownerId, upgrade } = await formatOne();
  const perClass = (amount, startsOn, endsOn, links = {}) => ({ amount, startsOn, endsOn, ...links });
  const chained = { chainId: 'chain' };
  const gaveWay = { ...chained, ownEnd: 'open' };
  const week = [
    perClass(35, '2026-08-01', '2026-08-10', gaveWay),
    perClass(50, '2026-08-11', '2026-08-17', chained),
  ];
  const raise = [
    perClass(20, '2026-08-01', '2026-08-14', gaveWay),
    perClass(25, '2026-08-15', null, chained),
  ];
  const histories = {
    'End cleared': [[perClass(20, '2026-08-01', null, chained), raise[1]]],
    'For a week': [week],
    'Old rate changed': [
      [...raise, perClass(30, '2026-09-10', null)],
      'Changed “₩20” to “₩30” from Sep 10, 2026.',
    ],
    'Ended on purpose': [week, 'Ended “₩50” on Aug 17, 2026.'],
    'Left that day': [week, 'Set the last day to Aug 17, 2026.'],
    'Second rule': [[...raise, perClass(30, '2026-09-10', null)], 'Added “₩30” from Sep 10, 2026.'],
  };
  for (const [name, [rows, summary]] of Object.entries(histories)) {
    const instructorId = await add('instructors', { facilityId, name, createdAt: 0 });
    const of = { facilityId, instructorId };
    for (const row of rows) await add('payRules', { ...of, kind: 'perGroupClass', createdAt: 5, ...row });
    const change = { month: '2026-08', subject: 'rule', subjectId: instructorId, userId: ownerId, at: 5 };
    if (summary) await add('changes', { ...of, ...change, summary });
  }

  const studio = await upgrade();
  const owner = await studio.person({ contact: 'owner@example.com', role: 'operator' });
  const path = `/facilities/${facilityId}`;
  const findings = async () =>
    (await owner.get(`${path}/settlement/2026-09/review`)).groups.flatMap(({ items }) => items);
  const found = await findings();
  expect(found.map(({ kind, instructorName, rule }) => [kind, instructorName, rule.day])).toEqual([
    ['twoRates', 'End cleared', '2026-09-01'],
    ['twoRates', 'Old rate changed', '2026-09-10'],
    ['noRate', 'For a week', '2026-09-01'],
  ]);

  for (const { kind, instructorId, rule } of found) {
    const edit = { type: kind === 'noRate' ? 'end' : 'remove', ruleIds: [rule.id] };
    await owner.post(`${path}/instructors/${instructorId}/pay/edits`, edit);
  }
  expect(await findings()).toEqual([]);
  const { rules } = await owner.get(`${path}/instructors/${found[2].instructorId}/pay`);
  expect(rules.map(({ amount, startsOn }) => [amount, startsOn])).toEqual([
    [35, '2026-08-01'],
    [35, '2026-08-18'],
    [50, '2026-08-11'],
  ]);
});
