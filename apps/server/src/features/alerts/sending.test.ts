import { DAY, HOUR, MINUTE } from '@facility/domain/calendar';
import { expect, test, vi } from 'vitest';
import { readEnvironment } from '../../cli/environment';
import { stopWorkUnderWay } from '../../cli/restored';
import { servicesFor } from '../../cli/services';
import { addJob } from '../../records/jobs/repository';
import { watchJobs } from '../../records/jobs/runner';
import { continueAction, tell } from '../../records/messages/tell';
import { studioForTest } from '../../testing/forTest';
import { ADMINISTRATOR } from '../../testing/studio';
import { givenShop } from '../bookings/testing/shop';
import { lock } from '../settlement/testing/months';
import { givenLiveShop } from './testing/liveShop';

test('each person is sent one message by one contact, and staff see who was not reached', async () => {
  const { mail, sms, shop, session, booked, cancel, send, sentTo, deliveries, list } = await givenLiveShop();
  await booked('Ana', ['010-1111-0001', 'ana@example.com']);
  await booked('Ana’s son', ['ana@example.com']);
  await booked('Bo', ['010-1111-0002']);
  await booked('Cy', ['bounce@example.com']);
  await booked('Di', ['full@example.com']);
  await cancel();
  expect(mail.inbox).toEqual([]);
  await send();

  expect([sentTo(), sms.posts]).toEqual([['ana@example.com'], []]);
  expect(mail.inbox[0].subject).toBe('Test Studio: Yoga was cancelled');
  expect(mail.inbox[0].body).toMatch(/^Yoga on Sep 16, 2026 at 10:00 was called off\.\n\nTest Studio/);
  const expected = {
    Ana: 'sentIfWanted',
    'Ana’s son': 'sentIfWanted',
    Bo: 'noContact',
    Cy: 'refused',
    Di: 'retrying',
  };
  expect(await deliveries()).toEqual(expected);
  const roster = await shop.owner.get(`${shop.path}/sessions/${session.id}/cancelled-roster`);
  expect(roster.items.map(({ delivery }) => delivery)).toEqual(Object.values(expected));
  expect((await list('unreached')).map(({ name }) => name).sort()).toEqual(['Bo', 'Cy', 'Di']);
});

test('texts go to those with no e-mail address, carry no code, and do not hold up mail', async () => {
  const { sms, studio, booked, cancel, send, sentTo, deliveries } = await givenLiveShop({ texts: true });
  await booked('Bo', ['010-1111-0002']);
  await booked('Ana', ['010-1111-0001', 'ana@example.com']);
  sms.status = 503;
  await cancel();
  await send();
  expect([sentTo(), await deliveries()]).toEqual([
    ['ana@example.com'],
    { Ana: 'sentIfWanted', Bo: 'retrying' },
  ]);

  sms.status = 200;
  studio.clock.advance(MINUTE);
  await send();
  expect(sms.posts).toEqual([
    {
      authorization: 'Bearer gateway-secret',
      id: expect.any(String),
      to: '+821011110002',
      text: 'Test Studio: Yoga was cancelled. Yoga on Sep 16, 2026 at 10:00 was called off.',
    },
  ]);
});

test('a series that is cancelled in batches is one message each, for members and its instructor', async () => {
  const { mail, studio, shop, booked, send, sentTo, list } = await givenLiveShop();
  const mina = await shop.instructor({ contact: 'mina@example.com' });
  const sessions = [];
  for (let week = 0; week < 160; week++) {
    const startsAt = studio.clock.now() + 2 * DAY + week * 2 * HOUR;
    sessions.push(await shop.session(shop.yoga, { startsAt, seriesId: shop.id, instructorId: mina.id }));
  }
  const ana = await booked('Ana', ['ana@example.com'], sessions[0]);
  await shop.booking(ana.pass, sessions[159]);
  await shop.owner.post(`${shop.path}/sessions/${sessions[0].id}/cancel`, { scope: 'following' });
  await send();

  expect(sentTo()).toEqual(['ana@example.com', 'mina@example.com']);
  const bodyFor = (address) => mail.inbox.find(({ to }) => to[0] === address).body;
  expect(bodyFor('ana@example.com').match(/called off/g)).toHaveLength(2);
  expect(bodyFor('mina@example.com')).toContain('And 60 more.');
  expect((await mina.get('/me/alerts')).items).toMatchObject([
    { title: 'Yoga was cancelled, with 159 more updates' },
  ]);
  expect(await list()).toHaveLength(2);
});

test('nothing goes out while the action still has a job, and then everyone is sent it once', async () => {
  const { studio, shop, booked, send, sentTo } = await givenLiveShop();
  const addresses = Array.from({ length: 25 }, (_, index) => `m${index + 10}@example.com`);
  const members = [];
  for (const address of addresses) members.push(await booked(address, [address]));
  const now = studio.clock.now();
  const batch = (month) =>
    studio.context.database.write(async (tx) => {
      continueAction(tx, 'action');
      const job = { kind: 'scheduleChange', subjectId: 'action', facilityId: shop.id, details: null };
      await addJob(tx, job, { now, runAt: now + DAY });
      const what = { code: 'statementLocked', month };
      await tell(
        tx,
        members.map(({ id }) => ({ facilityId: shop.id, to: { memberId: id }, what, at: now })),
      );
    });
  for (const month of ['2026-07', '2026-08']) await batch(month).then(send);
  expect(sentTo()).toEqual([]);
  await studio.db.deleteFrom('jobs').where('kind', '=', 'scheduleChange').execute();
  studio.clock.advance(MINUTE);
  await send();
  expect([sentTo(), await shop.rows('jobs')]).toEqual([addresses, []]);
});

test('both instructors, a receipt, a reply and a locked statement are told', async () => {
  const { mail, studio, shop, session, send } = await givenLiveShop();
  const [mina, joon] = [
    await shop.instructor({ name: 'Mina', contact: 'mina@example.com' }),
    await shop.instructor({ name: 'Joon', contact: 'joon@example.com' }),
  ];
  const ana = await shop.member({ contact: 'ana@example.com' });
  const after = async (action) => {
    await action;
    await send();
    return mail.inbox
      .splice(0)
      .map(({ to, subject }) => `${to} ${subject.replace('Test Studio: ', '')}`)
      .sort();
  };
  const give = ({ id }) => shop.owner.patch(`${shop.path}/sessions/${session.id}`, { instructorId: id });
  await after(give(mina));
  expect(await after(give(joon))).toEqual([
    'joon@example.com You were put on Yoga',
    'mina@example.com You were taken off Yoga',
  ]);

  const sale = {
    memberId: ana.id,
    passTypeId: shop.tenPass.id,
    method: 'cash',
    amount: 200_000,
    idempotencyKey: 'the-first-sale',
  };
  expect(await after(shop.owner.post(`${shop.path}/sales`, sale))).toEqual([
    'ana@example.com Receipt for 10 sessions',
  ]);
  expect(await after(shop.buy(ana, session))).toEqual(['ana@example.com Receipt for Drop-in']);

  const thread = await ana.post(`/me/inquiries/${shop.id}`, { body: 'Towels?' });
  const replied = shop.owner.post(`${shop.path}/inquiries/${thread.id}/messages`, { body: 'Yes' });
  expect(await after(replied)).toEqual(['ana@example.com You have a reply']);
  const unread = async () => (await ana.get('/me/alerts')).items.map((item) => item.unread);
  expect(await unread()).toEqual([true, false, false]);
  const [newest] = (await ana.get(`/me/inquiries/${shop.id}`)).items;
  await ana.post(`/me/inquiries/${shop.id}/read`, { throughId: newest.id });
  expect(await unread()).toEqual([false, false, false]);

  studio.clock.set('2026-10-02T00:00:00Z');
  expect(await after(lock(shop, '2026-09'))).toContain(
    'joon@example.com Your statement for September 2026 is ready',
  );
  const desk = await shop.frontDesk();
  expect(JSON.stringify(await desk.get(`${shop.path}/messages`))).not.toContain('statement');
});

test.each(['down', 'refuses'])('an hour of a mail server in the state “%s” loses nothing', async (state) => {
  const { mail, studio, booked, cancel, send, sentTo, deliveries, logged } = await givenLiveShop();
  await booked('Ana', ['ana@example.com']);
  mail.state = state;
  await cancel();
  for (let step = 0; step < 3; step++) await send().then(() => studio.clock.advance(20 * MINUTE));
  expect(await deliveries()).toEqual({ Ana: 'retrying' });
  expect(logged.join()).toMatch(/^Messages could not be sent: E[^@]*$/);
  mail.state = 'up';
  await send();
  expect([sentTo(), await deliveries()]).toEqual([['ana@example.com'], { Ana: 'sentIfWanted' }]);
});

test('a mail server that hangs holds up no request and no other kind of job', async () => {
  const { mail, studio, shop, booked, cancel, runner, sentTo } = await givenLiveShop();
  const run = vi.fn(async () => 'done');
  mail.state = 'hangs';
  const stop = watchJobs({ ...runner, handlers: { ...runner.handlers, trial: { run, patience: DAY } } });
  for (let index = 0; index < 22; index++) {
    const session = await shop.session(shop.yoga);
    await booked(`Member ${index}`, [`m${index}@example.com`], session);
    await cancel(session);
  }
  const job = { kind: 'trial', subjectId: 'one', facilityId: shop.id, details: null };
  await studio.context.database.write((tx) => addJob(tx, job, { now: studio.clock.now() }));
  await expect.poll(() => [run.mock.calls.length, mail.held.length]).toEqual([1, 4]);

  mail.state = 'up';
  for (const letIn of mail.held) letIn();
  await expect.poll(() => sentTo().length, { timeout: 10_000 }).toBe(22);
  await stop();
});

test('after a day, or a restore, the operator decides', async () => {
  const { mail, studio, shop, booked, cancel, send, sentTo, deliveries } = await givenLiveShop();
  const stopped = `${shop.path}/stopped-jobs`;
  const later = await shop.session(shop.yoga, { day: '2026-09-25' });
  await booked('Ana', ['ana@example.com']);
  await booked('Bo', ['bo@example.com'], later);
  mail.state = 'down';
  await cancel();
  studio.clock.advance(DAY);
  await send();
  mail.state = 'up';
  await cancel(later);
  await studio.context.database.write(stopWorkUnderWay);
  await send();
  const { items } = await shop.owner.get(stopped);
  expect([sentTo(), items]).toMatchObject([[], Array(2).fill({ kind: 'messages', name: '1' })]);

  await shop.owner.post(`${stopped}/${items[0].id}/resume`);
  await shop.owner.delete(`${stopped}/${items[1].id}`);
  await send();
  expect([sentTo(), await deliveries()]).toEqual([
    ['ana@example.com'],
    { Ana: 'sentIfWanted', Bo: 'notSent' },
  ]);
});

test('a suspended facility sends nothing, not even what was waiting', async () => {
  const { studio, shop, booked, cancel, send, sentTo, deliveries } = await givenLiveShop();
  const later = await shop.session(shop.pilates, { day: '2026-09-25' });
  await booked('Ana', ['ana@example.com']);
  await booked('Bo', ['bo@example.com'], later);
  await cancel();
  await studio.db.updateTable('facilities').set({ approval: 'suspended' }).execute();
  await cancel(later);
  await send();
  expect([sentTo(), await deliveries()]).toEqual([[], { Ana: 'notSent', Bo: 'notSent' }]);
});

test('local mode lists a message, and has nothing to send', async () => {
  const shop = await givenShop(await studioForTest());
  const session = await shop.session(shop.yoga);
  await (await shop.holder({ name: 'Ana' })).book(session);
  await shop.owner.post(`${shop.path}/sessions/${session.id}/cancel`, {});
  expect((await shop.owner.get(`${shop.path}/messages`)).items).toMatchObject([
    { name: 'Ana', title: 'Yoga was cancelled', delivery: 'notSent' },
  ]);
  expect(await shop.rows('jobs')).toEqual([]);
});

test('administrators hear of a waiting facility and of a report, and its staff do not', async () => {
  const { mail, studio, shop, send, list } = await givenLiveShop();
  const [administrator, stranger] = [await studio.person(ADMINISTRATOR), await studio.person()];
  const details = {
    name: 'New Gym',
    sports: ['yoga'],
    areaText: 'Busan',
    timeZone: 'Asia/Seoul',
    currency: 'KRW',
  };
  await stranger.post('/facilities', details);
  await send();
  await stranger.post(`/reports/facilities/${shop.id}`, { reason: 'Rude' });
  await send();
  expect(mail.inbox).toMatchObject([
    { to: [ADMINISTRATOR.contact], subject: 'New Gym: A new facility waits for approval' },
    { to: [ADMINISTRATOR.contact], subject: 'Test Studio: Something was reported' },
  ]);
  expect([(await administrator.get('/me/alerts')).items.length, await list()]).toEqual([2, []]);
});

test.each(['a day', 'a restore'])(
  'after %s, a message to administrators is no task of the facility’s',
  async (what) => {
    const { mail, studio, shop, send } = await givenLiveShop();
    const administrator = await studio.person(ADMINISTRATOR);
    mail.state = 'down';
    await (await studio.person()).post(`/reports/facilities/${shop.id}`, { reason: 'Rude' });
    await (what === 'a day' ? studio.clock.advance(DAY) : studio.context.database.write(stopWorkUnderWay));
    await send();
    expect([(await shop.owner.get(`${shop.path}/stopped-jobs`)).items, await shop.rows('jobs')]).toEqual([
      [],
      [],
    ]);
    expect((await administrator.get('/me/alerts')).items).toMatchObject([{ kind: 'reported' }]);
  },
);

test('users’ text stays text in the headers, the body and the page', async () => {
  const name = '<b>=?UTF-8?B?SGk=?=\r\nBcc: eve@example.com';
  const { mail, studio, booked, cancel, send, sentTo } = await givenLiveShop({ row: { name } });
  await booked('Ana', ['ana@example.com']);
  await cancel().then(send);
  const [{ subject, headers }] = mail.inbox;
  expect([sentTo(), headers.bcc]).toEqual([['ana@example.com'], undefined]);
  expect(subject.replaceAll('\u2060', '')).toBe(
    '<b>=?UTF-8?B?SGk=?= Bcc: eve@example.com: Yoga was cancelled',
  );
  expect(headers['content-type']).toMatch(/^text\/plain/);
  expect((await studio.app.inject(headers['list-unsubscribe'].slice(1, -1))).body).toContain('&lt;b&gt;');
});

test('a payment that stays in doubt where no operator is left goes to the administrators', async () => {
  const { mail, studio, shop, send, runner } = await givenLiveShop();
  await studio.person(ADMINISTRATOR);
  runner.handlers = {
    ...runner.handlers,
    refund: { ...runner.handlers.refund, run: async () => 'notYet', patience: 0 },
  };
  const giveUp = async (subjectId) => {
    const job = { kind: 'refund', subjectId, facilityId: shop.id, details: null };
    await studio.context.database.write((tx) => addJob(tx, job, { now: studio.clock.now() }));
    await send();
  };
  await shop.owner.post(`${shop.path}/close`, {});
  await giveUp('first');
  await shop.owner.delete('/me');
  await giveUp('second');
  expect(mail.inbox).toMatchObject([
    { to: [ADMINISTRATOR.contact], body: expect.stringContaining('second') },
  ]);
});

test('a closure is one message, headed by the closure, with the classes that it cancels', async () => {
  const { mail, studio, shop, booked, send } = await givenLiveShop();
  await booked('Ana', ['ana@example.com']);
  const closure = { startsOn: '2026-09-16', endsOn: '2026-09-17', extendsPasses: true };
  await shop.owner.post(`${shop.path}/closures`, closure);
  for (let round = 0; round < 3; round++) await send().then(() => studio.clock.advance(MINUTE));
  expect(mail.inbox).toMatchObject([
    { subject: expect.stringMatching(/closed/i), body: expect.stringContaining('was called off') },
  ]);
});

test('texts are sent only where SMS_MESSAGES is on', async () => {
  const live = { PUBLIC_URL: 'https://studio.example', TRUST_PROXY: 'none', SMTP_URL: 'smtp://127.0.0.1' };
  const channels = async (more) =>
    (await servicesFor(readEnvironment({ ...live, ...more }))).messageSender.channels;
  const gateway = { SMS_GATEWAY_URL: 'http://127.0.0.1/send' };
  expect(await channels(gateway)).toEqual(['email']);
  expect(await channels({ ...gateway, SMS_MESSAGES: 'ON' })).toEqual(['email', 'phone']);
  await expect(channels({ SMS_MESSAGES: 'on' })).rejects.toThrow('needs SMS_GATEWAY_URL');
});
