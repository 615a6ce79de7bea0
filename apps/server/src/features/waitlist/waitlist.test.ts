import { MINUTE } from '@facility/domain/calendar';
import { describe, expect, test } from 'vitest';
import { newId } from '../../database/ids';
import { studioForTest } from '../../testing/forTest';
import { givenLiveShop } from '../alerts/testing/liveShop';
import { freeSlot } from '../bookings/testing/shop';
import { CUT_OFF, givenFullClass, idsOf } from './testing/fullClass';

async function given(options?) {
  const studio = await studioForTest();
  return { studio, ...(await givenFullClass(studio, options)) };
}

describe('joining and leaving', () => {
  test('joining spends nothing, and those behind move up when someone leaves', async () => {
    const { shop, session, queue, person, waiting } = await given();
    const [first, second] = queue;
    const third = await person();
    expect(await third.join()).toMatchObject({ status: 201, body: { sessionId: session.id, position: 3 } });
    expect(await shop.balance(third.pass)).toBe(10);
    expect(await shop.seats(session)).toBe(1);

    await first.delete(`/waitlist/${first.placeId}`);
    expect(await first.places()).toEqual([]);
    expect(await third.places()).toMatchObject([
      { position: 2, session: { id: session.id }, bookedForYouUntil: { day: '2026-09-16', time: '06:00' } },
    ]);
    expect((await third.try.delete(`/waitlist/${second.placeId}`)).status).toBe(404);
    await first.join();
    expect(await waiting()).toEqual([second.id, third.id, first.id]);
  });

  test('only someone who could book a full group class can join', async () => {
    const { studio, shop, seated, queue, person } = await given();
    const codeOf = async (answer) => (await answer).body.code;
    const [member, busy] = [await person(), await person()];
    const open = await shop.session(shop.pilates, { time: '10:30' });
    await busy.book(open);
    const court = await shop.court();
    const player = await shop.holder({}, {}, await shop.passType([court]));
    const { sessionId } = (await player.book(freeSlot(court, '15:00'))).body;
    const lesson = await shop.lesson();
    const taken = await shop.session(lesson, { time: '18:00' });
    const pupil = await shop.holder({}, {}, await shop.passType([lesson]));

    expect(await codeOf(queue[0].join())).toBe('alreadyWaiting');
    expect(await codeOf(seated[0].join())).toBe('alreadyBooked');
    expect(await codeOf(busy.join())).toBe('bookingOverlaps');
    expect(await codeOf(member.join({ sessionId: open.id }))).toBe('seatIsFree');
    expect(await codeOf(member.join({ sessionId }))).toBe('slotTaken');
    expect(await codeOf(member.join(freeSlot(court, '17:00')))).toBe('notGroupClass');
    expect(
      await codeOf(
        pupil.try.post('/waitlist', { membershipId: pupil.pass.id, slot: { sessionId: taken.id } }),
      ),
    ).toBe('notGroupClass');
    expect(await codeOf((await person({}, { remainingSessions: 0 })).join())).toBe('passUsedUp');
    studio.clock.set('2026-09-16T10:00:00+09:00');
    expect(await codeOf(member.join())).toBe('sessionStarted');
    expect(await queue[0].places()).toEqual([]);
  });
});

describe('a freed seat', () => {
  const ofPass = ({ shop, seated }) => `${shop.path}/memberships/${seated[0].pass.id}`;
  const WAYS = {
    cancelling: ({ seated }) => seated[0].cancel(),
    async changing({ shop, seated: [holder] }) {
      const slot = { sessionId: (await shop.session(shop.yoga, { time: '15:00' })).id };
      await holder.post(`/bookings/${holder.bookingId}/change`, { slot });
    },
    'removal at the desk': ({ shop, path, seated }) =>
      shop.owner.delete(`${path}/roster/${seated[0].bookingId}`),
    'a refund': (full) =>
      full.shop.owner.post(`${ofPass(full)}/refunds`, {
        amount: 1000,
        endsPass: true,
        idempotencyKey: newId(),
      }),
    'a freeze': (full) =>
      full.shop.owner.post(`${ofPass(full)}/freezes`, { startsOn: '2026-09-16', endsOn: '2026-09-20' }),
    'a deleted account': ({ seated }) => seated[0].delete('/me'),
    'leaving the facility': ({ shop, seated }) => seated[0].post(`/me/facilities/${shop.id}/leave`),
    'a raised capacity': ({ shop, path }) => shop.owner.patch(path, { capacity: 2 }),
  };

  test.each(Object.keys(WAYS))('by %s goes to the first, and to nobody else meanwhile', async (way) => {
    const full = await given();
    const { studio, shop, session, path, queue, person } = full;
    const [first, second] = queue;
    await WAYS[way](full);

    const outsider = await person();
    for (const answer of [
      await outsider.book(session),
      await second.book(session),
      await shop.buy(await studio.person(), session),
      await shop.owner.try.post(`${path}/roster`, { memberId: outsider.id }),
    ]) {
      expect(answer.body.code).toBe('sessionFull');
    }
    expect((await outsider.join()).body.position).toBe(3);

    await studio.runJobs();
    expect(await full.roster()).toContain(first.id);
    expect(await full.waiting()).toEqual([second.id, outsider.id]);
    expect(await shop.balance(first.pass)).toBe(9);
    const [booking] = (await first.get('/me/bookings')).items;
    expect((await first.get('/me/alerts')).items).toMatchObject([
      { title: 'You have a seat in Yoga', bookingId: booking.id },
    ]);
    expect(await full.told('seatGiven')).toEqual([first.id]);
    expect((await shop.rows('jobs')).filter(({ kind }) => kind === 'waitlist')).toEqual([]);
  });

  test('by a lapsed hold goes to the first', async () => {
    const { studio, shop, session, seated, person, roster } = await given({ waiting: 0 });
    await seated[0].cancel();
    await shop.buy(await studio.person(), session);
    // As a crash leaves a checkout: paid for by nobody, with its seat held.
    const [booking] = (await shop.rows('bookings')).filter(({ status }) => status === 'reserved');
    const { purchaseId } = (await shop.rows('memberships')).find(({ id }) => id === booking.membershipId);
    await studio.db.updateTable('bookings').set({ status: 'cancelled' }).execute();
    const hold = { paymentId: purchaseId, memberId: booking.memberId, sessionId: session.id, offer: '{}' };
    const expiresAt = studio.clock.now() + MINUTE;
    await studio.db
      .insertInto('holds')
      .values({ ...hold, expiresAt })
      .execute();
    const [first, outsider] = [await person(), await person()];
    await first.join();

    studio.clock.set(expiresAt);
    expect((await outsider.book(session)).body.code).toBe('sessionFull');
    await outsider.join();
    await studio.runJobs();
    expect(await roster()).toEqual([first.id]);
  });

  test('passes over those who cannot take it, who keep their places', async () => {
    const { studio, shop, seated, queue, roster, waiting } = await given({ waiting: 4 });
    const [frozen, busy, able, last] = queue;
    const days = { startsOn: '2026-09-16', endsOn: '2026-09-16' };
    await shop.owner.post(`${shop.path}/memberships/${frozen.pass.id}/freezes`, days);
    await busy.book(await shop.session(shop.pilates, { time: '10:30' }));
    await seated[0].cancel();
    await studio.runJobs();
    expect(await roster()).toEqual([able.id]);
    expect(await waiting()).toEqual([frozen.id, busy.id, last.id]);
    expect([await shop.balance(frozen.pass), await shop.balance(busy.pass)]).toEqual([10, 9]);
  });

  test('is open to everyone if nobody who waits can take it', async () => {
    const { studio, shop, session, seated, queue, person } = await given({ waiting: 1 });
    await queue[0].book(await shop.session(shop.pilates, { time: '10:30' }));
    await seated[0].cancel();
    await studio.runJobs();
    expect((await (await person()).book(session)).status).toBe(201);
  });

  test('is paid for by the member’s other pass once the first is used up', async () => {
    const { studio, shop, seated, person, roster } = await given({ waiting: 0 });
    const member = await person({}, { remainingSessions: 1 });
    await member.join();
    await member.book(await shop.session(shop.yoga, { time: '15:00' }));
    const renewal = await shop.pass(member, shop.tenPass);
    await seated[0].cancel();
    await studio.runJobs();
    expect(await roster()).toEqual([member.id]);
    expect(await shop.balance(renewal)).toBe(9);
  });

  test('that the queue does not need is anyone’s, and the first may book their own', async () => {
    const { studio, session, seated, queue, person, waiting, told } = await given({ seats: 2, waiting: 1 });
    for (const one of seated) await one.cancel();
    expect((await (await person()).book(session)).status).toBe(201);
    expect((await (await person()).book(session)).body.message).toBe('Session full');
    expect((await queue[0].book(session)).status).toBe(201);
    await studio.runJobs();
    expect([await waiting(), await told('seatGiven')]).toEqual([[], []]);
  });

  test('at a suspended facility is kept for the first until it is approved again', async () => {
    const { studio, session, seated, queue, roster } = await given();
    const setApproval = (approval) => studio.db.updateTable('facilities').set({ approval }).execute();
    await setApproval('suspended');
    await seated[0].cancel();
    await studio.runJobs();
    expect(await roster()).toEqual([]);
    await setApproval('approved');
    expect((await queue[1].book(session)).body.code).toBe('sessionFull');
    studio.clock.set(studio.clock.now() + MINUTE);
    await studio.runJobs();
    expect(await roster()).toEqual([queue[0].id]);
  });

  test('is still booked for the first exactly at the cut-off', async () => {
    const { studio, seated, queue, roster } = await given();
    studio.clock.set(CUT_OFF);
    await seated[0].cancel();
    await studio.runJobs();
    expect(await roster()).toEqual([queue[0].id]);
  });

  test('after the cut-off is announced to all who wait, once until the class is full again', async () => {
    const { studio, session, seated, queue, person, roster, told } = await given({ seats: 2 });
    const [first, second] = queue;
    studio.clock.set(Date.parse(CUT_OFF) + 1);
    for (const one of seated) {
      await one.cancel();
      await studio.runJobs();
    }
    expect(await roster()).toEqual([]);
    expect(await told('seatFree')).toEqual(idsOf(first, second));
    expect(await first.places()).toMatchObject([{ bookedForYouUntil: null, session: { status: 'open' } }]);

    expect((await (await person()).book(session)).status).toBe(201);
    const { id } = (await second.book(session)).body;
    expect(await second.places()).toEqual([]);
    studio.clock.set('2026-09-16T09:00:00+09:00');
    await second.post(`/bookings/${id}/cannot-come`);
    await studio.runJobs();
    expect(await told('seatFree')).toEqual(idsOf(first, first, second));
  });
});

test('a seat is news again after a lower capacity has filled the class', async () => {
  const { studio, shop, path, seated, queue, told } = await given({ seats: 2, waiting: 1 });
  studio.clock.set(Date.parse(CUT_OFF) + 1);
  for (const step of [seated[0].cancel, () => shop.owner.patch(path, { capacity: 1 }), seated[1].cancel]) {
    await step();
    await studio.runJobs();
  }
  expect(await told('seatFree')).toEqual(idsOf(queue[0], queue[0]));
});

test('a place that a relative took outlives their contact, if the member has an account that shows it', async () => {
  const { studio, shop, session, seated, person, roster } = await given({ waiting: 0 });
  const relative = await studio.person({ contact: 'relative@example.com' });
  const unclaimed = await shop.owner.post(`${shop.path}/members`, { name: 'Unclaimed' });
  const member = await person();
  for (const { id, pass } of [{ ...unclaimed, pass: await shop.pass(unclaimed, shop.tenPass) }, member]) {
    await shop.owner.patch(`${shop.path}/members/${id}`, { email: 'relative@example.com' });
    await relative.post('/waitlist', { membershipId: pass.id, slot: { sessionId: session.id } });
    await shop.owner.patch(`${shop.path}/members/${id}`, { removeContacts: ['relative@example.com'] });
  }
  expect([await relative.get('/me/waitlist'), await member.places()]).toMatchObject([
    { items: [] },
    [{ position: 2 }],
  ]);
  await seated[0].cancel();
  await studio.runJobs();
  expect(await roster()).toEqual([member.id]);
});

test('to staff, leaving the facility looks like leaving the queue, and leaves past queues alone', async () => {
  const { studio, shop, queue, waiting } = await given({ waiting: 3 });
  const leave = (one) => one.post(`/me/facilities/${shop.id}/leave`);
  await queue[0].delete(`/waitlist/${queue[0].placeId}`);
  await leave(queue[1]);
  studio.clock.set('2026-09-16T12:00:00+09:00');
  await leave(queue[2]);
  const left = (await shop.rows('activity')).filter(({ kind }) => kind === 'waitlist.left');
  expect(left.map(({ memberId }) => memberId).sort()).toEqual(idsOf(queue[0], queue[1]));
  expect(await waiting()).toEqual([queue[2].id]);
});

describe('a queue follows', () => {
  test('its class when that is cancelled', async () => {
    const { studio, shop, path, seated, queue, waiting, told } = await given();
    await shop.owner.post(`${path}/cancel`, {});
    await studio.runJobs();
    expect([await waiting(), await queue[0].places()]).toEqual([[], []]);
    expect(await told('sessionCancelled')).toEqual(idsOf(...seated, ...queue));
    expect(await shop.balance(queue[0].pass)).toBe(10);
  });

  test('its class when that is moved, and is served if that puts the cut-off ahead again', async () => {
    const { studio, shop, path, seated, queue, roster, told } = await given();
    studio.clock.set('2026-09-16T06:30:00+09:00');
    await seated[0].cancel();
    await studio.runJobs();
    await shop.owner.patch(path, { startTime: '20:00' });
    expect(await told('sessionMoved')).toEqual(idsOf(...queue));
    expect((await queue[0].get('/me/alerts')).items[0]).toMatchObject({
      title: 'Yoga was moved',
      summary: 'On the waitlist of Yoga on Sep 16, 2026 at 10:00: moved to 20:00.',
    });
    await studio.runJobs();
    expect(await roster()).toEqual([queue[0].id]);
    expect(await queue[1].places()).toMatchObject([{ position: 1, session: { startTime: '20:00' } }]);
  });

  test('a merge, which keeps the earlier of two places and none beside a seat', async () => {
    const { shop, seated, queue, waiting } = await given({ waiting: 4 });
    const merge = (kept, other) =>
      shop.owner.post(`${shop.path}/members/${kept.id}/merge`, { otherId: other.id });
    await merge(queue[2], queue[0]);
    await merge(queue[3], seated[0]);
    expect(await waiting()).toEqual([queue[2].id, queue[1].id]);
  });

  test('those who delete their account or leave the facility', async () => {
    const { shop, queue, waiting } = await given({ waiting: 3 });
    await queue[0].delete('/me');
    await queue[1].post(`/me/facilities/${shop.id}/leave`);
    expect(await waiting()).toEqual([queue[2].id]);
  });
});

test('in live mode, the one who gets the seat is sent an e-mail', async () => {
  const { studio, mail, send } = await givenLiveShop();
  const { seated, person } = await givenFullClass(studio, { waiting: 0 });
  for (const contact of ['first@example.com', 'second@example.com']) await (await person({ contact })).join();
  await seated[0].cancel();
  await send();
  expect(mail.inbox).toMatchObject([
    {
      to: ['first@example.com'],
      body: expect.stringContaining('Got a seat in Yoga on Sep 16, 2026 at 10:00'),
    },
  ]);
});

test.each([
  [
    'raising a series’ capacity',
    ({ shop, first }) =>
      shop.owner.patch(`${shop.path}/sessions/${first}`, { scope: 'following', capacity: 2 }),
  ],
  [
    'freezing a pass with several bookings',
    ({ shop, seated }) =>
      shop.owner.post(`${shop.path}/memberships/${seated.pass.id}/freezes`, {
        startsOn: '2026-09-16',
        endsOn: '2026-10-01',
      }),
  ],
])('%s tells someone who gets three seats once', async (_, freeSeats) => {
  const { studio, shop, mail, send } = await givenLiveShop();
  const { sessionIds } = await shop.owner.post(`${shop.path}/sessions`, {
    ...{ classTypeId: shop.pilates.id, day: '2026-09-17', startTime: '15:00', capacity: 1 },
    repeat: { weekdays: [4], until: '2026-10-01' },
  });
  const [seated, waiting] = [await shop.holder(), await shop.holder({ contact: 'next@example.com' })];
  for (const sessionId of sessionIds) {
    await seated.book({ sessionId });
    await waiting.post('/waitlist', { membershipId: waiting.pass.id, slot: { sessionId } });
  }
  await freeSeats({ shop, seated, first: sessionIds[0] });

  // One queue is served late, as by a process that crashed.
  const last = studio.db.updateTable('jobs').where('subjectId', '=', sessionIds[2]);
  await last.set({ runAt: studio.clock.now() + MINUTE }).execute();
  await send();
  for (const wait of [MINUTE, MINUTE]) {
    studio.clock.advance(wait);
    await send();
  }
  const sent = mail.inbox.filter(({ to }) => to[0] === 'next@example.com');
  expect(sent.map(({ body }) => body.match(/Got a seat/g).length)).toEqual([3]);
  expect((await waiting.get('/me/alerts')).items).toHaveLength(1);
});
