import { z } from 'zod';
import { DONE, done, id } from '../../http/fields';
import { route } from '../../http/route';
import { acceptFacility, declineFacility, offerFacility } from './handOver';

const HAND_OVER = '/facilities/:facilityId/hand-over';

export const handOverRoutes = [
  route({
    method: 'POST',
    path: HAND_OVER,
    access: 'owner',
    summary:
      'Offer the facility to a manager, in place of any earlier offer. Nothing changes until they accept',
    body: z.object({ managerId: id }),
    response: done,
    handle: ({ context, actor, body }) => offerFacility(context, actor, body.managerId).then(() => DONE),
  }),
  route({
    method: 'DELETE',
    path: HAND_OVER,
    access: 'owner',
    summary: 'Withdraw the offer',
    response: done,
    handle: ({ context, actor }) => offerFacility(context, actor).then(() => DONE),
  }),
  route({
    method: 'POST',
    path: `${HAND_OVER}/accept`,
    access: 'operator',
    summary: 'Become the owner of a facility that was offered to the caller. Its owner stays on as a manager',
    response: done,
    handle: ({ context, actor }) => acceptFacility(context, actor).then(() => DONE),
  }),
  route({
    method: 'POST',
    path: `${HAND_OVER}/decline`,
    access: 'operator',
    summary: 'Decline the offer',
    response: done,
    handle: ({ context, actor }) => declineFacility(context, actor).then(() => DONE),
  }),
];
