import type { PassKind } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../api/checkout';
import { Panel, PanelRow } from '../../components';
import { formatLocalMoment } from '../../locales';

interface TermsProps {
  kind: PassKind;
  terms: Quote['terms'];
  /** For a ticket that is being bought: its own deadline is shown. */
  slot?: Quote['slot'];
}

/** What a buyer accepts, and what the pass then keeps. */
export function Terms({ kind, terms, slot }: TermsProps): ReactNode {
  const { t } = useTranslation();
  const tooLate = slot?.canStillCancel === false;

  function cancelling(): string {
    if (!slot) return t('booking.checkout.cancelWindow', { count: terms.cancelWindowHours });
    if (tooLate) return t('booking.checkout.tooLateToCancel');
    return t('booking.checkout.cancelUntil', { moment: formatLocalMoment(slot.cancelDeadline) });
  }

  function refunds(): string {
    if (kind === 'oneTime')
      return t(tooLate ? 'booking.checkout.ticketNoRefund' : 'booking.checkout.ticketRefund');
    if (terms.refundFeePct === 0) return t('booking.checkout.passRefund');
    return t('booking.checkout.passRefundWithFee', { pct: terms.refundFeePct });
  }

  return (
    <Panel>
      <PanelRow
        icon="clock"
        danger={tooLate}
        label={t('booking.checkout.cancelling')}
        detail={cancelling()}
      />
      <PanelRow icon="refund" label={t('booking.checkout.refunds')} detail={refunds()} />
      {!!terms.houseRules && (
        <PanelRow icon="shield" label={t('booking.checkout.houseRules')} detail={terms.houseRules} />
      )}
    </Panel>
  );
}
