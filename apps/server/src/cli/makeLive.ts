import { assertNoServerRunning } from '../database/soleUse';
import { goLive } from '../features/system/goLive';
import { databaseAddressOf } from './environment';
import type { Environment } from './environment';
import { withDatabase } from './openDatabase';

export async function makeLive(environment: Environment): Promise<string> {
  await withDatabase(databaseAddressOf(environment), {}, async (database) => {
    // It would go on signing people in with the stand-in code.
    await assertNoServerRunning(database);
    await goLive(database);
  });
  return 'The database is live, and everyone is signed out. Start the server with PUBLIC_URL.';
}
