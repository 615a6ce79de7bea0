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
  expect(await owner.delete(`${sessionPath}/roster/${visit.id}`)).toEqual({ givenBack: 'toSuccessor' });
  expect((await readPass(current.id)).remainingSessions).toBe(10);
});

it('gives a cancelled past session to whoever holds the pass now', async () => {
  const { owner, sessionPath, current, passPath } = await transferredTwiceAfterVisit();
  await owner.post(`${sessionPath}/cancel`, {});
  expect((await owner.get(`${passPath(current.id)}/refund-quote`)).remainingValue).toBe(200_000);
});

async function visitedTwice() {
  const desk = await deskForTest();
  const { owner, path, facility, yoga } = desk;
  const { membershipId } = await desk.sell({ paidOn: '2026-09-01' });
  const visits = [];
  for (const day of ['2026-09-02', '2026-09-03'])
    visits.push(await desk.visit(membershipId, day, { status: 'attended' }));
  return {
    ...desk,
    membershipId,
    async changeTo(passType) {
      const { id: passTypeId } = await facility.passType([yoga], passType);
      return (await owner.post(`${desk.passPath(membershipId)}/change`, { passTypeId })).membership;
    },
    async removeVisit() {
      const { id, sessionId } = visits.pop();
      return (await owner.delete(`${path}/sessions/${sessionId}/roster/${id}`)).givenBack;
    },
  };
}

it('adds a removed visit to the pass that it was changed for, and to the old one if the change is voided', async () => {
  const { owner, path, membershipId, changeTo, removeVisit, readPass } = await visitedTwice();
  const twenty = await changeTo({ sessions: 20, price: 360_000 });
  expect(await removeVisit()).toBe('toSuccessor');
  expect(await readPass(twenty.id)).toMatchObject({
    totalSessions: 21,
    remainingSessions: 21,
    value: 360_000,
  });

  await owner.post(`${path}/sales/${twenty.purchaseId}/void`, { reason: 'Mistake' });
  expect(await removeVisit()).toBe('toPass');
  expect(await readPass(membershipId)).toMatchObject({
    status: 'active',
    totalSessions: 10,
    remainingSessions: 10,
  });
});

it('does not turn a removed visit into a session that is worth more', async () => {
  const { owner, path, membershipId, changeTo, removeVisit, readPass } = await visitedTwice();
  const lessons = await changeTo({ sessions: 10, price: 1_000_000 });
  expect(await removeVisit()).toBe('nothing');
  expect(await readPass(lessons.id)).toMatchObject({ totalSessions: 10, remainingSessions: 10 });

  await owner.post(`${path}/sales/${lessons.purchaseId}/void`, { reason: 'Mistake' });
  expect((await readPass(membershipId)).remainingSessions).toBe(9);
});

it('follows a change of pass and then a transfer', async () => {
  const { owner, passPath, facility, changeTo, removeVisit, readPass } = await visitedTwice();
  const twenty = await changeTo({ sessions: 20, price: 360_000 });
  const moved = await owner.post(`${passPath(twenty.id)}/transfer`, {
    memberId: (await facility.member()).id,
  });
  await removeVisit();
  expect(await readPass(moved.id)).toMatchObject({ totalSessions: 21, remainingSessions: 21 });
});

it('says that nothing was given back once the pass is refunded, or changed for one without sessions', async () => {
  const refunded = await visitedTwice();
  await refunded.refund(refunded.membershipId, 100_000);
  expect(await refunded.removeVisit()).toBe('nothing');

  const changed = await visitedTwice();
  await changed.changeTo({ kind: 'period' });
  expect(await changed.removeVisit()).toBe('nothing');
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
