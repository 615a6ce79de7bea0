import type { Instant, Month } from '@facility/domain/calendar';
import type { BookingStatus, CheckInMethod } from '@facility/domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

export const CHANGE_KINDS = ['edit', 'cancel', 'close', 'closure'] as const;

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
    /** The change that has yet to reach it. Until then nothing else can book or change it. */
    changeId: string | null;
  };
  /** One edit or cancellation of any number of sessions, and how far it has come. */
  scheduleChanges: {
    id: string;
    facilityId: string;
    kind: (typeof CHANGE_KINDS)[number];
    /** Of the session that was chosen, if one was. */
    classTypeId: string | null;
    /** The earliest that it takes a session from or to. */
    firstMonth: Month;
    sessions: number;
    done: Generated<number>;
    cancelledBookings: Generated<number>;
    refundsTickets: Generated<Flag>;
    /** It outlasted its request, whose answer therefore did not have the whole outcome. */
    inBackground: Generated<Flag>;
    userId: string;
    createdAt: Instant;
    finishedAt: Instant | null;
  };
  /** What an unfinished edit will make of the session with this id. It keeps the new time, staff and space free. */
  plannedSessions: { changeId: string } & Pick<
    ScheduleTables['sessions'],
    | 'id'
    | 'facilityId'
    | 'classTypeId'
    | 'instructorId'
    | 'assistantIds'
    | 'spaceId'
    | 'startsAt'
    | 'endsAt'
    | 'capacity'
  >;
  /** A one-time ticket whose booking a change cancelled. */
  cancelledTickets: {
    bookingId: string;
    changeId: string;
    membershipId: string;
    /** Null until a batch has reserved it. */
    refundId: string | null;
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
    /** Cancelled by "I can't come", so its session stays spent. */
    forfeited: Generated<Flag>;
    /** The facility has since changed its session in a way that the member may decline. */
    declinable: Generated<Flag>;
    createdAt: Instant;
    cancelledAt: Instant | null;
  };
}
