import type { Instant } from '@facility/domain/calendar';
import { dayAt } from '@facility/domain/zones';
import { openContext } from '../context';
import { copyDatabase, TargetInUse } from '../database/copy';
import { connect } from '../database/database';
import type { Database } from '../database/database';
import { setOnce } from '../database/settings';
import { deleteAllCredentials } from '../records/accounts/tokenRepository';
import { seededRandom } from '../seededRandom';
import { ManualClock } from '../services/clock';
import { standInSender } from '../services/codeSender';
import { LocalPayments } from '../services/localPayments';
import { ACCOUNTS } from './people';
import { ZONE } from './stage';
import { playStory } from './story';

/** Fills an unused database. The studio is made in memory first, so an interrupted start leaves no half of it. */
export async function installSample(target: Database, now: Instant): Promise<void> {
  const clock = new ManualClock(now);
  const database = await connect({ engine: 'sqlite', file: ':memory:' });
  const context = await openContext({
    mode: 'local',
    database,
    clock,
    codeSender: standInSender,
    payments: new LocalPayments('paid', 0),
    paymentTimeoutMs: 10_000,
  });
  await playStory({ ...context, clock, today: dayAt(now, ZONE), random: seededRandom('sample') });
  await setOnce(database.db, 'sampleAccounts', JSON.stringify(ACCOUNTS));
  await deleteAllCredentials(database.db);
  await copyDatabase(database, target).catch((error: unknown) => {
    // Another server on the same database got there first.
    if (!(error instanceof TargetInUse)) throw error;
  });
  await database.close();
}
