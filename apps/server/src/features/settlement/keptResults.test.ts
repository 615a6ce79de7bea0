import { DAY, HOUR } from '@facility/domain/calendar';
import { serialize } from 'node:v8';
import { expect, test } from 'vitest';
import { ManualClock } from '../../services/clock';
import { studioForTest } from '../../testing/forTest';
import { openBooks, reading } from './books';
import { draftOf, outcomesOf } from './draft';
import { keptResultsOf, recall } from './keptResults';
import { keptRowsOf } from './repository/keptRows';
import { monthPath, statementPath } from './testing/months';
import { ACTIONS } from './testing/simulation/actions';
import { worldOf } from './testing/simulation/world';

const MONTHS = ['2026-08', '2026-09', '2026-10', '2026-11'];
const SEPTEMBER_ENDS = Date.parse('2026-10-01T04:00:00Z');

/** Reads as a request at that moment would. */
const readAt = ({ studio, facility }, now, read) =>
  reading(
    { ...studio.context, clock: new ManualClock(now) },
    { facilityId: facility.id, month: '2026-09' },
    async (view) => read(await openBooks(view)),
  );

/** From a day when all the months have ended, so that whatever the studio does changes a month that is kept. */
const readLater = (world, read) => readAt(world, Date.parse('2027-02-01'), read);

const figuresOf = async (books) => ({
  outcomes: await outcomesOf(books, MONTHS),
  december: (await draftOf(books, '2026-12')).statements.map(({ payout }) => payout),
});

const rowsOf = async (books) => {
  const drafts = [await draftOf(books, '2026-09'), await draftOf(books, '2026-10')];
  return drafts.map(({ inputs: { sessions, sales } }) => ({ sessions, sales }));
};

const afresh = (read) => (books) => read({ ...books, kept: undefined, keptRows: undefined });

async function expectFresh(world, step) {
  const readNow = (read) => readAt(world, world.studio.clock.now(), read);
  expect(await readNow(rowsOf), step).toEqual(await readNow(afresh(rowsOf)));
  const fresh = await readLater(world, afresh(figuresOf));
  expect(await readLater(world, figuresOf), step).toEqual(fresh);
  return fresh;
}

async function openWorld() {
  const world = await worldOf(await studioForTest({ now: '2026-09-20T12:00:00Z' }), 7);
  const startsOn = '2026-09-01';
  for (const { id } of world.instructors) {
    const shares = ['salesPct', 'lessonValuePct'].map((kind) => ({ kind, pct: 30, startsOn }));
    const rates = ['perMember', 'perHour'].map((kind) => ({ kind, amount: 700, startsOn }));
    const rules = [...shares, ...rates];
    await world.facility.owner.post(world.at(`instructors/${id}/pay/edits`), { type: 'add', rules });
  }
  for (let sales = 0; sales < 6; sales += 1) await ACTIONS.sell[1](world);
  return world;
}

test('after every random action, what is kept equals a fresh calculation', { timeout: 240_000 }, async () => {
  const world = await openWorld();
  const names = Object.keys(ACTIONS);
  const seen = new Set();
  for (let step = 0; step < 4 * names.length; step += 1) {
    const name = world.dice.pick([names[step % names.length], names[step % names.length], 'teach']);
    await ACTIONS[name][1](world);
    seen.add(JSON.stringify((await expectFresh(world, `step ${step}, ${name}`)).outcomes));
    world.studio.clock.advance(world.dice.below(20) * HOUR);
  }
  expect(seen.size).toBeGreaterThan(names.length);
});

test('a write that goes past all of the server’s code is noticed too', async () => {
  const world = await openWorld();
  const { db } = world.studio;
  for (let classes = 0; classes < 8; classes += 1) await ACTIONS.teach[1](world);
  for (const name of ['spend', 'adjust']) await ACTIONS[name][1](world);
  const writes = [
    db.updateTable('memberships').set({ visitValue: 77_777 }),
    db.updateTable('bookings').set({ status: 'noShow' }),
    db.updateTable('payments').set((eb) => ({ paidAt: eb('paidAt', '+', 31 * DAY) })),
    db.updateTable('bookings').set({ status: 'attended' }),
    db.updateTable('sessions').set({ instructorId: null }),
    db.updateTable('expenses').set({ month: '2026-11' }),
    db.deleteFrom('adjustments'),
  ];
  let before = await expectFresh(world, 'at first');
  for (const write of writes) {
    await write.execute();
    const after = await expectFresh(world, write.compile().sql);
    expect(after, write.compile().sql).not.toEqual(before);
    before = after;
  }
});

test('a write leaves the months before it kept', async () => {
  const world = await openWorld();
  for (const name of ['teach', 'adjustThenRefund']) await ACTIONS[name][1](world);
  world.studio.clock.advance(20 * DAY);
  for (const name of ['refund', 'refund', 'teach']) await ACTIONS[name][1](world);
  const results = keptResultsOf(world.studio.context.database.db);
  const newlyKept = async () => {
    const before = results.size;
    await readLater(world, (books) => outcomesOf(books, MONTHS));
    return results.size - before;
  };
  // Fewer, and a draft has come to read a table that leaves no marks: add it in migrations/…/changeMarks.ts.
  expect(await newlyKept()).toBe(MONTHS.length + 1);
  expect(await newlyKept()).toBe(0);
  await world.facility.owner.post(`${monthPath(world.facility, '2026-10')}/expenses`, {
    label: 'Mats',
    amount: 1,
  });
  expect(await newlyKept()).toBe(2);
});

test('a sale makes a draft read its own days again, and no others', async () => {
  const world = await openWorld();
  world.studio.clock.advance(8 * DAY);
  const salesNow = async () => (await readAt(world, world.studio.clock.now(), rowsOf))[0].sales;
  const before = await salesNow();
  await ACTIONS.sell[1](world);
  const after = await salesNow();
  expect(after.length).toBeGreaterThan(before.length);
  expect(after.filter((sale) => before.includes(sale)).length).toBeGreaterThan(0);
});

test.each([
  ['is kept', 2 * DAY, 'sessions', 1],
  ['is not kept while its last class may still be running', 11 * HOUR, 'sessions', 2],
  ['is not kept if it read a table that leaves no marks', 2 * DAY, 'members', 2],
  ['is not kept if it read more of a pass than its visit value', 2 * DAY, 'memberships', 2],
])('a month’s result %s', async (_, sinceItEnded, table, expected) => {
  const studio = await studioForTest();
  const world = { studio, facility: await studio.facility({ timeZone: 'America/New_York' }) };
  let calculations = 0;
  const calculate = async ({ db }) => {
    calculations += 1;
    return db.selectFrom(table).selectAll().execute();
  };
  const read = (books) => recall(books, 'rows', '2026-09', calculate);
  await readAt(world, SEPTEMBER_ENDS + sinceItEnded, read);
  await readAt(world, SEPTEMBER_ENDS + sinceItEnded, read);
  expect(calculations).toBe(expected);
});

test('the lock takes nothing from what is kept', async () => {
  const studio = await studioForTest({ now: '2026-10-10T12:00:00Z' });
  const facility = await studio.facility();
  const instructor = await facility.instructor();
  const statement = statementPath(facility, '2026-09', instructor);
  await facility.owner.post(`${statement}/adjustments`, { amount: 900, reason: 'Cover' });
  const path = monthPath(facility, '2026-09');
  const { fingerprint } = await facility.owner.get(path);

  const results = keptResultsOf(studio.context.database.db);
  const wrongDebts = serialize(new Map([[instructor.id, -500]]));
  for (const key of [...results.keys()]) results.set(key, wrongDebts);
  const wrongSale = { id: 'x', day: '2026-09-01', amount: 1, kind: 'new', credits: [] };
  for (const kept of keptRowsOf(studio.context.database.db).values()) kept.items = [wrongSale];
  await facility.owner.post(`${path}/lock`, { fingerprint });
  expect(await facility.owner.get(statement)).toMatchObject({ state: 'locked', carriedIn: 0, payable: 900 });
});
