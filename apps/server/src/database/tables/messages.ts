import type { Instant } from '@facility/domain/calendar';
import type { Delivery, ReportKind } from '@facility/domain/vocabulary';
import type { AlertKind } from '@facility/domain/words/messages';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

export interface MessageTables {
  reviews: {
    id: string;
    bookingId: string;
    memberId: string;
    /** The account that wrote it, which may be a parent's. */
    authorId: string | null;
    facilityId: string;
    instructorId: string | null;
    stars: number;
    body: string;
    createdAt: Instant;
    hiddenAt: Instant | null;
  };
  /** Awaits an administrator, and is deleted once judged. */
  reports: {
    id: string;
    userId: string;
    kind: ReportKind;
    subjectId: string;
    facilityId: string;
    reason: string;
    createdAt: Instant;
  };
  notices: { id: string; facilityId: string; title: string; body: string; postedAt: Instant };
  noticeReads: { noticeId: string; userId: string };
  inquiries: {
    id: string;
    facilityId: string;
    userId: string;
    /** The name that the person gave with it. */
    name: string;
    status: 'open' | 'answered' | 'closed' | 'blocked';
    updatedAt: Instant;
    /** The person has not yet seen the facility's last reply. */
    replyUnread: Flag;
  };
  inquiryMessages: { id: string; inquiryId: string; fromStaff: Flag; body: string; sentAt: Instant };
  /** Tells one person one thing. Those of one action to one person are one message. */
  alerts: {
    id: string;
    facilityId: string;
    actionId: string;
    /** Whether `recipientId` is a member record's, an instructor's, or for the other two an account's. */
    audience: 'member' | 'instructor' | 'account' | 'administrator';
    recipientId: string;
    kind: AlertKind;
    /** The entry that says what happened. News has none, and keeps its values in `details`. */
    activityId: string | null;
    details: Json<object> | null;
    bookingId: string | null;
    createdAt: Instant;
    /** When any account that sees it first opened it. */
    readAt: Instant | null;
    /** Opened by the account that staff know to be the person's, which is all that they may learn. */
    seen: Generated<Flag>;
    /** As staff may know it: see `features/alerts/chooseContact.ts`. */
    delivery: Exclude<Delivery, 'retrying' | 'inApp'>;
    /** How often a sender has failed to take it. */
    tries: Generated<number>;
  };
  /** A contact that used the link in a facility's e-mail to turn its messages off. `source` is its id, or `server`. */
  stoppedContacts: { contactHash: string; source: string };
}
