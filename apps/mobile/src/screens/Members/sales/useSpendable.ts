import { useCoupons } from '../../../api/loyalty';
import { useMember } from '../../../api/members';
import type { Spendable } from '../../Loyalty/BenefitFields';

/** Someone who is not a member yet has nothing to spend. */
export function useSpendable(memberId: string | undefined): Spendable {
  const coupons = useCoupons(memberId).data ?? [];
  return {
    coupons: memberId ? coupons.filter(({ used }) => !used) : [],
    mileageBalance: Math.max(0, useMember(memberId).data?.mileage ?? 0),
  };
}
