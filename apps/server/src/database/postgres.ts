import { PostgresDialect } from 'kysely';
import type { Dialect, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import {
  ALLOW_LONG_WORK,
  CONNECTION_WAIT_MS,
  IDLE_TRANSACTION_MS,
  LOCK_WAIT_MS,
  LONG_WORK_MS,
  SILENCE_MS,
  STATEMENT_MS,
} from './waits';

const MAX_PREPARED = 500;
const MAX_PREPARED_PARAMETERS = 16;

// Every query here is short and has its index. Left alone, the planner compiles some and scans whole tables for others.
const PLANNER_SETTINGS = 'set jit = off; set random_page_cost = 1.1';

const TIME_LIMITS = `set lock_timeout = ${LOCK_WAIT_MS}; set statement_timeout = ${STATEMENT_MS};
  set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_MS}; set tcp_user_timeout = ${IDLE_TRANSACTION_MS}`;

const statementNames = new Map<string, string>();

/** Naming a statement lets each connection parse and plan it once. Long lists, of many different values, vary too much. */
function nameOf(text: string, values: readonly unknown[]): string | undefined {
  const hasRoom = !statementNames.has(text) && statementNames.size < MAX_PREPARED;
  if (hasRoom && values.length > 0 && new Set(values).size <= MAX_PREPARED_PARAMETERS) {
    statementNames.set(text, `statement ${statementNames.size}`);
  }
  return statementNames.get(text);
}

function send(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
  limitMs: number,
): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) => {
    // Named afterwards, because `pg` copies an options object in a way that is slower than the rest of the call.
    const query = new pg.Query(text, values, (error, result) => (error ? reject(error) : resolve(result)));
    client.query(Object.assign(query, { name: nameOf(text, values), query_timeout: limitMs + SILENCE_MS }));
  });
}

/** One loan of a connection: a single statement, or a whole transaction. */
function forKysely(client: pg.PoolClient): PostgresPoolClient {
  let limitMs = STATEMENT_MS;
  return {
    query(text: string, values: unknown[]) {
      const answer = send(client, text, values, limitMs);
      if (text === ALLOW_LONG_WORK) limitMs = LONG_WORK_MS;
      return answer;
    },
    // `pg` cuts a connection that timed out, but the pool would only notice after lending it again.
    release: (discard?: boolean) => client.release(discard || client.connection.stream.destroyed),
  } as unknown as PostgresPoolClient;
}

export function postgresDialect(url: string): Dialect {
  // Amounts and instants stay below 2^53, and SQLite gives numbers for them too.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'facility-booking',
    types,
    // Only in this mode does `pg` cut a connection whose statement timed out.
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    query_timeout: STATEMENT_MS + SILENCE_MS,
    onConnect: (client) => client.query(`${PLANNER_SETTINGS}; ${TIME_LIMITS}`),
  });
  // A dropped connection fails its own query and leaves the pool. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({
    pool: { connect: async () => forKysely(await pool.connect()), end: () => pool.end() },
  });
}
