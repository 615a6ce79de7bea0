import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { POSTGRES_URL } from '../testing/database';
import { studioForTest } from '../testing/forTest';
import { isOutage } from './failures';
import { newId } from './ids';
import { takeLocks } from './locks';
import { IDLE_TRANSACTION_MS } from './waits';

test('locks asked for out of order are a bug on either database', async () => {
  const { database } = (await studioForTest()).context;
  const inTurn = (...steps) =>
    database.write(async (tx) => {
      for (const locks of steps) await takeLocks(tx, locks);
    });
  await inTurn(
    { facilities: ['f'], people: ['p'] },
    { facilities: ['f'], sessions: ['s'] },
    { people: ['p'] },
  );
  await expect(inTurn({ passes: ['m'] }, { people: ['p'] })).rejects.toThrow('people asked for after passes');
  await expect(inTurn({ people: ['a'] }, { people: ['b'] })).rejects.toThrow('people asked for after people');
  await expect(inTurn({ facilities: ['f'] }, { facilities: ['f'], exclusive: true })).rejects.toThrow(
    'must come first',
  );
});

test.runIf(POSTGRES_URL).each([
  [false, ['shared ends', 'exclusive starts']],
  [true, ['exclusive starts', 'shared ends']],
])('an exclusive lock waits for a shared one (control without locks: %s)', async (withoutLocks, expected) => {
  const { database } = (await studioForTest({ withoutLocks })).context;
  const facilities = [newId()];
  const events = [];
  let exclusive;
  await database.write(async (tx) => {
    await takeLocks(tx, { facilities });
    exclusive = database.write(async (other) => {
      await takeLocks(other, { facilities, exclusive: true });
      events.push('exclusive starts');
    });
    await (withoutLocks ? exclusive : sleep(300));
    events.push('shared ends');
  });
  await exclusive;
  expect(events).toEqual(expected);
});

test.runIf(POSTGRES_URL)('a transaction that goes silent loses its locks and its writes', async () => {
  const { database } = (await studioForTest()).context;
  const locks = { facilities: [newId()], exclusive: true };
  const events = [];
  const silent = database.write(async (tx) => {
    await takeLocks(tx, locks);
    await tx.deleteFrom('settings').execute();
    await sleep(IDLE_TRANSACTION_MS - 1000);
    await database.write((other) => takeLocks(other, locks));
    events.push('the other has the lock');
  });
  await expect(silent).rejects.toSatisfy(isOutage);
  expect(events).toEqual(['the other has the lock']);
  expect(await database.db.selectFrom('settings').select('key').execute()).not.toEqual([]);
});
