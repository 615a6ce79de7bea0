import { route } from '../../http/route';
import { awaitReceipt, checkout } from './checkout';
import { quoteFor } from './quote';
import { goods, order, quote, receipt } from './schemas';

export const checkoutRoutes = [
  route({
    method: 'POST',
    path: '/checkout/quote',
    access: 'signedIn',
    summary: 'The price, terms, coupons and mileage for a ticket or a pass',
    body: goods,
    response: quote,
    onlyReads: true,
    handle: ({ context, actor, body }) => quoteFor(context, actor.userId, body),
  }),
  route({
    method: 'POST',
    path: '/checkout',
    access: 'signedIn',
    summary: 'Pay for a one-time ticket with its slot, or for a pass',
    body: order,
    response: receipt,
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, body }) => checkout(context, actor.userId, body),
    onRepeat: ({ context }, paymentId) => awaitReceipt(context, paymentId as string),
  }),
];
