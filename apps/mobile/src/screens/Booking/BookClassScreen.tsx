import { isDay, type Day } from '@facility/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookWithPass, useChangeBooking, useUpcomingBookings } from '../../api/bookings';
import { useMembership, type Membership } from '../../api/memberships';
import { useHolderName } from '../../api/ownRecords';
import { usePassSlots, type SlotFilter } from '../../api/slots';
import { usePlaces } from '../../api/waitlist';
import { Banner, Button, confirm, ListPage, MissingPage, toast, toastError } from '../../components';
import { usableData } from '../../components/states';
import { formatLocalMoment, formatRelativeDay, joinFacts } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { balanceOf } from '../Memberships/passFacts';
import { isTooLateToCancel } from './bookingAt';
import { freezesAhead, PassLimits } from './PassLimits';
import { PlaceRow } from './PlaceRow';
import { entriesOf, keyOfEntry, whenOf, type PickedSlot, type SlotEntry } from './slotEntries';
import { isCrowded, SlotFilters } from './SlotFilters';
import { SlotRow } from './SlotRow';
import { useAskToJoin } from './useAskToJoin';
import { useOpenBooking } from './useOpenBooking';

function PassSlots({
  pass,
  bookingId,
  from,
}: {
  pass: Membership;
  bookingId?: string;
  from?: Day;
}): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const [filter, setFilter] = useState<SlotFilter>({});
  const query = usePassSlots(pass.id, { ...filter, from, bookingId });
  const entries = query.data?.flatMap(entriesOf);
  const book = useBookWithPass();
  const change = useChangeBooking();
  const openBooking = useOpenBooking(pass.memberId);
  const moving = useUpcomingBookings().data?.find(({ id }) => id === bookingId)?.session;
  const askToJoin = useAskToJoin(pass);
  const places = usePlaces().data?.filter(({ memberId }) => memberId === pass.memberId);
  const holder = useHolderName(pass.memberId);
  const usedUp = !bookingId && pass.remainingSessions === 0;

  async function take(slot: PickedSlot): Promise<void> {
    const { classType } = slot.entry;
    const { name } = classType;
    const terms = isTooLateToCancel(slot, pass.terms)
      ? t('booking.checkout.tooLateToCancel')
      : t('booking.checkout.cancelWindow', { count: pass.terms.cancelWindowHours });
    const sure = await confirm({
      title: t(bookingId ? 'booking.bookClass.moveTitle' : 'booking.bookClass.reserveTitle', { name }),
      message: `${whenOf(slot, pass.today)}\n\n${terms}`,
      confirmLabel: t(bookingId ? 'booking.bookClass.move' : 'booking.bookClass.reserve'),
      cancelLabel: t('booking.bookClass.notNow'),
    });
    if (!sure) return;
    if (bookingId) {
      await change.mutateAsync({ bookingId, slot: slot.choice });
      toast(t('booking.bookClass.moved'));
      return nav.finishAt('BookingDetail', { bookingId });
    }
    const booked = await book.mutateAsync({ membershipId: pass.id, slot: slot.choice });
    toast(t('booking.bookClass.reserved', { name }));
    // A class stays in the list, marked as booked, so that the next can be booked too.
    const staysListed = classType.kind === 'group' && pass.kind !== 'oneTime';
    if (!staysListed) nav.replace('BookingDetail', { bookingId: booked.id });
  }

  function rowOf(entry: SlotEntry): ReactNode {
    const place = !bookingId && places?.find(({ session }) => session.id === keyOfEntry(entry));
    // A free seat is booked like any other, with the pass that is open here.
    if (place && place.session.status === 'full') return <PlaceRow place={place} />;
    return (
      <SlotRow
        entry={entry}
        disabled={book.isPending || change.isPending}
        onOpenBooking={openBooking(entry)}
        onPick={usedUp ? undefined : (slot) => take(slot).catch(toastError)}
        onWait={usedUp || bookingId ? undefined : (slot) => askToJoin(slot).catch(toastError)}
      />
    );
  }

  return (
    <ListPage
      title={t(bookingId ? 'booking.bookClass.changeTitle' : 'booking.bookClass.title')}
      subtitle={joinFacts([holder, pass.name, balanceOf(pass)])}
      toolbar={
        isCrowded(entries, filter) && (
          <SlotFilters
            facilityId={pass.facilityId}
            classTypes={pass.classTypes}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      top={
        <>
          {moving ? (
            <Banner
              icon="transfer"
              message={t('booking.bookClass.changing', {
                name: moving.classType.name,
                moment: formatLocalMoment({ day: moving.day, time: moving.startTime }),
              })}
            />
          ) : (
            usedUp && (
              <Banner
                tone="warning"
                message={t('booking.bookClass.usedUp')}
                action={
                  <Button
                    compact
                    kind="quiet"
                    label={t('booking.bookClass.buyAnother')}
                    onPress={() => nav.go('FacilityDetail', { facilityId: pass.facilityId })}
                  />
                }
              />
            )
          )}
          <PassLimits pass={pass} />
        </>
      }
      query={{ ...query, data: entries }}
      keyOf={keyOfEntry}
      sectionOf={(entry) => formatRelativeDay(entry.day, pass.today)}
      renderItem={rowOf}
      empty={{
        icon: 'calendar',
        title: t('booking.bookClass.none'),
        message: pass.facilityClosed
          ? undefined
          : t(freezesAhead(pass).length > 0 ? 'booking.bookClass.frozenHint' : 'booking.bookClass.noneHint'),
      }}
    />
  );
}

export function BookClassScreen({ membershipId, bookingId, day }: ScreenProps<'BookClass'>): ReactNode {
  const { t } = useTranslation();
  const query = useMembership(membershipId);
  const pass = usableData(query);
  if (pass) return <PassSlots pass={pass} bookingId={bookingId} from={day && isDay(day) ? day : undefined} />;
  return <MissingPage title={t('booking.bookClass.title')} query={query} />;
}
