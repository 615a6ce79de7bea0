import { weekdayOf } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking, type Booking } from '../../api/bookings';
import { useHolderName } from '../../api/ownRecords';
import { Banner, Button, MissingPage, Page, Panel, PanelRow, Pill, SummaryCard } from '../../components';
import { usableData } from '../../components/states';
import {
  bookingPill,
  formatLocalMoment,
  formatShortDay,
  formatTime,
  formatWeekday,
  joinFacts,
  nameOf,
} from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { RemindMe } from '../../notifications';
import { useViewer } from '../../session';
import { ChangeOrCancel } from './BookingActions';
import { aged, awaitsCheckIn, awaitsReview, useAgeOf } from './bookingAt';
import { DeclineChange } from './LateActions';
import { SavedCopyNotice } from './SavedCopyNotice';
import { hasUnusedTicket, TicketRefundNotice, UnusedTicketActions } from './TicketRefund';

function Notices({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { phoneLast4 } = useViewer().profile;
  const { status, session } = booking;
  return (
    <>
      {session.status === 'cancelled' && !session.onDemand && (
        <Banner tone="warning" message={t('booking.detail.byFacility')} />
      )}
      <TicketRefundNotice booking={booking} />
      {status === 'noShow' && <Banner tone="warning" message={t('booking.detail.noShow')} />}
      {booking.forfeited && <Banner tone="warning" message={t('booking.cannotCome.notice')} />}
      {booking.reviewed && <Banner tone="success" icon="star" message={t('booking.detail.reviewed')} />}
      {status === 'reserved' && !phoneLast4 && (
        <Banner
          icon="phone"
          message={t('booking.detail.addPhone')}
          action={<Button compact kind="quiet" label={t('common.add')} onPress={() => nav.go('Profile')} />}
        />
      )}
    </>
  );
}

function Particulars({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const {
    session: { instructor },
    facility,
    pass,
    checkIn,
  } = booking;
  const holder = useHolderName(booking.memberId);
  const left = pass.kind === 'sessions' && t('common.sessionsLeft', { count: pass.remainingSessions ?? 0 });
  return (
    <Panel>
      <PanelRow
        icon="facility"
        label={facility.name}
        detail={facility.areaText}
        onPress={() => nav.go('FacilityDetail', { facilityId: facility.id })}
      />
      {instructor && (
        <PanelRow
          icon="person"
          label={instructor.name}
          detail={t('booking.detail.instructor')}
          onPress={() => nav.go('InstructorDetail', { instructorId: instructor.id })}
        />
      )}
      <PanelRow
        icon={pass.kind === 'oneTime' ? 'ticket' : 'membership'}
        label={pass.name}
        detail={joinFacts([holder, nameOf('passKind', pass.kind), left])}
        onPress={() => nav.go('MembershipDetail', { membershipId: pass.id })}
      />
      {booking.status === 'reserved' && (
        <PanelRow
          icon="clock"
          label={t('booking.detail.cancelUntil')}
          detail={formatLocalMoment(booking.cancelDeadline)}
        />
      )}
      {checkIn && (
        <PanelRow
          icon="checkCircle"
          label={t('booking.detail.checkedIn')}
          detail={joinFacts([
            formatLocalMoment(checkIn),
            checkIn.method && nameOf('checkInMethod', checkIn.method),
          ])}
        />
      )}
    </Panel>
  );
}

export function BookingDetailScreen({ bookingId }: ScreenProps<'BookingDetail'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useBooking(bookingId);
  const age = useAgeOf(query);
  const read = usableData(query);
  if (!read) return <MissingPage title={t('booking.detail.title')} query={query} />;
  const booking = aged(read, age);
  const { status, session, facility } = booking;

  function actions(): ReactNode {
    if (awaitsCheckIn(booking)) {
      return (
        <Button
          kind="main"
          icon="qr"
          label={t('booking.detail.checkIn')}
          onPress={() => nav.go('CheckInCode', { bookingId })}
        />
      );
    }
    if (status === 'reserved') return <ChangeOrCancel booking={booking} />;
    if (awaitsReview(booking)) {
      return (
        <Button
          kind="main"
          icon="star"
          label={t('booking.detail.review')}
          onPress={() => nav.go('Review', { bookingId })}
        />
      );
    }
    if (hasUnusedTicket(booking)) return <UnusedTicketActions booking={booking} />;
    return undefined;
  }

  return (
    <Page title={session.classType.name} subtitle={t('booking.detail.title')} footer={actions()}>
      <SavedCopyNotice query={query} />
      <SummaryCard
        title={facility.name}
        aside={<Pill {...bookingPill(status, booking.forfeited)} />}
        figures={[
          {
            label: session.day === facility.today ? t('common.today') : formatWeekday(weekdayOf(session.day)),
            value: formatShortDay(session.day),
          },
          {
            label: t('booking.detail.until', { time: formatTime(session.endTime) }),
            value: formatTime(session.startTime),
          },
        ]}
      />
      <DeclineChange booking={booking} />
      <Notices booking={booking} />
      {status === 'reserved' && <RemindMe />}
      <Particulars booking={booking} />
      {/* On the day, the footer is for checking in alone. */}
      {awaitsCheckIn(booking) && <ChangeOrCancel booking={booking} />}
    </Page>
  );
}
