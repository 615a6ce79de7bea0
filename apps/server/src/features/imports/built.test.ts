// The built command, whose programs for reading and writing files are bundles of their own.
import { MINUTE } from '@facility/domain/calendar';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { databaseAddressOf, readEnvironment } from '../../cli/environment';
import { clientAt } from '../../testing/client';
import { startServerProcess } from '../../testing/command';
import { storageForTest, studioForTest } from '../../testing/forTest';
import { startStudio } from '../../testing/studio';
import { crowd, givenMover, sample } from './testing/moving';

test('it reads each kind of file, and an import that it is killed in goes on to add everyone once', async () => {
  const storage = await storageForTest();
  const address = databaseAddressOf(readEnvironment(storage));
  const before = await startStudio({ address, now: Date.now() });
  const { owner, path, imports, bodyOf } = await givenMover(before);
  await before.close();
  const server = await startServerProcess([], storage);
  onTestFinished(() => server.stop('SIGKILL').then(() => {}));
  const client = clientAt(server.url, owner.token);

  const firstName = async (file) =>
    (await client.post(imports, bodyOf(file))).preview.rows.items[0].person.name;
  expect(await firstName(sample('hand-kept-cp949.csv'))).toBe('김샘플');
  expect(await firstName(sample('visits-remaining.xls'))).toBe("Dana O'Sample");
  await client.post(`${path}/members`, { name: 'Ana' });
  expect(await firstName(await client.get(`${path}/exports/members?format=xlsx`))).toBe('Ana');

  const { id } = await client.post(
    imports,
    bodyOf(crowd(3000).replace(/,2027-[^,]+,2027-[^,]+/g, ',2090-01-01,2090-12-31')),
  );
  await client.post(`${imports}/${id}/commit`, {});
  while ((await client.get(`${imports}/${id}`)).progress < 0.1) await sleep(5);
  await server.stop('SIGKILL');

  const after = await studioForTest({ address, now: Date.now() + MINUTE });
  const read = () => after.clientWith(owner.token).get(`${imports}/${id}`);
  expect((await read()).state).toBe('running');
  while ((await read()).state === 'running') await after.runJobs();
  const names = await after.db.selectFrom('members').select('name').execute();
  expect([names.length, new Set(names.map(({ name }) => name)).size]).toEqual([3001, 3001]);
  expect(await after.db.selectFrom('memberships').select('id').execute()).toHaveLength(3000);
});
