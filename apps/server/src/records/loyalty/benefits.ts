// Paying with a coupon and mileage, in the app and at the desk alike. The caller holds the member's lock.
import type { Day, Instant } from '@facility/domain/calendar';
import { billFor } from '@facility/domain/pricing';
import type { Bill } from '@facility/domain/pricing';
import { conflict } from '@facility/domain/refusal';
import type { Db, Tx } from '../../database/database';
import type { Member } from '../members/repository';
import { listUsableCoupons } from './coupons';
import { addMileage } from './mileageRepository';
import { returnCoupon, spendCoupon } from './repository';

export interface Benefits {
  couponId?: string;
  mileage?: number;
}

export async function readBill(
  db: Db,
  member: Member,
  price: number,
  { couponId, mileage = 0 }: Benefits,
  today: Day,
): Promise<Bill> {
  const coupons = couponId ? await listUsableCoupons(db, member, today) : [];
  const coupon = coupons.find(({ id }) => id === couponId);
  if (couponId && !coupon) throw conflict('couponUnavailable', 'couponId');
  const bill = billFor(price, coupon, mileage);
  if (bill.mileageUsed > Math.max(0, member.mileage)) throw conflict('notEnoughMileage', 'mileage');
  return bill;
}

type Purchase = Pick<Bill, 'couponDiscount' | 'mileageUsed'> & { id: string; memberId: string };

export async function spendBenefits(
  tx: Tx,
  { id: paymentId, memberId, couponDiscount, mileageUsed }: Purchase,
  couponId: string | undefined,
  now: Instant,
): Promise<void> {
  if (couponId && couponDiscount > 0) await spendCoupon(tx, { couponId, memberId, paymentId, usedAt: now });
  await addMileage(tx, { memberId, delta: -mileageUsed, cause: 'spent', paymentId, at: now });
}

/** For a purchase that did not happen after all. */
export async function returnBenefits(
  tx: Tx,
  { id: paymentId, memberId, mileageUsed }: Purchase,
  now: Instant,
): Promise<void> {
  await returnCoupon(tx, paymentId);
  await addMileage(tx, { memberId, delta: mileageUsed, cause: 'notBought', paymentId, at: now });
}
