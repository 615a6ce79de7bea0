import { expect, onTestFinished, test } from 'vitest';
import { databaseAddressOf, readEnvironment } from '../cli/environment';
import { storageForTest, studioForTest } from '../testing/forTest';
import { connect } from './database';
import { dataVersion } from './dataVersion';

test('the version moves with a write of this connection, and with one of another', async () => {
  const address = databaseAddressOf(readEnvironment(await storageForTest()));
  const { db } = await studioForTest({ address });
  const other = await connect(address);
  onTestFinished(() => other.close());

  const versions = [await dataVersion(db)];
  for (const [key, writer] of Object.entries({ own: db, other: other.db })) {
    await writer.insertInto('attempts').values({ key, count: 1, resetsAt: 0 }).execute();
    versions.push(await dataVersion(db));
  }
  expect(new Set(versions).size).toBe(3);
});
