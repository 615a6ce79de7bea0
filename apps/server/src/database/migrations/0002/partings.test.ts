import Sqlite from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { restore } from '../../../cli/copying';
import { databaseAddressOf, readEnvironment } from '../../../cli/environment';
import { folderForTest, storageForTest, studioForTest } from '../../../testing/forTest';

test('a review from format 1 was written by the account that held its record', async () => {
  const file = join(folderForTest(), 'stored.sqlite');
  writeFileSync(
    file,
    gunzipSync(readFileSync(new URL('../../fixtures/format-1.sqlite.gz', import.meta.url))),
  );
  const stored = new Sqlite(file, { readonly: true });
  const authors = stored
    .prepare(
      'select r.id, m.userId as authorId from reviews r join members m on m.id = r.memberId order by r.id',
    )
    .all();
  stored.close();
  expect(authors).toContainEqual({ id: expect.any(String), authorId: expect.any(String) });

  const environment = readEnvironment(await storageForTest());
  await restore(environment, file);
  const { db } = await studioForTest({ address: databaseAddressOf(environment) });
  expect(await db.selectFrom('reviews').select(['id', 'authorId']).orderBy('id').execute()).toEqual(authors);
});
