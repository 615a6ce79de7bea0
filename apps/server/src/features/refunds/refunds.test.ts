import { MINUTE } from '@facility/domain/calendar';
import { describe, expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

describe('a refund at the desk', () => {
  it('shows its working, with the fee that the pass was sold with', async () => {
    const { owner, path, passPath, sell, visit } = await deskForTest();
    const { membershipId } = await sell({ paidOn: '2026-09-01' });
    await visit(membershipId, '2026-09-02', { status: 'attended' });
    await visit(membershipId, '2026-09-03');
    await visit(membershipId, '2026-09-20');
    await owner.patch(`${path}/setup`, { refundFeePct: 50 });
    expect(await owner.get(`${passPath(membershipId)}/refund-quote`)).toMatchObject({
      unused: 8,
      remainingValue: 160_000,
      fee: 20_000,
      suggested: 140_000,
      futureBookings: 1,
    });
  });

  it('ends the pass, frees its future seats and keeps past visits’ value', async () => {
    const { sell, visit, refund, statusOf, figures, facility, coach, payments, db } = await deskForTest();
    await facility.payRule(coach, { kind: 'lessonValuePct', pct: 50 });
    const { membershipId } = await sell({ paidOn: '2026-09-01' });
    const past = await visit(membershipId, '2026-09-02', { status: 'attended' });
    const future = await visit(membershipId, '2026-09-15', { time: '09:30' });

    const { body } = await refund(membershipId, 160_000);
    expect(body).toMatchObject({ status: 'paid', membership: { status: 'refunded', remainingSessions: 9 } });
    expect([await statusOf(past), await statusOf(future)]).toEqual(['attended', 'cancelled']);
    const seats = await db.selectFrom('sessions').select('bookedCount').orderBy('startsAt').execute();
    expect(seats).toEqual([{ bookedCount: 1 }, { bookedCount: 0 }]);
    expect(await figures()).toEqual({ income: 40_000, netSales: 40_000, pay: 10_000 });
    expect(payments.movements.size).toBe(0);
  });

  it('can leave the pass usable, and never passes what was paid', async () => {
    const { sell, visit, refund, statusOf } = await deskForTest();
    const { membershipId } = await sell();
    const booking = await visit(membershipId, '2026-09-20');
    expect((await refund(membershipId, 50_000, { endsPass: false })).body.membership.status).toBe('active');
    expect(await statusOf(booking)).toBe('reserved');
    expect((await refund(membershipId, 150_001)).body).toEqual({
      code: 'refundTooLarge',
      message: 'At most ₩150,000 is left to refund.',
      field: 'amount',
    });
    expect((await refund(membershipId, 130_000)).status).toBe(201);
    expect((await refund(membershipId, 20_000)).status).toBe(201);
    expect((await refund(membershipId, 1)).body.code).toBe('refundTooLarge');
  });

  it('counts a retry once', async () => {
    const { sell, refund, figures } = await deskForTest();
    const { membershipId } = await sell();
    const same = { endsPass: false, idempotencyKey: 'one-and-the-same' };
    const answers = await Promise.all([1, 2].map(() => refund(membershipId, 10_000, same)));
    expect(answers[1].body.id).toBe(answers[0].body.id);
    expect((await refund(membershipId, 20_000, same)).body.code).toBe('keyReused');
    expect((await figures()).income).toBe(190_000);
  });

  it('of a locked month’s sale lands in the current month', async () => {
    const { sell, refund, figures, lock, facility, coach } = await deskForTest();
    await facility.payRule(coach, { kind: 'salesPct', pct: 10, startsOn: '2026-08-01' });
    const { membershipId } = await sell({ paidOn: '2026-08-10' });
    await lock('2026-08');
    await refund(membershipId, 50_000);
    expect(await figures('2026-08')).toEqual({ income: 200_000, netSales: 200_000, pay: 20_000 });
    expect(await figures()).toEqual({ income: -50_000, netSales: -50_000, pay: -5000 });
  });

  it('of nothing ends the pass and writes no payment', async () => {
    const { sell, refund, db } = await deskForTest();
    const { membershipId } = await sell();
    expect((await refund(membershipId, 0, { endsPass: false })).body.code).toBe('nothingToRefund');
    expect((await refund(membershipId, 0)).body).toMatchObject({
      id: null,
      membership: { status: 'refunded' },
    });
    expect(await db.selectFrom('payments').select('type').execute()).toEqual([{ type: 'purchase' }]);
  });
});

it('gives a ticket’s coupon back when the facility cancels its session', async () => {
  const { owner, path, member, facility, yoga, buyInApp, payments } = await deskForTest();
  const coupon = { name: 'Gift', memberId: member.id, discountPct: 20, expiresOn: '2026-09-30' };
  const { id: couponId } = await owner.post(`${path}/coupons`, coupon);
  const { id: passTypeId } = await facility.passType([yoga], { kind: 'oneTime' });
  const { id: sessionId } = await facility.session(yoga);
  await buyInApp({ passTypeId, couponId, slot: { sessionId } });
  const coupons = async () => (await owner.get(`${path}/coupons?memberId=${member.id}`)).items;
  expect([payments.taken, await coupons()]).toMatchObject([20_000, [{ used: true }]]);

  await owner.post(`${path}/sessions/${sessionId}/cancel`, { scope: 'one' });
  expect([payments.taken, await coupons()]).toMatchObject([0, [{ used: false }]]);
});

describe('mileage', () => {
  it('is taken back and returned in proportion', async () => {
    const { owner, path, member, buyInApp, giveLevel, refund, readMember } = await deskForTest();
    await giveLevel(5);
    await owner.post(`${path}/members/${member.id}/mileage`, { delta: 20_000, reason: 'Welcome' });
    const { membershipId } = await buyInApp({ mileage: 20_000 });
    expect((await readMember()).mileage).toBe(9000);
    await refund(membershipId, 45_000, { endsPass: false });
    expect((await readMember()).mileage).toBe(9000 - 2250 + 5000);
    await refund(membershipId, 135_000);
    expect((await readMember()).mileage).toBe(20_000);
  });

  it('that paid for a whole pass comes back for what is unused, once', async () => {
    const { owner, path, member, buyInApp, visit, refund, readMember } = await deskForTest();
    await owner.post(`${path}/members/${member.id}/mileage`, { delta: 200_000, reason: 'Prize' });
    const { membershipId } = await buyInApp({ mileage: 200_000 });
    await visit(membershipId, '2026-09-15', { time: '07:00', status: 'attended' });
    await refund(membershipId, 0);
    await refund(membershipId, 0);
    expect((await readMember()).mileage).toBe(180_000);
  });
});

describe('a refund through the payment service', () => {
  it('changes nothing when it fails, and can be sent again', async () => {
    const { buyInApp, visit, refund, payments, readMember, statusOf, giveLevel, figures } =
      await deskForTest();
    await giveLevel(5);
    const { membershipId } = await buyInApp();
    const booking = await visit(membershipId, '2026-09-20');
    const before = await readMember();
    const same = { idempotencyKey: 'one-and-the-same' };

    payments.outcome = 'failed';
    expect((await refund(membershipId, 200_000, same)).status).toBe(402);
    expect(await readMember()).toEqual(before);
    expect(await statusOf(booking)).toBe('reserved');
    expect((await figures()).income).toBe(200_000);

    payments.outcome = 'paid';
    expect((await refund(membershipId, 200_000, same)).body.status).toBe('paid');
    expect(payments.taken).toBe(0);
  });

  it.each(['timeout', 'late'])('blocks the pass after a %s, until it is settled once', async (outcome) => {
    const desk = await deskForTest({ services: { paymentTimeoutMs: 50 } });
    const { owner, member, passPath, payments, facility, refund, figures } = desk;
    const { membershipId } = await desk.buyInApp();
    const session = await facility.session(desk.yoga);
    const friend = await facility.member();

    payments.outcome = outcome;
    expect((await refund(membershipId, 120_000)).body).toMatchObject({
      status: 'pending',
      membership: { status: 'active', refundPending: true },
    });
    const blocked = [
      await refund(membershipId, 1),
      await owner.try.post(`${passPath(membershipId)}/transfer`, { memberId: friend.id }),
      await member.try.post('/bookings', { membershipId, slot: { sessionId: session.id } }),
    ];
    expect(blocked.map(({ body }) => body.code)).toEqual(blocked.map(() => 'refundPending'));
    expect((await figures()).income).toBe(200_000);

    payments.outcome = 'paid';
    desk.clock.advance(MINUTE);
    await Promise.all([desk.runJobs(), desk.runJobs()]);
    expect(await desk.readPass(membershipId)).toMatchObject({ status: 'refunded', refundPending: false });
    expect([payments.taken, (await figures()).income]).toEqual([80_000, 80_000]);
  });
});

it('asks about refunds in doubt side by side, so a silent service holds up none behind the first', async () => {
  const { payments, clock, context, runJobs, buyInApp, refund } = await deskForTest();
  const passes = [await buyInApp(), await buyInApp()];
  payments.outcome = 'timeout';
  await Promise.all(passes.map(({ membershipId }) => refund(membershipId, 1000)));

  // It answers nobody until it has been asked about both.
  const waiting = [];
  payments.lookup = (providerRef) =>
    new Promise((resolve) => {
      if (waiting.push(() => resolve({ providerRef, status: 'paid' })) === 2)
        waiting.forEach((answer) => answer());
    });
  clock.advance(MINUTE);
  await runJobs();
  const refunds = context.database.db.selectFrom('payments').select('status').where('type', '=', 'refund');
  expect(await refunds.execute()).toEqual([{ status: 'paid' }, { status: 'paid' }]);
});
