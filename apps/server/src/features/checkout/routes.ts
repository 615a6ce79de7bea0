import { z } from 'zod';
import { idempotencyKey } from '../../http/fields';
import { route } from '../../http/route';
import { checkout } from './checkout';
import { awaitReceipt, findCheckout, readOutcome } from './outcome';
import { giveUp } from './payOnPage';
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
    handle: ({ context, actor, body, origin }) => checkout(context, actor.userId, body, origin),
    onRepeat: ({ context }, paymentId) => awaitReceipt(context, paymentId as string),
  }),
  route({
    method: 'GET',
    path: '/checkout',
    access: 'signedIn',
    summary: 'What became of the checkout that was sent with an idempotency key',
    query: z.object({ key: idempotencyKey }),
    response: outcome,
    handle: ({ context, actor, query }) => readOutcome(context, actor.userId, query.key),
  }),
  route({
    method: 'POST',
    path: '/checkout/give-up',
    access: 'signedIn',
    summary: 'Give up the checkout with this key, if it waits on a provider’s page and has not been paid',
    body: z.object({ key: idempotencyKey }),
    response: outcome,
    async handle({ context, actor: { userId }, body: { key } }) {
      await giveUp(context, (await findCheckout(context.database.db, userId, key))?.id);
      return readOutcome(context, userId, key);
    },
    onRepeat: ({ context, actor, body }) => readOutcome(context, actor.userId, body.key),
  }),
];
