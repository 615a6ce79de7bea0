import { MINUTE } from '@facility/domain/calendar';
import { expect, test } from 'vitest';
import { givenLiveShop } from './testing/liveShop';

async function givenMoves() {
  const live = await givenLiveShop();
  const { shop, session, mail, send, sentTo } = live;
  let hour = 10;
  /** Moves the class, and answers who was sent that. */
  async function move() {
    mail.inbox.length = 0;
    await shop.owner.patch(`${shop.path}/sessions/${session.id}`, { startTime: `${++hour}:00` });
    await send();
    return sentTo();
  }
  return { ...live, move };
}

const FORM = { 'content-type': 'application/x-www-form-urlencoded' };

test('the link turns a facility’s messages off with no account, by a post and never by being opened', async () => {
  const { mail, studio, booked, move, deliveries } = await givenMoves();
  await booked('Ana', ['ana@example.com']);
  await booked('Bo', ['bo@example.com']);
  await move();
  const { headers, body } = mail.inbox.find(({ to }) => to[0] === 'ana@example.com');
  const url = headers['list-unsubscribe'].slice(1, -1);
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  expect([body.includes(url), url.includes('ana')]).toEqual([true, false]);
  const post = (to, type = FORM) =>
    studio.app.inject({ method: 'POST', url: to, headers: type, payload: 'List-Unsubscribe=One-Click' });

  expect((await studio.app.inject(url)).body).toContain('Messages from Test Studio are on');
  for (const bad of [url.slice(0, -1), `${url}é`, url.split('?')[0]])
    expect((await post(bad)).statusCode).toBe(404);
  expect(await move()).toEqual(['ana@example.com', 'bo@example.com']);

  for (const type of [FORM, { 'content-type': 'multipart/form-data; boundary=x' }]) {
    expect((await post(url, type)).body).toContain('Messages from Test Studio are off');
  }
  expect([await move(), await deliveries()]).toEqual([
    ['bo@example.com'],
    { Ana: 'turnedOff', Bo: 'sentIfWanted' },
  ]);
  await post(url.replace('/off', '/on'));
  expect(await move()).toContain('ana@example.com');

  await post(url);
  const ana = await studio.person({ contact: 'ana@example.com' });
  expect(await ana.get('/me/message-settings')).toEqual({
    on: true,
    sentBy: 'email',
    stopped: [{ name: 'Test Studio' }],
  });
  await ana.put('/me/message-settings', { on: true });
  expect(await move()).toContain('ana@example.com');
});

test('what an account chose stops its messages, and staff learn only of the switch on a record of its own', async () => {
  const { mail, studio, shop, session, booked, move, send, deliveries, list } = await givenMoves();
  const account = (name) => studio.person({ contact: `${name}@example.com` });
  const leave = (person) => person.post(`/me/facilities/${shop.id}/leave`);
  const turnOff = (person) => person.put('/me/message-settings', { on: false });
  for (const name of ['stranger', 'off', 'left', 'reader']) await booked(name, [`${name}@example.com`]);
  const own = await shop.holder({ name: 'own', contact: 'own@example.com' });
  await own.book(session);
  await turnOff(own);
  await turnOff(await account('off'));
  await studio.db
    .insertInto('departures')
    .values({ userId: (await account('left')).userId, facilityId: shop.id, leftAt: 0 })
    .execute();
  const alike = (delivery) => ({
    stranger: delivery,
    off: delivery,
    left: delivery,
    reader: delivery,
    own: 'turnedOff',
  });

  mail.state = 'down';
  await move();
  const reader = await account('reader');
  await reader.post('/me/alerts/read', { throughId: (await reader.get('/me/alerts')).items[0].id });
  expect(await deliveries()).toEqual(alike('retrying'));
  expect(await list('unreached')).toMatchObject(Array(5).fill({ seen: false }));
  mail.state = 'up';
  studio.clock.advance(MINUTE);
  await send();
  expect(await deliveries()).toEqual(alike('sentIfWanted'));
  expect(mail.inbox.flatMap(({ to }) => to).sort()).toEqual(['reader@example.com', 'stranger@example.com']);
  expect((await own.get('/me/alerts')).items).toHaveLength(1);

  // Leaving between a change and its sending.
  await own.put('/me/message-settings', { on: true });
  await shop.owner.patch(`${shop.path}/sessions/${session.id}`, { startTime: '18:00' });
  await leave(own);
  expect(await move()).not.toContain('own@example.com');
  expect((await deliveries()).own).toBe('sentIfWanted');
});

test('a relative on a member’s own record neither stops their messages nor has seen them for them', async () => {
  const { mail, studio, shop, session, booked, move, list } = await givenMoves();
  await booked('Mum', ['mum@example.com']);
  const son = await shop.holder({ name: 'Son', contact: 'son@example.com' });
  const other = await booked(
    'Son',
    ['mum@example.com'],
    await shop.session(shop.yoga, { day: '2026-09-25' }),
  );
  await shop.owner.post(`${shop.path}/members/${son.id}/merge`, { otherId: other.id });
  await son.book(session);
  await move();
  const { headers } = mail.inbox.find(({ to }) => to[0] === 'mum@example.com');
  await studio.app.inject({ method: 'POST', url: headers['list-unsubscribe'].slice(1, -1) });
  expect(await move()).toEqual(['son@example.com']);

  const seenAfterReading = async (reader) => {
    await reader.post('/me/alerts/read', { throughId: (await reader.get('/me/alerts')).items[0].id });
    return (await list()).filter(({ seen }) => seen).map(({ name }) => name);
  };
  expect(await seenAfterReading(await studio.person({ contact: 'mum@example.com' }))).toEqual([]);
  expect(await seenAfterReading(son)).toEqual(['Son', 'Son']);
});

test('deleting an account erases its messages, sent or not, and what it turned off', async () => {
  const { mail, studio, shop, session, cancel, move, send, list } = await givenMoves();
  const ana = await shop.holder({ name: 'Ana', contact: 'ana@example.com' });
  await ana.book(session);
  await move();
  await studio.app.inject({ method: 'POST', url: mail.inbox.pop().headers['list-unsubscribe'].slice(1, -1) });
  const thread = await ana.post(`/me/inquiries/${shop.id}`, { body: 'Towels?' });
  await shop.owner.post(`${shop.path}/inquiries/${thread.id}/messages`, { body: 'Yes' });
  await cancel();
  expect([await list(), await shop.rows('stoppedContacts')].map(({ length }) => length)).toEqual([3, 1]);
  expect((await list()).find(({ kind }) => kind === 'reply').delivery).toBe('inApp');

  await ana.delete('/me');
  await send();
  for (const table of ['alerts', 'stoppedContacts', 'jobs']) expect(await shop.rows(table)).toEqual([]);
  expect(mail.inbox).toEqual([]);
});
