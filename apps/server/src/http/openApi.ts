import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { VERSION } from '../installation';
import { mountRoutes } from './mountRoute';
import type { Route } from './route';
import { ZOD_COMPILERS } from './zodCompilers';

/** The OpenAPI document as JSON. Few ever ask for it, so it is made by an instance of its own, which never listens. */
export async function describeApi(context: Context, routes: readonly Route[]): Promise<string> {
  const app = Fastify({ schemaController: ZOD_COMPILERS });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Facility Booking', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  mountRoutes(app, context, routes);
  await app.ready();
  return JSON.stringify(app.swagger());
}
