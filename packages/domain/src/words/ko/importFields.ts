import type { IMPORT_FIELDS as en } from '../en/importFields';

export const IMPORT_FIELDS: typeof en = {
  name: '회원명', firstName: '이름(성 제외)', lastName: '성', phone: '전화번호', email: '이메일', otherContacts: '다른 연락처', kioskPhone: '체크인 번호',
  memberRef: '회원 ID', notes: '메모', level: '등급', mileage: '마일리지', passName: '수강권', status: '상태', startsOn: '시작일', endsOn: '만료일',
  totalSessions: '총 횟수', remainingSessions: '잔여 횟수', usedSessions: '사용 횟수', totalDays: '판매 일수', price: '가격', currency: '통화',
  freezes: '홀딩 내역', passRef: '수강권 ID',
};
