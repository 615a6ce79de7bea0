// A session's bookings, summed by the database, so that a draft need not load each of them.
import type { Instant } from '@facility/domain/calendar';
import { VISIT_STATUSES } from '@facility/domain/settlement/inputs';
import type { Tally, VisitStatus } from '@facility/domain/settlement/inputs';
import { sql } from 'kysely';
import type { AliasedRawBuilder, RawBuilder } from 'kysely';

/** A part of the tallies beyond the head count, and where a rule will read it. */
export interface Detail {
  part: 'value' | 'memberIds';
  instructorIds: readonly string[];
  /** Whether sessions with assistants need it too, whoever leads them. */
  ofAssisted: boolean;
  statuses: readonly VisitStatus[];
}

// A range, because for `=` SQLite goes to the table, at twice the cost of the index that holds the value.
export const BOOKING_VALUE = sql<number>`(
  select "visitValue" from memberships where id between bookings."membershipId" and bookings."membershipId")`;

const AGGREGATES = {
  count: sql`count(*)`,
  value: sql`sum(${BOOKING_VALUE})`,
  memberIds: sql`string_agg("memberId" || ',', '')`,
};

/** Triggers keep it, and a session has no row until it has a visit: see `migrations/0002/sessionTallies.ts`. */
export const STORED_TALLIES = sql<{ sessionId: string }>`"sessionTallies"`.as('tallies');

const tally = (part: keyof Tally, status: VisitStatus): RawBuilder<unknown> =>
  status === 'reserved'
    ? sql`(select ${AGGREGATES[part]} from bookings where bookings."sessionId" = sessions.id and status = 'reserved')`
    : sql.ref(`tallies.${status}_${part}`);

/** Columns to select from `sessions` and `STORED_TALLIES`. Details are read only for their instructors' sessions that have begun. */
export const selectTallies = (
  details: readonly Detail[],
  now: Instant,
): AliasedRawBuilder<unknown, `${VisitStatus}_${keyof Tally}`>[] => [
  ...VISIT_STATUSES.map((status) => tally('count', status).as(`${status}_count`)),
  ...details.flatMap(({ part, instructorIds, ofAssisted, statuses }) => {
    const orAssisted = ofAssisted ? sql`or "assistantIds" is not null` : sql``;
    const isWanted = sql`"startsAt" < ${now} and ("instructorId" in (${sql.join(instructorIds)}) ${orAssisted})`;
    return statuses.map((status) =>
      sql`case when ${isWanted} then ${tally(part, status)} end`.as(`${status}_${part}`),
    );
  }),
];

/** Ids stay one text until they are read, or the collector would copy tens of thousands of them about. */
class StoredTally implements Tally {
  constructor(
    readonly count: number,
    readonly value: number,
    private readonly joinedIds: unknown,
  ) {}

  get memberIds(): string[] {
    return typeof this.joinedIds === 'string' ? this.joinedIds.split(',', this.count) : [];
  }
}

const NOBODY = new StoredTally(0, 0, null);

const tallyOf = (count: unknown, value: unknown, memberIds: unknown): Tally =>
  count ? new StoredTally(Number(count), Number(value ?? 0), memberIds) : NOBODY;

export const readTallies = (
  row: Record<`${VisitStatus}_${keyof Tally}`, unknown>,
): Record<VisitStatus, Tally> => ({
  attended: tallyOf(row.attended_count, row.attended_value, row.attended_memberIds),
  noShow: tallyOf(row.noShow_count, row.noShow_value, row.noShow_memberIds),
  reserved: tallyOf(row.reserved_count, row.reserved_value, row.reserved_memberIds),
});
