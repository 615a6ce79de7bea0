// These wait for the real limits, so they run side by side.
import { sql } from 'kysely';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, test, vi } from 'vitest';
import { liveCodeSender } from '../services/liveCodeSender';
import { POSTGRES_URL, throwAwayDatabase } from '../testing/database';
import { studioForTest } from '../testing/forTest';
import { startStudio } from '../testing/studio';
import { isOutage } from './failures';
import { takeLocks } from './locks';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { SILENCE_MS, STATEMENT_MS } from './waits';

const UNAVAILABLE = { status: 503, body: { code: 'storageUnavailable' } };
const NEW_CLASS = { name: 'Boxing', sport: 'boxing', kind: 'group', capacity: 8 };
const onPostgres = test.runIf(POSTGRES_URL).concurrent;

async function studioUntil(onTestFinished, options?) {
  const studio = await startStudio({ logger: { level: 'silent' }, ...options });
  onTestFinished(() => studio.close());
  return studio;
}

async function listenUntil(onTestFinished, onConnection) {
  const sockets = [];
  const server = createServer((socket) => {
    sockets.push(socket.on('error', () => {}));
    onConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  return server.address().port;
}

test.each(['ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH'])(
  'a database that fails with %s gives 503',
  async (code) => {
    const { nobody, db } = await studioForTest({ logger: { level: 'silent' } });
    vi.spyOn(db.getExecutor(), 'provideConnection').mockRejectedValue(
      Object.assign(new Error(code), { code }),
    );
    expect(await nobody.try.get('/health')).toMatchObject(UNAVAILABLE);
  },
);

test.concurrent(
  'a write behind a lock that is kept gets 503, and saves nothing',
  async ({ onTestFinished }) => {
    const studio = await studioUntil(onTestFinished);
    const { id, owner, path } = await studio.facility();
    const answer = await studio.context.database.write(async (tx) => {
      await takeLocks(tx, { facilities: [id], exclusive: true });
      return owner.try.post(`${path}/class-types`, NEW_CLASS);
    });
    expect(answer).toMatchObject(UNAVAILABLE);
    expect((await owner.get(`${path}/class-types`)).items).toEqual([]);
    expect((await owner.try.post(`${path}/class-types`, NEW_CLASS)).status).toBe(201);
  },
);

onPostgres('a silent PostgreSQL gives 503, to /health too, until it is back', async ({ onTestFinished }) => {
  const { address, drop } = await throwAwayDatabase();
  onTestFinished(drop);
  const url = new URL(address.url);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  let silent = false;
  const port = await listenUntil(onTestFinished, (socket) => {
    const upstream = connect(target).on('error', () => {});
    socket.on('data', (bytes) => silent || upstream.write(bytes)).on('close', () => upstream.destroy());
    upstream.on('data', (bytes) => silent || socket.write(bytes));
  });
  url.host = `127.0.0.1:${port}`;
  const studio = await studioUntil(onTestFinished, { address: { ...address, url: url.href } });
  const { owner, path } = await studio.facility();
  const health = () => studio.nobody.try.get('/health');
  await Promise.all([health(), health(), health()]);

  // In mid-transaction, on open connections, on new ones, and in the queue for one.
  let answers;
  const write = studio.context.database.write(async (tx) => {
    silent = true;
    answers = Promise.all([
      owner.try.post(`${path}/class-types`, NEW_CLASS),
      ...Array.from({ length: 20 }, health),
    ]);
    await tx.deleteFrom('settings').execute();
  });
  await expect(write).rejects.toSatisfy(isOutage);
  for (const answer of await answers) expect(answer).toMatchObject(UNAVAILABLE);
  silent = false;
  await vi.waitUntil(async () => (await health()).status === 200, 30_000);
});

onPostgres('a slow statement is cancelled, unless it is a migration’s', async ({ onTestFinished }) => {
  const { database } = (await studioUntil(onTestFinished)).context;
  const slow = `select pg_sleep(${(STATEMENT_MS + SILENCE_MS) / 1000 + 1})`;
  const next = [...MIGRATIONS, [slow]];
  // The second waits for the first one's lock, as a second server would.
  const outcomes = await Promise.allSettled([
    sql.raw(slow).execute(database.db),
    migrate(database, next),
    migrate(database, next),
  ]);
  expect(outcomes).toMatchObject([
    { reason: { code: '57014' } },
    { status: 'fulfilled' },
    { status: 'fulfilled' },
  ]);
  expect((await sql`show statement_timeout`.execute(database.db)).rows).toEqual([
    { statement_timeout: '10s' },
  ]);
});

test.concurrent('a mail server that answers without end gives 503', async ({ onTestFinished }) => {
  const port = await listenUntil(onTestFinished, (socket) => {
    socket.write('220 ready\r\n');
    const drip = setInterval(() => socket.write('250-one moment\r\n'), 1000);
    socket.on('close', () => clearInterval(drip));
  });
  const codeSender = liveCodeSender({ mail: { url: `smtp://127.0.0.1:${port}`, from: 'desk@example.com' } });
  const { nobody } = await studioUntil(onTestFinished, { services: { mode: 'live', codeSender } });
  expect(await nobody.try.post('/auth/otp/request', { contact: 'ana@example.com' })).toMatchObject({
    status: 503,
    body: { code: 'codeNotSent' },
  });
});
