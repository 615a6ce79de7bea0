import { describe, expect, test } from 'vitest';
import { readCsv, readPdf, readWorkbook, recordsOf } from '../exports/testing/readers';
import { lock, wholeMonth } from '../testing/months';
import { OCTOBER, september, SEPTEMBER } from '../testing/september';

const ACCOUNT = { bank: '신한은행', number: '010-123 456789', holder: '이아나' };

describe('an advance', () => {
  test('lowers the transfer and nothing else, and its excess passes through open and locked months', async () => {
    const { studio, facility, owner, ana, yoga, month, statement } = await september();
    await facility.session(yoga, { day: '2026-10-01', instructorId: ana.id });
    const before = await owner.get(month());
    await owner.post(`${statement()}/advances`, { amount: 65_000, paidOn: '2026-09-15' });
    await owner.post(`${statement(OCTOBER)}/advances`, { amount: 1_000, paidOn: '2026-10-02' });
    const stale = await owner.try.post(`${month()}/lock`, { fingerprint: before.fingerprint });
    expect(stale.body.code).toBe('draftChanged');

    async function expectTransfers() {
      expect(await owner.get(month())).toMatchObject({ expenses: before.expenses, result: before.result });
      expect(await ana.get(statement())).toMatchObject({
        ...{ total: 40_000, payable: 40_000, advanced: 65_000, toTransfer: 0, advanceOut: 25_000 },
        advances: [{ amount: 65_000, paidOn: '2026-09-15', authorName: owner.name }],
      });
      expect((await owner.get(month(OCTOBER))).instructors).toMatchObject([
        { payable: 20_000, advanceIn: 25_000, advanced: 1_000, toTransfer: 0, advanceOut: 6_000 },
      ]);
      expect(await ana.get(statement('2026-12'))).toMatchObject({ advanceIn: 6_000 });
    }
    await expectTransfers();
    const draft = await wholeMonth(facility, SEPTEMBER);
    await lock(facility, SEPTEMBER);
    expect(await wholeMonth(facility, SEPTEMBER)).toEqual(draft);
    await expectTransfers();

    studio.clock.set('2027-01-05T00:00:00Z');
    await facility.session(yoga, { day: '2026-12-01', instructorId: ana.id });
    await lock(facility, OCTOBER);
    await lock(facility, '2026-12');
    await expectTransfers();
    expect(readCsv(await owner.get(`${month('2026-12')}/export?format=csv`))).toMatchObject([
      { Payable: 20_000, Advances: 6_000, 'To transfer': 14_000 },
    ]);
    expect(await readPdf(await ana.get(`${statement()}/export`))).toMatch(
      /Handed over on Sep 15, 2026 −₩65,000 Advance carried on .*₩25,000 To transfer ₩0/,
    );
  });

  test('is kept in its own month, even an empty one before the first lock or a leaver’s', async () => {
    const { facility, owner, statement } = await september();
    const ben = await facility.instructor({ lastDay: '2026-06-30' });
    await owner.post(`${statement('2026-07', ben)}/advances`, { amount: 500, paidOn: '2026-07-01' });
    await lock(facility, SEPTEMBER);
    expect(await owner.get(statement('2026-07', ben))).toMatchObject({ state: 'locked', advanced: 500 });
    expect(await owner.get(statement(OCTOBER, ben))).toMatchObject({ advanceIn: 500 });
  });

  test('needs an open month and a likely day, and can be removed until the lock', async () => {
    const { facility, owner, ana, statement } = await september();
    const url = `${statement()}/advances`;
    const advance = { amount: 1, paidOn: '2026-09-15' };
    for (const wrong of [{ amount: 0 }, { amount: -1 }, { paidOn: '2026-10-06' }, { paidOn: '2025-09-15' }]) {
      const { body } = await owner.try.post(url, { ...advance, ...wrong });
      expect(body.field).toBe(Object.keys(wrong)[0]);
    }
    expect((await ana.try.post(url, advance)).status).toBe(403);
    await owner.delete(`${url}/${(await owner.post(url, advance)).id}`);
    const { id } = await owner.post(url, advance);
    await lock(facility, SEPTEMBER);
    expect((await owner.try.post(url, advance)).body.code).toBe('monthLocked');
    expect((await owner.try.delete(`${url}/${id}`)).body.code).toBe('monthLocked');
    expect((await owner.try.delete(`${statement(OCTOBER)}/advances/${id}`)).status).toBe(404);
    expect(await owner.get(statement())).toMatchObject({ toTransfer: 39_999 });
  });
});

test('a bank account is its instructor’s and the operators’ alone, and goes with the instructor’s account', async () => {
  const { studio, facility, owner, ana } = await september();
  const ben = await facility.instructor();
  const url = (who) => `${facility.path}/instructors/${who.id}/bank-account`;
  await ana.put(url(ana), ACCOUNT, { 'idempotency-key': 'bank-account' });
  expect((await owner.get(url(ana))).account).toEqual({
    ...ACCOUNT,
    number: '010123456789',
    changedOn: '2026-10-05',
  });
  expect((await ben.try.get(url(ana))).status).toBe(403);
  expect((await ben.try.put(url(ana), ACCOUNT)).status).toBe(403);
  expect((await ben.try.delete(url(ana))).status).toBe(403);
  expect((await owner.try.put(url(ana), { ...ACCOUNT, number: '=1+1' })).body.field).toBe('number');

  await owner.put(url(ben), { ...ACCOUNT, number: 'de89 3704 0044 0532 0130 00' });
  expect((await ben.get(url(ben))).account.number).toBe('DE89370400440532013000');
  await owner.delete(`${facility.path}/instructors/${ben.id}`);
  await lock(facility, SEPTEMBER);
  await ana.delete('/me');
  for (const table of ['bankAccounts', 'repeats', 'lockedStatements', 'lockedMonths']) {
    expect(JSON.stringify(await studio.db.selectFrom(table).selectAll().execute())).not.toContain(
      ACCOUNT.holder,
    );
  }
});

test('a bank account stays when its instructor changes their number', async () => {
  const { studio, facility, owner, ana } = await september();
  const url = `${facility.path}/instructors/${ana.id}/bank-account`;
  await ana.put(url, ACCOUNT);
  await studio.nobody.post('/auth/otp/request', { contact: '+821055556666' });
  await ana.put('/me/contact', { contact: '+821055556666', code: '000000' });
  expect((await owner.get(url)).account).toMatchObject({ holder: ACCOUNT.holder });
});

test('the bank’s file has what is still to transfer, and leaves out whoever is paid', async () => {
  const { facility, owner, ana, month, statement } = await september();
  const ben = await facility.instructor({ name: 'Ben' });
  await facility.instructor({ name: 'Idle' });
  await owner.post(`${statement(SEPTEMBER, ben)}/adjustments`, { amount: 700, reason: 'Taxi' });
  await owner.post(`${statement()}/advances`, { amount: 15_000, paidOn: '2026-09-15' });
  await owner.put(`${facility.path}/instructors/${ana.id}/bank-account`, ACCOUNT);
  const url = `${month()}/transfers/export`;
  expect((await owner.try.get(url)).body.code).toBe('monthNotLocked');
  await lock(facility, SEPTEMBER);
  expect((await ana.try.get(url)).status).toBe(403);
  expect(recordsOf((await readWorkbook(await owner.get(url))).Transfers)).toMatchObject([
    { Bank: '신한은행', Account: '010123456789', Holder: '이아나', Amount: 25_000, Instructor: 'Ana Lee' },
    { Account: undefined, Amount: 700, Instructor: 'Ben' },
  ]);
  await owner.put(`${statement(SEPTEMBER, ben)}/paid`, { paidOn: '2026-10-05' });
  expect(String(await owner.get(`${url}?format=csv`))).toMatch(
    /Month\r\n신한은행,010123456789,이아나,25000,Ana Lee,KRW,2026-09\r\n$/,
  );
});

test('the year’s summary adds up its locked months, tax by tax', async () => {
  const { studio, facility, owner, ana, month, statement } = await september();
  const withhold = (withholding) =>
    owner.put(`${facility.path}/instructors/${ana.id}/pay/withholding`, { withholding });
  const bonus = (each) => owner.post(`${statement(each)}/adjustments`, { amount: 100_000, reason: 'Bonus' });
  expect(await owner.get(`${month()}/year`)).toMatchObject({ through: null, instructors: [] });
  await withhold({ kind: 'percent', pct: 10 });
  await lock(facility, SEPTEMBER);
  await withhold({ kind: 'koreanFreelancer' });
  studio.clock.set('2027-02-05T00:00:00Z');
  for (const each of [OCTOBER, '2026-11', '2027-01']) await bonus(each);
  await lock(facility, OCTOBER);
  expect(await owner.get(`${month('2026-01')}/year`)).toMatchObject({
    through: OCTOBER,
    total: { gross: 140_000 },
  });
  for (const each of ['2026-11', '2027-01']) await lock(facility, each);

  const sheets = await readWorkbook(await owner.get(`${month()}/year/export`));
  expect(sheets.Year).toEqual([
    ['Instructor', 'Gross', 'Withholding', 'Income tax', 'Local income tax', 'Payable'],
    ['Ana Lee', 240_000, 4_000, 6_000, 600, 229_400],
  ]);
  expect(readCsv(await owner.get(`${month()}/year/export?format=csv`))).toMatchObject([
    { Month: SEPTEMBER, Withholding: 4_000, 'Income tax': '' },
    { Month: OCTOBER, Withholding: '', 'Income tax': 3_000, Payable: 96_700 },
    { Month: '2026-11' },
  ]);
});

test('a manager with no profile name is named as the owner named them', async () => {
  const { studio, facility, owner, month, statement } = await september();
  const contact = 'max@example.com';
  await owner.post(`${facility.path}/managers`, { name: 'Max Desk', contact });
  const manager = await studio.person({ name: '', contact });
  await manager.post(`${statement()}/adjustments`, { amount: 1, reason: 'Taxi' });
  const authorOf = async () => (await owner.get(statement())).lines.at(-1).adjustment.authorName;
  expect(await authorOf()).toBe('Max Desk');
  await lock({ ...facility, owner: manager }, SEPTEMBER);
  expect(await authorOf()).toBe('Max Desk');
  expect((await owner.get(month())).lock.byName).toBe('Max Desk');

  // As format 1 could store it.
  await studio.db
    .updateTable('lockedNames')
    .set({ name: '' })
    .where('personId', '=', manager.userId)
    .execute();
  expect(await readPdf(await owner.get(`${statement()}/export`))).toMatch(
    /2026 by a staff member.*Added by a staff member on/,
  );
});
