import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../../scripts/freePort';
import { studioForTest } from '../testing/forTest';
import { startGateway, startMailServer } from '../testing/senders';
import { liveCodeSender } from './liveCodeSender';

async function liveStudio(senders, options = {}) {
  const log = [];
  for (const sender of Object.values(senders)) onTestFinished(() => sender.close?.());
  const studio = await studioForTest({
    services: { mode: 'live', codeSender: liveCodeSender(senders), payments: null },
    logger: { level: 'info', stream: { write: (line) => log.push(line) } },
    ...options,
  });
  const request = (contact) => studio.nobody.try.post('/auth/otp/request', { contact });
  const verify = (contact, code) =>
    studio.nobody.try.post('/auth/otp/verify', { contact, code, role: 'consumer' });
  return { ...studio, log, request, verify };
}

test('a code arrives by SMTP and signs in, while 000000 does not', async () => {
  const mail = await startMailServer();
  const studio = await liveStudio({ mail });
  await studio.request('Ana@Example.com');
  expect(mail.inbox).toMatchObject([{ to: ['ana@example.com'] }]);
  const [, code] = /code is (\d{6})/.exec(mail.inbox[0].message);
  expect((await studio.verify('ana@example.com', '000000')).status).toBe(401);
  expect((await studio.verify('ana@example.com', code)).status).toBe(200);
  expect((await studio.request('010-1234-5678')).body).toMatchObject({
    code: 'channelUnavailable',
    field: 'contact',
  });
  expect(await studio.nobody.get('/config')).toMatchObject({
    standInCode: null,
    signInChannels: ['email'],
    inAppPayments: false,
  });
});

test('a code arrives at the SMS gateway, and no code, token or number is logged or stored as it is', async () => {
  const sms = await startGateway();
  const studio = await liveStudio({ sms });
  await studio.request('010-1234-5678');
  const [{ code, ...post }] = sms.posts;
  expect(post).toEqual({
    to: '+821012345678',
    authorization: 'Bearer gateway-secret',
    text: expect.stringContaining(code),
  });
  const stored = JSON.stringify(await studio.db.selectFrom('signInCodes').selectAll().execute());
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|1012345678`));

  const { token, refreshToken } = (await studio.verify('01012345678', code)).body;
  await studio.clientWith(token).get('/me?search=01012345678');
  await studio.nobody.try.get('/01012345678');
  expect(studio.log.join()).toContain('"url":"/me"');
  expect(studio.log.join()).not.toMatch(new RegExp(`"${code}"|1012345678|${token}|${refreshToken}`));
});

test('a sender that fails gives 503, and the log has the cause but not the contact', async () => {
  const studio = await liveStudio({ mail: await startMailServer(), sms: await startGateway(500) });
  expect(await studio.request('bounce@example.com')).toMatchObject({
    status: 503,
    body: { code: 'codeNotSent' },
  });
  expect(await studio.request('+821012345678')).toMatchObject({ status: 503, body: { code: 'codeNotSent' } });
  expect(studio.log.join()).toMatch(/EENVELOPE[^]*HTTP 500/);
  expect(studio.log.join()).not.toMatch(/bounce@|1012345678/);
});

test.each([
  ['mail', 'smtp', 'ana@example.com'],
  ['sms', 'http', '+821012345678'],
])(
  'the log says why the %s sender could not be reached, and unsent codes shut nobody out',
  async (sender, scheme, contact) => {
    const studio = await liveStudio({ [sender]: { url: `${scheme}://127.0.0.1:${await freePort()}` } });
    for (let tries = 0; tries < 7; tries += 1) expect((await studio.request(contact)).status).toBe(503);
    expect(studio.log.join()).toContain('ECONNREFUSED');
  },
);

test('a code that timed out may have been sent, so it counts', async () => {
  const studio = await liveStudio({ sms: await startGateway() });
  const expired = AbortSignal.timeout(0);
  await once(expired, 'abort');
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(expired);
  onTestFinished(() => timeout.mockRestore());
  for (const status of [503, 503, 503, 503, 503, 429])
    expect((await studio.request('+821012345678')).status).toBe(status);
});

test('a mail server elsewhere is sent nothing unless it can encrypt', async () => {
  const mail = await startMailServer();
  // The same server, by an address that does not count as this computer's.
  const studio = await liveStudio({ mail: { ...mail, url: mail.url.replace('127.0.0.1', '0.0.0.0') } });
  expect((await studio.request('ana@example.com')).status).toBe(503);
  expect(studio.log.join()).toContain('ETLS');
  expect(mail.inbox).toEqual([]);
});

test.each([
  [[], [401, 401, 429]],
  [['127.0.0.1'], [401, 401, 401]],
])(
  'a forwarded address counts toward the rate limit only from a trusted proxy (%j)',
  async (trustProxy, expected) => {
    const { app } = await liveStudio({}, { rateLimit: 2, trustProxy });
    const statuses = [];
    for (const client of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
      statuses.push((await app.inject({ url: '/me', headers: { 'x-forwarded-for': client } })).statusCode);
    }
    expect(statuses).toEqual(expected);
  },
);
