import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api';
import type { Goods, Receipt } from '../../api/checkout';
import { forgetEndedPayment, type Payment } from '../../api/payment';
import { useNav, type ScreenProps } from '../../navigation';

export function goodsOf(params: ScreenProps<'Checkout'>): Goods {
  const { passTypeId, sessionId, classTypeId, instructorId, startsAt } = params;
  if (sessionId) return { passTypeId, slot: { sessionId } };
  return { passTypeId, slot: classTypeId && startsAt ? { classTypeId, instructorId, startsAt } : undefined };
}

export function checkoutOf({ facilityId, goods }: Payment): ScreenProps<'Checkout'> {
  const { passTypeId, slot } = JSON.parse(goods) as { passTypeId: string; slot?: object };
  return { facilityId, passTypeId, ...slot };
}

export const receiptTitle = ({ bookingId }: Receipt, name: string): string =>
  bookingId ? t('payment.booked') : t('payment.bought', { name });

export function useWaitingMessage(name = ''): string {
  return useTranslation().t(useIsOnline() ? 'payment.waiting' : 'payment.waitingOffline', { name });
}

export function useOpenReceipt(): (receipt: Receipt) => void {
  const nav = useNav();
  return ({ bookingId, membershipId }) => {
    if (bookingId) nav.finishAt('BookingDetail', { bookingId });
    else nav.finishAt('MembershipDetail', { membershipId });
    forgetEndedPayment();
  };
}
