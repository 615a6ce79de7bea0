import { expect, test } from 'vitest';
import { POSTGRES_URL } from '../testing/database';
import { studioForTest } from '../testing/forTest';
import { changeMarksBefore } from './changeMarks';
import { newId } from './ids';

async function setUp() {
  const studio = await studioForTest();
  const { id: facilityId } = await studio.facility();
  return {
    studio,
    spend: (db, month = '2026-09') =>
      db
        .insertInto('expenses')
        .values({ id: newId(), facilityId, month, label: 'Rent', amount: 1 })
        .execute(),
    marks: () => changeMarksBefore(studio.db, facilityId, Date.parse('2026-10-01')),
  };
}

test('a write replaces its day’s mark, and leaves earlier days and other facilities alone', async () => {
  const { studio, spend, marks } = await setUp();
  await spend(studio.db);
  const first = await marks();
  await spend(studio.db, '2026-10');
  await (await studio.facility()).classType();
  expect(await marks()).toBe(first);
  await spend(studio.db);
  expect(await marks()).not.toBe(first);
  expect((await marks()).split(',')).toHaveLength(first.split(',').length);
});

test.runIf(POSTGRES_URL)('writers of one day do not wait for each other, and each commit shows', async () => {
  const { studio, spend, marks } = await setUp();
  const { database } = studio.context;
  await spend(studio.db);
  const readings = [await marks()];
  await database.write(async (slow) => {
    await spend(slow);
    await database.write((quick) => spend(quick));
    readings.push(await marks());
  });
  readings.push(await marks());
  expect(new Set(readings).size).toBe(3);
});
