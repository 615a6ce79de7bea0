import { fetchFile } from './download';

afterEach(() => jest.useRealTimers());

/** A number is a pause, in milliseconds. */
function answerWith(...parts) {
  const read = async () => {
    const value = parts.shift();
    if (typeof value === 'number') return new Promise((done) => setTimeout(done, value)).then(read);
    if (value instanceof Error) throw value;
    return { value, done: !value };
  };
  globalThis.fetch = jest.fn().mockResolvedValue({
    ok: true,
    headers: new Map([['content-length', '5']]),
    body: { getReader: () => ({ read }) },
  });
}

it('reports the bytes as they arrive, and joins them in order', async () => {
  answerWith(Uint8Array.of(1, 2), Uint8Array.of(3, 4, 5));
  const seen = [];
  const { bytes } = await fetchFile('/file', ({ received, total }) => seen.push(`${received}/${total}`));
  expect(seen).toEqual(['2/5', '5/5']);
  expect([...bytes]).toEqual([1, 2, 3, 4, 5]);
});

it('gives no half of a file when the line drops', async () => {
  answerWith(Uint8Array.of(1, 2), new TypeError('network error'));
  await expect(fetchFile('/file', () => {})).rejects.toMatchObject({ code: 'offline' });
});

it.each([
  ['takes minutes while bytes keep coming', 40_000, { bytes: Uint8Array.of(1, 2, 3) }],
  ['is given up when they stop', 50_000, { code: 'offline' }],
])('a file %s', async (_, pause, expected) => {
  jest.useFakeTimers();
  answerWith(pause, Uint8Array.of(1), pause, Uint8Array.of(2), pause, Uint8Array.of(3));
  const outcome = fetchFile('/file', () => {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(3 * pause);
  expect(await outcome).toMatchObject(expected);
});
