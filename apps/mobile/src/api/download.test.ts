import { fetchFile } from './download';
import { send } from './transport';

jest.mock('./transport', () => ({ send: jest.fn() }));

function answerWith(...parts) {
  const read = async () => {
    const value = parts.shift();
    if (value instanceof Error) throw value;
    return { value, done: !value };
  };
  send.mockResolvedValue({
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
