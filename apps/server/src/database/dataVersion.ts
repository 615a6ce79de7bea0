import { sql } from 'kysely';
import { engineOf } from './database';
import type { Db } from './database';
import { preparedRow } from './prepared';

const VERSIONS = {
  // This connection's changes, and any other's.
  sqlite: sql<{
    version: string;
  }>`select total_changes() || ' ' || data_version as version from pragma_data_version`,
  // Which transactions have ended.
  postgres: sql<{ version: string }>`select pg_current_snapshot()::text as version`,
};

const readVersion = preparedRow((db) => VERSIONS[engineOf(db)]);

/** If two readings outside a transaction are equal, no process committed anything between them. */
export const dataVersion = async (db: Db): Promise<string> => (await readVersion(db))?.version ?? '';
