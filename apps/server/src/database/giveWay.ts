import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { syncUnderWay } from './logSync';

/** A request needs this many turns of the event loop to be read and written. */
const TURNS_FOR_OTHERS = 8;
/** A slower disk would slow the long work too. Its writes are answered in the next pause. */
const LONGEST_SYNC_MS = 3;

/** SQLite works on the thread that answers requests. Long work calls this between its steps, and those that wait are served. */
export async function giveWay(): Promise<void> {
  for (let turn = 0; turn < TURNS_FOR_OTHERS; turn += 1) await nextTurn();
  const sync = syncUnderWay();
  if (!sync) return;
  await Promise.race([sync, sleep(LONGEST_SYNC_MS)]);
  await nextTurn();
}
