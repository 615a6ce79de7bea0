import type { Day, Instant } from '@facility/domain/calendar';
import { MAX_AMOUNT, sum } from '@facility/domain/money';
import { invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { Facility } from '../facilities/facility';
import { readBill, spendBenefits } from '../loyalty/benefits';
import { getMember } from '../members/repository';
import { assertFirstDay, getPassTypeOnSale } from '../passes/assignable';
import { issuePass } from '../passes/issuePass';
import { readFirstDay } from '../passes/renewalDays';
import { readCredits } from './credits';
import type { DeskOrder } from './deskOrder';
import { recordSale } from './recordSale';

interface Counter {
  facility: Facility;
  memberId: string;
  /** Who sells it. */
  userId: string;
  now: Instant;
  /** The day from which the pass is wanted, where that is not the day of payment. */
  wantedFrom?: Day;
}

/** Issues the pass and records its sale. The caller holds the member's lock. */
export async function sellAtDesk(
  tx: Tx,
  { facility, memberId, userId, now, wantedFrom }: Counter,
  order: DeskOrder,
): Promise<{ saleId: string; membershipId: string }> {
  const today = dayAt(now, facility.timeZone);
  const { amount, method, otherPayments = [], couponId, renewal, paidOn = today } = order;
  const passType = await getPassTypeOnSale(tx, facility.id, order.passTypeId, { memberId, now });
  const tenders = [{ amount, method }, ...otherPayments];
  const paid = sum(tenders.map((tender) => tender.amount));
  const price = order.price ?? (couponId || order.mileage ? passType.price : Math.min(paid, MAX_AMOUNT));
  const member = await getMember(tx, facility.id, memberId);
  const { total, couponDiscount, mileageUsed } = await readBill(tx, member, price, order, today);
  if (paid > total) {
    throw invalid({ code: 'abovePrice', amount: paid - total, currency: facility.currency }, 'price');
  }

  const from = wantedFrom ?? paidOn;
  const startsOn = order.startsOn ?? (await readFirstDay(tx, memberId, passType, from));
  assertFirstDay(passType, startsOn, from);
  const id = newId();
  const pass = await issuePass(
    tx,
    {
      facility,
      memberId,
      passType,
      origin: 'desk',
      purchaseId: id,
      value: total,
      startsOn,
      by: { userId },
      now,
    },
    { owed: total - paid },
  );
  const credits = (await readCredits(tx, facility.id, order)) ?? [];
  const discounts = { couponDiscount, mileageUsed };
  await recordSale(tx, facility, pass, { id, tenders, paidOn, credits, renewal, userId, discounts });
  await spendBenefits(tx, { id, memberId, ...discounts }, couponId, now);
  return { saleId: id, membershipId: pass.id };
}
