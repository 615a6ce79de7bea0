import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import type { Body, ItemOf } from './types';

const LEVELS = '/facilities/{facilityId}/levels';
const LEVEL = '/facilities/{facilityId}/levels/{levelId}';
const COUPONS = '/facilities/{facilityId}/coupons';
const COUPON = '/facilities/{facilityId}/coupons/{couponId}';
const MILEAGE = '/facilities/{facilityId}/members/{memberId}/mileage';

export type Level = ItemOf<typeof LEVELS>;
export type LevelInput = Body<typeof LEVELS> & { archived?: boolean };
export type Coupon = ItemOf<typeof COUPONS>;
export type MileageEntry = ItemOf<typeof MILEAGE>;

/** By rank, archived ones too. */
export function useLevels(): Query<Level[]> {
  const { facilityId } = useFacility();
  return useApiQuery(['levels', facilityId], () => api.GET(LEVELS, { params: { path: { facilityId } } }), {
    select: ({ items }) => items,
  });
}

/** Adds one, unless given an id. */
export function useSaveLevel(levelId?: string): Write<LevelInput, Level> {
  const { facilityId } = useFacility();
  return useApiMutation((body) =>
    levelId
      ? api.PATCH(LEVEL, { params: { path: { facilityId, levelId } }, body })
      : api.POST(LEVELS, { params: { path: { facilityId } }, body }),
  );
}

/** A member's, their level's included, or with no member every level's. */
export function useCoupons(memberId?: string): Query<Coupon[]> {
  const { facilityId } = useFacility();
  return useApiQuery(
    ['coupons', facilityId, memberId],
    () => api.GET(COUPONS, { params: { path: { facilityId }, query: { memberId } } }),
    { select: ({ items }) => items },
  );
}

export function useIssueCoupon(): Write<Body<typeof COUPONS>> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(COUPONS, { params: { path: { facilityId } }, body }));
}

export function useWithdrawCoupon(couponId: string): Write {
  const { facilityId } = useFacility();
  return useApiMutation(() => api.DELETE(COUPON, { params: { path: { facilityId, couponId } } }));
}

export function useMileageEntries(memberId: string): PagedQuery<MileageEntry> {
  const { facilityId } = useFacility();
  return usePagedQuery(['mileage', facilityId, memberId], (cursor) =>
    api.GET(MILEAGE, { params: { path: { facilityId, memberId }, query: { cursor } } }),
  );
}

export function useAdjustMileage(memberId: string): Write<Body<typeof MILEAGE>> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(MILEAGE, { params: { path: { facilityId, memberId } }, body }));
}
