import type { mileage as en } from '../en/mileage';

export const mileage: typeof en = {
  imported: () => '가져오기로 이관',
  earned: (passName) => `${passName} 구매 적립`,
  spent: (passName) => `${passName} 구매에 사용`,
  notBought: (passName) => `${passName} 구매 미완료로 반환`,
  corrected: (passName) => `${passName} 판매 정정 반영`,
  voided: (passName) => `${passName} 판매 무효 처리로 회수`,
  takenBack: (passName) => `${passName} 환불로 회수`,
  returned: (passName) => `${passName} 환불로 반환`,
};
