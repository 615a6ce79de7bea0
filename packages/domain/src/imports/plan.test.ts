import { expect, test } from 'vitest';
import { codeOf, ENGLISH } from '../words';
import { offsetTableOf } from '../zones';
import { FIELDS } from './fields';
import { matchColumns } from './headings';
import { Interview } from './interview';
import { planImport } from './plan';

const PLACE = {
  today: '2027-03-01',
  offsets: offsetTableOf('Asia/Seoul'),
  currency: 'KRW',
  country: 'KR',
  passTypes: [],
  classTypes: [],
};

function plan(rows, { answers = {}, ...place } = {}) {
  const interview = new Interview(answers);
  const cells = rows.map((row) => (typeof row === 'string' ? row.split('|') : row));
  const { findings, ...layout } = planImport([{ name: '', rows: cells }], { ...PLACE, ...place }, interview);
  // As each was when it was handed on.
  const found = Array.from(findings, (finding) => structuredClone(finding));
  const all = (kind) => found.flatMap((finding) => finding[kind] ?? []);
  const people = all('person').sort((a, b) => a.rows[0] - b.rows[0]);
  const read = { ...layout, ...found.at(-1), rows: all('row'), people };
  const open = interview.questions.filter(({ answer }) => answer === null).map(({ id }) => id);
  const outcomes = read.rows.map(({ outcome, problems }) =>
    problems[0] ? codeOf(problems[0].reason) : outcome,
  );
  return { ...read, open, outcomes, passes: read.people.flatMap(({ passes }) => passes) };
}

const USUAL = {
  Name: 'Ana',
  Pass: 'Ten',
  Start: '2027-01-05',
  End: '2027-06-30',
  'Total sessions': '10',
  'Sessions left': '4',
  Price: '1000',
};

/** A row for each of the changes, and a column that is changed to null is left out. */
function withCells(changes, options) {
  const rows = [changes].flat().map((change, index) => ({ ...USUAL, Name: `Ana ${index}`, ...change }));
  const headings = Object.keys(rows[0]).filter((heading) => rows[0][heading] !== null);
  return plan([headings, ...rows.map((row) => headings.map((heading) => row[heading] ?? ''))], options);
}

test('each heading of our own files is matched to its field', () => {
  expect(matchColumns(FIELDS.map((field) => ENGLISH.imports.fields[field]))).toEqual(FIELDS);
});

test.each([
  ...[
    '2027.2.24',
    '2027. 2. 24.',
    '24.02.2027',
    '2/24/2027',
    'Feb 24, 2027',
    '24-Feb-27',
    '2027년 2월 24일',
    '27년 2월 24일',
  ],
  ...[
    '20270224',
    '2027-02-24 00:00:00',
    '2/24/2027 12:00 AM',
    '2027-02-24 (수)',
    '2027-02-23T15:00:00Z',
    '2027-02-23 15:00:00 UTC',
    '2027-02-23 10:00:00 -0500',
    '2/24/27',
    '46442',
  ],
  ...[46442, { day: '2027-02-24' }],
])('%j is 24 February 2027', (Start) => {
  expect(withCells({ Start }).passes).toMatchObject([{ startsOn: '2027-02-24' }]);
});

test('the order of day and month is taken from any date that settles it, and is otherwise asked', () => {
  const startOf = (...given) => withCells(...given).passes[0].startsOn;
  expect(startOf({ Start: '1/2/2027', End: '6/30/2027' })).toBe('2027-01-02');
  expect(startOf({ Start: '1/2/2027', End: '30/6/2027' })).toBe('2027-02-01');
  expect(startOf({ Start: '27.02.01', End: '2027.6.30' })).toBe('2027-02-01');
  const unsettled = { Start: '1/2/2027', End: '6/7/2027' };
  expect(withCells(unsettled)).toMatchObject({ open: ['dateOrder'], outcomes: ['waiting'] });
  expect(startOf(unsettled, { answers: { dateOrder: 'monthFirst' } })).toBe('2027-01-02');
  expect(withCells({ Start: '15.01.27', End: '14.07.27' }).open).toEqual(['shortDateOrder']);

  const mixed = [{ End: '30/6/2027' }, { End: '6/30/2027' }];
  expect(withCells(mixed).open).toEqual(['dateOrder']);
  expect(withCells(mixed, { answers: { dateOrder: 'dayFirst' } }).outcomes).toEqual([
    'read',
    'dateInOtherOrder',
  ]);
});

test('a short year follows the long ones only to a year near theirs', () => {
  expect(withCells({ Start: '2027-01-05', End: '15-06-27' }).open).toEqual(['shortDateOrder']);
  expect(withCells({ Start: '2027-01-05', End: '27-06-15' }).passes).toMatchObject([
    { endsOn: '2027-06-15' },
  ]);
});

test('dates that a spreadsheet may have read the wrong way round are asked about', () => {
  const halfRead = { Start: { day: '2027-03-02' }, End: '25/6/2027' };
  const startOf = (cellDateOrder) => withCells(halfRead, { answers: { cellDateOrder } }).passes[0].startsOn;
  expect(withCells(halfRead).open).toEqual(['cellDateOrder']);
  expect([startOf('dayFirst'), startOf('monthFirst')]).toEqual(['2027-02-03', '2027-03-02']);
  expect(withCells([halfRead, { Start: { day: '2027-01-13' } }]).open).toEqual([]);
});

test.each([
  ['Remaining (days)', null],
  ['잔여(일)', null],
  ['Price (per session)', null],
  ['금액(미수)', null],
  ['Phone (emergency)', null],
  ['이름(강사)', null],
  ['잔여 횟수(회)', 'remainingSessions'],
  ['Price (incl. VAT)', 'price'],
  ['Price [in €]', 'price'],
  ['금액(단위: 천원)', 'price'],
  ['Start date (DD/MM/YYYY)', 'startsOn'],
  ['이름(필수)', 'name'],
])('the heading %s is %s', (heading, field) => {
  expect(matchColumns([heading])).toEqual([field]);
});

test('a unit in the title holds for the prices', () => {
  const rows = [
    '회원 명단||||(단위: 만원)',
    '성명|이용권|시작일|종료일|금액',
    '김샘플|자유|2027.1.5|2027.5.4|90',
  ];
  expect(plan(rows).passes).toMatchObject([{ value: 900_000 }]);
});

test('an amount that its unquoted separator split is not read, though the last column is blank', () => {
  const rows = ['Name|Price|Notes', 'Ana|900|500|', 'Bo|900|000', 'Cy|900|Locker 1|'];
  expect(plan(rows).outcomes).toEqual(['tooManyCells', 'tooManyCells', 'read']);
});

test.each(['Total paid', 'January total', '그룹 소계', '평균', '총 금액'])(
  'a row of “%s” is no member',
  (name) => {
    expect(plan(['Name|Price', 'Sum Totaro|5', `${name}|5`]).outcomes).toEqual(['read', 'passedOver']);
  },
);

test.each([
  [{ Price: '1,234' }, 'KRW', 1234],
  [{ Price: '1.234' }, 'KRW', 1234],
  [{ Price: '$1,234' }, 'USD', 123_400],
  [{ Price: null, '금액 (만원)': '50,000원' }, 'KRW', 50_000],
  [{ Price: null, 'Price (EUR)': '5', Currency: '€' }, 'EUR', 500],
  [{ Price: '1.150,50 €' }, 'EUR', 115_050],
  [{ Price: 1150.1 }, 'EUR', 115_010],
  [{ Price: '₩900,000' }, 'KRW', 900_000],
  [{ Price: null, '금액 (만원)': '90' }, 'KRW', 900_000],
])('%j in %s is %i', (cells, currency, value) => {
  expect(withCells(cells, { currency }).passes).toMatchObject([{ value }]);
});

test.each([
  [{ Price: 33.333 }, 'tooManyDecimals.amount'],
  [{ Price: '$180' }, 'otherCurrency'],
  [{ Currency: 'JPY' }, 'otherCurrency'],
  [{ Currency: '$' }, 'otherCurrency'],
  [{ Currency: 'Won' }, 'read'],
  [{ Price: null, 'Price (USD)': '180' }, 'otherCurrency'],
  [{ Used: '3' }, 'countsDisagree'],
  [{ 'Total sessions': 46_392 }, 'countsDisagree'],
  [{ 'Sessions left': '10.000' }, 'badNumber'],
  [{ 'Sessions left': '4.00' }, 'read'],
  [{ Pass: 'Monthly', 'Total sessions': null, 'Sessions left': '0' }, 'noSessions'],
  [{ Pass: '10 Class Pack', 'Total sessions': null, 'Sessions left': '0' }, 'leftOut'],
  [{ Status: 'Active (frozen)' }, 'waiting'],
  [{ Status: '사용중 (39일 남음)' }, 'read'],
  [{ Name: '〃' }, 'nameMissing'],
  [{ Price: '-5' }, 'negativePrice'],
  [{ 'Sessions left': '11' }, 'balanceTooLarge'],
  [{ 'Sessions left': '' }, 'balanceMissing.row'],
  [{ 'Sessions left': '', 'Total sessions': '', Pass: '10 Class Pack' }, 'balanceMissing.row'],
  [{ 'Sessions left': 'Unlimited' }, 'countsDisagree'],
  [{ End: '2026-06-30' }, 'datesReversed'],
  [{ End: '2072-06-30' }, 'passTooLong'],
  [{ End: '2027-02-30' }, 'noSuchDate'],
  [{ End: '2027-02-20', Status: 'Hold' }, 'holdHasLapsed'],
  [{ Phone: '1.04E+09' }, 'badPhone.rounded'],
  [{ Phone: '010-4000-0001(모)' }, 'badPhone'],
  [{ Name: '' }, 'nameMissing'],
  [{ Name: 'J\ufffdrgen' }, 'garbledText'],
  [{ Freezes: '2027-07-01 ~ 2027-07-05' }, 'badFreezes'],
  [{ End: '2027-02-28' }, 'leftOut'],
  [{ 'Sessions left': '0' }, 'leftOut'],
  [{ Status: '양도' }, 'leftOut'],
  [{ Status: '만료 예정' }, 'read'],
])('%j gives %s', (cells, outcome) => {
  expect(withCells(cells).outcomes).toEqual([outcome]);
});

test('what the file lacks is asked, or comes with a notice from the pass type of that name', () => {
  const lacking = { 'Total sessions': null, Price: null, End: null, Status: 'Cancelled' };
  expect(withCells(lacking).open).toEqual(['status:cancelled', 'size:ten', 'days:ten', 'price:ten']);
  const read = [{ totalSessions: 12, remainingSessions: 4, value: 600, endsOn: '2027-04-04' }];
  const answers = { 'status:cancelled': 'running', 'size:ten': 12, 'days:ten': 90, 'price:ten': 600 };
  expect(withCells(lacking, { answers })).toMatchObject({ open: [], passes: read });
  expect(withCells(lacking, { answers: { ...answers, 'size:ten': 1.5 } }).open).toEqual(['size:ten']);

  const passTypes = [{ name: 'TEN', kind: 'sessions', sessions: 12, days: 90, price: 600 }];
  const known = withCells({ ...lacking, Status: null }, { passTypes });
  expect(known).toMatchObject({ open: [], passes: read, passTypes: [] });
  expect(known.rows[0].notices.map(codeOf)).toEqual(['sizeAssumed', 'lastDayAssumed', 'priceAssumed']);
});

test('a pass with no counts is unlimited, which its first row says', () => {
  const monthly = { Pass: 'Monthly', 'Total sessions': null, 'Sessions left': null };
  const { rows, passes } = withCells([monthly, monthly]);
  expect(passes).toMatchObject([{ totalSessions: null }, { totalSessions: null }]);
  expect(rows.map(({ notices }) => notices.map(codeOf))).toEqual([['unlimitedAssumed'], []]);
});

test('a size follows from the sessions used, and two columns of prices are asked about', () => {
  expect(withCells({ 'Total sessions': null, Used: '6' }).passes).toMatchObject([{ totalSessions: 10 }]);
  expect(withCells({ Paid: '400' }).open).toEqual(['column:price']);
  expect(withCells({ Paid: '400' }, { answers: { 'column:price': '7' } }).passes).toMatchObject([
    { value: 400 },
  ]);
});

test.each([
  ['First name|Last name', 'Dana|Sample', 'Dana Sample'],
  ['Name|Surname', 'Dana|Sample', 'Dana Sample'],
  ['Name|Surname', 'Dana Sample|Sample', 'Dana Sample'],
  ['Name|Surname', 'Leela|Lee', 'Leela Lee'],
  ['성|이름', '김|샘플', '김샘플'],
  ['성명|연락처', '김샘플, 이샘플|', '김샘플, 이샘플'],
  ['Name|Phone', 'Sample, Dana|-', 'Dana Sample'],
  ['Name|Phone', 'Dana Sample, Jr.|', 'Dana Sample, Jr.'],
])('%s of %s is %s', (headings, row, name) => {
  expect(plan([headings, row]).people).toMatchObject([{ name }]);
});

test('titles, totals, repeated headings and remarks are passed over, and a row with a cell too many is not read', () => {
  const rows = [
    'Members||',
    '||',
    'Name|Phone|Price',
    'Ana||5',
    'NAME|PHONE|PRICE',
    'Bo||900|000',
    'Total||5',
    '||5',
    'Printed: today||',
    '***||',
  ];
  expect(plan(rows).outcomes).toEqual([
    'read',
    'passedOver',
    'tooManyCells',
    'passedOver',
    'passedOver',
    'passedOver',
    'passedOver',
  ]);
});

test('a list with no headings loses no row', () => {
  expect(
    plan(['Ana|010-4000-0001', 'Bo|010-4000-0002'], { answers: { 'column:name': '0' } }).people,
  ).toHaveLength(2);
});

test('a name and a contact make a person, and rows with no contact match on name, pass and dates', () => {
  const { people, outcomes } = withCells([
    { Name: 'Ana', Phone: '1040000001', Email: '', Level: 'Gold' },
    { Name: 'ANA', Email: 'a@example.com', Pass: 'Other' },
    { Name: 'Ana', Phone: '+82 10-4000-0001', Email: 'A@example.com' },
    { Name: 'Ana', Phone: '010-4000-0001', Pass: 'Third', Level: 'Silver' },
    { Name: 'Child', Phone: '010-4000-0001' },
    { Name: 'Ana', Phone: '010-4000-0002' },
    ...[{ Name: 'Bo' }, { Name: 'Bo' }, { Name: 'Bo', Pass: 'Other' }],
  ]);
  expect(people.map(({ rows, passes }) => [rows, passes.length])).toEqual([
    [[2, 3, 4], 2],
    [[6], 1],
    [[7], 1],
    [[8, 9], 1],
    [[10], 1],
  ]);
  expect(outcomes.slice(2, 4)).toEqual(['repeated', 'rowsDisagree']);
});

const UNCOUNTED = { Pass: 'Reformer', 'Total sessions': null, 'Sessions left': null };

test.each([
  ['Credits', '7'],
  ['횟수', '7회'],
  ['Guthaben', 7],
])('an unmatched column %s of %j is asked about before a pass is unlimited', (heading, cell) => {
  const row = { ...UNCOUNTED, [heading]: cell };
  const id = `counts:5:${heading.toLowerCase()}`;
  expect(withCells(row)).toMatchObject({ open: [id], outcomes: ['waiting'] });
  const answered = (answer) => withCells(row, { answers: { [id]: answer, 'size:reformer': 10 } });
  expect(answered('remainingSessions')).toMatchObject({
    open: [],
    passes: [{ totalSessions: 10, remainingSessions: 7 }],
  });
  expect(answered('noCount')).toMatchObject({ open: [], passes: [{ totalSessions: null }] });
  expect(answered('totalSessions').outcomes).toEqual(['balanceMissing.row']);
});

test('numbers are not asked about where they cannot make a pass unlimited', () => {
  expect(withCells({ Credits: '7' }).open).toEqual([]);
  expect(withCells({ ...UNCOUNTED, 'Other contacts': '', Freezes: '', Owed: '0' }).open).toEqual([]);
  expect(withCells({ ...UNCOUNTED, Pass: 'Unlimited month', Visits: '7' }).open).toEqual([]);
  expect(withCells([1, 2].map((No) => ({ ...UNCOUNTED, No, Age: 30 }))).open).toEqual([]);
  expect(withCells({ ...UNCOUNTED, 'Total lessons': '9', 'Available credits': '7' })).toMatchObject({
    open: [],
    passes: [{ totalSessions: 9, remainingSessions: 7 }],
  });
});

const FIRST_TABLE = [
  'Name|Pass|Start|End|Total sessions|Sessions left|Price',
  'Ana|Ten|2027-01-05|2027-06-30|10|4|1000',
];

test('a second table is read by its own headings, also where it has more of them', () => {
  const { outcomes, people } = plan([
    ...FIRST_TABLE,
    '',
    'Private lessons',
    'Price|Credits left|Total sessions|Pass|Member name|Start|End|Email',
    '2000|3|20|Twenty|Bo|2027-01-05|2027-06-30|bo@example.com',
    '2|000|3|20|Twenty|Cy|2027-01-05|2027-06-30',
    ...FIRST_TABLE.map((row) => row.replace('Ana', 'Di')),
  ]);
  expect(outcomes).toEqual([
    'read',
    'passedOver',
    'passedOver',
    'read',
    'tooManyCells',
    'passedOver',
    'read',
  ]);
  const ten = [{ name: 'Ten', totalSessions: 10, remainingSessions: 4, value: 1000 }];
  const twenty = [{ name: 'Twenty', totalSessions: 20, remainingSessions: 3, value: 2000 }];
  expect(people).toMatchObject([
    { name: 'Ana', passes: ten },
    { name: 'Bo', contacts: ['bo@example.com'], passes: twenty },
    { name: 'Di', passes: ten },
  ]);
});

test.each([
  'Pass|Name|Start|End|Total sessions|Credits|Price',
  'Pass|Name|Start|End|Total sessions|Sessions left|금액 (만원)',
])('the rows of a second table headed %s are problems', (headings) => {
  const { rows, open, people } = plan([...FIRST_TABLE, headings, 'Ten|Bo|2027-01-05|2027-06-30|10|4|30']);
  expect(rows[2].problems).toMatchObject([{ reason: { code: 'otherHeadings', row: 3 } }]);
  expect({ open, people }).toMatchObject({ open: [], people: [{ name: 'Ana' }] });
});

test.each([
  ['table:beginn-ende-rest-gesamt-preis', ['Wer|Karte|Beginn|Ende|Rest|Gesamt|Preis']],
  ['table:beginn-name', ['Name|Karte|Beginn']],
  ['table:beginn', ['', 'Wer|Karte|Beginn']],
  ['table:name', ['', 'Name|Karte']],
])('%s is asked of a second table whose headings are not known', (id, headings) => {
  // Its cells would pass for the first table's.
  const rows = [...FIRST_TABLE, ...headings, 'Bo|Ten|2027-01-05|2027-06-30|10|10|30'];
  expect(plan(rows).open).toEqual([id]);
  const answered = (answer) => plan(rows, { answers: { [id]: answer } });
  expect(answered('newTable')).toMatchObject({ open: [], people: [{ name: 'Ana' }] });
  expect(answered('newTable').outcomes).toEqual([
    'read',
    'passedOver',
    expect.stringMatching(/otherHeadings/),
  ]);
  expect(answered('sameTable').people.at(-1).name).toBe('Bo');
});

test('a person with words for numbers is seldom asked about, and alike rows once', () => {
  const openWith = (...rows) => plan([...FIRST_TABLE, ...rows, FIRST_TABLE[1].replace('Ana', 'Zoe')]).open;
  expect(openWith('Bo|Ten|soon', '', 'Cy|Ten|Jan 5, 2027|Jun 30, 2027|Unlimited|n/a|free')).toEqual([]);
  expect(openWith('Bo|Ten|soon|later', 'Cy|Ten|soon|later')).toEqual(['table:soon-later']);
  expect(openWith(...Array.from({ length: 30 }, (_, n) => `Bo|Ten|soon|${'x'.repeat(n + 1)}`))).toHaveLength(
    21,
  );
  expect(plan([...FIRST_TABLE, '', 'Checked by|Kim|front desk']).open).toEqual([]);
});

test('a level that is also a heading is no sign of another table, where people above have it', () => {
  const rows = ['Name|Level|Notes', 'Ana|Member|', 'Bo||', 'Cy|Member|', 'Di|Member|Paid', 'Ed|Gold|'];
  expect(plan(rows)).toMatchObject({ open: [], outcomes: Array(5).fill('read') });
});

test('too many rows are refused before any is asked about', () => {
  const rows = [...FIRST_TABLE, ...Array(30_000).fill('Bo|Ten|soon|later')].map((row) => row.split('|'));
  const interview = new Interview({});
  expect(() => planImport([{ name: '', rows }], PLACE, interview)).toThrow(
    expect.objectContaining({ reason: { code: 'tooManyRows', limit: 30_000 } }),
  );
  expect(interview.questions).toEqual([]);
});

test('people are handed on once their name’s last row is read, and rows in order once nothing can change them', () => {
  const rows = ['Name|Notes', 'Ana|', 'Bo|', 'Cy|', 'Bo|Knee', 'Di|'].map((row) => row.split('|'));
  const { findings } = planImport([{ name: '', rows }], PLACE, new Interview({}));
  const order = Array.from(findings, ({ kind, row, person }) => row?.row ?? person?.name ?? kind);
  expect(order).toEqual(['Ana', 2, 'Cy', 'Bo', 3, 4, 5, 'Di', 6, 'catalog']);
});

test('a repeated heading is no name, and a person with two heading words need not start a table', () => {
  expect(plan(['Name', 'Ana', 'Name', 'Bo']).outcomes).toEqual(['read', 'passedOver', 'read']);
  const answers = { 'table:member-paid': 'sameTable' };
  expect(plan(['Name|Level|Notes', 'Ana|Gold|', 'Bo|Member|Paid', 'Cy||'], { answers }).people).toHaveLength(
    3,
  );
});
