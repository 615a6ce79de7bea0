import type { pay as en } from '../../en/refusals/pay';
import { grouped, money } from '../../figures';
import { RULE_FIELD_NAMES } from '../names';
import { withParticle } from '../particles';
import { monthName } from '../phrases';

export const pay: typeof en = {
  aboveAdvanced: (left) =>
    left.amount > 0 ? `상환할 가불금은 ${money(left)}만 남아 있습니다.` : '상환할 가불금이 없습니다.',
  adjustmentInFuture: '판매에 연결한 조정은 다음 달 이후에 넣을 수 없습니다.',
  accountNumberInvalid: '숫자나 영문 4~34자로 입력해 주세요. 사이에 공백과 하이픈을 넣어도 됩니다.',
  afterLastDay: ({ day }, formats) => `마지막 근무일인 ${formats.date(day)}보다 늦은 날짜입니다.`,
  alreadyLocked: ({ month }) => `${monthName(month)}은 이미 마감되었습니다.`,
  backPayStays: '소급분은 단가를 따릅니다. 되돌리려면 같은 날짜부터 단가를 다시 변경하거나 삭제해 주세요.',
  backPayTooOld: ({ month }) =>
    `소급은 ${monthName(month)}까지만 할 수 있습니다. 그 이전 달은 조정으로 입력해 주세요.`,
  bandIncomplete: '값을 입력해 주세요.',
  'bandInvalid.edge': '앞 구간보다 높은 기준을 입력해 주세요.',
  'bandInvalid.limited':
    '수업당 최소·최대 금액이 있는 규칙은 단가가 하나여야 합니다. 최소·최대 금액이나 구간을 지워 주세요.',
  'bandInvalid.rate': '앞 구간보다 높은 값을 입력해 주세요.',
  changeBeforeStart: ({ day }, formats) =>
    `기존 규칙은 ${formats.date(day)}에 시작합니다. 그날이나 그 이후 날짜를 선택해 주세요.`,
  'datesReversed.return': ({ day }, formats) =>
    `마지막 근무일인 ${formats.date(day)}보다 늦은 날짜를 선택해 주세요.`,
  draftChanged: '화면을 연 뒤에 정산 내용이 바뀌었습니다. 바뀐 금액을 확인한 뒤 마감해 주세요.',
  earlierMonthOpen: ({ month }) => `마감은 순서대로 합니다. ${monthName(month)}을 먼저 마감해 주세요.`,
  invalidDay: '실제 있는 날짜를 입력해 주세요.',
  monthLocked: ({ month }) =>
    `${monthName(month)}은 마감되었습니다. 급여를 정정하려면 마감 전인 달에 조정을 추가해 주세요.`,
  'monthLocked.rate': ({ month }) =>
    `${monthName(month)}은 마감되었습니다. 소급 적용으로 차액을 조정에 반영하거나, 마감 전인 날짜를 선택해 주세요.`,
  monthNotEnded: ({ month }) => `${monthName(month)}이 끝난 뒤에 마감할 수 있습니다.`,
  monthNotLocked: ({ month }) => `${monthName(month)}은 아직 마감 전입니다. 먼저 마감해 주세요.`,
  monthStillOpen: ({ month }) => `${monthName(month)}은 아직 마감 전이어서 직접 정정할 수 있습니다.`,
  monthTooFar: ({ month }) => `정산은 ${monthName(month)}까지만 볼 수 있습니다.`,
  noRates: '단가를 하나 이상 입력해 주세요.',
  noShowsPending: ({ month }) =>
    `${monthName(month)}은 마지막 수업이 끝나고 15분 뒤, 노쇼가 확정되면 마감할 수 있습니다.`,
  nothingToCopy: ({ month }) => `${monthName(month)}에는 복사할 지출이 없습니다.`,
  'nothingToCopy.notLoaded': '급여 규칙을 아직 불러오지 못했습니다. 다시 시도해 주세요.',
  'nothingToCopy.rules': '적용 중인 급여 규칙이 없는 강사입니다.',
  paidInFuture: '지급일은 오늘보다 늦을 수 없습니다.',
  paidTooEarly: ({ month }) => `지급일은 ${monthName(month)}보다 빠를 수 없습니다.`,
  payStartsLongAgo: '이 앱에서 급여 계산을 시작할 날짜를 입력해 주세요.',
  returnDayNeeded: ({ day }, formats) =>
    `급여가 ${formats.date(day)}까지만 계산되었고 그다음 날은 마감되었습니다. 마지막 근무일을 지우고 급여를 다시 계산할 날짜를 입력해 주세요.`,
  'ruleFieldInvalid.count': ({ least, most }) =>
    `${least} 이상 ${grouped(most)} 이하의 정수를 입력해 주세요.`,
  'ruleFieldInvalid.fraction': '이 통화에서 쓸 수 있는 소수 자릿수를 넘었습니다.',
  'ruleFieldInvalid.maxAmount': '수업당 최대 금액은 최소 금액보다 적을 수 없습니다.',
  'ruleFieldInvalid.maxHeads': '최대 인정 인원은 기준 인원보다 많아야 합니다.',
  'ruleFieldInvalid.negative': '0 이상의 금액을 입력해 주세요.',
  'ruleFieldInvalid.noClassTypes': '수업 종류를 하나 이상 선택해 주세요.',
  'ruleFieldInvalid.noTeam': '강사를 한 명 이상 선택해 주세요.',
  'ruleFieldInvalid.percentage': '0에서 100 사이의 요율을 입력해 주세요.',
  'ruleFieldInvalid.tooLarge': '금액이 너무 큽니다.',
  'ruleFieldInvalid.twoDecimals': '소수점 둘째 자리까지만 입력해 주세요.',
  ruleFieldMissing: ({ field }) => `${withParticle(RULE_FIELD_NAMES[field], '을/를')} 입력해 주세요.`,
  ruleFieldNotTaken: ({ field }) =>
    `이 종류의 규칙에는 ${withParticle(RULE_FIELD_NAMES[field], '을/를')} 지정할 수 없습니다.`,
  rulesChanged: '급여 규칙이 방금 변경되었습니다. 확인한 뒤 다시 저장해 주세요.',
  tooManyExpenses: ({ limit }) => `지출은 한 달에 최대 ${limit}건입니다. 일부를 합쳐 주세요.`,
  tooManyRules: ({ limit }) =>
    `급여 규칙은 센터당 최대 ${grouped(limit)}개입니다. 규칙에 지정한 수업 종류도 하나씩 더해 셉니다.`,
  'tooManyRules.instructor': '급여 규칙은 지난 것을 포함해 강사당 최대 1,000개입니다.',
  wholeMonthRule: '기존 규칙은 한 달 전체를 기준으로 하므로 매월 1일에만 변경할 수 있습니다.',
  'wholeMonthRule.end': '한 달 전체를 기준으로 하는 규칙이므로 말일에 끝나야 합니다.',
  'wholeMonthRule.start': '한 달 전체를 기준으로 하는 규칙이므로 1일에 시작해야 합니다.',
  withholdingInvalid: '0에서 100 사이의 요율을 소수점 둘째 자리까지 입력해 주세요.',
  withholdingNeedsWon: '프리랜서 3.3% 원천징수는 원화 급여에만 쓸 수 있습니다.',
};
