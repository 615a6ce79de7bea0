import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askAboutPage, forgetEndedPayment, isFor, resumePayment, usePayment } from '../../api/payment';
import { Strip } from '../../components';
import { useNav, useOpenParams } from '../../navigation';
import { onForeground } from '../../onForeground';
import { checkoutOf, goodsOf, receiptTitle, useOpenReceipt, useWaitingMessage } from './paymentParts';

/** Follows the user's payment on every screen but its own checkout, which does that itself. */
export function PaymentStrip(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const payment = usePayment();
  const waiting = useWaitingMessage(payment?.name);
  const openReceipt = useOpenReceipt();
  const { facilityId, passTypeId, ...slot } = useOpenParams() ?? {};
  useEffect(resumePayment, []);
  useEffect(() => onForeground(askAboutPage), []);
  const isAtItsCheckout =
    !!facilityId && !!passTypeId && isFor(payment, goodsOf({ ...slot, facilityId, passTypeId }));
  if (!payment || isAtItsCheckout) return null;

  const strip = { label: t('payment.region'), isFirst: true };
  const ended = { ...strip, dismiss: { label: t('payment.dismiss'), onPress: forgetEndedPayment } };
  switch (payment.status) {
    case 'paid':
      return (
        <Strip
          {...ended}
          tone="success"
          icon="checkCircle"
          title={receiptTitle(payment.receipt, payment.name)}
          message={t('payment.paid')}
          onPress={() => openReceipt(payment.receipt)}
        />
      );
    case 'failed':
      return (
        <Strip
          {...ended}
          tone="danger"
          icon="warning"
          title={t('payment.failed', { name: payment.name })}
          message={payment.message}
        />
      );
    case 'onPage':
      return (
        <Strip
          {...strip}
          icon="card"
          title={t('payment.onPage')}
          message={t('payment.onPageStrip', { name: payment.name })}
          onPress={() => nav.go('Checkout', checkoutOf(payment))}
        />
      );
    default:
      return <Strip {...strip} icon="card" title={t('payment.inProgress')} message={waiting} />;
  }
}
