import { Refusal } from '@facility/domain/refusal';
import type { RefusalKind } from '@facility/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isOutage, isUniqueViolation } from '../database/failures';

export const errorBody = z
  .object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    retryAfterSeconds: z.number().optional(),
  })
  .meta({ id: 'Error' });

const STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  unauthenticated: 401,
  paymentFailed: 402,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  tooMany: 429,
  unavailable: 503,
};

function describe(
  error: FastifyError | Refusal,
  request: FastifyRequest,
): [number, z.infer<typeof errorBody>] {
  if (error instanceof Refusal) {
    if (error.kind === 'unavailable')
      request.log.error({ code: error.code, cause: error.cause }, error.message);
    return [STATUS[error.kind], { code: error.code, message: error.message, ...error.extras }];
  }
  if (error.statusCode === 413) {
    const limit = Math.round(request.routeOptions.bodyLimit / 1024);
    return [413, { code: 'tooLarge', message: `The request is larger than the limit of ${limit} KB.` }];
  }
  if (error.statusCode && error.statusCode < 500) {
    return [
      error.statusCode,
      { code: 'unreadableRequest', message: `The request could not be read: ${error.message}.` },
    ];
  }
  if (isUniqueViolation(error)) {
    return [
      409,
      { code: 'alreadySaved', message: 'The same thing was saved a moment ago. Refresh to see it.' },
    ];
  }
  // Only these parts: a database error's other fields quote the row, phone numbers included.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  return isOutage(error)
    ? [503, { code: 'storageUnavailable', message: 'The database is unavailable. Try again in a moment.' }]
    : [500, { code: 'internal', message: 'Something went wrong on our side. Try again.' }];
}

/** Every failure leaves in one shape. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const [status, body] = describe(error, request);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  void reply.code(status).type('application/json').send(body);
}
