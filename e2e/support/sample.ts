import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from '../../apps/server/src/database/database';
import { TEST_NOW } from '../../apps/server/src/testing/studio';

/** A throw-away database that holds the sample studio, dated from `now`. */
export async function sampleDatabase(now: string | number = TEST_NOW) {
  const { installSample } = await import('../../apps/server/src/sample/install');
  const folder = await mkdtemp(join(tmpdir(), 'facility-booking-sample-'));
  const address = { engine: 'sqlite', file: join(folder, 'sample.db') } as const;
  const database = await connect(address);
  await installSample(database, new Date(now).getTime());
  await database.close();
  return { address, drop: () => rm(folder, { recursive: true }) };
}
