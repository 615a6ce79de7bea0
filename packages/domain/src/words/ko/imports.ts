import type { imports as en } from '../en/imports';
import { money } from '../figures';
import { IMPORT_FIELDS } from './importFields';
import { withParticle } from './particles';

const order =
  (words: string): typeof en.options.dayFirst =>
  ({ day }, formats) =>
    day ? `${words} 순서: ${formats.date(day)}` : `${words} 순서`;

export const imports: typeof en = {
  fields: IMPORT_FIELDS,

  questions: {
    sheet: '회원 명단은 어느 시트에 있나요?',
    encoding: '파일의 인코딩은 무엇인가요? 이름이 깨져 보일 때만 바꿔 주세요.',
    column: ({ field }) => `“${IMPORT_FIELDS[field]}” 항목은 어느 열에 있나요?`,
    counts: ({ number, heading, example }) =>
      `“${heading || `${number}번째`}” 열의 숫자(예: ${example})는 무엇인가요?`,
    table: ({ row, text }) => `${row}행(“${text}”)은 다른 표의 제목 행인가요?`,
    dateOrder: ({ example }) => `${withParticle(example, '은/는')} 어느 날짜인가요?`,
    status: ({ text }) => `“${text}” 상태는 무슨 뜻인가요?`,
    passName: '파일에 이름이 없는 수강권이 있습니다. 어떤 이름으로 가져올까요?',
    size: ({ name }) => `“${name}”의 판매 당시 총 횟수는 몇 회인가요?`,
    days: ({ name }) => `“${name}”의 유효 기간은 며칠인가요?`,
    price: ({ name }) => `“${name}”의 가격은 얼마였나요?`,
    classes: ({ name }) => `“${name}”의 이용 가능 수업은 무엇인가요?`,
  },

  options: {
    named: ({ text }) => text,
    column: ({ number, heading, example }) => `${heading || `${number}번째 열`}${example && ` (${example})`}`,
    dayFirst: order('일·월·연'),
    monthFirst: order('월·일·연'),
    yearFirst: order('연·월·일'),
    totalSessions: '판매 당시 총 횟수',
    remainingSessions: '잔여 횟수',
    usedSessions: '사용 횟수',
    noCount: '횟수가 아님(횟수가 없는 수강권은 무제한)',
    newTable: '예, 여기서 다른 표가 시작됩니다',
    sameTable: '아니요, 위의 표가 이어집니다',
    running: '이용 중인 수강권',
    onHold: '홀딩 중인 수강권',
    ended: '종료된 수강권(가져오지 않음)',
  },

  notices: {
    onHold: '홀딩 중이던 수강권입니다. 홀딩 없이 가져오므로, 계속 쉬는 회원이면 다시 홀딩해 주세요.',
    repeated: ({ row }) => `${row}행과 같은 수강권이어서 한 번만 가져옵니다.`,
    namesake: ({ row }) =>
      `${row}행과 이름이 같습니다. 구별할 연락처가 없어 두 회원으로 가져오며, 나중에 병합할 수 있습니다.`,
    unlimitedAssumed: ({ name }) =>
      `파일에 “${name}”의 횟수가 없어 모두 무제한으로 가져옵니다. 횟수가 있는 수강권이면 열 지정을 확인해 주세요.`,
    sizeAssumed: ({ sessions }) => `파일에 총 횟수가 없어 수강권 상품과 같은 ${sessions}회로 가져옵니다.`,
    priceAssumed: (price) =>
      `파일에 가격이 없어 수강권 상품과 같은 ${withParticle(money(price), '으로/로')} 가져옵니다.`,
    firstDayAssumed: ({ days }) => `파일에 시작일이 없어 유효 기간 ${days}일을 기준으로 계산했습니다.`,
    lastDayAssumed: ({ days }) => `파일에 만료일이 없어 유효 기간 ${days}일을 기준으로 계산했습니다.`,
  },

  problem: ({ field, text, cause }) => `${IMPORT_FIELDS[field]}${text && ` “${text}”`}: ${cause}`,

  rowHeading: '원본 행 번호',
  problemHeading: '문제',
};
