import { route } from '../../http/route';
import { quoteRefund } from './quoteRefund';
import { refundPass } from './refundPass';
import { newRefund, refundQuote, refundResult } from './schemas';

export const refundRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/memberships/:membershipId/refund-quote',
    access: 'operator',
    summary: 'A pass’s remaining value and suggested refund, with the working',
    response: refundQuote,
    handle: ({ context, actor, params }) => quoteRefund(context, actor, params.membershipId),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/memberships/:membershipId/refunds',
    access: 'operator',
    summary: 'Refund a pass, ending it or leaving it usable',
    body: newRefund,
    response: refundResult,
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => refundPass(context, actor, params.membershipId, body),
  }),
];
