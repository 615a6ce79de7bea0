import { sql } from 'kysely';
import { engineOf } from './database';
import type { Tx } from './database';
import { prepared } from './prepared';

export interface Locks {
  facilities?: readonly string[];
  /** Shuts every other writer out of `facilities`, which makes session and pass locks needless. */
  exclusive?: boolean;
  /** User ids, or the id of a member record that is no account's own: see `personKey`. */
  people?: readonly string[];
  sessions?: readonly string[];
  passes?: readonly string[];
}

const ORDER = ['facilities', 'people', 'sessions', 'passes'] as const;

interface Held {
  keys: Set<string>;
  rank: number;
  exclusive: boolean;
}

const heldBy = new WeakMap<Tx, Held>();

export const personKey = (member: { id: string; userId: string | null }): string =>
  member.userId ?? member.id;

/**
 * Takes every lock but the account's. Each kind is taken in one call and in `ORDER`, so no two transactions can
 * wait for each other. Asking again for a held lock is free. Read what a lock guards only after taking it.
 * SQLite has one writer and needs no locks, but the order is checked there too, so every test run checks it.
 */
export async function takeLocks(tx: Tx, locks: Locks): Promise<void> {
  const held = heldBy.get(tx) ?? { keys: new Set<string>(), rank: -1, exclusive: false };
  heldBy.set(tx, held);
  if (locks.exclusive && !held.exclusive && held.rank >= 0)
    throw new Error('An exclusive lock must come first');
  held.exclusive ||= locks.exclusive ?? false;

  const calls: { key: string; shared: boolean }[] = [];
  for (const [rank, kind] of ORDER.entries()) {
    const ids = locks[kind];
    if (!ids || (held.exclusive && (kind === 'sessions' || kind === 'passes'))) continue;
    const earlierRank = held.rank;
    for (const id of ids.toSorted()) {
      const key = `${kind} ${id}`;
      if (held.keys.has(key)) continue;
      if (rank <= earlierRank) throw new Error(`Locks on ${kind} asked for after ${ORDER[earlierRank]}`);
      held.rank = rank;
      held.keys.add(key);
      calls.push({ key, shared: kind === 'facilities' && !held.exclusive });
    }
  }
  if (calls.length === 0 || engineOf(tx) === 'sqlite') return;

  await sql`
    select case when shared then pg_advisory_xact_lock_shared(hashtextextended(key, 0))
      else pg_advisory_xact_lock(hashtextextended(key, 0)) end
    from unnest(${calls.map((call) => call.key)}::text[], ${calls.map((call) => call.shared)}::boolean[])
      as wanted (key, shared)`.execute(tx);
}

const sharedAccountLock = prepared(
  (_db, key: string) => sql`select pg_advisory_xact_lock_shared(hashtextextended(${key}, 0))`,
);

/** Comes before all others. An account's requests share it, and its deletion waits for them and keeps out the rest. */
export async function lockAccount(tx: Tx, userId: string, mode: 'shared' | 'exclusive'): Promise<void> {
  if (engineOf(tx) === 'sqlite') return;
  const key = `accounts ${userId}`;
  if (mode === 'shared') await sharedAccountLock(tx, key);
  else await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx);
}
