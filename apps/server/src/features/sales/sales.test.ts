import { describe, expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

const refusal = ({ status, body }) => [status, body.code, body.field];

describe('a desk sale', () => {
  it('issues the pass at the agreed amount, credits it, and earns mileage', async () => {
    const { sell, readMember, figures, giveLevel, facility, coach, visit } = await deskForTest();
    await giveLevel(2.5);
    await facility.payRule(coach, { kind: 'lessonValuePct', pct: 50 });
    const sale = await sell({ amount: 179_999, paidOn: '2026-09-01' });
    await visit(sale.membershipId, '2026-09-02', { status: 'attended' });

    expect(await readMember()).toMatchObject({
      mileage: 4499,
      joinedOn: '2026-09-01',
      memberships: [{ remainingSessions: 9, startsOn: '2026-09-01', endsOn: '2026-11-29', value: 179_999 }],
    });
    expect(await figures()).toEqual({ income: 179_999, netSales: 179_999, pay: 9000 });
  });

  it('counts a double tap once, and refuses the same key with other details', async () => {
    const { owner, path, saleOf, figures } = await deskForTest();
    const body = saleOf();
    const [first, second] = await Promise.all([1, 2].map(() => owner.post(`${path}/sales`, body)));
    expect(second.id).toBe(first.id);
    expect((await owner.try.post(`${path}/sales`, { ...body, amount: 1 })).body.code).toBe('keyReused');
    expect((await figures()).income).toBe(200_000);
  });

  it('is refused in the future, in a locked month, or with another facility’s instructor', async () => {
    const { owner, path, saleOf, lock, readMember, anotherFacility } = await deskForTest();
    await lock('2026-08');
    const stranger = await (await anotherFacility()).instructor();
    const attempt = async (more) => refusal(await owner.try.post(`${path}/sales`, saleOf(more)));
    expect(await attempt({ paidOn: '2026-09-16' })).toEqual([400, 'futureSale', 'paidOn']);
    expect(await attempt({ paidOn: '2026-08-31' })).toEqual([409, 'monthLocked', 'paidOn']);
    expect(await attempt({ instructorId: stranger.id })).toEqual([404, 'notFound', 'instructorId']);
    expect(await attempt({ startsOn: '2099-12-01' })).toEqual([400, 'endsTooLate', 'startsOn']);
    expect(await readMember()).toMatchObject({ memberships: [], joinedOn: null });
  });
});

describe('a correction', () => {
  it('moves the sale, its visit value and its mileage, and is no refund', async () => {
    const { owner, path, sell, visit, figures, facility, coach, giveLevel, readMember } = await deskForTest();
    await giveLevel(1);
    await facility.payRule(coach, { kind: 'lessonValuePct', pct: 100 });
    const sale = await sell({ paidOn: '2026-09-01' });
    await visit(sale.membershipId, '2026-09-02', { status: 'attended' });
    await giveLevel(5);

    const change = { amount: 150_000, paidOn: '2026-08-30', method: 'cash', reason: 'Typo' };
    const corrected = await owner.patch(`${path}/sales/${sale.id}`, change);
    expect(corrected).toMatchObject({ amount: 150_000, paidOn: '2026-08-30', method: 'cash', refunds: [] });
    expect(corrected.changes.map((entry) => entry.summary)).toEqual([
      'Corrected the sale of 10 sessions: ₩200,000 to ₩150,000, Sep 1, 2026 to Aug 30, 2026, card to cash. Reason: Typo',
      'Recorded the sale of 10 sessions for ₩200,000.',
    ]);
    expect(await figures()).toEqual({ income: 0, netSales: 0, pay: 15_000 });
    expect((await figures('2026-08')).income).toBe(150_000);
    expect((await readMember()).mileage).toBe(1500);
  });

  it('reaches the pass’s present holder after a transfer', async () => {
    const { owner, path, passPath, sell, visit, facility } = await deskForTest();
    const sale = await sell({ paidOn: '2026-09-01' });
    await visit(sale.membershipId, '2026-09-02', { status: 'attended' });
    const friend = await facility.member();
    const moved = await owner.post(`${passPath(sale.membershipId)}/transfer`, { memberId: friend.id });
    await owner.patch(`${path}/sales/${sale.id}`, { amount: 100_000, reason: 'Typo' });
    expect((await owner.get(`${passPath(moved.id)}/refund-quote`)).remainingValue).toBe(90_000);
    expect((await owner.get(`${passPath(moved.id)}/history`)).items).toMatchObject([{ value: 90_000 }]);
  });

  it('cannot change the value of a visit in a locked month', async () => {
    const { owner, path, sell, visit, lock } = await deskForTest();
    const sale = await sell({ startsOn: '2026-08-20' });
    await visit(sale.membershipId, '2026-08-25', { status: 'attended' });
    await lock('2026-08');
    const correct = (change) => owner.try.patch(`${path}/sales/${sale.id}`, { reason: 'Typo', ...change });
    expect(refusal(await correct({ amount: 100_000 }))).toEqual([409, 'visitValueLocked', 'amount']);
    expect(refusal(await correct({ paidOn: '2026-08-20' }))).toEqual([409, 'monthLocked', 'paidOn']);
    expect((await correct({ method: 'cash' })).status).toBe(200);
  });

  it('stays above and before its refunds', async () => {
    const { owner, path, sell, refund, clock } = await deskForTest();
    const sale = await sell();
    await refund(sale.membershipId, 50_000, { endsPass: false });
    clock.set('2026-09-20T00:00:00Z');
    const correct = (change) => owner.try.patch(`${path}/sales/${sale.id}`, { reason: 'Typo', ...change });
    expect(refusal(await correct({ amount: 49_999 }))).toEqual([409, 'belowRefunds', 'amount']);
    expect(refusal(await correct({ paidOn: '2026-09-16' }))).toEqual([409, 'afterRefund', 'paidOn']);
    expect(refusal(await correct({}))).toEqual([400, 'nothingToCorrect', 'amount']);
  });
});

describe('voiding', () => {
  it('leaves no sale, no mileage and no new member', async () => {
    const { owner, path, sell, figures, giveLevel, readMember } = await deskForTest();
    await giveLevel(1);
    const sale = await sell();
    await owner.post(`${path}/sales/${sale.id}/void`, { reason: 'Wrong member' });
    expect(await figures()).toMatchObject({ income: 0, netSales: 0 });
    expect(await readMember()).toMatchObject({ mileage: 0, joinedOn: null, status: 'noPass' });
  });

  it('is refused for a pass that was used, booked, refunded or paid in the app', async () => {
    const { owner, path, sell, visit, refund, buyInApp } = await deskForTest();
    const sales = [await sell(), await sell(), await sell(), await buyInApp()];
    await visit(sales[0].membershipId, '2026-09-15', { time: '07:00' });
    await visit(sales[1].membershipId, '2026-09-20');
    await refund(sales[2].membershipId, 1, { endsPass: false });
    const answers = sales.map(({ id }) => owner.try.post(`${path}/sales/${id}/void`, { reason: 'Mistake' }));
    expect((await Promise.all(answers)).map(({ body }) => body.code)).toEqual([
      'passUsed',
      'passBooked',
      'passRefunded',
      'paidInApp',
    ]);
  });
});

describe('re-crediting', () => {
  it('takes the sale’s refunds along, and shows on both statements', async () => {
    const { owner, path, sell, refund, figures, facility, coach } = await deskForTest();
    const other = await facility.instructor({ name: 'Other' });
    const sale = await sell();
    await refund(sale.membershipId, 30_000, { endsPass: false });
    const credited = await owner.put(`${path}/sales/${sale.id}/credit`, { instructorId: other.id });

    const summary = 'Moved the credit for 10 sessions from Coach to Other.';
    expect(credited.changes.filter((change) => change.summary === summary)).toHaveLength(1);
    expect((await figures()).netSales).toBe(0);
    expect((await figures('2026-09', other.id)).netSales).toBe(170_000);
    for (const { id } of [coach, other]) {
      const { items } = await owner.get(`${path}/settlement/2026-09/statements/${id}/changes`);
      expect(items[0]).toMatchObject({ summary, authorName: owner.name });
    }
  });

  it('tells an instructor their own share, and no colleague’s', async () => {
    const { owner, path, sell, facility, coach } = await deskForTest();
    const other = await facility.instructor({ name: 'Other' });
    const credits = [
      { instructorId: coach.id, pct: 30 },
      { instructorId: other.id, pct: 70 },
    ];
    await owner.put(`${path}/sales/${(await sell()).id}/credit`, { credits });
    const latest = async (who) =>
      (await who.get(`${path}/settlement/2026-09/statements/${who.id}/changes`)).items[0].summary;
    expect(await latest(coach)).toBe('Changed your credit for 10 sessions from 100% to 30%.');
    expect(await latest(other)).toBe('Changed your credit for 10 sessions from 0% to 70%.');
  });
});

it('refuses every edit of a locked month’s sale', async () => {
  const { owner, path, sell, lock } = await deskForTest();
  const sale = `${path}/sales/${(await sell({ paidOn: '2026-08-31' })).id}`;
  await lock('2026-08');
  const answers = [
    await owner.try.patch(sale, { paidOn: '2026-09-01', reason: 'Late' }),
    await owner.try.post(`${sale}/void`, { reason: 'Late' }),
    await owner.try.put(`${sale}/credit`, { instructorId: null }),
  ];
  expect(answers.map(({ body }) => body.code)).toEqual(['monthLocked', 'monthLocked', 'monthLocked']);
  expect((await owner.get(sale)).locked).toBe(true);
});

it('keeps a back-dated sale in its month when the time zone is corrected', async () => {
  const { owner, path, sell, figures } = await deskForTest();
  await sell({ paidOn: '2026-09-01' });
  await owner.patch(`${path}/setup`, { timeZone: 'America/Los_Angeles' });
  expect([(await figures('2026-08')).income, (await figures()).income]).toEqual([0, 200_000]);
});
