import type { Credit } from '../../../credits';
import type { NameOf } from '../../activityValues';
import { saleDifferences } from '../../differences';
import type { sales as en } from '../../en/activity/sales';
import { money } from '../../figures';
import type { Money } from '../../values';
import { files } from '../files';
import { withParticle } from '../particles';
import { instructor } from './phrases';

const amountOf = (sum: Money): string => withParticle(money(sum), '을/를');

/** "하나", or "하나 60%·준 40%". */
const credited = (credits: readonly Credit[], nameOf: NameOf): string =>
  credits.length < 2
    ? instructor(credits[0]?.instructorId ?? null, nameOf)
    : credits.map(({ instructorId, pct }) => `${instructor(instructorId, nameOf)} ${pct}%`).join('·');

export const sales: typeof en = {
  'sale.recorded': (sale) => `${sale.passName} 판매를 ${withParticle(money(sale), '으로/로')} 등록했습니다.`,
  'sale.recordedWithDeposit': (sale) =>
    `${sale.passName} 판매를 ${withParticle(money({ ...sale, amount: sale.price }), '으로/로')} 등록하고 계약금 ${amountOf(sale)} 받았습니다.`,
  'sale.paidInApp': (sale) => `앱에서 ${sale.passName} 대금 ${amountOf(sale)} 결제했습니다.`,
  'sale.corrected': (correction, formats) => {
    const differences = saleDifferences(correction, {
      price: (from, to) => `가격 ${from} → ${to}`,
      amount: (from, to) => `결제 금액 ${from} → ${to}`,
      paidOn: (from, to) => `결제일 ${formats.date(from)} → ${formats.date(to)}`,
      method: (from, to) => `결제 수단 ${files.methods[from]} → ${files.methods[to]}`,
    });
    return `${correction.passName} 판매를 정정했습니다(${differences.join(', ')}).`;
  },
  'sale.voided': (sale) => `${sale.passName} 판매(${money(sale)})를 무효 처리했습니다.`,
  'sale.credited': ({ passName, from, to }, _, nameOf) =>
    `${passName}의 담당 강사를 변경했습니다(${credited(from, nameOf)} → ${credited(to, nameOf)}).`,
  'sale.ownCredit': ({ passName, from, to }) =>
    `${passName}의 내 배분율이 ${from}%에서 ${to}%로 변경되었습니다.`,
  'sale.kindStated': ({ passName, renewal }) =>
    renewal === null
      ? `${passName} 판매의 재등록 여부를 이전 수강권에 따라 정하도록 했습니다.`
      : `${passName} 판매를 ${renewal ? '재등록으로' : '신규로'} 지정했습니다.`,
  'sale.paymentTaken': (payment) => `${payment.passName}의 미수금 중 ${amountOf(payment)} 받았습니다.`,
  'sale.paymentVoided': (payment) => `${payment.passName} 결제(${money(payment)})를 무효 처리했습니다.`,
  'sale.writtenOff': (part) => `${part.passName}의 미수금 ${amountOf(part)} 면제했습니다.`,
  'sale.writeOffUndone': (part) => `${part.passName}의 미수금 ${money(part)} 면제를 취소했습니다.`,
  'sale.refundAsked': (refund) =>
    `결제 대행사에 ${refund.passName} 대금 ${money(refund)}의 환불을 요청했습니다.`,
  'sale.refundFailed': (refund) => `${refund.passName} 대금 ${money(refund)}의 환불에 실패했습니다.`,
  'sale.refunded': (refund) => `${refund.passName} 대금 ${amountOf(refund)} 환불했습니다.`,
};
