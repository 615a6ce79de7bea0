import { HOUR } from '@facility/domain/calendar';
import { screen } from '@testing-library/react-native';
import { answerWith, openApp, press, requestsTo, see } from '../../testing/openApp';
import { aged } from './bookingAt';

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
    classType: { id: 'c', name: 'Vinyasa', kind: 'group', colour: 'teal' },
    instructor: null,
    status: 'open',
  },
  pass: { id: 'p', name: '10 sessions', kind: 'sessions', remainingSessions: 9 },
  cancelWindowHours: 3,
  cancelDeadline: { at: '2026-09-14T23:00:00.000Z', day: '2026-09-15', time: '08:00' },
  forfeited: false,
  declinable: false,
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
  jest.useFakeTimers();
  answerWith({ '/me/bookings': { items: [BOOKING], nextCursor: null } });
  await openApp('/app/bookings');
  await see('Vinyasa');

  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await press(/^Vinyasa/);

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  await see('Cancelling and changing closed 3 hours before the start.');
  await see(/^You're offline. Last updated: Today/);
});

test.each([
  [false, 'I can’t come', 'Decline the change'],
  [true, 'Decline the change', 'I can’t come'],
])('past the deadline, with declinable %s, the way out is “%s”', async (declinable, offered, hidden) => {
  jest.useFakeTimers();
  answerWith({ '/bookings/b': { ...BOOKING, declinable } });
  await openApp('/app/bookings/b');
  expect(await screen.findByRole('button', { name: offered })).toBeEnabled();
  expect(screen.queryByRole('button', { name: hidden })).toBeNull();
});

test('a place on a waitlist is listed with the bookings, and can be left', async () => {
  jest.useFakeTimers();
  const { facility, session } = BOOKING;
  const place = { id: 'w', position: 2, facility, session: { ...session, status: 'full' } };
  answerWith({ '/me/waitlist': { items: [place], nextCursor: null } });
  await openApp('/app/bookings');
  await see('No. 2 in line');
  await press(/^Vinyasa/);
  await press('Leave waitlist');
  expect(requestsTo('/waitlist/w')).toHaveLength(1);
});
