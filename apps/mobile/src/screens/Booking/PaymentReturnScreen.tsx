import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayment } from '../../api/payment';
import { Empty, Loading, Page } from '../../components';
import { useNav } from '../../navigation';
import { checkoutOf } from './paymentParts';

/** Where a provider's page leads back to. It goes on to the payment's checkout, which shows how it stands. */
export function PaymentReturnScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const payment = usePayment();
  useEffect(() => {
    if (payment && payment.status !== 'unknown') nav.finishAt('Checkout', checkoutOf(payment));
  }, [payment, nav]);
  return (
    <Page title={t('payment.region')}>
      {payment ? (
        <Loading />
      ) : (
        <Empty
          icon="card"
          title={t('payment.noneHere')}
          message={t('payment.noneHereHint')}
          action={{ label: t('booking.checkout.seeBookings'), onPress: () => nav.go('Bookings') }}
        />
      )}
    </Page>
  );
}
