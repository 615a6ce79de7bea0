import { MINUTE } from '@facility/domain/calendar';
import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

async function deskWithChange(options?) {
  const desk = await deskForTest(options);
  const { facility, owner, passPath, yoga } = desk;
  return {
    ...desk,
    twenty: await facility.passType([yoga], { name: '20 sessions', sessions: 20, price: 360_000 }),
    two: await facility.passType([yoga], { name: '2 sessions', sessions: 2, price: 50_000 }),
    change: (membershipId, passType, more = {}) =>
      owner.try.post(`${passPath(membershipId)}/change`, { passTypeId: passType.id, ...more }),
  };
}

it('sells only the difference, with no fee, and values visits at the new pass’s whole price', async () => {
  const { sell, visit, change, twenty, figures, facility, coach } = await deskWithChange();
  await facility.payRule(coach, { kind: 'lessonValuePct', pct: 100 });
  const { membershipId } = await sell({ paidOn: '2026-09-01' });
  await visit(membershipId, '2026-09-02', { status: 'attended' });

  expect((await change(membershipId, twenty, { expectedDifference: 160_000 })).body.code).toBe(
    'valueChanged',
  );
  const { body } = await change(membershipId, twenty, { expectedDifference: 180_000 });
  expect(body).toMatchObject({ movedValue: 180_000, membership: { value: 360_000, remainingSessions: 20 } });
  const sales = await facility.owner.get(`${facility.path}/members/${body.membership.memberId}/sales`);
  expect(sales.items.map(({ amount }) => amount)).toEqual([180_000, 200_000]);
  expect(sales.items[0]).toEqual({
    id: body.membership.purchaseId,
    passName: '20 sessions',
    amount: 180_000,
    paidOn: '2026-09-15',
  });
  await visit(body.membership.id, '2026-09-15', { time: '07:00', status: 'attended' });
  expect(await figures()).toEqual({ income: 380_000, netSales: 380_000, pay: 20_000 + 18_000 });
  expect((await change(membershipId, twenty)).body.code).toBe('passEnded');
});

it('refunds a negative difference, and moves the earliest bookings that the new pass allows', async () => {
  const { sell, visit, change, two, figures, facility, statusOf, readPass } = await deskWithChange();
  const pilates = await facility.classType({ name: 'Pilates' });
  const { membershipId } = await sell();
  const bookings = [await visit(membershipId, '2026-09-16', { classType: pilates })];
  for (const day of [17, 18, 19]) bookings.push(await visit(membershipId, `2026-09-${day}`));

  const { body } = await change(membershipId, two);
  expect(body).toMatchObject({ difference: -150_000, membership: { value: 50_000, remainingSessions: 0 } });
  expect(await Promise.all(bookings.map(statusOf))).toEqual([
    'cancelled',
    'reserved',
    'reserved',
    'cancelled',
  ]);
  expect(await readPass(membershipId)).toMatchObject({ status: 'changed', remainingSessions: 10 });
  expect(await figures()).toMatchObject({ income: 50_000, netSales: 50_000 });
});

it('writes no payment for an even swap, and the new pass is still refunded against the sale', async () => {
  const { sell, change, two, refund, figures, db } = await deskWithChange();
  const { body } = await change((await sell()).membershipId, two, { price: 200_000 });
  expect(await db.selectFrom('payments').select('id').execute()).toHaveLength(1);
  await refund(body.membership.id, 200_000);
  expect(await figures()).toMatchObject({ income: 0, netSales: 0 });
});

it('refunds a topped-up pass from each purchase, latest first, or from none if the service fails', async () => {
  const { buyInApp, change, twenty, refund, figures, coach, payments, readPass } = await deskWithChange();
  const { body } = await change((await buyInApp()).membershipId, twenty, { instructorId: coach.id });
  const { id } = body.membership;

  payments.outcome = 'failed';
  expect((await refund(id, 300_000)).status).toBe(402);
  expect(await readPass(id)).toMatchObject({ status: 'active', refundedValue: 0 });
  expect(await figures()).toMatchObject({ income: 360_000, netSales: 160_000 });

  payments.outcome = 'paid';
  await refund(id, 300_000);
  expect(await figures()).toMatchObject({ income: 60_000, netSales: 0 });
  expect(payments.taken).toBe(60_000);
  expect((await refund(id, 60_001)).body.code).toBe('refundTooLarge');
});

it('waits for the payment service before it changes anything', async () => {
  const desk = await deskWithChange({ services: { paymentTimeoutMs: 50 } });
  const { change, two, payments, readMember } = desk;
  const { membershipId } = await desk.buyInApp();
  const passes = async () => (await readMember()).memberships.map(({ name, status }) => `${name} ${status}`);

  payments.outcome = 'failed';
  expect((await change(membershipId, two)).status).toBe(402);
  payments.outcome = 'late';
  expect((await change(membershipId, two)).body.status).toBe('pending');
  expect(await passes()).toEqual(['10 sessions active']);

  desk.clock.advance(MINUTE);
  await desk.runJobs();
  expect(await passes()).toEqual(['2 sessions active', '10 sessions changed']);
  expect(payments.taken).toBe(50_000);
});

it('is undone by voiding the difference, and until then fixes the first sale’s amount', async () => {
  const { owner, path, sell, change, twenty, readPass, figures } = await deskWithChange();
  const sale = await sell();
  const before = await readPass(sale.membershipId);
  const { purchaseId } = (await change(sale.membershipId, twenty)).body.membership;
  const correction = await owner.try.patch(`${path}/sales/${sale.id}`, { amount: 1, reason: 'Typo' });
  expect(correction.body.code).toBe('passChangedSince');

  await owner.post(`${path}/sales/${purchaseId}/void`, { reason: 'Wrong pass' });
  expect(await readPass(sale.membershipId)).toEqual(before);
  expect((await figures()).income).toBe(200_000);
});
