import { Mutex } from 'async-mutex';
import type { Database, Tx } from './database';
import { foldLog } from './emptyLog';
import { giveWay } from './giveWay';

/**
 * For a batch's steps. What it does before and after them takes about as long again. On PostgreSQL it holds up only
 * its own facility, and each statement is a round trip.
 */
const STEPS_MS = { sqlite: 12, postgres: 40 };

/** SQLite's writes share a commit, so a request would wait for every batch that came with it. */
const oneAtATime = new Mutex();

/** Whether a batch may take on more. Its time runs from when it first asks. */
export type HasTime = () => boolean;

/** One write of long work. On SQLite it goes after the requests that wait, as PostgreSQL's locks see to there. */
export async function writeBatch<T>(
  { database, clock }: { database: Database; clock: { now(): number } },
  work: (tx: Tx, hasTime: HasTime) => Promise<T>,
): Promise<T> {
  const write = (): Promise<T> =>
    database.write((tx) => {
      let endsAt: number | undefined;
      return work(tx, () => clock.now() < (endsAt ??= clock.now() + STEPS_MS[database.engine]));
    });
  if (database.engine !== 'sqlite') return write();
  await foldLog(database);
  return oneAtATime.runExclusive(async () => {
    await giveWay();
    return write();
  });
}

/** The first item, so that every batch gets somewhere, and as many more as there is time for. */
export function* whileTimeLasts<Item>(items: readonly Item[], hasTime: HasTime): Generator<Item> {
  for (const [index, item] of items.entries()) {
    if (!hasTime() && index > 0) return;
    yield item;
  }
}
