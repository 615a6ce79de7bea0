import { newSigningKey } from '../../context';
import type { Database } from '../../database/database';
import { applyMigrations } from '../../database/migrate';
import { readSetting } from '../../database/settings';
import { StartupError } from '../../startupError';
import { hasStandInPayments, revokeLocalCredentials } from './repository';

/** Turns a database that was set up in local mode into a live one. */
export function goLive(database: Database): Promise<void> {
  return database.write(async (tx) => {
    await applyMigrations(tx, database.engine);
    if ((await readSetting(tx, 'mode')) !== 'local')
      throw new StartupError('This database is not in local mode.');
    if (await readSetting(tx, 'sampleAccounts')) {
      throw new StartupError(
        'This database holds the sample studio. Set up a real one with --empty and a new DATA_DIR.',
      );
    }
    if (await hasStandInPayments(tx)) {
      throw new StartupError(
        'This database holds stand-in payments, which would count as real income. Start a new one.',
      );
    }
    await revokeLocalCredentials(tx, newSigningKey());
  });
}
