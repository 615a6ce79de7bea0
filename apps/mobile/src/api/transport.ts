import { tagOf } from '@facility/domain/locale';
import { words } from '../locales/words';
import { endSession, renewTokens, updateKiosk, useSession, type Tokens } from '../session/store';
import { apiUrl } from './address';
import { ApiError, errorFrom, hasCode, offlineError } from './errors';
import { withKey } from './unanswered';

/** For the whole answer, body included. Longer than the server waits for a payment. */
const TIMEOUT_MS = 45_000;

interface Outgoing {
  method?: string;
  /** JSON. */
  body?: string;
  /** Only for a write that keeps its own key past a restart. Every other gets one here. */
  key?: string;
}

/** Reads an answer's body. One that may rightly take long calls `keepWaiting` whenever a part arrives. */
export type Reader<Result> = (response: Response, keepWaiting: () => void) => Promise<Result>;

async function attempt<Result>(
  url: string,
  { method, body, key }: Outgoing,
  read: Reader<Result>,
  token?: string,
): Promise<Result> {
  const headers: Record<string, string> = { 'accept-language': tagOf(words.formats.locale) };
  if (token) headers.authorization = `Bearer ${token}`;
  if (body) headers['content-type'] = 'application/json';
  if (key) headers['idempotency-key'] = key;

  const timeout = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keepWaiting = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  };
  // Not every fetch gives up on a body when its signal aborts.
  const timedOut = new Promise<never>((_resolve, reject) => timeout.signal.addEventListener('abort', reject));
  async function exchange(): Promise<Result> {
    const response = await fetch(url, { method, body, headers, signal: timeout.signal });
    if (!response.ok) throw await errorFrom(response);
    return read(response, keepWaiting);
  }

  keepWaiting();
  try {
    return await Promise.race([exchange(), timedOut]);
  } catch (error) {
    throw error instanceof ApiError ? error : offlineError();
  } finally {
    clearTimeout(timer);
  }
}

// A wrong sign-in code is a 401 too, so the code decides and not the status.
const needsSignIn = (error: unknown): boolean => hasCode(error, 'signInRequired');

async function refresh({ refreshToken }: Tokens): Promise<void> {
  const isCurrent = (): boolean => useSession.getState().tokens?.refreshToken === refreshToken;
  try {
    const request = { method: 'POST', url: apiUrl('/auth/refresh'), body: JSON.stringify({ refreshToken }) };
    const renewed = await withKey(request, (key) =>
      attempt(request.url, { ...request, key }, (response) => response.json() as Promise<Tokens>),
    );
    if (isCurrent()) renewTokens(renewed);
  } catch (error) {
    if (needsSignIn(error) && isCurrent()) endSession();
    throw error;
  }
}

let refreshing: Promise<void> | undefined;

/** Renews the token once if need be. */
async function sendSignedIn<Result>(url: string, outgoing: Outgoing, read: Reader<Result>): Promise<Result> {
  const before = useSession.getState();
  try {
    return await attempt(url, outgoing, read, before.kiosk?.token ?? before.tokens?.token);
  } catch (error) {
    const now = useSession.getState();
    if (!needsSignIn(error) || now.epoch !== before.epoch) throw error;
    if (now.kiosk) updateKiosk({ hasStopped: true });
    if (!now.tokens) throw error;
    if (now.tokens.token === before.tokens?.token) {
      refreshing ??= refresh(now.tokens).finally(() => (refreshing = undefined));
      await refreshing;
    }
    const after = useSession.getState();
    if (after.epoch !== before.epoch) throw error;
    return attempt(url, outgoing, read, after.tokens?.token);
  }
}

/** Sends a request as whoever is signed in, and a write with its key. Any failure is an `ApiError`. */
export function send<Result>(url: string, outgoing: Outgoing, read: Reader<Result>): Promise<Result> {
  const { method = 'GET', body } = outgoing;
  if (method === 'GET' || outgoing.key) return sendSignedIn(url, outgoing, read);
  return withKey({ method, url, body }, (key) => sendSignedIn(url, { ...outgoing, key }, read));
}
