// `synchronous = FULL` differs from `NORMAL` only in syncing the write-ahead log after each commit, on the thread
// that answers requests. This makes that sync on another.
import type Sqlite from 'better-sqlite3';
import { closeSync, fdatasync, openSync, realpathSync, writeSync } from 'node:fs';
import { timedOut, within } from '../within';
import { STATEMENT_MS } from './waits';

export interface LogSync {
  noteWrite(): void;
  /** If a write was noted, resolves when all that has been committed is on the disk. Commits made during one sync share the next. */
  syncWrites(): Promise<void> | undefined;
  close(): Promise<void>;
}

let underWay: Promise<void> | undefined;

/** The sync that writes are waiting for, if any are. */
export const syncUnderWay = (): Promise<void> | undefined => underWay;

/**
 * After a failed sync the system may have dropped the pages and report success for the next, while SQLite goes on
 * showing them. Only a restart, which reads the log again, is safe. An orderly end would copy the log into the file.
 */
function endAtOnce({ message }: Error): void {
  try {
    writeSync(2, `The disk failed while a change was being saved: ${message}\n`);
  } finally {
    process.kill(process.pid, 'SIGKILL');
  }
}

const syncFile = (descriptor: number): Promise<void> =>
  (underWay = new Promise((resolve) =>
    fdatasync(descriptor, (failure) => {
      if (failure) return endAtOnce(failure);
      underWay = undefined;
      resolve();
    }),
  ));

export function syncLogOf(connection: Sqlite.Database): LogSync {
  connection.pragma('synchronous = NORMAL');
  // SQLite makes the log at the first read, and keeps it while this connection is open.
  connection.pragma('schema_version');
  // It lies beside the file itself, wherever a link to that may be.
  const log = openSync(`${realpathSync(connection.name)}-wal`, 'r+');
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | undefined;
  let hasWritten = false;

  function sync(): Promise<void> {
    next = undefined;
    return syncFile(log);
  }

  return {
    noteWrite: () => void (hasWritten = true),
    syncWrites() {
      if (!hasWritten) return undefined;
      hasWritten = false;
      next ??= last = last.then(sync);
      return within(STATEMENT_MS, next, () => timedOut('The disk did not sync in time'));
    },
    close: () => last.then(() => closeSync(log)),
  };
}
