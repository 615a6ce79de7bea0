import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { POSTGRES_URL } from '../../testing/database';
import { september } from './testing/september';

const outcomeOf = ({ status, body }) => (status < 400 ? 'done' : body.code);

async function readyToLock(options = {}) {
  const given = await september(options);
  const { fingerprint } = await given.owner.get(given.month());
  return { ...given, lock: () => given.owner.try.post(`${given.month()}/lock`, { fingerprint }) };
}

/** Stalls `first` at its write to `table`, and lets it go on once `second` has ended or is waiting too. */
async function interleave({ studio }, table, first, second) {
  const { answers } = await studio.context.database.write(async (tx) => {
    await sql`lock table ${sql.table(table)} in exclusive mode`.execute(tx);
    const waiting = async () => {
      const { rows } = await sql`
        with recursive waiters (pid) as (
          select pg_backend_pid()
          union select locks.pid from pg_locks locks, waiters
            where not locks.granted and waiters.pid = any (pg_blocking_pids(locks.pid)))
        select pid from waiters`.execute(tx);
      return rows.length - 1;
    };
    const stalled = first();
    await vi.waitUntil(async () => (await waiting()) === 1, { timeout: 20_000 });
    let ended = false;
    const racing = second().finally(() => (ended = true));
    await vi.waitUntil(async () => ended || (await waiting()) === 2, { timeout: 20_000 });
    return { answers: [stalled, racing] };
  });
  return (await Promise.all(answers)).map(outcomeOf);
}

test('locks sent at once make one settlement', async () => {
  const { studio, lock } = await readyToLock();
  const answers = await Promise.all([lock(), lock(), lock()]);
  expect(answers.map(outcomeOf).sort()).toEqual(['alreadyLocked', 'alreadyLocked', 'done']);
  expect(await studio.db.selectFrom('lockedStatements').selectAll().execute()).toHaveLength(1);
});

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  const incomeOf = async ({ owner, month }) => (await owner.get(month())).income;

  test('a second lock waits for the first', async () => {
    const given = await readyToLock();
    expect(await interleave(given, 'lockedMonths', given.lock, given.lock)).toEqual([
      'done',
      'alreadyLocked',
    ]);
  });

  test('control: without the lock, the second gets as far as the primary key', async () => {
    const given = await readyToLock({ withoutLocks: true });
    expect(await interleave(given, 'lockedMonths', given.lock, given.lock)).toEqual(['done', 'alreadySaved']);
  });

  test('a back-dated sale that arrives during the lock is refused', async () => {
    const given = await readyToLock();
    const outcomes = await interleave(given, 'lockedMonths', given.lock, given.backDateSale);
    expect(outcomes).toEqual(['done', 'monthLocked']);
  });

  test('a lock that arrives during a back-dated sale finds the draft changed', async () => {
    const given = await readyToLock();
    const outcomes = await interleave(given, 'payments', given.backDateSale, given.lock);
    expect(outcomes).toEqual(['done', 'draftChanged']);
    expect(await incomeOf(given)).toBe(250_000);
  });

  test.each([
    ['lockedMonths', 'lock', 'backDateSale'],
    ['payments', 'backDateSale', 'lock'],
  ])(
    'control: without the lock, a sale slips into no statement (stalled at %s)',
    async (table, first, second) => {
      const given = await readyToLock({ withoutLocks: true });
      expect(await interleave(given, table, given[first], given[second])).toEqual(['done', 'done']);
      expect(await incomeOf(given)).toBe(200_000);
    },
  );
});
