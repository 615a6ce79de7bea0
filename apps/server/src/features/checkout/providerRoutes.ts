// The two addresses that a provider is given. Anyone can call them, and they only make the server ask the module.
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { returnQueryOf } from '../../services/paymentService';
import { hurryFollowUp, takeReturn } from './payOnPage';
import type { Order } from './schemas';

type ReturnTo = NonNullable<Order['returnTo']>;

const RETURN_PATH = '/payments/return';
const WEB_APP = '/app/payment';
/** With no path, it brings the app forward on the screen where it was left. */
const PHONE_APP = 'facilitybooking://';

const REFERENCE = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const MOST_REFERENCES = 20;

/** It has no query, so that a provider can add its own. */
export const returnUrlOf = (origin: string, paymentId: string, to: ReturnTo = 'web'): string =>
  new URL(`${RETURN_PATH}/${to}/${paymentId}`, origin).href;

const referencesIn = (text: string): string[] =>
  [...new Set(text.match(REFERENCE))].slice(0, MOST_REFERENCES);

export async function serveProviderRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register((routes, _options, done) => {
    routes.removeAllContentTypeParsers();
    routes.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, parsed) => parsed(null, text));

    routes.route<{ Params: Record<'to' | 'paymentId', string>; Body?: string }>({
      method: ['GET', 'POST'],
      url: `${RETURN_PATH}/:to/:paymentId`,
      exposeHeadRoute: false,
      async handler({ params, url, body }, reply) {
        const [paymentId] = referencesIn(params.paymentId);
        if (paymentId) await takeReturn(context, paymentId, returnQueryOf(url, body));
        return reply
          .header('cache-control', 'no-store')
          .redirect(params.to === 'phone' ? PHONE_APP : WEB_APP, 303);
      },
    });

    // Providers name the order in fields of their own, so our references are picked out of the text.
    routes.post<{ Body?: string }>('/payments/webhook', async ({ url, body }) => {
      for (const reference of referencesIn(`${url} ${body}`)) await hurryFollowUp(context, reference);
      return {};
    });
    done();
  });
}
