import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { databaseAddressOf, readEnvironment } from '../../cli/environment';
import { takeLocks } from '../../database/locks';
import { LEASE_MS } from '../../records/jobs/runner';
import { clientAt } from '../../testing/client';
import { startServerProcess } from '../../testing/command';
import { POSTGRES_URL } from '../../testing/database';
import { storageForTest, studioForTest } from '../../testing/forTest';
import { startStudio } from '../../testing/studio';
import { outcomes } from '../bookings/testing/shop';
import { promotionJob } from './promote';
import { givenFullClass, idsOf } from './testing/fullClass';

/** On PostgreSQL, a second server on the same database. */
const beside = (studio) => (POSTGRES_URL ? studioForTest({ address: studio.address }) : studio);

test('people who join at once through two servers each get a place of their own', async () => {
  const studio = await studioForTest();
  const servers = [studio, await beside(studio)];
  const { session, person, waiting } = await givenFullClass(studio, { waiting: 0 });
  const people = [];
  while (people.length < 8) people.push(await person());
  const places = await Promise.all(
    people.map(({ token, pass }, index) =>
      servers[index % 2]
        .clientWith(token)
        .post('/waitlist', { membershipId: pass.id, slot: { sessionId: session.id } }),
    ),
  );
  const queue = await waiting();
  expect(places.map(({ position }) => queue[position - 1])).toEqual(people.map(({ id }) => id));
});

test('cancellations, outsiders and two servers’ jobs at once give each seat once, in turn', async () => {
  const studio = await studioForTest();
  const other = await beside(studio);
  const full = await givenFullClass(studio, { seats: 4, waiting: 6 });
  const { shop, session, seated, queue } = full;
  const pushers = [await full.person(), await full.person(), ...queue.slice(4)];
  let isOver = false;
  const answers = [];
  const keepDoing = async (work) => {
    while (!isOver) await work().then(() => new Promise(setImmediate));
  };
  const background = Promise.all([
    keepDoing(studio.runJobs),
    keepDoing(other.runJobs),
    ...pushers.map(({ token, pass }) =>
      keepDoing(async () => {
        const body = { membershipId: pass.id, slot: { sessionId: session.id } };
        answers.push(await other.clientWith(token).try.post('/bookings', body));
      }),
    ),
  ]);
  await Promise.all(seated.map((one) => one.cancel()));
  await vi
    .waitUntil(async () => (await full.told('seatGiven')).length >= 4, 20_000)
    .finally(() => {
      isOver = true;
    });
  await background;

  expect(new Set(outcomes(answers))).toEqual(new Set(['sessionFull']));
  expect(await full.roster()).toEqual(idsOf(...queue.slice(0, 4)));
  expect(await full.told('seatGiven')).toEqual(idsOf(...queue.slice(0, 4)));
  expect(await shop.seats(session)).toBe(4);
  expect(await Promise.all(queue.map(({ pass }) => shop.balance(pass)))).toEqual([9, 9, 9, 9, 10, 10]);
});

/** Each insert into `table` dawdles, so that the other side acts between its check and its commit. */
async function givenDawdling(table, withoutLocks) {
  const studio = await studioForTest({ withoutLocks, logger: false });
  const full = await givenFullClass(studio, { waiting: table === 'waitlist' ? 0 : 2 });
  await sql`
    create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(0.5); return new; end';
    create trigger dawdle before insert on ${sql.table(table)} for each row execute function dawdle()`.execute(
    studio.db,
  );
  await Promise.all([1, 2].map(() => sql`select pg_sleep(0.01)`.execute(studio.db)));
  const asleep = sql`select 1 from pg_stat_activity
    where wait_event = 'PgSleep' and datname = current_database() and query like ${`insert into "${table}"%`}`;
  const untilInserting = () =>
    vi.waitUntil(async () => (await asleep.execute(studio.db)).rows.length > 0, 10_000);
  return { studio, untilInserting, ...full };
}

describe.runIf(POSTGRES_URL).each([
  ['with the locks', false],
  ['control: without them', true],
])('%s', (_name, withoutLocks) => {
  test('two who join at once both get a place', async () => {
    const { person, waiting } = await givenDawdling('waitlist', withoutLocks);
    const people = [await person(), await person()];
    await Promise.all(people.map((one) => one.join()));
    expect(await waiting()).toHaveLength(withoutLocks ? 1 : 2);
  });

  test('a seat that is freed while someone joins goes to them', async () => {
    const { studio, untilInserting, seated, person, roster } = await givenDawdling('waitlist', withoutLocks);
    const member = await person();
    await Promise.all([member.join(), untilInserting().then(seated[0].cancel)]);
    await studio.runJobs();
    expect(await roster()).toEqual(withoutLocks ? [] : [member.id]);
  });

  test('a promotion that runs twice at once gives the seat once', async () => {
    const { studio, untilInserting, shop, seated, queue, roster } = await givenDawdling(
      'bookings',
      withoutLocks,
    );
    await seated[0].cancel();
    const [job] = await shop.rows('jobs');
    const promote = () => promotionJob.run(studio.context, job);
    const [, second] = await Promise.allSettled([promote(), untilInserting().then(promote)]);
    // Without the locks both pass the check, and only the constraint on seats stops the second.
    expect([second.status, await roster()]).toEqual([withoutLocks ? 'rejected' : 'fulfilled', [queue[0].id]]);
  });
});

test('a server that stops between a cancellation and its promotion keeps the seat for the first', async () => {
  const address = databaseAddressOf(readEnvironment(await storageForTest()));
  const before = await startStudio({ address });
  const { session, seated, queue, path, shop } = await givenFullClass(before);
  await seated[0].cancel();
  await before.close();

  const after = await studioForTest({ address });
  const body = { membershipId: queue[1].pass.id, slot: { sessionId: session.id } };
  expect((await after.clientWith(queue[1].token).try.post('/bookings', body)).body.code).toBe('sessionFull');
  await after.runJobs();
  expect((await after.clientWith(shop.owner.token).get(path)).roster).toMatchObject([
    { memberId: queue[0].id },
  ]);
});

test.runIf(POSTGRES_URL)('another server finishes a promotion that was killed half-way', async () => {
  const storage = await storageForTest();
  const studio = await studioForTest({
    address: databaseAddressOf(readEnvironment(storage)),
    now: Date.now(),
  });
  const { shop, session, seated, queue, roster, told } = await givenFullClass(studio);
  const server = await startServerProcess(['--empty'], storage);
  onTestFinished(() => server.stop('SIGKILL').then(() => {}));

  await studio.context.database.write(async (tx) => {
    // The promotion gets as far as the lock of the first in line.
    await takeLocks(tx, { people: [queue[0].userId] });
    await clientAt(server.url, seated[0].token).post(`/bookings/${seated[0].bookingId}/cancel`);
    const blocked = sql`select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await vi.waitUntil(async () => (await blocked.execute(tx)).rows.length > 0, 10_000);
    await server.stop('SIGKILL');
  });

  expect(await roster()).toEqual([]);
  expect((await queue[1].book(session)).body.code).toBe('sessionFull');
  studio.clock.set(Date.now() + LEASE_MS);
  await studio.runJobs();
  expect([await roster(), await told('seatGiven')]).toEqual([[queue[0].id], [queue[0].id]]);
  expect(await shop.balance(queue[0].pass)).toBe(9);
});
