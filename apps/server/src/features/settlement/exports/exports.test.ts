import { formatMoney, sum } from '@facility/domain/money';
import JSZip from 'jszip';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { studioForTest } from '../../../testing/forTest';
import { lock, monthPath, statementPath } from '../testing/months';
import { text } from '../../../files/columns';
import { listSheet } from '../../../files/sheets';
import { readCsv, readPdf, readWorkbook, readZip, recordsOf } from './testing/readers';
import { writeSheets } from './writeInThread';

const MONTH = '2026-08';
const at = (day) => Date.parse(`${day}T03:00:00Z`);

/** August, locked: 김민지 teaches and sells; "=1+1" only loses the commission on a sale of July. */
async function lockedAugust(currency = 'KRW') {
  const studio = await studioForTest({ now: at('2026-08-20') });
  const facility = await studio.facility({ name: '한강 요가', currency });
  const { owner, path } = facility;
  const minji = await facility.instructor({
    name: '김민지',
    ...(currency === 'KRW' && { withholdingKind: 'koreanFreelancer' }),
  });
  const formula = await facility.instructor({ name: '=1+1' });
  await facility.payRule(minji, { kind: 'base', amount: 1_000_001 });
  await facility.payRule(minji, { kind: 'perGroupClass', amount: 20_000 });
  await facility.payRule(minji, { kind: 'salesPct', pct: 10 });
  await facility.payRule(formula, { kind: 'salesPct', pct: 10, startsOn: '2026-07-01' });

  const yoga = await facility.classType({ name: '아침 요가' });
  const passType = await facility.passType([yoga]);
  const member = await facility.member({ name: '박서준' });
  const other = await facility.member({ name: '@SUM(A1)' });
  const pass = await facility.pass(member, passType, { sale: { instructorId: minji.id } });
  const july = await facility.pass(other, passType, {
    sale: { instructorId: formula.id, paidAt: at('2026-07-10') },
  });
  for (let day = 10; day < 22; day += 1) {
    const session = await facility.session(yoga, { day: `${MONTH}-${day}`, instructorId: minji.id });
    if (day === 10) await facility.booking(pass, session, { status: 'attended' });
  }
  await facility.session(yoga, { day: '2026-08-25', instructorId: minji.id, cancelledAt: 1 });
  await facility.session(yoga, { day: '2026-08-26' });
  await lock(facility, '2026-07');
  await owner.post(`${path}/memberships/${july.id}/refunds`, {
    amount: 150_050,
    endsPass: true,
    idempotencyKey: crypto.randomUUID(),
  });
  await owner.post(`${monthPath(facility, MONTH)}/expenses`, { label: '+임대료', amount: 900_000 });
  await owner.post(`${statementPath(facility, MONTH, minji)}/adjustments`, {
    amount: -30_000,
    reason: 'Paid twice in July',
    correctsMonth: '2026-07',
  });
  studio.clock.set(at('2026-09-02'));
  const overview = await lock(facility, MONTH);
  const monthFile = (format) => `${monthPath(facility, MONTH)}/export?format=${format}`;
  const ownFile = (who, format) => `${statementPath(facility, MONTH, who)}/export?format=${format}`;
  return { studio, facility, owner, minji, formula, member, yoga, overview, monthFile, ownFile };
}

describe('the workbook', () => {
  it('has the figures of the API, as numbers', async () => {
    const { facility, owner, overview, monthFile } = await lockedAugust();
    const sheets = await readWorkbook(await owner.get(monthFile('xlsx')));
    expect(Object.keys(sheets)).toEqual(['Summary', 'Lines', 'Classes', 'Payments', 'Expenses']);
    expect(sheets.Summary).toEqual(
      expect.arrayContaining([
        ['한강 요가: August 2026'],
        ['Income', overview.income],
        ['Expenses', overview.expenses],
        ['Result', overview.result],
        ['김민지', 1_230_001, 0, 1_230_001, 36_900, 3_690, 1_189_411, 0, 0, 1_189_411],
        ['=1+1', -15_005, 0, 0, undefined, undefined, 0, -15_005, 0, 0],
      ]),
    );
    for (const { instructorId, instructorName } of overview.instructors) {
      const { lines } = await owner.get(statementPath(facility, MONTH, { id: instructorId }));
      const rows = recordsOf(sheets.Lines).filter((row) => row.Instructor === instructorName);
      expect(rows.map((row) => row.Amount)).toEqual(lines.map((line) => line.amount));
    }
    expect(sum(recordsOf(sheets.Payments).map((row) => row.Amount))).toBe(overview.income);
    expect(recordsOf(sheets.Payments)[1]).toMatchObject({
      Day: new Date('2026-08-20'),
      Payment: 'Refund, sold in July 2026',
      Member: '@SUM(A1)',
      Amount: -150_050,
      'Credited to': '=1+1',
    });
    expect(recordsOf(sheets.Classes).map((row) => row.Pay)).toEqual([
      ...Array(12).fill('Counted'),
      'Cancelled',
      'No pay rule counts it',
    ]);
    expect(sheets.Expenses[1]).toEqual(['+임대료', 900_000]);
  });
});

describe('the CSV', () => {
  it('opens as UTF-8, with names as text and amounts as numbers', async () => {
    const { owner, monthFile } = await lockedAugust();
    const bytes = await owner.get(monthFile('csv'));
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(readCsv(bytes)).toMatchObject([
      { Instructor: "'=1+1", Total: -15_005, Gross: 0, Payable: 0, 'Carried out': -15_005 },
      { Instructor: '김민지', Total: 1_230_001, 'Income tax': 36_900, Payable: 1_189_411, Currency: 'KRW' },
    ]);
  });

  it('has a column only for a tax that somebody pays, and every amount’s decimals', async () => {
    const won = await lockedAugust();
    const [header, untaxed] = String(await won.owner.get(won.monthFile('csv'))).split('\r\n');
    expect(header).toContain('Gross,Income tax,Local income tax,Payable');
    expect(untaxed).toContain('-15005,0,0,,,0,-15005');
    const dollars = await lockedAugust('USD');
    expect(String(await dollars.owner.get(dollars.monthFile('csv')))).toMatch(
      /Gross,Payable.*-150\.05,0\.00,0\.00,0\.00,-150\.05/s,
    );
  });

  it('gives dollars, not cents, as the workbook does', async () => {
    const { owner, monthFile } = await lockedAugust('USD');
    expect(readCsv(await owner.get(monthFile('csv'))).map((row) => row.Total)).toEqual([-150.05, 12_300.01]);
    const { Summary } = await readWorkbook(await owner.get(monthFile('xlsx')));
    expect(Summary.slice(-2).map((row) => row[1])).toEqual([-150.05, 12_300.01]);
  });
});

describe('the PDF', () => {
  it('shows every line with its working, the payout, the classes and the sales', async () => {
    const { facility, minji, formula, ownFile } = await lockedAugust();
    const answer = await minji.try.get(ownFile(minji, 'pdf'));
    expect(decodeURIComponent(answer.headers['content-disposition'])).toContain(
      'statement-2026-08-김민지.pdf',
    );
    const text = await readPdf(answer.body);
    const statement = await minji.get(statementPath(facility, MONTH, minji));
    for (const { amount } of statement.lines) expect(text).toContain(formatMoney(amount, 'KRW'));
    expect(text).toContain('한강 요가 김민지 Pay statement for August 2026 Payable ₩1,189,411');
    expect(text).toContain('12 group classes × ₩20,000 ₩20,000 for each group class ₩240,000');
    expect(text).toContain('Income tax 3% of ₩1,230,001, rounded down to ₩10 −₩36,900');
    expect(text).toContain('Aug 25, 2026 10:00–11:00 아침 요가 60 0 0 Cancelled');
    expect(text).toContain('Sale 박서준 10 sessions ₩200,000');
    expect(await readPdf(await formula.get(ownFile(formula, 'pdf')))).toContain(
      '@SUM(A1)’s 10 sessions, sold in July 2026, refunded on Aug 20, 2026 −₩15,005',
    );
  });

  it('prints Han, kana, Thai and Arabic names, and marks what it cannot print', async () => {
    const studio = await studioForTest({ now: at('2026-09-02') });
    const facility = await studio.facility({ name: '漢江 요가' });
    const statementOf = async (who) =>
      readPdf(await facility.owner.get(`${statementPath(facility, MONTH, who)}/export?format=pdf`));
    const names = [
      '김민지 (金敏智)',
      '张伟',
      '髙橋さくら',
      'สมชาย ใจดี',
      'محمد سالم',
      'Nguyễn Thị'.normalize('NFD'),
    ];
    const printable = [];
    for (const name of names) printable.push(await facility.instructor({ name }));
    const unprintable = await facility.instructor({ name: 'Priya राम 🧘' });
    await lock(facility, MONTH);
    for (const [index, instructor] of printable.entries()) {
      const text = await statementOf(instructor);
      expect(text).toContain(`漢江 요가 ${names[index].normalize()} Pay statement`);
      expect(text).not.toContain('□');
    }
    expect(await statementOf(unprintable)).toMatch(/Priya □□□ □ Pay statement.*□ marks a character/);
  });

  it('prints a name as it was typed, and the largest amount unbroken', async () => {
    const studio = await studioForTest({ now: at('2026-09-02') });
    // A reader gives one text for one shape, so each pair reads back only if its two halves are drawn differently.
    const facility = await studio.facility({ name: '4x4 4×4 A->B A→B' });
    const instructor = await facility.instructor();
    const adjustment = { amount: -1_000_000_000_000, reason: 'Test' };
    await facility.owner.post(`${statementPath(facility, MONTH, instructor)}/adjustments`, adjustment);
    await lock(facility, MONTH);
    const file = await facility.owner.get(`${statementPath(facility, MONTH, instructor)}/export?format=pdf`);
    expect(await readPdf(file)).toMatch(/4x4 4×4 A->B A→B.* Total −₩1,000,000,000,000 /);
  });
});

describe('the ZIP of statements', () => {
  /** August, locked, with a base pay of 1,000 for the first name, 2,000 for the second and so on. */
  async function lockedTeam(names: string[]) {
    const studio = await studioForTest({ now: at('2026-09-02') });
    const facility = await studio.facility();
    for (const [index, name] of names.entries()) {
      const terms = { kind: 'base', amount: 1000 * (index + 1), startsOn: `${MONTH}-01` };
      await facility.payRule(await facility.instructor({ name }), terms);
    }
    await lock(facility, MONTH);
    return { studio, facility, url: `${monthPath(facility, MONTH)}/export?format=zip` };
  }

  it('holds the PDF that each instructor downloads', async () => {
    const { owner, minji, formula, monthFile, ownFile } = await lockedAugust();
    const { headers, body } = await owner.try.get(monthFile('zip'));
    expect(headers['content-type']).toBe('application/zip');
    expect(headers['content-disposition']).toContain('statements-2026-08.zip');
    expect(await readZip(body)).toEqual({
      'statement-2026-08-김민지.pdf': await minji.get(ownFile(minji, 'pdf')),
      'statement-2026-08-1-1.pdf': await formula.get(ownFile(formula, 'pdf')),
    });
    const { files } = await JSZip.loadAsync(body);
    expect(files['statement-2026-08-김민지.pdf'].unixPermissions).toBe(0o100644);
  });

  it('gives namesakes a file each, and no name a folder', async () => {
    const { facility, url } = await lockedTeam(['Jo Kim', 'Jo Kim', 'JO KIM', 'Jo Kim 2', '../🧘']);
    const files = await readZip(await facility.owner.get(url));
    const names = Object.keys(files).map((name) => name.toLowerCase());
    expect(new Set(names).size).toBe(5);
    for (const name of names) expect(name).toMatch(/^statement-2026-08[a-z\d-]*\.pdf$/);
    const texts = await Promise.all(Object.values(files).map(readPdf));
    expect(texts.map((text) => /Payable ₩(\d),000/.exec(text)[1]).sort()).toEqual(['1', '2', '3', '4', '5']);
  });

  it('starts to arrive, and lets another export through, before it is all written', async () => {
    const { studio, facility, url } = await lockedTeam([...'ABCDEFGH']);
    const { owner } = facility;
    const [{ instructorId }] = (await owner.get(monthPath(facility, MONTH))).instructors;
    const headers = { authorization: `Bearer ${owner.token}` };
    const started = await studio.app.inject({ url, headers, payloadAsStream: true });
    const whole = buffer(started.stream());
    const single = owner.get(`${statementPath(facility, MONTH, { id: instructorId })}/export`);
    expect(await Promise.race([whole.then(() => 'all'), single.then(() => 'one')])).toBe('one');
    expect(Object.keys(await readZip(await whole))).toHaveLength(8);
  });

  it('is not written for a HEAD request', async () => {
    const { studio, facility, url } = await lockedTeam(['Jo Kim']);
    const headers = { authorization: `Bearer ${facility.owner.token}` };
    expect((await studio.app.inject({ method: 'HEAD', url, headers })).statusCode).toBe(404);
  });

  it('is empty, and still opens, for a month with nobody to pay', async () => {
    const { facility, url } = await lockedTeam([]);
    expect(await readZip(await facility.owner.get(url))).toEqual({});
  });
});

describe('every export', () => {
  it('leaves out of a workbook the characters that XML cannot hold', async () => {
    const sheet = listSheet('Names', [text('Name', 20, (name) => name)], [['Kim\uFFFF\u0007 <Minji>']]);
    const bytes = await writeSheets([sheet], 'KRW', '2026-09-02');
    expect(await readWorkbook(bytes)).toEqual({ Names: [['Name'], ['Kim <Minji>']] });
  });

  it('stays the same after renames, a new rate, a refund and the payout', async () => {
    const { studio, facility, owner, minji, member, yoga, monthFile, ownFile } = await lockedAugust();
    const files = async () => [
      (await owner.get(monthFile('xlsx'))).toString('base64'),
      (await owner.get(ownFile(minji, 'xlsx'))).toString('base64'),
      (await owner.get(monthFile('csv'))).toString(),
      (await owner.get(ownFile(minji, 'pdf'))).toString('base64'),
      (await owner.get(monthFile('zip'))).toString('base64'),
    ];
    const before = await files();
    const { files: inside } = await JSZip.loadAsync(before[0], { base64: true });
    expect(inside['xl/workbook.xml'].date).toEqual(new Date('2026-09-02T12:00:00Z'));
    const { path } = facility;
    studio.clock.set(at('2026-09-10'));
    await owner.patch(`${path}/setup`, { name: 'Renamed' });
    await owner.patch(`${path}/class-types/${yoga.id}`, { name: 'Renamed' });
    await owner.patch(`${path}/instructors/${minji.id}`, { name: 'Renamed' });
    await owner.patch(`${path}/members/${member.id}`, { name: 'Renamed' });
    await owner.put(`${path}/instructors/${minji.id}/pay/withholding`, {
      withholding: { kind: 'percent', pct: 20 },
    });
    const [pass] = (await owner.get(`${path}/members/${member.id}`)).memberships;
    await owner.post(`${path}/memberships/${pass.id}/refunds`, {
      amount: 1000,
      endsPass: false,
      idempotencyKey: crypto.randomUUID(),
    });
    await owner.put(`${statementPath(facility, MONTH, minji)}/paid`, { paidOn: '2026-09-10' });
    expect(await files()).toEqual(before);
  });

  it('gives an instructor their own, with nothing of the facility or of a colleague', async () => {
    const { minji, formula, monthFile, ownFile } = await lockedAugust();
    for (const url of [
      monthFile('xlsx'),
      monthFile('csv'),
      monthFile('zip'),
      ownFile(formula, 'pdf'),
      ownFile(formula, 'csv'),
    ]) {
      expect((await minji.try.get(url)).status).toBe(403);
    }
    const sheets = await readWorkbook(await minji.get(ownFile(minji, 'xlsx')));
    expect(Object.keys(sheets)).toEqual(['Summary', 'Lines', 'Classes', 'Payments']);
    expect(JSON.stringify(sheets)).not.toMatch(/=1\+1|@SUM|Result|임대료/);
    expect(sheets.Classes).toHaveLength(1 + 13);
    expect(readCsv(await minji.get(ownFile(minji, 'csv')))).toMatchObject([{ Payable: 1_189_411 }]);
  });

  it('is refused for a draft', async () => {
    const { facility, owner, minji } = await lockedAugust();
    const month = `${monthPath(facility, '2026-09')}/export`;
    for (const url of [month, `${month}?format=zip`, `${statementPath(facility, '2026-09', minji)}/export`]) {
      expect((await owner.try.get(url)).body.code).toBe('monthNotLocked');
    }
  });
});
