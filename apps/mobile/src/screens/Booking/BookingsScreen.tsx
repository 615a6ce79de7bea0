import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePastBookings, useUpcomingBookings, type Booking } from '../../api/bookings';
import { useMemberships } from '../../api/memberships';
import { useHolderName } from '../../api/ownRecords';
import { Button, ListPage, Row, Segmented, SummaryCard, Text } from '../../components';
import { bookingPill, formatRelativeDay, formatTime, formatTimeRange, joinFacts } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { InboxButton } from '../../notifications';
import { useViewer } from '../../session';
import { WhoIsThis } from '../Account/WhoIsThis';
import { canBookWith } from '../Memberships/passFacts';
import { aged, awaitsCheckIn, awaitsReview, useAgeOf, type CurrentBooking } from './bookingAt';
import { MyPlaces } from './PlaceRow';
import { SavedCopyNotice } from './SavedCopyNotice';

export const useHasBookingToday = (): boolean => useUpcomingBookings().data?.some(awaitsCheckIn) ?? false;

function BookingRow({ booking }: { booking: CurrentBooking }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { id: bookingId, status, session, facility } = booking;
  const { name, colour } = session.classType;
  const holder = useHolderName(booking.memberId);

  function shortcut(): ReactNode {
    if (awaitsCheckIn(booking)) {
      return (
        <Button
          compact
          label={t('booking.detail.checkIn')}
          spokenLabel={t('booking.list.checkInTo', { name })}
          onPress={() => nav.go('CheckInCode', { bookingId })}
        />
      );
    }
    if (!awaitsReview(booking)) return undefined;
    return (
      <Button
        compact
        label={t('booking.list.review')}
        spokenLabel={t('booking.list.reviewOf', { name })}
        onPress={() => nav.go('Review', { bookingId })}
      />
    );
  }

  // A phone has room for the button or the pill, and the button implies the status.
  const action = shortcut();
  return (
    <Row
      title={name}
      colour={colour}
      facts={[formatTimeRange(session.startTime, session.endTime), session.instructor?.name]}
      pill={action ? undefined : bookingPill(status, booking.forfeited)}
      action={action}
      onPress={() => nav.go('BookingDetail', { bookingId })}
    >
      <Text variant="small" color="muted" numberOfLines={1}>
        {joinFacts([holder, facility.name])}
      </Text>
    </Row>
  );
}

function Greeting({ upcoming }: { upcoming: Booking[] }): ReactNode {
  const { t } = useTranslation();
  const { name } = useViewer().profile;
  const next = upcoming.find(({ status }) => status === 'reserved');
  if (!next) return null;
  const day = formatRelativeDay(next.session.day, next.facility.today);
  return (
    <SummaryCard
      title={name ? t('booking.list.greeting', { name }) : t('booking.list.title')}
      figures={[
        { label: t('booking.list.next', { day }), value: formatTime(next.session.startTime) },
        { label: t('booking.list.upcoming'), value: upcoming.length },
      ]}
    />
  );
}

export function BookingsScreen({ when }: ScreenProps<'Bookings'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isPast = when === 'past';
  const upcoming = useUpcomingBookings();
  const past = usePastBookings();
  const query = isPast ? past : upcoming;
  const age = useAgeOf(query);
  const bookings = query.data?.map((booking) => aged(booking, age));
  const [onlyPass, ...otherPasses] = useMemberships().data?.filter(canBookWith) ?? [];
  const book = onlyPass && {
    label: t('booking.list.bookClass'),
    onPress: () =>
      otherPasses.length > 0 ? nav.go('Memberships') : nav.go('BookClass', { membershipId: onlyPass.id }),
  };

  return (
    <ListPage
      quiet
      title={t('booking.list.title')}
      actions={<InboxButton />}
      toolbar={
        <Segmented
          label={t('booking.list.title')}
          options={[
            { value: false, label: t('booking.list.upcoming') },
            { value: true, label: t('booking.list.past') },
          ]}
          value={isPast}
          onChange={(showPast) => nav.setParams({ when: showPast ? 'past' : undefined })}
        />
      }
      top={
        <>
          <SavedCopyNotice query={query} />
          <WhoIsThis />
          {!isPast && <Greeting upcoming={bookings ?? []} />}
          {!isPast && <MyPlaces />}
        </>
      }
      query={{ ...query, data: bookings }}
      keyOf={(booking) => booking.id}
      sectionOf={({ session, facility }) => formatRelativeDay(session.day, facility.today)}
      renderItem={(booking) => <BookingRow booking={booking} />}
      add={!isPast && bookings?.length ? book : undefined}
      empty={
        isPast
          ? { icon: 'history', title: t('booking.list.noPast'), message: t('booking.list.noPastHint') }
          : {
              icon: 'booking',
              title: t('booking.list.noUpcoming'),
              message: t('booking.list.noUpcomingHint'),
              action: book ?? { label: t('booking.findFacility'), onPress: () => nav.go('Discover') },
            }
      }
    />
  );
}
