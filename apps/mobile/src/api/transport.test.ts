import { endSession, enterKiosk, onSignOut, startSession, useSession } from '../session/store';
import { readSecret } from '../storage/secrets';
import { api } from './client';

const answer = (status, body) => Response.json(body, { status });
const lapsed = () => answer(401, { code: 'signInRequired', message: 'Sign in to continue.' });
const send = async (path) => (await api.GET(path)).response;
const RENEWED = { token: 'new', refreshToken: 'refresh-2' };

/** A server that takes only the token "new", and answers a refresh with `onRefresh`. */
function serve(onRefresh) {
  const refresh = jest.fn(onRefresh);
  globalThis.fetch = jest.fn(async (url, { headers }) => {
    if (url.endsWith('/auth/refresh')) return refresh();
    return headers.authorization === 'Bearer new' ? answer(200, {}) : lapsed();
  });
  return refresh;
}

beforeEach(() => startSession({ token: 'old', refreshToken: 'refresh-1' }));

test('requests that meet a lapsed token share one refresh', async () => {
  const refresh = serve(() => answer(200, RENEWED));
  const responses = await Promise.all([send('/a'), send('/b'), send('/c')]);
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(JSON.parse(readSecret('session.credentials'))).toEqual({ tokens: RENEWED });
});

test.each([
  [
    'the network',
    () => Promise.reject(new TypeError('Network request failed')),
    "You're offline — try again",
  ],
  ['a proxy', () => answer(502, null), 'The server did not answer as expected'],
])('a refresh that %s fails signs nobody out', async (_cause, onRefresh, message) => {
  serve(onRefresh);
  await expect(send('/a')).rejects.toThrow(message);
  expect(useSession.getState().tokens?.refreshToken).toBe('refresh-1');
});

test('a refused refresh signs out and cleans up', async () => {
  const cleanUp = jest.fn();
  onSignOut(cleanUp);
  serve(lapsed);
  await expect(send('/a')).rejects.toThrow('Sign in to continue.');
  expect(readSecret('session.credentials')).toBeNull();
  expect(cleanUp).toHaveBeenCalledTimes(1);
});

test('a wrong code is neither retried nor taken for a lapsed token', async () => {
  globalThis.fetch = jest.fn(async () => answer(401, { code: 'wrongCode', message: 'Wrong code.' }));
  await expect(send('/me/contact')).rejects.toThrow('Wrong code.');
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(useSession.getState().tokens).toBeDefined();
});

test.each([
  ['signing out', () => endSession()],
  ['entering kiosk mode', () => enterKiosk({ token: 'kiosk', facilityId: 'f', facilityName: 'Studio' })],
])('a refresh that is answered after %s does not bring the tokens back', async (_event, interrupt) => {
  serve(() => {
    interrupt();
    return answer(200, RENEWED);
  });
  await expect(send('/a')).rejects.toThrow();
  expect(useSession.getState().tokens).toBeUndefined();
  expect(readSecret('session.credentials') ?? '').not.toContain('refresh');
});

test.each([200, 409])('a %i whose body never ends times out', async (status) => {
  jest.useFakeTimers();
  const never = () => new Promise(() => {});
  globalThis.fetch = jest.fn(async () => ({ ok: status === 200, status, text: never, json: never }));
  const failure = send('/a').catch((error) => error);
  await jest.advanceTimersByTimeAsync(46_000);
  expect(await failure).toMatchObject({ code: 'offline' });
  jest.useRealTimers();
});
