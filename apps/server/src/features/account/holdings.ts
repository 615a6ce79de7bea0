// What a person is shown of their records before they part with them.
import { whyCannotCancel } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import type { SeenRecord } from '../../records/members/sightRepository';
import { membershipView, readMemberships } from '../../records/passes/membershipView';
import type { UpcomingBooking } from './holdingsRepository';

export const heldPass = membershipView.pick({
  name: true,
  facilityName: true,
  remainingSessions: true,
  endsOn: true,
  currency: true,
  owed: true,
});

export const readHeldPasses = async (
  db: Db,
  memberId: string,
  now: Instant,
): Promise<z.infer<typeof heldPass>[]> =>
  (await readMemberships(db, { memberId }, now)).filter(
    (pass) => (pass.current && pass.remainingSessions !== 0) || pass.owed > 0,
  );

export const bookingFate = z.enum(['cancelled', 'tooLate', 'notYours']);

export const isSomeoneElses = (record: SeenRecord): boolean => !(record.isMe ?? record.userId === null);

/**
 * What leaving does to a booking. On someone else's record it cancels only what the leaver booked: a stranger whose
 * number was typed by mistake must not empty the real member's week by leaving.
 */
export function fateOnLeaving(
  booking: UpcomingBooking,
  record: SeenRecord,
  userId: string,
  now: Instant,
): z.infer<typeof bookingFate> {
  if (isSomeoneElses(record) && booking.bookedBy !== userId) return 'notYours';
  return whyCannotCancel({ ...booking, ...fromJson(booking.terms) }, now) ? 'tooLate' : 'cancelled';
}
