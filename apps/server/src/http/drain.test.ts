import { EventEmitter, once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { standInSender } from '../services/codeSender';
import { studioForTest } from '../testing/forTest';

const BODY = JSON.stringify({ contact: 'ana@example.com' });
const CODE_REQUEST =
  'POST /auth/otp/request HTTP/1.1\r\nhost: localhost\r\ncontent-type: application/json\r\n' +
  `content-length: ${BODY.length}\r\n\r\n${BODY}`;

/** A connection that only the server ends. */
async function connectTo(app) {
  app.server.keepAliveTimeout = 0;
  await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.server.address().port, '127.0.0.1');
  await once(app.server, 'connection');
  return socket;
}

test('a shutdown answers the request in hand, then hangs up on its client', async () => {
  const sender = new EventEmitter();
  const send = async () => {
    sender.emit('sending');
    await once(sender, 'sent');
  };
  const { app } = await studioForTest({ services: { codeSender: { ...standInSender, send } } });
  const socket = await connectTo(app);
  socket.write(CODE_REQUEST);
  await once(sender, 'sending');

  const closed = app.close();
  await vi.waitUntil(() => !app.server.listening);
  sender.emit('sent');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 [^]*"sentTo"/);
  await closed;
});

test('a shutdown does not wait for a client that has asked nothing', async () => {
  const { app } = await studioForTest();
  const heard = text(await connectTo(app));
  await app.close();
  expect(await heard).toBe('');
});

test('a shutdown does not wait for answers whose client has gone', async () => {
  const sender = new EventEmitter();
  const send = () => new Promise(() => sender.emit('sending'));
  const { app } = await studioForTest({ services: { codeSender: { ...standInSender, send } } });
  const leaver = await connectTo(app);
  leaver.write(`${CODE_REQUEST}GET /nothing HTTP/1.1\r\nhost: localhost\r\n\r\n`);
  await once(sender, 'sending');
  const heard = text(connect(app.server.address().port, '127.0.0.1'));
  await once(app.server, 'connection');
  leaver.destroy();
  await app.close();
  expect(await heard).toBe('');
});

test('a shutdown gives up on a client that stops half way through its request', async () => {
  const { app } = await studioForTest();
  const socket = await connectTo(app);
  socket.write(CODE_REQUEST.slice(0, -5));
  await once(app.server, 'request');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const closed = app.close();
  while (app.server.listening) await new Promise(setImmediate);
  vi.advanceTimersByTime(25_000);
  expect(await text(socket)).toBe('');
  await closed;
}, 20_000);
