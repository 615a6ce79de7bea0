import { formatMoney } from '@facility/domain/money';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefundTicket, type Booking } from '../../api/bookings';
import { Banner, Button, confirm, Inline, toastError } from '../../components';
import { useNav } from '../../navigation';

type Refund = NonNullable<Booking['ticketRefund']>;

const isStillValid = ({ session, facility }: Booking): boolean => session.day >= facility.today;

/** A sentence about the money, and then one about the coupon and mileage that paid too. */
function withBenefits(sentence: string, { state, coupon, mileage }: Refund, { facility }: Booking): string {
  if (!coupon && !mileage) return sentence;
  const which = coupon && mileage ? 'both' : coupon ? 'coupon' : 'mileage';
  const benefits = t(`booking.detail.${state === 'refunded' ? 'cameBack' : 'comesBack'}.${which}`, {
    mileage: formatMoney(mileage, facility.currency),
  });
  return `${sentence} ${benefits}`;
}

function standingOf(booking: Booking, { state, amount }: Refund) {
  if (state === 'refunded') return amount === 0 ? 'returned' : state;
  if (state === 'pending' || isStillValid(booking)) return state;
  return state === 'atDesk' ? 'lapsedAtDesk' : 'lapsed';
}

export function TicketRefundNotice({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const refund = booking.ticketRefund;
  if (!refund) return null;
  const sentence = t(`booking.detail.ticket.${standingOf(booking, refund)}`, {
    amount: formatMoney(refund.amount, booking.facility.currency),
  });
  return (
    <Banner
      tone={refund.state === 'refunded' ? 'success' : 'accent'}
      icon="ticket"
      message={refund.state === 'atDesk' ? sentence : withBenefits(sentence, refund, booking)}
    />
  );
}

export function RefundTicketButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const write = useRefundTicket(booking.id);
  const refund = booking.ticketRefund;
  if (refund?.state !== 'available') return null;
  const amount = formatMoney(refund.amount, booking.facility.currency);
  const words =
    refund.amount > 0
      ? {
          label: t('booking.detail.refund', { amount }),
          title: t('booking.detail.refundTitle'),
          message: t('booking.detail.refundMessage', { amount }),
        }
      : {
          label: t('booking.detail.returnTicket'),
          title: t('booking.detail.returnTitle'),
          message: t('booking.detail.returnMessage'),
        };

  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: words.title,
      message: withBenefits(words.message, refund, booking),
      confirmLabel: words.label,
      cancelLabel: t('booking.detail.keepTicket'),
    });
    if (sure) await write.mutateAsync().catch(toastError);
  };
  return <Button grow icon="refund" label={words.label} busy={write.isPending} onPress={ask} />;
}

export const hasUnusedTicket = (booking: Booking): boolean =>
  booking.ticketRefund?.state === 'available' ||
  (booking.ticketRefund?.state === 'atDesk' && isStillValid(booking));

export function UnusedTicketActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Inline>
      {isStillValid(booking) && (
        <Button
          grow
          icon="repeat"
          label={t('booking.detail.rebook')}
          onPress={() => nav.replace('BookClass', { membershipId: booking.pass.id })}
        />
      )}
      <RefundTicketButton booking={booking} />
    </Inline>
  );
}
