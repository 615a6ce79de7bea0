import type { teamPay as en } from '../en/teamPay';
import type { Korean } from './twin';

export const teamPay: Korean<typeof en> = {
  role: { label: '반영할 수업', lead: '진행한 수업', assistant: '보조한 수업' },
  saleKind: {
    label: '반영할 판매',
    hint: '이 센터의 수강권을 가진 적이 있는 회원에게 판매하면 재등록입니다.',
    all: '전체',
    new: '신규',
    renewal: '재등록',
  },
  salesOf: {
    label: '매출 대상',
    own: '본인 매출',
    hint: '팀 매출에 본인 매출을 넣으려면 본인도 선택해 주세요. 강사에게는 팀 합계만 보입니다.',
  },
  minAmount: '수업당 하한',
  maxAmount: '수업당 상한',
  limitsHint: '최소 인원을 정하지 않으면 참석자가 없는 수업에도 하한 금액을 지급합니다.',
  templates: {
    salaried: '월급제',
    perClass: '수업당',
    ptShare: 'PT 배분',
    copy: '다른 강사 복사',
    perHead: '인원당',
    renewals: '신규/재등록',
    assistant: '보조 강사',
    teamLead: '팀장',
  },
  rates: {
    newSales: { rate: '신규 매출 요율', detail: '이 센터의 수강권이 처음인 회원에게 한 판매' },
    renewals: { rate: '재등록 매출 요율', detail: '이 센터의 수강권을 가진 적이 있는 회원에게 한 판매' },
    assistedClass: { rate: '보조 그룹 수업당 단가', detail: '보조 강사로 지정된 그룹 수업마다 지급' },
    assistedHour: { rate: '보조 시간당 단가', detail: '보조한 수업 시간만큼 지급' },
    teamSales: { rate: '팀 매출 요율', detail: '팀의 담당 매출에서 환불을 뺀 금액의 일정 비율' },
  },
  team: '팀원',
};
