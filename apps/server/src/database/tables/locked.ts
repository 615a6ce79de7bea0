import type { Day, Instant, Month } from '@facility/domain/calendar';
import type { PayRule } from '@facility/domain/settlement/payRule';
import type { Json } from './columns';

interface OfMonth {
  facilityId: string;
  month: Month;
}

/** A locked month's record. Triggers refuse any change to the first three tables. */
export interface LockedTables {
  lockedStatements: OfMonth & {
    instructorId: string;
    total: number;
    payable: number;
    carriedOut: number;
    /** The rates at which a later refund of one of the month's sales is taken back. */
    commissionRules: Json<PayRule[]>;
    body: Json<unknown>;
  };
  /** Facts, classes, payments and changes, cut into parts so that a page is one short read. */
  lockedLists: OfMonth & { list: string; part: number; items: Json<unknown[]> };
  /** Written last: it seals the month's statements and lists. */
  lockedMonths: OfMonth & {
    income: number;
    expenses: number;
    summary: Json<unknown>;
    lockedBy: string;
    lockedAt: Instant;
  };
  /** The record holds members and authors by id only, so a name can be erased without touching it. */
  lockedNames: OfMonth & { personId: string; name: string | null };
  payouts: OfMonth & { instructorId: string; paidOn: Day; markedBy: string; markedAt: Instant };
}
