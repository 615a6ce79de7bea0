import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Dialog, Row, Text, type PillProps } from '../../components';
import { formatDayWithWeekday, formatShortDay, formatTime, formatTimeRange, joinFacts } from '../../locales';
import type { FreeEntry, PickedSlot, SlotEntry } from './slotEntries';
import { seatsPill } from './seatsPill';

interface SlotRowProps {
  entry: SlotEntry;
  /** A price, at the right. */
  value?: string;
  note?: string;
  /** Left out, the row only informs. */
  onPick?: (slot: PickedSlot) => unknown;
  /** Given, a full class can be pressed too. */
  onWait?: (slot: PickedSlot) => unknown;
  /** Given when the user already has a seat in it. */
  onOpenBooking?: () => unknown;
  disabled?: boolean;
}

function FreeTimeDialog(props: {
  entry: FreeEntry;
  onPick: (slot: PickedSlot) => unknown;
  onClose: () => void;
}): ReactNode {
  const { entry, onPick, onClose } = props;
  const { t } = useTranslation();
  const [startsAt, setStartsAt] = useState('');
  const time = entry.times.find((candidate) => candidate.startsAt === startsAt);

  function pick(): void {
    if (!time) return;
    onClose();
    onPick({
      entry,
      ...time,
      choice: { classTypeId: entry.classType.id, instructorId: entry.instructor?.id, startsAt },
    });
  }

  const label = time
    ? t('booking.slot.continueWith', { times: formatTimeRange(time.startTime, time.endTime) })
    : t('booking.slot.chooseTime');
  return (
    <Dialog
      title={entry.classType.name}
      onClose={onClose}
      footer={<Button kind="main" label={label} disabled={!time} onPress={pick} />}
    >
      <Text color="muted">
        {joinFacts([
          formatDayWithWeekday(entry.day),
          t('common.minutes', { count: entry.minutes }),
          entry.instructor?.name,
        ])}
      </Text>
      <Chips
        wrap
        label={t('booking.slot.startTime')}
        options={entry.times.map((option) => ({
          value: option.startsAt,
          label: formatTime(option.startTime),
        }))}
        value={startsAt}
        onChange={setStartsAt}
      />
    </Dialog>
  );
}

export function SlotRow(props: SlotRowProps): ReactNode {
  const { entry, value, onOpenBooking, disabled } = props;
  const { t } = useTranslation();
  const [choosingTime, setChoosingTime] = useState(false);
  const { name: title, colour } = entry.classType;
  const row = { title, colour, value, disabled };
  const { opensOn } = entry;
  const { note, onPick, onWait }: Partial<SlotRowProps> = opensOn
    ? { note: t('booking.slot.opensOn', { day: formatShortDay(opensOn) }) }
    : props;

  if (!('sessionId' in entry)) {
    return (
      <>
        <Row
          {...row}
          facts={[t('common.minutes', { count: entry.minutes }), entry.instructor?.name, note]}
          pill={{ label: t('booking.slot.freeTimes', { count: entry.times.length }), tone: 'success' }}
          onPress={onPick && (() => setChoosingTime(true))}
        />
        {choosingTime && onPick && (
          <FreeTimeDialog entry={entry} onPick={onPick} onClose={() => setChoosingTime(false)} />
        )}
      </>
    );
  }

  const { sessionId, seatsLeft, startsAt, startTime, endTime } = entry;
  const facts = [formatTimeRange(startTime, endTime), entry.instructor?.name, note];
  if (onOpenBooking) {
    const pill: PillProps = { label: t('booking.slot.booked'), tone: 'accent', icon: 'check' };
    return <Row {...row} value={undefined} facts={facts} pill={pill} onPress={onOpenBooking} />;
  }
  const choose = seatsLeft > 0 ? onPick : onWait;
  return (
    <Row
      {...row}
      facts={facts}
      pill={seatsLeft === 0 && onWait ? { label: t('waitlist.fullJoin') } : seatsPill(seatsLeft)}
      onPress={choose && (() => choose({ entry, choice: { sessionId }, startsAt, startTime, endTime }))}
    />
  );
}
