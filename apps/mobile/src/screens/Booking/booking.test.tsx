import { HOUR } from '@facility/domain/calendar';
import { render, screen, userEvent } from '@testing-library/react-native';
import { queryClient } from '../../api';
import { App } from '../../App';
import { endSession, startSession } from '../../session/store';
import { aged } from './bookingAt';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

/** Read at 09:00 in Seoul, two hours before it starts. */
const BOOKING = {
  id: 'b',
  status: 'reserved',
  asOf: '2026-09-15T00:00:00.000Z',
  facility: { id: 'f', name: 'Hanul Yoga', areaText: 'Mapo-gu', currency: 'KRW', today: '2026-09-15' },
  session: {
    id: 's',
    startsAt: '2026-09-15T02:00:00.000Z',
    endsAt: '2026-09-15T03:00:00.000Z',
    day: '2026-09-15',
    startTime: '11:00',
    endTime: '12:00',
    classType: { id: 'c', name: 'Vinyasa', colour: 'teal' },
    instructor: null,
    status: 'open',
  },
  pass: { id: 'p', name: '10 sessions', kind: 'sessions', remainingSessions: 9 },
  cancelWindowHours: 3,
  cancelDeadline: { at: '2026-09-14T23:00:00.000Z', day: '2026-09-15', time: '08:00' },
  checkIn: null,
  reviewed: false,
  ticketRefund: null,
};

test('a kept booking follows the clock: it becomes a no-show, and its day becomes yesterday', () => {
  expect(aged(BOOKING, 3.25 * HOUR - 1).status).toBe('reserved');
  expect(aged(BOOKING, 3.25 * HOUR).status).toBe('noShow');
  expect(aged(BOOKING, 15 * HOUR - 1).facility.today).toBe('2026-09-15');
  expect(aged(BOOKING, 15 * HOUR).facility.today).toBe('2026-09-16');
});

test('with the network gone, a booking still opens, and says why it cannot be cancelled', async () => {
  const answers = {
    '/config': { mode: 'live', signInChannels: ['phone'], standInCode: null, sampleAccounts: [] },
    '/me': { id: 'u', role: 'member', name: 'Ara', phoneLast4: '1234', availability: [], workplaces: [] },
    '/me/bookings': { items: [BOOKING], nextCursor: null },
  };
  globalThis.fetch = jest.fn(async (url) =>
    Response.json(answers[new URL(url).pathname] ?? { items: [], nextCursor: null }),
  );
  const user = userEvent.setup();
  const find = (role, name) => screen.findByRole(role, { name }, { timeout: 10_000 });
  startSession({ token: 'token', refreshToken: 'refresh' });
  render(<App />);

  await user.press(await find('tab', /^Bookings/));
  const row = await find('button', /^Vinyasa/);
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await user.press(row);

  expect(await find('button', 'Cancel booking')).toBeDisabled();
  expect(screen.getByText('Cancelling and changing closed 3 hours before the start.')).toBeOnTheScreen();
  expect(await screen.findByText(/^You're offline. Last updated: Today/)).toBeOnTheScreen();
  screen.unmount();
  endSession({ byChoice: true });
  queryClient.clear();
});
