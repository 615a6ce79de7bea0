import { Refusal } from '@facility/domain/refusal';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
} from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Context } from '../context';
import { ROUTES } from '../features/routes';
import { sendError } from './errors';
import { refuseRemote } from './localOnly';
import { mountRoute } from './mountRoute';
import { validate } from './validation';
import { serveWebApp } from './webApp';

export interface ServerOptions {
  webRoot?: string;
  /** Local mode only: also answer to this computer's network addresses. */
  lan?: boolean;
  trustProxy?: FastifyServerOptions['trustProxy'];
  logger?: FastifyServerOptions['logger'];
}

const BODY_LIMIT = 256 * 1024;

export async function buildServer(context: Context, options: ServerOptions = {}): Promise<FastifyInstance> {
  const app = Fastify({
    logger: options.logger ?? false,
    trustProxy: options.trustProxy ?? false,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 60_000,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler<z.ZodType>(
    ({ schema }) =>
      (input) =>
        validate(schema, input),
  );
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound', 'noSuchPath', 'There is nothing at this address.');
  });

  const live = context.mode === 'live';
  if (!live) app.addHook('onRequest', async (request) => refuseRemote(request, options.lan ?? false));
  await app.register(helmet, {
    hsts: live,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Facility Booking', version: '0.1.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  for (const route of ROUTES) mountRoute(app, context, route);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  if (options.webRoot) await serveWebApp(app, options.webRoot);
  await app.ready();
  return app;
}
