import type { Instant } from '@facility/domain/calendar';
import { checkInClosesAt, checkInOpensAt, checkInWindow, maskName } from '@facility/domain/checkIn';
import { isLocked } from '@facility/domain/openMonth';
import { conflict, found } from '@facility/domain/refusal';
import { clockTimeAt, dayAt, localTimeAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { personKey, takeLocks } from '../../database/locks';
import { checkIn } from '../../records/bookings/attendance';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { findVisit } from './repository';
import type { CheckInBooking } from './repository';

/** All that a public screen is told about a booking. */
export interface Arrival {
  maskedName: string;
  className: string;
  startTime: string;
}

export const arrivalOf = (visit: CheckInBooking, zone: string): Arrival => ({
  maskedName: maskName(visit.name),
  className: visit.className,
  startTime: clockTimeAt(visit.startsAt, zone),
});

export const personOf = (visit: CheckInBooking): string =>
  personKey({ id: visit.memberId, userId: visit.userId });

function assertCanCheckIn(
  { status, startsAt, changeId }: CheckInBooking,
  facility: Facility,
  now: Instant,
): void {
  const zone = facility.timeZone;
  if (status === 'cancelled') throw conflict('bookingCancelled');
  if (status === 'attended') throw conflict('alreadyCheckedIn');
  if (changeId !== null) throw conflict('sessionChanging');
  const window = checkInWindow(startsAt, now);
  if (window === 'early') {
    throw conflict({
      code: 'checkInNotOpen',
      ...localTimeAt(checkInOpensAt(startsAt), zone),
      today: dayAt(now, zone),
    });
  }
  if (window === 'closed') {
    throw conflict({
      code: 'checkInClosed',
      ...localTimeAt(checkInClosesAt(startsAt), zone),
      today: dayAt(now, zone),
    });
  }
  if (isLocked(facility, dayAt(startsAt, zone))) {
    throw conflict('monthLocked.attendance');
  }
}

/** Marks the booking as attended, if its window is open. */
export const admit = (context: Context, seen: CheckInBooking, method: 'last4' | 'qr'): Promise<Arrival> =>
  context.database.write(async (tx) => {
    const facility = await lockFacility(tx, seen.facilityId);
    const read = async (): Promise<CheckInBooking> => found(await findVisit(tx, seen.id), 'booking');
    await takeLocks(tx, { people: [personOf(await read())] });
    const visit = await read();
    const now = context.clock.now();
    assertCanCheckIn(visit, facility, now);
    await checkIn(tx, visit, method, now);
    // The id lets the answer that is kept for a repeat be erased with the member.
    return { ...arrivalOf(visit, facility.timeZone), memberId: visit.memberId };
  });
