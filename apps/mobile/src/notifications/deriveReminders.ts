import { addDays, MINUTE, type ClockTime, type Day, type Instant } from '@facility/domain/calendar';
import { checkInClosesAt } from '@facility/domain/checkIn';
import type { Formats } from '@facility/domain/formats';
import { t } from 'i18next';
import type { Booking } from '../api/bookings';
import type { Membership } from '../api/memberships';
import { formatDayWithWeekday, formatShortDay, joinFacts } from '../locales';
import type { Reminder } from './reminder';

const PASS_NOTICE_DAYS = 7;
/** On the device's own clock, so that it never wakes a traveller. */
const PASS_NOTICE_TIME = '10:00';

const onDevice = (day: Day, at: ClockTime): Instant => new Date(`${day}T${at}:00`).getTime();

function classReminder({ id, session, facility }: Booking, leadMinutes: number, formats: Formats): Reminder {
  const startsAt = Date.parse(session.startsAt);
  return {
    id: `class-${id}-${startsAt}`,
    dueAt: startsAt - leadMinutes * MINUTE,
    staleAt: checkInClosesAt(startsAt),
    // The clock time and not "in an hour", since on Android its own time may be approximate.
    title: t('permissions.reminders.classTitle', {
      className: session.classType.name,
      time: formats.time(session.startTime),
    }),
    body: joinFacts([formatDayWithWeekday(session.day), facility.name]),
    target: { bookingId: id },
  };
}

function passReminder({ id, name, endsOn, facilityName, remainingSessions: count }: Membership): Reminder {
  return {
    id: `pass-${id}-${endsOn}`,
    dueAt: onDevice(addDays(endsOn, -PASS_NOTICE_DAYS), PASS_NOTICE_TIME),
    staleAt: onDevice(addDays(endsOn, 1), '00:00'),
    title: t('permissions.reminders.passTitle', { passName: name, day: formatShortDay(endsOn) }),
    body: joinFacts([count !== null && t('common.sessionsLeft', { count }), facilityName]),
    target: { membershipId: id },
  };
}

/** A ticket has its class's reminder, and a pass that is used up has nothing left to lose. */
const isWorthReminding = ({ kind, status, remainingSessions }: Membership): boolean =>
  kind !== 'oneTime' && (status === 'active' || status === 'frozen') && remainingSessions !== 0;

/** The one list behind the system's notifications, the banner and the inbox. */
export const deriveReminders = (
  bookings: readonly Booking[],
  memberships: readonly Membership[],
  leadMinutes: number,
  formats: Formats,
): Reminder[] => [
  ...bookings
    .filter(({ status }) => status === 'reserved')
    .map((booking) => classReminder(booking, leadMinutes, formats)),
  ...memberships.filter(isWorthReminding).map(passReminder),
];
