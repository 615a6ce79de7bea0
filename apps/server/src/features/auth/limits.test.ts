import { DAY, HOUR, MINUTE } from '@facility/domain/calendar';
import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

const contact = 'ana@example.com';
const [ANA, STRANGER] = ['192.0.2.1', '198.51.100.1'];
const times = (count) => Array.from({ length: count }, (_, index) => index + 1);

/** Every code differs, and `request` gives the one that was sent. The addresses are labels: no socket is opened. */
async function signInServer() {
  let sent = 100_000;
  const codeSender = { channels: ['email'], newCode: () => String((sent += 1)), send: async () => {} };
  const studio = await studioForTest({ services: { codeSender } });
  const post = (path, remoteAddress, body) =>
    studio.app.inject({
      method: 'POST',
      url: `/auth/otp/${path}`,
      remoteAddress,
      payload: { contact, ...body },
    });
  const verify = (from, code, more) => post('verify', from, { code, role: 'consumer', ...more });
  return {
    ...studio,
    verify,
    async request(from) {
      studio.clock.advance(1);
      return (await post('request', from)).statusCode === 200 ? String(sent) : null;
    },
    guess: async (from, code) => (await verify(from, code)).statusCode,
    /** How many of a burst of wrong guesses were looked at. */
    async guessWrong(from, count = 8) {
      const answers = await Promise.all(times(count).map(() => verify(from, '999999')));
      return answers.filter(({ statusCode }) => statusCode === 401).length;
    },
  };
}

test('a stranger’s guesses and requests, before and after, neither stop a request nor end its code', async () => {
  const server = await signInServer();
  async function pester() {
    for (let sent = 0; sent < 25; sent += 1) await server.request(STRANGER);
    await server.guessWrong(STRANGER, 110);
  }
  await pester();
  const first = await server.request(ANA);
  expect(await server.guess(ANA, first)).toBe(200);

  server.clock.advance(15 * MINUTE);
  const second = await server.request(ANA);
  await pester();
  expect(await server.guess(ANA, second)).toBe(200);
});

test('a code outlives a change of network, the newest message works too, and a sign-in ends them all', async () => {
  const server = await signInServer();
  const onWifi = await server.request(ANA);
  const strangers = await server.request(STRANGER);
  expect(await server.guess('203.0.113.9', onWifi)).toBe(200);
  expect(await server.guess(STRANGER, strangers)).toBe(401);

  const replaced = await server.request(ANA);
  await server.request(ANA);
  const newest = await server.request(STRANGER);
  expect([await server.guess(ANA, replaced), await server.guess(ANA, newest)]).toEqual([401, 200]);
});

test('many addresses get 20 codes sent to a contact, and a guess is held against two of them', async () => {
  const server = await signInServer();
  const codes = [];
  for (const host of times(21)) codes.push(await server.request(`203.0.113.${host}`));
  expect(codes.indexOf(null)).toBe(20);
  expect([await server.guess(STRANGER, codes[17]), await server.guess(STRANGER, codes[18])]).toEqual([
    401, 200,
  ]);
});

test.each([
  ['an IPv6 /64', (host) => `2001:db8:0:1:${host}::${host}`, '2001:db8:0:2::1'],
  [
    'an IPv4 address in both spellings',
    (host) => (host % 2 ? STRANGER : `::ffff:${STRANGER}`),
    '::ffff:192.0.2.1',
  ],
])('%s is one address, and gets 20 wrong guesses a day', async (_name, addressOf, neighbour) => {
  const server = await signInServer();
  const tried = [];
  for (const host of times(6)) {
    tried.push(await server.guessWrong(addressOf(host)));
    // Signing in gives the guesser nothing back.
    expect(await server.guess(neighbour, await server.request(neighbour))).toBe(200);
    server.clock.advance(HOUR);
  }
  expect(tried).toEqual([5, 5, 5, 5, 0, 0]);
  expect((await server.verify(addressOf(7), '999999')).json().message).toMatch(/Try again in 18 hours/);
  server.clock.advance(18 * HOUR);
  expect(await server.guessWrong(addressOf(8))).toBe(5);
});

test('a contact takes 100 wrong guesses a day from all addresses, and right ones are not counted', async () => {
  const server = await signInServer();
  for (let signIns = 0; signIns < 21; signIns += 1)
    expect(await server.guess(ANA, await server.request(ANA))).toBe(200);
  let tried = 0;
  for (const host of times(22)) tried += await server.guessWrong(`203.0.113.${host}`, 5);
  expect(tried).toBe(100);
  expect((await server.verify(ANA, '999999', { contact: 'ben@example.com' })).statusCode).toBe(401);
  server.clock.advance(DAY);
  expect(await server.guess(ANA, await server.request(ANA))).toBe(200);
});

test('after the clock is put back, the wait is the limit’s window and then it ends', async () => {
  const server = await signInServer();
  await server.guessWrong(ANA);
  server.clock.advance(-400 * DAY);
  expect((await server.verify(ANA, '999999')).json()).toMatchObject({ retryAfterSeconds: 900 });
  server.clock.advance(15 * MINUTE);
  expect(await server.guess(ANA, await server.request(ANA))).toBe(200);
});
