// What keeps a request's body from taking more time or memory than its size suggests.
import { invalid } from '@facility/domain/refusal';
import type { Refusal } from '@facility/domain/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { takingTurns } from '../turns';

export const BODY_LIMIT = 256 * 1024;

const MAX_DEPTH = 20;
const MAX_VALUES = 10_000;

/** Leaps over a text with no escapes. A file's base64 is megabytes, which are slow to step through. */
function endOfPlainText(json: string, quoteAt: number): number {
  const end = json.indexOf('"', quoteAt + 1);
  return end < 0 || json.slice(quoteAt, end).includes('\\') ? quoteAt : end - 1;
}

/** Parsing and checking cost by the value, not by the byte, so values are counted first. */
function refusalOfShape(json: string): Refusal | undefined {
  let [depth, values, inText] = [0, 1, false];
  for (let at = 0; at < json.length; at += 1) {
    const character = json[at];
    if (character === '"') {
      inText = !inText;
      if (inText) at = endOfPlainText(json, at);
    } else if (inText) at += character === '\\' ? 1 : 0;
    else if (character === ']' || character === '}') depth -= 1;
    else if (character === '[' || character === '{' || character === ',') {
      depth += character === ',' ? 0 : 1;
      values += 1;
      if (depth > MAX_DEPTH) return invalid({ code: 'tooDeep', limit: MAX_DEPTH });
      if (values > MAX_VALUES) return invalid({ code: 'tooManyValues', limit: MAX_VALUES });
    }
  }
  return undefined;
}

function checkShapeBeforeParsing(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    const refusal = refusalOfShape(json);
    return refusal ? done(refusal) : parse(request, json, done);
  });
}

/** A body takes about five times its size while it is handled. This has room for the largest, and a few small ones. */
const LARGE_BODIES_BYTES = 20 * 1024 * 1024;

/** A route that takes large bodies leaves each unread until there is room for it, and keeps the room to its answer. */
function readLargeBodiesInTurn(app: FastifyInstance): void {
  const room = takingTurns(LARGE_BODIES_BYTES);
  const releases = new WeakMap<FastifyRequest, () => void>();
  app.addHook('onRoute', (route) => {
    const { bodyLimit = 0 } = route;
    if (bodyLimit <= BODY_LIMIT) return;
    const waitForRoom = async (request: FastifyRequest): Promise<void> => {
      const bytes = Number(request.headers['content-length'] ?? bodyLimit);
      // Fastify refuses these unread.
      if (bytes === 0 || bytes > bodyLimit) return;
      const [, release] = await room.acquire(Math.min(bytes, LARGE_BODIES_BYTES));
      releases.set(request, release);
      // Its body would be waited for in vain.
      if (request.raw.destroyed) throw invalid('unreadableRequest.brokenOff');
    };
    route.preParsing = [route.preParsing ?? [], waitForRoom].flat();
    route.onSend = [route.onSend ?? [], async (request: FastifyRequest) => releases.get(request)?.()].flat();
  });
}

export function limitBodies(app: FastifyInstance): void {
  checkShapeBeforeParsing(app);
  readLargeBodiesInTurn(app);
}
