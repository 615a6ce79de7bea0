import { expect, test } from 'vitest';
import { matchColumns } from '../../imports/headings';
import { invalid } from '../../refusal';
import { parseDay } from '../../typed/days';
import { wordActivity } from '../activity';
import { wordsIn } from '../everyLanguage';

const words = wordsIn({ language: 'ko' });
const startsOn = '2026-01-01';
const SEPTEMBER = { month: '2026-09', currency: 'KRW' };

test.each([
  [{ kind: 'base', amount: 900_000 }, 15, '월 ₩900,000', '월 ₩900,000 × 30일 중 15일'],
  [
    { kind: 'perMember', amount: 3_000 },
    8,
    '한 달간 지도한 회원(중복 제외) 1명당 ₩3,000',
    '회원 8명 × ₩3,000',
  ],
  [
    { kind: 'perMember', amount: 3_000, minHeads: 6 },
    8,
    '인원이 6명 이상인 수업에서 한 달간 지도한 회원(중복 제외) 1명당 ₩3,000',
    '회원 8명 × ₩3,000',
  ],
  [
    {
      kind: 'perGroupClass',
      amount: 20_000,
      minHeads: 6,
      classTypeIds: ['a', 'b'],
      classTypeNames: ['요가', '바레'],
    },
    12,
    '인원이 6명 이상인 요가·바레 그룹 수업 1회당 ₩20,000',
    '그룹 수업 12회 × ₩20,000',
  ],
  [
    { kind: 'perPrivateClass', amount: 30_000, countNoShows: true },
    2,
    '개인 레슨 1회당 ₩30,000, 노쇼 포함',
    '개인 레슨 2회 × ₩30,000',
  ],
  [
    { kind: 'excessClass', amount: 5_000, threshold: 20 },
    4,
    '월 20회를 넘는 수업 1회당 ₩5,000',
    '초과 수업 4회(기준 20회) × ₩5,000',
  ],
  [
    { kind: 'excessSales', amount: 9, threshold: 500 },
    500,
    '월 순매출 ₩500 초과 시 보너스 ₩9',
    '순매출 ₩500으로 기준 ₩500 이하',
  ],
  [
    { kind: 'excessSales', amount: 9, threshold: 500 },
    501,
    '월 순매출 ₩500 초과 시 보너스 ₩9',
    '순매출 ₩501으로 기준 ₩500 초과',
  ],
  [
    { kind: 'salesPct', pct: 2, saleKind: 'renewal', salesOf: ['a'], teamNames: ['하나'] },
    200_000,
    '팀(하나) 재등록 순매출의 2%',
    '팀 재등록 매출 ₩200,000의 2%',
  ],
  [
    { kind: 'perHour', amount: 9_000, role: 'assistant' },
    750,
    '보조 강사로 참여 시 수업 1시간당 ₩9,000',
    '12시간 30분 × 시간당 ₩9,000',
  ],
  [
    { kind: 'perAttendee', amount: 2_000, threshold: 4, maxHeads: 12 },
    1200,
    '수업마다 4명 초과 인원 1명당 ₩2,000(12명째까지)',
    '1,200명 × ₩2,000',
  ],
  [
    { kind: 'lessonValuePct', pct: 40, aboveNetSales: 0, startsOn: '2026-09-16' },
    70_000,
    '월 순매출 ₩0 초과인 달에 한해 진행한 수업의 회당 금액 중 40%, 2026년 9월 16일부터',
    '회당 금액 합계 ₩70,000의 40%',
  ],
])('the line of %j × %i', (rule, quantity, basis, working) => {
  const line = { type: 'rule', rule: { startsOn, ...rule }, quantity, conditionMet: true };
  expect(words.pay.lineWords(line, SEPTEMBER)).toMatchObject({ basis, working });
});

test('a table gives each band’s edge before its rate', () => {
  const table = (terms, measure, higherBands) =>
    words.payRules.bandedSentence({ terms, measure, higherBands }, 'KRW');
  expect(table({ kind: 'perGroupClass', amount: 20_000 }, 'heads', [{ from: 6, rate: 25_000 }])).toBe(
    '그룹 수업 1회당 ₩20,000, 6명 이상이면 ₩25,000',
  );
  expect(table({ kind: 'salesPct', pct: 5 }, 'sales', [{ from: 900, rate: 7 }])).toBe(
    '순매출의 5%, 순매출 ₩900 초과 시 7%',
  );
});

test('back pay says what was paid before what is due', () => {
  const paid = (amount) => [
    { type: 'rule', rule: { kind: 'perGroupClass', amount }, quantity: 2, amount: 2 * amount },
  ];
  expect(words.pay.backPayWorking({ was: paid(100), now: paid(150) }, SEPTEMBER)).toBe(
    '변경 전 ₩200 (그룹 수업 2회 × ₩100), 변경 후 ₩300 (그룹 수업 2회 × ₩150)',
  );
});

test.each([
  [{ code: 'notFound', thing: 'pass' }, '수강권을 찾을 수 없습니다.'],
  [{ code: 'notFound', thing: 'instructor' }, '강사를 찾을 수 없습니다.'],
  [{ code: 'invalidInput.required', field: 'classTypeId' }, '수업 종류를 입력해 주세요.'],
  [{ code: 'invalidInput.required', field: 'constructor' }, '입력값을 입력해 주세요.'],
  [
    { code: 'invalidInput.tooBig', field: 'name', limit: 80, type: 'string', inclusive: true },
    '이름은 80자 이하여야 합니다.',
  ],
  [{ code: 'notASpace', name: 'PT 10' }, 'PT 10은 공간이 아닙니다.'],
  [{ code: 'tooManyAttempts', seconds: 61 }, '시도 횟수가 너무 많습니다. 2분 후에 다시 시도해 주세요.'],
])('the refusal %j', (reason, sentence) => {
  expect(invalid(reason).wordedIn(words)).toBe(sentence);
});

const yoga = { className: '요가', day: '2026-09-15', time: '10:00', minutes: 50, instructorId: '하나' };

test.each([
  [
    { code: 'sale.refunded', passName: '10회권', amount: 5000, currency: 'KRW' },
    '10회권 대금 ₩5,000을 환불했습니다.',
  ],
  [
    { code: 'sale.refunded', passName: '10회권', amount: 5000, currency: 'USD' },
    '10회권 대금 $50.00를 환불했습니다.',
  ],
  [
    { code: 'pass.adjusted', passName: '요가', sessions: 2, days: -3, startsOn, endsOn: '2026-03-01' },
    '요가를 조정했습니다. 2회를 추가했습니다. 3일을 차감했습니다. 유효 기간은 2026년 1월 1일~2026년 3월 1일입니다.',
  ],
  [
    { code: 'booking.marked', ...yoga, was: 'noShow', is: 'attended' },
    '2026년 9월 15일 오전 10:00 요가 출석 상태를 노쇼에서 출석으로 변경했습니다.',
  ],
  [
    { code: 'booking.sessionChanged', from: yoga, to: { ...yoga, time: '19:30', instructorId: '준' } },
    '2026년 9월 15일 오전 10:00 요가 일정이 변경되었습니다(새 시간 오후 7:30, 강사 하나 → 준).',
  ],
])('the entry %j', (entry, sentence) => {
  expect(wordActivity(entry, { nameOf: (id) => id, isStaff: true }, words)).toBe(sentence);
});

test('an import knows each heading, and a date field reads the date that its refusal suggests', () => {
  const { fields } = words.imports;
  expect(matchColumns(Object.values(fields))).toEqual(Object.keys(fields));
  expect(parseDay(/\d+년.*일/.exec(words.refusals.badDate)[0])).toBe('2026-09-25');
});
