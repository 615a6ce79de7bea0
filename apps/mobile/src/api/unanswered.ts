// Writes whose outcome is not known. Each keeps its key, so that sending it again counts once.
import { MINUTE } from '@facility/domain/calendar';
import { getRandomBytes } from 'expo-crypto';
import { t } from 'i18next';
import { onSignOut } from '../session/store';
import { hasCode, isKeyTaken, isRefusal } from './errors';

/** After this, the same request is meant as a new one: a check-in with the same digits, for the next class. */
const RETRY_WITHIN_MS = 5 * MINUTE;

interface WriteRequest {
  method: string;
  url: string;
  body?: string;
}

export interface Unanswered extends WriteRequest {
  key: string;
  sentAt: number;
  /** The form or button that sent it is still on screen. It is then kept however long that lasts. */
  inSight: boolean;
}

const unanswered = new Set<Unanswered>();
const behindError = new WeakMap<Error, Unanswered>();

onSignOut(() => unanswered.clear());

// Not randomUUID, which a browser withholds from a page served over plain HTTP on the local network.
export const newKey = (): string =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

/**
 * The write that this one is another try at. A form that was edited first counts too, if it adds something:
 * under the first try's key the server saves one of the two, never both. An edit or a removal just overwrites.
 */
function findEarlier({ method, url, body }: WriteRequest): Unanswered | undefined {
  for (const write of unanswered)
    if (!write.inSight && Date.now() - write.sentAt > RETRY_WITHIN_MS) unanswered.delete(write);
  const alike = [...unanswered].filter((write) => write.method === method && write.url === url);
  const same = alike.find((write) => write.body === body);
  if (same) return same;
  if (method === 'POST') return alike.find(({ inSight }) => inSight);
  for (const overwritten of alike) unanswered.delete(overwritten);
  return undefined;
}

/** Sends a write under the key of its earlier try, or a new one. */
export async function withKey<Result>(
  request: WriteRequest,
  send: (key: string) => Promise<Result>,
): Promise<Result> {
  const earlier = findEarlier(request);
  const write = Object.assign(earlier ?? { key: newKey(), inSight: false }, request, { sentAt: Date.now() });
  unanswered.add(write);
  try {
    const result = await send(write.key);
    unanswered.delete(write);
    return result;
  } catch (error) {
    if (hasCode(error, 'keyReused')) error.message = t('common.unanswered.firstTrySaved');
    // A refusal of this try, such as "too many requests", says nothing of an earlier one.
    if (isKeyTaken(error) || (isRefusal(error) && !earlier)) unanswered.delete(write);
    else behindError.set(error as Error, write);
    throw error;
  }
}

/** The write that this failure left in doubt, if any. */
export const unansweredBy = (error: Error): Unanswered | undefined => behindError.get(error);

export const isUnanswered = (write: Unanswered): boolean => unanswered.has(write);

export const writesInSight = (): Unanswered[] => [...unanswered].filter(({ inSight }) => inSight);

/** False if its outcome was known already. */
export const forgetWrite = (write: Unanswered): boolean => unanswered.delete(write);
