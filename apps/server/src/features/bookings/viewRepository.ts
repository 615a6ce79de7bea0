import { NO_SHOW_AFTER } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import type { PassMoney } from '@facility/domain/passes/value';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { seenBy } from '../../records/members/sightRepository';
import { PENDING_REFUNDS } from '../../records/passes/balanceRepository';
import { TICKET_BOOKING } from '../../records/passes/viewRepository';
import { seatsTaken } from '../../records/sessions/viewRepository';
import type { SessionRow } from '../../records/sessions/viewRepository';

export interface BookingRow
  extends
    SessionRow,
    Pick<Row<'bookings'>, 'status' | 'memberId' | 'membershipId' | 'checkInAt' | 'checkInMethod'>,
    Pick<Row<'bookings'>, 'forfeited' | 'declinable'>,
    Pick<Row<'facilities'>, 'areaText' | 'currency' | 'timeZone'>,
    Pick<Row<'memberships'>, 'terms' | 'remainingSessions' | 'state' | 'origin' | keyof PassMoney> {
  bookingId: string;
  facilityName: string;
  passName: string;
  passKind: Row<'memberships'>['kind'];
  reviews: number;
  pendingRefunds: number;
  ticketBookingId: string | null;
  mileageUsed: number | null;
  couponDiscount: number | null;
}

async function queryBookings(
  db: Db,
  userId: string,
  now: Instant,
  rest: RawBuilder<unknown>,
): Promise<BookingRow[]> {
  const { rows } = await sql<BookingRow>`
    select sessions.id, sessions."facilityId", sessions."classTypeId", sessions."instructorId", sessions."spaceId",
      sessions."assistantIds", sessions."seriesId", sessions."startsAt", sessions."endsAt", sessions.capacity, sessions."onDemand",
      sessions."cancelledAt", sessions."changeId", ${seatsTaken(now)} as "bookedCount",
      c.name as "className", c.sport, c.kind, c.colour, i.name as "instructorName",
      b.id as "bookingId", b.status, b."memberId", b."membershipId", b."checkInAt", b."checkInMethod",
      b.forfeited, b.declinable,
      f.name as "facilityName", f."areaText", f.currency, f."timeZone",
      p.name as "passName", p.kind as "passKind", p.terms, p."remainingSessions", p.state, p.origin, p.value,
      p.owed, p."writtenOff", p."refundedValue", ${PENDING_REFUNDS} as "pendingRefunds",
      ${TICKET_BOOKING} as "ticketBookingId", sale."mileageUsed", sale."couponDiscount",
      (select count(*) from reviews where "bookingId" = b.id) as reviews
    from members m
    join bookings b on b."memberId" = m.id
    join sessions on sessions.id = b."sessionId"
    join "classTypes" c on c.id = sessions."classTypeId"
    join facilities f on f.id = b."facilityId"
    join memberships p on p.id = b."membershipId"
    left join payments sale on sale.id = p."purchaseId" and p.kind = 'oneTime' and p.origin <> 'transfer'
    left join instructors i on i.id = sessions."instructorId"
    where ${seenBy(userId, 'm.id')} ${rest}`.execute(db);
  return rows;
}

export const findBookingRow = async (
  db: Db,
  userId: string,
  bookingId: string,
  now: Instant,
): Promise<BookingRow | undefined> => (await queryBookings(db, userId, now, sql`and b.id = ${bookingId}`))[0];

/** Upcoming, soonest first, is what is neither over nor cancelled. Past is all the rest, latest first. */
export function listBookingRows(
  db: Db,
  userId: string,
  { when, after, take }: { when: 'upcoming' | 'past'; after?: [endsAt: Instant, id: string]; take: number },
  now: Instant,
): Promise<BookingRow[]> {
  const upcoming = sql`(b."endsAt" > ${now - NO_SHOW_AFTER} and
    (b.status = 'reserved' or b.status = 'attended' and b."endsAt" > ${now}))`;
  const [wanted, beyond, order] =
    when === 'upcoming' ? [upcoming, sql`>`, sql`asc`] : [sql`not ${upcoming}`, sql`<`, sql`desc`];
  return queryBookings(
    db,
    userId,
    now,
    sql`and ${wanted} ${after ? sql`and (b."endsAt", b.id) ${beyond} (${after[0]}, ${after[1]})` : sql``}
      order by b."endsAt" ${order}, b.id ${order} limit ${take}`,
  );
}
