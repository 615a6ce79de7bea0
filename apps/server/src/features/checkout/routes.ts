import { z } from 'zod';
import { idempotencyKey } from '../../http/fields';
import { route } from '../../http/route';
import { checkout } from './checkout';
import { awaitReceipt, readOutcome } from './outcome';
import { quoteFor } from './quote';
import { goods, order, outcome, quote, receipt } from './schemas';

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
  route({
    method: 'GET',
    path: '/checkout',
    access: 'signedIn',
    summary: 'What became of the checkout that was sent with an idempotency key',
    query: z.object({ key: idempotencyKey }),
    response: outcome,
    handle: ({ context, actor, query }) =>
      context.database.snapshot((db) => readOutcome(db, actor.userId, query.key)),
  }),
];
