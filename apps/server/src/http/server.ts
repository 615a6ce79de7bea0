import { invalid, Refusal } from '@facility/domain/refusal';
import Fastify from 'fastify';
import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Context } from '../context';
import { serveStopPage } from '../features/alerts/stopPage';
import { serveProviderRoutes } from '../features/checkout/providerRoutes';
import { serveStandInPage } from '../features/checkout/standInPage';
import { ROUTES } from '../features/routes';
import { tooManyAttempts } from '../records/accounts/attempts';
import { BODY_LIMIT, limitBodies } from './bodies';
import { drainOnClose } from './drain';
import { sendError } from './errors';
import { refuseRemote } from './localOnly';
import { mountRoutes } from './mountRoute';
import { servePrivacyPage } from './privacyPage';
import { RequestCounts } from './requestCounts';
import { addSecurityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';
import { ZOD_COMPILERS } from './zodCompilers';

export interface ServerOptions {
  webRoot?: string;
  /** The host's own privacy policy, in place of the page that ships. */
  privacyUrl?: string;
  /** Local mode only: also answer to this computer's network addresses. */
  lan?: boolean;
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** Requests a minute from one address. Unset, there is no limit. */
  rateLimit?: number;
  logger?: { level: string; stream?: { write(line: string): void } };
}

// The route's pattern, not the address: a search's query string holds names and phone numbers.
const describeRequest = (request: FastifyRequest): { method: string; url?: string } => ({
  method: request.method,
  url: request.routeOptions.url,
});

function serveApiDocument(app: FastifyInstance, context: Context): void {
  let document: Promise<string> | undefined;
  app.get('/openapi.json', (_request, reply) => {
    reply.type('application/json');
    return (document ??= import('./openApi').then(({ describeApi }) => describeApi(context, ROUTES)));
  });
}

export async function buildServer(context: Context, options: ServerOptions = {}): Promise<FastifyInstance> {
  const app = Fastify({
    logger: options.logger ? { ...options.logger, serializers: { req: describeRequest } } : false,
    trustProxy: options.trustProxy ?? false,
    bodyLimit: BODY_LIMIT,
    schemaController: ZOD_COMPILERS,
    requestTimeout: 60_000,
    frameworkErrors: (_error, request, reply) => sendError(invalid('badAddress'), request, reply),
    // Requests that arrive during a shutdown are served, rather than refused in Fastify's own error shape.
    return503OnClosing: false,
  });
  drainOnClose(app);
  limitBodies(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound', 'noSuchPath');
  });

  const live = context.mode === 'live';
  if (!live) {
    app.addHook('onRequest', (request, _reply, done) => {
      refuseRemote(request, options.lan ?? false);
      done();
    });
  }
  if (options.rateLimit) {
    await app.register(import('@fastify/rate-limit'), {
      global: false,
      max: options.rateLimit,
      timeWindow: 60_000,
      store: RequestCounts,
      errorResponseBuilder: (_request, { ttl }) => tooManyAttempts(ttl),
    });
    // Ahead of every route's own hook, so that requests with a bad token are counted too.
    app.addHook('onRequest', app.rateLimit());
  }
  addSecurityHeaders(app, live);

  mountRoutes(app, context, ROUTES);
  serveApiDocument(app, context);
  servePrivacyPage(app, options.privacyUrl);
  await serveStopPage(app, context);
  await serveProviderRoutes(app, context);
  await serveStandInPage(app, context);
  if (options.webRoot) await serveWebApp(app, options.webRoot);
  await app.ready();
  return app;
}
