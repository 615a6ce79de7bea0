import { expect, it } from 'vitest';
import { newId } from '../../database/ids';
import { deskForTest } from '../../testing/desk';

async function deskWithCarryOver() {
  const desk = await deskForTest();
  const carry = (more = {}) =>
    desk.owner.try.post(`${desk.path}/carry-overs`, {
      memberId: desk.member.id,
      passTypeId: desk.ten.id,
      originalPrice: 1_650_000,
      totalSessions: 25,
      remainingSessions: 10,
      startsOn: '2026-06-01',
      endsOn: '2026-12-31',
      idempotencyKey: newId(),
      ...more,
    });
  return { ...desk, carry };
}

it('has a visit value and a refund value, but is no sale and makes no new member', async () => {
  const { owner, passPath, carry, visit, figures, facility, coach, readMember, refund, sell } =
    await deskWithCarryOver();
  await facility.payRule(coach, { kind: 'lessonValuePct', pct: 100 });
  const { id } = (await carry()).body;
  await visit(id, '2026-09-10', { status: 'attended' });
  expect(await figures()).toEqual({ income: 0, netSales: 0, pay: 66_000 });
  expect((await owner.get(`${passPath(id)}/refund-quote`)).suggested).toBe(429_000);

  await refund(id, 429_000);
  expect(await figures()).toEqual({ income: -429_000, netSales: 0, pay: 66_000 });
  await sell();
  expect((await readMember()).joinedOn).toBeNull();
});

it('values a period pass by its original days', async () => {
  const { owner, passPath, carry, facility, yoga } = await deskWithCarryOver();
  const { id: passTypeId } = await facility.passType([yoga], { kind: 'period' });
  const { body } = await carry({
    passTypeId,
    originalPrice: 320_000,
    startsOn: '2026-08-31',
    endsOn: '2026-11-28',
  });
  expect(body).toMatchObject({ totalSessions: null, totalDays: 90 });
  expect((await owner.get(`${passPath(body.id)}/refund-quote`)).suggested).toBe(231_111);
});

it('counts a retry once, names the field at fault, and can be voided', async () => {
  const { owner, passPath, carry, readMember } = await deskWithCarryOver();
  expect((await carry({ remainingSessions: 26 })).body.field).toBe('remainingSessions');
  expect((await carry({ endsOn: '2026-05-31' })).body.field).toBe('endsOn');
  const [{ body }] = await Promise.all([1, 2].map(() => carry({ idempotencyKey: 'one-and-the-same' })));
  await owner.post(`${passPath(body.id)}/void`);
  expect((await readMember()).memberships).toMatchObject([{ status: 'voided' }]);
});
