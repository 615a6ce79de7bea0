import { monthOf } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { fromBasisPoints } from '@facility/domain/money';
import { isLocked } from '@facility/domain/openMonth';
import { mileageEarned, mileageShare } from '@facility/domain/passes/mileage';
import { remainingValueOf, visitValueOf } from '@facility/domain/passes/value';
import { conflict, invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { addMileage } from '../../records/loyalty/mileageRepository';
import { assertNoRefundPending, readPassSnapshot } from '../../records/passChanges/lockPass';
import { updatePass } from '../../records/passes/repository';
import { updatePayment } from '../../records/payments/repository';
import { listRefundsOf } from '../../records/payments/saleRepository';
import { paymentInstant } from '../../records/sales/saleDay';
import { assertDeskSale, editSale } from './editSale';
import type { SaleEdit } from './editSale';
import { listPassesOfSale } from './repository';
import type { SaleCorrection, SaleView } from './schemas';

/** The pass that was sold, and each that it was transferred to, are worth what was really paid. */
async function revaluePasses({ tx, facility, sale, now }: SaleEdit, difference: number): Promise<void> {
  let movedValue: number | undefined;
  for (const { id } of await listPassesOfSale(tx, sale.id)) {
    const held = await readPassSnapshot(tx, facility, id, now);
    const { pass, freezes } = held;
    assertNoRefundPending(held);
    if (pass.state === 'changed') {
      throw conflict('passChangedSince', 'amount');
    }
    const value = pass.value + difference;
    const visitValue = visitValueOf(value, pass.totalSessions);
    const firstVisit = held.bookings[0] && dayAt(held.bookings[0].startsAt, facility.timeZone);
    if (visitValue !== pass.visitValue && firstVisit && isLocked(facility, firstVisit)) {
      throw conflict({ code: 'visitValueLocked', month: monthOf(firstVisit) }, 'amount');
    }
    await updatePass(tx, id, { value, visitValue, movedValue });
    const use = { today: dayAt(pass.endedAt ?? now, facility.timeZone), freezes, futureBookings: 0 };
    movedValue = remainingValueOf({ ...pass, value, state: 'active' }, use).remainingValue;
  }
}

async function correctAmount(edit: SaleEdit, amount: number): Promise<void> {
  const { tx, facility, sale, now } = edit;
  if (amount < sale.refundedAmount) {
    throw conflict(
      { code: 'belowRefunds', amount: sale.refundedAmount, currency: facility.currency },
      'amount',
    );
  }
  await revaluePasses(edit, amount - sale.amount);
  const earned = mileageEarned(amount, fromBasisPoints(sale.mileageBasisPoints));
  const kept = (mileage: number, paid: number): number =>
    mileage - mileageShare(mileage, sale.refundedAmount, paid);
  await updatePayment(tx, sale.id, { amount, mileageEarned: earned });
  await addMileage(tx, {
    memberId: sale.memberId,
    delta: kept(earned, amount) - kept(sale.mileageEarned, sale.amount),
    cause: 'corrected',
    paymentId: sale.id,
    at: now,
  });
}

async function correctDate({ tx, facility, sale, now }: SaleEdit, paidOn: Day): Promise<void> {
  const paidAt = paymentInstant(facility, paidOn, now);
  const [refund] = await listRefundsOf(tx, sale.id);
  const refundedAt = refund?.createdAt ?? now;
  const refundedOn = dayAt(refundedAt, facility.timeZone);
  if (paidOn > refundedOn) {
    throw conflict({ code: 'afterRefund', day: refundedOn }, 'paidOn');
  }
  await updatePayment(tx, sale.id, { paidAt: Math.min(paidAt, refundedAt) });
}

/** Puts right what was typed. It is no refund: the sale reads as if it had been entered this way. */
export const correctSale = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  input: SaleCorrection,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { tx, facility, sale } = edit;
    assertDeskSale(sale);
    const { amount = sale.amount, method = sale.method, paidOn = edit.paidOn } = input;
    const from = { amount: sale.amount, method: sale.method, paidOn: edit.paidOn };
    if (amount === from.amount && method === from.method && paidOn === from.paidOn) {
      throw invalid('nothingToCorrect', 'amount');
    }
    if (amount !== from.amount) await correctAmount(edit, amount);
    if (paidOn !== from.paidOn) await correctDate(edit, paidOn);
    if (method !== from.method) await updatePayment(tx, sale.id, { method });
    const [{ passName }, { currency }] = [sale, facility];
    await edit.note(
      {
        code: 'sale.corrected',
        passName,
        currency,
        from,
        to: { amount, method, paidOn },
        reason: input.reason,
      },
      { statements: { instructorIds: [sale.instructorId], months: [from.paidOn, paidOn].map(monthOf) } },
    );
  });
