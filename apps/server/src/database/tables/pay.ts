import type { Day, Instant, Month } from '@facility/domain/calendar';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

export interface PayTables {
  payRules: {
    id: string;
    facilityId: string;
    instructorId: string;
    kind:
      | 'base'
      | 'perMember'
      | 'perGroupClass'
      | 'excessClass'
      | 'excessSales'
      | 'salesPct'
      | 'perPrivateClass'
      | 'perHour'
      | 'perAttendee'
      | 'lessonValuePct';
    amount: number | null;
    basisPoints: number | null;
    threshold: number | null;
    maxHeads: number | null;
    minHeads: number | null;
    countNoShows: Generated<Flag>;
    classTypeIds: Json<string[]> | null;
    aboveNetSales: number | null;
    startsOn: Day;
    endsOn: Day | null;
    /** Where it would have ended but for the instructor's last day: a day, or `open`. */
    plannedEnd: string | null;
    chainId: string | null;
    ownEnd: string | null;
    createdAt: Instant;
  };
  adjustments: {
    id: string;
    facilityId: string;
    instructorId: string;
    month: Month;
    amount: number;
    reason: string;
    correctsMonth: Month | null;
    correctsPaymentId: string | null;
    createdBy: string;
    createdAt: Instant;
  };
  expenses: { id: string; facilityId: string; month: Month; label: string; amount: number };
  /** Who changed something that feeds pay, and when: a row for each instructor that it touches. */
  changes: {
    id: string;
    facilityId: string;
    instructorId: string | null;
    /** The month whose statement shows it. */
    month: Month;
    subject: 'attendance' | 'session' | 'sale' | 'credit' | 'rule';
    /** The booking, session, payment or rule. */
    subjectId: string;
    memberId: string | null;
    /** A sentence. It never holds a member's name, which must stay erasable. */
    summary: string;
    userId: string;
    /** The member did it. Staff are then shown the record's name, since the account's may not be theirs to know. */
    byMember: Generated<Flag>;
    at: Instant;
  };
}
