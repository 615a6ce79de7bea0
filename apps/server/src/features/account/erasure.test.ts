import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { withKey } from '../../testing/client';
import { rowsMatching } from '../../testing/dump';
import { folderForTest, studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';
import { lock, statementPath } from '../settlement/testing/months';

const ZELDA = { name: 'Zelda Quixote', contact: '+821077778888' };
const EMAIL = 'zelda@example.com';
const TRACES = /zelda|quixote|7777[- ]?8888|"8888"/i;

const tablesHolding = async ({ db }, pattern) => [
  ...new Set((await rowsMatching(db, pattern)).map(({ table }) => table)),
];

/** Sends a key with each write, as the app does, so that its answer is kept for a repeat. */
const keyed =
  (client) =>
  (method, path, body = undefined) =>
    client[method](path, body, withKey(randomUUID()));

test('someone who has used everything is in no table after deleting their account', async () => {
  const studio = await studioForTest({ now: '2026-08-10T00:00:00Z' });
  const shop = await givenShop(studio);
  const person = await studio.person(ZELDA);
  const [zelda, desk] = [keyed(person), keyed(shop.owner)];
  const F = shop.path;
  await studio.nobody.post('/auth/otp/request', { contact: EMAIL });
  await zelda('put', '/me/contact', { contact: EMAIL, code: '000000' });
  await zelda('patch', '/me', { availability: [{ weekday: 1, start: '07:00', end: '08:00' }] });

  // A member, with a duplicate that was merged, a sale, a visit in a locked month, and a child on her number.
  const own = await desk('post', `${F}/members`, ZELDA);
  const duplicate = await desk('post', `${F}/members`, {
    name: 'Z. Quixote',
    email: EMAIL,
    notes: 'Zelda’s knee',
  });
  const child = await desk('post', `${F}/members`, { name: 'Milo', contact: ZELDA.contact });
  await zelda('put', `/me/records/${own.id}`, { isMe: true });
  await zelda('put', `/me/records/${child.id}`, { isMe: false });
  const coach = await shop.instructor();
  await shop.payRule(coach, { kind: 'perMember', amount: 5000 });
  const sell = ({ id: memberId }) =>
    desk('post', `${F}/sales`, {
      memberId,
      passTypeId: shop.tenPass.id,
      amount: 200_000,
      method: 'cash',
      instructorId: coach.id,
    });
  const { membershipId } = await sell(duplicate);
  await sell(child);
  await desk('post', `${F}/members/${own.id}/merge`, { otherId: duplicate.id });
  const past = await shop.session(shop.yoga, { instructorId: coach.id });
  studio.clock.set(past.endsAt);
  const reviews = [];
  for (const { id: memberId } of [own, child]) {
    const { bookingId } = await desk('post', `${F}/sessions/${past.id}/roster`, { memberId });
    reviews.push(await zelda('post', `/bookings/${bookingId}/review`, { stars: 5, text: 'Zelda liked it' }));
  }
  await desk('post', `${F}/members/${own.id}/mileage`, { delta: 1000, reason: 'Welcome' });
  await desk('post', `${F}/coupons`, {
    name: 'Welcome',
    memberId: own.id,
    discountPct: 5,
    expiresOn: '2026-12-31',
  });
  await desk('post', `${F}/memberships/${membershipId}/refunds`, { amount: 1000, endsPass: false });

  // A manager who is offered the facility, an asker who is blocked, and a reporter.
  const manager = await desk('post', `${F}/managers`, { name: ZELDA.name, contact: EMAIL });
  await zelda('post', `/me/workplaces/${shop.id}/join`);
  await zelda('post', `${statementPath(shop, '2026-08', coach)}/adjustments`, {
    amount: 1000,
    reason: 'Bonus',
  });
  await desk('post', `${F}/hand-over`, { managerId: manager.id });
  const notice = await desk('post', `${F}/notices`, { title: 'Sale', body: 'Half price' });
  await zelda('post', `/me/notices/${notice.id}/read`);
  const inquiry = await zelda('post', `/me/inquiries/${shop.id}`, { body: 'Zelda here, on 010-7777-8888' });
  await desk('post', `${F}/inquiries/${inquiry.id}/messages`, { body: 'Hello Zelda' });
  await desk('put', `${F}/inquiries/${inquiry.id}/blocked`, { blocked: true });
  await zelda('post', `/reports/reviews/${reviews[1].id}`, { reason: 'Zelda wrote this by mistake' });
  studio.clock.set('2026-09-02T00:00:00Z');
  await lock({ ...shop, owner: person }, '2026-08');
  await zelda('post', '/bookings', { membershipId, slot: { sessionId: (await shop.session(shop.yoga)).id } });

  // Elsewhere a buyer who then left, and whose invitation went unanswered. At a third, a record she never claimed.
  const [second, third] = [await givenShop(studio), await givenShop(studio)];
  await second.buy(person, await second.session(second.yoga, { time: '15:00' }));
  await keyed(second.owner)('post', `${second.path}/managers`, ZELDA);
  await zelda('post', `/me/facilities/${second.id}/leave`);
  const unclaimed = await keyed(third.owner)('post', `${third.path}/members`, ZELDA);
  await studio.nobody.post('/auth/otp/request', ZELDA);

  expect(await tablesHolding(studio, TRACES)).toEqual(
    expect.arrayContaining(
      'users managers members memberContacts reviews inquiries inquiryMessages reports lockedNames repeats'.split(
        ' ',
      ),
    ),
  );
  const timeline = async () => (await shop.owner.get(`${F}/members/${own.id}/activity`)).items;
  const entries = await shop.rows('activity');
  expect(JSON.stringify(await timeline())).toMatch(TRACES);
  await zelda('delete', `/me?memberId=${unclaimed.id}`);
  // Entries name people by id, so none is edited, and none shows her any more.
  expect(await shop.rows('activity')).toEqual(expect.arrayContaining(entries));
  expect(JSON.stringify(await timeline())).not.toMatch(TRACES);
  expect(await rowsMatching(studio.db, TRACES)).toEqual([]);
  for (const table of ['departures', 'memberAnswers', 'noticeReads'])
    expect(await shop.rows(table)).toEqual([]);
  expect((await shop.rows('managers')).filter(({ offeredAt }) => offeredAt !== null)).toEqual([]);
});

describe('a record that is not the account’s own', () => {
  async function givenFamily() {
    const studio = await studioForTest();
    const shop = await givenShop(studio);
    const parent = await studio.person(ZELDA);
    const child = await shop.owner.post(`${shop.path}/members`, {
      name: 'Milo',
      contact: ZELDA.contact,
      email: 'milo@example.com',
    });
    const session = await shop.session(shop.yoga);
    await shop.booking(await shop.pass(child, shop.tenPass), session);
    const milo = await studio.person({ name: 'Milo', contact: 'milo@example.com' });
    const left = async () => ({
      name: (await shop.rows('members'))[0].name,
      seats: await shop.seats(session),
      milosPasses: (await milo.get('/me/memberships')).items.length,
    });
    return { studio, shop, parent, child, milo, left };
  }

  test('is asked about, and otherwise loses just the account’s contacts', async () => {
    const { studio, parent, child, left } = await givenFamily();
    expect(await parent.get('/me/deletion')).toMatchObject({
      passes: [],
      upcomingBookings: 0,
      otherRecords: [
        { memberId: child.id, name: 'Milo', passes: [{ remainingSessions: 9 }], upcomingBookings: 1 },
      ],
    });
    await parent.delete('/me');
    expect(await left()).toEqual({ name: 'Milo', seats: 1, milosPasses: 1 });
    expect(await tablesHolding(studio, TRACES)).toEqual([]);
  });

  test('is erased when the person says that it is theirs, and the desk can then book it nothing', async () => {
    const { shop, parent, child, left } = await givenFamily();
    const court = await shop.court();
    await shop.pass(child, await shop.passType([court]));
    await parent.delete(`/me?memberId=${child.id}&memberId=${child.id}`);
    expect(await left()).toEqual({ name: '', seats: 0, milosPasses: 0 });
    expect((await shop.owner.get(`${shop.path}/members/${child.id}`)).name).toBe('Deleted account');
    const slot = { classTypeId: court.id, startsAt: '2026-09-16T12:00:00+09:00' };
    const { body } = await shop.owner.try.post(`${shop.path}/slot-bookings`, { memberId: child.id, slot });
    expect(body.code).toBe('memberDeleted');
  });

  test('cannot be erased if it is another account’s own, or out of sight', async () => {
    const { studio, parent, child, milo, left } = await givenFamily();
    const erase = (person) => person.try.delete(`/me?memberId=${child.id}`);
    expect((await erase(await studio.person())).status).toBe(404);
    await milo.put(`/me/records/${child.id}`, { isMe: true });
    expect((await parent.get('/me/deletion')).otherRecords).toEqual([]);
    expect((await erase(parent)).body.code).toBe('notYourRecord');
    expect((await parent.get('/me')).name).toBe(ZELDA.name);
    expect(await left()).toEqual({ name: 'Milo', seats: 1, milosPasses: 1 });
  });
});

test('a deleted instructor is on no public page, until someone joins as them', async () => {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const yuri = await shop.instructor({ name: 'Yuri Teacher' });
  const member = await shop.holder();
  const teach = (day) => shop.session(shop.yoga, { day, instructorId: yuri.id });
  const visit = await shop.booking(member.pass, await teach('2026-09-14'), { status: 'attended' });
  await member.post(`/bookings/${visit.id}/review`, { stars: 5 });
  await teach('2026-09-16');
  const pages = [
    ...['', `/${yuri.id}`, `/${yuri.id}/reviews`].map((path) => `/instructors${path}`),
    ...['', '/reviews', '/slots?day=2026-09-16'].map((path) => shop.path + path),
  ];
  const naming = async () => {
    const answers = await Promise.all(pages.map((page) => studio.nobody.try.get(page)));
    return pages.filter((_page, index) => JSON.stringify(answers[index].body).includes('Yuri'));
  };
  expect(await naming()).toEqual(pages);

  await yuri.delete('/me');
  expect(await naming()).toEqual([]);
  expect((await studio.nobody.get(`${shop.path}/slots?day=2026-09-16`)).sessions).toHaveLength(1);
  expect((await studio.nobody.get(`${shop.path}/reviews`)).items).toHaveLength(1);

  const back = await studio.person({ contact: 'yuri@example.com' });
  await shop.owner.patch(`${shop.path}/instructors/${yuri.id}`, { contact: back.contact });
  await back.post(`/me/workplaces/${shop.id}/join`);
  expect(await naming()).toEqual(pages);
});

describe('SQLite’s files', () => {
  async function givenFiles() {
    const folder = folderForTest();
    const file = join(folder, 'facility.sqlite');
    const studio = await studioForTest({ address: { engine: 'sqlite', file } });
    const shop = await givenShop(studio);
    const zelda = await shop.holder(ZELDA);
    await zelda.post(`/me/inquiries/${shop.id}`, { body: 'Zelda here' });
    const holding = () =>
      readdirSync(folder).filter((name) => TRACES.test(readFileSync(join(folder, name), 'latin1')));
    expect(holding()).toContain('facility.sqlite-wal');
    return { file, shop, zelda, holding };
  }

  test('hold nothing of a person once the deletion is answered', async () => {
    const { zelda, holding } = await givenFiles();
    await zelda.delete('/me');
    expect(holding()).toEqual([]);
  });

  test('or, while a backup is reading, once it has finished', async () => {
    const { file, shop, zelda, holding } = await givenFiles();
    const backup = new Sqlite(file, { readonly: true });
    onTestFinished(() => void backup.close());
    backup.exec('begin; select count(*) from users');
    await zelda.delete('/me');
    expect((await shop.owner.try.get('/me')).status).toBe(200);
    expect(holding()).not.toEqual([]);
    backup.exec('commit');
    await expect.poll(holding, { timeout: 10_000 }).toEqual([]);
  });
});

test('a contact that the account once had goes from the answers that are kept for repeats too', async () => {
  const studio = await studioForTest();
  const { owner, path } = await studio.facility();
  const parent = await studio.person(ZELDA);
  await keyed(owner)('post', `${path}/members`, { name: 'Milo', contact: ZELDA.contact });
  await studio.nobody.post('/auth/otp/request', { contact: '+821055556666' });
  await parent.put('/me/contact', { contact: '+821055556666', code: '000000' });
  await parent.delete('/me');
  expect(await rowsMatching(studio.db, TRACES)).toEqual([]);
});
