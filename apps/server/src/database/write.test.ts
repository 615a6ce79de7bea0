import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { POSTGRES_URL } from '../testing/database';
import { studioForTest } from '../testing/forTest';

async function counters() {
  const { database } = (await studioForTest()).context;
  const add = (key, then = async (_tx) => {}) =>
    database.write(async (tx) => {
      await tx.insertInto('attempts').values({ key, count: 1, resetsAt: 0 }).execute();
      await then(tx);
      return key;
    });
  const keys = async () =>
    (await database.db.selectFrom('attempts').select('key').orderBy('key').execute()).map(({ key }) => key);
  return { add, keys };
}

test('of writes made at once, one that fails is undone whole and the others stand', async () => {
  const { add, keys } = await counters();
  const outcomes = await Promise.allSettled([
    add('a'),
    add('b', () => Promise.reject(new Error('Refused'))),
    add('c', (tx) => sql`insert into attempts (key) values ('incomplete')`.execute(tx)),
    add('d'),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  expect(await keys()).toEqual(['a', 'd']);
});

test.skipIf(POSTGRES_URL)('when a shared commit is lost, no write in it is answered as done', async () => {
  const { add, keys } = await counters();
  const diskFull = Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  const outcomes = await Promise.allSettled([add('a'), add('b', () => Promise.reject(diskFull)), add('c')]);
  expect(outcomes.map(({ reason }) => reason)).toEqual([diskFull, diskFull, diskFull]);
  expect(await keys()).toEqual([]);
  expect(await add('a')).toBe('a');
});
