import type { Day, Instant, Month, WeeklyBlock } from '@facility/domain/calendar';
import type { ClosedDays } from '@facility/domain/closures';
import type { Absence } from '@facility/domain/payRules/timeline';
import type { Currency } from '@facility/domain/money';
import type { Approval, ClassColour, ClassKind, PassKind, Sport } from '@facility/domain/vocabulary';
import type { OffsetTable } from '@facility/domain/offsetTable';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

interface StaffRecord {
  id: string;
  facilityId: string;
  /** Set once someone who has verified `contact` joins. */
  userId: string | null;
  name: string;
  contact: string | null;
  /** Whoever has `contact` said no. The facility is never shown this. */
  declinedAt: Instant | null;
  createdAt: Instant;
}

export interface FacilityTables {
  facilities: {
    id: string;
    ownerId: string;
    name: string;
    description: Generated<string>;
    sports: Json<Sport[]>;
    lat: number | null;
    lng: number | null;
    areaText: string;
    /** `name` and `areaText` through `foldForSearch`. */
    searchName: string;
    searchArea: string;
    timeZone: string;
    currency: Currency;
    /** A tag such as `ko-KR`: for its files, and for messages to people whose own is not known. */
    locale: Generated<string>;
    openHours: Json<WeeklyBlock[]>;
    cancelWindowHours: Generated<number>;
    /** See `BookingLimits`. */
    bookAheadDays: number | null;
    classesPerDay: number | null;
    refundFeeBasisPoints: Generated<number>;
    houseRules: Generated<string>;
    lockedThrough: Month | null;
    createdAt: Instant;
    closedAt: Instant | null;
    /** A copy of its recent and coming `closures`, so that slots and sales need no query for them. */
    closedDays: Json<ClosedDays[]> | null;
    approval: Generated<Approval>;
    suspensionReason: string | null;
  };
  photos: {
    id: string;
    facilityId: string;
    mediaType: string;
    bytes: Buffer;
    createdAt: Instant;
    hiddenAt: Instant | null;
  };
  managers: StaffRecord & {
    /** The owner has offered them the facility. */
    offeredAt: Instant | null;
    /** They work the front desk: only the routes that say `frontDesk` let them in. */
    deskOnly: Generated<Flag>;
  };
  /** The time-zone rules by which a facility's sessions were timed. With no row, they were Node's own. */
  zoneRules: { facilityId: string; offsets: Json<OffsetTable> };
  instructors: StaffRecord & {
    sports: Generated<Json<Sport[]>>;
    bio: Generated<string>;
    availability: Generated<Json<WeeklyBlock[]>>;
    withholdingKind: Generated<'none' | 'percent' | 'koreanFreelancer'>;
    withholdingBasisPoints: number | null;
    hiredOn: Day | null;
    lastDay: Day | null;
    /** Earlier times away, each from a last day to a return. */
    absences: Generated<Json<readonly Absence[]>>;
    /** When the account behind them was deleted: see `INSTRUCTOR_IS_PUBLIC`. */
    accountDeletedAt: Instant | null;
  };
  classTypes: {
    id: string;
    facilityId: string;
    name: string;
    sport: Sport;
    kind: ClassKind;
    capacity: number;
    colour: ClassColour;
    /** The length of a free slot, and the default length of a session. */
    minutes: number;
    archivedAt: Instant | null;
  };
  passTypes: {
    id: string;
    facilityId: string;
    name: string;
    kind: PassKind;
    /** 1 for a one-time ticket, null for a period pass. */
    sessions: number | null;
    /** How long it is valid. Null for a one-time ticket. */
    days: number | null;
    price: number;
    allowedClassTypeIds: Json<string[]>;
    deskOnly: Generated<Flag>;
    firstTimersOnly: Generated<Flag>;
    archivedAt: Instant | null;
  };
}
