import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { clientAt, signInAt } from '../testing/client';
import { runCommand, startServerProcess } from '../testing/command';
import { POSTGRES_URL } from '../testing/database';
import { storageForTest } from '../testing/forTest';
import { databaseAddressOf, readEnvironment } from './environment';
import { withDatabase } from './openDatabase';

const LIVE = {
  PUBLIC_URL: 'https://studio.example',
  SMS_GATEWAY_URL: 'http://127.0.0.1:1/never-called',
  TRUST_PROXY: 'none',
};

async function serve(variables) {
  const server = await startServerProcess(['--empty'], variables);
  onTestFinished(() => server.stop('SIGKILL').then(() => {}));
  return server;
}

test('data and sign-ins survive a restart, and going live keeps the data but not the sign-ins', async () => {
  const storage = await storageForTest();
  const first = await serve(storage);
  expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const token = await signInAt(first.url, 'ana@example.com');
  await clientAt(first.url, token).patch('/me', { name: '김하나' });
  await first.stop('SIGKILL');

  const second = await serve(storage);
  expect((await clientAt(second.url, token).get('/me')).name).toBe('김하나');
  const samePort = await runCommand([], { ...storage, PORT: new URL(second.url).port });
  expect(samePort).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/Port \d+ is in use\. Set PORT to another\.\n$/),
  });
  expect(await runCommand(['go-live'], storage)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('still using this database'),
  });
  expect((await second.stop()).exitCode).toBe(0);

  expect(await runCommand([], { ...storage, ...LIVE })).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('go-live'),
  });
  expect((await runCommand(['go-live'], storage)).exitCode).toBe(0);
  expect(await runCommand([], storage)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('live server'),
  });
  const live = await serve({ ...storage, ...LIVE });
  expect((await clientAt(live.url, token).try.get('/me')).status).toBe(401);
}, 120_000);

test('a database that the tables cannot be made in stops the start with one sentence', async () => {
  const storage = await storageForTest();
  await withDatabase(databaseAddressOf(readEnvironment(storage)), { create: true }, ({ db }) =>
    db.schema.createTable('users').addColumn('id', 'integer').execute(),
  );
  expect(await runCommand([], { ...storage, ...LIVE })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^The database at .+ could not be set up: .+ already exists\.\n$/),
  });
});

/** Loaded into each thread. Syncs fail once the file beside it exists. */
const FAILING_DISK = `const fs = require('node:fs');
  const { fdatasync } = fs;
  fs.fdatasync = (fd, done) =>
    fs.existsSync(__filename + '.fails') ? process.nextTick(done, new Error('EIO')) : fdatasync(fd, done);`;

test.skipIf(POSTGRES_URL)(
  'a failed sync ends the server with no answer, and leaves the log to the next',
  async () => {
    const storage = await storageForTest();
    const disk = join(storage.DATA_DIR, 'disk.cjs');
    writeFileSync(disk, FAILING_DISK);
    const first = await serve({ ...storage, NODE_OPTIONS: `--require "${disk}"` });
    const token = await signInAt(first.url, 'ana@example.com');
    await clientAt(first.url, token).patch('/me', { name: 'Ana' });

    writeFileSync(`${disk}.fails`, '');
    await expect(clientAt(first.url, token).try.patch('/me', { availability: [] })).rejects.toThrow();
    expect((await first.ended).output).toContain('The disk failed while a change was being saved: EIO');
    expect(existsSync(join(storage.DATA_DIR, 'facility.sqlite-wal'))).toBe(true);
    expect((await clientAt((await serve(storage)).url, token).get('/me')).name).toBe('Ana');
  },
);

const MODULE = `process.on('SIGTERM', () => console.log('The module was told'));
  export default { purchase() {}, refund() {}, lookup() {} };`;

test('a payment module hears of the stop, and the log is whole', async () => {
  const storage = await storageForTest();
  const PAYMENT_MODULE = join(storage.DATA_DIR, 'payments.mjs');
  writeFileSync(PAYMENT_MODULE, MODULE);
  const server = await serve({ ...storage, ...LIVE, PAYMENT_MODULE });
  await Promise.all(Array.from({ length: 200 }, () => clientAt(server.url).get('/config')));
  const { exitCode, output } = await server.stop();
  expect(exitCode).toBe(0);
  expect(output).toContain('The module was told');
  expect(output.match(/request completed/g)).toHaveLength(200);
});
