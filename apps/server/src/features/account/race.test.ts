// A request that read something before its lock, and then waited while another changed it.
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { POSTGRES_URL } from '../../testing/database';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';

async function givenScene(studio) {
  const shop = await givenShop(studio);
  const member = await shop.holder();
  const session = await shop.session(shop.yoga);
  const over = await shop.session(shop.yoga, { day: '2026-09-14' });
  const visit = await shop.booking(member.pass, over, { status: 'attended' });
  const duplicate = await shop.owner.post(`${shop.path}/members`, { name: 'Duplicate' });
  const giver = await shop.holder();
  const due = await shop.booking(
    member.pass,
    await shop.session(shop.yoga, { day: '2026-09-15', time: '09:10' }),
  );
  const kiosk = studio.clientWith((await (await shop.manager()).post(`${shop.path}/kiosk`)).token);
  await studio.nobody.post('/auth/otp/request', { contact: member.contact });
  const count = async (table, matches) => (await shop.rows(table)).filter(matches).length;
  return {
    ...{ shop, member, session, visit, giver, due, kiosk, count, nobody: studio.nobody },
    deletion: () => member.try.delete('/me'),
    booking: () => member.book(session),
    merge: () => shop.owner.try.post(`${shop.path}/members/${duplicate.id}/merge`, { otherId: member.id }),
    seats: () => shop.seats(session),
    tokens: () => count('tokens', ({ userId }) => userId === member.userId),
  };
}

const DURING_DELETION = { first: (scene) => scene.deletion(), slowAt: 'update on users' };
const DURING_MERGE = { first: (scene) => scene.merge(), slowAt: 'update of "mergedInto" on members' };

/** `second` is sent while `first` dawdles at its last write. `strays` counts what must not be there afterwards. */
const RACES = [
  {
    name: 'a booking during a deletion',
    ...DURING_DELETION,
    second: (scene) => scene.booking(),
    status: 401,
    strays: (scene) => scene.seats(),
  },
  {
    name: 'a deletion during a booking',
    first: (scene) => scene.booking(),
    slowAt: 'insert on bookings',
    second: (scene) => scene.deletion(),
    status: 200,
    strays: (scene) => scene.seats(),
  },
  {
    name: 'the desk’s booking during a deletion',
    ...DURING_DELETION,
    second: ({ shop, session, member }) =>
      shop.owner.try.post(`${shop.path}/sessions/${session.id}/roster`, { memberId: member.id }),
    status: 404,
    strays: (scene) => scene.seats(),
  },
  {
    name: 'a transfer during a deletion',
    ...DURING_DELETION,
    second: ({ shop, member, giver }) =>
      shop.owner.try.post(`${shop.path}/memberships/${giver.pass.id}/transfer`, { memberId: member.id }),
    status: 409,
    strays: ({ count }) => count('memberships', ({ origin }) => origin === 'transfer'),
  },
  {
    name: 'a check-in during a deletion',
    ...DURING_DELETION,
    second: ({ kiosk, member }) => kiosk.try.post('/checkin', { last4: member.contact.slice(-4) }),
    status: 409,
    strays: ({ count, due }) => count('bookings', ({ id, status }) => id === due.id && status === 'attended'),
  },
  {
    name: 'an inquiry during a deletion',
    ...DURING_DELETION,
    second: ({ shop, member }) =>
      member.try.post(`/me/inquiries/${shop.id}`, { body: 'Call me', name: 'Ana' }),
    status: 401,
    strays: ({ count }) => count('inquiries', Boolean),
  },
  {
    name: 'a new name during a deletion',
    ...DURING_DELETION,
    second: ({ member }) => member.try.patch('/me', { name: 'Ana' }),
    status: 401,
    strays: ({ count }) => count('users', ({ name }) => name === 'Ana'),
  },
  {
    name: 'a sign-in during a deletion',
    // The account's own row guards this one.
    needsNoLock: true,
    ...DURING_DELETION,
    second: ({ nobody, member: { contact } }) =>
      nobody.try.post('/auth/otp/verify', { contact, code: '000000', role: 'member' }),
    status: 200,
    strays: (scene) => scene.tokens(),
  },
  {
    name: 'a sign-out during a refresh',
    first: ({ nobody, member: { refreshToken } }) => nobody.try.post('/auth/refresh', { refreshToken }),
    slowAt: 'update on tokens',
    second: ({ member }) => member.try.post('/auth/sign-out'),
    status: 200,
    strays: (scene) => scene.tokens(),
  },
  {
    name: 'a booking during a merge',
    ...DURING_MERGE,
    second: (scene) => scene.booking(),
    status: 201,
    strays: ({ count, member }) => count('bookings', ({ memberId }) => memberId === member.id),
  },
  {
    name: 'a review during a merge',
    ...DURING_MERGE,
    second: ({ member, visit }) => member.try.post(`/bookings/${visit.id}/review`, { stars: 5 }),
    status: 201,
    strays: ({ count, member }) => count('reviews', ({ memberId }) => memberId === member.id),
  },
  {
    name: 'a booking while leaving the facility',
    first: ({ shop, member }) => member.try.post(`/me/facilities/${shop.id}/leave`),
    slowAt: 'insert on departures',
    second: (scene) => scene.booking(),
    status: 404,
    strays: (scene) => scene.seats(),
  },
  {
    name: 'a purchase during a change of price',
    first: ({ shop }) => shop.owner.try.patch(`${shop.path}/pass-types/${shop.ticket.id}`, { price: 30_000 }),
    slowAt: 'update on "passTypes"',
    second: ({ shop, member, session }) => shop.buy(member, session),
    status: 201,
    strays: ({ count }) => count('payments', ({ amount }) => amount === 25_000),
  },
];

async function run({ first, slowAt, second, strays }, withoutLocks) {
  const studio = await studioForTest({ withoutLocks, services: { paymentTimeoutMs: 10_000 } });
  const scene = await givenScene(studio);
  await sql`
    create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(0.6); return new; end';
    create trigger dawdle before ${sql.raw(slowAt)} for each row execute function dawdle()`.execute(
    studio.db,
  );
  await Promise.all([1, 2, 3].map(() => sql`select pg_sleep(0.01)`.execute(studio.db)));
  const dawdling = sql`select 1 from pg_stat_activity
    where wait_event = 'PgSleep' and application_name = current_setting('application_name')`;

  const earlier = first(scene);
  await vi.waitUntil(async () => (await dawdling.execute(studio.db)).rows.length > 0, {
    timeout: 10_000,
    interval: 10,
  });
  const { status } = await second(scene);
  expect((await earlier).status).toBeLessThan(300);
  return { status, strays: await strays(scene) };
}

describe.runIf(POSTGRES_URL).each(RACES)('$name', (race) => {
  test('leaves nothing astray', async () => {
    expect(await run(race, false)).toEqual({ status: race.status, strays: 0 });
  });

  test.skipIf(race.needsNoLock)('control: without the locks it does', async () => {
    expect((await run(race, true)).strays).toBeGreaterThan(0);
  });
});

test('a request that was let in before the deletion writes nothing after it', async () => {
  const studio = await studioForTest();
  const person = await studio.person();
  const { database } = studio.context;
  const { write } = database;
  vi.spyOn(database, 'write').mockImplementationOnce(async (work) => {
    await person.delete('/me');
    return write(work);
  });
  expect((await person.try.patch('/me', { name: 'Ana' })).status).toBe(401);
  expect(await studio.db.selectFrom('users').select('name').execute()).toEqual([{ name: '' }]);
});
