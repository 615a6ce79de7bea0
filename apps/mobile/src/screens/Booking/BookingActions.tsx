import { whyCannotCancel } from '@facility/domain/booking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelBooking } from '../../api/bookings';
import { Banner, Button, confirm, Inline, Stack, toast, toastError } from '../../components';
import { useNav } from '../../navigation';
import type { CurrentBooking } from './bookingAt';
import { CannotCome } from './LateActions';
import { messageOf } from '../../api';

const CANCEL_MESSAGES = {
  sessions: 'booking.detail.cancelSession',
  period: 'booking.detail.cancelPeriod',
  oneTime: 'booking.detail.cancelTicket',
} as const;

export function ChangeOrCancel({ booking }: { booking: CurrentBooking }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { id: bookingId, pass, session, now } = booking;
  const cancel = useCancelBooking(bookingId);
  const closed = whyCannotCancel({ ...booking, startsAt: Date.parse(session.startsAt) }, now);

  async function askToCancel(): Promise<void> {
    const sure = await confirm({
      title: t('booking.detail.cancelTitle'),
      message: t(CANCEL_MESSAGES[pass.kind]),
      confirmLabel: t('booking.detail.cancel'),
      cancelLabel: t('booking.detail.keep'),
      danger: true,
    });
    if (sure) await cancel.mutateAsync().then(() => toast(t('booking.detail.cancelled')), toastError);
  }

  return (
    <Stack gap="sm">
      <CannotCome booking={booking} />
      {closed && <Banner tone="warning" icon="lock" message={messageOf(closed)} />}
      <Inline>
        <Button
          grow
          icon="transfer"
          label={t('booking.detail.change')}
          disabled={!!closed || cancel.isPending}
          onPress={() => nav.go('BookClass', { membershipId: pass.id, bookingId })}
        />
        <Button
          grow
          kind="danger"
          label={t('booking.detail.cancel')}
          disabled={!!closed}
          busy={cancel.isPending}
          onPress={askToCancel}
        />
      </Inline>
    </Stack>
  );
}
