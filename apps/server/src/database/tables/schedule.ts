import type { Instant } from '@facility/domain/calendar';
import type { BookingStatus, CheckInMethod } from '@facility/domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

export interface ScheduleTables {
  sessions: {
    id: string;
    facilityId: string;
    classTypeId: string;
    instructorId: string | null;
    /** Other instructors who help with it. In the row, so that a month's pay reads them with no join. */
    assistantIds: Json<string[]> | null;
    /** The class type, of kind `space`, that it occupies. A session of a space names itself. */
    spaceId: string | null;
    seriesId: string | null;
    startsAt: Instant;
    endsAt: Instant;
    capacity: number;
    /** Bookings that are not cancelled, plus seats held by a checkout. */
    bookedCount: Generated<number>;
    /** Made by booking a free slot: it stops occupying its time with its last booking. */
    onDemand: Generated<Flag>;
    createdAt: Instant;
    cancelledAt: Instant | null;
  };
  bookings: {
    id: string;
    facilityId: string;
    sessionId: string;
    /** The session's times, which a foreign key keeps in step. */
    startsAt: Instant;
    endsAt: Instant;
    memberId: string;
    membershipId: string;
    /** `reserved` reads as `noShow` once its deadline has passed. Only staff store `noShow`. */
    status: BookingStatus;
    checkInAt: Instant | null;
    checkInMethod: CheckInMethod | null;
    /** The user who last set the attendance from a roster. */
    markedBy: string | null;
    /** The account that made it. Null if staff did. */
    bookedBy: string | null;
    createdAt: Instant;
    cancelledAt: Instant | null;
  };
}
