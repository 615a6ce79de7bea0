import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { POSTGRES_URL } from '../testing/database';
import { studioForTest } from '../testing/forTest';
import { newId } from './ids';
import { takeLocks } from './locks';
import { inOneTrip } from './oneTrip';

const add = (db, key) => db.insertInto('attempts').values({ key, count: 1, resetsAt: 0 }).execute();
const keys = async (db) =>
  (await db.selectFrom('attempts').select('key').orderBy('key').execute()).map(({ key }) => key);

test('each step sees what the steps before it wrote', async () => {
  const { database } = (await studioForTest()).context;
  const [before, , after] = await database.write((tx) =>
    inOneTrip(
      tx,
      () => keys(tx),
      () => add(tx, 'a'),
      () => keys(tx),
    ),
  );
  expect([before, after]).toEqual([[], ['a']]);
});

test('the failure of the earliest step is thrown, however late it comes, and nothing is kept', async () => {
  const { database } = (await studioForTest()).context;
  const write = database.write((tx) =>
    inOneTrip(
      tx,
      () => sleep(20).then(() => Promise.reject(new Error('Refused'))),
      () => add(tx, 'a'),
      () => sql`insert into attempts (key) values ('incomplete')`.execute(tx),
      () => add(tx, 'b'),
    ),
  );
  await expect(write).rejects.toThrow('Refused');
  expect(await keys(database.db)).toEqual([]);
  await database.write((tx) => add(tx, 'c'));
  expect(await keys(database.db)).toEqual(['c']);
});

test('a handle is of no use once its transaction has ended', async () => {
  const { database } = (await studioForTest()).context;
  const tx = await database.write(async (handle) => handle);
  await expect(add(tx, 'late')).rejects.toThrow('already committed');
  expect(await keys(database.db)).toEqual([]);
});

test.runIf(POSTGRES_URL).each([
  [false, ['written under the lock']],
  [true, []],
])('a read sent with a lock waits for it (control without locks: %s)', async (withoutLocks, expected) => {
  const { database } = (await studioForTest({ withoutLocks })).context;
  const people = [newId()];
  let waiting;
  await database.write(async (tx) => {
    await takeLocks(tx, { people });
    waiting = database.write((other) =>
      inOneTrip(
        other,
        () => takeLocks(other, { people }),
        () => keys(other),
      ),
    );
    await (withoutLocks ? waiting : sleep(300));
    await add(tx, 'written under the lock');
  });
  expect((await waiting)[1]).toEqual(expected);
});
