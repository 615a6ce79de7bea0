// The built command, whose programs for reading and writing files are bundles of their own.
import { MINUTE } from '@facility/domain/calendar';
import { MAX_ROWS } from '@facility/domain/imports/limits';
import { parse } from 'csv-parse/sync';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { databaseAddressOf, readEnvironment } from '../../cli/environment';
import { newId } from '../../database/ids';
import { count, dayOf, money, text } from '../../files/columns';
import { streamTable } from '../../files/streamTable';
import { clientAt } from '../../testing/client';
import { startServerProcess } from '../../testing/command';
import { POSTGRES_URL } from '../../testing/database';
import { storageForTest, studioForTest } from '../../testing/forTest';
import { startStudio } from '../../testing/studio';
import { crowd, givenMover, MOVING_DAY, sample } from './testing/moving';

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

// The reader does not touch the database, so one engine is enough.
test.skipIf(POSTGRES_URL)(
  'the members’ workbook is read under the cap on memory, at the most rows allowed',
  async () => {
    const storage = await storageForTest();
    const studio = await startStudio({
      address: databaseAddressOf(readEnvironment(storage)),
      now: Date.parse(MOVING_DAY),
    });
    const { owner, path, imports, bodyOf, bringIn } = await givenMover(studio);
    await bringIn(crowd(1).replace('2027-06-30', '2036-06-30'));
    const [one] = parse(await owner.get(`${path}/exports/members?format=csv`), { bom: true, columns: true });
    await studio.close();

    const own = (index) => ({
      Name: `김샘플 ${index}`,
      Phone: `+82 10 ${5000_0000 + index}`,
      'E-mail': `sample.${index}@example.com`,
      'Member ID': newId(),
      'Pass ID': newId(),
    });
    const columns = Object.entries(one).map(([title, value]) => {
      if (/^\d{4}-/.test(value)) return dayOf(title, () => value);
      if (/^\d+$/.test(value)) return (title === 'Price' ? money : count)(title, () => Number(value));
      return text(title, 20, (row) => row[title] ?? (value || null));
    });
    const pages = [Array.from({ length: MAX_ROWS }, (_, index) => own(index))];
    const workbook = await buffer(await streamTable('xlsx', { title: 'Members', columns, pages }, 'KRW'));

    const server = await startServerProcess([], storage);
    onTestFinished(() => server.stop('SIGKILL').then(() => {}));
    const { counts } = await clientAt(server.url, owner.token).post(imports, bodyOf(workbook));
    expect(counts).toMatchObject({ newMembers: MAX_ROWS, problems: 0 });
  },
);
