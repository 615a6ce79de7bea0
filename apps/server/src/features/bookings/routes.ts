import { z } from 'zod';
import type { Context } from '../../context';
import { id } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import type { UserActor } from '../../records/accounts/tokens';
import { freeChoice, slotChoice } from '../../records/slots/schemas';
import { bookSlotForMember, bookWithPass } from './book';
import { bookingView, listBookings, readBooking } from './bookingView';
import type { BookingView } from './bookingView';
import { declineChange, forfeitOwnBooking } from './lateChanges';
import { cancelOwnBooking, changeOwnBooking, refundOwnTicket } from './ownBooking';

const view = ({ database, clock }: Context, { userId }: UserActor, bookingId: string): Promise<BookingView> =>
  readBooking(database.db, userId, bookingId, clock.now());

export const bookingRoutes = [
  route({
    method: 'POST',
    path: '/bookings',
    access: 'signedIn',
    summary: 'Book a session or a free slot with a pass',
    body: z.object({ membershipId: id, slot: slotChoice }),
    response: z.object({ id: z.string(), sessionId: z.string() }),
    status: 201,
    handle: ({ context, actor, body }) => bookWithPass(context, actor.userId, body),
  }),
  route({
    method: 'GET',
    path: '/me/bookings',
    access: 'signedIn',
    summary: 'The user’s upcoming or past bookings',
    query: z.object({ when: z.enum(['upcoming', 'past']).default('upcoming'), ...pageFields }),
    response: pageOf(bookingView),
    handle: ({ context, actor, query }) =>
      listBookings(context.database.db, actor.userId, query, context.clock.now()),
  }),
  route({
    method: 'GET',
    path: '/bookings/:bookingId',
    access: 'signedIn',
    summary: 'One of the user’s bookings',
    response: bookingView,
    handle: ({ context, actor, params }) => view(context, actor, params.bookingId),
  }),
  route({
    method: 'POST',
    path: '/bookings/:bookingId/change',
    access: 'signedIn',
    summary: 'Move a booking to another slot; if that is refused, it stands as it was',
    body: z.object({ slot: slotChoice }),
    response: bookingView,
    async handle({ context, actor, params, body }) {
      await changeOwnBooking(context, actor.userId, params.bookingId, body.slot);
      return view(context, actor, params.bookingId);
    },
  }),
  route({
    method: 'POST',
    path: '/bookings/:bookingId/cancel',
    access: 'signedIn',
    summary: 'Cancel a booking before its deadline',
    response: bookingView,
    async handle({ context, actor, params }) {
      await cancelOwnBooking(context, actor.userId, params.bookingId);
      return view(context, actor, params.bookingId);
    },
  }),
  route({
    method: 'POST',
    path: '/bookings/:bookingId/cannot-come',
    access: 'signedIn',
    summary: 'Give up a seat in a group class after its cancel deadline; the session stays spent',
    response: bookingView,
    async handle({ context, actor, params }) {
      await forfeitOwnBooking(context, actor.userId, params.bookingId);
      return view(context, actor, params.bookingId);
    },
  }),
  route({
    method: 'POST',
    path: '/bookings/:bookingId/decline',
    access: 'signedIn',
    summary:
      'Decline the facility’s change to a booked session, and get the session or a ticket’s money back',
    response: bookingView,
    movesMoney: true,
    async handle({ context, actor, params }) {
      await declineChange(context, actor.userId, params.bookingId);
      return view(context, actor, params.bookingId);
    },
  }),
  route({
    method: 'POST',
    path: '/bookings/:bookingId/refund',
    access: 'signedIn',
    summary: 'Refund the one-time ticket of a cancelled booking in full',
    response: bookingView,
    movesMoney: true,
    async handle({ context, actor, params }) {
      await refundOwnTicket(context, actor.userId, params.bookingId);
      return view(context, actor, params.bookingId);
    },
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/slot-bookings',
    access: 'staff',
    frontDesk: true,
    summary: 'Book free space or a private lesson for a member',
    body: z.object({ memberId: id, membershipId: id.optional(), slot: freeChoice }),
    response: z.object({ id: z.string(), sessionId: z.string() }),
    status: 201,
    handle: ({ context, actor, body }) => bookSlotForMember(context, actor, body),
  }),
];
