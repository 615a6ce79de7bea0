import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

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
