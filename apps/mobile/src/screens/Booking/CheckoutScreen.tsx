import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode, messageOf } from '../../api';
import { useQuote } from '../../api/checkout';
import { isRefusal } from '../../api/errors';
import { useIsInSight } from '../../api/hooks';
import { forgetEndedPayment, isFor, isUnfinished, usePayment, type Payment } from '../../api/payment';
import { Banner, Empty, Missing, Page, toast } from '../../components';
import { useNav, type ScreenProps } from '../../navigation';
import { CheckoutForm } from './CheckoutForm';
import { PayOnPage } from './PayOnPage';
import { goodsOf, receiptTitle, useOpenReceipt, useWaitingMessage } from './paymentParts';

/** Opens a paid payment's receipt, and forgets a failure once the user leaves the screen that showed it. */
function useEnding(payment: Payment | null): void {
  const openReceipt = useOpenReceipt();
  const status = useIsInSight() && payment?.status;
  const finish = useEffectEvent(() => {
    if (payment?.status !== 'paid') return;
    toast(receiptTitle(payment.receipt, payment.name));
    openReceipt(payment.receipt);
  });
  useEffect(() => {
    if (status === 'paid') finish();
    return status === 'failed' ? forgetEndedPayment : undefined;
  }, [status]);
}

export function CheckoutScreen(params: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { facilityId } = params;
  const goods = goodsOf(params);
  const payment = usePayment((latest) => (isFor(latest, goods) ? latest : null));
  const waiting = useWaitingMessage(payment?.name);
  useEnding(payment);
  const [isBought, setIsBought] = useState(false);
  if (payment?.status === 'paid' && !isBought) setIsBought(true);
  // The user's own hold, and then their booking, would make the slot look taken and the coupon used.
  const quote = useQuote(goods, !isUnfinished(payment) && !isBought);
  const refused = isRefusal(quote.error);
  if (payment?.status === 'onPage') return <PayOnPage name={payment.name} />;
  if (quote.data && !refused) return <CheckoutForm goods={goods} quote={quote.data} />;

  const failure = payment?.status === 'failed' ? payment.message : undefined;
  const ownClash = hasCode(quote.error, 'alreadyBooked') || hasCode(quote.error, 'bookingOverlaps');
  const action = ownClash
    ? { label: t('booking.checkout.seeBookings'), onPress: () => nav.go('Bookings') }
    : {
        label: t('booking.checkout.chooseAnother'),
        onPress: () => nav.finishAt('SlotPicker', { facilityId, day: params.day }),
      };
  return (
    <Page title={t('booking.checkout.title')}>
      {!!failure && failure !== quote.error?.message && <Banner tone="danger" message={failure} />}
      {isUnfinished(payment) ? (
        <Empty icon="card" title={t('payment.inProgress')} message={waiting} />
      ) : refused ? (
        <Empty icon="warning" tone="warning" title={messageOf(quote.error)} action={action} />
      ) : (
        <Missing query={quote} />
      )}
    </Page>
  );
}
