// The whole app on a fake phone, against the real server.
import { screen } from '@testing-library/react-native';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { DENIED, fakePhone, fixAt, GRANTED } from '../testing/fakePhone';
import { openApp, PATIENCE, press, see, showCamera } from '../testing/openApp';

const SERVER = join(__dirname, '../../../server/src/testing/serveForAppTests.ts');
const COMBINATIONS = [0, 1, 2, 3, 4, 5, 6, 7].map((bits) => [1, 2, 4].map((bit) => (bits & bit) > 0));

let server, studio;

beforeAll(async () => {
  server = spawn(process.execPath, ['--import', 'tsx', SERVER, String(COMBINATIONS.length)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  studio = JSON.parse((await once(createInterface(server.stdout), 'line'))[0]);
  const offset = studio.now - Date.now();
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + offset);

  // jest-expo's own fetch reaches nothing.
  globalThis.fetch = jest.fn(async (url, { method, headers, body } = {}) => {
    const { pathname, search } = new URL(url);
    const [response] = await once(
      request(studio.url + pathname + search, { method, headers, agent: false }).end(body),
      'response',
    );
    return Response.json(JSON.parse(await text(response)), { status: response.statusCode });
  });
});

afterAll(() => void server.stdin.end());

test.each(COMBINATIONS)(
  'location %s, camera %s, notifications %s: find, buy, be reminded, check in',
  async (location, camera, notifications) => {
    const { consumer, manager } = studio.people.pop();
    const tokensOf = ({ token, refreshToken }) => ({ token, refreshToken });
    const phone = fakePhone();
    const reply = (allowed) => (allowed ? GRANTED : DENIED);
    phone.replies = { location: reply(location), camera: reply(camera), notifications: reply(notifications) };
    phone.currentPosition.mockResolvedValue(fixAt({ lat: 37.49791, lng: 127.02763 }));

    await openApp('/app/discover', tokensOf(consumer));
    await press('Sort by distance');
    await see(location ? '340 m' : 'listed by name');
    await press(/Han River Yoga/);
    await press('Buy one-time ticket');
    await press(/09:25–10:25/);
    await press(/^Pay /);

    await see('Reminder 1 hour before');
    expect(phone.requests()).toEqual(['location']);
    await press('Remind me');
    await press('Adjust the reminder time');
    await see('Morning Flow at 09:25');
    await press('15 min', 'radio');
    expect(phone.scheduled.size).toBe(notifications ? 1 : 0);
    await press('Back');
    await press('Check in');
    const picture = await screen.findByLabelText('Your check-in QR code', {}, PATIENCE);
    const code = picture.props.children.props.value;
    screen.unmount();

    await openApp('/app/kiosk', tokensOf(manager));
    await press('Start kiosk');
    await press('Scan QR code');
    if (camera) await showCamera(code);
    else for (const key of [...consumer.contact.slice(-4), 'Check in']) await press(key);
    await see('Checked in to Morning Flow');
    expect(phone.requests()).toEqual(['location', 'notifications', 'camera']);
    expect(JSON.stringify(fetch.mock.calls)).not.toMatch(/37\.49|127\.02/);
  },
);
