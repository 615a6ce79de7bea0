import { endSession, renewTokens, useSession, type Tokens } from '../session/store';
import { apiUrl } from './address';
import { errorFrom, hasCode, offlineError } from './errors';

/** Longer than the server waits for a payment. */
const TIMEOUT_MS = 45_000;

interface Outgoing {
  method?: string;
  /** JSON. */
  body?: string;
}

async function attempt(url: string, { method, body }: Outgoing, token?: string): Promise<Response> {
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (body) headers['content-type'] = 'application/json';
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  const response = await fetch(url, { method, body, headers, signal: timeout.signal })
    .catch(() => Promise.reject(offlineError()))
    .finally(() => clearTimeout(timer));
  if (!response.ok) throw await errorFrom(response);
  return response;
}

// A wrong sign-in code is a 401 too, so the code decides and not the status.
const needsSignIn = (error: unknown): boolean => hasCode(error, 'signInRequired');

async function refresh({ refreshToken }: Tokens): Promise<void> {
  const isCurrent = (): boolean => useSession.getState().tokens?.refreshToken === refreshToken;
  try {
    const response = await attempt(apiUrl('/auth/refresh'), {
      method: 'POST',
      body: JSON.stringify({ refreshToken }),
    });
    const renewed = (await response.json()) as Tokens;
    if (isCurrent()) renewTokens(renewed);
  } catch (error) {
    if (needsSignIn(error) && isCurrent()) endSession();
    throw error;
  }
}

let refreshing: Promise<void> | undefined;

/** Sends a request as whoever is signed in, renewing the token once if need be. Any failure is an `ApiError`. */
export async function send(url: string, outgoing: Outgoing = {}): Promise<Response> {
  const before = useSession.getState();
  try {
    return await attempt(url, outgoing, before.kiosk?.token ?? before.tokens?.token);
  } catch (error) {
    const now = useSession.getState();
    if (!needsSignIn(error) || now.epoch !== before.epoch) throw error;
    if (now.kiosk) endSession();
    if (!now.tokens) throw error;
    if (now.tokens.token === before.tokens?.token) {
      refreshing ??= refresh(now.tokens).finally(() => (refreshing = undefined));
      await refreshing;
    }
    const after = useSession.getState();
    if (after.epoch !== before.epoch) throw error;
    return attempt(url, outgoing, after.tokens?.token);
  }
}
