import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { studioForTest } from '../testing/forTest';
import { migrate, versionOf } from './migrate';
import { MIGRATIONS } from './migrations';

const ADD_TABLE = 'create table lockers (id text primary key)';

test('a migration that fails part-way leaves nothing behind, and can be run again', async () => {
  const { database } = (await studioForTest()).context;
  await expect(migrate(database, [...MIGRATIONS, [ADD_TABLE, 'drop table missing']])).rejects.toThrow(
    'missing',
  );
  expect(await versionOf(database.db, database.engine)).toBe(MIGRATIONS.length);
  await expect(sql`select * from lockers`.execute(database.db)).rejects.toThrow('lockers');

  const next = [...MIGRATIONS, [ADD_TABLE]];
  await Promise.all([migrate(database, next), migrate(database, next)]);
  expect((await sql`select * from lockers`.execute(database.db)).rows).toEqual([]);
});

test('a database from a newer version is refused, and keeps its version', async () => {
  const { database } = (await studioForTest()).context;
  await migrate(database, [...MIGRATIONS, [ADD_TABLE]]);
  await expect(migrate(database)).rejects.toThrow('from a newer version');
  expect(await versionOf(database.db, database.engine, Infinity)).toBe(MIGRATIONS.length + 1);
});
