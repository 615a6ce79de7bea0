// The headings that other systems and people use. Where a file has two for one field, the earlier group wins, and
// two from the same group are asked about. A heading that can mean two things, such as 등록일, is in none.
import type { Field } from './fields';

export const HEADING_WORDS: Record<Field, string[]> = {
  name: [
    'member name, client name, customer name, student name, full name, 회원명, 회원 이름, 고객명, 성명, 성함',
    'name, 이름',
    'member, client, customer, student, 회원, 고객',
  ],
  firstName: [
    'first name, given name, forename, client first name, customer first name, member first name, 이름(성 제외)',
  ],
  lastName: ['last name, surname, family name, client last name, customer last name, member last name, 성'],
  phone: [
    'mobile, mobile phone, mobile number, mobile no, cell, cell phone, 휴대폰, 휴대폰 번호, 휴대전화, 휴대전화 번호, 핸드폰, 핸드폰 번호',
    'phone, phone number, phone no, telephone, tel, customer phone, client phone, member phone, 전화, 전화번호, 연락처',
    'contact, contact number, home phone',
  ],
  email: [
    'email, email address, customer email, client email, member email, mail, 이메일, 이메일 주소, 메일, 전자우편',
  ],
  otherContacts: ['other contacts, 다른 연락처'],
  kioskPhone: ['check-in number, 출석 번호, 체크인 번호'],
  memberRef: ['member id, client id, customer id, member no, member number, 회원 번호, 고객 번호, 회원 id'],
  notes: ['notes, note, memo, comments, comment, remarks, 메모, 비고, 특이사항'],
  level: ['level, member level, 등급, 회원 등급'],
  mileage: ['mileage, 마일리지, 적립금, 포인트'],
  passName: [
    'pass name, membership name, package name, plan name, pricing option, 수강권명, 이용권명, 회원권명, 상품명',
    'pass, membership, package, plan, product, 수강권, 이용권, 회원권, 상품',
    'pass type, membership type, 수강권 종류, 이용권 종류, 회원권 종류',
  ],
  status: ['pass status, membership status, 수강권 상태, 이용권 상태, 회원권 상태', 'status, 상태'],
  startsOn: [
    'first day, start date, start, starts, starts on, valid from, activation date, first activation date, membership start date, 시작일, 시작일자, 개시일, 수강권 시작일, 이용권 시작일, 회원권 시작일, 이용 시작일',
  ],
  endsOn: [
    'last day, end date, end, ends, ends on, expiration date, expiration, expiry date, expiry, expires, expires on, valid until, valid to, last expiration date, membership end date, 종료일, 종료일자, 만료일, 만료일자, 만기일, 수강권 종료일, 이용권 종료일, 회원권 종료일, 이용 종료일',
  ],
  totalSessions: [
    'total sessions, total credits, total visits, total classes, sessions purchased, credits purchased, visits purchased, classes purchased, pass size, total lessons, lessons purchased, sessions total, credits total, sessions bought, credits bought, 결제 횟수, 계약 횟수, 총 횟수, 전체 횟수, 등록 횟수, 구매 횟수, 총 회차, 전체 회차',
    'purchased',
  ],
  remainingSessions: [
    'sessions left, credits left, visits left, classes left, sessions remaining, credits remaining, visits remaining, classes remaining, remaining sessions, remaining credits, remaining visits, remaining classes, lessons left, lessons remaining, remaining lessons, punches left, session balance, class balance, sessions available, credits available, available sessions, available credits, unused sessions, unused credits, 잔여 회수, 잔여 수업, 남은 수업, 잔여 세션, 남은 횟수, 잔여 횟수, 남은 회차, 잔여 회차',
    'remaining, left, 잔여',
  ],
  usedSessions: [
    'sessions used, credits used, visits used, classes used, used sessions, used credits, used visits, lessons used, used, 차감 횟수, 사용 횟수, 이용 횟수, 사용 회차',
  ],
  totalDays: ['days sold, 판매 일수'],
  price: [
    'price, amount, total amount, price paid, amount paid, paid, cost, purchase price, 금액, 결제 금액, 가격, 판매 금액, 판매가, 구매 금액, 수강료',
  ],
  currency: ['currency, 통화'],
  freezes: ['freezes, 정지 내역, 홀딩 내역'],
  passRef: ['pass id, 수강권 id, 이용권 번호, 이용권 id'],
};
