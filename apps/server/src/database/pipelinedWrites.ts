import { DummyDriver, Transaction } from 'kysely';
import type { Dialect, Kysely } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

/**
 * Transactions on PostgreSQL. Kysely holds each statement back until the one before it is answered, so the work gets
 * a handle that leads straight to the connection. `inOneTrip` is what makes use of it.
 */
export function pipelinedWrites(db: Kysely<Tables>, dialect: Dialect): Database['write'] {
  // A transaction's handle never opens or closes a connection, so it has no use for a driver.
  const parts = { config: { dialect }, dialect, driver: new DummyDriver() };
  return (work) =>
    db.transaction().execute((tx) =>
      tx.getExecutor().provideConnection(async (connection) => {
        let ended = false;
        const executor = db.getExecutor().withConnectionProvider({
          provideConnection: (use) =>
            ended ? Promise.reject(new Error('The transaction has ended')) : use(connection),
        });
        try {
          return await work(new Transaction<Tables>({ ...parts, executor }));
        } finally {
          ended = true;
        }
      }),
    );
}
