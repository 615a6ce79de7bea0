import type { input as en } from '../../en/refusals/input';
import { grouped } from '../../figures';
import { fieldName } from '../fieldNames';
import { withParticle } from '../particles';

const TYPE_NAMES: Record<string, string> = {
  int: '정수',
  number: '숫자',
  string: '텍스트',
  boolean: '참 또는 거짓',
  array: '목록',
  object: 'JSON 객체',
  record: 'JSON 객체',
};

const UNITS: Record<string, string> = { string: '자', array: '개' };

const topic = (field: string | null): string => withParticle(fieldName(field), '은/는');
const countOf = (limit: number, type: string): string => grouped(limit) + (UNITS[type] ?? '');

export const input: typeof en = {
  invalidInput: ({ field }) => `${fieldName(field)}의 형식이 올바르지 않습니다.`,
  // The choices are the API's own English names, which a program finds in the OpenAPI document.
  'invalidInput.choice': ({ field, choices: { length } }) =>
    `${topic(field)} 정해진 ${length > 1 ? `${length}가지 값 중 하나여야` : '값이어야'} 합니다.`,
  'invalidInput.controlCharacters': '입력한 내용에서 제어 문자를 지워 주세요.',
  'invalidInput.country': '국가는 영문 두 글자로 입력해 주세요(예: KR).',
  'invalidInput.day': '2000년부터 2099년 사이의 실제 날짜를 YYYY-MM-DD 형식으로 입력해 주세요.',
  'invalidInput.endBeforeStart': '종료 시간은 시작 시간보다 늦거나, 다음 날 정오 전이어야 합니다.',
  'invalidInput.id': '올바른 ID가 아닙니다.',
  'invalidInput.key': '중복 방지 키는 영문, 숫자, 하이픈 8~64자입니다.',
  'invalidInput.last4': '전화번호 뒤 4자리를 입력해 주세요.',
  'invalidInput.lineId': '정산 항목의 ID가 아닙니다.',
  'invalidInput.locale': '영어나 한국어 언어 태그를 입력해 주세요(예: en-US, ko-KR).',
  'invalidInput.midnight': '수업은 23:59까지 시작해야 합니다.',
  'invalidInput.month': '2000년부터 2099년 사이의 달을 YYYY-MM 형식으로 입력해 주세요.',
  'invalidInput.noClass': '수업을 하나 이상 선택해 주세요.',
  'invalidInput.noSport': '종목을 하나 이상 선택해 주세요.',
  'invalidInput.percentage': '비율은 소수점 둘째 자리까지 입력할 수 있습니다.',
  'invalidInput.photoSize': ({ megabytes }) => `사진은 최대 ${megabytes}MB입니다.`,
  'invalidInput.required': ({ field }) => `${withParticle(fieldName(field), '을/를')} 입력해 주세요.`,
  'invalidInput.slot': 'sessionId를 보내거나, classTypeId와 빈 예약 시간의 startsAt을 함께 보내 주세요.',
  'invalidInput.time': '시간을 HH:mm 형식으로 입력해 주세요.',
  'invalidInput.timeZone': '시간대를 선택해 주세요(예: Asia/Seoul).',
  'invalidInput.tooBig': ({ field, limit, type, inclusive }) =>
    `${topic(field)} ${countOf(limit, type)} ${inclusive ? '이하여야' : '미만이어야'} 합니다.`,
  'invalidInput.tooSmall': ({ field, limit, type, inclusive }) =>
    `${topic(field)} ${countOf(limit, type)}${inclusive ? ' 이상이어야' : '보다 커야'} 합니다.`,
  'invalidInput.type': ({ field, type }) =>
    `${topic(field)} ${TYPE_NAMES[type] ?? '정해진'} 형식이어야 합니다.`,
  'invalidInput.zero': '0이 아닌 금액을 입력해 주세요.',
};
