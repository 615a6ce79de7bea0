import { expect, test } from 'vitest';
import { runCommand } from '../testing/command';
import { storageForTest, studioForTest } from '../testing/forTest';
import { restoredStudio, storedBackup } from '../testing/storedFormat';
import { databaseAddressOf, readEnvironment } from './environment';

test('whoever runs the server lists, approves and suspends facilities while it runs', async () => {
  const storage = await storageForTest();
  const studio = await studioForTest({ address: databaseAddressOf(readEnvironment(storage)) });
  const { id, path, owner } = await studio.facility({ approval: 'waiting' });
  await studio.db.updateTable('users').set({ name: 'Ona\u001b[2J' }).execute();
  const run = (...args) => runCommand(args, storage);
  expect((await run('facilities', 'waiting')).output).toContain(
    `${id}\twaiting\tTest Studio\tMapo-gu, Seoul\tOna [2J`,
  );
  expect(await run('approve', 'Han Yoga')).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('not found'),
  });

  await run('approve', id);
  expect((await studio.nobody.try.get(path)).status).toBe(200);
  await run('suspend', id, 'Not', 'the real studio');
  expect((await studio.nobody.try.get(path)).status).toBe(404);
  expect((await owner.get(`${path}/setup`)).suspensionReason).toBe('Not the real studio');
});

test('ADMIN_CONTACTS is read as people type it, and never guesses a country', () => {
  const read = (ADMIN_CONTACTS) => readEnvironment({ ADMIN_CONTACTS }).ADMIN_CONTACTS;
  expect(read(' Ana@Example.com; +82 10-9876-5432, ')).toEqual(['ana@example.com', '+821098765432']);
  for (const typed of ['010-9876-5432', 'ana@example', ',', 'ana@example.com bo@example.com'])
    expect(() => read(typed), typed).toThrow('ADMIN_CONTACTS must list');
});

test('the facilities of format 1 are approved, and their staff have joined', async () => {
  const studio = await restoredStudio(storedBackup());
  const facilities = await studio.db.selectFrom('facilities').select('id').execute();
  expect((await studio.nobody.get('/facilities')).items).toHaveLength(facilities.length);
  const instructor = await studio.person({ contact: 'instructor@example.com' });
  expect((await instructor.get('/me')).workplaces).toMatchObject([{ approval: 'approved', invitedAs: [] }]);
});
