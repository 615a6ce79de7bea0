import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { forgetEndedPayment, isFor, resumePayment, usePayment } from '../../api/payment';
import { Strip } from '../../components';
import { useOpenParams } from '../../navigation';
import { goodsOf, receiptTitle, useOpenReceipt, useWaitingMessage } from './paymentParts';

/** Follows the user's payment on every screen but its own checkout, which does that itself. */
export function PaymentStrip(): ReactNode {
  const { t } = useTranslation();
  const payment = usePayment();
  const waiting = useWaitingMessage(payment?.name);
  const openReceipt = useOpenReceipt();
  const { facilityId, passTypeId, ...slot } = useOpenParams() ?? {};
  useEffect(resumePayment, []);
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
    default:
      return <Strip {...strip} icon="card" title={t('payment.inProgress')} message={waiting} />;
  }
}
