import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { folderForTest, studioForTest } from '../testing/forTest';

const ERROR_SHAPE = { code: expect.any(String), message: expect.stringMatching(/\.$/) };

test('local mode refuses a request that was forwarded or names another host', async () => {
  const { app } = await studioForTest();
  const statusWith = async (headers) => (await app.inject({ url: '/health', headers })).statusCode;
  for (const host of ['localhost:3000', '127.0.0.1', '[::1]:3000']) {
    expect(await statusWith({ host })).toBe(200);
    expect(await statusWith({ host, origin: `http://${host}` })).toBe(200);
  }
  for (const headers of [
    { host: 'studio.example' },
    { host: '192.0.2.1' },
    { 'x-forwarded-for': '192.0.2.1' },
    { forwarded: 'for=x' },
    { origin: 'https://studio.example' },
  ]) {
    expect(await statusWith(headers)).toBe(403);
  }
});

test('local mode refuses a request as nginx forwards it by default', async () => {
  const { app } = await studioForTest();
  const { host, port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  const socket = connect(Number(port), '127.0.0.1');
  socket.write(`GET /config HTTP/1.0\r\nhost: ${host}\r\nconnection: close\r\n\r\n`);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 403 [^]*localOnly/);
});

test('with --lan it answers to an address, and still not to a name', async () => {
  const { app } = await studioForTest({ lan: true });
  expect((await app.inject({ url: '/health', headers: { host: '192.0.2.1:3000' } })).statusCode).toBe(200);
  expect((await app.inject({ url: '/health', headers: { host: 'studio.example' } })).statusCode).toBe(403);
});

test.each([
  ['broken JSON', 400, { payload: '{"contact":' }],
  ['no body', 400, { headers: {} }],
  ['a form', 415, { payload: 'contact=a', headers: { 'content-type': 'application/x-www-form-urlencoded' } }],
  ['a body past the limit', 413, { payload: JSON.stringify({ contact: 'x'.repeat(300_000) }) }],
  ['deep nesting', 400, { payload: `{"contact":${'['.repeat(100_000)}${']'.repeat(100_000)}}` }],
  ['an unknown path', 404, { url: '/nowhere', payload: '{}' }],
  ['a broken path', 400, { url: '/%zz', payload: '{}' }],
])('%s is refused in the one error shape', async (_name, status, request) => {
  const { app } = await studioForTest();
  const response = await app.inject({
    method: 'POST',
    url: '/auth/otp/request',
    headers: { 'content-type': 'application/json' },
    ...request,
  });
  expect([response.statusCode, response.json()]).toMatchObject([status, ERROR_SHAPE]);
});

test('/ and every screen address open the web app, under security headers', async () => {
  const webRoot = folderForTest();
  mkdirSync(join(webRoot, '_expo'));
  writeFileSync(join(webRoot, 'index.html'), 'the app');
  writeFileSync(join(webRoot, '_expo/app-1a2b.js'), '');
  const { nobody } = await studioForTest({ webRoot });
  for (const url of ['/', '/app', '/app/members/1']) {
    const { body, headers } = await nobody.try.get(url);
    expect(String(body)).toBe('the app');
    expect(headers).toMatchObject({
      'cache-control': 'no-cache',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  }
  expect((await nobody.try.get('/_expo/app-1a2b.js')).headers['cache-control']).toContain('immutable');
  expect(await nobody.try.get('/missing.js')).toMatchObject({ status: 404, body: ERROR_SHAPE });
  expect((await nobody.get('/openapi.json')).paths).toHaveProperty(['/auth/otp/verify', 'post']);
});

test('JSON is sent with a policy that lets it load nothing, and a page with all of its own', async () => {
  const { owner, path } = await (await studioForTest()).facility();
  for (const url of ['/me', `${path}/members/not-an-id`]) {
    expect((await owner.try.get(url)).headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'cross-origin-resource-policy': 'same-origin',
      'x-content-type-options': 'nosniff',
    });
  }
  expect((await owner.try.get('/privacy')).headers).toMatchObject({ 'x-frame-options': 'SAMEORIGIN' });
});
