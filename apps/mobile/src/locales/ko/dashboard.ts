import type { dashboard as en } from '../en/dashboard';
import type { Korean } from './twin';

export const dashboard: Korean<typeof en> = {
  title: '대시보드',
  help: '신규 회원은 최근 30일 안에 첫 수강권을 등록한 회원입니다.\n만료 예정 회원은 수강권이 14일 안에 끝나는데 아직 재등록하지 않은 회원입니다.\n안 읽은 공지는 최근 30일의 공지 중 이용 중인 회원 누군가가 열어 보지 않은 공지입니다.',
  greeting: '{{name}} 님, 안녕하세요',
  welcome: '환영합니다',
  kiosk: '데스크 체크인',
  newMembers: '신규 회원(30일)',
  expiring: '14일 내 만료',
  openInquiries: '미답변 문의',
  unreadNotices: '안 읽은 공지',
  inflow: '신규 회원 유입 경로',
  noInflow: '최근 30일 동안 신규 회원이 없습니다. 수강권을 판매하면 유입 경로가 여기에 표시됩니다.',
  today: '오늘 수업',
  seeAll: '모두 보기',
  nothingToday: '오늘은 수업이 없습니다',
  openSchedule: '일정에서 수업을 추가해 주세요.',
  checklist: {
    title: '시작 체크리스트',
    progress: '{{total}}개 중 {{done}}개 완료',
    facility: { label: '센터 등록', detail: '이름, 지역, 시간대, 통화' },
    classType: { label: '수업 종류 추가', detail: '가르치는 수업이나 빌려줄 공간' },
    ticket: { label: '1회권 추가', detail: '처음 오는 분이 체험할 수 있게' },
    instructor: { label: '강사와 급여 추가', detail: '급여 없이 본인을 추가해도 됩니다' },
    session: { label: '수업 일정 추가', detail: '한 번만 또는 매주' },
  },
};
