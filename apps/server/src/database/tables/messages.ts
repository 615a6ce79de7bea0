import type { Instant } from '@facility/domain/calendar';
import type { AlertKind, ReportKind } from '@facility/domain/vocabulary';
import type { Flag } from './columns';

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
    status: 'open' | 'answered' | 'blocked';
    updatedAt: Instant;
    /** The person has not yet seen the facility's last reply. */
    replyUnread: Flag;
  };
  inquiryMessages: { id: string; inquiryId: string; fromStaff: Flag; body: string; sentAt: Instant };
  /** Tells a member what the facility did to their booking. */
  alerts: {
    id: string;
    memberId: string;
    bookingId: string;
    kind: AlertKind;
    /** The entry that says what happened. */
    activityId: string;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
