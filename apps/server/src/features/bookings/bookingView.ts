import { bookingStatusAt, cancelDeadline, NO_SHOW_AFTER } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { CURRENCIES } from '@facility/domain/money';
import { found } from '@facility/domain/refusal';
import { BOOKING_STATUSES, CHECK_IN_METHODS, PASS_KINDS } from '@facility/domain/vocabulary';
import { dayAt } from '@facility/domain/zones';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { day, id, instant, iso } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { localMoment, seatsTaken, sessionView, toLocalMoment, toSessionView } from '../slots/sessionView';
import type { SessionRow } from '../slots/sessionView';
import { PENDING_REFUNDS } from './passRepository';

export const bookingView = z
  .object({
    id: z.string(),
    status: z.enum(BOOKING_STATUSES),
    /** When this was read, so that the app can follow the deadlines without trusting the phone's clock. */
    asOf: instant,
    facility: z.object({
      id: z.string(),
      name: z.string(),
      areaText: z.string(),
      currency: z.enum(CURRENCIES),
      today: day,
    }),
    session: sessionView,
    pass: z.object({
      id: z.string(),
      name: z.string(),
      kind: z.enum(PASS_KINDS),
      remainingSessions: z.int().nullable(),
    }),
    cancelWindowHours: z.number(),
    cancelDeadline: localMoment,
    checkIn: localMoment.extend({ method: z.enum(CHECK_IN_METHODS).nullable() }).nullable(),
    reviewed: z.boolean(),
    /** On a cancelled booking whose one-time ticket is not booked again: what has become of the money. */
    ticketRefund: z
      .object({ state: z.enum(['available', 'atDesk', 'pending', 'refunded']), amount: z.int() })
      .nullable(),
  })
  .meta({ id: 'Booking' });

export type BookingView = z.infer<typeof bookingView>;

interface BookingRow
  extends
    SessionRow,
    Pick<Row<'bookings'>, 'status' | 'membershipId' | 'checkInAt' | 'checkInMethod'>,
    Pick<Row<'facilities'>, 'areaText' | 'currency' | 'timeZone'>,
    Pick<Row<'memberships'>, 'terms' | 'remainingSessions' | 'state' | 'origin' | 'value' | 'refundedValue'> {
  bookingId: string;
  facilityName: string;
  passName: string;
  passKind: Row<'memberships'>['kind'];
  reviews: number;
  pendingRefunds: number;
}

async function queryBookings(
  db: Db,
  userId: string,
  now: Instant,
  rest: RawBuilder<unknown>,
): Promise<BookingRow[]> {
  const { rows } = await sql<BookingRow>`
    select sessions.id, sessions."facilityId", sessions."classTypeId", sessions."instructorId", sessions."spaceId",
      sessions."seriesId", sessions."startsAt", sessions."endsAt", sessions.capacity, sessions."onDemand",
      sessions."cancelledAt", ${seatsTaken(now)} as "bookedCount",
      c.name as "className", c.sport, c.kind, c.colour, i.name as "instructorName",
      b.id as "bookingId", b.status, b."membershipId", b."checkInAt", b."checkInMethod",
      f.name as "facilityName", f."areaText", f.currency, f."timeZone",
      p.name as "passName", p.kind as "passKind", p.terms, p."remainingSessions", p.state, p.origin, p.value,
      p."refundedValue", ${PENDING_REFUNDS} as "pendingRefunds",
      (select count(*) from reviews where "bookingId" = b.id) as reviews
    from members m
    join bookings b on b."memberId" = m.id
    join sessions on sessions.id = b."sessionId"
    join "classTypes" c on c.id = sessions."classTypeId"
    join facilities f on f.id = b."facilityId"
    join memberships p on p.id = b."membershipId"
    left join instructors i on i.id = sessions."instructorId"
    where m."userId" = ${userId} ${rest}`.execute(db);
  return rows;
}

function ticketRefundOf(row: BookingRow): BookingView['ticketRefund'] {
  if (row.status !== 'cancelled' || row.passKind !== 'oneTime') return null;
  if (row.state === 'refunded') return { state: 'refunded', amount: row.refundedValue };
  if (row.state !== 'active' || row.remainingSessions === 0) return null;
  if (row.pendingRefunds > 0) return { state: 'pending', amount: row.value };
  return { state: row.origin === 'app' ? 'available' : 'atDesk', amount: row.value - row.refundedValue };
}

function toBookingView(row: BookingRow, now: Instant): BookingView {
  const { timeZone, areaText, currency } = row;
  const { cancelWindowHours } = fromJson(row.terms);
  return {
    id: row.bookingId,
    status: bookingStatusAt(row, now),
    asOf: iso(now),
    facility: { id: row.facilityId, name: row.facilityName, areaText, currency, today: dayAt(now, timeZone) },
    session: toSessionView(row, timeZone),
    pass: {
      id: row.membershipId,
      name: row.passName,
      kind: row.passKind,
      remainingSessions: row.remainingSessions,
    },
    cancelWindowHours,
    cancelDeadline: toLocalMoment(cancelDeadline(row.startsAt, cancelWindowHours), timeZone),
    checkIn:
      row.checkInAt === null
        ? null
        : { ...toLocalMoment(row.checkInAt, timeZone), method: row.checkInMethod },
    reviewed: row.reviews > 0,
    ticketRefund: ticketRefundOf(row),
  };
}

export async function readBooking(
  db: Db,
  userId: string,
  bookingId: string,
  now: Instant,
): Promise<BookingView> {
  const [row] = await queryBookings(db, userId, now, sql`and b.id = ${bookingId}`);
  return toBookingView(found(row, 'booking'), now);
}

/** Upcoming, soonest first, is what is neither over nor cancelled. Past is all the rest, latest first. */
export async function listBookings(
  db: Db,
  userId: string,
  { when, cursor, limit }: PageRequest & { when: 'upcoming' | 'past' },
  now: Instant,
): Promise<Page<BookingView>> {
  const upcoming = sql`(b."endsAt" > ${now - NO_SHOW_AFTER} and
    (b.status = 'reserved' or b.status = 'attended' and b."endsAt" > ${now}))`;
  const [wanted, beyond, order] =
    when === 'upcoming' ? [upcoming, sql`>`, sql`asc`] : [sql`not ${upcoming}`, sql`<`, sql`desc`];
  const after = readCursor(cursor, z.tuple([z.int(), id]));
  const rows = await queryBookings(
    db,
    userId,
    now,
    sql`and ${wanted} ${after ? sql`and (b."endsAt", b.id) ${beyond} (${after[0]}, ${after[1]})` : sql``}
      order by b."endsAt" ${order}, b.id ${order} limit ${limit + 1}`,
  );
  const page = toPage(rows, limit, (row) => [row.endsAt, row.bookingId]);
  return { ...page, items: page.items.map((row) => toBookingView(row, now)) };
}
