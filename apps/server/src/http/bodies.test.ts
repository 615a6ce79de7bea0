import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { studioForTest } from '../testing/forTest';

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const list = (length) => JSON.stringify(Array(length).fill(0));

test.each([
  ['20 levels', nested(19), undefined],
  ['21 levels', nested(20), 'tooDeep'],
  ['10,000 values', list(9997), undefined],
  ['10,001 values', list(9998), 'tooManyValues'],
  ['brackets, commas and quotes within a text', JSON.stringify('\\"[{,'.repeat(20_000)), undefined],
  ['nesting after a text that ends in a backslash', `["\\\\",${nested(20)}]`, 'tooDeep'],
])('a body with %s', async (_name, more, code) => {
  const { app } = await studioForTest();
  const response = await app.inject({
    method: 'POST',
    url: '/auth/otp/request',
    headers: { 'content-type': 'application/json' },
    payload: `{"contact":"ana@example.com","more":${more}}`,
  });
  expect([response.statusCode, response.json().code]).toEqual([code ? 400 : 200, code]);
});

test('uploads that are broken off, while read or while waiting, give their room back', async () => {
  const studio = await studioForTest();
  const { owner, path } = await studio.facility();
  const { host, port } = new URL(await studio.app.listen({ host: '127.0.0.1', port: 0 }));
  const sockets = [];
  for (let count = 0; count < 3; count += 1) {
    const socket = connect(Number(port), '127.0.0.1');
    socket.write(
      `POST ${path}/photos HTTP/1.1\r\nhost: ${host}\r\nauthorization: Bearer ${owner.token}\r\n` +
        'content-type: application/json\r\ncontent-length: 13000000\r\n\r\n{"base64":"',
    );
    await once(studio.app.server, 'request');
    sockets.push(socket);
  }
  await owner.get('/me');
  for (const socket of sockets.reverse()) await once(socket.destroy(), 'close');
  const { body } = await owner.try.post(`${path}/photos`, { base64: 'A'.repeat(13_000_000) });
  expect(body.code).toBe('unreadablePhoto');
});
