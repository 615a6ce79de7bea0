import { isDay, type Day } from '@facility/domain/calendar';
import { isFrozenOn } from '@facility/domain/passes/status';
import { CLASS_KINDS } from '@facility/domain/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberships, type Membership } from '../../api/memberships';
import { useDaySlots, useSlotDays, type SlotFilter } from '../../api/slots';
import { Banner, Button, daysAround, ListPage, MissingPage, WeekStrip } from '../../components';
import { formatDayRange, formatDayWithWeekday, formatRelativeDay } from '../../locales';
import { useAskToSignIn, useNav, type ScreenProps } from '../../navigation';
import { useIsGuest } from '../../session';
import { canBookWith } from '../Memberships/passFacts';
import { BuyAtDeskNotice } from './BuyAtDeskNotice';
import { entriesOf, keyOfEntry } from './slotEntries';
import { isCrowded, SlotFilters } from './SlotFilters';
import { TicketRow } from './TicketRow';
import { useFirstOpenDay } from './useFirstOpenDay';
import { useOpenBooking } from './useOpenBooking';

function SignInNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon="membership"
      message={t('guest.havePass')}
      action={<Button compact kind="quiet" label={t('account.signIn.title')} onPress={useAskToSignIn()} />}
    />
  );
}

const isValidOn = (pass: Membership, day: Day): boolean =>
  canBookWith(pass) && pass.startsOn <= day && day <= pass.endsOn && !isFrozenOn(pass.freezes, day);

function HeldPassNotice({ facilityId, day }: { facilityId: string; day: Day }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const pass = useMemberships().data?.find((held) => held.facilityId === facilityId && isValidOn(held, day));
  if (!pass) return null;
  return (
    <Banner
      icon="membership"
      message={t('booking.slot.holdsPass', { name: pass.name })}
      action={
        <Button
          compact
          kind="quiet"
          label={t('booking.slot.usePass')}
          onPress={() => nav.go('BookClass', { membershipId: pass.id, day })}
        />
      }
    />
  );
}

function SlotCalendar({
  facilityId,
  instructorId,
  day,
  today,
}: ScreenProps<'SlotPicker'> & { day: Day; today: Day }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isGuest = useIsGuest();
  const openBooking = useOpenBooking();
  const [filter, setFilter] = useState<SlotFilter>({});
  const shown = { ...filter, instructorId: instructorId ?? filter.instructorId };
  const query = useDaySlots(facilityId, { ...shown, day });
  const openDays = useSlotDays(facilityId, { ...daysAround(day), ...shown }).data?.days ?? [];
  const slots = query.data;
  const entries =
    slots && CLASS_KINDS.flatMap((kind) => entriesOf(slots).filter((entry) => entry.classType.kind === kind));
  const nextOpen = openDays.find((open) => open.day > day)?.day;
  const show = (chosen: Day): void => nav.setParams({ day: chosen });

  return (
    <ListPage
      title={t('booking.slot.title')}
      subtitle={formatRelativeDay(day, today)}
      query={{ ...query, data: entries }}
      keyOf={keyOfEntry}
      sectionOf={(entry) => t(`booking.slot.kinds.${entry.classType.kind}`)}
      renderItem={(entry) =>
        slots && (
          <TicketRow entry={entry} facilityId={facilityId} shop={slots} onOpenBooking={openBooking(entry)} />
        )
      }
      top={
        <>
          <WeekStrip
            day={day}
            today={today}
            min={today}
            onChange={show}
            dots={Object.fromEntries(openDays.map((open) => [open.day, open.colours]))}
          />
          {isCrowded(entries, filter) && (
            <SlotFilters
              facilityId={facilityId}
              fixedInstructor={!!instructorId}
              value={filter}
              onChange={setFilter}
            />
          )}
          {isGuest ? <SignInNotice /> : <HeldPassNotice facilityId={facilityId} day={day} />}
          {slots?.canPayInApp === false && <BuyAtDeskNotice facilityId={facilityId} />}
        </>
      }
      empty={{
        icon: 'calendar',
        title: slots?.closure
          ? t('closures.closedOn', { days: formatDayRange(slots.closure.startsOn, slots.closure.endsOn) })
          : t('booking.slot.none'),
        message: t('booking.slot.noneHint'),
        action: nextOpen
          ? {
              label: t('booking.slot.nextOpen', { day: formatDayWithWeekday(nextOpen) }),
              onPress: () => show(nextOpen),
            }
          : undefined,
      }}
    />
  );
}

export function SlotPickerScreen(params: ScreenProps<'SlotPicker'>): ReactNode {
  const { t } = useTranslation();
  const start = useFirstOpenDay(params.facilityId, params.instructorId);
  if (!start.data) return <MissingPage title={t('booking.slot.title')} query={start} />;
  const { today, firstOpen = today } = start.data;
  const day = params.day && isDay(params.day) && params.day >= today ? params.day : firstOpen;
  return <SlotCalendar {...params} day={day} today={today} />;
}
