import { toBasisPoints } from '@facility/domain/money';
import { conflict, found, invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { lockFacility } from '../../records/facilities/facility';
import { toCouponView } from '../../records/loyalty/coupons';
import type { CouponView } from '../../records/loyalty/coupons';
import {
  archiveCoupon,
  getLevelInUse,
  insertCoupon,
  listCoupons,
  listLevels,
} from '../../records/loyalty/repository';
import { assertNotDeleted } from '../../records/members/memberRecord';
import { getMember } from '../../records/members/repository';
import type { NewCoupon } from './schemas';

/** For one member, or for all of a facility's levels together, so that no list of them needs pages. */
const MAX_COUPONS = 200;

/** A member's coupons, their level's included, or with no member every level's. */
export async function readCoupons(
  { database: { db }, clock }: Context,
  { facility }: StaffActor,
  memberId?: string,
): Promise<CouponView[]> {
  const member = memberId ? await getMember(db, facility.id, memberId) : null;
  const levelIds = (await listLevels(db, facility.id))
    .map((level) => level.id)
    .filter((levelId) => !member || member.levelId === levelId);
  return (await listCoupons(db, levelIds, member, dayAt(clock.now(), facility.timeZone))).map(toCouponView);
}

export function issueCoupon(
  { database, clock }: Context,
  { facility }: StaffActor,
  { name, memberId, levelId, discountPct, discountAmount, expiresOn }: NewCoupon,
): Promise<CouponView> {
  return database.write(async (tx) => {
    // Otherwise a merge could leave the coupon behind on the record that it empties.
    await lockFacility(tx, facility.id);
    if (memberId) assertNotDeleted(await getMember(tx, facility.id, memberId, 'memberId'), 'memberId');
    if (levelId) await getLevelInUse(tx, facility.id, levelId);
    if (!memberId === !levelId) {
      throw invalid('couponHolder', 'memberId');
    }
    if (!discountPct === !discountAmount) {
      throw invalid('couponDiscount', 'discountPct');
    }
    const now = clock.now();
    if (expiresOn < dayAt(now, facility.timeZone)) {
      throw invalid('couponExpired', 'expiresOn');
    }
    const levelIds = memberId ? [] : (await listLevels(tx, facility.id)).map((level) => level.id);
    const issued = await listCoupons(
      tx,
      levelIds,
      memberId ? { id: memberId } : null,
      dayAt(now, facility.timeZone),
    );
    if (issued.length >= MAX_COUPONS) {
      throw conflict({ code: 'tooManyCoupons', holder: memberId ? 'member' : 'levels', limit: MAX_COUPONS });
    }
    const coupon = {
      id: newId(),
      facilityId: facility.id,
      name,
      memberId: memberId ?? null,
      levelId: levelId ?? null,
      discountBasisPoints: discountPct ? toBasisPoints(discountPct) : null,
      discountAmount: discountAmount ?? null,
      expiresOn,
      createdAt: now,
      archivedAt: null,
    };
    await insertCoupon(tx, coupon);
    return toCouponView(coupon);
  });
}

export async function withdrawCoupon(
  { database, clock }: Context,
  actor: StaffActor,
  couponId: string,
): Promise<void> {
  await database.write(async (tx) =>
    found(await archiveCoupon(tx, actor.facility.id, couponId, clock.now()), 'coupon'),
  );
}
