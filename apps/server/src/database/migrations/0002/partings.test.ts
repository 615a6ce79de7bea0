import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { restoredStudio, storedBackup } from '../../../testing/storedFormat';

test('a review from format 1 was written by the account that held its record', async () => {
  const file = storedBackup();
  const stored = new Sqlite(file, { readonly: true });
  const authors = stored
    .prepare(
      'select r.id, m.userId as authorId from reviews r join members m on m.id = r.memberId order by r.id',
    )
    .all();
  stored.close();
  expect(authors).toContainEqual({ id: expect.any(String), authorId: expect.any(String) });

  const { db } = await restoredStudio(file);
  expect(await db.selectFrom('reviews').select(['id', 'authorId']).orderBy('id').execute()).toEqual(authors);
});
