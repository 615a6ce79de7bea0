import { expect, test } from 'vitest';
import { readEnvironment } from '../cli/environment';
import { studioForTest } from '../testing/forTest';

async function openPolicy(privacyUrl) {
  const { app } = await studioForTest({ privacyUrl });
  return app.inject({ url: '/privacy', headers: { host: 'localhost:3000' } });
}

test.each([undefined, 'http://localhost:3000/privacy'])(
  'with PRIVACY_URL as %s, anyone can read the page that ships',
  async (address) => {
    const { statusCode, headers, body } = await openPolicy(address);
    expect([statusCode, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
    expect(body).toContain('<h2>What the server stores</h2>');
  },
);

test('a host’s own policy takes its place, and must be a secure web address', async () => {
  const { PRIVACY_URL } = readEnvironment({ PRIVACY_URL: 'https://studio.example/개인정보' });
  const { statusCode, headers } = await openPolicy(PRIVACY_URL);
  expect([statusCode, headers.location]).toEqual([302, encodeURI('https://studio.example/개인정보')]);
  expect(() => readEnvironment({ PRIVACY_URL: 'studio.example/privacy' })).toThrow(/^PRIVACY_URL must/);
});
