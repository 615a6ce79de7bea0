import { z } from 'zod';
import { done, id } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { slotChoice } from '../../records/slots/schemas';
import { joinWaitlist } from './join';
import { leaveWaitlist } from './leave';
import { placeView, readOwnPlaces } from './views';

export const waitlistRoutes = [
  route({
    method: 'POST',
    path: '/waitlist',
    access: 'signedIn',
    summary: 'Join a full class’s waitlist with a pass, which spends nothing yet',
    body: z.object({ membershipId: id, slot: slotChoice }),
    response: z.object({ id: z.string(), sessionId: z.string(), position: z.int() }),
    status: 201,
    handle: ({ context, actor, body }) => joinWaitlist(context, actor.userId, body),
  }),
  route({
    method: 'GET',
    path: '/me/waitlist',
    access: 'signedIn',
    summary: 'The user’s places on waitlists, soonest class first',
    query: z.object(pageFields),
    response: pageOf(placeView),
    handle: ({ context, actor, query }) =>
      context.database.snapshot((db) => readOwnPlaces(db, actor.userId, query, context.clock.now())),
  }),
  route({
    method: 'DELETE',
    path: '/waitlist/:placeId',
    access: 'signedIn',
    summary: 'Leave a waitlist',
    response: done,
    async handle({ context, actor, params }) {
      await leaveWaitlist(context, actor.userId, params.placeId);
      return { ok: true as const };
    },
  }),
];
