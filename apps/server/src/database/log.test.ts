import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import fs, { copyFileSync, fstatSync, statSync, symlinkSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { countOnce } from '../records/repeats/countOnce';
import { folderForTest, studioForTest } from '../testing/forTest';
import { connect } from './database';
import { emptyLog, foldLog, watchLog } from './emptyLog';
import { giveWay } from './giveWay';
import { FEW_PAGES } from './logFolder';

/** Until the test ends, each sync waits for its `done`. */
function holdSyncs() {
  const syncs = [];
  const spy = vi.spyOn(fs, 'fdatasync').mockImplementation((fd, done) => syncs.push({ fd, done }));
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
  return syncs;
}

async function notes(throughLink = false) {
  const folder = folderForTest();
  const [file, link] = [join(folder, 'notes.sqlite'), join(folder, 'link.sqlite')];
  new Sqlite(file).exec('create table notes (body)').close();
  symlinkSync(file, link);
  const database = await connect({ engine: 'sqlite', file: throughLink ? link : file });
  onTestFinished(() => database.close());
  const add = (bytes = 1) =>
    database.write((tx) => sql`insert into notes values (zeroblob(${bytes}))`.execute(tx));
  const count = async () => (await sql`select count(*) as n from notes`.execute(database.db)).rows[0].n;
  function countWithoutLog() {
    copyFileSync(file, `${file}.copy`);
    const copy = new Sqlite(`${file}.copy`);
    const rows = copy.prepare('select count(*) from notes').pluck().get();
    copy.close();
    return rows;
  }
  return { database, file, add, count, countWithoutLog };
}

test('a write is answered only when the log is synced, and reads go on meanwhile', async () => {
  const { file, add, count } = await notes(true);
  const syncs = holdSyncs();
  const answered = [];
  const first = add().then(() => answered.push('first'));
  await expect.poll(() => syncs).toHaveLength(1);
  expect(fstatSync(syncs[0].fd).ino).toBe(statSync(`${file}-wal`).ino);
  expect(await count()).toBe(1);

  const later = [add(), add()].map((write) => write.then(() => answered.push('later')));
  expect(answered).toEqual([]);
  syncs[0].done();
  await first;
  await expect.poll(() => syncs).toHaveLength(2);
  expect(answered).toEqual(['first']);
  syncs[1].done();
  await Promise.all(later);
  expect(syncs).toHaveLength(2);
});

test('a statement outside a transaction waits for a sync too, but a read or a look at the log asks for none', async () => {
  const { database, count } = await notes();
  const syncs = holdSyncs();
  for (const statement of [sql`insert into notes values (1)`, sql`delete from notes returning body`]) {
    const answered = vi.fn();
    const written = statement.execute(database.db).then(answered);
    await expect.poll(() => syncs).toHaveLength(1);
    expect(answered).not.toHaveBeenCalled();
    syncs.pop().done();
    await written;
  }
  await count();
  await database.snapshot((db) => sql`select * from notes`.execute(db));
  await foldLog(database);
  expect(syncs).toEqual([]);
});

test('a write that comes during long work is answered in its next pause', async () => {
  const { add } = await notes();
  // The disk takes longer than the pause's turns of the event loop, and less than its limit.
  holdSyncs().push = ({ done }) => setTimeout(done, 1);
  const answered = vi.fn();
  void nextTurn().then(add).then(answered);
  await giveWay();
  expect(answered).toHaveBeenCalled();
});

test('a repeat is not answered before the first request is on the disk', async () => {
  const file = join(folderForTest(), 'studio.sqlite');
  const { context, person } = await studioForTest({ address: { engine: 'sqlite', file } });
  const request = {
    userId: (await person()).userId,
    key: 'the-one-key',
    asked: { route: 'POST /check-in' },
    movesMoney: false,
    handle: ({ database }) => database.write(async () => 'checked in'),
    onRepeat: async (written) => written,
  };
  const syncs = holdSyncs();
  const first = countOnce(context, request);
  await expect.poll(() => syncs).toHaveLength(1);
  const again = countOnce(context, request);
  const early = await Promise.race([again, sleep(200, 'unanswered')]);
  vi.mocked(fs.fdatasync).mockImplementation((_fd, done) => done(null));
  syncs[0].done();
  expect(early).toBe('unanswered');
  expect(await again).toEqual(await first);
});

test('the log is emptied at once, also when a fold begins just then', async () => {
  const { database, file, add } = await notes();
  for (let round = 0; round < 6; round += 1) {
    await add(6_000_000);
    await Promise.all([
      database.log.fold(FEW_PAGES),
      emptyLog(database).then(() => expect(statSync(`${file}-wal`).size).toBe(0)),
      // Another request has the connection while the thread gets going.
      database.snapshot(() => sleep(round)),
    ]);
  }
}, 30_000);

test('a watched log is copied into the file', async () => {
  const { database, file, add } = await notes();
  await add(2_000_000);
  expect(statSync(file).size).toBeLessThan(2_000_000);
  const stopWatching = watchLog(database);
  await expect.poll(() => statSync(file).size, { timeout: 20_000 }).toBeGreaterThan(2_000_000);
  stopWatching();
});

test('long work keeps the log short', async () => {
  const { database, file, add, countWithoutLog } = await notes();
  for (let batch = 0; batch < 4; batch += 1) {
    await add(10_000_000);
    await foldLog(database);
  }
  expect(statSync(`${file}-wal`).size).toBeLessThan(11_000_000);
  expect(countWithoutLog()).toBe(4);
});
