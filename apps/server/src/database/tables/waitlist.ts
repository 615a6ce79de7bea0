import type { Instant } from '@facility/domain/calendar';
import type { Generated } from 'kysely';
import type { Flag } from './columns';

export interface WaitlistTables {
  /** A place in a full class's queue. It is deleted when it ends, and means nothing once the class has started. */
  waitlist: {
    id: string;
    facilityId: string;
    sessionId: string;
    /** Orders the queue. It is given under the session's lock, since two processes' clocks can differ. */
    turn: number;
    memberId: string;
    membershipId: string;
    /** The account that a seat will be booked as. */
    joinedBy: string;
    /** They have been told of a free seat since the class was last full. */
    toldOfSeat: Generated<Flag>;
    createdAt: Instant;
  };
}
