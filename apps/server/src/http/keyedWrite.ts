import { invalid } from '@facility/domain/refusal';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { UserActor } from '../records/accounts/tokens';
import { countOnce } from '../records/repeats/countOnce';
import { idempotencyKey } from './fields';
import type { Route, RouteRequest } from './route';
import { validatorOf } from './validation';

const HEADER = 'Idempotency-Key';

/** For OpenAPI. `readKey` does the checking, since the key can also come in the body. */
export const keyHeader = z.object({
  [HEADER]: idempotencyKey
    .optional()
    .describe('The same key with the same request counts once, and gets the first result.'),
});

/** The public writes all sign someone in. They have no caller to own a key, and their codes and tokens cannot be kept. */
export const takesKey = ({ method, access, onlyReads }: Route): boolean =>
  method !== 'GET' && access !== 'public' && !onlyReads;

const checkKey = validatorOf(z.object({ idempotencyKey: idempotencyKey.optional() }));

/** Call it before validation, which drops a body's key where the route does not declare one. */
export function readKey(route: Route, { headers, body }: FastifyRequest): string | undefined {
  // The IETF's draft puts the header's value in quotes.
  const inHeader = headers[HEADER.toLowerCase()]?.toString().replace(/^"(.*)"$/, '$1');
  const inBody = (body as { idempotencyKey?: unknown } | null | undefined)?.idempotencyKey;
  const checked = checkKey({ idempotencyKey: inBody ?? inHeader });
  if ('error' in checked) throw checked.error;
  const key = checked.value.idempotencyKey;
  if (!key && route.body instanceof z.ZodObject && 'idempotencyKey' in route.body.shape) {
    throw invalid('invalidInput.noKey', 'idempotencyKey');
  }
  return key;
}

const withoutKey = (body: object | undefined): object =>
  body && 'idempotencyKey' in body ? { ...body, idempotencyKey: undefined } : { ...body };

export function handleOnce(route: Route, request: RouteRequest, key: string): Promise<unknown> {
  const { userId, signInId } = request.actor as UserActor;
  const { params, query, body } = request as Partial<Record<'params' | 'query' | 'body', object>>;
  return countOnce(request.context, {
    userId,
    key,
    asked: {
      route: `${route.method} ${route.path}`,
      params,
      query,
      body: withoutKey(body),
      kiosk: route.access === 'kiosk' ? signInId : undefined,
    },
    movesMoney: route.movesMoney ?? false,
    handle: (context) => route.handle({ ...request, context }),
    onRepeat: route.onRepeat?.bind(route, request),
  });
}
