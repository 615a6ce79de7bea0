import type { pay as en } from '../en/pay';
import { durationIn, grouped } from '../figures';
import { statementWordsFrom } from '../payLines';
import { withParticle } from './particles';
import { OF_KIND, payRules } from './payRules';
import { people } from './people';

const person = (name: string | null): string => name ?? people.deletedAccount;
const author = (name: string | null): string => person(name) || '직원';
const formatDuration = (minutes: number): string => durationIn(minutes, { hours: '시간', minutes: '분' });
const team = (isTeam: boolean): string => (isTeam ? '팀 ' : '');

const statement = statementWordsFrom({
  ruleSentence: payRules.ruleSentence,
  titles: {
    base: '기본급',
    perMember: '지도 회원 수당',
    perGroupClass: '그룹 수업',
    excessClass: '초과 수업',
    excessSales: '매출 보너스',
    salesPct: '매출 인센티브',
    perPrivateClass: '개인 레슨',
    perHour: '수업 시급',
    perAttendee: '인원 수당',
    lessonValuePct: '회당 금액 배분',
    teamSalesPct: '팀 매출 인센티브',
    teamExcessSales: '팀 매출 보너스',
    refund: '매출 인센티브 환수',
    teamRefund: '팀 매출 인센티브 환수',
    adjustment: '조정',
    reversal: '조정 환수',
  },
  narrowedTitles: {
    assistant: (title) => `${title}(보조)`,
    new: (title) => `${title}(신규)`,
    renewal: (title) => `${title}(재등록)`,
  },
  backPayTitle: (month) => `${month} 소급분`,

  workings: {
    base: ({ quantity, monthDays, rate }) => `월 ${rate} × ${monthDays}일 중 ${quantity}일`,
    perMember: ({ quantity, rate }) => `회원 ${grouped(quantity)}명 × ${rate}`,
    perGroupClass: ({ quantity, rate }) => `그룹 수업 ${grouped(quantity)}회 × ${rate}`,
    perPrivateClass: ({ quantity, rate }) => `개인 레슨 ${grouped(quantity)}회 × ${rate}`,
    excessClass: ({ quantity, threshold, rate }) =>
      `초과 수업 ${grouped(quantity)}회(기준 ${threshold}회) × ${rate}`,
    excessSales: ({ isTeam, sum, isAbove, bonusAbove }) =>
      `${team(isTeam)}순매출 ${withParticle(sum, '으로/로')} 기준 ${bonusAbove} ${isAbove ? '초과' : '이하'}`,
    salesPct: ({ rate, sum, isTeam, saleKind }) => `${team(isTeam)}${OF_KIND[saleKind]}매출 ${sum}의 ${rate}`,
    perHour: ({ quantity, rate }) => `${formatDuration(quantity)} × 시간당 ${rate}`,
    perAttendee: ({ quantity, rate }) => `${grouped(quantity)}명 × ${rate}`,
    lessonValuePct: ({ rate, sum }) => `회당 금액 합계 ${sum}의 ${rate}`,
  },
  limited: {
    heads: (count, amount) => `${grouped(count)}명 × ${amount}`,
    atLeast: (count, amount) => `수업 ${grouped(count)}회 × 최소 ${amount}`,
    atMost: (count, amount) => `수업 ${grouped(count)}회 × 최대 ${amount}`,
  },
  notEarned: ({ working, onlyAbove, isTeam }) =>
    `${working}, ${team(isTeam)}순매출이 ${onlyAbove} 이하여서 지급 없음`,
  takenBack: ({ rate, refunded }) => `환불액 ${refunded}의 ${rate}`,
  reversed: ({ amount, refunded, sold }) => `${amount} × 환불액 ${refunded} ÷ ${sold}`,
  backPay: ({ was, now }) => `${was && `변경 전 ${was}, `}변경 후 ${now || '지급 없음'}`,

  partOfMonth: (rule, { from, until }) =>
    `${rule},${from ? ` ${from}부터` : ''}${until ? ` ${until}까지` : ''}`,
  refundBasis: ({ member, passName, soldIn, day }) =>
    `${member ? `${member} 님` : person(member)}의 ${passName}${soldIn ? `, ${soldIn} 판매` : ''}, ${day} 환불`,
  teamRefundBasis: (soldIn) => `${soldIn} 팀 판매분 중 1건 환불`,
  adjustmentBasis: ({ by, day, corrects }) =>
    `${corrects ? `${corrects} 정정분, ` : ''}${day} ${author(by)} 입력`,
  reversalBasis: (refund, reason) => `${refund}. 조정 사유: ${reason}`,

  steps: {
    total: { label: '합계' },
    carriedIn: { label: '전월 이월', working: '지난달에 다 공제하지 못한 금액' },
    carriedOut: { label: '다음 달 이월', working: '이후 급여에서 공제' },
    gross: { label: '지급 총액' },
    payable: { label: '실지급액' },
    advanceIn: { label: '이전 가불금', working: '지난달에서 넘어온 잔액' },
    advanceOut: { label: '가불금 이월', working: '다음 달 이체액에서 공제' },
    toTransfer: { label: '이체액' },
  },
  advance: {
    handedOver: (day) => ({ label: '가불금', working: `${day} 지급` }),
    paidBack: (day) => ({ label: '가불금 상환', working: `${day} 수령` }),
  },
  taxNames: { withholding: '원천징수', incomeTax: '소득세', localIncomeTax: '지방소득세' },
  tax: ({ pct, base, isRoundedDown }) => `${base}의 ${pct}%${isRoundedDown ? ', 10원 미만 절사' : ''}`,
});

export const pay: typeof en = {
  ...statement,
  leftOut: {
    space: '수업이 아닌 공간 예약',
    cancelled: '취소됨',
    notEnded: '아직 진행 전',
    noAttendance: '예약자가 없는 개인 레슨',
    assisted: '보조한 수업이나 급여 규칙은 직접 진행한 수업 대상',
    led: '직접 진행한 수업이나 급여 규칙은 보조한 수업 대상',
    otherKind: '급여 규칙과 수업 형태(그룹·개인)가 다름',
    otherClassType: '급여 규칙의 대상 수업 종류가 아님',
    notInForce: '급여 규칙의 적용 기간이 아님',
    tooFewHeads: '급여 규칙의 최소 인원 미달',
    salesCondition: '순매출이 급여 규칙의 기준 이하',
    coveredByBase: '기본급에 포함',
    noRule: '해당하는 급여 규칙 없음',
  },
  person,
  author,
  formatDuration,
};
