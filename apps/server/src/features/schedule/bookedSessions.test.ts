import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { lockFacility } from '../../records/facilities/facility';
import { POSTGRES_URL } from '../../testing/database';
import { studioForTest } from '../../testing/forTest';

/** Tomorrow's 10:00 class, booked on a session pass that ends on 20 September and on a ticket paid in the app. */
async function given() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const session = await facility.session(yoga);
  const ana = await facility.member({ name: 'Ana' });
  const pass = await facility.pass(ana, await facility.passType([yoga]), { endsOn: '2026-09-20' });
  const dropIn = await facility.passType([yoga], { kind: 'oneTime' });
  const ticket = await facility.pass(await facility.member({ name: 'Bo' }), dropIn, {
    origin: 'app',
    startsOn: '2026-09-16',
    sale: { method: 'app', providerRef: 'paid-in-app' },
  });
  await facility.booking(pass, session);
  await facility.booking(ticket, session);
  const url = `${facility.path}/sessions/${session.id}`;
  const all = (table) => studio.db.selectFrom(table).selectAll().orderBy('id').execute();
  const refunds = async () => (await all('payments')).filter(({ type }) => type === 'refund');
  return { studio, facility, owner: facility.owner, yoga, session, ana, pass, dropIn, url, all, refunds };
}

describe('cancelling a session', () => {
  it('gives every credit back once, refunds every ticket and tells every member', async () => {
    const { facility, owner, url, session, dropIn, yoga, all, refunds } = await given();
    const period = await facility.passType([yoga], { kind: 'period' });
    await facility.booking(await facility.pass(await facility.member(), period), session);
    await facility.booking(
      await facility.pass(await facility.member(), dropIn, { startsOn: '2026-09-16' }),
      session,
    );

    const answers = await Promise.all([1, 2].map(() => owner.try.post(`${url}/cancel`, {})));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(answers.find(({ status }) => status === 200).body).toEqual({
      sessions: 1,
      cancelledBookings: 4,
      tickets: { refunded: 2, notRefunded: 0, owedAtDesk: 25_000 },
    });
    expect(await all('memberships')).toMatchObject([
      { remainingSessions: 10, state: 'active' },
      { state: 'refunded' },
      { remainingSessions: null, state: 'active' },
      { state: 'refunded' },
    ]);
    expect(await refunds()).toMatchObject(Array(2).fill({ amount: 25_000, status: 'paid' }));
    expect(await all('alerts')).toMatchObject(Array(4).fill({ kind: 'sessionCancelled' }));
    expect(await owner.get(url)).toMatchObject({ status: 'cancelled', bookedCount: 0, roster: [] });
  });

  it('leaves a ticket usable, and says so, when the payment service refuses its refund', async () => {
    const { studio, owner, url, all } = await given();
    studio.payments.refund = async () => ({ providerRef: '', status: 'failed' });
    expect((await owner.post(`${url}/cancel`, {})).tickets).toEqual({
      refunded: 0,
      notRefunded: 1,
      owedAtDesk: 0,
    });
    expect((await all('memberships'))[1]).toMatchObject({ state: 'active', remainingSessions: 1 });
  });
});

describe('changing a booked session', () => {
  it('takes bookings and tickets to the new day, and tells the members', async () => {
    const { owner, url, all } = await given();
    await owner.patch(url, { day: '2026-09-18', startTime: '19:00' });
    expect(await all('bookings')).toMatchObject(
      Array(2).fill({ status: 'reserved', startsAt: Date.parse('2026-09-18T19:00+09:00') }),
    );
    expect((await all('memberships'))[1]).toMatchObject({ startsOn: '2026-09-18', endsOn: '2026-09-18' });
    expect(await all('alerts')).toMatchObject(Array(2).fill({ kind: 'sessionMoved' }));
  });

  it('asks before it drops a booking whose pass has ended by the new day', async () => {
    const { owner, url, all } = await given();
    const before = await all('memberships');
    const { body } = await owner.try.patch(url, { day: '2026-09-21' });
    expect(body).toMatchObject({ code: 'passesDoNotCover', message: expect.stringContaining('Ana') });
    expect(await all('memberships')).toEqual(before);
    expect(await all('alerts')).toEqual([]);

    await owner.patch(url, { day: '2026-09-21', cancelUncovered: true });
    expect(await owner.get(url)).toMatchObject({
      day: '2026-09-21',
      bookedCount: 1,
      roster: [{ name: 'Bo' }],
    });
    expect((await all('memberships'))[0].remainingSessions).toBe(10);
    expect((await all('alerts')).map(({ kind }) => kind).sort()).toEqual([
      'bookingCancelled',
      'sessionMoved',
      'sessionMoved',
    ]);
  });

  it('refunds a ticket that does not cover the new class', async () => {
    const { facility, owner, url, refunds } = await given();
    const { id: classTypeId } = await facility.classType({ name: 'Barre' });
    expect((await owner.patch(url, { classTypeId, cancelUncovered: true })).cancelledBookings).toBe(2);
    expect(await refunds()).toMatchObject([{ amount: 25_000, status: 'paid' }]);
  });

  it('will not move onto a member’s other booking', async () => {
    const { facility, owner, url, ana } = await given();
    const boxing = await facility.classType({ name: 'Boxing' });
    const pass = await facility.pass(ana, await facility.passType([boxing]));
    await facility.booking(pass, await facility.session(boxing, { time: '12:00' }));
    expect((await owner.try.patch(url, { startTime: '11:30' })).body.code).toBe('memberBusy');
    expect((await owner.try.patch(url, { minutes: 121 })).body.code).toBe('memberBusy');
    expect((await owner.try.patch(url, { startTime: '11:00' })).status).toBe(200);
  });

  it.each([{ startTime: '08:00' }, { day: '2026-09-06' }])(
    'asks before it moves into the past by %j',
    async (typo) => {
      const { studio, owner, url } = await given();
      studio.clock.set('2026-09-16T09:00+09:00');
      const edit = { ...typo, cancelUncovered: true };
      expect((await owner.try.patch(url, edit)).body).toMatchObject({
        code: 'movesIntoPast',
        message: expect.stringContaining('The 2 members who have booked become no-shows'),
      });
      expect(await owner.get(url)).toMatchObject({ day: '2026-09-16', startTime: '10:00' });
      await owner.patch(url, { ...edit, intoPast: true });
      expect(await owner.get(url)).toMatchObject(typo);
    },
  );

  it('keeps the capacity at or above the seats booked', async () => {
    const { owner, url, all } = await given();
    expect((await owner.try.patch(url, { capacity: 1 })).body).toMatchObject({
      code: 'capacityBelowBooked',
      field: 'capacity',
    });
    await owner.patch(url, { capacity: 2 });
    expect((await owner.get(url)).status).toBe('full');
    expect(await all('alerts')).toEqual([]);
  });

  it('will not carry marked attendance into the future', async () => {
    const { studio, owner, url } = await given();
    studio.clock.set('2026-09-16T12:00+09:00');
    await owner.put(`${url}/roster/${(await owner.get(url)).roster[0].bookingId}`, { status: 'attended' });
    expect((await owner.try.patch(url, { day: '2026-09-17' })).body.code).toBe('attendanceTaken');
    expect((await owner.try.patch(url, { startTime: '09:00' })).status).toBe(200);
  });
});

describe('a session that someone is paying for', () => {
  it('cannot move, and if it is cancelled the buyer gets the money back and no ticket', async () => {
    const { studio, owner, url, session, dropIn, all } = await given();
    const purchase = studio.payments.purchase.bind(studio.payments);
    let move;
    studio.payments.purchase = async (...order) => {
      move = await owner.try.patch(url, { startTime: '12:00' });
      await owner.post(`${url}/cancel`, {});
      return purchase(...order);
    };
    studio.context.paymentTimeoutMs = 10_000;
    const buyer = await studio.person();
    const order = { passTypeId: dropIn.id, slot: { sessionId: session.id }, expectedTotal: 25_000 };
    const answer = await buyer.try.post('/checkout', { ...order, idempotencyKey: 'one-attempt' });

    expect(move.body.code).toBe('checkoutUnderWay');
    expect(answer.status).toBe(409);
    expect(await all('memberships')).toHaveLength(2);
    expect((await all('payments')).filter(({ createdBy }) => createdBy === buyer.userId)).toMatchObject([
      { status: 'reversed' },
    ]);
    expect((await owner.get(url)).bookedCount).toBe(0);
  });
});

describe('closing the facility', () => {
  it('gives a pass back each of its sessions', async () => {
    const { facility, owner, pass, yoga, all } = await given();
    await facility.booking(pass, await facility.session(yoga, { day: '2026-09-17' }));
    expect((await owner.post(`${facility.path}/close`)).cancelledBookings).toBe(3);
    expect((await all('memberships'))[0].remainingSessions).toBe(10);
    expect(await all('sessions')).toMatchObject([{ bookedCount: 0 }, { bookedCount: 0 }]);
  });

  it.runIf(POSTGRES_URL)('takes one lock, however many members have booked', async () => {
    const { studio, facility, session } = await given();
    const locks = await studio.context.database.write(async (tx) => {
      await lockFacility(tx, facility.id, 'exclusive');
      await cancelBookings(
        tx,
        { sessionIds: [session.id] },
        { by: { userId: null }, now: studio.clock.now(), cause: 'sessionCancelled' },
      );
      return sql`select 1 from pg_locks where locktype = 'advisory' and pid = pg_backend_pid()`.execute(tx);
    });
    expect(locks.rows).toHaveLength(1);
  });

  it('cancels what is to come, keeps what was held, and can be undone', async () => {
    const { facility, owner, url, yoga, refunds } = await given();
    const { path } = facility;
    const held = await facility.session(yoga, { day: '2026-09-14' });
    expect(await owner.get(`${path}/close`)).toEqual({ sessions: 1, bookings: 2, passes: 1 });
    await owner.post(`${path}/close`);
    expect((await owner.get(url)).status).toBe('cancelled');
    expect((await owner.get(`${path}/sessions/${held.id}`)).status).toBe('open');
    expect(await refunds()).toHaveLength(1);

    const another = { classTypeId: yoga.id, day: '2026-09-20', startTime: '10:00' };
    expect((await owner.try.post(`${path}/sessions`, another)).body.code).toBe('facilityClosed');
    await owner.post(`${path}/reopen`);
    expect((await owner.try.post(`${path}/sessions`, another)).status).toBe(201);
  });
});
