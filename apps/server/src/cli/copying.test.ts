import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { sealBackup } from '../database/backupFile';
import { installSample } from '../sample/install';
import { POSTGRES_URL } from '../testing/database';
import { folderForTest, storageForTest, studioForTest } from '../testing/forTest';
import { sampleBooks } from '../testing/sampleBooks';
import { startStudio, TEST_NOW } from '../testing/studio';
import { backup, copyToPostgres, restore } from './copying';
import { databaseAddressOf, readEnvironment } from './environment';
import { withDatabase } from './openDatabase';

async function withSample(variables) {
  const environment = readEnvironment(variables);
  await withDatabase(databaseAddressOf(environment), { create: true }, (database) =>
    installSample(database, Date.parse(TEST_NOW)),
  );
  return environment;
}

const serve = (environment) => studioForTest({ address: databaseAddressOf(environment) });

const seal = (file) => withDatabase({ engine: 'sqlite', file }, {}, (database) => sealBackup(database, file));

test('a backup taken while the server runs restores to the same statements and exports', async () => {
  const original = await withSample(await storageForTest());
  const running = await serve(original);
  const folder = folderForTest();
  const file = join(folder, 'backup.sqlite');
  await Promise.all([backup(original, file), running.person(), running.person()]);
  expect(readdirSync(folder)).toEqual(['backup.sqlite']);
  expect(statSync(file).mode & 0o077).toBe(0);

  const copy = readEnvironment(await storageForTest());
  await restore(copy, file);
  const books = await sampleBooks(running);
  expect(books.exports.length).toBeGreaterThan(3);
  expect(await sampleBooks(await serve(copy))).toEqual(books);

  await expect(backup(original, file)).rejects.toThrow('already exists');
  await expect(restore(original, file)).rejects.toThrow('already in use');
});

test.runIf(POSTGRES_URL)(
  'a database copied to PostgreSQL gives the same statements and exports',
  async () => {
    const storage = await storageForTest();
    const onSqlite = await withSample({ DATA_DIR: storage.DATA_DIR });
    const before = await startStudio({ address: databaseAddressOf(onSqlite) });
    const books = await sampleBooks(before).finally(before.close);
    await copyToPostgres(readEnvironment(storage));
    expect(await sampleBooks(await serve(readEnvironment(storage)))).toEqual(books);
    expect(readdirSync(storage.DATA_DIR)).toEqual([expect.stringContaining('.copied-')]);
    await expect(backup(onSqlite, join(folderForTest(), 'stale'))).rejects.toThrow('There is no database at');
  },
);

test('a missing, foreign or empty file is refused, and the target can still be restored into', async () => {
  const environment = readEnvironment(await storageForTest());
  const file = join(folderForTest(), 'notes.txt');
  await expect(restore(environment, file)).rejects.toThrow('There is no database at');
  await expect(restore(environment, folderForTest())).rejects.toThrow('is a folder');
  writeFileSync(file, 'Not a database, but long enough to be read as one.'.repeat(10));
  await expect(restore(environment, file)).rejects.toThrow('file is not a database');
  writeFileSync(file, '');
  await expect(restore(environment, file)).rejects.toThrow('was not made by `backup`');
  await seal(file);
  await expect(restore(environment, file)).rejects.toThrow('not a Facility Booking database');
  expect((await (await serve(environment)).nobody.get('/health')).status).toBe('ok');
});

test('a damaged backup is refused whole', async () => {
  const original = readEnvironment({ DATA_DIR: folderForTest() });
  await (await serve(original)).facility();
  const file = join(folderForTest(), 'backup.sqlite');
  await backup(original, file);
  const bytes = readFileSync(file);
  const target = readEnvironment(await storageForTest());
  const oneLetterOff = Buffer.from(bytes);
  oneLetterOff.write('B', bytes.indexOf('Test Studio'));
  for (const damaged of [oneLetterOff, bytes.subarray(0, -6)]) {
    writeFileSync(file, damaged);
    await expect(restore(target, file)).rejects.toThrow('is damaged');
  }
  // Sealed again, it fails part of the way through the copy.
  const PAGE = 4096;
  const page = Math.floor(bytes.indexOf('Test Studio') / PAGE) * PAGE;
  writeFileSync(file, bytes.fill(0, page, page + PAGE));
  await seal(file);
  await expect(restore(target, file)).rejects.toThrow(
    'Nothing was copied: database disk image is malformed.',
  );
  expect(await (await serve(target)).db.selectFrom('users').select('id').execute()).toEqual([]);
});

test('a database is not moved from under its server, whose later writes would be lost', async () => {
  const DATA_DIR = folderForTest();
  await serve(readEnvironment({ DATA_DIR }));
  const DATABASE_URL = 'postgres:///never-called?host=' + DATA_DIR;
  await expect(copyToPostgres(readEnvironment({ DATA_DIR, DATABASE_URL }))).rejects.toThrow('still using');
});
