import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenFullClass } from '../waitlist/testing/fullClass';
import { freeSlot, givenShop, outcomes } from './testing/shop';

async function given(limits) {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  expect(await shop.owner.patch(`${shop.path}/setup`, limits)).toMatchObject(limits);
  const member = await shop.holder();
  const atDesk = (session) =>
    shop.owner.try.post(`${shop.path}/sessions/${session.id}/roster`, { memberId: member.id });
  return { studio, shop, member, atDesk };
}

test('a member books so many days ahead, by the facility’s days, and the desk any number', async () => {
  const { studio, shop, member, atDesk } = await given({ bookAheadDays: 2 });
  const near = await shop.session(shop.yoga, { day: '2026-09-17', time: '23:00' });
  const far = await shop.session(shop.yoga, { day: '2026-09-18' });
  const { id } = (await member.book(near)).body;
  const slot = { sessionId: far.id };
  for (const { body } of [
    await member.book(far),
    await member.try.post(`/bookings/${id}/change`, { slot }),
    await member.try.post('/waitlist', { membershipId: member.pass.id, slot }),
    await member.try.post('/checkout/quote', { passTypeId: shop.ticket.id, slot }),
    await shop.buy(await studio.person(), far),
  ]) {
    expect(body.message).toBe('Booking for that day opens on Sep 16, 2026.');
  }
  const opensOn = async (day) => (await member.get(`${shop.path}/slots?day=${day}`)).opensOn;
  expect([await opensOn('2026-09-17'), await opensOn('2026-09-18')]).toEqual([undefined, '2026-09-16']);
  await shop.owner.patch(`${shop.path}/setup`, { bookAheadDays: 1 });
  expect(await opensOn('2026-09-17')).toBe('2026-09-16');
  await shop.owner.patch(`${shop.path}/setup`, { bookAheadDays: 2 });
  expect((await atDesk(far)).status).toBe(201);
  studio.clock.set('2026-09-16T00:00:00+09:00');
  expect((await (await shop.holder()).book(far)).status).toBe(201);
});

test('a member books so many classes a day, which a space is not, and the desk any number', async () => {
  const { shop, member, atDesk } = await given({ classesPerDay: 1 });
  const at = (time, day?) => shop.session(shop.yoga, { time, ...(day && { day }) });
  const [first, second, third] = [await at('10:00'), await at('12:00'), await at('23:30')];
  const court = await shop.court();
  const courtPass = await shop.pass(member, await shop.passType([court]));
  expect((await member.book(freeSlot(court, '15:00'), courtPass.id)).status).toBe(201);
  const { id } = (await member.book(first)).body;

  expect((await member.book(first)).body.code).toBe('alreadyBooked');
  expect((await member.book(second)).body.code).toBe('dayIsFull');
  expect((await shop.buy(member, second)).body.code).toBe('dayIsFull');
  expect((await member.book(freeSlot(court, '17:00'), courtPass.id)).status).toBe(201);
  await member.post(`/bookings/${id}/change`, { slot: { sessionId: second.id } });
  expect((await atDesk(third)).status).toBe(201);
  expect((await member.book(await at('09:00', '2026-09-17'))).status).toBe(201);

  await shop.owner.patch(`${shop.path}/setup`, { classesPerDay: null });
  expect((await member.book(first)).status).toBe(201);
});

test('two bookings at once do not both get a day’s last class', async () => {
  const { shop, member } = await given({ classesPerDay: 1 });
  const sessions = [await shop.session(shop.yoga), await shop.session(shop.yoga, { time: '12:00' })];
  expect(outcomes(await Promise.all(sessions.map((one) => member.book(one))))).toEqual(['dayIsFull', 'ok']);
});

test('a waitlist passes over someone whose day has filled up', async () => {
  const studio = await studioForTest();
  const { shop, seated, queue, roster } = await givenFullClass(studio, { facility: { classesPerDay: 1 } });
  await queue[0].book(await shop.session(shop.yoga, { time: '15:00' }));
  await seated[0].cancel();
  await studio.runJobs();
  expect(await roster()).toEqual([queue[1].id]);
});
