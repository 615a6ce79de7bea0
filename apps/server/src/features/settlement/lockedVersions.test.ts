// Format 1 stored the API's own answers, so its rows are the figures that it showed.
import { sum } from '@facility/domain/money';
import { ruleLines } from '@facility/domain/settlement/ruleLines';
import { expect, test } from 'vitest';
import { getFacility } from '../../records/facilities/facility';
import { lockedWorkload } from '../../records/pay/locked/workload';
import { OPERATOR } from '../../sample/people';
import { restoredStudio, storedBackup } from '../../testing/storedFormat';
import { readCsv, readPdf, readWorkbook, recordsOf } from './exports/testing/readers';
import { lock, monthPath, statementPath, wholeMonth } from './testing/months';
import { september, SEPTEMBER } from './testing/september';

/** Names were stored as nulls, to be filled in on reading. */
const parse = (json) =>
  JSON.parse(json, (key, value) => (['memberName', 'authorName'].includes(key) ? undefined : value));

async function format1() {
  const studio = await restoredStudio(storedBackup(), { now: '2027-01-06T10:33:00Z' });
  const owner = await studio.person(OPERATOR);
  const [{ facilityId }] = (await owner.get('/me')).workplaces;
  const rows = (table) =>
    studio.db.selectFrom(table).selectAll().where('facilityId', '=', facilityId).execute();
  const months = await rows('lockedMonths');
  expect(months.length).toBeGreaterThan(0);
  return { studio, facilityId, rows, months, place: { owner, path: `/facilities/${facilityId}` } };
}

test('a month locked in format 1 reads and exports with the figures that it stored', async () => {
  const { rows, months, place } = await format1();
  const [statements, lists] = [await rows('lockedStatements'), await rows('lockedLists')];
  for (const { month, summary, version } of months) {
    expect(version).toBe(1);
    const stored = (name) =>
      lists.filter((row) => row.month === month && row.list === name).flatMap(({ items }) => parse(items));
    const { totals, instructors, expenses } = parse(summary);
    const read = await wholeMonth(place, month);
    expect(read).toMatchObject({ overview: { ...totals, instructors }, expenses });
    expect(read.payments).toMatchObject(
      ['earlierRefunds', 'refunds', 'sales'].flatMap((group) => stored(`income ${group}`)),
    );
    for (const { memberName } of read.payments) expect(memberName).toBeTruthy();

    for (const statement of read.statements) {
      const { instructorId: id, lines, facts } = statement;
      const { body } = statements.find((row) => row.month === month && row.instructorId === id);
      expect(statement).toMatchObject(parse(body));
      for (const line of lines) expect(facts[line.id]).toMatchObject(stored(`facts ${id} ${line.id}`));
      expect(statement.credited).toMatchObject(stored(`net sales ${id}`));
      expect(statement.changes.map(({ summary }) => summary)).toEqual(
        stored(`changes ${id}`).map(({ summary }) => summary),
      );
      const pdf = await readPdf(await place.owner.get(`${statementPath(place, month, { id })}/export`));
      for (const { amount } of [...lines, { amount: statement.payable }]) {
        expect(pdf).toContain(`₩${Math.abs(amount).toLocaleString('en')}`);
      }
    }

    const file = (format) => place.owner.get(`${monthPath(place, month)}/export?format=${format}`);
    expect(readCsv(await file('csv'))).toMatchObject(
      instructors.map((row) => ({ Total: row.total, Gross: row.gross, Payable: row.payable })),
    );
    const sheets = await readWorkbook(await file('xlsx'));
    expect(sum(recordsOf(sheets.Payments).map((row) => row.Amount))).toBe(totals.income);
    expect(sum(recordsOf(sheets.Lines).map((row) => row.Amount))).toBe(totals.instructorPay);
  }
});

test('its rules come to the same amounts on the facts that back pay starts from, as a new month’s do', async () => {
  const { studio, facilityId, months, place } = await format1();
  await lock(place, '2026-12');
  const facility = await getFacility(studio.db, facilityId);
  const amounts = (lines) => lines.filter(({ type }) => type === 'rule').map(({ amount }) => amount);
  for (const month of [...months.map((row) => row.month), '2026-12']) {
    for (const { instructorId, lines, netSales } of (await wholeMonth(place, month)).statements) {
      const work = await lockedWorkload(studio.db, facility, month, instructorId);
      expect(amounts(ruleLines(work))).toEqual(amounts(lines));
      expect(work.netSales).toBe(netSales);
    }
  }
});

test('a new month keeps the visits that no rule looked at', async () => {
  const { studio, facility, ana, mina } = await september();
  await lock(facility, SEPTEMBER);
  await studio.db.deleteFrom('bookings').execute();
  const work = await lockedWorkload(studio.db, await getFacility(studio.db, facility.id), SEPTEMBER, ana.id);
  expect(work).toMatchObject({
    held: [{ attended: { count: 1, value: 20_000, memberIds: [mina.id] } }],
    sales: [{ amount: 200_000, credits: [{ instructorId: ana.id, pct: 100 }] }],
  });
});
