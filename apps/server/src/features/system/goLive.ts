import { newSigningKey } from '../../context';
import type { Database } from '../../database/database';
import { applyMigrations } from '../../database/migrate';
import { changeSetting, readSetting } from '../../database/settings';
import { deleteAllCredentials } from '../../records/accounts/tokenRepository';
import { StartupError } from '../../startupError';
import { hasStandInPayments } from './repository';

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
    // Anyone could sign in as anyone in local mode, so nothing that it issued may work afterwards.
    await deleteAllCredentials(tx);
    await changeSetting(tx, 'signingKey', newSigningKey());
    await changeSetting(tx, 'mode', 'live');
  });
}
