import type { Instant } from '@facility/domain/calendar';
import { CURRENCIES, fromBasisPoints } from '@facility/domain/money';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { listUsableCoupons, usableCoupon } from '../../records/loyalty/coupons';
import { listStandings } from './repository';

export const benefits = z.object({
  memberId: z.string(),
  facilityId: z.string(),
  facilityName: z.string(),
  currency: z.enum(CURRENCIES),
  levelName: z.string().nullable(),
  mileageRatePct: z.number(),
  mileage: z.int(),
  coupons: z.array(usableCoupon),
});

/** The user's level, mileage and coupons at each facility where they are a member. */
export async function readBenefits(
  db: Db,
  userId: string,
  now: Instant,
): Promise<z.infer<typeof benefits>[]> {
  return Promise.all(
    (await listStandings(db, userId)).map(async (member) => ({
      ...member,
      memberId: member.id,
      mileageRatePct: fromBasisPoints(member.mileageBasisPoints ?? 0),
      coupons: await listUsableCoupons(db, member, dayAt(now, member.timeZone)),
    })),
  );
}
