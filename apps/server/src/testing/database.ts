import { randomBytes } from 'node:crypto';
import pg from 'pg';
import type { DatabaseAddress } from '../database/database';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function runOnPostgres(statements: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/** In-memory SQLite, or a schema of its own when TEST_DATABASE_URL is set. */
export async function throwAwayDatabase({ withoutLocks = false } = {}) {
  if (!POSTGRES_URL) {
    return { address: { engine: 'sqlite', file: ':memory:' } as DatabaseAddress, drop: async () => {} };
  }
  const schema = `test_${randomBytes(8).toString('hex')}`;
  // A race test's control: these shadow the real functions, so the product runs unchanged but locks nothing.
  const shadows = ['pg_advisory_xact_lock', 'pg_advisory_xact_lock_shared']
    .map((name) => `create function ${schema}.${name}(bigint) returns void language plpgsql as 'begin end';`)
    .join('');
  await runOnPostgres(`create schema ${schema}; ${withoutLocks ? shadows : ''}`);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('application_name', schema);
  url.searchParams.set('options', `-c search_path=${schema},pg_catalog`);
  return {
    address: { engine: 'postgres', url: url.href } as DatabaseAddress,
    drop: () => runOnPostgres(`drop schema ${schema} cascade`),
  };
}
