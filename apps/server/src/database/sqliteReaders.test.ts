import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { folderForTest } from '../testing/forTest';
import { connect } from './database';

test('a long snapshot of a SQLite file holds up no write, and sees none that came after it began', async () => {
  const file = join(folderForTest(), 'test.sqlite');
  const database = await connect({ engine: 'sqlite', file });
  await sql`create table notes (body text)`.execute(database.db);
  const count = async (db) => (await sql`select * from notes`.execute(db)).rows.length;

  const counts = await database.longSnapshot(async (db) => {
    const before = await count(db);
    await database.write((tx) => sql`insert into notes values ('Later')`.execute(tx));
    return [before, await count(db), await database.longSnapshot(count)];
  });
  expect(counts).toEqual([0, 0, 1]);
  const crowd = Array.from({ length: 10 }, () => database.longSnapshot(count));
  expect(await Promise.all(crowd)).toEqual(Array(10).fill(1));

  await database.close();
  expect(existsSync(`${file}-wal`)).toBe(false);
});
