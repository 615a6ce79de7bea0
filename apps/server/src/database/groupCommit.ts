import { CompiledQuery } from 'kysely';
import type { Kysely, Transaction } from 'kysely';
import { isOutage } from './failures';
import type { Tables } from './tables';

type Tx = Transaction<Tables>;

interface Write {
  work(tx: Tx): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const SAVE = CompiledQuery.raw('savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to one_write');
const RELEASE = CompiledQuery.raw('release one_write');

/** Runs one write, undoing it alone if it throws. Returns how to answer its caller. */
async function attempt(tx: Tx, { work, resolve, reject }: Write): Promise<() => void> {
  await tx.executeQuery(SAVE);
  // A handle of its own, since locks are tracked by handle.
  const answer = await work(tx.withoutPlugins()).then(
    (result) => () => resolve(result),
    async (error: unknown) => {
      if (isOutage(error)) throw error;
      await tx.executeQuery(UNDO);
      return () => reject(error);
    },
  );
  await tx.executeQuery(RELEASE);
  return answer;
}

/**
 * SQLite has one writer, and most of a write's cost is the sync. So writes that arrive together run one after
 * another in one transaction and share its sync. None is answered until that has committed.
 */
export function groupCommit(db: Kysely<Tables>): <T>(work: (tx: Tx) => Promise<T>) => Promise<T> {
  let waiting: Write[] = [];

  async function flush(): Promise<void> {
    const writes = waiting;
    waiting = [];
    try {
      const answers = await db.transaction().execute(async (tx) => {
        const ready: (() => void)[] = [];
        for (const write of writes) ready.push(await attempt(tx, write));
        return ready;
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of writes) reject(error);
    }
  }

  return <T>(work: (tx: Tx) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const write = { work: async (tx: Tx) => work(tx), resolve, reject };
      if (waiting.push(write) === 1) setImmediate(() => void flush());
    });
}
