import { describe, expect, test } from 'vitest';
import { getFacility } from '../../records/facilities/facility';
import { lockedWorkload } from '../../records/pay/locked/workload';
import { studioForTest } from '../../testing/forTest';
import { freeSlot, givenShop } from './testing/shop';

const LATE = '2026-09-16T09:00:00+09:00';

async function given(terms = {}) {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const instructor = await shop.instructor();
  const session = await shop.session(shop.yoga, { instructorId: instructor.id, ...terms });
  async function booked(slot = session, passType = shop.tenPass) {
    const member = await shop.holder({}, {}, passType);
    const { id, sessionId } = (await member.book(slot)).body;
    const act = (action, body?) => member.try.post(`/bookings/${id}/${action}`, body);
    return { ...member, bookingId: id, sessionId, act };
  }
  return { studio, shop, instructor, session, booked, path: `${shop.path}/sessions/${session.id}` };
}

describe('"I can’t come"', () => {
  test('frees the seat and the time, and keeps the session spent', async () => {
    const { studio, shop, session, booked, path } = await given();
    const member = await booked();
    expect((await member.act('cannot-come')).body.code).toBe('canStillCancel');
    studio.clock.set(LATE);
    expect((await member.act('cannot-come')).body).toMatchObject({ status: 'cancelled', forfeited: true });
    expect((await member.act('cannot-come')).body.code).toBe('alreadyCancelled');
    expect([await shop.seats(session), await shop.balance(member.pass)]).toEqual([0, 9]);
    expect(JSON.stringify(await member.get(`/me/memberships/${member.pass.id}/history`))).toContain(
      '"forfeited":true',
    );
    expect((await shop.owner.get(`${path}/waitlist`)).cannotCome).toMatchObject([{ name: member.name }]);
    expect((await member.book(await shop.session(shop.pilates, { time: '10:30' }))).status).toBe(201);
    const voided = await shop.owner.try.post(`${shop.path}/sales/${member.pass.purchaseId}/void`, {
      reason: 'Oops',
    });
    expect(voided.status).toBe(409);
  });

  test('does not stand in the way of a freeze until the class starts', async () => {
    const { studio, shop, booked } = await given();
    const [early, late] = [await booked(), await booked()];
    const freeze = ({ pass }) =>
      shop.owner.try.post(`${shop.path}/memberships/${pass.id}/freezes`, {
        startsOn: '2026-09-16',
        endsOn: '2026-09-20',
      });
    studio.clock.set(LATE);
    for (const member of [early, late]) await member.act('cannot-come');
    expect([(await freeze(early)).body.code, await shop.balance(early.pass)]).toEqual([undefined, 9]);
    studio.clock.set('2026-09-16T12:00:00+09:00');
    expect((await freeze(late)).body.code).toBe('usedInFreeze');
  });

  test('is given back once by a closure, to the pass that it was transferred to, and lists no deleted account', async () => {
    const { studio, shop, booked, path } = await given();
    const [giver, gone, taker] = [await booked(), await booked(), await shop.member()];
    studio.clock.set(LATE);
    for (const member of [giver, gone]) await member.act('cannot-come');
    await shop.owner.post(`${shop.path}/memberships/${giver.pass.id}/transfer`, { memberId: taker.id });
    await gone.delete('/me');
    await shop.owner.post(`${shop.path}/closures`, {
      startsOn: '2026-09-16',
      endsOn: '2026-09-16',
      extendsPasses: true,
    });
    await studio.runJobs();

    expect((await taker.get('/me/memberships')).items).toMatchObject([{ remainingSessions: 10 }]);
    const told = (await shop.owner.get(`${shop.path}/messages`)).items.map(({ memberId }) => memberId);
    expect([told.includes(giver.id), told.includes(gone.id)]).toEqual([true, false]);
    const { items } = await shop.owner.get(`${path}/cancelled-roster`);
    expect(items.find(({ memberId }) => memberId === gone.id)).toMatchObject({ name: null, delivery: null });
  });

  test('is for group classes that have not started', async () => {
    const { studio, shop, booked } = await given();
    const court = await shop.court();
    const player = await booked(freeSlot(court, '11:00'), await shop.passType([court]));
    const member = await booked();
    studio.clock.set('2026-09-16T10:00:00+09:00');
    expect((await player.act('cannot-come')).body.code).toBe('notGroupClass');
    expect((await member.act('cannot-come')).body.code).toBe('sessionStarted');
  });

  test('gives no refund of a ticket, unless the class is then cancelled', async () => {
    const { studio, shop, session, booked, path } = await given();
    const [member, stays, buyer] = [await booked(), await booked(), await studio.person()];
    const ticket = `/bookings/${(await shop.buy(buyer, session)).body.bookingId}`;
    studio.clock.set(LATE);
    await member.act('cannot-come');
    expect((await buyer.post(`${ticket}/cannot-come`)).ticketRefund).toBeNull();
    expect((await buyer.try.post(`${ticket}/refund`)).body.code).toBe('ticketInUse');

    await shop.owner.post(`${path}/cancel`, {});
    expect([await shop.balance(member.pass), await shop.balance(stays.pass)]).toEqual([10, 10]);
    expect(await shop.seats(session)).toBe(0);
    expect(await buyer.get(ticket)).toMatchObject({ forfeited: false, ticketRefund: { state: 'refunded' } });
    expect(studio.payments.taken).toBe(0);
  });

  test('is a no-show for pay only while the heads stay within the capacity, in the locked month too', async () => {
    const { studio, shop, instructor, session, booked, path } = await given({ capacity: 3 });
    const rule = { startsOn: '2026-09-01', countNoShows: true };
    await shop.payRule(instructor, { ...rule, kind: 'perAttendee', amount: 1000 });
    await shop.payRule(instructor, { ...rule, kind: 'perMember', amount: 100 });
    await shop.payRule(instructor, { startsOn: '2026-09-01', kind: 'perAttendee', amount: 1 });
    const away = [await booked(), await booked(), await booked()];
    studio.clock.set(LATE);
    for (const member of away) await member.act('cannot-come');
    const newcomer = await booked();
    await away[0].book(session);
    studio.clock.set('2026-10-02T09:00:00+09:00');
    await shop.owner.put(`${path}/roster/${newcomer.bookingId}`, { status: 'attended' });

    // One attended, one came back and did not show, and one of the other two fills the third seat.
    const month = `${shop.path}/settlement/2026-09`;
    const total = async () => (await shop.owner.get(`${month}/statements/${instructor.id}`)).total;
    expect(await total()).toBe(3301);
    await shop.owner.post(`${month}/lock`, { fingerprint: (await shop.owner.get(month)).fingerprint });
    expect(await total()).toBe(3301);
    const work = await lockedWorkload(
      studio.db,
      await getFacility(studio.db, shop.id),
      '2026-09',
      instructor.id,
    );
    expect(JSON.stringify(work)).toContain(away[1].id);
    expect(JSON.stringify(work)).not.toContain(away[2].id);
  });
});

describe('declining a change', () => {
  test.each([
    ['a move', true, () => ({ startTime: '10:30' })],
    ['another class', true, ({ pilates }) => ({ classTypeId: pilates.id })],
    [
      'a substitute in a group class',
      false,
      async (shop) => ({ instructorId: (await shop.instructor()).id }),
    ],
    ['another length', false, () => ({ minutes: 45 })],
  ])('after %s: %s', async (_name, canDecline, editOf) => {
    const { studio, shop, session, booked, path } = await given();
    const member = await booked();
    studio.clock.set(LATE);
    await shop.owner.patch(path, await editOf(shop));
    const newcomer = await booked();
    expect((await newcomer.act('decline')).body.code).toBe('nothingToDecline');
    expect((await member.get(`/bookings/${member.bookingId}`)).declinable).toBe(canDecline);
    expect((await member.act('cancel')).body.code).toBe('cancelWindowClosed');
    if (canDecline) expect((await member.act('cannot-come')).body.code).toBe('canStillCancel');
    expect((await member.act('decline')).status).toBe(canDecline ? 200 : 409);
    expect([await shop.balance(member.pass), await shop.seats(session)]).toEqual(
      canDecline ? [10, 1] : [9, 2],
    );
  });

  test('a private lesson that is given to another instructor', async () => {
    const { studio, shop, booked } = await given();
    const lesson = await shop.lesson();
    const [own, other] = [await shop.instructor(), await shop.instructor()];
    const session = await shop.session(lesson, { instructorId: own.id });
    const pupil = await booked(session, await shop.passType([lesson]));
    studio.clock.set(LATE);
    await shop.owner.patch(`${shop.path}/sessions/${session.id}`, { instructorId: other.id });
    expect((await pupil.act('decline')).body.status).toBe('cancelled');
    expect(await shop.balance(pupil.pass)).toBe(10);
  });

  test('ends at the start, or when the member chooses another class', async () => {
    const { studio, shop, booked, path } = await given();
    const [late, mover] = [await booked(), await booked()];
    await shop.owner.patch(path, { startTime: '10:30' });
    await mover.act('change', { slot: { sessionId: (await shop.session(shop.yoga, { time: '12:00' })).id } });
    studio.clock.set('2026-09-16T10:30:00+09:00');
    expect((await late.act('decline')).body.code).toBe('sessionStarted');
    expect((await mover.act('decline')).body.code).toBe('nothingToDecline');
  });

  test.each([
    ['paid', 'refunded'],
    ['failed', 'available'],
  ])('when a ticket’s refund is %s, its money is %s', async (outcome, state) => {
    const { studio, shop, session, path } = await given();
    const buyer = await studio.person();
    const { bookingId } = (await shop.buy(buyer, session)).body;
    studio.clock.set(LATE);
    await shop.owner.patch(path, { startTime: '09:30' });
    studio.payments.outcome = outcome;
    const { ticketRefund } = await buyer.post(`/bookings/${bookingId}/decline`);
    expect(ticketRefund).toMatchObject({ state, amount: shop.ticket.price });
    expect(studio.payments.taken).toBe(state === 'refunded' ? 0 : shop.ticket.price);
  });
});
