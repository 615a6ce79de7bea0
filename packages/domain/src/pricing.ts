import { percentOf } from './money';

/** One of the two is set. */
export interface Discount {
  discountPct: number | null;
  discountAmount: number | null;
}

export interface Bill {
  price: number;
  couponDiscount: number;
  mileageUsed: number;
  total: number;
}

/** The coupon comes off first, then as much of the offered mileage as there is left to pay. */
export function billFor(price: number, coupon: Discount | undefined, mileage: number): Bill {
  const couponDiscount = Math.min(
    price,
    coupon?.discountAmount ?? percentOf(price, coupon?.discountPct ?? 0),
  );
  const mileageUsed = Math.min(price - couponDiscount, mileage);
  return { price, couponDiscount, mileageUsed, total: price - couponDiscount - mileageUsed };
}
