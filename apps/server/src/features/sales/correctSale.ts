// Corrections put right what was typed. They are no refunds: the sale reads as if it had been entered that way.
import type { Day, Instant } from '@facility/domain/calendar';
import { fromBasisPoints } from '@facility/domain/money';
import { mileageEarned, mileageShare } from '@facility/domain/passes/mileage';
import { conflict, invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { addMileage } from '../../records/loyalty/mileageRepository';
import { updatePayment } from '../../records/payments/repository';
import { listRefundsOf } from '../../records/payments/saleRepository';
import type { Sale } from '../../records/payments/saleRepository';
import { deriveFromPasses } from '../../records/sales/renewals';
import { laterPaymentInstant, paymentInstant } from '../../records/sales/saleDay';
import { assertDeskSale, assertStillOpen, editSale } from './editSale';
import type { SaleEdit } from './editSale';
import { restatePasses } from './restatePasses';
import type { PaymentCorrection, SaleCorrection, SaleView } from './schemas';

async function correctAmount({ tx, facility, now }: SaleEdit, payment: Sale, amount: number): Promise<void> {
  const { id, memberId, refundedAmount } = payment;
  if (amount < refundedAmount) {
    throw conflict({ code: 'belowRefunds', amount: refundedAmount, currency: facility.currency }, 'amount');
  }
  const earned = mileageEarned(amount, fromBasisPoints(payment.mileageBasisPoints));
  const kept = (mileage: number, paid: number): number =>
    mileage - mileageShare(mileage, refundedAmount, paid);
  await updatePayment(tx, id, { amount, mileageEarned: earned });
  const delta = kept(earned, amount) - kept(payment.mileageEarned, payment.amount);
  await addMileage(tx, { memberId, delta, cause: 'corrected', paymentId: id, at: now });
}

/** What was paid together with the sale moves with it. Nothing comes before the sale, or after its own refund. */
async function correctDate(edit: SaleEdit, payment: Sale, paidOn: Day): Promise<Instant> {
  const { tx, facility, sale, payments, now } = edit;
  const isFirst = payment.id === sale.id;
  const moving = isFirst ? payments.filter(({ paidAt }) => paidAt === sale.paidAt) : [payment];
  let paidAt = isFirst
    ? paymentInstant(facility, paidOn, now)
    : laterPaymentInstant(facility, sale, paidOn, now);
  const keepBefore = (limit: Instant, code: 'afterRefund' | 'afterPayment'): void => {
    const day = dayAt(limit, facility.timeZone);
    if (paidOn > day) throw conflict({ code, day }, 'paidOn');
    paidAt = Math.min(paidAt, limit);
  };
  const next = isFirst && payments.find((other) => !moving.includes(other));
  if (next) keepBefore(next.paidAt, 'afterPayment');
  for (const { id } of moving) {
    const [refund] = await listRefundsOf(tx, id);
    if (refund) keepBefore(refund.createdAt, 'afterRefund');
  }
  for (const { id } of moving) await updatePayment(tx, id, { paidAt });
  if (isFirst) await deriveFromPasses(tx, facility, sale.memberId);
  return paidAt;
}

async function correct(edit: SaleEdit, payment: Sale, input: SaleCorrection): Promise<void> {
  const { tx, facility } = edit;
  assertStillOpen(edit, [payment]);
  assertDeskSale(payment);
  const from = {
    price: edit.price,
    amount: payment.amount,
    method: payment.method,
    paidOn: dayAt(payment.paidAt, facility.timeZone),
  };
  const {
    price = from.price,
    amount = from.amount,
    method = from.method,
    paidOn = from.paidOn,
    reason,
  } = input;
  const movesMoney = price !== from.price || amount !== from.amount;
  if (!movesMoney && method === from.method && paidOn === from.paidOn)
    throw invalid('nothingToCorrect', 'amount');

  if (amount !== from.amount) await correctAmount(edit, payment, amount);
  if (movesMoney) await restatePasses(edit, price);
  const paidAt = paidOn === from.paidOn ? payment.paidAt : await correctDate(edit, payment, paidOn);
  if (method !== from.method) await updatePayment(tx, payment.id, { method });
  const to = { price, amount, method, paidOn };
  await edit.note(
    { code: 'sale.corrected', passName: payment.passName, currency: facility.currency, from, to, reason },
    [payment, { paidAt }],
  );
}

/** Where one payment met the price, the price follows a corrected amount unless it is given too. */
export const correctSale = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  input: SaleCorrection,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { sale, payments } = edit;
    const isSingle = payments.length === 1;
    if (!isSingle && (input.amount !== undefined || input.method)) throw conflict('severalPayments');
    const isPlain = isSingle && sale.amount === edit.price;
    await correct(edit, sale, isPlain ? { ...input, price: input.price ?? input.amount } : input);
  });

/** The price stays, so the balance takes up the difference. */
export const correctPayment = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  input: PaymentCorrection,
): Promise<SaleView> => editSale(context, actor, paymentId, (edit) => correct(edit, edit.payment, input));
