import type { Day, Instant, Month } from '@facility/domain/calendar';
import type { Json } from './columns';
import type * as V1 from './lockedRecord/version1';
import type { RecordedRule, RecordedStatement, RecordedSummary } from './lockedRecord/version2';

interface OfMonth {
  facilityId: string;
  month: Month;
}

/** The version says which of the types in `lockedRecord` a row's JSON has. */
type Versioned = OfMonth & { version: 1 | 2 };

/** A locked month's record, and how it is paid out. Triggers refuse any change to the first three tables. */
export interface LockedTables {
  lockedStatements: Versioned & {
    instructorId: string;
    total: number;
    payable: number;
    carriedOut: number;
    /** The rates at which a later refund of one of the month's sales is taken back. */
    commissionRules: Json<(RecordedRule & { instructorId: string })[]>;
    body: Json<V1.Statement | RecordedStatement>;
  };
  /** Cut into parts, so that a page is one short read. `LISTS` gives each list's type. */
  lockedLists: Versioned & { list: string; part: number; items: Json<unknown[]> };
  /** Written last: it seals the month's statements and lists. */
  lockedMonths: Versioned & {
    income: number;
    expenses: number;
    summary: Json<V1.Summary | RecordedSummary>;
    lockedBy: string;
    lockedAt: Instant;
  };
  /** The record holds members and authors by id only, so a name can be erased without touching it. */
  lockedNames: OfMonth & { personId: string; name: string | null };
  payouts: OfMonth & { instructorId: string; paidOn: Day; markedBy: string; markedAt: Instant };
  advances: OfMonth & {
    id: string;
    instructorId: string;
    amount: number;
    paidOn: Day;
    createdBy: string;
    createdAt: Instant;
  };
  /** No locked record holds an account, so that it can be erased. */
  bankAccounts: {
    instructorId: string;
    facilityId: string;
    bank: string;
    number: string;
    holder: string;
    changedAt: Instant;
  };
}
