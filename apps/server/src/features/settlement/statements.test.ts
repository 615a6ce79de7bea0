import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { allPages, lock } from './testing/months';
import { OCTOBER, september, SEPTEMBER } from './testing/september';

const amounts = ({ lines }) => lines.map(({ type, amount }) => [type, amount]);

describe('a statement', () => {
  test('shows its working, the facts behind it and the classes left out', async () => {
    const { facility, ana, yoga, pass, perClass, commission, statement } = await september();
    const band = await facility.payRule(ana, {
      kind: 'perHour',
      amount: 1,
      minHeads: 2,
      startsOn: '2026-09-01',
    });
    await facility.session(yoga, { day: '2026-09-11', instructorId: ana.id, cancelledAt: 1 });

    expect(await ana.get(statement())).toMatchObject({
      state: 'draft',
      total: 40_000,
      lines: [
        { quantity: 1, unit: 'classes', amount: 20_000, rule: { amount: 20_000 } },
        { quantity: 200_000, unit: 'money', amount: 20_000, rule: { pct: 10 } },
        { quantity: 0, amount: 0 },
      ],
    });
    expect(await allPages(ana, `${statement()}/facts?lineId=${perClass.id}`)).toMatchObject([
      { heads: 1, class: { className: 'Yoga', day: '2026-09-10', startTime: '10:00', endTime: '11:00' } },
    ]);
    expect(await allPages(ana, `${statement()}/facts?lineId=${commission.id}`)).toMatchObject([
      { payment: { paymentId: pass.purchaseId, memberName: 'Mina Zyxwv', passName: '10 sessions' } },
    ]);
    const reasons = async (query) =>
      (await allPages(ana, `${statement()}/left-out${query}`)).map((c) => c.reason);
    expect(await reasons('')).toEqual(['cancelled']);
    expect(await reasons(`?lineId=${band.id}`)).toEqual(['tooFewHeads', 'cancelled']);
    expect((await ana.try.get(`${statement()}/facts?lineId=none`)).status).toBe(404);
  });

  test('says who changed what lies behind it, and keeps that through the lock', async () => {
    const { facility, owner, ana, session, booking, statement } = await september();
    await ana.put(`${facility.path}/sessions/${session.id}/roster/${booking.id}`, { status: 'noShow' });
    const expected = [
      {
        subject: 'attendance',
        authorName: 'Ana Lee',
        memberName: 'Mina Zyxwv',
        day: '2026-10-05',
        time: '12:00',
      },
    ];
    expect(await allPages(ana, `${statement()}/changes`)).toMatchObject(expected);
    await lock(facility, SEPTEMBER);
    expect(await allPages(owner, `${statement()}/changes`)).toMatchObject(expected);
  });

  test('is the only pay that its instructor can reach, and stays theirs after their last day', async () => {
    const { facility, ana, month, statement, commission } = await september();
    const ben = await facility.instructor({ lastDay: '2026-09-30' });
    await facility.payRule(ben, { kind: 'base', amount: 300, startsOn: '2026-09-01', endsOn: '2026-09-30' });
    const parts = ['', `/facts?lineId=${commission.id}`, '/net-sales', '/left-out', '/changes', '/history'];
    const totals = [
      '',
      '/chart',
      '/income?group=sales',
      '/review',
      '/review/items?kind=noInstructor',
      '/expenses',
    ];
    for (const url of [...parts.map((part) => statement() + part), ...totals.map((part) => month() + part)]) {
      expect((await ben.try.get(url)).status, url).toBe(403);
    }
    const own = statement(SEPTEMBER, ben);
    expect((await ben.try.get(`${own}/facts?lineId=${commission.id}`)).status).toBe(404);
    expect((await ben.try.post(`${own}/adjustments`, { amount: 1, reason: 'Mine' })).status).toBe(403);

    await lock(facility, SEPTEMBER);
    expect((await ben.try.get(`${own}/facts?lineId=${commission.id}`)).status).toBe(404);
    expect((await ben.get(own)).total).toBe(300);
    const { months } = await ana.get(`${statement(OCTOBER)}/history`);
    expect(months).toHaveLength(12);
    expect(months.slice(-3)).toMatchObject([
      { month: '2026-08', state: 'locked', total: 0 },
      { month: SEPTEMBER, state: 'locked', total: 40_000 },
      { month: OCTOBER, state: 'draft', total: 0 },
    ]);
  });

  test('of another facility’s instructor is not found', async () => {
    const { studio, facility, owner, statement } = await september();
    const stranger = await (await studio.facility()).instructor();
    expect((await owner.try.get(statement(SEPTEMBER, stranger))).status).toBe(404);
    await lock(facility, SEPTEMBER);
    expect((await owner.try.get(statement(SEPTEMBER, stranger))).status).toBe(404);
  });
});

describe('a refund of a locked month’s sale', () => {
  test('is a negative line now, at the rate in the locked record', async () => {
    const { studio, facility, owner, month, statement, refund } = await september();
    const locked = await lock(facility, SEPTEMBER);
    await studio.db
      .updateTable('payRules')
      .set({ rates: sql`replace(rates, '"pct":10', '"pct":90')` })
      .execute();
    await refund(50_000);

    expect(await owner.get(month())).toEqual(locked);
    const named = {
      amount: -50_000,
      memberName: 'Mina Zyxwv',
      passName: '10 sessions',
      saleMonth: SEPTEMBER,
    };
    expect((await owner.get(statement(OCTOBER))).lines.at(-1)).toMatchObject({
      type: 'refund',
      amount: -5_000,
      rule: { pct: 10 },
      refund: named,
    });
    expect(await allPages(owner, `${month(OCTOBER)}/income?group=earlierRefunds`)).toMatchObject([named]);
    expect(await owner.get(month(OCTOBER))).toMatchObject({
      income: -50_000,
      expenses: -5_000,
      previous: { month: SEPTEMBER, state: 'locked', result: 160_000 },
    });
    expect((await owner.get(statement('2027-01'))).carriedIn).toBe(-5_000);
  });

  test('shows in income when it was credited to nobody, or the pass was carried over', async () => {
    const { facility, owner, mina, passType, pass, month, refund } = await september();
    await owner.put(`${facility.path}/sales/${pass.purchaseId}/credit`, { instructorId: null });
    await lock(facility, SEPTEMBER);
    const carried = await owner.post(`${facility.path}/carry-overs`, {
      memberId: mina.id,
      passTypeId: passType.id,
      originalPrice: 90_000,
      totalSessions: 10,
      remainingSessions: 5,
      startsOn: '2026-07-01',
      endsOn: '2026-12-31',
      idempotencyKey: 'carried-over',
    });
    await refund(1_000);
    await refund(2_000, carried);
    expect(await owner.get(month(OCTOBER))).toMatchObject({ income: -3_000, expenses: 0 });
    expect(await allPages(owner, `${month(OCTOBER)}/income?group=earlierRefunds`)).toMatchObject([
      { amount: -1_000, saleMonth: SEPTEMBER, instructorId: null },
      { amount: -2_000, saleMonth: null, instructorId: null },
    ]);
  });
});

describe('an adjustment', () => {
  test('moves a locked sale to the right instructor, and a later refund follows it', async () => {
    const { studio, facility, owner, ana, pass, statement, refund } = await september();
    const ben = await facility.instructor();
    await lock(facility, SEPTEMBER);
    await refund(40_000);
    studio.clock.advance(1);
    const correction = { reason: 'Ben made this sale', correctsMonth: SEPTEMBER, saleId: pass.purchaseId };
    await owner.post(`${statement(OCTOBER)}/adjustments`, { ...correction, amount: -16_000 });
    await owner.post(`${statement(OCTOBER, ben)}/adjustments`, { ...correction, amount: 16_000 });
    expect((await ben.get(statement(OCTOBER, ben))).lines).toMatchObject([
      { amount: 16_000, adjustment: { ...correction, authorName: owner.name } },
    ]);

    studio.clock.set('2026-11-03T03:00:00Z');
    await lock(facility, OCTOBER);
    await refund(160_000);
    expect(amounts(await ben.get(statement('2026-11', ben)))).toEqual([['reversal', -16_000]]);
    expect(amounts(await ana.get(statement('2026-11'))).slice(2)).toEqual([
      ['refund', -16_000],
      ['reversal', 16_000],
    ]);
  });

  test('is refused on the field at fault, and can be removed while its month is open', async () => {
    const { owner, ana, pass, statement } = await september();
    for (const [body, field, month = OCTOBER] of [
      [{ amount: 0 }, 'amount'],
      [{ amount: 1.5 }, 'amount'],
      [{ reason: '  ' }, 'reason'],
      [{ correctsMonth: SEPTEMBER }, 'correctsMonth'],
      [{ saleId: ana.id }, 'saleId'],
      [{ saleId: pass.purchaseId }, 'saleId', '2026-11'],
      [{}, 'month', '2030-01'],
    ]) {
      const answer = await owner.try.post(`${statement(month)}/adjustments`, {
        amount: 1,
        reason: 'Why',
        ...body,
      });
      expect(answer.body.field).toBe(field);
    }
    const { id } = await owner.post(`${statement()}/adjustments`, { amount: 5, reason: 'Taxi' });
    expect((await owner.get(statement())).total).toBe(40_005);
    await owner.delete(`${statement()}/adjustments/${id}`);
    expect((await owner.get(statement())).total).toBe(40_000);
  });
});

describe('a preview', () => {
  test.each(['draft', 'locked'])('of a %s month shows the difference and saves nothing', async (state) => {
    const { facility, owner, statement } = await september();
    if (state === 'locked') await lock(facility, SEPTEMBER);
    const before = await owner.get(statement());
    const [perClass, commission] = before.lines.map(({ rule }) => rule);
    const rules = [
      { ...perClass, amount: 25_000 },
      commission,
      { kind: 'perMember', amount: 7, startsOn: '2026-09-01' },
    ];
    expect(await owner.post(`${statement()}/preview`, { rules })).toMatchObject({
      before,
      after: { total: 45_007 },
      difference: 5_007,
    });
    expect(await owner.get(statement())).toEqual(before);

    const refused = await owner.try.post(`${statement()}/preview`, {
      rules: [perClass, { ...commission, pct: 101 }],
    });
    expect(refused).toMatchObject({ status: 400, body: { field: 'rules.1.pct' } });
  });
});
