import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

const CLOSED = { title: 'Closed on Friday', body: 'The floor is being sanded.' };

test('a notice is posted, reworded and taken down, by its own facility only', async () => {
  const studio = await studioForTest();
  const [facility, rival] = [await studio.facility(), await studio.facility()];
  const { id } = await facility.owner.post(`${facility.path}/notices`, CLOSED);
  await facility.owner.post(`${facility.path}/notices`, { title: 'New mats', body: 'Cork ones.' });
  await facility.owner.put(`${facility.path}/notices/${id}`, { ...CLOSED, title: 'Closed on Saturday' });
  expect((await rival.owner.try.put(`${rival.path}/notices/${id}`, CLOSED)).status).toBe(404);
  expect((await rival.owner.try.delete(`${rival.path}/notices/${id}`)).status).toBe(404);

  const first = await studio.nobody.get(`${facility.path}/notices?limit=1`);
  const second = await studio.nobody.get(`${facility.path}/notices?limit=1&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
    'New mats',
    'Closed on Saturday',
  ]);

  await facility.owner.post(`/me/notices/${id}/read`);
  await facility.owner.delete(`${facility.path}/notices/${id}`);
  expect((await studio.nobody.get(`${facility.path}/notices`)).items).toHaveLength(1);
  expect((await facility.owner.try.post(`/me/notices/${id}/read`)).status).toBe(404);
});

test('readers are counted once each, among active members who can sign in', async () => {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const passType = await facility.passType([await facility.classType()]);
  const [reader, idle, lapsed] = [await facility.member(), await facility.member(), await facility.member()];
  await facility.pass(reader, passType);
  await facility.pass(idle, passType);
  await facility.pass(lapsed, passType, { startsOn: '2026-01-01' });
  const walkIn = await facility.owner.post(`${facility.path}/members`, { name: 'No account' });
  await facility.pass(walkIn, passType);
  const stranger = await studio.person();
  const { id } = await facility.owner.post(`${facility.path}/notices`, CLOSED);

  for (const person of [reader, reader, lapsed, stranger]) await person.post(`/me/notices/${id}/read`);

  expect((await facility.owner.get(`${facility.path}/notice-board`)).items).toMatchObject([
    { readers: 1, audience: 2 },
  ]);
  expect((await reader.get('/me/notices')).items).toMatchObject([{ ...CLOSED, unread: false }]);
  expect((await idle.get('/me/notices')).items).toMatchObject([{ ...CLOSED, unread: true }]);
  expect((await stranger.get('/me/notices')).items).toEqual([]);
});
