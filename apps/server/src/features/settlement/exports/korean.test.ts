import { expect, test } from 'vitest';
import { studioForTest } from '../../../testing/forTest';
import { lock, monthPath, statementPath } from '../testing/months';
import { readCsv, readPdf, readWorkbook, readZip } from './testing/readers';

const at = (day) => Date.parse(`${day}T03:00:00Z`);

/** In August 김민지 teaches, leads a team, gets back pay for July and an advance. Every name is Korean. */
async function lockedAugust() {
  const studio = await studioForTest({ now: at('2026-08-20') });
  const facility = await studio.facility({ name: '한강 요가' });
  const { owner, path } = facility;
  await owner.patch('/me', { name: '이대표' });
  const minji = await facility.instructor({ name: '김민지', withholdingKind: 'koreanFreelancer' });
  const joon = await facility.instructor({ name: '최준' });
  const yoga = await facility.classType({ name: '아침 요가' });
  const edit = (body) => owner.post(`${path}/instructors/${minji.id}/pay/edits`, body);
  const startsOn = '2026-07-01';
  const { id, ...perClass } = await facility.payRule(minji, {
    kind: 'perGroupClass',
    amount: 20_000,
    startsOn,
  });
  await facility.payRule(minji, { kind: 'base', amount: 1_000_000, startsOn });
  await facility.payRule(minji, { kind: 'salesPct', pct: 10, startsOn });
  await edit({ type: 'add', rules: [{ kind: 'salesPct', pct: 2, salesOf: [joon.id], startsOn }] });

  const passType = await facility.passType([yoga], { name: '그룹 10회' });
  const sell = async (name, sale) => facility.pass(await facility.member({ name }), passType, { sale });
  const pass = await sell('박서준', { instructorId: minji.id });
  await sell('정하늘', { instructorId: joon.id });
  const july = await sell('한지우', { instructorId: minji.id, paidAt: at('2026-07-10') });
  const teach = (day) => facility.session(yoga, { day, instructorId: minji.id });
  await teach('2026-07-14');
  await facility.booking(pass, await teach('2026-08-11'), { status: 'attended' });
  await lock(facility, '2026-07');

  await edit({ type: 'change', ruleIds: [id], rules: [{ ...perClass, amount: 25_000 }], backPay: true });
  await owner.post(`${path}/memberships/${july.id}/refunds`, {
    amount: 50_000,
    endsPass: true,
    idempotencyKey: crypto.randomUUID(),
  });
  const [month, statement] = [monthPath(facility, '2026-08'), statementPath(facility, '2026-08', minji)];
  await owner.post(`${statement}/advances`, { amount: 300_000, paidOn: '2026-08-15' });
  await owner.post(`${month}/expenses`, { label: '임대료', amount: 900_000 });
  studio.clock.set(at('2026-09-02'));
  await lock(facility, '2026-08');

  return async (language) => {
    await owner.patch(`${path}/setup`, { language });
    const tables = [];
    for (const file of [month, `${month}/transfers`, `${month}/year`]) {
      tables.push(...Object.entries(await readWorkbook(await owner.get(`${file}/export?format=xlsx`))));
      tables.push(readCsv(await owner.get(`${file}/export?format=csv`)).map(Object.entries));
    }
    const bytes = await owner.get(`${statement}/export?format=pdf`);
    return { cells: tables.flat(Infinity), pdf: await readPdf(bytes) };
  };
}

const figuresIn = (cells) => cells.map((cell) => (typeof cell === 'string' ? 'text' : cell));
const amountsIn = (text) => text.match(/−?₩[\d,]*\d/g).sort();

test('a month’s files in Korean have the English ones’ figures, and no English', async () => {
  const filesIn = await lockedAugust();
  const [english, korean] = [await filesIn('en'), await filesIn('ko')];
  expect(figuresIn(korean.cells)).toEqual(figuresIn(english.cells));
  expect(korean.cells).toEqual(expect.arrayContaining(['요약', '실지급액', 25_000, 300_000]));
  expect(amountsIn(korean.pdf)).toEqual(amountsIn(english.pdf.replaceAll('down to ₩10', '')));
  for (const part of [
    '2026년 8월 급여 정산서',
    '팀(최준) 순매출의 2%',
    '2026년 7월 소급분',
    '2026년 8월 15일 지급',
  ])
    expect(korean.pdf).toContain(part);
  const texts = [korean.pdf, ...korean.cells.filter((cell) => typeof cell === 'string')];
  expect(
    texts
      .join(' ')
      .replaceAll('KRW', '')
      .match(/[a-z]+/gi),
  ).toBeNull();
});

test('a PDF breaks Korean lines between words', async () => {
  const studio = await studioForTest({ now: at('2026-08-20') });
  const facility = await studio.facility();
  const minji = await facility.instructor();
  const statement = statementPath(facility, '2026-07', minji);
  const reason = Array(12).fill('기구필라테스 워크숍수당').join(' ');
  await facility.owner.post(`${statement}/adjustments`, { amount: 50_000, reason });
  await lock(facility, '2026-07');
  // The reader puts a space where a line ends.
  expect(await readPdf(await facility.owner.get(`${statement}/export`))).toContain(reason);
});

test('a Korean facility’s files have Korean names', async () => {
  const studio = await studioForTest({ now: at('2026-08-20') });
  const facility = await studio.facility();
  const { owner, path } = facility;
  const minji = await facility.instructor({ name: '김민지' });
  await facility.payRule(minji, { kind: 'base', amount: 1000, startsOn: '2026-07-01' });
  await lock(facility, '2026-07');
  await owner.patch(`${path}/setup`, { language: 'ko' });
  const month = monthPath(facility, '2026-07');
  for (const [file, name] of [
    [`${month}/export?format=csv`, '정산-2026-07.csv'],
    [`${month}/export?format=zip`, '전체-정산서-2026-07.zip'],
    [`${statementPath(facility, '2026-07', minji)}/export`, '정산서-2026-07-김민지.pdf'],
    [`${month}/transfers/export?format=csv`, '이체-목록-2026-07.csv'],
    [`${month}/year/export?format=csv`, '연간-급여-2026.csv'],
    [`${path}/exports/passes?format=csv`, '수강권-2026-08-20.csv'],
    [`${path}/import-template?format=csv`, '회원-양식.csv'],
  ]) {
    const { headers } = await owner.try.get(file);
    expect(decodeURIComponent(headers['content-disposition'])).toContain(`''${name}`);
  }
  const zipped = await readZip(await owner.get(`${month}/export?format=zip`));
  expect(Object.keys(zipped)).toEqual(['정산서-2026-07-김민지.pdf']);
});
