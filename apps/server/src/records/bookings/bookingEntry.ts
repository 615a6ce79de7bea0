import { monthAt } from '@facility/domain/zones';
import type { Row } from '../../database/tables';
import type { NewEntry } from '../activity/repository';
import { staffOf } from '../sessions/assistants';
import type { ClassRow } from '../sessions/classRepository';

export type BookingKey = Pick<Row<'bookings'>, 'id' | 'memberId' | 'membershipId'>;

/** The part of an entry that says which booking it is about. */
export const aboutBooking = (
  { id, memberId, membershipId }: BookingKey,
  { facilityId }: { facilityId: string },
): Pick<NewEntry, 'facilityId' | 'subjectId' | 'membershipId'> & { memberId: string } => ({
  facilityId,
  subjectId: id,
  memberId,
  membershipId,
});

/** The statements that these sessions feed. */
export const statementsOf = (...sessions: ClassRow[]): NewEntry['statements'] => ({
  instructorIds: sessions.flatMap(staffOf),
  months: sessions.map(({ startsAt, timeZone }) => monthAt(startsAt, timeZone)),
});
