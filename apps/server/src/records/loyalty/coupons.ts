import type { Day, Instant } from '@facility/domain/calendar';
import { fromBasisPoints } from '@facility/domain/money';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { day } from '../../http/fields';
import type { Member } from '../members/repository';
import { listCoupons } from './repository';
import type { Coupon } from './repository';

export const usableCoupon = z.object({
  id: z.string(),
  name: z.string(),
  discountPct: z.number().nullable(),
  discountAmount: z.int().nullable(),
  expiresOn: day,
});

export const couponView = z
  .object({
    id: z.string(),
    name: z.string(),
    levelId: z.string().nullable(),
    discountPct: z.number().nullable(),
    discountAmount: z.int().nullable(),
    expiresOn: day,
    /** Whether the member asked about has used it. */
    used: z.boolean(),
  })
  .meta({ id: 'DeskCoupon' });

export type CouponView = z.infer<typeof couponView>;

export const toCouponView = (coupon: Coupon & { usedAt?: Instant | null }): CouponView => ({
  ...coupon,
  discountPct: coupon.discountBasisPoints === null ? null : fromBasisPoints(coupon.discountBasisPoints),
  used: typeof coupon.usedAt === 'number',
});

/** The member's own coupons and their level's, which they have neither used nor put into a checkout. */
export async function listUsableCoupons(
  db: Db,
  member: Pick<Member, 'id' | 'levelId'>,
  today: Day,
): Promise<CouponView[]> {
  const coupons = await listCoupons(db, member.levelId ? [member.levelId] : [], member, today);
  return coupons.map(toCouponView).filter(({ used }) => !used);
}
