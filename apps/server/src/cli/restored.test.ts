import { DAY, MINUTE } from '@facility/domain/calendar';
import { sql } from 'kysely';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { sealBackup } from '../database/backupFile';
import { POSTGRES_URL } from '../testing/database';
import { deskForTest } from '../testing/desk';
import { folderForTest, storageForTest, studioForTest } from '../testing/forTest';
import { storedBackup } from '../testing/storedFormat';
import { backup, copyToPostgres, restore } from './copying';
import { databaseAddressOf, readEnvironment, sqliteFileOf } from './environment';
import { withDatabase } from './openDatabase';
import { stopWorkIfBackup } from './restored';

/** A backup taken during a purchase that then succeeds, and during a refund that the provider has not seen. */
async function givenBackup() {
  const original = readEnvironment(await storageForTest());
  const desk = await deskForTest({ address: databaseAddressOf(original) });
  const { payments, member, owner, ten, path, clock } = desk;
  const { membershipId } = await desk.buyInApp();
  const refundAgain = (client) =>
    client.try.post(`${desk.passPath(membershipId)}/refunds`, {
      amount: 120_000,
      endsPass: true,
      idempotencyKey: 'one-refund',
    });
  const buyAgain = (client, idempotencyKey = 'one-order') =>
    client.try.post('/checkout', { passTypeId: ten.id, idempotencyKey });
  payments.outcome = 'timeout';
  await refundAgain(owner);
  payments.outcome = 'paid';

  const file = join(folderForTest(), 'backup.sqlite');
  const purchase = payments.purchase.bind(payments);
  desk.context.paymentTimeoutMs = 20_000;
  payments.purchase = (...call) => backup(original, file).then(() => purchase(...call));
  expect((await buyAgain(member)).status).toBe(201);
  payments.purchase = purchase;

  async function serve(environment) {
    const copy = await studioForTest({ address: databaseAddressOf(environment), services: { payments } });
    copy.clock.set(clock.now() + MINUTE);
    const operator = copy.clientWith(owner.token);
    const listed = async () => (await operator.get(`${path}/stopped-jobs`)).items;
    return { ...copy, operator, buyer: copy.clientWith(member.token), listed };
  }
  return { ...desk, file, membershipId, serve, refundAgain, buyAgain };
}

async function givenRestored() {
  const given = await givenBackup();
  const environment = readEnvironment(await storageForTest());
  const printed = await restore(environment, given.file);
  return { ...given, printed, copy: await given.serve(environment) };
}

test('a restored copy moves no money by a timer, a repeated request or another purchase', async () => {
  const { copy, printed, payments, refundAgain, buyAgain } = await givenRestored();
  expect(printed).toContain('Test Studio: refund, 10 sessions, Minji, ₩120,000');
  expect(printed).toContain('Test Studio: purchase, 10 sessions, Minji, ₩200,000');

  expect((await refundAgain(copy.operator)).body.status).toBe('pending');
  expect((await buyAgain(copy.buyer)).body.code).toBe('paymentInDoubt');
  expect((await buyAgain(copy.buyer, 'another-order')).status).toBe(201);
  for (const wait of [MINUTE, 30 * DAY]) {
    copy.clock.advance(wait);
    await copy.runJobs();
  }
  expect([...payments.movements.values()].map(({ amount }) => amount)).toEqual([200_000, 200_000, 200_000]);
  expect(await copy.listed()).toMatchObject([
    { kind: 'refund', wasRestored: true },
    { kind: 'purchase', wasRestored: true },
  ]);
});

test('the buyer is not kept waiting, is never told that nothing was charged, and a repeat charges no more', async () => {
  const { copy, path, payments, buyAgain } = await givenRestored();
  const outcome = () => copy.buyer.get('/checkout?key=one-order');
  const inDoubt = { status: 'failed', failure: { code: 'paymentInDoubt' } };
  expect(await outcome()).toMatchObject(inDoubt);

  const { id } = (await copy.listed()).find(({ kind }) => kind === 'purchase');
  await copy.operator.delete(`${path}/stopped-jobs/${id}`);
  expect(await outcome()).toMatchObject(inDoubt);
  expect((await buyAgain(copy.buyer)).body.code).toBe('paymentInDoubt');
  expect(payments.taken).toBe(400_000);
});

test.each([
  { decision: 'resume', refundedSince: false, taken: 80_000, pass: 'refunded' },
  { decision: 'resume', refundedSince: true, taken: 80_000, pass: 'refunded' },
  { decision: 'drop', refundedSince: false, taken: 400_000, pass: 'active' },
  { decision: 'drop', refundedSince: true, taken: 280_000, pass: 'refunded' },
])('to $decision it all leaves $taken taken (refunded since: $refundedSince)', async (row) => {
  const { copy, owner, path, passPath, membershipId, payments, refundAgain } = await givenRestored();
  if (row.refundedSince) await refundAgain(owner);
  for (const { id } of await copy.listed()) {
    const job = `${path}/stopped-jobs/${id}`;
    await (row.decision === 'resume' ? copy.operator.post(`${job}/resume`) : copy.operator.delete(job));
  }
  await copy.runJobs();
  expect(payments.taken).toBe(row.taken);
  expect(await copy.operator.get(passPath(membershipId))).toMatchObject({
    status: row.pass,
    refundPending: false,
  });
  for (const table of ['jobs', 'holds'])
    expect(await copy.db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('a backup that is used as the database itself is stopped too, once', async () => {
  const { file, serve, payments } = await givenBackup();
  const environment = readEnvironment({ DATA_DIR: folderForTest() });
  copyFileSync(file, sqliteFileOf(environment));
  const copy = await serve(environment);
  expect(await stopWorkIfBackup(copy.context.database)).toContain('purchase, 10 sessions');
  await copy.runJobs();
  expect(payments.taken).toBe(400_000);
  expect(await stopWorkIfBackup(copy.context.database)).toBeUndefined();
});

/** Format 1's stored database, with one payment in doubt. */
async function writeFormat1(file, { sealed }) {
  storedBackup(1, file);
  return withDatabase({ engine: 'sqlite', file }, {}, async (database) => {
    const { rows } = await sql`update payments set "recheckAt" = 1234
      where id = (select min(id) from payments where type = 'purchase') returning id`.execute(database.db);
    await (sealed ? sealBackup(database, file) : sql`pragma user_version = 0`.execute(database.db));
    return { kind: 'purchase', subjectId: rows[0].id };
  });
}

const jobsIn = async (environment) =>
  (await studioForTest({ address: databaseAddressOf(environment) })).db
    .selectFrom('jobs')
    .selectAll()
    .execute();

test('a payment in doubt in a format 1 backup is restored as a stopped job', async () => {
  const file = join(folderForTest(), 'backup.sqlite');
  const job = await writeFormat1(file, { sealed: true });
  const environment = readEnvironment(await storageForTest());
  expect(await restore(environment, file)).toContain(job.subjectId);
  expect(await jobsIn(environment)).toMatchObject([{ ...job, stopped: 'restored', runAt: null }]);
});

test('in a live format 1 database it goes on, after a move to PostgreSQL too', async () => {
  const environment = readEnvironment(await storageForTest());
  const job = await writeFormat1(sqliteFileOf(environment), { sealed: false });
  if (POSTGRES_URL) await copyToPostgres(environment);
  expect(await jobsIn(environment)).toMatchObject([{ ...job, stopped: null, runAt: 1234 }]);
});
