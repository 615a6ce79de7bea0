// Every write is sent twice at once, again afterwards, and again after a restart.
import { formatContact } from '@facility/domain/contact';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../database/ids';
import { ROUTES } from '../features/routes';
import { findRepeat, forgetInRepeats } from '../records/repeats/repository';
import { POSTGRES_URL, throwAwayDatabase } from '../testing/database';
import { rowCounts, rowsMatching } from '../testing/dump';
import { startStudio } from '../testing/studio';
import { readOperations, send } from './testing/requests';
import { workingRequest } from './testing/workingRequests';

/** Their keys must never expire. */
const MONEY_TABLES = ['payments', 'adjustments', 'expenses', 'mileageEntries', 'payouts'];

const writes = (await readOperations()).filter(({ method }) => method !== 'get');
const named = (operations) => operations.map((operation) => [operation.name, operation]);

const folder = mkdtempSync(join(tmpdir(), 'facility-test-'));
const store = await throwAwayDatabase();
const address = POSTGRES_URL ? store.address : { engine: 'sqlite', file: join(folder, 'repeats.sqlite') };
let servers, studio;
const sent = [];

/** SQLite serves one process. On PostgreSQL two servers share the database and the payment provider. */
async function start() {
  studio = await startStudio({ address });
  const services = { payments: studio.payments };
  servers = [studio, POSTGRES_URL ? await startStudio({ address, services }) : studio];
}
const stop = () => Promise.all([...new Set(servers)].map((server) => server.close()));

beforeAll(start);
afterAll(async () => {
  await stop();
  await store.drop();
  rmSync(folder, { recursive: true });
});

// Tries at a code are counted whether or not they are repeats.
const everything = async () =>
  (await rowsMatching(studio.db, /./)).filter(({ table }) => table !== 'attempts');

/** The action's result, and how many rows it added to each table. */
async function measure(action) {
  const [before, taken] = [await rowCounts(studio.db), studio.payments.taken];
  const result = await action();
  const added = Object.entries(await rowCounts(studio.db))
    .map(([table, rows]) => [table, rows - before[table]])
    .filter(([table, rows]) => rows !== 0 && table !== 'attempts');
  return { result, added: Object.fromEntries(added), taken: studio.payments.taken - taken };
}

const outcomeOf = ({ status, body }) => ({ status, body });

/** A write that ends its caller's access, such as signing out, has its repeat refused. */
const isShutOut = ({ status, body }) => [401, 403].includes(status) && body.code !== 'wrongCode';

test('the only writes that take no key are those that sign in, and those that say they only read', () => {
  const unkeyed = writes.filter(({ takesKey }) => !takesKey);
  const signIns = unkeyed.filter(({ access }) => access === 'public');
  for (const { name } of signIns) expect(name).toMatch(/^POST \/auth\/|\/sign-in$/);
  expect(unkeyed.length - signIns.length).toBe(ROUTES.filter(({ onlyReads }) => onlyReads).length);
});

test.each(named(writes.filter(({ takesKey, access }) => !takesKey && access !== 'public')))(
  '%s only reads',
  async (_name, operation) => {
    const { token, request } = await workingRequest(studio, operation);
    const before = await everything();
    expect((await send(studio.clientWith(token), operation, request)).status).toBe(200);
    expect(await everything()).toEqual(before);
  },
);

test.each(named(writes.filter(({ takesKey }) => takesKey)))('%s counts once', async (_name, operation) => {
  const control = await workingRequest(studio, operation);
  const once = await measure(() => send(studio.clientWith(control.token), operation, control.request));
  const { status, body } = once.result;
  expect(status, `Set it up in testing/workingRequests.ts: ${JSON.stringify(body)}`).toBeLessThan(300);

  const { token, userId, request } = await workingRequest(studio, operation);
  const key = newId();
  const sendTo = async (server) => outcomeOf(await send(server.clientWith(token), operation, request, key));
  const twice = await measure(() => Promise.all(servers.map(sendTo)));
  expect({ ...twice, result: null }).toEqual({ ...once, result: null });

  const [first, second] = twice.result.toSorted((a, b) => a.status - b.status);
  const later = await sendTo(studio);
  expect(first.status).toBe(status);
  if (isShutOut(later)) {
    expect(isDeepStrictEqual(second, first) || isShutOut(second) || second.body.code === 'alreadySaved').toBe(
      true,
    );
  } else {
    expect([second, later]).toEqual([first, first]);
    const kept = await findRepeat(studio.db, userId, key);
    expect(kept, 'A route writes through database.write').toBeDefined();
    if (MONEY_TABLES.some((table) => table in once.added))
      expect(kept.expiresAt, 'The route says that it movesMoney').toBeNull();
  }
  sent.push({ name: operation.name, sendTo, answer: later, secrets: [token, first.body.token] });
});

test(
  'after a restart each gets its answer again, and none changes anything',
  { timeout: 120_000 },
  async () => {
    await stop();
    await start();
    const before = await everything();
    expect(sent).not.toEqual([]);
    for (const { name, sendTo, answer } of sent) expect(await sendTo(studio), name).toEqual(answer);
    expect(await everything()).toEqual(before);
  },
);

test(
  'nothing that is kept holds a token, or a deleted person’s name or contact',
  { timeout: 120_000 },
  async () => {
    const keptText = async () =>
      JSON.stringify(await studio.db.selectFrom('repeats').select('written').execute());
    const before = await keptText();
    for (const secret of sent.flatMap(({ secrets }) => secrets).filter(Boolean))
      expect(before).not.toContain(secret);

    const users = await studio.db.selectFrom('users').selectAll().where('deletedAt', 'is', null).execute();
    const tracesOf = ({ name, phone }) => [name, phone && formatContact(phone), phone].filter(Boolean);
    const isNamedIn = (text) => (user) => tracesOf(user).some((trace) => text.includes(`"${trace}\\"`));
    const namedUsers = users.filter(isNamedIn(before));
    expect(namedUsers).not.toEqual([]);
    for (const { id } of namedUsers) await studio.context.database.write((tx) => forgetInRepeats(tx, id));
    expect(namedUsers.filter(isNamedIn(await keptText()))).toEqual([]);
  },
);
