import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode, messageOf } from '../../api';
import type { SlotChoice } from '../../api/bookings';
import { usePay, useQuote } from '../../api/checkout';
import { isRefusal } from '../../api/errors';
import { Empty, Missing, Page } from '../../components';
import { useNav, type ScreenProps } from '../../navigation';
import { CheckoutForm } from './CheckoutForm';

function slotOf({
  sessionId,
  classTypeId,
  instructorId,
  startsAt,
}: ScreenProps<'Checkout'>): SlotChoice | undefined {
  if (sessionId) return { sessionId };
  return classTypeId && startsAt ? { classTypeId, instructorId, startsAt } : undefined;
}

export function CheckoutScreen(params: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { facilityId, passTypeId } = params;
  const goods = { passTypeId, slot: slotOf(params) };
  const pay = usePay();
  // While the user pays, their own hold would make the slot look taken.
  const quote = useQuote(goods, !pay.isPending && !pay.isSuccess);
  const refused = isRefusal(quote.error);
  if (quote.data && !refused) return <CheckoutForm goods={goods} quote={quote.data} pay={pay} />;

  const ownClash = hasCode(quote.error, 'alreadyBooked') || hasCode(quote.error, 'bookingOverlaps');
  const action = ownClash
    ? { label: t('booking.checkout.seeBookings'), onPress: () => nav.go('Bookings') }
    : {
        label: t('booking.checkout.chooseAnother'),
        onPress: () => nav.finishAt('SlotPicker', { facilityId }),
      };
  return (
    <Page title={t('booking.checkout.title')}>
      {refused ? (
        <Empty
          icon="warning"
          tone="warning"
          title={messageOf(quote.error)}
          message={
            hasCode(pay.error, 'offerGone') || hasCode(pay.error, 'paymentTimedOut')
              ? messageOf(pay.error)
              : undefined
          }
          action={action}
        />
      ) : (
        <Missing query={quote} />
      )}
    </Page>
  );
}
