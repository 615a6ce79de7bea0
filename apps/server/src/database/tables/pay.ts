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
}
