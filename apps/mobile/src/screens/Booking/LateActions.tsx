// The two ways out of a booking that stay open after the cancel deadline.
import { whyCannotDecline, whyCannotForfeit } from '@facility/domain/lateChanges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeclineChange, useForfeitBooking } from '../../api/bookings';
import { Banner, Button, confirm, Stack, toast, toastError } from '../../components';
import type { CurrentBooking } from './bookingAt';

const seatOf = ({ session, ...booking }: CurrentBooking) => ({
  ...booking,
  startsAt: Date.parse(session.startsAt),
  kind: session.classType.kind,
});

export function DeclineChange({ booking }: { booking: CurrentBooking }): ReactNode {
  const { t } = useTranslation();
  const decline = useDeclineChange(booking.id);
  if (whyCannotDecline(seatOf(booking), booking.now) || booking.session.status === 'cancelled') return null;

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('booking.decline.title'),
      message: t(`booking.decline.message.${booking.pass.kind}`),
      confirmLabel: t('booking.decline.action'),
      cancelLabel: t('booking.detail.keep'),
      danger: true,
    });
    if (sure) await decline.mutateAsync().then(() => toast(t('booking.detail.cancelled')), toastError);
  }

  return (
    <Stack gap="sm">
      <Banner tone="warning" message={t('booking.decline.notice')} />
      <Button label={t('booking.decline.action')} busy={decline.isPending} onPress={ask} />
    </Stack>
  );
}

export function CannotCome({ booking }: { booking: CurrentBooking }): ReactNode {
  const { t } = useTranslation();
  const forfeit = useForfeitBooking(booking.id);
  if (whyCannotForfeit(seatOf(booking), booking.now)) return null;

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('booking.cannotCome.title'),
      message: t(`booking.cannotCome.message.${booking.pass.kind}`),
      confirmLabel: t('booking.cannotCome.confirm'),
      cancelLabel: t('booking.detail.keep'),
      danger: true,
    });
    if (sure) await forfeit.mutateAsync().then(() => toast(t('booking.cannotCome.done')), toastError);
  }

  return <Button label={t('booking.cannotCome.action')} busy={forfeit.isPending} onPress={ask} />;
}
