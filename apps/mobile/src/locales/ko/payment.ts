import type { payment as en } from '../en/payment';
import type { Korean } from './twin';

export const payment: Korean<typeof en> = {
  region: '결제',
  inProgress: '결제 진행 중',
  waiting: '{{name}} 결제 결과를 기다리고 있습니다. 다시 결제하지 않아도 됩니다.',
  waitingOffline: '오프라인 상태입니다. 다시 연결되면 {{name}} 결제 결과를 알려 드립니다.',
  anotherFirst: '{{name}} 결제가 끝나면 결제할 수 있습니다.',
  onPage: '결제를 마쳐 주세요',
  onPageHint:
    '결제 페이지에서 {{name, 을/를}} 결제해 주세요. 시작한 때부터 10분 동안 확보해 둡니다. 이미 결제했다면 잠시 후 화면이 바뀝니다.',
  onPageStrip: '{{name}} 결제가 끝나지 않았습니다. 눌러서 계속하거나 취소해 주세요.',
  openPage: '결제 페이지 열기',
  giveUp: '결제 취소',
  giveUpTitle: '결제를 취소할까요?',
  giveUpMessage: '구매되지 않으며, 사용한 쿠폰과 마일리지는 돌려드립니다.',
  keepPaying: '계속 결제',
  gaveUp: '결제를 취소했습니다',
  noneHere: '진행 중인 결제가 없습니다',
  noneHereHint: '결제를 마쳤다면 예약이나 수강권에서 확인할 수 있습니다.',
  booked: '1회권 예약을 마쳤습니다',
  bought: '{{name, 을/를}} 구매했습니다',
  paid: '결제가 완료되었습니다. 눌러서 확인해 주세요.',
  failed: '{{name, 을/를}} 구매하지 못했습니다',
  notMade: '결제되지 않았으며 청구된 금액도 없습니다. 다시 시도해 주세요.',
  dismiss: '닫기',
};
