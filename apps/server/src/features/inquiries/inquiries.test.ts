import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function setUp(options = {}) {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const asker = await studio.person({ name: 'Jun Park', ...options });
  const threads = async (query = '') =>
    (await facility.owner.get(`${facility.path}/inquiries${query}`)).items;
  return { studio, facility, asker, threads, own: `/me/inquiries/${facility.id}` };
}

test('a thread is open until answered, and opens again when the person writes back', async () => {
  const { facility, asker, threads, own } = await setUp();
  const { id } = await asker.post(own, { body: 'Is there parking?' });
  expect(await threads('?status=open')).toMatchObject([
    { id, name: 'Jun Park', lastMessage: 'Is there parking?' },
  ]);

  await facility.owner.post(`${facility.path}/inquiries/${id}/messages`, { body: 'Two hours free.' });
  expect(await threads('?status=open')).toEqual([]);
  expect((await asker.get('/me/inquiries')).items).toMatchObject([
    { status: 'answered', facilityName: 'Test Studio' },
  ]);

  await asker.post(own, { body: 'And showers?' });
  expect(await threads()).toMatchObject([{ id, status: 'open' }]);
  const newest = await asker.get(`${own}?limit=2`);
  expect(newest.items).toMatchObject([
    { body: 'And showers?', fromStaff: false },
    { body: 'Two hours free.', fromStaff: true },
  ]);
  expect((await asker.get(`${own}?cursor=${newest.nextCursor}`)).items).toMatchObject([
    { body: 'Is there parking?' },
  ]);
});

test('a reply is unread until the person has seen the newest one', async () => {
  const { studio, facility, asker, own } = await setUp();
  const { id } = await asker.post(own, { body: 'Is there parking?' });
  const isUnread = async () => (await asker.get('/me/inquiries')).items[0].replyUnread;
  async function reply(body: string) {
    await facility.owner.post(`${facility.path}/inquiries/${id}/messages`, { body });
    return { throughId: (await asker.get(own)).items[0].id };
  }
  expect(await isUnread()).toBe(false);

  const [first, second] = [await reply('Yes.'), await reply('Two hours free.')];
  await asker.post(`${own}/read`, first);
  await (await studio.person()).post(`${own}/read`, second);
  expect(await isUnread()).toBe(true);
  await asker.post(`${own}/read`, second);
  expect(await isUnread()).toBe(false);
});

test('two first messages at once make one thread', async () => {
  const { asker, threads, own } = await setUp();
  await Promise.all([asker.post(own, { body: 'Hello' }), asker.post(own, { body: 'Hello?' })]);
  expect(await threads()).toHaveLength(1);
});

test('other people and other facilities see nothing of a thread', async () => {
  const { studio, asker, own } = await setUp();
  const { id } = await asker.post(own, { body: 'Private' });
  const [other, rival] = [await studio.person(), await studio.facility()];
  expect((await other.get(own)).items).toEqual([]);
  expect((await other.get('/me/inquiries')).items).toEqual([]);
  expect((await rival.owner.get(`${rival.path}/inquiries`)).items).toEqual([]);
  const thread = `${rival.path}/inquiries/${id}`;
  expect((await rival.owner.try.get(thread)).status).toBe(404);
  expect((await rival.owner.try.get(`${thread}/messages`)).status).toBe(404);
  expect((await rival.owner.try.post(`${thread}/messages`, { body: 'Hi' })).status).toBe(404);
});

test('someone with no name is asked for one, once', async () => {
  const { asker, threads, own } = await setUp({ name: '' });
  expect((await asker.try.post(own, { body: 'Hi' })).body.field).toBe('name');
  await asker.post(own, { body: 'Hi', name: 'Sol' });
  await asker.post(own, { body: 'Me again' });
  expect(await threads()).toMatchObject([{ name: 'Sol' }]);
});

test('a blank message, and the 31st in an hour, are refused', async () => {
  const { asker, own } = await setUp();
  expect((await asker.try.post(own, { body: ' \n ' })).body.field).toBe('body');
  for (let sent = 0; sent < 30; sent++) await asker.post(own, { body: 'Hi' });
  expect((await asker.try.post(own, { body: 'Hi' })).status).toBe(429);
});

test('staff close a thread without a reply, unless the person has written again since they looked', async () => {
  const { facility, asker, threads, own } = await setUp();
  const { id } = await asker.post(own, { body: 'Thanks!' });
  const thread = `${facility.path}/inquiries/${id}`;
  const newest = async () => (await facility.owner.get(`${thread}/messages`)).items[0].id;
  const close = (throughId) => facility.owner.try.post(`${thread}/close`, { throughId });
  const seen = await newest();
  await asker.post(own, { body: 'One more thing' });
  expect((await close(seen)).body.code).toBe('newMessage');

  await close(await newest());
  expect(await threads()).toMatchObject([{ status: 'closed', replyUnread: false }]);
  expect((await facility.owner.get(`${facility.path}/dashboard`)).openInquiries).toBe(0);
  await asker.post(own, { body: 'Hello again' });
  expect(await threads()).toMatchObject([{ status: 'open' }]);
});

test('a thread links to its writer’s record only once they have made it their own', async () => {
  const { facility, asker, own } = await setUp();
  const { owner, path } = facility;
  const record = await owner.post(`${path}/members`, { name: 'Jun', contact: asker.contact });
  const { id } = await asker.post(own, { body: 'Is there parking?' });
  expect((await owner.get(`${path}/inquiries/${id}`)).memberId).toBeNull();
  await asker.put(`/me/records/${record.id}`, { isMe: true });
  expect((await owner.get(`${path}/inquiries/${id}`)).memberId).toBe(record.id);
});
