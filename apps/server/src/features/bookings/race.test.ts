import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { takeLocks } from '../../database/locks';
import { POSTGRES_URL } from '../../testing/database';
import { studioForTest } from '../../testing/forTest';
import { freeSlot, givenShop, outcomes } from './testing/shop';

/** Each sets up two requests that must not both get their way. `table` is what they write after their checks. */
const RACES = [
  {
    name: 'one remaining session against two classes',
    table: 'bookings',
    withLocks: ['ok', 'passUsedUp'],
    withoutLocks: ['internal', 'ok'],
    async given(shop) {
      const member = await shop.holder({}, { remainingSessions: 1 });
      const sessions = [await shop.session(shop.yoga), await shop.session(shop.yoga, { time: '12:00' })];
      return sessions.map((session) => () => member.book(session));
    },
  },
  {
    name: 'two overlapping bookings at different facilities',
    table: 'bookings',
    withLocks: ['bookingOverlaps', 'ok'],
    withoutLocks: ['ok', 'ok'],
    async given(shop) {
      const other = await givenShop(shop.studio);
      const here = await shop.holder();
      const there = await other.holder({ contact: here.contact });
      const [first, second] = [
        await shop.session(shop.yoga),
        await other.session(other.yoga, { time: '10:30' }),
      ];
      return [() => here.book(first), () => there.book(second)];
    },
  },
  {
    name: 'one coupon in two checkouts',
    table: 'payments',
    withLocks: ['couponUnavailable', 'ok'],
    withoutLocks: ['alreadySaved', 'ok'],
    async given(shop) {
      const member = await shop.member();
      const { id: couponId } = await shop.coupon({ memberId: member.id, discountAmount: 5000 });
      return Array(2).fill(() => shop.buy(member, undefined, { passTypeId: shop.tenPass.id, couponId }));
    },
  },
  {
    name: 'one mileage balance in two checkouts',
    table: 'payments',
    withLocks: ['notEnoughMileage', 'ok'],
    withoutLocks: ['ok', 'ok'],
    async given(shop) {
      const member = await shop.member({ mileage: 3000 });
      return Array(2).fill(() => shop.buy(member, undefined, { passTypeId: shop.tenPass.id, mileage: 2000 }));
    },
  },
  {
    name: 'two people taking overlapping free slots',
    table: 'sessions',
    withLocks: ['ok', 'slotTaken'],
    withoutLocks: ['ok', 'ok'],
    async given(shop) {
      const court = await shop.court();
      const member = await shop.holder({}, {}, await shop.passType([court]));
      const buyer = await shop.studio.person();
      return [
        () => member.book(freeSlot(court, '10:00')),
        () => shop.buy(buyer, freeSlot(court, '10:30'), { passTypeId: court.ticket.id }),
      ];
    },
  },
  {
    name: 'a double tap on Pay',
    table: 'payments',
    withLocks: ['ok', 'ok'],
    // The key is enough by itself: the second to take it is rolled back, and gets the first one's answer.
    withoutLocks: ['ok', 'ok'],
    charged: 200_000,
    async given(shop) {
      const member = await shop.member();
      shop.studio.payments.delayMs = 50;
      return Array(2).fill(() =>
        shop.buy(member, undefined, { passTypeId: shop.tenPass.id, idempotencyKey: 'one-tap-twice' }),
      );
    },
  },
];

async function run({ given, table }, withoutLocks) {
  const studio = await studioForTest({ withoutLocks, logger: false, services: { paymentTimeoutMs: 10_000 } });
  const requests = await given(await givenShop(studio));
  if (POSTGRES_URL) {
    // The write dawdles, so that both requests have made their checks before either commits.
    await sql`
      create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(0.5); return new; end';
      create trigger dawdle before insert on ${sql.table(table)} for each row execute function dawdle()`.execute(
      studio.db,
    );
    await Promise.all(requests.map(() => sql`select pg_sleep(0.01)`.execute(studio.db)));
  }
  return { studio, results: outcomes(await Promise.all(requests.map((request) => request()))) };
}

describe.each(RACES)('$name', (race) => {
  test('counts once', async () => {
    const { studio, results } = await run(race, false);
    expect(results).toEqual(race.withLocks);
    if (race.charged) expect(studio.payments.taken).toBe(race.charged);
  });

  test.runIf(POSTGRES_URL)('control: without the locks, both pass the check', async () => {
    const { studio, results } = await run(race, true);
    expect(results).toEqual(race.withoutLocks);
    if (race.charged) expect(studio.payments.taken).toBe(race.charged);
  });
});

test.each([
  { by: 'pass', withoutLocks: false },
  { by: 'ticket', withoutLocks: false },
  // The conditional update is enough by itself.
  ...(POSTGRES_URL ? [{ by: 'pass', withoutLocks: true }] : []),
])('40 clients, one seat, by $by (without locks: $withoutLocks): one wins', async ({ by, withoutLocks }) => {
  const studio = await studioForTest({ withoutLocks, services: { paymentTimeoutMs: 10_000 } });
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga, { capacity: 1 });
  const members = [];
  while (members.length < 40) members.push(await shop.holder());

  const answers = await Promise.all(
    members.map((member) => (by === 'pass' ? member.book(session) : shop.buy(member, session))),
  );
  const losers = answers
    .filter(({ status }) => status !== 201)
    .map(({ status, body }) => `${status} ${body.message}`);
  expect(losers).toEqual(Array(39).fill('409 Session full'));
  expect(await shop.seats(session)).toBe(1);
  expect(await shop.rows('bookings')).toHaveLength(1);
  expect(studio.payments.taken).toBe(by === 'pass' ? 0 : 25_000);
});

test.runIf(POSTGRES_URL)('a session that starts while its booking waits for a lock is refused', async () => {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const [member, session] = [await shop.holder(), await shop.session(shop.yoga)];
  studio.clock.set(session.startsAt - 1);
  let answer;
  await studio.context.database.write(async (tx) => {
    await takeLocks(tx, { facilities: [shop.id], exclusive: true });
    answer = member.book(session);
    const waiters = sql`select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await vi.waitUntil(async () => (await waiters.execute(tx)).rows.length > 0, 10_000);
    studio.clock.set(session.startsAt);
  });
  expect(outcomes([await answer])).toEqual(['sessionStarted']);
});
