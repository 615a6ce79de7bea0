import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { takeLocks } from '../../database/locks';
import { POSTGRES_URL } from '../../testing/database';
import { deskForTest } from '../../testing/desk';
import { rowsMatching } from '../../testing/dump';
import { monthPath, statementPath, wholeMonth } from '../settlement/testing/months';

const EMAIL = 'zelda@example.com';

/** Minji signs in by phone, and the desk has added her a second time by e-mail. Each record holds a pass. */
async function addedTwice(name = 'MIN JI') {
  const desk = await deskForTest({ now: '2026-08-10T00:00:00Z' });
  const { owner, path, member, facility } = desk;
  await facility.payRule(desk.coach, { kind: 'perMember', amount: 5000 });
  const second = await owner.post(`${path}/members`, { name, contact: EMAIL });
  const passes = [];
  for (const { id: memberId } of [member, second])
    passes.push((await desk.sell({ memberId, paidOn: '2026-08-01' })).membershipId);
  return {
    ...desk,
    second,
    passes,
    listed: async () => (await owner.get(`${path}/members`)).items.map(({ id }) => id),
    async attendTwice(day) {
      const session = await facility.session(desk.yoga, { day, instructorId: desk.coach.id });
      for (const memberId of [second.id, member.id])
        await owner.post(`${path}/sessions/${session.id}/roster`, { memberId });
      return `${path}/sessions/${session.id}`;
    },
    merge: () => owner.post(`${path}/members/${member.id}/merge`, { otherId: second.id }),
  };
}

it('makes one member of two records', async () => {
  const desk = await addedTwice();
  const { owner, path, member, second, passes } = desk;
  await desk.giveLevel(1);
  const gold = await owner.post(`${path}/levels`, { name: 'Gold', mileageRatePct: 0 });
  await owner.patch(`${path}/members/${second.id}`, { levelId: gold.id });
  await owner.post(`${path}/members/${member.id}/mileage`, { delta: 1000, reason: 'Prize' });
  await owner.post(`${path}/members/${second.id}/mileage`, { delta: 2000, reason: 'Prize' });
  const offer = { name: 'Welcome', memberId: second.id, discountAmount: 500, expiresOn: '2026-12-31' };
  const coupon = await owner.post(`${path}/coupons`, offer);
  await desk.visit(passes[0], '2026-08-03', { status: 'attended' });
  await desk.visit(passes[1], '2026-08-04', { status: 'attended' });
  expect((await desk.figures('2026-08')).pay).toBe(10_000);

  await desk.merge();
  expect((await desk.figures('2026-08')).pay).toBe(5000);
  expect(await desk.listed()).toEqual([member.id]);
  expect(await owner.get(`${path}/dashboard`)).toMatchObject({ newMembers: 1 });
  expect(await desk.readMember(second.id)).toMatchObject({
    id: member.id,
    name: 'Minji',
    contacts: [{ value: member.contact }, { value: EMAIL }],
    phone: member.contact,
    level: { name: 'Gold' },
    mileage: 3000,
    memberships: [{ remainingSessions: 9 }, { remainingSessions: 9 }],
  });
  const sale = await desk.buyInApp({ couponId: coupon.id, mileage: 3000 });
  expect((await owner.get(`${path}/sales/${sale.id}`)).amount).toBe(196_500);
});

it('keeps one seat where both records had one, and gives the other session back', async () => {
  const desk = await addedTwice();
  const sessions = [await desk.attendTwice('2026-08-03'), await desk.attendTwice('2026-08-20')];
  await desk.merge();
  for (const session of sessions)
    expect(await desk.owner.get(session)).toMatchObject({ bookedCount: 1, roster: [{ name: 'Minji' }] });
  expect((await desk.readMember()).memberships.map((pass) => pass.remainingSessions)).toEqual([8, 10]);
  const { items } = await desk.owner.get(`${statementPath(desk.facility, '2026-08', desk.coach)}/changes`);
  expect(items.filter(({ summary }) => summary.includes('merged'))).toHaveLength(2);
});

it('leaves a locked month as it was, and still erases both names with the account', async () => {
  const desk = await addedTwice();
  const { owner, facility } = desk;
  await desk.attendTwice('2026-08-03');
  await desk.visit(desk.passes[1], '2026-08-04', { status: 'attended' });
  desk.clock.set('2026-09-02T00:00:00Z');
  await desk.lock('2026-08');
  const august = async () => [
    await wholeMonth(facility, '2026-08'),
    await owner.get(`${monthPath(facility, '2026-08')}/export?format=csv`),
  ];
  const before = await august();

  await desk.merge();
  expect(await desk.listed()).toHaveLength(1);
  expect(await august()).toEqual(before);
  const [{ instructorId }] = before[0].overview.instructors;
  const { rules } = await owner.get(`${facility.path}/instructors/${instructorId}/pay`);
  const preview = `${monthPath(facility, '2026-08')}/statements/${instructorId}/preview`;
  expect((await owner.post(preview, { rules })).difference).toBe(0);
  await desk.member.delete('/me');
  expect(await rowsMatching(desk.db, /zelda|min ?ji/i)).toEqual([]);
  expect((await desk.figures('2026-08')).pay).toBe(10_000);
});

it('leaves nothing behind on the merged record when the desk is using it at that moment', async () => {
  const desk = await addedTwice();
  const { owner, path, second, saleOf, db } = desk;
  const selling = async () => {
    for (let count = 0; count < 6; count++) {
      const { status } = await owner.try.post(`${path}/sales`, saleOf({ memberId: second.id }));
      expect([201, 404]).toContain(status);
    }
  };
  await Promise.all([selling(), selling(), desk.merge()]);
  const holders = await db.selectFrom('memberships').select('memberId').distinct().execute();
  expect(holders).toEqual([{ memberId: desk.member.id }]);
});

it.runIf(POSTGRES_URL)(
  'waits for a person who is changing their phone, and makes a coupon wait for it',
  async () => {
    const { owner, path, member, second, context } = await addedTwice();
    const coupon = { name: 'Late', memberId: member.id, discountAmount: 500, expiresOn: '2026-12-31' };
    const answers = [];
    await context.database.write(async (tx) => {
      await takeLocks(tx, { people: [member.userId] });
      answers.push(owner.try.patch(`${path}/members/${second.id}`, { contact: member.contact, merge: true }));
      await sleep(300);
      answers.push(owner.try.post(`${path}/coupons`, coupon));
      await sleep(100);
      await tx.updateTable('members').set({ phoneLast4: '0000' }).where('id', '=', member.id).execute();
    });
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([200, 404]);
  },
);

it('merges with the member who has a typed contact, but only on purpose', async () => {
  const { owner, path, person, ten, sell, readMember, member } = await deskForTest();
  const buyer = await person({ contact: EMAIL, name: 'Buyer' });
  await buyer.post('/checkout', { passTypeId: ten.id, idempotencyKey: 'first-purchase' });
  const { id } = await owner.post(`${path}/members`, { name: 'Walk-in' });
  await sell({ memberId: id });
  await owner.patch(`${path}/members/${id}`, { contact: EMAIL });
  expect((await readMember(id)).memberships).toHaveLength(1);

  await owner.patch(`${path}/members/${id}`, { contact: EMAIL, merge: true });
  expect((await buyer.get('/me/memberships')).items).toMatchObject([{ memberId: id }, { memberId: id }]);
  expect((await owner.get(`${path}/members`)).items.map((row) => row.id)).toEqual([member.id, id]);
});

it('adds someone whose checkout failed with only what the desk typed, and puts their next purchase there', async () => {
  const { owner, path, person, ten, payments, readMember } = await deskForTest();
  const buyer = await person({ contact: EMAIL, name: 'Buyer' });
  payments.outcome = 'failed';
  const order = { passTypeId: ten.id, idempotencyKey: 'first-purchase', kioskPhone: '+821055556666' };
  expect((await buyer.try.post('/checkout', order)).body.code).toBe('paymentFailed');
  const added = await owner.post(`${path}/members`, { name: 'Typed', contact: EMAIL, refuseShared: true });
  payments.outcome = 'paid';
  await buyer.post('/checkout', order);
  expect(await readMember(added.id)).toMatchObject({ name: 'Typed', phone: null, memberships: [{}] });
});

it('still counts a pass as used when its only visit was a second seat in a locked month', async () => {
  const { owner, path, passPath, member, facility, yoga, ten, clock, lock } = await deskForTest({
    now: '2026-08-10T00:00:00Z',
  });
  const second = await owner.post(`${path}/members`, { name: 'Twin', contact: EMAIL });
  const session = await facility.session(yoga, { day: '2026-08-03' });
  const carried = { passTypeId: ten.id, originalPrice: 200_000, remainingSessions: 5 };
  const days = { startsOn: '2026-06-01', endsOn: '2026-12-31' };
  let pass;
  for (const { id: memberId } of [member, second]) {
    pass = await owner.post(`${path}/carry-overs`, {
      ...carried,
      ...days,
      memberId,
      idempotencyKey: memberId,
    });
    await owner.post(`${path}/sessions/${session.id}/roster`, { memberId });
  }
  clock.set('2026-09-02T00:00:00Z');
  await lock('2026-08');
  await owner.patch(`${path}/members/${member.id}`, { contact: EMAIL, merge: true });

  const { items } = await owner.get(`${passPath(pass.id)}/history`);
  expect(items.map(({ day }) => day)).toContain('2026-08-03');
  expect((await owner.try.post(`${passPath(pass.id)}/void`)).body.code).toBe('passUsed');
});

it('gives a ticket’s money back at once when a merge has given its buyer that seat meanwhile', async () => {
  const desk = await addedTwice();
  const { owner, path, facility, yoga, member, second, payments } = desk;
  const session = await facility.session(yoga, { day: '2026-08-20' });
  const ticket = await facility.passType([yoga], { kind: 'oneTime', sessions: 1, price: 20_000 });
  await owner.post(`${path}/sessions/${session.id}/roster`, { memberId: second.id });
  const purchase = payments.purchase.bind(payments);
  payments.purchase = (...order) => desk.merge().then(() => purchase(...order));

  const order = { passTypeId: ticket.id, slot: { sessionId: session.id }, idempotencyKey: 'one-ticket' };
  expect((await member.try.post('/checkout', order)).body.code).toBe('offerGone');
  expect(payments.taken).toBe(0);
  expect((await owner.get(`${path}/sessions/${session.id}`)).bookedCount).toBe(1);
});

it('keeps no name of a stranger whose failed checkout a mistyped contact took in', async () => {
  const { owner, path, person, ten, payments, db } = await deskForTest();
  const stranger = await person({ contact: EMAIL, name: 'Zelda' });
  payments.outcome = 'failed';
  await stranger.try.post('/checkout', { passTypeId: ten.id, idempotencyKey: 'first-purchase' });
  const { id } = await owner.post(`${path}/members`, { name: 'Typed', contact: EMAIL });
  await owner.patch(`${path}/members/${id}`, { contact: 'typed@example.com' });
  await stranger.delete('/me');
  expect(await rowsMatching(db, /zelda/i)).toEqual([]);
});
