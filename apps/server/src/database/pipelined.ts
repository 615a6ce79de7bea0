import { DummyDriver, Transaction } from 'kysely';
import type { Dialect, TransactionBuilder } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

/**
 * Transactions on PostgreSQL, in which `inOneTrip` can send several statements at once. Kysely holds each one back
 * until the one before is answered, so the work gets a handle that leads straight to the connection.
 */
export function pipelined(transaction: TransactionBuilder<Tables>, dialect: Dialect): Database['write'] {
  // A transaction's handle never opens or closes a connection, so it has no use for a driver.
  const parts = { config: { dialect }, dialect, driver: new DummyDriver() };
  return (work) =>
    transaction.execute((tx) => {
      const queued = tx.getExecutor();
      return queued.provideConnection((connection) => {
        const executor = queued.withConnectionProvider({ provideConnection: (use) => use(connection) });
        return work(new Transaction<Tables>({ ...parts, executor }));
      });
    });
}
