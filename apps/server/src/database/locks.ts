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

interface Lock {
  kind: (typeof ORDER)[number];
  id: string;
}

interface Held {
  ids: Partial<Record<Lock['kind'], Set<string>>>;
  rank: number;
  exclusive: boolean;
}

const heldBy = new WeakMap<Tx, Held>();

export const personKey = (member: { id: string; userId: string | null }): string =>
  member.userId ?? member.id;

const advisoryLocks = prepared(
  (_db, keys: string[], shared: boolean[]) => sql`
    select case when shared then pg_advisory_xact_lock_shared(hashtextextended(key, 0))
      else pg_advisory_xact_lock(hashtextextended(key, 0)) end
    from unnest(${keys}::text[], ${shared}::boolean[]) as wanted (key, shared)`,
);

/** Notes that these locks are held, and returns those that were not, in the order to take them. */
function noteLocks(held: Held, locks: Locks): Lock[] {
  if (locks.exclusive && !held.exclusive && held.rank >= 0)
    throw new Error('An exclusive lock must come first');
  held.exclusive ||= locks.exclusive ?? false;

  const wanted: Lock[] = [];
  ORDER.forEach((kind, rank) => {
    const ids = locks[kind];
    if (!ids || (held.exclusive && (kind === 'sessions' || kind === 'passes'))) return;
    const earlierRank = held.rank;
    for (const id of ids.length > 1 ? ids.toSorted() : ids) {
      const heldIds = (held.ids[kind] ??= new Set());
      if (heldIds.has(id)) continue;
      if (rank <= earlierRank) throw new Error(`Locks on ${kind} asked for after ${ORDER[earlierRank]}`);
      held.rank = rank;
      heldIds.add(id);
      wanted.push({ kind, id });
    }
  });
  return wanted;
}

/**
 * Takes every lock but the account's. Each kind is taken in one call and in `ORDER`, so no two transactions can
 * wait for each other. Asking again for a held lock is free. Read what a lock guards only after taking it.
 * SQLite has one writer and needs no locks, but the order is checked there too, so every test run checks it.
 */
export async function takeLocks(tx: Tx, locks: Locks): Promise<void> {
  let held = heldBy.get(tx);
  if (!held) heldBy.set(tx, (held = { ids: {}, rank: -1, exclusive: false }));
  const wanted = noteLocks(held, locks);
  if (wanted.length === 0 || engineOf(tx) === 'sqlite') return;
  const { exclusive } = held;
  await advisoryLocks(
    tx,
    wanted.map(({ kind, id }) => `${kind} ${id}`),
    wanted.map(({ kind }) => kind === 'facilities' && !exclusive),
  );
}

/** What was read before a lock was taken, as it is now. On SQLite nobody else can have written in between. */
export const rereadAfterLock = <T>(tx: Tx, earlier: T, read: () => Promise<T>): T | Promise<T> =>
  engineOf(tx) === 'sqlite' ? earlier : read();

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
