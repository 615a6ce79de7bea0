import { sql } from 'kysely';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Worker } from 'node:worker_threads';
import { startThread } from '../startThread';
import type { Db } from './database';

export interface LogFolder {
  /** Copies the log into the database file, if at least that many of its pages are not there yet. */
  fold(leastPages: number): Promise<void>;
  /** SQLite refuses a checkpoint while the thread makes one, so `work` runs when it is idle, and keeps it so. */
  betweenFolds<T>(work: () => Promise<T>): Promise<T>;
  /** Closes the connections in between, in the only order that is safe. */
  close(closeConnections: () => Promise<void>): Promise<void>;
}

/** So many take a few milliseconds to copy. */
export const FEW_PAGES = 200;
/** A log as long as this is started afresh. */
const LONG_LOG_PAGES = 8000;
const MOST_CATCHING_UP = 2;
/** The thread's memory ends with it. */
const IDLE_MS = 5000;
/** After a failure. Starting a thread ten times a second would take half a core. */
const RETRY_MS = 1000;

async function measureLog(db: Db): Promise<{ pages: number; unfolded: number }> {
  const { rows } = await sql<{ log: number; checkpointed: number }>`pragma wal_checkpoint(noop)`.execute(db);
  const [{ log, checkpointed } = { log: 0, checkpointed: 0 }] = rows;
  return { pages: log, unfolded: log - checkpointed };
}

/** Left alone, SQLite copies its log inside a commit, and every request waits a tenth of a second. This uses a thread. */
export function logFolder(db: Db, file: string): LogFolder {
  let thread: Worker | undefined;
  let idle: NodeJS.Timeout | undefined;
  let folding: Promise<unknown> | undefined;
  /** Closing any handle on the file drops SQLite's locks on it, so there is one, which outlasts the connections. */
  let handle: FileHandle | undefined;

  async function endThread(): Promise<void> {
    clearTimeout(idle);
    const ending = thread;
    thread = undefined;
    await ending?.terminate();
  }

  async function foldInThread(): Promise<void> {
    clearTimeout(idle);
    thread ??= startThread('foldThread', import.meta.url, { workerData: file });
    thread.postMessage('fold');
    await once(thread, 'message');
    // SQLite leaves the copy unsynced if a commit came during it, and the last one would then sync them all.
    handle ??= await open(file, 'r+');
    await handle.datasync();
    idle = setTimeout(() => void endThread(), IDLE_MS).unref();
  }

  async function foldAll(): Promise<void> {
    await foldInThread();
    if ((await measureLog(db)).pages < LONG_LOG_PAGES) return;
    for (let pass = 0; pass < MOST_CATCHING_UP && (await measureLog(db)).unfolded > FEW_PAGES; pass += 1) {
      await foldInThread();
    }
    // The log starts afresh only if no commit came during the last copy, so that one is made between commits.
    await sql`pragma wal_checkpoint(passive)`.execute(db);
  }

  return {
    async fold(leastPages) {
      if (!folding && (await measureLog(db)).unfolded < leastPages) return;
      // A failure, such as a full disk, loses nothing: the pages stay in the log.
      await (folding ??= foldAll()
        .catch(() => endThread().then(() => sleep(RETRY_MS)))
        .finally(() => (folding = undefined)));
    },
    async betweenFolds(work) {
      while (folding) await folding;
      const result = work();
      folding = Promise.allSettled([result]).finally(() => (folding = undefined));
      return result;
    },
    async close(closeConnections) {
      await folding;
      await endThread();
      await closeConnections();
      await handle?.close();
    },
  };
}
