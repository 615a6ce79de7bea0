import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { POSTGRES_URL } from '../testing/database';
import { studioForTest } from '../testing/forTest';
import { connect } from './database';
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

test.runIf(POSTGRES_URL)('a PostgreSQL database that cannot hold Korean is refused untouched', async () => {
  const { db } = await studioForTest();
  const name = `latin_${Date.now()}`;
  await sql`create database ${sql.id(name)} encoding 'LATIN1' locale 'C' template template0`.execute(db);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  const latin = await connect({ engine: 'postgres', url });
  onTestFinished(async () => {
    await latin.close();
    await sql`drop database ${sql.id(name)}`.execute(db);
  });
  await expect(migrate(latin)).rejects.toThrow('encoded in LATIN1');
  expect(await versionOf(latin.db, 'postgres')).toBe(0);
});
