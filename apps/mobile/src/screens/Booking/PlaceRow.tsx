import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { useBookWithPass } from '../../api/bookings';
import { useHolderName } from '../../api/ownRecords';
import { useLeaveWaitlist, usePlaces, type Place } from '../../api/waitlist';
import { Banner, Button, Dialog, Row, Section, Text, toast, type PillProps } from '../../components';
import { formatLocalMoment, formatRelativeDay, formatTimeRange, joinFacts } from '../../locales';
import { isTooLateToCancel } from './bookingAt';

const hasSeat = ({ session }: Place): boolean => session.status === 'open';

function PlaceDialog({ place, onClose }: { place: Place; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session, facility, membershipId, bookedForYouUntil } = place;
  const { name } = session.classType;
  const leave = useLeaveWaitlist(place.id);
  const book = useBookWithPass();
  const error = leave.error ?? book.error;

  // Awaited, because the row and this dialog are gone once the list has been fetched again.
  const finish = (writing: Promise<unknown>, words: string): Promise<void> =>
    writing.then(
      () => {
        onClose();
        toast(words);
      },
      () => {},
    );
  const bookSeat = (): Promise<void> =>
    finish(
      book.mutateAsync({ membershipId, slot: { sessionId: session.id } }),
      t('booking.bookClass.reserved', { name }),
    );

  function outlook(): string {
    if (hasSeat(place)) return t('waitlist.seatIsFree');
    if (!bookedForYouUntil) return t('waitlist.firstToBook');
    return t('waitlist.bookedForYou', { moment: formatLocalMoment(bookedForYouUntil) });
  }

  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="danger"
            label={t('waitlist.leave')}
            busy={leave.isPending}
            onPress={() => finish(leave.mutateAsync(), t('waitlist.left'))}
          />
          {hasSeat(place) && (
            <Button kind="main" label={t('waitlist.book')} busy={book.isPending} onPress={bookSeat} />
          )}
        </>
      }
    >
      <Text color="muted">
        {joinFacts([
          formatRelativeDay(session.day, facility.today),
          formatTimeRange(session.startTime, session.endTime),
          t('waitlist.position', { position: place.position }),
        ])}
      </Text>
      <Text>{outlook()}</Text>
      {hasSeat(place) && isTooLateToCancel(session, place) && (
        <Text>{t('booking.checkout.tooLateToCancel')}</Text>
      )}
      {error && <Banner tone="danger" message={messageOf(error)} />}
    </Dialog>
  );
}

/** A class that the member waits for. `inFull` adds the day and the place, for a list that does not give them. */
export function PlaceRow({ place, inFull }: { place: Place; inFull?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const holder = useHolderName(place.memberId);
  const { session, facility, position } = place;
  const times = formatTimeRange(session.startTime, session.endTime);
  const pill: PillProps = hasSeat(place)
    ? { label: t('waitlist.seatFree'), tone: 'success' }
    : { label: t('waitlist.position', { position }), tone: 'warning' };
  return (
    <>
      <Row
        title={session.classType.name}
        colour={session.classType.colour}
        facts={
          inFull ? [formatRelativeDay(session.day, facility.today), times] : [times, session.instructor?.name]
        }
        pill={pill}
        onPress={() => setOpen(true)}
      >
        {inFull && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {joinFacts([holder, facility.name])}
          </Text>
        )}
      </Row>
      {open && <PlaceDialog place={place} onClose={() => setOpen(false)} />}
    </>
  );
}

export function MyPlaces(): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces().data;
  if (!places?.length) return null;
  return (
    <Section title={t('waitlist.title')}>
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} inFull />
      ))}
    </Section>
  );
}
