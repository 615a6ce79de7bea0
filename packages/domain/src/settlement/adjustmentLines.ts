import { scale } from '../money';
import type { AdjustmentLine, ReversalLine } from './lines';
import type { Workload } from './workload';

export const adjustmentLines = ({ adjustments, month }: Workload): AdjustmentLine[] =>
  adjustments
    .filter((adjustment) => adjustment.month === month)
    .map((adjustment) => ({
      type: 'adjustment',
      id: adjustment.id,
      adjustment,
      quantity: adjustment.amount,
      unit: 'money',
      amount: adjustment.amount,
    }));

/**
 * It looks at everyone's refunds, because an adjustment often names a sale credited to someone else.
 * The share is taken of what was still refundable, so refunding all of that undoes the whole adjustment.
 */
export const reversalLines = ({ adjustments, everyone }: Workload): ReversalLine[] =>
  adjustments.flatMap((adjustment) => {
    const { sale } = adjustment;
    if (!sale || sale.unrefunded <= 0) return [];
    return everyone.refunds
      .filter(
        (refund) => sale.paymentIds.includes(refund.sale?.id ?? '') && refund.paidAt >= adjustment.createdAt,
      )
      .map((refund) => ({
        type: 'reversal',
        id: `${adjustment.id}_${refund.id}`,
        adjustment,
        refund,
        quantity: 0 - refund.amount,
        unit: 'money',
        amount: scale(-adjustment.amount, refund.amount, sale.unrefunded),
      }));
  });
