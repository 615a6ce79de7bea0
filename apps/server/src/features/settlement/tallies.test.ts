import { HOUR } from '@facility/domain/calendar';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { POSTGRES_URL } from '../../testing/database';
import { studioForTest } from '../../testing/forTest';
import { expectTalliesRecount } from '../../testing/tallies';
import { ACTIONS } from './testing/simulation/actions';
import { worldOf } from './testing/simulation/world';

async function openWorld() {
  const world = await worldOf(await studioForTest({ now: '2026-09-08T12:00:00Z' }), 11);
  const rules = [{ kind: 'lessonValuePct', pct: 30, startsOn: '2026-09-01' }];
  for (const { id } of world.instructors) {
    await world.facility.owner.post(world.at(`instructors/${id}/pay/edits`), { type: 'add', rules });
  }
  for (const name of ['sell', 'teach'])
    for (let times = 0; times < 10; times += 1) await ACTIONS[name][1](world);
  return world;
}

test('after every random action, the stored tallies equal a recount', { timeout: 120_000 }, async () => {
  const world = await openWorld();
  const often = ['teach', 'correctRoster', 'correctSale'];
  const changing = new Set<string>();
  let before = await expectTalliesRecount(world.studio.db);
  for (const name of Object.keys(ACTIONS).flatMap((each) => [each, ...often])) {
    await ACTIONS[name][1](world);
    const after = await expectTalliesRecount(world.studio.db, name);
    if (String(after) !== String(before)) changing.add(name);
    before = after;
    world.studio.clock.advance(world.dice.below(3) * HOUR);
  }
  expect([...changing]).toEqual(expect.arrayContaining(often));
});

test('they follow a write that goes past all of the server’s code', async () => {
  const world = await openWorld();
  const { db } = world.studio;
  const visit = await db
    .selectFrom('bookings')
    .selectAll()
    .where('status', '=', 'attended')
    .executeTakeFirstOrThrow();
  const stranger = await world.newMember();
  const other = (table: 'sessions' | 'memberships', id: string) =>
    db.selectFrom(table).selectAll().where('id', '<>', id).executeTakeFirstOrThrow();
  const { id: sessionId, startsAt, endsAt } = await other('sessions', visit.sessionId);
  const pass = await other('memberships', visit.membershipId);
  const changeVisit = (changes) => db.updateTable('bookings').set(changes).where('id', '=', visit.id);
  const writes = [
    db.updateTable('memberships').set({ visitValue: 77_777 }).where('id', '=', visit.membershipId),
    changeVisit({ memberId: stranger.id }),
    changeVisit({ sessionId, startsAt, endsAt }),
    changeVisit({ membershipId: pass.id }),
    db
      .updateTable('bookings')
      .set({ status: 'noShow', membershipId: pass.id })
      .where('status', '<>', 'cancelled'),
    db.updateTable('memberships').set({ visitValue: sql`"visitValue" + 5` }),
    db.insertInto('bookings').values({ ...visit, id: 'another' }),
    db.deleteFrom('bookings').where('id', '=', 'another'),
  ];
  let before = await expectTalliesRecount(db);
  for (const write of writes) {
    await write.execute();
    const after = await expectTalliesRecount(db, write.compile().sql);
    expect(after, write.compile().sql).not.toEqual(before);
    before = after;
  }
});

test.runIf(POSTGRES_URL)('check-ins to one session at the same moment are all tallied', async () => {
  const world = await openWorld();
  const { db, context } = world.studio;
  const booking = await db.selectFrom('bookings').selectAll().executeTakeFirstOrThrow();
  const ids = ['a', 'b', 'c', 'd'];
  for (const id of ids) {
    const seat = { ...booking, id, memberId: (await world.newMember()).id, status: 'reserved' as const };
    await db.insertInto('bookings').values(seat).execute();
  }
  const checkIn = (id: string) =>
    context.database.write(async (tx) => {
      await tx.updateTable('bookings').set({ status: 'attended' }).where('id', '=', id).execute();
      await sql`select pg_sleep(0.05)`.execute(tx);
    });
  await Promise.all(ids.map(checkIn));
  expect((await expectTalliesRecount(db)).some(([, count]) => Number(count) >= ids.length)).toBe(true);
});
