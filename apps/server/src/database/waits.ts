// How long the database is waited for. Past any of these, a request is answered with 503.
import { CompiledQuery } from 'kysely';
import type { Db } from './database';
import type { Engine } from './migrations/statement';

export const LOCK_WAIT_MS = 5000;
export const CONNECTION_WAIT_MS = 10_000;
export const STATEMENT_MS = 10_000;
/** A server that freezes or loses its network would otherwise keep its locks. */
export const IDLE_TRANSACTION_MS = 10_000;
/** A PostgreSQL that works cancels a slow statement and says so. One that is silent this much longer has stopped. */
export const SILENCE_MS = 2000;
export const LONG_WORK_MS = 60 * 60_000;

export const ALLOW_LONG_WORK = `select set_config(name, '${LONG_WORK_MS}', true) from unnest(array[
  'lock_timeout', 'statement_timeout', 'idle_in_transaction_session_timeout']) as name`;

/** For a migration or a copy: until this transaction ends, each of its waits may take `LONG_WORK_MS`. */
export async function allowLongWork(tx: Db, engine: Engine): Promise<void> {
  if (engine === 'postgres') await tx.executeQuery(CompiledQuery.raw(ALLOW_LONG_WORK));
}
