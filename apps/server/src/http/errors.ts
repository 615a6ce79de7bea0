import { conflict, invalid, Refusal } from '@facility/domain/refusal';
import type { Reason, RefusalKind } from '@facility/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isOutage, isUniqueViolation } from '../database/failures';
import { wordsAskedFor } from './readerWords';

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
  failed: 500,
  unavailable: 503,
};

/** Fastify's own refusals, which keep their status. */
const isClientError = (error: FastifyError | Refusal): error is FastifyError & { statusCode: number } =>
  'statusCode' in error && error.statusCode !== undefined && error.statusCode < 500;

/** By Fastify's code, since its messages are in English alone. */
const UNREADABLE: Record<string, Reason> = {
  FST_ERR_CTP_EMPTY_JSON_BODY: 'unreadableRequest.notJson',
  FST_ERR_CTP_INVALID_JSON_BODY: 'unreadableRequest.notJson',
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: 'unreadableRequest.length',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'unreadableRequest.mediaType',
};

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    if (error.kind === 'unavailable')
      request.log.error({ code: error.code, cause: error.cause }, error.message);
    return error;
  }
  if (error.statusCode === 413) {
    return invalid({ code: 'tooLarge', kilobytes: Math.round(request.routeOptions.bodyLimit / 1024) });
  }
  if (isClientError(error)) return invalid(UNREADABLE[error.code] ?? 'unreadableRequest');
  if (isUniqueViolation(error)) return conflict('alreadySaved.atOnce');
  // Only these parts: a database error's other fields quote the row, phone numbers included.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  return isOutage(error)
    ? new Refusal('unavailable', 'storageUnavailable')
    : new Refusal('failed', 'internal');
}

/** Every failure leaves in one shape. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request);
  const status = isClientError(error) ? error.statusCode : STATUS[refusal.kind];
  const body = { code: refusal.code, message: refusal.wordedIn(wordsAskedFor(request)), ...refusal.extras };
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  void reply.code(status).type('application/json').send(body);
}
