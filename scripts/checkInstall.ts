// Installs the command outside the checkout, from a tarball and from a git URL, and runs the main job on each.
import { MINUTE } from '@facility/domain/calendar';
import { clockTimeAt, dayAt, monthAt } from '@facility/domain/zones';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { OPERATOR } from '../apps/server/src/sample/people';
import { clientAt, signInAt } from '../apps/server/src/testing/client';
import { runCommand, startServerProcess } from '../apps/server/src/testing/command';

const ZONE = 'Asia/Seoul';

const npm = (args: string[], cwd?: string): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

async function runMainJob(url: string): Promise<void> {
  const page = String(await clientAt(url).get('/'));
  const script = /src="([^"]+\.js)"/.exec(page)?.[1];
  assert.ok(script && (await clientAt(url).get(script)).length > 100_000, 'the web app is served');

  const owner = clientAt(url, await signInAt(url, 'owner@example.com', 'operator'));
  const { id } = await owner.post('/facilities', {
    name: 'Installed',
    areaText: 'Seoul',
    sports: ['yoga'],
    timeZone: ZONE,
    currency: 'KRW',
  });
  const add = async (path: string, body: object): Promise<string> =>
    (await owner.post(`/facilities/${id}/${path}`, body)).id;
  const classTypeId = await add('class-types', { name: 'Yoga', sport: 'yoga', kind: 'group', capacity: 2 });
  const passTypeId = await add('pass-types', {
    name: 'Drop-in',
    kind: 'oneTime',
    price: 25_000,
    allowedClassTypeIds: [classTypeId],
  });
  const instructorId = await add('instructors', {
    name: 'Sample',
    rules: [
      { kind: 'base', amount: 1_000_000 },
      { kind: 'salesPct', pct: 10 },
    ],
  });
  const soon = Date.now() + 20 * MINUTE;
  const sessionId = await add('sessions', {
    classTypeId,
    instructorId,
    day: dayAt(soon, ZONE),
    startTime: clockTimeAt(soon, ZONE),
  });

  const consumer = clientAt(url, await signInAt(url, '010-0000-4321'));
  await consumer.post('/checkout', {
    passTypeId,
    slot: { sessionId },
    name: 'Sample',
    idempotencyKey: randomUUID(),
  });
  const month = await owner.get(`/facilities/${id}/settlement/${monthAt(Date.now(), ZONE)}`);
  assert.deepEqual([month.income, month.expenses], [25_000, 1_002_500]);
  const kiosk = clientAt(url, (await owner.post(`/facilities/${id}/kiosk`)).token);
  assert.equal((await kiosk.post('/checkin', { last4: '4321' })).outcome, 'checkedIn');
}

/** Needs the font and the libraries that load only on first use. */
async function exportSampleMonth(url: string): Promise<void> {
  const owner = clientAt(url, await signInAt(url, OPERATOR.contact, 'operator'));
  const [{ facilityId, lockedThrough }] = (await owner.get('/me')).workplaces;
  const month = `/facilities/${facilityId}/settlement/${lockedThrough}`;
  const [{ instructorId }] = (await owner.get(month)).instructors;
  assert.match(String(await owner.get(`${month}/statements/${instructorId}/export?format=pdf`)), /^%PDF/);
  assert.match(String(await owner.get(`${month}/export?format=xlsx`)), /^PK/);
}

/** npm cannot install globally from git a package that has to be built, so that one goes into a project. */
async function check(source: string, { global }: { global: boolean }): Promise<void> {
  const prefix = mkdtempSync(join(folder, 'prefix-'));
  writeFileSync(join(prefix, 'package.json'), '{ "allowScripts": { "better-sqlite3": true } }');
  const flags = global
    ? ['--global', '--prefix', prefix, '--allow-scripts=better-sqlite3']
    : ['--allow-git=root'];
  npm(['install', ...flags, source], prefix);
  const command = [join(prefix, global ? 'bin' : 'node_modules/.bin', 'facility-booking')];
  const variables = { DATA_DIR: join(prefix, 'data') };
  assert.match((await runCommand(['--help'], {}, command)).output, /go-live/);
  const server = await startServerProcess([], variables, command);
  try {
    await runMainJob(server.url);
    await exportSampleMonth(server.url);
    assert.equal(
      (await runCommand(['backup', join(prefix, 'backup.sqlite')], variables, command)).exitCode,
      0,
    );
  } finally {
    await server.stop();
  }
  console.log(`ok  ${source}`);
}

const folder = mkdtempSync(join(tmpdir(), 'facility-booking-install-'));
try {
  npm(['pack', '--pack-destination', folder]);
  const [filename = ''] = readdirSync(folder);
  await check(join(folder, filename), { global: true });
  const commit = execFileSync('git', ['rev-parse', 'HEAD'], { encoding: 'utf8' }).trim();
  await check(`git+${pathToFileURL(process.cwd()).href}#${commit}`, { global: false });
} finally {
  rmSync(folder, { recursive: true });
}
