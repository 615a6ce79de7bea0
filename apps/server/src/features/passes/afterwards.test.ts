import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

// What a later correction does to a pass that has since moved on.

async function transferredTwiceAfterVisit() {
  const desk = await deskForTest();
  const { membershipId } = await desk.sell({ paidOn: '2026-09-01' });
  const visit = await desk.visit(membershipId, '2026-09-02', { status: 'attended' });
  const transfer = async (id) =>
    desk.owner.post(`${desk.passPath(id)}/transfer`, { memberId: (await desk.facility.member()).id });
  const current = await transfer((await transfer(membershipId)).id);
  expect(current.remainingSessions).toBe(9);
  return { ...desk, visit, current, sessionPath: `${desk.path}/sessions/${visit.sessionId}` };
}

it('gives a visit that is taken off the roster to whoever holds the pass now', async () => {
  const { owner, sessionPath, visit, current, readPass } = await transferredTwiceAfterVisit();
  await owner.delete(`${sessionPath}/roster/${visit.id}`);
  expect((await readPass(current.id)).remainingSessions).toBe(10);
});

it('gives a cancelled past session to whoever holds the pass now', async () => {
  const { owner, sessionPath, current, passPath } = await transferredTwiceAfterVisit();
  await owner.post(`${sessionPath}/cancel`, {});
  expect((await owner.get(`${passPath(current.id)}/refund-quote`)).remainingValue).toBe(200_000);
});

it('returns no mileage for used sessions through a change of pass, a transfer and a refund', async () => {
  const desk = await deskForTest();
  const { owner, path, passPath, member, ten } = desk;
  await owner.post(`${path}/members/${member.id}/mileage`, { delta: 200_000, reason: 'Prize' });
  const { membershipId } = await desk.buyInApp({ mileage: 200_000 });
  await desk.visit(membershipId, '2026-09-15', { time: '07:00', status: 'attended' });
  const change = { passTypeId: ten.id, price: 0, method: 'cash' };
  const { membership } = await owner.post(`${passPath(membershipId)}/change`, change);
  const friend = await desk.facility.member();
  const moved = await owner.post(`${passPath(membership.id)}/transfer`, { memberId: friend.id });

  expect((await desk.refund(moved.id, 0)).status).toBe(201);
  expect((await desk.readMember()).mileage).toBe(0);
});
