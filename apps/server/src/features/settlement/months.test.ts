import { describe, expect, test } from 'vitest';
import { newId } from '../../database/ids';
import { allPages, lock } from './testing/months';
import { OCTOBER, september, SEPTEMBER } from './testing/september';

describe('expenses', () => {
  test('are entered, changed, removed and copied once from last month', async () => {
    const { owner, month } = await september();
    expect((await owner.try.post(`${month()}/expenses/copy`)).body.code).toBe('nothingToCopy');
    const rent = await owner.post(`${month()}/expenses`, { label: 'Rent', amount: 1 });
    const towels = await owner.post(`${month()}/expenses`, { label: 'Towels', amount: 2 });
    await owner.post(`${month()}/expenses`, { label: 'Water', amount: 3_000 });
    await owner.put(`${month()}/expenses/${rent.id}`, { label: 'Rent', amount: 70_000 });
    await owner.delete(`${month()}/expenses/${towels.id}`);
    expect(await owner.get(month())).toMatchObject({
      otherExpenses: 73_000,
      expenses: 113_000,
      result: 87_000,
    });

    await owner.post(`${month(OCTOBER)}/expenses`, { label: 'water', amount: 4_000 });
    await Promise.all([1, 2].map(() => owner.post(`${month(OCTOBER)}/expenses/copy`)));
    expect((await owner.get(`${month(OCTOBER)}/expenses`)).items).toMatchObject([
      { label: 'water', amount: 4_000 },
      { label: 'Rent', amount: 70_000 },
    ]);
  });
});

test('the chart joins locked months and drafts', async () => {
  const { facility, owner, month, refund } = await september();
  await refund(10_000);
  const figures = async () =>
    (await owner.get(`${month(OCTOBER)}/chart`)).months.map(({ month, income, expenses }) => [
      month,
      income,
      expenses,
    ]);
  const drafts = await figures();
  expect(drafts).toHaveLength(12);
  expect(drafts.slice(-2)).toEqual([
    [SEPTEMBER, 200_000, 40_000],
    [OCTOBER, -10_000, -1_000],
  ]);
  await lock(facility, SEPTEMBER);
  expect(await figures()).toEqual(drafts);
});

test('the review names what to fix, and does not block the lock', async () => {
  const { studio, facility, owner, ana, mina, yoga, pass, passType, month } = await september();
  const orphan = await facility.session(yoga, { day: '2026-09-12' });
  const own = await facility.session(yoga, { day: '2026-09-13', instructorId: ana.id });
  await facility.booking(pass, own, { status: 'attended', markedBy: ana.userId });
  for (let sale = 0; sale < 7; sale += 1) {
    await facility.pass(mina, passType, { sale: { paidAt: orphan.startsAt } });
  }
  expect((await owner.get(`${month()}/review`)).groups).toMatchObject([
    { kind: 'noInstructor', items: [{ class: { sessionId: orphan.id } }] },
    { kind: 'emptyGroupClass', count: 1 },
    {
      kind: 'selfMarkedAttendance',
      items: [{ instructorName: 'Ana Lee', count: 1, class: { sessionId: own.id } }],
    },
    { kind: 'uncreditedSale', count: 7, items: Array(5).fill({ payment: { memberName: 'Mina Zyxwv' } }) },
  ]);
  expect(await allPages(owner, `${month()}/review/items?kind=uncreditedSale`, 3)).toHaveLength(7);
  expect((await lock(facility, SEPTEMBER)).state).toBe('locked');
  expect((await owner.get(`${month(OCTOBER)}/review`)).groups).toEqual([]);
  studio.clock.set('2026-11-01T00:00:00Z');
  expect((await owner.get(`${month(OCTOBER)}/review`)).groups).toMatchObject([
    { kind: 'unusualTotal', items: [{ amount: 0, previousAmount: 60_000 }] },
  ]);
});

test('a long locked list reads the same in pages of any size', async () => {
  const { studio, facility, owner, month } = await september();
  const sale = await studio.db.selectFrom('payments').selectAll().executeTakeFirstOrThrow();
  const copies = Array.from({ length: 450 }, (_, index) => ({
    ...sale,
    id: newId(),
    amount: index,
  }));
  await studio.db.insertInto('payments').values(copies).execute();
  const draft = await allPages(owner, `${month()}/income?group=sales`);
  expect(draft).toHaveLength(451);
  await lock(facility, SEPTEMBER);
  for (const limit of [67, 200]) {
    expect(await allPages(owner, `${month()}/income?group=sales`, limit)).toEqual(draft);
  }
});

test('marking as paid is for locked months, and changes no amount', async () => {
  const { facility, owner, ana, month, statement } = await september();
  const mark = (paidOn) => owner.try.put(`${statement()}/paid`, { paidOn });
  expect((await mark('2026-10-05')).body.code).toBe('monthNotLocked');
  await lock(facility, SEPTEMBER);
  const unpaid = await ana.get(statement());
  expect((await mark('2026-10-06')).body).toMatchObject({ code: 'paidInFuture', field: 'paidOn' });
  await mark('2026-10-04');
  await mark('2026-10-05');
  expect(await ana.get(statement())).toEqual({ ...unpaid, paidOn: '2026-10-05' });
  expect((await owner.get(month())).instructors[0].paidOn).toBe('2026-10-05');
  await mark(null);
  expect(await ana.get(statement())).toEqual(unpaid);
});
