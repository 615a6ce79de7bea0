import { expect, test } from 'vitest';
import { billFor } from './pricing';

const percent = (discountPct) => ({ discountPct, discountAmount: null });
const fixed = (discountAmount) => ({ discountPct: null, discountAmount });

test.each([
  [25_000, undefined, 0, [0, 0, 25_000]],
  [25_000, percent(10), 2000, [2500, 2000, 20_500]],
  [999, percent(12.5), 0, [125, 0, 874]],
  [25_000, fixed(20_000), 9000, [20_000, 5000, 0]],
  [25_000, fixed(30_000), 9000, [25_000, 0, 0]],
])('%i with %j and %i of mileage', (price, coupon, mileage, [couponDiscount, mileageUsed, total]) => {
  expect(billFor(price, coupon, mileage)).toEqual({ price, couponDiscount, mileageUsed, total });
});
