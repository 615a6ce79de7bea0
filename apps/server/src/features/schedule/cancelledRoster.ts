import { DELIVERIES, PAYMENT_METHODS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { pageFields, pageOf, slicePage } from '../../http/paging';
import { route } from '../../http/route';
import { deliveryOf } from '../../records/messages/delivery';
import { findTicketRefund, listLostSeats } from './cancelledRosterRepository';
import type { LostSeat } from './cancelledRosterRepository';
import { getVisibleSession } from './chosenSessions';
import { shownContact } from '../../http/shownFields';

const lostSeat = z.object({
  bookingId: z.string(),
  memberId: z.string(),
  /** Null once they have deleted their account. */
  name: z.string().nullable(),
  /** For operators only, as is `refund`. */
  phone: shownContact.nullable(),
  passName: z.string(),
  sessionReturned: z.boolean(),
  /** They have opened the alert, in an account whose own this record is. */
  seen: z.boolean(),
  /** What became of the e-mail or text. Null once they have deleted their account. */
  delivery: z.enum(DELIVERIES).nullable(),
  /** Of a one-time ticket. One whose method is not `app` is for the desk to hand back. */
  refund: z
    .object({
      status: z.enum(['paid', 'pending', 'failed']),
      amount: z.int(),
      method: z.enum(PAYMENT_METHODS),
    })
    .nullable(),
});

type LostSeatView = z.infer<typeof lostSeat>;

async function refundOf(db: Db, seat: LostSeat): Promise<LostSeatView['refund']> {
  const refund = seat.passKind === 'oneTime' ? await findTicketRefund(db, seat) : undefined;
  if (!refund) return null;
  const { status } = refund;
  return { ...refund, status: status === 'paid' || status === 'pending' ? status : 'failed' };
}

async function describeSeat(db: Db, seat: LostSeat, isOperator: boolean): Promise<LostSeatView> {
  return {
    bookingId: seat.id,
    memberId: seat.memberId,
    name: seat.deletedAt === null ? seat.name : null,
    phone: isOperator ? seat.phone : null,
    passName: seat.passName,
    sessionReturned: seat.sessions > 0 && seat.passKind !== 'oneTime',
    seen: seat.seen === 1,
    delivery:
      seat.delivery && deliveryOf({ audience: 'member', delivery: seat.delivery, tries: seat.tries ?? 0 }),
    refund: isOperator ? await refundOf(db, seat) : null,
  };
}

export const cancelledRosterRoute = route({
  method: 'GET',
  path: '/facilities/:facilityId/sessions/:sessionId/cancelled-roster',
  access: 'staff',
  frontDesk: true,
  summary:
    'Who lost a seat when a session was cancelled, with each ticket’s refund and whether the message reached them',
  query: z.object(pageFields),
  response: pageOf(lostSeat),
  handle: ({ context, actor, params, query }) =>
    context.database.snapshot(async (db) => {
      const session = await getVisibleSession(db, actor, params.sessionId);
      const { items: seats, nextCursor } = slicePage(await listLostSeats(db, session.id), query);
      const items = [];
      for (const seat of seats) items.push(await describeSeat(db, seat, actor.isOperator));
      return { items, nextCursor };
    }),
});
