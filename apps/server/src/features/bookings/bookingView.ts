import { bookingStatusAt, cancelDeadline } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { CURRENCIES } from '@facility/domain/money';
import { found } from '@facility/domain/refusal';
import { BOOKING_STATUSES, CHECK_IN_METHODS, PASS_KINDS } from '@facility/domain/vocabulary';
import { dayAt } from '@facility/domain/zones';
import { refundableOf } from '@facility/domain/passes/value';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { day, id, instant, iso } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { localMoment, sessionView, toLocalMoment, toSessionView } from '../../records/sessions/sessionView';
import { findBookingRow, listBookingRows } from './viewRepository';
import type { BookingRow } from './viewRepository';

export const bookingView = z
  .object({
    id: z.string(),
    memberId: z.string(),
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
    /** It was cancelled by "I can't come", so its session stays spent. */
    forfeited: z.boolean(),
    /** The facility changed its session, so until the start it can be declined. */
    declinable: z.boolean(),
    checkIn: localMoment.extend({ method: z.enum(CHECK_IN_METHODS).nullable() }).nullable(),
    reviewed: z.boolean(),
    /** On a one-time ticket's last booking, once cancelled: what has become of the money. */
    ticketRefund: z
      .object({
        state: z.enum(['available', 'atDesk', 'pending', 'refunded']),
        amount: z.int(),
        /** What else paid for it, and comes back with the money. */
        mileage: z.int(),
        coupon: z.boolean(),
      })
      .nullable(),
  })
  .meta({ id: 'Booking' });

export type BookingView = z.infer<typeof bookingView>;

function ticketRefundOf(row: BookingRow): BookingView['ticketRefund'] {
  if (row.status !== 'cancelled' || row.ticketBookingId !== row.bookingId) return null;
  const benefits = { mileage: row.mileageUsed ?? 0, coupon: !!row.couponDiscount };
  if (row.state === 'refunded') {
    const isWhole = row.refundedValue === row.value && !row.forfeited;
    return {
      state: 'refunded',
      amount: row.refundedValue,
      ...(isWhole ? benefits : { mileage: 0, coupon: false }),
    };
  }
  if (row.state !== 'active' || row.remainingSessions === 0) return null;
  if (row.pendingRefunds > 0) return { state: 'pending', amount: row.value, ...benefits };
  return { state: row.origin === 'app' ? 'available' : 'atDesk', amount: refundableOf(row), ...benefits };
}

function toBookingView(row: BookingRow, now: Instant): BookingView {
  const { timeZone, areaText, currency } = row;
  const { cancelWindowHours } = fromJson(row.terms);
  return {
    id: row.bookingId,
    memberId: row.memberId,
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
    forfeited: row.forfeited === 1,
    declinable: row.declinable === 1,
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
  return toBookingView(found(await findBookingRow(db, userId, bookingId, now), 'booking'), now);
}

export async function listBookings(
  db: Db,
  userId: string,
  { when, cursor, limit }: PageRequest & { when: 'upcoming' | 'past' },
  now: Instant,
): Promise<Page<BookingView>> {
  const after = readCursor(cursor, z.tuple([z.int(), id]));
  const rows = await listBookingRows(db, userId, { when, after, take: limit + 1 }, now);
  const page = toPage(rows, limit, (row) => [row.endsAt, row.bookingId]);
  return { ...page, items: page.items.map((row) => toBookingView(row, now)) };
}
