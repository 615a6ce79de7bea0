// What an administrator does in the app, for whoever runs the server. The server can keep running.
import { Refusal } from '@facility/domain/refusal';
import { MAX_REPORT_LENGTH } from '@facility/domain/textLimits';
import type { Approval } from '@facility/domain/vocabulary';
import type { Database } from '../database/database';
import { versionOf } from '../database/migrate';
import { MIGRATIONS } from '../database/migrations';
import {
  approveFacility,
  readFacilitiesToJudge,
  suspendFacility,
} from '../features/administration/facilities';
import { reason } from '../features/administration/schemas';
import type { JudgedFacility } from '../features/administration/schemas';
import { StartupError } from '../startupError';
import { databaseAddressOf } from './environment';
import type { Environment } from './environment';
import { withDatabase } from './openDatabase';

const inCurrentDatabase = <T>(
  environment: Environment,
  work: (database: Database) => Promise<T>,
): Promise<T> =>
  withDatabase(databaseAddressOf(environment), {}, async (database) => {
    if ((await versionOf(database.db, database.engine)) !== MIGRATIONS.length) {
      throw new StartupError(
        'The database is in another version’s format. Start this version’s server first.',
      );
    }
    return work(database).catch((error: unknown) => {
      throw error instanceof Refusal
        ? new StartupError(`${error.message} Take its id from \`facility-booking facilities\`.`)
        : error;
    });
  });

/** Strangers wrote these words, and a control character in them could take over the terminal. */
const lineOf = ({ id, approval, name, areaText, ownerName, ownerContacts }: JudgedFacility): string =>
  [id, approval, name, areaText, ownerName, ownerContacts.join(', ')]
    .map((words) => words.replace(/\p{Cc}/gu, ' '))
    .join('\t');

export const listFacilities = (environment: Environment, approval?: Approval): Promise<string> =>
  inCurrentDatabase(environment, async ({ db }) => {
    const { items } = await readFacilitiesToJudge(db, { approval, limit: 1_000_000 });
    return items.map(lineOf).join('\n') || `There are no ${approval ? `${approval} ` : ''}facilities.`;
  });

export async function approve(environment: Environment, id: string): Promise<string> {
  await inCurrentDatabase(environment, (database) => approveFacility(database, id.trim().toLowerCase()));
  return 'The facility is approved.';
}

export async function suspend(environment: Environment, id: string, typedReason: string): Promise<string> {
  const why = reason.safeParse(typedReason).data;
  if (!why) throw new StartupError(`Give a reason of 1 to ${MAX_REPORT_LENGTH} characters.`);
  await inCurrentDatabase(environment, (database) => suspendFacility(database, id.trim().toLowerCase(), why));
  return 'The facility is suspended, and its operators can see the reason.';
}
