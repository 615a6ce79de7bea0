import { describe, expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { freeSlot, givenShop } from '../bookings/testing/shop';

const hours = (weekday, start, end) => JSON.stringify([{ weekday, start, end }]);
const WEDNESDAY = 3;

async function given(facility?, options?) {
  const studio = await studioForTest(options);
  const shop = await givenShop(studio, facility);
  const slots = (query = 'day=2026-09-16') => studio.nobody.get(`${shop.path}/slots?${query}`);
  const starts = async (query?) =>
    (await slots(query)).free.flatMap(({ times }) => times.map(({ startTime }) => startTime));
  return { ...studio, shop, slots, starts };
}

test('a day lists the sessions that have not started, with their seats and cheapest ticket', async () => {
  const { shop, slots, nobody } = await given();
  const cheap = await shop.passType([shop.yoga], { kind: 'oneTime', price: 9000 });
  const day = shop.today();
  await shop.session(shop.yoga, { day, time: '09:00' });
  await shop.session(shop.yoga, { day, time: '11:00', cancelledAt: 1 });
  await shop.session(await shop.classType({ name: 'Boxing', colour: 'red' }), {
    day,
    time: '23:30',
    bookedCount: 10,
  });
  await shop.session(shop.yoga, { day, time: '09:01', bookedCount: 3 });

  expect(await slots('')).toMatchObject({
    day,
    sessions: [
      { startTime: '09:01', seatsLeft: 7, ticket: { passTypeId: cheap.id, price: 9000 } },
      { startTime: '23:30', endTime: '00:30', seatsLeft: 0, ticket: null },
    ],
  });
  expect((await slots()).sessions).toEqual([]);
  expect((await nobody.get(`${shop.path}/slot-days?from=${day}&to=2026-09-30`)).days).toEqual([
    { day, colours: ['violet'] },
  ]);
  expect((await nobody.try.get(`${shop.path}/slot-days?from=${day}&to=2027-09-30`)).body.code).toBe(
    'badRange',
  );
});

test('a day that was listed a moment ago shows every change since, and the passing of time', async () => {
  const { shop, slots, db, clock } = await given();
  const session = await shop.session(shop.yoga, { time: '10:07' });
  const listed = async () => (await slots()).sessions;
  expect(await listed()).toEqual(await listed());

  await (await shop.holder()).book(session);
  expect(await listed()).toMatchObject([{ seatsLeft: 9 }]);
  await db.updateTable('passTypes').set({ price: 7000 }).execute();
  expect(await listed()).toMatchObject([{ ticket: { price: 7000 } }]);
  await db.updateTable('facilities').set({ timeZone: 'Asia/Bangkok' }).execute();
  expect(await listed()).toMatchObject([{ startTime: '08:07' }]);
  clock.set(session.startsAt - 1);
  expect(await slots()).toMatchObject({ today: '2026-09-16', sessions: [{ sessionId: session.id }] });
  clock.advance(1);
  expect(await listed()).toEqual([]);
});

describe('free space', () => {
  test('is the opening hours less what occupies it; booking takes it and cancelling frees it', async () => {
    const { shop, starts, slots } = await given({ openHours: hours(WEDNESDAY, '09:30', '14:00') });
    const court = await shop.court();
    await shop.session(shop.yoga, { time: '11:00', spaceId: court.id });
    expect(await starts()).toEqual(['09:30', '10:00', '12:00', '12:30', '13:00']);

    const courtPass = await shop.passType([court]);
    const [member, rival] = [await shop.holder({}, {}, courtPass), await shop.holder({}, {}, courtPass)];
    for (const time of ['09:45', '13:30'])
      expect((await member.book(freeSlot(court, time))).body.code).toBe('slotNotOffered');
    const farOff = { classTypeId: court.id, startsAt: '9999-12-31T23:30:00Z' };
    expect((await member.book(farOff)).body.code).toBe('slotNotOffered');
    const { id, sessionId } = (await member.book(freeSlot(court, '12:00'))).body;
    expect(await starts()).toEqual(['09:30', '10:00', '13:00']);
    expect((await slots()).sessions).toHaveLength(1);
    expect((await rival.book({ sessionId })).body.code).toBe('slotTaken');

    await member.post(`/bookings/${id}/cancel`);
    expect(await starts()).toHaveLength(5);
    expect((await rival.book(freeSlot(court, '12:30'))).status).toBe(201);
  });

  test('follows the clocks when daylight saving starts and ends', async () => {
    const facility = { timeZone: 'America/New_York', openHours: hours(0, '01:00', '04:00') };
    const { shop, starts, clock } = await given(facility);
    await shop.court();
    expect(await starts('day=2026-11-01')).toEqual([
      '01:00',
      '01:30',
      '01:00',
      '01:30',
      '02:00',
      '02:30',
      '03:00',
    ]);
    clock.set('2027-03-01T00:00:00Z');
    expect(await starts('day=2027-03-14')).toEqual(['01:00', '01:30', '03:00']);
  });
});

describe('a private lesson', () => {
  async function givenLesson(instructor = {}) {
    const scene = await given();
    const { shop } = scene;
    const lesson = await shop.lesson();
    const mina = await shop.instructor({ availability: hours(WEDNESDAY, '19:00', '23:00'), ...instructor });
    return { ...scene, lesson, mina, member: await shop.holder({}, {}, await shop.passType([lesson])) };
  }

  test('is not offered during the instructor’s class, full or not, nor after closing', async () => {
    const { shop, starts, lesson, mina, member } = await givenLesson();
    await shop.session(shop.yoga, { time: '20:00', instructorId: mina.id, bookedCount: 10 });
    expect(await starts()).toEqual(['19:00', '21:00']);
    expect((await member.book(freeSlot(lesson, '20:00', mina))).body.code).toBe('slotTaken');
    expect((await member.book(freeSlot(lesson, '21:00'))).body.code).toBe('slotNotOffered');
    expect((await member.book(freeSlot(lesson, '21:00', mina))).status).toBe(201);
    expect(await starts()).toEqual(['19:00']);

    const dots = async () =>
      (await member.get(`${shop.path}/slot-days?from=2026-09-01&to=2026-09-20&instructorId=${mina.id}`)).days;
    expect(await dots()).toEqual([{ day: '2026-09-16', colours: ['pink'] }]);
    await member.book(freeSlot(lesson, '19:00', mina));
    expect(await dots()).toEqual([]);
  });

  test.each([
    [{ lastDay: '2026-09-16' }, 5],
    [{ lastDay: '2026-09-15' }, 0],
    [{ hiredOn: '2026-09-17' }, 0],
    [{ sports: '["boxing"]' }, 0],
  ])('with an instructor who has %j has %i times', async (instructor, count) => {
    expect(await (await givenLesson(instructor)).starts()).toHaveLength(count);
  });

  test('is booked for a member by an operator or that instructor, and no other', async () => {
    const { shop, lesson, mina, member } = await givenLesson();
    const book = (staff, time) =>
      staff.try.post(`${shop.path}/slot-bookings`, {
        memberId: member.id,
        slot: freeSlot(lesson, time, mina),
      });
    expect((await book(await shop.instructor(), '19:00')).status).toBe(403);
    expect([(await book(mina, '19:00')).status, (await book(shop.owner, '20:00')).status]).toEqual([
      201, 201,
    ]);
    expect(await shop.balance(member.pass)).toBe(8);
  });
});
