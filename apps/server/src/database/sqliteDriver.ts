import { CompiledQuery, SqliteDriver } from 'kysely';
import type { DatabaseConnection, SqliteDialectConfig, TransactionSettings } from 'kysely';
import { timedOut, within } from '../within';
import type { LogSync } from './logSync';
import { CONNECTION_WAIT_MS } from './waits';

const BEGIN_READ = CompiledQuery.raw('begin');
const BEGIN_WRITE = CompiledQuery.raw('begin immediate');

/** Whatever writes gives up the connection at its commit, and ends once `log` has synced that. */
export class ImmediateDriver extends SqliteDriver {
  /** Whoever has the connection, and those who wait for it. */
  private users = 0;

  constructor(
    config: SqliteDialectConfig,
    private readonly log?: LogSync,
  ) {
    super(config);
  }

  /** There is one connection, and a transaction keeps it to its end. */
  override acquireConnection(): Promise<DatabaseConnection> {
    const turn = super.acquireConnection();
    if (this.users++ === 0) return turn;
    return within(CONNECTION_WAIT_MS, turn, () => {
      void turn.then(() => this.passOn());
      return timedOut('SQLite’s connection was not free in time');
    });
  }

  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(settings?.accessMode === 'read only' ? BEGIN_READ : BEGIN_WRITE);
  }

  override async releaseConnection(): Promise<void> {
    const synced = this.log?.syncWrites();
    this.passOn();
    await synced;
  }

  override async destroy(): Promise<void> {
    await this.log?.close();
    await super.destroy();
  }

  private passOn(): void {
    this.users -= 1;
    void super.releaseConnection();
  }
}
