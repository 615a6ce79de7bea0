import type { requests as en } from '../../en/refusals/requests';
import { grouped, waitOf } from '../../figures';
import { THINGS } from '../names';
import { withParticle } from '../particles';

export const requests: typeof en = {
  alreadySaved: '이미 저장되었습니다. 새로 고쳐 확인해 주세요.',
  'alreadySaved.atOnce': '같은 내용이 방금 저장되었습니다. 새로 고쳐 확인해 주세요.',
  ambiguousDate: ({ dayFirst, monthFirst }) =>
    `${dayFirst}인지 ${monthFirst}인지 알 수 없습니다. 연, 월, 일 순서로 입력해 주세요.`,
  ambiguousNumber: ({ text, whole, decimals }) =>
    `“${text}”의 기호가 천 단위인지 소수점인지 알 수 없습니다. ${withParticle(whole, '으로/로')} 쓰거나, 마침표 뒤에 소수를 ${decimals}자리까지만 써 주세요.`,
  badAddress: '주소 형식이 잘못되었거나 너무 깁니다.',
  badCursor: '이 목록의 커서가 아닙니다. 첫 페이지부터 다시 불러와 주세요.',
  badDate: '연도를 포함한 날짜를 입력해 주세요(예: 2026-09-25, 2026년 9월 25일).',
  badEmail: '전화번호나 이메일 주소를 입력해 주세요(예: name@example.com).',
  badHour: '오전·오후를 붙이면 시는 1에서 12 사이여야 합니다.',
  badNumber: '숫자로 입력해 주세요(예: 25, 1,250).',
  badPercent: '0에서 100 사이의 비율을 입력해 주세요.',
  badPhone: ({ country }) =>
    `${country ? `선택한 국가(${country})의` : '올바른'} 전화번호가 아닙니다. 번호와 국가를 확인해 주세요.`,
  badTime: '시간을 입력해 주세요(예: 9:30, 18:00, 오후 6시).',
  codeNotSent: '인증번호를 보내지 못했습니다. 잠시 후 다시 시도해 주세요.',
  internal: '서버에 문제가 생겼습니다. 다시 시도해 주세요.',
  'invalidInput.noKey': '이 요청에는 Idempotency-Key 헤더가 필요합니다.',
  keyReused: '이미 다른 내용으로 저장되었습니다. 저장된 내용을 확인해 주세요.',
  localOnly: '로컬 모드인 서버는 이 컴퓨터에만 응답합니다. 실제로 운영하려면 PUBLIC_URL을 설정해 주세요.',
  noSuchDate: '달력에 없는 날짜입니다.',
  noSuchPath: '존재하지 않는 주소입니다.',
  noSuchTime: '00:00에서 23:59 사이의 시간을 입력해 주세요.',
  notFound: ({ thing }) => `${withParticle(THINGS[thing], '을/를')} 찾을 수 없습니다.`,
  'notFound.closed': '폐업한 센터입니다.',
  'notFound.departed': '더 이상 이 센터에서 수업하지 않는 강사입니다.',
  numberTooLarge: '숫자가 너무 큽니다.',
  otherCurrency: ({ currency }) => `금액을 ${currency} 단위로 입력해 주세요.`,
  shortYear: '연도를 네 자리로 입력해 주세요.',
  storageUnavailable: '데이터베이스에 연결할 수 없습니다. 잠시 후 다시 시도해 주세요.',
  tooDeep: ({ limit }) => `요청의 중첩이 ${limit}단계를 넘습니다.`,
  tooLarge: ({ kilobytes }) => `요청이 최대 크기인 ${kilobytes}KB를 넘습니다.`,
  tooManyAttempts: ({ seconds }) => {
    const { count, unit } = waitOf(seconds);
    return `시도 횟수가 너무 많습니다. ${count}${unit === 'hour' ? '시간' : '분'} 후에 다시 시도해 주세요.`;
  },
  'tooManyDecimals.amount': ({ currency, decimals }) =>
    decimals === 0
      ? `${currency} 금액에는 소수점을 쓸 수 없습니다.`
      : `${currency} 금액은 소수점 이하 ${decimals}자리까지 입력할 수 있습니다.`,
  'tooManyDecimals.count': '정수를 입력해 주세요.',
  'tooManyDecimals.percentage': '비율은 소수점 둘째 자리까지 입력할 수 있습니다.',
  tooManyValues: ({ limit }) => `요청에 담긴 값이 ${grouped(limit)}개를 넘습니다.`,
  unknownCountry: ({ country }) => `${withParticle(`“${country}”`, '은/는')} 두 글자 국가 코드가 아닙니다.`,
  unreadableRequest: '요청을 읽을 수 없습니다. 주소와 헤더를 확인해 주세요.',
  'unreadableRequest.brokenOff': '요청이 중간에 끊겼습니다.',
  'unreadableRequest.length': '요청 본문의 길이가 헤더에 적힌 길이와 다릅니다.',
  'unreadableRequest.mediaType': '요청 본문은 JSON으로 보내고, 헤더의 콘텐츠 유형도 JSON으로 지정해 주세요.',
  'unreadableRequest.notJson': '요청 본문이 비어 있거나 올바른 JSON이 아닙니다.',
  yearOutOfRange: '2000년부터 2099년 사이의 연도를 입력해 주세요.',
};
