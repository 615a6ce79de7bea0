import { CompiledQuery } from 'kysely';
import type { DatabaseConnection, Kysely, Transaction } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOutage } from './failures';
import { handleForWrite } from './heldConnection';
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
async function attempt(
  tx: Tx,
  connection: DatabaseConnection,
  { work, resolve, reject }: Write,
): Promise<() => void> {
  await connection.executeQuery(SAVE);
  const answer = await work(handleForWrite(tx, connection)).then(
    (result) => () => resolve(result),
    async (error: unknown) => {
      if (isOutage(error)) throw error;
      await connection.executeQuery(UNDO);
      return () => reject(error);
    },
  );
  await connection.executeQuery(RELEASE);
  return answer;
}

/**
 * SQLite has one writer, and most of a write's cost is the sync. So writes that arrive together run one after
 * another in one transaction and share its sync. None is answered until that has committed.
 */
export function groupCommit(db: Kysely<Tables>): <T>(work: (tx: Tx) => Promise<T>) => Promise<T> {
  let waiting: Write[] = [];
  /** The last commit, until it is synced. The next could not be synced sooner, so it gathers writes meanwhile. */
  let syncing: Promise<unknown> | undefined;

  async function flush(): Promise<void> {
    await syncing;
    await nextTurn();
    const writes = waiting;
    waiting = [];
    const answered: Promise<void> = db
      .transaction()
      .execute(async (tx) => {
        const connection = await tx.getExecutor().provideConnection(async (own) => own);
        const answers: (() => void)[] = [];
        for (const write of writes) answers.push(await attempt(tx, connection, write));
        syncing = answered;
        return answers;
      })
      .then(
        (answers) => answers.forEach((answer) => answer()),
        (error: unknown) => writes.forEach(({ reject }) => reject(error)),
      );
  }

  return <T>(work: (tx: Tx) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const write = { work: async (tx: Tx) => await work(tx), resolve, reject };
      if (waiting.push(write) === 1) void flush();
    });
}
