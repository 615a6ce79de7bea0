import { describe, expect, test } from 'vitest';
import { readPdf, readWorkbook } from './exports/testing/readers';
import { expectToAddUp } from './testing/addsUp';
import { allPages, lock, monthPath, statementPath, wholeMonth } from './testing/months';
import { APRIL, MARCH, MAY, team } from './testing/team';

const commission = (pct, options = {}) => ({ kind: 'salesPct', pct, ...options });
const shares = (...pairs) => ({ credits: pairs.map(([{ id }, pct]) => ({ instructorId: id, pct })) });

/** Locks a month that has ended, and checks that it adds up and reads as its draft did. */
async function lockUnchanged(facility, month) {
  const draft = await wholeMonth(facility, month);
  expectToAddUp(draft);
  await lock(facility, month);
  expect(await wholeMonth(facility, month)).toEqual(draft);
}

describe.each(['open', 'locked'])('with the months before %s', (state) => {
  async function moveOn({ facility, goTo }, from, to) {
    goTo(to);
    if (state === 'locked') await lockUnchanged(facility, from);
  }

  test('a deposit and its balance each earn in their month, and give back what each earned', async () => {
    const studio = await team();
    const { owner, path, ana, sell, teach, addRules, refund, lines } = studio;
    const { rules } = await addRules(ana, commission(10), { kind: 'lessonValuePct', pct: 40 });
    const sale = await sell(300_000, { price: 770_000, instructorId: ana.id });
    await teach({ instructorId: ana.id }, [sale]);
    await teach({ instructorId: ana.id }, [sale]);
    await moveOn(studio, MARCH, APRIL);
    await owner.post(`${path}/sales/${sale.id}/payments`, { amount: 470_000, method: 'cash' });

    expect(await lines(ana)).toEqual([
      ['Sales commission', '10% of ₩300,000 in sales', 30_000],
      ['Lesson share', '40% of ₩154,000 in lesson value', 61_600],
    ]);
    expect((await studio.statement(ana, APRIL)).total).toBe(47_000);

    await owner.post(`${path}/instructors/${ana.id}/pay/edits`, {
      type: 'change',
      ruleIds: [rules.find(({ kind }) => kind === 'salesPct').id],
      rules: [commission(12, { startsOn: '2026-04-01' })],
    });
    await moveOn(studio, APRIL, MAY);
    await refund(sale, 500_000);
    expect((await studio.statement(ana, APRIL)).total).toBe(56_400);
    expect((await lines(ana, MAY)).filter(([, , amount]) => amount !== 0).sort()).toEqual([
      ['Commission taken back', '10% of ₩30,000 refunded', -3_000],
      ['Commission taken back', '12% of ₩470,000 refunded', -56_400],
    ]);
  });

  test('a shared sale and its refund are each shared, and the first named takes what rounding leaves', async () => {
    const studio = await team();
    const { facility, ana, ben, sell, addRules, refund, statement, lines } = studio;
    await addRules(ana, commission(10));
    await addRules(ben, commission(10, { aboveNetSales: 50_000 }));
    const sale = await sell(100_001, shares([ana, 50], [ben, 50]));
    await moveOn(studio, MARCH, APRIL);
    await refund(sale, 20_001);

    expect(await statement(ana)).toMatchObject({ netSales: 50_000, total: 5_000 });
    expect(await statement(ben)).toMatchObject({ netSales: 50_001, total: 5_000 });
    expect(await lines(ana, APRIL)).toContainEqual([
      'Commission taken back',
      '10% of ₩10,000 refunded',
      -1_000,
    ]);
    expect(await lines(ben, APRIL)).toContainEqual([
      'Commission taken back',
      '10% of ₩10,001 refunded',
      -1_000,
    ]);
    const own = await allPages(ben, `${statementPath(facility, MARCH, ben)}/net-sales`);
    expect(own).toMatchObject([{ amount: 50_001, wholeAmount: 100_001, credits: [{ pct: 50 }] }]);
    expect(JSON.stringify(own)).not.toMatch(new RegExp(`Ana|${ana.id}`));
  });

  test('new sales and renewals earn and give back their own rates, under a condition on both', async () => {
    const studio = await team();
    const { ana, sell, addRules, refund, lines } = studio;
    await addRules(
      ana,
      commission(10, { saleKind: 'new' }),
      commission(4, { saleKind: 'renewal', aboveNetSales: 250_000 }),
    );
    const { memberId } = await sell(100_000, { instructorId: ana.id });
    const renewal = await sell(200_000, { instructorId: ana.id, memberId });
    await moveOn(studio, MARCH, APRIL);
    await refund(renewal, 50_000);

    expect(await lines(ana)).toEqual([
      ['Sales commission, new sales', '10% of ₩100,000 in new sales', 10_000],
      ['Sales commission, renewals', '4% of ₩200,000 in renewal sales', 8_000],
    ]);
    expect((await lines(ana, APRIL)).slice(2)).toEqual([
      ['Commission taken back', '4% of ₩50,000 refunded', -2_000],
    ]);
  });

  test('a lead earns on her team’s sales and not her own, and is shown only their total', async () => {
    const studio = await team();
    const { facility, owner, ana, ben, cho, sell, addRules, refund, lines } = studio;
    const salesOf = [ben.id, cho.id];
    await addRules(ana, commission(2, { salesOf, aboveNetSales: 4_000_000 }), {
      kind: 'excessSales',
      amount: 7,
      threshold: 4_500_000,
      salesOf,
    });
    const bens = await sell(3_000_000, { instructorId: ben.id });
    const chos = await sell(1_500_000, { instructorId: cho.id });
    await sell(900_000, { instructorId: ana.id });
    await moveOn(studio, MARCH, APRIL);
    await refund(bens, 111_000);
    await moveOn(studio, APRIL, MAY);

    expect(await lines(ana)).toEqual([
      ['Team sales bonus', 'The team’s net sales of ₩4,500,000 are not above ₩4,500,000', 0],
      ['Team commission', '2% of ₩4,500,000 in the team’s sales', 90_000],
    ]);
    expect(await lines(ana, APRIL)).toContainEqual([
      'Team commission taken back',
      '2% of ₩111,000 refunded',
      -2_220,
    ]);

    const march = statementPath(facility, MARCH, ana);
    const facts = `${march}/facts?lineId=${(await ana.get(march)).lines[1].id}`;
    expect(await allPages(ana, facts)).toEqual([{ type: 'teamTotal', quantity: 4_500_000 }]);
    expect(await allPages(owner, facts)).toMatchObject([
      { payment: { amount: 3_000_000, instructorName: 'Ben Park' } },
      { payment: { amount: 1_500_000, instructorName: 'Cho Han' } },
    ]);

    const seen = [];
    for (const month of [MARCH, APRIL]) {
      const own = statementPath(facility, month, ana);
      const statement = await ana.get(own);
      const lists = [
        'net-sales',
        'left-out',
        'changes',
        ...statement.lines.map(({ id }) => `facts?lineId=${id}`),
      ];
      seen.push(statement, await ana.get(`${own}/history`));
      for (const list of lists) seen.push(await allPages(ana, `${own}/${list}`));
      if (state === 'open') continue;
      seen.push(await readPdf(await ana.get(`${own}/export?format=pdf`)));
      seen.push(await readWorkbook(await ana.get(`${own}/export?format=xlsx`)));
    }
    const text = JSON.stringify(seen);
    expect(text).toContain('Buyer 3');
    expect(text).not.toMatch(/Buyer [12]|\b3,?000,?000\b|\b1,?500,?000\b/);
    for (const id of [bens.id, bens.memberId, chos.id, chos.memberId]) expect(text).not.toContain(id);
  });
});

test('a team’s shares of a sale are added before the percentage is rounded', async () => {
  const { ana, ben, cho, sell, addRules, lines } = await team();
  await addRules(ana, commission(10, { salesOf: [ben.id, cho.id] }));
  await sell(100, shares([ana, 50], [ben, 25], [cho, 25]));
  expect(await lines(ana)).toEqual([['Team commission', '10% of ₩50 in the team’s sales', 5]]);
});

test('a class pays at least the least, even when empty, and at most the most', async () => {
  const { facility, ana, sell, teach, addRules, statement, lines, goTo } = await team('USD');
  await addRules(ana, { kind: 'perAttendee', amount: 500, minAmount: 3_000, maxAmount: 8_000 });
  const members = [];
  while (members.length < 20) members.push(await sell(1_000));
  for (const size of [0, 9, 20]) await teach({ instructorId: ana.id }, members.slice(0, size));
  goTo(APRIL);
  await lockUnchanged(facility, MARCH);

  expect(await lines(ana)).toEqual([
    ['Attendance', '9 heads × $5.00 + 1 class raised to $30.00 + 1 class capped at $80.00', 15_500],
  ]);
  const { id } = (await statement(ana)).lines[0];
  const facts = await allPages(ana, `${statementPath(facility, MARCH, ana)}/facts?lineId=${id}`);
  expect(facts.map(({ heads, pay, limit }) => [heads, pay, limit])).toEqual([
    [0, 3_000, 'least'],
    [9, 4_500, undefined],
    [20, 8_000, 'most'],
  ]);
});

test('an assistant is paid by their own rules for assisting, even in a class that names no instructor', async () => {
  const { facility, owner, ana, ben, cho, sell, teach, addRules, statement, lines, goTo } = await team();
  await addRules(ana, { kind: 'perGroupClass', amount: 30_000 });
  await addRules(
    ben,
    { kind: 'perGroupClass', amount: 10_000, role: 'assistant' },
    { kind: 'lessonValuePct', pct: 5, role: 'assistant' },
  );
  await addRules(cho, { kind: 'perGroupClass', amount: 25_000 });
  const member = await sell(100_000);
  await teach({ instructorId: ana.id, assistantIds: [ben.id, cho.id] }, [member]);
  await teach({ assistantIds: [ben.id] }, [member]);
  await teach({ instructorId: ben.id }, [member]);
  goTo(APRIL);

  const { groups } = await owner.get(`${monthPath(facility, MARCH)}/review`);
  expect(
    groups.flatMap(({ items }) => items.map((item) => [item.kind, item.instructorName, item.reason])),
  ).toEqual([
    ['noInstructor', null, undefined],
    ['unpaidClass', 'Ben Park', 'led'],
    ['unpaidClass', 'Cho Han', 'assisted'],
  ]);
  await lockUnchanged(facility, MARCH);
  expect(await lines(ben)).toEqual([
    ['Group classes, assisting', '2 group classes × ₩10,000', 20_000],
    ['Lesson share, assisting', '5% of ₩20,000 in lesson value', 1_000],
  ]);
  expect(await statement(ana)).toMatchObject({ total: 30_000, heldClasses: 1, assistedClasses: 0 });
  expect(await statement(ben)).toMatchObject({ heldClasses: 1, assistedClasses: 2 });
  expect(await allPages(cho, `${statementPath(facility, MARCH, cho)}/left-out`)).toMatchObject([
    { assisted: true, reason: 'assisted' },
  ]);
});

test('the files name each class’s role, and each payment’s kind and shares', async () => {
  const { facility, owner, ana, ben, sell, teach, goTo } = await team();
  await sell(100_001, { ...shares([ana, 50], [ben, 50]), renewal: true });
  await teach({ instructorId: ana.id, assistantIds: [ben.id] });
  goTo(APRIL);
  await lock(facility, MARCH);

  const { Classes, Payments } = await readWorkbook(
    await owner.get(`${monthPath(facility, MARCH)}/export?format=xlsx`),
  );
  expect(Classes.map((row) => [row[0], row.at(-1)]).slice(1)).toEqual([
    ['Ana Lee', 'Instructor'],
    ['Ben Park', 'Assistant'],
  ]);
  expect(Payments[1].slice(4)).toEqual([100_001, 'Card', 'Ana Lee 50%, Ben Park 50%', 'Renewal']);

  const own = `${statementPath(facility, MARCH, ben)}/export`;
  const workbook = await readWorkbook(await ben.get(`${own}?format=xlsx`));
  expect(workbook.Payments[1].slice(4)).toEqual([50_001, 'Card', 'Ben Park 50%', 'Renewal', '50%', 100_001]);
  const pdf = await readPdf(await ben.get(`${own}?format=pdf`));
  expect(pdf).toMatch(/Assisted 1 .*No pay rule counts it Assistant .*₩50,001 50% ₩100,001 Renewal/);
});

test('the fingerprint follows assistants, shares and a sale’s kind, even where no pay does', async () => {
  const { facility, owner, path, ana, ben, sell, teach } = await team();
  const session = await teach({ instructorId: ana.id });
  const sale = await sell(100_000, { instructorId: ana.id });
  const seen = new Set();
  const steps = [
    () => undefined,
    () => owner.patch(`${path}/sessions/${session.id}`, { assistantIds: [ben.id] }),
    () => owner.patch(`${path}/sessions/${session.id}`, { instructorId: ben.id, assistantIds: [ana.id] }),
    () => owner.put(`${path}/sales/${sale.id}/credit`, shares([ana, 60], [ben, 40])),
    () => owner.put(`${path}/sales/${sale.id}/credit`, shares([ana, 70], [ben, 30])),
    () => owner.put(`${path}/sales/${sale.id}/renewal`, { renewal: true }),
  ];
  for (const step of steps) {
    await step();
    seen.add((await owner.get(monthPath(facility, MARCH))).fingerprint);
  }
  expect(seen.size).toBe(steps.length);
});
