// A keyed request's first write stores what it returned, in its own transaction. See "Repeats" in docs/architecture.md.
import { DAY } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { hash } from 'node:crypto';
import { validate as isId } from 'uuid';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { isOutage } from '../../database/failures';
import { withFirstWrite } from '../../database/firstWrite';
import type { Row } from '../../database/tables';
import { fromJson, toFlag } from '../../database/tables/columns';
import { deleteExpiredRepeats, findRepeat, takeKey } from './repository';
import type { Repeat } from './repository';

export const KEY_LIFETIME = 3 * DAY;

/** One request in this many clears expired keys, up to twice as many as those requests can have added. */
export const SWEEP_EVERY = 200;
let untilSweep = 0;

export interface KeyedRequest {
  userId: string;
  key: string;
  /** All that a repeat must have in common with the first request. */
  asked: { route: string; params?: object; query?: object; body?: object; kiosk?: string };
  movesMoney: boolean;
  handle(context: Context): Promise<unknown>;
  /** Answers a repeat in place of `handle`. */
  onRepeat?(written: unknown): Promise<unknown>;
}

const paymentOf = new WeakMap<Tx, string>();

/** For a write that only reserves a payment. If that fails, sending the same request again is a new attempt. */
export function freeKeyIfItFails(tx: Tx, paymentId: string | null): void {
  if (paymentId) paymentOf.set(tx, paymentId);
}

// The key is hashed in, and is stored nowhere, so that a phone number cannot be found from the hash by trying.
const hashOf = ({ key, asked }: KeyedRequest): string =>
  hash('sha256', JSON.stringify([key, asked]), 'base64url');

function toStored(result: unknown): Pick<Row<'repeats'>, 'written' | 'hasText'> {
  const namesOfTexts: string[] = [];
  const written = JSON.stringify({ result }, (name, value: unknown) => {
    if (typeof value === 'string' && !isId(value)) namesOfTexts.push(name);
    return value;
  });
  return namesOfTexts.some((name) => /token/i.test(name))
    ? { written: null, hasText: 0 }
    : { written, hasText: toFlag(namesOfTexts.length > 0) };
}

function isSameRequest({ requestHash, knownFields }: Repeat, request: KeyedRequest): boolean {
  if (knownFields === null) return requestHash === hashOf(request);
  const { route, params, body } = request.asked;
  const fields: Record<string, unknown> = { ...params, ...body, route };
  return Object.entries(fromJson(knownFields)).every(([name, value]) => fields[name] === value);
}

async function answerAgain(context: Context, request: KeyedRequest, earlier: Repeat): Promise<unknown> {
  if (!isSameRequest(earlier, request)) {
    throw conflict('keyReused');
  }
  await context.database.untilSynced();
  if (earlier.written === null) throw conflict('alreadySaved');
  const { result } = fromJson(earlier.written);
  if (request.onRepeat) return request.onRepeat(result);
  return request.handle(withFirstWrite(context, <T>() => Promise.resolve(result as T)));
}

class KeyTaken extends Error {}

/** Runs the handler as if the key were new, which nearly every key is: that costs one insert and no lookup. */
async function attempt(
  context: Context,
  request: KeyedRequest,
): Promise<{ landed: boolean; answer?: unknown; failure?: unknown }> {
  const { userId, key, movesMoney } = request;
  const requestHash = hashOf(request);
  let landed = false;
  const keyed = withFirstWrite(context, async (work) => {
    const committed = await context.database.write(async (tx) => {
      const result = await work(tx);
      const expiresAt = movesMoney ? null : context.clock.now() + KEY_LIFETIME;
      const paymentId = paymentOf.get(tx) ?? null;
      const { written, hasText } = toStored(result);
      // Last, so that whoever holds the key waits for no other lock.
      const isOurs = await takeKey(tx, key, { userId, requestHash, paymentId, expiresAt, written, hasText });
      if (!isOurs) throw new KeyTaken();
      return result;
    });
    landed = true;
    return committed;
  });
  return request.handle(keyed).then(
    (answer) => ({ landed, answer }),
    (failure: unknown) => ({ landed, failure }),
  );
}

/** Handles the request, or answers as the earlier one with its key was answered. */
export async function countOnce(context: Context, request: KeyedRequest): Promise<unknown> {
  const { db } = context.database;
  const findEarlier = async (): Promise<Repeat | undefined> => {
    const earlier = await findRepeat(db, request.userId, request.key);
    return earlier?.isFreed ? undefined : earlier;
  };
  if (untilSweep-- === 0) {
    untilSweep = SWEEP_EVERY - 1;
    await deleteExpiredRepeats(db, context.clock.now(), 2 * SWEEP_EVERY);
  }

  const known = request.onRepeat && (await findEarlier());
  if (known) return answerAgain(context, request, known);
  const { landed, answer, failure } = await attempt(context, request);
  // A repeat often fails before it reaches the key: its seat is taken, by the first request.
  const earlier = landed || isOutage(failure) ? undefined : await findEarlier();
  if (earlier) return answerAgain(context, request, earlier);
  // The other request's payment has failed in the meantime.
  if (failure instanceof KeyTaken) return countOnce(context, request);
  if (failure) throw failure;
  return answer;
}
