import { z } from 'zod';
import { done, DONE, id } from '../../http/fields';
import { route } from '../../http/route';
import { MAX_CAPACITY } from '../../records/catalog/limits';
import { slotChoice } from '../../records/slots/schemas';
import { markAllAttended, moveFromRoster } from './roster';
import { seatedWalkIn, seatWalkIn, walkIn } from './walkIn';

export const rosterRoutes = [
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sessions/:sessionId/walk-ins',
    access: 'operator',
    frontDesk: true,
    summary: 'Sell a pass to a new person or a member, seat them and check them in: all of it or none',
    body: walkIn,
    response: seatedWalkIn,
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => seatWalkIn(context, actor, params.sessionId, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sessions/:sessionId/roster/:bookingId/move',
    access: 'operator',
    frontDesk: true,
    summary: 'Move a booking to another session or free slot, on the same pass, whatever the cancel window',
    body: z.object({ slot: slotChoice }),
    response: done,
    handle: async ({ context, actor, params, body }) => {
      await moveFromRoster(context, actor, params, body.slot);
      return DONE;
    },
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sessions/:sessionId/attendance',
    access: 'staff',
    frontDesk: true,
    summary: 'Mark these bookings as attended, but for those that are marked already or have left the roster',
    body: z.object({ bookingIds: z.array(id).min(1).max(MAX_CAPACITY) }),
    response: z.object({ marked: z.int() }),
    handle: ({ context, actor, params, body }) =>
      markAllAttended(context, actor, params.sessionId, body.bookingIds),
  }),
];
