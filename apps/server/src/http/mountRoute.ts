import type { Words } from '@facility/domain/words/index';
import type { FastifyInstance, FastifyReply, preValidationHookHandler } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { countryOf } from '../records/facilities/country';
import { authorize } from './access';
import type { StaffActor } from './access';
import { guardAccount } from './accountGuard';
import { errorBody } from './errors';
import { day, id, month } from './fields';
import { handleOnce, keyHeader, readKey, takesKey } from './keyedWrite';
import { wordsAskedFor } from './readerWords';
import type { FileReply, Route } from './route';
import { showerOf } from './shownFields';
import type { Reader } from './shownFields';
import { assertApprovalAllows } from './unapproved';

declare module 'fastify' {
  interface FastifyRequest {
    actor: unknown;
    idempotencyKey: string | undefined;
  }
}

const PARAM_SCHEMAS: Record<string, z.ZodType> = { day, month };

function paramsOf(path: string): z.ZodType | undefined {
  const names = path.split('/').flatMap((part) => (part.startsWith(':') ? [part.slice(1)] : []));
  if (names.length === 0) return undefined;
  return z.object(Object.fromEntries(names.map((name) => [name, PARAM_SCHEMAS[name] ?? id])));
}

function sendFile(reply: FastifyReply, file: FileReply): FastifyReply {
  if (file.fileName) {
    const encoded = encodeURIComponent(file.fileName).replace(/['()*]/g, '_');
    reply.header('content-disposition', `attachment; filename*=UTF-8''${encoded}`);
  }
  if (file.immutable) reply.header('cache-control', 'public, max-age=31536000, immutable');
  return reply.type(file.mediaType).send(file.bytes);
}

const FILE_RESPONSE = {
  description: 'A file',
  content: { 'application/octet-stream': { schema: z.string().meta({ format: 'binary' }) } },
};

const noteKey =
  (route: Route): preValidationHookHandler =>
  (request, _reply, done) => {
    request.idempotencyKey = readKey(route, request);
    done();
  };

/** Staff type a number with no code in their facility's country, so one is shown that way only where that is the reader's too. */
function readerOf(words: Words, actor: unknown): Reader {
  const { region } = words.formats.locale;
  const facility = (actor as Partial<StaffActor> | null)?.facility;
  return { words, home: facility && countryOf(facility) !== region ? undefined : region };
}

function mountRoute(app: FastifyInstance, context: Context, route: Route): void {
  const status = route.status ?? 200;
  const params = paramsOf(route.path);
  const show = route.response !== 'file' && showerOf(route.response);
  const contextFor = (words: Words): Context => (words === context.words ? context : { ...context, words });
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.bodyLimit,
    config: { answersJson: route.response !== 'file' },
    // Fastify would write the whole file to answer a HEAD.
    exposeHeadRoute: route.response !== 'file',
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}${route.frontDesk ? ', front desk' : ''}`,
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      ...(params && { params }),
      ...(takesKey(route) && { headers: keyHeader }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: { [status]: route.response === 'file' ? FILE_RESPONSE : route.response, default: errorBody },
    },
    // Before the body is read, so a stranger learns nothing from validation and cannot make us parse.
    onRequest: async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const ids = request.params as Partial<Record<string, string>>;
      const actor = await authorize(context, route, request.headers.authorization, ids.facilityId);
      await assertApprovalAllows(context.database.db, route, ids, actor);
      request.actor = actor;
    },
    preValidation: takesKey(route) ? [noteKey(route)] : [],
    handler: async (request, reply) => {
      const { actor, idempotencyKey: key, params, query, body, ip } = request;
      const words = wordsAskedFor(request);
      const asked = {
        context: guardAccount(contextFor(words), route, actor),
        actor,
        params,
        query,
        body,
        address: ip,
        origin: `${request.protocol}://${request.host}`,
      };
      const result = await (key ? handleOnce(route, asked, key) : route.handle(asked));
      return route.response === 'file'
        ? sendFile(reply, result as FileReply)
        : reply.code(status).send(show ? show(result, readerOf(words, actor)) : result);
    },
  });
}

export function mountRoutes(app: FastifyInstance, context: Context, routes: readonly Route[]): void {
  app.decorateRequest('actor', null).decorateRequest('idempotencyKey', undefined);
  for (const route of routes) mountRoute(app, context, route);
}
