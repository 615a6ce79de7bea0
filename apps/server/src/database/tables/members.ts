import type { Day, Instant, WeeklyBlock } from '@facility/domain/calendar';
import type { DayRange } from '@facility/domain/passes/status';
import type { InflowSource, PassKind } from '@facility/domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

export interface PassTerms {
  cancelWindowHours: number;
  refundFeePct: number;
  houseRules: string;
}

export interface MemberTables {
  /** A facility's own record of a person. `seenBy` says which accounts see it. */
  members: {
    id: string;
    facilityId: string;
    /** The account whose own it is: the one that made it by buying, or that said "This is me". */
    userId: string | null;
    /** Made by that account's purchase, so that no change of contact takes it from them. */
    joinedInApp: Generated<Flag>;
    name: string;
    /** For the desk and the kiosk. It opens nothing. */
    phone: string | null;
    phoneLast4: string | null;
    /** `phone` through `localDigitsOf`. */
    localDigits: string | null;
    /** The name through `searchNameOf`. */
    searchName: string;
    levelId: string | null;
    /** The level that they were on when it was archived. */
    archivedLevelId: string | null;
    inflowSource: InflowSource;
    availability: Generated<Json<WeeklyBlock[]>>;
    /** For the desk alone: no answer to a member or an instructor holds them. */
    notes: Generated<string>;
    /** The sum of their mileage entries. Only taking mileage back for a refund can make it negative. */
    mileage: Generated<number>;
    /** 0 until a buyer's first payment goes through: staff do not see them. */
    listed: Generated<Flag>;
    /** When their first pass was paid, unless one was carried over. `deriveJoining` keeps it. */
    joinedAt: Instant | null;
    /**
     * Triggers keep these three, and only `groupRepository` reads them. The last day of any pass that is not ended:
     * empty if all are, and null for someone who never held one.
     */
    heldUntil: Day | null;
    /** Of those, the last day of one that is no ticket and has a session left, or counts none. */
    usableUntil: Day | null;
    /** And of a session pass with two or fewer left. */
    lowUntil: Day | null;
    createdAt: Instant;
    deletedAt: Instant | null;
    /** The record that took this one's place. Only locked months still name this one. */
    mergedInto: string | null;
  };
  memberContacts: {
    memberId: string;
    position: number;
    facilityId: string;
    /** As staff see it. */
    contact: string;
    /** `contact` through `localDigitsOf`. */
    localDigits: string | null;
    /** A phone number other than the member's `phone`. Triggers keep it. */
    isOtherNumber: Generated<Flag>;
    /**
     * Whoever has verified this sees the record. It differs from `contact` once an account that sees the record,
     * but whose own it is not, has changed that contact: staff are not to learn of it.
     */
    opensWith: string;
  };
  /** What an account said when asked whether a record that it sees is them. */
  memberAnswers: {
    userId: string;
    memberId: string;
    isMe: Flag;
    /** What the record held before it became this account's own. */
    overwritten: Json<{ name: string; phone: string | null; availability: Json<WeeklyBlock[]> }> | null;
  };
  /** A facility that the account has left. */
  departures: {
    userId: string;
    facilityId: string;
    leftAt: Instant;
    /** The account's contacts on leaving, which stay all that the facility can learn. */
    phone: string | null;
    email: string | null;
  };
  /** A pass as it was sold: later edits to its type change nothing here. */
  memberships: {
    id: string;
    facilityId: string;
    memberId: string;
    passTypeId: string;
    name: string;
    kind: PassKind;
    allowedClassTypeIds: Json<string[]>;
    terms: Json<PassTerms>;
    totalSessions: number | null;
    remainingSessions: number | null;
    /** What staff added less what they took off. Above zero, it is part of `totalSessions`. */
    adjustedSessions: Generated<number>;
    totalDays: number | null;
    startsOn: Day;
    endsOn: Day;
    /** The closed days that `endsOn` makes up for, where they are not frozen: see `withClosureDays`. */
    madeUp: Json<DayRange[]> | null;
    /** Frozen and expired are derived from the clock. */
    state: Generated<'active' | 'refunded' | 'transferred' | 'changed' | 'voided'>;
    origin: 'app' | 'desk' | 'carriedOver' | 'transfer' | 'change';
    /** The pass that this one was transferred or changed from. */
    previousId: string | null;
    /** The latest sale behind it. Null when carried over. */
    purchaseId: string | null;
    /** The agreed price of the whole pass. */
    value: number;
    /** The parts of `value` that are still to pay, and that never will be. The rest was paid. */
    owed: Generated<number>;
    writtenOff: Generated<number>;
    visitValue: number;
    /** The remaining value that came from `previousId`. */
    movedValue: Generated<number>;
    /** Pending and paid refunds out of `value`. A transfer carries it over. */
    refundedValue: Generated<number>;
    createdAt: Instant;
    endedAt: Instant | null;
  };
  freezes: { id: string; membershipId: string; startsOn: Day; endsOn: Day; createdAt: Instant };
}
