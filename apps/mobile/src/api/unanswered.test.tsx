import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { usePrompts } from '../components/dialogs/prompts';
import { startSession } from '../session/store';
import { api } from './client';
import { useApiMutation } from './hooks';
import { queryClient } from './queryClient';

/** Saves a key's first request, and tells a repeat from another request as the real one does. */
function serve() {
  const byKey = new Map();
  const server = { next: 'answer', saved: () => [...byKey.values()].map((body) => JSON.parse(body).text) };
  globalThis.fetch = jest.fn(async (url, { method, body, headers }) => {
    if (method === 'GET') return Response.json({ saved: byKey.has(new URL(url).searchParams.get('key')) });
    const key = headers['idempotency-key'];
    const { next } = server;
    server.next = 'answer';
    if (next === 'lose the request') throw new TypeError('Network request failed');
    if (next === 'refuse') return Response.json({ code: 'tooMany', message: 'Wait.' }, { status: 429 });
    if (!key) throw new Error('No key');
    if ((byKey.get(key) ?? body) !== body)
      return Response.json({ code: 'keyReused', message: 'Reused.' }, { status: 409 });
    byKey.set(key, body);
    if (next === 'lose the answer') throw new TypeError('Network request failed');
    return Response.json({});
  });
  return server;
}

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

function openForm(method = 'POST', path = '/notes') {
  const { result, unmount } = renderHook(
    () => useApiMutation((text) => api[method](path, { body: { text } })),
    { wrapper },
  );
  const save = (text, next = 'answer') =>
    act(async () => {
      server.next = next;
      const outcome = await result.current.mutateAsync(text).then(
        () => 'saved',
        ({ message }) => message,
      );
      await jest.advanceTimersByTimeAsync(10);
      return outcome;
    });
  return { save, leave: unmount };
}

let server;
beforeEach(() => {
  jest.useFakeTimers();
  startSession({ token: 'token', refreshToken: 'refresh' });
  server = serve();
  onlineManager.setOnline(true);
  usePrompts.setState({ toast: undefined });
});
afterEach(() => jest.useRealTimers());

test('a retry counts once, however late and whatever was refused between, and the next save is new', async () => {
  const { save } = openForm();
  expect(await save('rent', 'lose the answer')).toBe("You're offline — try again");
  jest.advanceTimersByTime(3_600_000);
  expect(await save('rent', 'refuse')).toBe('Wait.');
  expect(await save('rent')).toBe('saved');
  expect(server.saved()).toEqual(['rent']);
  await save('rent');
  expect(server.saved()).toEqual(['rent', 'rent']);
});

test.each([
  ['POST', 'lose the answer', 'Your first try was saved after all', ['rnet']],
  ['POST', 'lose the request', 'saved', ['rent']],
  ['PUT', 'lose the answer', 'saved', ['rnet', 'rent']],
])('a %s that is edited after we %s says "%s"', async (method, trouble, told, saved) => {
  const { save } = openForm(method);
  await save('rnet', trouble);
  expect(await save('rent')).toMatch(new RegExp(`^${told}`));
  expect(server.saved()).toEqual(saved);
});

test('a form that is left offline and filled in again counts once, and another entry is its own', async () => {
  const first = openForm();
  await first.save('rent', 'lose the answer');
  onlineManager.setOnline(false);
  first.leave();
  const { save } = openForm();
  expect([await save('towels'), await save('rent')]).toEqual(['saved', 'saved']);
  expect(server.saved()).toEqual(['rent', 'towels']);
});

test.each([
  ['lose the answer', 'What you sent earlier was saved after all', ['rent']],
  ['lose the request', undefined, []],
])('a form that is left after we %s is asked about, and never sent again', async (trouble, told, saved) => {
  const { save, leave } = openForm();
  await save('rent', trouble);
  leave();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([usePrompts.getState().toast?.message, server.saved()]).toEqual([told, saved]);
});
