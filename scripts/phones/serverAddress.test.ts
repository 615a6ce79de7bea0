import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { expo, fromApp, prebuild } from './testing/prebuild';

const { assertServerAddress } = fromApp('./plugins/serverAddress');
const check = (EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL) => () =>
  assertServerAddress({ EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL });

test.each([
  ['production', 'https://booking.example'],
  ['production', 'https://Booking.example:8443/'],
  ['preview', 'http://192.168.0.10:3000'],
  [undefined, 'http://172.20.1.4:3000'],
])('the %s profile takes %s', (profile, address) => expect(check(profile, address)).not.toThrow());

test.each([
  ['production', '', 'is not set'],
  ['production', 'booking.example', 'such as https://'],
  ['production', 'https://booking.example/app', 'no path'],
  ['production', 'https://booking.example ', 'no path'],
  ['production', 'http://192.168.0.10:3000', 'build for the stores'],
  ['preview', 'http://localhost:3000', 'the phone itself'],
  ['preview', 'https://127.0.0.1', 'the phone itself'],
  ['preview', 'http://10.booking.example', 'must use https://'],
  [undefined, 'http://203.0.113.7', 'must use https://'],
])('the %s profile refuses "%s"', (profile, address, cause) =>
  expect(check(profile, address)).toThrow(cause),
);

test('with no address, EAS stops before it generates the projects', async () => {
  await expect(prebuild({ EAS_BUILD_PROFILE: 'production' })).rejects.toThrow(
    'EXPO_PUBLIC_API_URL is not set',
  );
});

test('with no address, the bundling that Xcode and Gradle run for a release fails', async () => {
  const output = join(tmpdir(), 'facility-never-written.bundle');
  const args = ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', output];
  await expect(expo([...args, '--max-workers', '1'])).rejects.toThrow('EXPO_PUBLIC_API_URL is not set');
});
