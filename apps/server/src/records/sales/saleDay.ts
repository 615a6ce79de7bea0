import type { Day, Instant } from '@facility/domain/calendar';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { invalid } from '@facility/domain/refusal';
import { dayAt, instantOf } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import type { Facility } from '../facilities/facility';
import { updatePayment } from '../payments/repository';
import { listDeskSaleTimes, listRefundsOf } from '../payments/saleRepository';

/** A back-dated sale has a day and no time, so it is put at noon. */
const noonOf = (day: Day, timeZone: string): Instant => instantOf(day, '12:00', timeZone);

export function paymentInstant(facility: Facility, paidOn: Day, now: Instant): Instant {
  const today = dayAt(now, facility.timeZone);
  if (paidOn > today) throw invalid('futureSale', 'paidOn');
  assertMonthOpen(facility, paidOn, 'paidOn');
  return paidOn === today ? now : noonOf(paidOn, facility.timeZone);
}

/** For a payment after a sale's first, which it never precedes. */
export function laterPaymentInstant(
  facility: Facility,
  sale: { paidAt: Instant },
  paidOn: Day,
  now: Instant,
): Instant {
  const day = dayAt(sale.paidAt, facility.timeZone);
  if (paidOn < day) throw invalid({ code: 'beforeSale', day }, 'paidOn');
  return Math.max(paymentInstant(facility, paidOn, now), sale.paidAt);
}

/** In a new time zone, back-dated sales keep the day that was typed. Other payments keep their real moment. */
export async function keepTypedSaleDays(
  tx: Tx,
  facility: Facility,
  timeZone: string,
  now: Instant,
): Promise<void> {
  for (const { id, paidAt, createdAt } of await listDeskSaleTimes(tx, facility.id)) {
    const day = dayAt(paidAt, facility.timeZone);
    if (paidAt === createdAt || paidAt !== noonOf(day, facility.timeZone)) continue;
    const [refund] = await listRefundsOf(tx, id);
    await updatePayment(tx, id, { paidAt: Math.min(noonOf(day, timeZone), refund?.createdAt ?? now) });
  }
}
