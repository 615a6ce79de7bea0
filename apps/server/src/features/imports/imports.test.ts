import { HOUR } from '@facility/domain/calendar';
import { strToU8, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { LEASE_MS } from '../../records/jobs/runner';
import { leaseJob } from '../../records/jobs/repository';
import { withKey } from '../../testing/client';
import { rowsMatching } from '../../testing/dump';
import { folderForTest, studioForTest } from '../../testing/forTest';
import { crowd, givenMover, HEADINGS, MOVING_DAY } from './testing/moving';

const ANA = `${HEADINGS}\nAna Sample,010-4000-0001,Ten,2027-02-01,2027-06-30,10,4,200000`;

async function given(row = {}) {
  const studio = await studioForTest({ now: MOVING_DAY });
  const mover = await givenMover(studio, row);
  const keptText = async () =>
    (await studio.db.selectFrom('importParts').selectAll().execute())
      .map(({ bytes, contacts }) => gunzipSync(bytes) + contacts)
      .join();
  return { studio, mover, keptText, ...mover };
}

test('an imported pass is no sale, covers the group classes, and can be booked, which ends the undoing', async () => {
  const { studio, mover, owner, path, imports } = await given();
  const yoga = await mover.classType();
  await mover.classType({ name: 'Private', kind: 'private' });
  const { id } = await mover.bringIn(ANA);
  expect((await owner.get(`${path}/pass-types`)).items).toMatchObject([
    { name: 'Ten', sessions: 10, price: 200_000, deskOnly: true, allowedClassTypeIds: [yoga.id] },
  ]);
  const [{ joinedOn, memberships }] = await mover.members();
  expect(joinedOn).toBeNull();
  expect(await studio.db.selectFrom('memberships').select(['visitValue', 'origin']).execute()).toEqual([
    { visitValue: 20_000, origin: 'carriedOver' },
  ]);
  for (const table of ['payments', 'alerts'])
    expect(await studio.db.selectFrom(table).selectAll().execute()).toEqual([]);

  const ana = await studio.person({ contact: '+821040000001' });
  await ana.post('/bookings', {
    membershipId: memberships[0].id,
    slot: { sessionId: (await mover.session(yoga)).id },
  });
  expect((await owner.try.post(`${imports}/${id}/undo`)).body).toMatchObject({
    code: 'importUsed',
    message: expect.stringContaining('Ana Sample'),
  });
});

test('a pass that came before any class takes the first classes of its type', async () => {
  const { studio, mover, owner, path } = await given();
  await mover.bringIn(ANA);
  const [yoga, [type]] = [await mover.classType(), (await owner.get(`${path}/pass-types`)).items];
  await owner.patch(`${path}/pass-types/${type.id}`, { allowedClassTypeIds: [yoga.id] });
  const pass = await studio.db.selectFrom('memberships').selectAll().executeTakeFirstOrThrow();
  expect(JSON.parse(pass.allowedClassTypeIds)).toEqual([yoga.id]);
});

test('columns can be reassigned, a stale preview is refused, and the rows with problems import once put right', async () => {
  const { mover, owner, imports } = await given();
  const { id, preview } = await mover.preview('Wer;Nummer\nAna;010-4000-0001\n=Bo;010-4000-02');
  expect(preview.questions).toMatchObject([{ id: 'column:name', answer: null }]);
  const changed = await owner.patch(`${imports}/${id}`, { columns: ['name', 'phone'] });
  expect(changed.counts).toMatchObject({ newMembers: 1, problems: 1 });
  const csv = (await owner.get(`${imports}/${id}/problems`)).toString();
  expect(csv).toBe(
    "\ufeffRow in your file,Problem,Wer,Nummer\r\n3,Phone “010-4000-02”: The phone number is too short.,'=Bo,010-4000-02\r\n",
  );
  const commit = (revision) => owner.try.post(`${imports}/${id}/commit`, { revision });
  expect((await commit(preview.revision)).body.code).toBe('importChanged');
  expect((await commit(changed.preview.revision)).body.state).toBe('done');

  await mover.bringIn(csv.replace('Wer,Nummer', 'Name,Phone').replace(/02\r\n$/, '0002'));
  expect((await mover.members()).map(({ name }) => name)).toEqual(['Ana', '=Bo']);
});

test('the same file adds nothing after a pass was frozen and its holder renamed the record', async () => {
  const { studio, mover, owner, path } = await given();
  await mover.bringIn(ANA);
  const [{ id: memberId, memberships }] = await mover.members();
  await owner.post(`${path}/memberships/${memberships[0].id}/freezes`, {
    startsOn: '2027-03-05',
    endsOn: '2027-03-20',
  });
  const ana = await studio.person({ contact: '+821040000001', name: 'Annie' });
  await ana.put(`/me/records/${memberId}`, { isMe: true });
  expect((await mover.members())[0].name).toBe('Annie');
  expect((await mover.preview(ANA)).counts).toMatchObject({ newMembers: 0, newPasses: 0, knownPasses: 1 });
});

test('a long import goes on after its server died, and two of one file add each person once', async () => {
  const { studio, mover, owner, imports, keptText } = await given();
  const manager = await mover.manager();
  const [first, second] = [
    await mover.preview(crowd(450)),
    await manager.post(imports, mover.bodyOf(crowd(450))),
  ];
  const begun = await owner.post(`${imports}/${first.id}/commit`, {});
  expect(begun).toMatchObject({
    state: 'running',
    progress: 0.2,
    counts: { newMembers: 100 },
    preview: null,
  });
  expect((await owner.try.post(`${imports}/${first.id}/undo`)).body.code).toBe('importNotFinished');

  // A process takes the job, and dies.
  const job = await studio.db
    .selectFrom('jobs')
    .select('id')
    .where('subjectId', '=', first.id)
    .executeTakeFirstOrThrow();
  await studio.context.database.write((tx) =>
    leaseJob(tx, job.id, studio.clock.now(), studio.clock.now() + LEASE_MS),
  );
  await manager.post(`${imports}/${second.id}/commit`, {});
  await studio.runJobs();
  studio.clock.set(studio.clock.now() + LEASE_MS);
  await Promise.all([studio.runJobs(), studio.runJobs()]);
  const ends = [await mover.finish(first.id), await mover.finish(second.id)];
  expect(ends[0].counts.newMembers + ends[1].counts.newMembers).toBe(450);
  expect([await mover.countOf('members'), await mover.countOf('memberships')]).toEqual([450, 450]);
  expect(await keptText()).toBe('');
});

test('undoing takes back what was added and no more, and the file can then be imported afresh', async () => {
  const { mover, owner, path, imports } = await given();
  const known = await mover.member({ name: 'Person 0', contact: '+821050000000' });
  const { id, counts } = await mover.bringIn(crowd(250));
  expect(counts).toMatchObject({ newMembers: 249, knownMembers: 1, newPasses: 250 });
  expect((await owner.post(`${imports}/${id}/undo`)).state).toBe('undoing');
  expect(await mover.finish(id)).toMatchObject({ state: 'undone', counts: { newMembers: 0, newPasses: 0 } });
  expect(await mover.members()).toMatchObject([{ id: known.id, name: 'Person 0', status: 'noPass' }]);
  expect((await owner.get(`${path}/pass-types`)).items).toMatchObject([{ archived: true }]);
  expect((await mover.bringIn(crowd(250))).counts).toEqual(counts);
});

test('undoing keeps the pass type and the level that somebody else has', async () => {
  const { mover, owner, path, imports } = await given();
  const row = (name, pass, level) => `${name},,${pass},2027-02-01,2027-06-30,10,4,200000,${level}`;
  const fileOf = (...rows) => [`${HEADINGS},Level`, ...rows].join('\n');
  const { id } = await mover.bringIn(fileOf(row('Ana', 'Kept', 'Kept'), row('Bo', 'Spare', 'Spare')));
  await mover.bringIn(fileOf(row('Cy', 'Kept', 'Kept')));
  await owner.post(`${imports}/${id}/undo`);
  for (const list of ['pass-types', 'levels']) {
    const { items } = await owner.get(`${path}/${list}`);
    expect(items.filter(({ archived }) => !archived)).toMatchObject([{ name: 'Kept' }]);
  }
});

test('an undone import leaves no name, contact or note, in the tables or in SQLite’s files', async () => {
  const folder = folderForTest();
  const address = { engine: 'sqlite', file: join(folder, 'facility.sqlite') };
  const studio = await studioForTest({ now: MOVING_DAY, address });
  const { owner, imports, bodyOf, members } = await givenMover(studio);
  const traces = /zelda|quixote|7777[- ]?8888|bad knee/i;
  const holding = () =>
    readdirSync(folder).filter((name) => traces.test(readFileSync(join(folder, name), 'latin1')));
  const send = (url, body) => owner.post(url, body, withKey(randomUUID()));
  const file = `${HEADINGS},E-mail,Notes,Mileage,Status
    Zelda Quixote,010-7777-8888,Ten,2027-02-01,2027-06-30,10,4,200000,zelda@example.com,Bad knee,500,Hold`;

  const { id } = await send(imports, bodyOf(file));
  for (const attempt of ['first', 'second']) {
    expect((await send(`${imports}/${id}/commit`, {})).counts.newPasses, attempt).toBe(1);
  }
  expect(await members()).toMatchObject([{ name: 'Zelda Quixote', mileage: 500 }]);
  expect(holding()).not.toEqual([]);
  expect((await send(`${imports}/${id}/undo`, {})).state).toBe('undone');
  expect(await rowsMatching(studio.db, traces)).toEqual([]);
  expect(holding()).toEqual([]);
  expect((await owner.try.post(`${imports}/${id}/commit`, {})).body.code).toBe('importNotDraft');
});

test('a draft is dropped when discarded, when replaced, and an hour after its last change', async () => {
  const { studio, mover, owner, imports, keptText } = await given();
  const replaced = await mover.preview(ANA);
  const { id } = await mover.preview(ANA);
  expect((await owner.try.get(`${imports}/${replaced.id}`)).status).toBe(404);
  expect(await keptText()).toContain('Ana Sample');
  await owner.delete(`${imports}/${id}`);
  expect(await keptText()).toBe('');

  await mover.preview(ANA);
  studio.clock.set(studio.clock.now() + HOUR);
  await studio.runJobs();
  expect([await keptText(), await studio.db.selectFrom('imports').selectAll().execute()]).toEqual(['', []]);
});

test('a deleted account leaves a draft, and an import under way', async () => {
  const { studio, mover, owner, imports, keptText } = await given();
  await mover.preview(ANA);
  await (await studio.person({ contact: '+821040000001' })).delete('/me');
  expect(await keptText()).toBe('');

  const { id } = await mover.preview(crowd(150));
  await owner.post(`${imports}/${id}/commit`, {});
  expect(await keptText()).toMatch(/Person 149.*821050000149/);
  await (await studio.person({ contact: '+821050000149' })).delete('/me');
  expect(await keptText()).not.toMatch(/Person 149|821050000149/);
  expect((await mover.finish(id)).counts.newMembers).toBe(149);
});

test('a waiting facility and the front desk are refused', async () => {
  const { studio, mover, path, imports } = await given();
  const desk = await mover.frontDesk();
  expect((await desk.try.post(imports, mover.bodyOf(ANA))).status).toBe(403);
  expect((await desk.try.get(`${path}/exports/members`)).status).toBe(403);
  const waiting = await givenMover(studio, { approval: 'waiting' });
  expect((await waiting.owner.try.post(waiting.imports, mover.bodyOf(ANA))).body.code).toBe(
    'facilityWaiting',
  );
});

test('a preview in another currency than the facility now has is refused', async () => {
  const { mover, owner, path, imports } = await given();
  const { id } = await mover.preview(ANA);
  await owner.patch(`${path}/setup`, { currency: 'USD' });
  expect((await owner.try.post(`${imports}/${id}/commit`, {})).body.code).toBe('importChanged');
});

test('a file that is refused after its people were handed on leaves the earlier draft as it was', async () => {
  const { mover, owner, imports } = await given();
  const earlier = await mover.preview(crowd(3));
  const manyPasses = crowd(500).replaceAll('Ten', (_name, at) => `Pass ${at}`);
  expect((await owner.try.post(imports, mover.bodyOf(manyPasses))).body.code).toBe('tooManyNames');
  expect(await owner.get(`${imports}/${earlier.id}`)).toEqual(earlier);
});

test('files past the limits, or of another kind, are refused with the cause', async () => {
  const { mover, owner, imports } = await given();
  const codeFor = async (file) => (await owner.try.post(imports, mover.bodyOf(file))).body.code;
  const unpacksToFarMore = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(400e6) }, { level: 1 });
  expect(await codeFor(Buffer.from(unpacksToFarMore))).toBe('fileTooDemanding');
  expect(await codeFor(`Name\n${'Ana\n'.repeat(30_001)}`)).toBe('tooManyRows');
  expect(await codeFor(Buffer.from(zipSync({ 'a.txt': strToU8('a') })))).toBe('unreadableFile');
});
