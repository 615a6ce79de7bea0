// The thread that copies SQLite's log into the database file, each time that it is asked.
import Sqlite from 'better-sqlite3';
import { parentPort, workerData } from 'node:worker_threads';

parentPort?.on('message', () => {
  const connection = new Sqlite(workerData as string, { fileMustExist: true });
  try {
    connection.pragma('synchronous = FULL');
    connection.pragma('wal_checkpoint(passive)');
  } finally {
    connection.close();
  }
  parentPort?.postMessage('folded');
});
