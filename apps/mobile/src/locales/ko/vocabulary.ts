import { bookingStatus, membershipStatus, paymentMethod } from '@facility/domain/words/ko/lists';
import type { vocabulary as en } from '../en/vocabulary';
import type { Korean } from './twin';

export const vocabulary: Korean<typeof en> = {
  role: { consumer: '일반 이용자', member: '회원', operator: '운영자', instructor: '강사' },
  sport: {
    yoga: '요가',
    pilates: '필라테스',
    fitness: '헬스',
    crossfit: '크로스핏',
    boxing: '복싱',
    martialArts: '무술',
    dance: '댄스',
    cycling: '사이클',
    swimming: '수영',
    climbing: '클라이밍',
    tennis: '테니스',
    badminton: '배드민턴',
    squash: '스쿼시',
    golf: '골프',
    futsal: '풋살',
    basketball: '농구',
  },
  classKind: { group: '그룹 수업', private: '개인 레슨', space: '공간' },
  colour: {
    violet: '보라',
    teal: '청록',
    pink: '분홍',
    blue: '파랑',
    amber: '주황',
    green: '초록',
    red: '빨강',
    slate: '회색',
  },
  passKind: { sessions: '횟수권', period: '기간권', oneTime: '1회권' },
  membershipStatus,
  bookingStatus,
  checkInMethod: { last4: '번호 입력', qr: 'QR 코드', staff: '직원 확인' },
  inflowSource: { app: '앱', walkIn: '방문', referral: '소개', ad: '광고', other: '기타' },
  paymentMethod,
};
