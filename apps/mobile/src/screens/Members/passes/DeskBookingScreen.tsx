import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api/members';
import { useDeskPass, useDeskPassSlots, type DeskPass } from '../../../api/passes';
import { useBookOnPass, useMoveBooking } from '../../../api/roster';
import type { SlotFilter } from '../../../api/slots';
import { useBookForMember } from '../../../api/staff';
import { confirm, ListPage, toast, toastError, WhenLoaded } from '../../../components';
import { PickerButton, PickerDialog } from '../../../forms';
import { formatDayRange, formatRelativeDay, joinFacts } from '../../../locales';
import { useNav, type ScreenProps } from '../../../navigation';
import { entriesOf, keyOfEntry, whenOf, type PickedSlot } from '../../Booking/slotEntries';
import { isCrowded, SlotFilters } from '../../Booking/SlotFilters';
import { SlotRow } from '../../Booking/SlotRow';
import { balanceOf, canBookWith } from '../../Memberships/passFacts';

/** Nothing for a member with one pass to book with. */
function PassChoice({ pass }: { pass: DeskPass }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const [open, setOpen] = useState(false);
  const passes = useMember(pass.memberId).data?.memberships.filter(canBookWith) ?? [];
  if (passes.length < 2) return null;
  const label = t('members.pass.title');
  return (
    <>
      <PickerButton label={label} text={pass.name} onPress={() => setOpen(true)} />
      {open && (
        <PickerDialog
          title={label}
          options={passes.map((one) => ({
            value: one.id,
            label: one.name,
            detail: joinFacts([balanceOf(one), formatDayRange(one.startsOn, one.endsOn)]),
          }))}
          chosen={[pass.id]}
          onPick={(membershipId) => {
            setOpen(false);
            nav.setParams({ membershipId });
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function PassSlots({ pass, moving }: { pass: DeskPass; moving?: Record<'sessionId' | 'bookingId', string> }) {
  const { t } = useTranslation();
  const nav = useNav();
  const [filter, setFilter] = useState<SlotFilter>({});
  const query = useDeskPassSlots(pass.id, { ...filter, bookingId: moving?.bookingId });
  const entries = query.data?.flatMap(entriesOf).filter((entry) => keyOfEntry(entry) !== moving?.sessionId);
  const [move, bookSession, bookFreeTime] = [useMoveBooking(), useBookOnPass(), useBookForMember()];
  const words = moving ? 'members.move' : 'members.book';

  function send({ choice }: PickedSlot): Promise<unknown> {
    const holder = { memberId: pass.memberId, membershipId: pass.id };
    if (moving) return move.mutateAsync({ ...moving, slot: choice });
    if ('sessionId' in choice) return bookSession.mutateAsync({ ...holder, ...choice });
    return bookFreeTime.mutateAsync({ ...holder, slot: choice });
  }

  async function take(slot: PickedSlot): Promise<void> {
    const names = { name: pass.memberName, className: slot.entry.classType.name };
    const isSure = await confirm({
      title: t(`${words}.confirm`, names),
      message: whenOf(slot, pass.today),
      confirmLabel: t(`${words}.action`),
    });
    if (!isSure) return;
    await send(slot);
    toast(t(`${words}.done`, names));
    nav.back();
  }

  return (
    <ListPage
      title={t(`${words}.title`)}
      subtitle={joinFacts([pass.memberName, pass.name, balanceOf(pass)])}
      toolbar={
        <>
          {!moving && <PassChoice pass={pass} />}
          {isCrowded(entries, filter) && (
            <SlotFilters
              facilityId={pass.facilityId}
              classTypes={pass.classTypes}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
      query={{ ...query, data: entries }}
      keyOf={keyOfEntry}
      sectionOf={(entry) => formatRelativeDay(entry.day, pass.today)}
      renderItem={(entry) => (
        <SlotRow
          entry={entry}
          disabled={[move, bookSession, bookFreeTime].some(({ isPending }) => isPending)}
          onPick={(slot) => take(slot).catch(toastError)}
        />
      )}
      empty={{ icon: 'calendar', title: t('members.book.none'), message: t('members.book.noneHint') }}
    />
  );
}

/** Books on a member's pass or, given a booking and its session, moves that. */
export function DeskBookingScreen({
  membershipId,
  sessionId,
  bookingId,
}: ScreenProps<'DeskBooking'>): ReactNode {
  const { t } = useTranslation();
  const moving = sessionId && bookingId ? { sessionId, bookingId } : undefined;
  return (
    <WhenLoaded
      title={t(moving ? 'members.move.title' : 'members.book.title')}
      query={useDeskPass(membershipId)}
    >
      {(pass) => <PassSlots key={pass.id} pass={pass} moving={moving} />}
    </WhenLoaded>
  );
}
