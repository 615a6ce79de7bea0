import type { Instant, Month } from '@facility/domain/calendar';
import type { ActivityKind } from '@facility/domain/words/activity';
import type { Flag, Json } from './columns';

export interface ActivityTables {
  /** What was done, by whom and when. The database refuses to change or delete an entry. */
  activity: {
    id: string;
    facilityId: string;
    kind: ActivityKind;
    /** The kind's values as they were then. They name people by id only. */
    details: Json<object>;
    /** The booking, pass, sale or session, or the instructor whose pay it is. */
    subjectId: string;
    /** The record as it was then, which may since have been merged into another. */
    memberId: string | null;
    /** The pass whose history shows it to the member. */
    membershipId: string | null;
    /** What it added to that pass's balance: -1 for a session taken. */
    sessions: number;
    /** Null at the kiosk, and where format 1 did not say. */
    userId: string | null;
    /** Staff are then shown the record's name, since the account's may not be theirs to know. */
    byMember: Flag;
    at: Instant;
  };
  /** The statements that list an entry among their recorded changes. */
  statementActivity: { facilityId: string; month: Month; instructorId: string; activityId: string };
}
