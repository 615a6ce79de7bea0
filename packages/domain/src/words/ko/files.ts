import { files as en } from '../en/files';
import { monthName } from './phrases';

export const files: typeof en = {
  sheets: { 
    summary: '요약', lines: '항목', classes: '수업', payments: '결제', expenses: '지출', transfers: '이체', year: '연간', months: '월별' },
  columns: {
    instructor: '강사', total: '합계', carriedIn: '전월 이월', gross: '지급 총액', payable: '실지급액', carriedOut: '다음 달 이월',
    advances: '가불금', toTransfer: '이체액', currency: '통화', month: '정산 월', line: '항목', working: '계산식', amount: '금액', basis: '근거',
    day: '날짜', time: '시간', class: '수업', minutes: '길이(분)', attended: '출석', noShows: '노쇼', pay: '급여 반영', payment: '구분',
    member: '회원', pass: '수강권', method: '결제 수단', creditedTo: '담당 강사', role: '역할', saleKind: '판매 유형', share: '배분율',
    wholeAmount: '전체 금액', facility: '센터', expense: '지출 항목', bank: '은행', account: '계좌번호', holder: '예금주',
  },
  accounts: {
    sales: '판매', refunds: '당월 판매분 환불', earlierRefunds: '이전 판매분 환불', income: '수입', instructorPay: '강사 급여',
    otherExpenses: '기타 지출', expenses: '지출', result: '손익',
  },
  methods: { app: '앱 결제', cash: '현금', card: '카드', bankTransfer: '계좌이체' },
  counted: '반영',
  roles: { instructor: '강사', assistant: '보조 강사' },
  saleKinds: { new: '신규', renewal: '재등록' },
  // These hold only names and figures.
  percent: en.percent,
  shares: en.shares,
  sale: '판매',
  refund: (saleMonth) => (saleMonth ? `환불(${monthName(saleMonth)} 판매분)` : '환불(이관 수강권)'),
  workbookTitle: (facilityName, month) => `${facilityName} ${monthName(month)} 정산`,
  amountsIn: (currency) => `금액 단위: ${currency}`,
  pdf: {
    title: (instructorName, month, facilityName) => `${instructorName} · ${monthName(month)} · ${facilityName}`,
    heading: (month) => `${monthName(month)} 급여 정산서`,
    classesHeld: '진행한 수업',
    classesAssisted: '보조한 수업',
    netSales: '순매출',
    locked: '마감',
    lockedBy: (date, author) => `${date}, ${author}`,
    noLines: '이 달에는 급여 규칙이나 조정이 없습니다.',
    payout: '지급 내역',
    payments: '판매 및 환불',
    page: (page, pages) => `${page} / ${pages}쪽`,
    missing: (mark) => `${mark} 표시는 이 PDF에 인쇄할 수 없는 글자입니다. 전체 내용은 앱과 Excel 파일에서 확인해 주세요.`,
  },
};
