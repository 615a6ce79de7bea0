import { HOUR, MINUTE } from '@facility/domain/calendar';
import { describe, expect, test } from 'vitest';
import { newId } from '../../database/ids';
import { studioForTest } from '../../testing/forTest';
import { freeSlot, givenShop, outcomes } from './testing/shop';

async function given(facility?) {
  const studio = await studioForTest();
  const shop = await givenShop(studio, facility);
  return { ...studio, studio, shop, member: await shop.holder() };
}

const codeOf = async (request) => outcomes([await request])[0];

describe('booking with a pass', () => {
  test('takes a seat and a session, and the last seat makes the session full', async () => {
    const { shop, member } = await given();
    const session = await shop.session(shop.yoga, { capacity: 1 });
    const { status, body } = await member.book(session);
    expect(status).toBe(201);
    expect(await member.get(`/bookings/${body.id}`)).toMatchObject({
      status: 'reserved',
      session: { day: '2026-09-16', startTime: '10:00', bookedCount: 1, status: 'full' },
      pass: { remainingSessions: 9 },
      cancelDeadline: { day: '2026-09-16', time: '07:00' },
    });
    const late = await shop.holder();
    expect(await late.book(session)).toMatchObject({ status: 409, body: { message: 'Session full' } });
    expect(await shop.balance(late.pass)).toBe(10);
  });

  test('works until midnight of the last valid day, in the facility’s zone', async () => {
    const { shop } = await given({ timeZone: 'America/Los_Angeles' });
    const member = await shop.holder({}, { endsOn: '2026-09-16' });
    expect(
      await codeOf(member.book(await shop.session(shop.yoga, { day: '2026-09-17', time: '00:00' }))),
    ).toBe('passExpired');
    expect(
      await codeOf(member.book(await shop.session(shop.yoga, { day: '2026-09-16', time: '23:59' }))),
    ).toBe('ok');
  });

  test('each refusal has its own code, and takes nothing', async () => {
    const { shop, member, db, clock, studio } = await given();
    const refusal = async (options, classType = shop.yoga) =>
      codeOf(member.book(await shop.session(classType, options)));
    await db
      .insertInto('freezes')
      .values({
        id: newId(),
        membershipId: member.pass.id,
        startsOn: '2026-09-20',
        endsOn: '2026-09-21',
        createdAt: 0,
      })
      .execute();
    expect(await refusal({ day: '2026-09-21' })).toBe('passFrozen');
    expect(await refusal({}, await shop.classType({ name: 'Boxing' }))).toBe('classNotAllowed');
    expect(await refusal({ cancelledAt: 1 })).toBe('sessionCancelled');
    expect(await refusal({ startsAt: clock.now() })).toBe('sessionStarted');
    const elsewhere = await givenShop(studio);
    expect(await codeOf(member.book(await elsewhere.session(elsewhere.yoga)))).toBe('notFound');
    expect(await codeOf(member.book(await shop.session(shop.yoga), (await shop.holder()).pass.id))).toBe(
      'notFound',
    );
    expect(await shop.rows('bookings')).toEqual([]);
    expect(await shop.balance(member.pass)).toBe(10);
  });

  test('a used-up pass does not hide a new one, from the member or from staff', async () => {
    const { shop } = await given();
    const member = await shop.holder({}, { remainingSessions: 0, endsOn: '2026-09-20' });
    const fresh = await shop.pass(member, shop.tenPass);
    const session = await shop.session(shop.yoga);
    expect(await codeOf(member.book(session))).toBe('passUsedUp');
    await shop.owner.post(`${shop.path}/sessions/${session.id}/roster`, { memberId: member.id });
    expect(await codeOf(member.book(await shop.session(shop.yoga, { time: '12:00' }), fresh.id))).toBe('ok');
    expect(await shop.balance(fresh)).toBe(8);
  });

  test('one booking at a time, across facilities; back to back is fine', async () => {
    const { shop, member, studio } = await given();
    const other = await givenShop(studio);
    const there = await other.holder({ contact: member.contact });
    const session = await shop.session(shop.yoga);
    await member.book(session);
    expect(await codeOf(member.book(session))).toBe('alreadyBooked');
    expect(await codeOf(there.book(await other.session(other.yoga, { time: '10:59' })))).toBe(
      'bookingOverlaps',
    );
    expect(await codeOf(there.book(await other.session(other.yoga, { time: '11:00' })))).toBe('ok');
    expect(await codeOf(there.book(await other.session(other.yoga, { time: '09:00' })))).toBe('ok');
  });
});

describe('cancelling', () => {
  test('gives the seat and the session back exactly once, and the seat can be booked again', async () => {
    const { shop, member } = await given();
    const session = await shop.session(shop.yoga);
    await member.book(await shop.session(shop.yoga, { time: '12:00' }));
    const cancel = `/bookings/${(await member.book(session)).body.id}/cancel`;
    expect(outcomes(await Promise.all([member.try.post(cancel), member.try.post(cancel)]))).toEqual([
      'alreadyCancelled',
      'ok',
    ]);
    expect([await shop.seats(session), await shop.balance(member.pass)]).toEqual([0, 9]);
    expect(await codeOf(member.book(session))).toBe('ok');
  });

  test('is allowed at the deadline that the pass was sold with, and not a millisecond later', async () => {
    const { shop, member, clock, db } = await given();
    const session = await shop.session(shop.yoga);
    const next = await shop.session(shop.yoga, { day: '2026-09-18' });
    const path = `/bookings/${(await member.book(session)).body.id}`;
    await db.updateTable('facilities').set({ cancelWindowHours: 24 }).execute();
    clock.set(session.startsAt - 3 * HOUR + 1);
    expect(await codeOf(member.try.post(`${path}/cancel`))).toBe('cancelWindowClosed');
    expect(await codeOf(member.try.post(`${path}/change`, { slot: { sessionId: next.id } }))).toBe(
      'cancelWindowClosed',
    );
    clock.advance(-1);
    expect(await member.post(`${path}/cancel`)).toMatchObject({
      status: 'cancelled',
      pass: { remainingSessions: 10 },
    });
  });

  test('nobody else can read, change, cancel or refund a booking', async () => {
    const { shop, member } = await given();
    const path = `/bookings/${(await member.book(await shop.session(shop.yoga))).body.id}`;
    const { try: other } = await shop.holder();
    const slot = { sessionId: (await shop.session(shop.pilates)).id };
    const answers = await Promise.all([
      other.get(path),
      other.post(`${path}/cancel`),
      other.post(`${path}/refund`),
      other.post(`${path}/change`, { slot }),
    ]);
    expect(outcomes(answers)).toEqual(Array(4).fill('notFound'));
    expect((await other.get('/me/bookings')).body.items).toEqual([]);
  });
});

describe('changing', () => {
  test('a refused change keeps the old seat; one that overlaps it works with the last session', async () => {
    const { shop } = await given();
    const member = await shop.holder({}, { remainingSessions: 1 });
    const from = await shop.session(shop.yoga);
    const full = await shop.session(shop.yoga, { time: '14:00', capacity: 1, bookedCount: 1 });
    const to = await shop.session(shop.pilates, { time: '10:30' });
    const { id } = (await member.book(from)).body;
    const change = (session) =>
      member.try.post(`/bookings/${id}/change`, { slot: { sessionId: session.id } });

    expect(await codeOf(change(full))).toBe('sessionFull');
    expect(await codeOf(change(from))).toBe('sameSession');
    expect(await member.get(`/bookings/${id}`)).toMatchObject({
      status: 'reserved',
      session: { id: from.id, bookedCount: 1 },
    });
    expect((await change(to)).body).toMatchObject({
      id,
      status: 'reserved',
      session: { id: to.id, bookedCount: 1 },
    });
    expect([await shop.seats(from), await shop.balance(member.pass)]).toEqual([0, 0]);
  });

  test('a court can move half an hour into its own time, which frees the rest', async () => {
    const { shop } = await given();
    const court = await shop.court();
    const courtPass = await shop.passType([court]);
    const [first, second] = [await shop.holder({}, {}, courtPass), await shop.holder({}, {}, courtPass)];
    const { id } = (await first.book(freeSlot(court, '10:00'))).body;
    await first.post(`/bookings/${id}/change`, { slot: freeSlot(court, '10:30') });
    expect(await codeOf(second.book(freeSlot(court, '09:30')))).toBe('ok');
    expect(await codeOf(second.book(freeSlot(court, '11:00')))).toBe('slotTaken');
  });
});

test('bookings are listed by page, and one that is not checked in is a no-show 15 minutes after its end', async () => {
  const { shop, member, clock } = await given();
  const sessions = [];
  for (const time of ['14:00', '10:00', '12:00']) sessions.push(await shop.session(shop.yoga, { time }));
  for (const session of sessions) await member.book(session);
  const list = async (query) => {
    const { items, nextCursor } = await member.get(`/me/bookings?${query}`);
    return { nextCursor, rows: items.map(({ session, status }) => `${session.startTime} ${status}`) };
  };

  clock.set(sessions[1].endsAt + 15 * MINUTE - 1);
  const first = await list('limit=2');
  expect(first.rows).toEqual(['10:00 reserved', '12:00 reserved']);
  expect(await list(`limit=2&cursor=${first.nextCursor}`)).toEqual({
    rows: ['14:00 reserved'],
    nextCursor: null,
  });
  clock.advance(1);
  expect((await list('when=upcoming')).rows).toEqual(['12:00 reserved', '14:00 reserved']);
  expect((await list('when=past')).rows).toEqual(['10:00 noShow']);
  expect(await shop.balance(member.pass)).toBe(7);
});

describe('a cancelled one-time ticket', () => {
  async function cancelledTicket() {
    const scene = await given();
    const { shop, person } = scene;
    const buyer = await person();
    const { bookingId, membershipId } = (await shop.buy(buyer, await shop.session(shop.yoga))).body;
    const refund = () => buyer.try.post(`/bookings/${bookingId}/refund`);
    expect(await codeOf(refund())).toBe('ticketInUse');
    expect((await buyer.post(`/bookings/${bookingId}/cancel`)).ticketRefund).toMatchObject({
      state: 'available',
      amount: 25_000,
    });
    const rebook = async (options) =>
      codeOf(
        buyer.try.post('/bookings', {
          membershipId,
          slot: { sessionId: (await shop.session(shop.pilates, options)).id },
        }),
      );
    return { ...scene, refund, rebook };
  }

  test('books again on its day only, and is then not refunded', async () => {
    const { refund, rebook } = await cancelledTicket();
    expect(await rebook({ day: '2026-09-17' })).toBe('passExpired');
    expect(await rebook({ time: '18:00' })).toBe('ok');
    expect(await codeOf(refund())).toBe('ticketInUse');
  });

  test('is refunded in full, once, after a failed try', async () => {
    const { refund, rebook, payments } = await cancelledTicket();
    payments.outcome = 'failed';
    expect(await codeOf(refund())).toBe('refundFailed');
    payments.outcome = 'paid';
    await Promise.all([refund(), refund()]);
    expect((await refund()).body.ticketRefund).toMatchObject({ state: 'refunded', amount: 25_000 });
    expect(payments.taken).toBe(0);
    expect(await rebook({})).toBe('passEnded');
  });

  test('cannot book while its refund is in doubt', async () => {
    const { refund, rebook, payments } = await cancelledTicket();
    payments.outcome = 'timeout';
    expect((await refund()).body.ticketRefund.state).toBe('pending');
    expect(await rebook({})).toBe('refundPending');
  });
});
