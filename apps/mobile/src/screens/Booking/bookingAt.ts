import { bookingStatusAt, cancelDeadline } from '@facility/domain/booking';
import { addDays, DAY, minutesOf, MINUTE, type Instant } from '@facility/domain/calendar';
import { useEffect, useState } from 'react';
import type { Booking } from '../../api/bookings';

const TICK_MS = 10_000;

/** How long ago an answer arrived. Added to the answer's own time, it needs no correct clock on the phone. */
export function useAgeOf({ dataUpdatedAt }: { dataUpdatedAt: number }): number {
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, deviceNow - dataUpdatedAt);
}

export type CurrentBooking = Booking & { now: Instant };

/** A booking as it stands `age` after it was read, so that a copy from yesterday does not call today tomorrow. */
export function aged(booking: Booking, age: number): CurrentBooking {
  const { session, facility } = booking;
  const now = Date.parse(booking.asOf) + age;
  const midnight = Date.parse(session.startsAt) - minutesOf(session.startTime) * MINUTE;
  const dayAt = (instant: Instant): number => Math.floor((instant - midnight) / DAY);
  return {
    ...booking,
    now,
    status: bookingStatusAt({ status: booking.status, endsAt: Date.parse(session.endsAt) }, now),
    facility: { ...facility, today: addDays(facility.today, dayAt(now) - dayAt(now - age)) },
  };
}

export const isTooLateToCancel = (
  slot: { startsAt: string },
  terms: { cancelWindowHours: number },
): boolean => Date.now() > cancelDeadline(Date.parse(slot.startsAt), terms.cancelWindowHours);

export const awaitsCheckIn = ({ status, session, facility }: Booking): boolean =>
  status === 'reserved' && session.day <= facility.today;

export const awaitsReview = ({ status, reviewed, session, now }: CurrentBooking): boolean =>
  status === 'attended' && !reviewed && now >= Date.parse(session.startsAt);
