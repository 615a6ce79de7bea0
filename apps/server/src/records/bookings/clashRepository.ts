import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Db } from '../../database/database';
import { preparedRow } from '../../database/prepared';
import type { Flag } from '../../database/tables/columns';
import { MAX_SESSION_MINUTES } from '../catalog/limits';
import { mayBe, seenRecords } from '../members/sightRepository';

export interface Booker {
  id: string;
  userId: string | null;
}

interface Seat {
  sessionId: string;
  memberId: string;
  /** It is not booked yet, but being paid for. */
  isHeld: Flag;
}

type Clash = RawBuilder<Seat>;

const bookingsDuring = (from: Instant, until: Instant, tables = sql`bookings b`): Clash => sql`
  select b."sessionId", b."memberId", 0 as "isHeld" from ${tables}
  where b."endsAt" > ${from} and b."startsAt" < ${until}
    and b."endsAt" < cast(${until} as bigint) + ${sql.lit(MAX_SESSION_MINUTES * MINUTE)} and b.status <> 'cancelled'`;

// Holds are few. With a join, the planners would start from the sessions.
const holdsDuring = (from: Instant, until: Instant, now: Instant): Clash => sql`
  select h."sessionId", h."memberId", 1 as "isHeld" from holds h
  where h."expiresAt" > ${now} and (select s."endsAt" > ${from} and s."startsAt" < ${until} and s."cancelledAt" is null
    from sessions s where s.id = h."sessionId")`;

const clashOfRecord = preparedRow(
  (_db, memberId: string, from: Instant, until: Instant, now: Instant): Clash => sql`
    ${bookingsDuring(from, until)} and b."memberId" = ${memberId}
    union all
    ${holdsDuring(from, until, now)} and h."memberId" = ${memberId}
    limit 1`,
);

const clashOfPerson = preparedRow(
  (
    _db,
    memberId: string,
    from: Instant,
    until: Instant,
    now: Instant,
    userId: string,
    facilityId: string,
  ): Clash => {
    const bothAreThem = (otherId: string) =>
      sql`${mayBe(userId, sql.ref(otherId))} and ${mayBe(userId, sql`${memberId}`)}`;
    return sql`
      ${bookingsDuring(from, until)} and b."memberId" = ${memberId}
      union all
      ${bookingsDuring(from, until, sql`${seenRecords(userId)} as seen cross join bookings b`)}
        and seen."facilityId" <> ${facilityId} and b."memberId" = seen.id and b."bookedBy" = ${userId}
        and ${bothAreThem('b.memberId')}
      union all
      ${holdsDuring(from, until, now)} and (h."memberId" = ${memberId} or (
        select "createdBy" = ${userId} and "facilityId" <> ${facilityId} and ${bothAreThem('h.memberId')}
        from payments where id = h."paymentId"))
      limit 1`;
  },
);

/** A session that the record has booked, or is paying for, during `span`. */
export const findClash = (
  db: Db,
  memberId: string,
  { startsAt, endsAt }: Span,
  now: Instant,
): Promise<Seat | undefined> => clashOfRecord(db, memberId, startsAt, endsAt, now);

/** All such sessions, for the members of one roster. */
export async function listClashes(
  db: Db,
  memberIds: string[],
  { startsAt, endsAt }: Span,
  now: Instant,
): Promise<Seat[]> {
  const members = sql.join(memberIds);
  const { rows } = await sql<Seat>`
    ${bookingsDuring(startsAt, endsAt)} and b."memberId" in (${members})
    union all
    ${holdsDuring(startsAt, endsAt, now)} and h."memberId" in (${members})`.execute(db);
  return rows;
}

/**
 * The same for someone who is booking, with what they booked for themself at other facilities. What staff booked
 * there never counts, or any facility could fill a stranger's days.
 */
export const findOwnClash = (
  db: Db,
  { userId, memberId, facilityId }: Record<'userId' | 'memberId' | 'facilityId', string>,
  { startsAt, endsAt }: Span,
  now: Instant,
): Promise<Seat | undefined> => clashOfPerson(db, memberId, startsAt, endsAt, now, userId, facilityId);
