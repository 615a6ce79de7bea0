import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

it('moves what is left with its end date and visit value, and changes nobody’s sales', async () => {
  const desk = await deskForTest();
  const { owner, passPath, visit, facility, figures } = desk;
  await facility.payRule(desk.coach, { kind: 'lessonValuePct', pct: 100 });
  const { membershipId } = await desk.sell({ paidOn: '2026-09-01' });
  await visit(membershipId, '2026-09-02', { status: 'attended' });
  const future = await visit(membershipId, '2026-09-20');
  const friend = await facility.member();

  const moved = await owner.post(`${passPath(membershipId)}/transfer`, { memberId: friend.id });
  expect(moved).toMatchObject({ memberId: friend.id, remainingSessions: 9, endsOn: '2026-11-29' });
  expect((await desk.readPass(membershipId)).status).toBe('transferred');
  expect(await desk.statusOf(future)).toBe('cancelled');
  await visit(moved.id, '2026-09-15', { time: '07:00', status: 'attended' });
  expect(await figures()).toEqual({ income: 200_000, netSales: 200_000, pay: 40_000 });
  for (const [id, type] of [
    [membershipId, 'transferOut'],
    [moved.id, 'transferIn'],
  ]) {
    const { items } = await owner.get(`${passPath(id)}/history`);
    expect(items).toContainEqual(expect.objectContaining({ type, value: 180_000 }));
  }
});

it('is refunded at the desk, to the new holder, against the original credit', async () => {
  const desk = await deskForTest();
  const { owner, path, passPath, refund, payments } = desk;
  await desk.giveLevel(1);
  const sale = await desk.buyInApp();
  await owner.put(`${path}/sales/${sale.id}/credit`, { instructorId: desk.coach.id });
  await refund(sale.membershipId, 20_000, { endsPass: false });
  const friend = await desk.facility.member();
  const moved = await owner.post(`${passPath(sale.membershipId)}/transfer`, { memberId: friend.id });

  expect((await refund(sale.membershipId, 1)).body.code).toBe('passEnded');
  expect((await refund(moved.id, 180_001)).body.code).toBe('refundTooLarge');
  await refund(moved.id, 180_000, { method: 'bankTransfer' });
  expect(payments.taken).toBe(180_000);
  expect(await desk.figures()).toMatchObject({ income: 0, netSales: 0 });
  expect((await friend.get(`/me/memberships/${moved.id}/history`)).items[0]).toMatchObject({
    type: 'refund',
    method: 'bankTransfer',
  });
  expect([(await desk.readMember()).mileage, (await desk.readMember(friend.id)).mileage]).toEqual([0, 0]);
});

it('gives a frozen period pass no extra days', async () => {
  const { owner, passPath, sell, facility, yoga } = await deskForTest();
  const monthly = await facility.passType([yoga], { kind: 'period' });
  const { membershipId } = await sell({ passTypeId: monthly.id, amount: 150_000, paidOn: '2026-09-01' });
  await owner.post(`${passPath(membershipId)}/freezes`, { startsOn: '2026-09-11', endsOn: '2026-09-20' });
  const moved = await owner.post(`${passPath(membershipId)}/transfer`, {
    memberId: (await facility.member()).id,
  });
  expect(moved).toMatchObject({ status: 'frozen', endsOn: '2026-10-10', remainingDays: 20 });
  expect((await owner.get(`${passPath(moved.id)}/refund-quote`)).remainingValue).toBe(100_000);
  const thawed = await owner.post(`${passPath(moved.id)}/freezes/${moved.freezes[0].id}/end`);
  expect(thawed).toMatchObject({ status: 'active', endsOn: '2026-10-04', remainingDays: 20 });
});

it('is refused to its own holder, to another facility’s member, and once expired', async () => {
  const { owner, passPath, sell, member, facility, anotherFacility, clock } = await deskForTest();
  const { membershipId } = await sell();
  const codeFor = async ({ id }) =>
    (await owner.try.post(`${passPath(membershipId)}/transfer`, { memberId: id })).body.code;
  expect(await codeFor(member)).toBe('sameHolder');
  expect(await codeFor(await (await anotherFacility()).member())).toBe('notFound');
  clock.set('2026-12-14T00:00:00Z');
  expect(await codeFor(await facility.member())).toBe('passExpired');
});
