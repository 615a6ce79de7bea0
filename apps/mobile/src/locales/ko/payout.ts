import type { payout as en } from '../en/payout';
import type { Korean } from './twin';

export const payout: Korean<typeof en> = {
  toTransferAmount: '이체할 금액 {{amount}}',
  advance: {
    add: '가불금 추가',
    about:
      '{{month}} 마감 전에 {{name}} 강사에게 미리 준 금액입니다. 이체할 금액에서 빠지며, 합계와 세금은 바뀌지 않습니다.',
    direction: '구분',
    given: '가불',
    paidBack: '상환',
    amount: '금액',
    day: '주고받은 날',
    remove: '가불금 삭제',
    removeQuestion: '가불금 {{amount, 을/를}} 삭제할까요?',
  },
  account: {
    title: '계좌 정보',
    about: '{{name}} 강사와 이 센터의 운영자만 볼 수 있습니다.',
    bank: '은행',
    number: '계좌 번호',
    holder: '예금주',
    none: '계좌 없음',
    changedOn: '{{day}} 변경',
    remove: '계좌 삭제',
    removeQuestion: '{{name}} 강사의 계좌를 삭제할까요?',
  },
  transfers: {
    title: '급여 이체',
    detail: '계좌, 금액, 은행 이체용 파일',
    export: '은행 이체용 파일',
    total: '이체할 금액',
    missing_other:
      '강사 {{count}}명의 계좌가 없습니다. 추가하지 않으면 파일의 해당 행에는 금액만 들어갑니다.',
    none: '이체할 금액이 없습니다',
    noneNext: '지급 완료로 표시한 강사는 이 목록과 파일에서 빠집니다.',
    draft: '{{month, 은/는}} 아직 마감 전입니다',
    draftNext: '점검하고 마감하면 이체 목록이 여기에 표시됩니다.',
    xlsx: '계좌 번호 맨 앞의 0이 유지됩니다',
    csv: '그대로 올리는 용도입니다. 스프레드시트로 열면 계좌 번호 맨 앞의 0이 사라집니다',
  },
  year: {
    title: '{{year}}년 급여',
    detail: '마감한 달을 모은 세무용 자료',
    through: '{{month}}까지 마감',
    export: '연간 내보내기',
    months_other: '{{count}}개월',
    gross: '지급 총액',
    none: '{{year}}년에 마감한 급여가 없습니다',
    noneNext: '마감한 달부터 여기에 집계됩니다.',
    xlsx: '강사별 연간 합계와 월별 내역을 시트별로 정리',
    csv: '강사별/월별 지급 총액, 세금, 실지급액',
  },
};
