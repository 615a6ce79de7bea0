import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';

test('a member reads their own alerts, and marks only those that they have seen', async () => {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const [session, passType] = [await facility.session(yoga), await facility.passType([yoga])];
  const [mina, joon] = [await facility.member(), await facility.member()];
  const bookings = [
    await facility.booking(await facility.pass(joon, passType), session),
    await facility.booking(await facility.pass(mina, passType), session),
  ];
  const url = `${facility.path}/sessions/${session.id}`;
  await facility.owner.patch(url, { startTime: '11:00' });
  const [seen] = (await mina.get('/me/alerts')).items;
  await facility.owner.post(`${url}/cancel`, {});
  await mina.post('/me/alerts/read', { throughId: seen.id });

  expect((await mina.get('/me/alerts')).items).toMatchObject([
    {
      kind: 'sessionCancelled',
      unread: true,
      bookingId: bookings[1].id,
      className: 'Yoga',
      startTime: '11:00',
    },
    { kind: 'sessionMoved', unread: false },
  ]);
  const first = await joon.get('/me/alerts?limit=1');
  expect((await joon.get(`/me/alerts?cursor=${first.nextCursor}`)).items).toMatchObject([
    { kind: 'sessionMoved', unread: true },
  ]);
});

async function givenBooked() {
  const shop = await givenShop(await studioForTest());
  const mina = await shop.instructor({ name: 'Mina' });
  const session = await shop.session(shop.yoga, { instructorId: mina.id });
  const member = await shop.holder();
  const booking = (await member.book(session)).body;
  const edit = (changes) => shop.owner.patch(`${shop.path}/sessions/${session.id}`, changes);
  const alerts = async () => (await member.get('/me/alerts')).items.reverse();
  return { shop, member, booking, edit, alerts };
}

test('each alert keeps its old and new time, after a second move and a change of booking', async () => {
  const { shop, member, booking, edit, alerts } = await givenBooked();
  await edit({ startTime: '11:00' });
  await edit({ day: '2026-09-17' });
  const other = await shop.session(shop.pilates, { day: '2026-09-20', time: '19:00' });
  await member.post(`/bookings/${booking.id}/change`, { slot: { sessionId: other.id } });
  const yoga = (day, startTime) => ({ className: 'Yoga', day, startTime });
  expect(await alerts()).toMatchObject([
    {
      kind: 'sessionMoved',
      before: yoga('2026-09-16', '10:00'),
      ...yoga('2026-09-16', '11:00'),
      summary: 'Yoga on Sep 16, 2026 at 10:00: moved to 11:00.',
    },
    {
      kind: 'sessionMoved',
      before: yoga('2026-09-16', '11:00'),
      ...yoga('2026-09-17', '11:00'),
      summary: 'Yoga on Sep 16, 2026 at 11:00: moved to Sep 17, 2026 at 11:00.',
    },
  ]);
});

test('another class type or instructor is told, and is not called a move; more seats are not told', async () => {
  const { shop, edit, alerts } = await givenBooked();
  await edit({ classTypeId: shop.pilates.id });
  await edit({ instructorId: (await shop.instructor({ name: 'Joon' })).id });
  await edit({ capacity: 30 });
  expect(await alerts()).toMatchObject([
    { kind: 'sessionChanged', summary: 'Yoga on Sep 16, 2026 at 10:00: changed to Pilates.' },
    {
      kind: 'sessionChanged',
      summary: 'Pilates on Sep 16, 2026 at 10:00: instructor changed from Mina to Joon.',
      before: { instructorName: 'Mina' },
      instructorName: 'Joon',
    },
  ]);
});
