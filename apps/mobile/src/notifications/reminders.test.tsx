import { addDays, DAY, HOUR, MINUTE } from '@facility/domain/calendar';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { queryClient } from '../api';
import { signOut } from '../api/account';
import { deviceToday, words } from '../locales';
import { DENIED, fakePhone, GRANTED } from '../testing/fakePhone';
import {
  answerWith,
  elapse,
  launch,
  openApp,
  press,
  requestsTo,
  see,
  waitForScreen,
} from '../testing/openApp';
import { useSystemStates } from '../permissions/store';
import { setSwitch } from '../permissions/switches';
import { deriveReminders } from './deriveReminders';
import { reconcile } from './reconcile';
import { systemPush } from './systemPush';

// What these screens show is tested with them. Here it matters only that they open.
jest.mock('../screens/Booking/BookingDetailScreen', () => ({
  BookingDetailScreen: ({ bookingId }) => {
    const { Page } = require('../components');
    return <Page title={`Booking ${bookingId}`} />;
  },
}));

const NOW = new Date('2026-09-15T09:00:00').getTime();

const booking = (id, startsIn, status = 'reserved') => ({
  id,
  status,
  facility: { name: 'Han River', today: '2026-09-15' },
  session: {
    startsAt: new Date(NOW + startsIn).toISOString(),
    day: '2026-09-15',
    startTime: '18:30',
    classType: { name: `Class ${id}` },
  },
});
const pass = (daysLeft, more = {}) => ({
  ...{ id: 'pass', name: '10 sessions', facilityName: 'Han River', kind: 'sessions', status: 'active' },
  ...{ remainingSessions: 3, endsOn: addDays(deviceToday(), daysLeft), ...more },
});
const listOf = (...items) => ({ items, nextCursor: null });
const minutesAhead = (phone) =>
  [...phone.scheduled.values()].map(({ trigger }) => (trigger.timestamp - NOW) / MINUTE);

async function refetch() {
  await act(() => queryClient.invalidateQueries());
  await waitForScreen();
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('reminders are for reserved classes, and for passes with something left seven days before their end', () => {
  const bookings = ['reserved', 'cancelled', 'attended', 'noShow'].map((status) =>
    booking(status, DAY, status),
  );
  const spent = [
    { kind: 'oneTime' },
    { remainingSessions: 0 },
    { status: 'refunded' },
    { status: 'expired' },
  ];
  expect(
    deriveReminders(bookings, [pass(9), ...spent.map((more) => pass(9, more))], 30, words.formats),
  ).toMatchObject([
    { title: 'Class reserved at 18:30', dueAt: NOW + DAY - 30 * MINUTE, target: { bookingId: 'reserved' } },
    { title: '10 sessions ends on Sep 24', body: '3 sessions left · Han River', dueAt: NOW + 2 * DAY + HOUR },
  ]);
});

test('the system’s list follows a grant, a booking, a change, the lead time, a cancellation and sign-out', async () => {
  const phone = fakePhone();
  phone.replies.notifications = GRANTED;
  const server = answerWith({ '/me/bookings': listOf(booking('a', 3 * HOUR)) });
  await openApp('/app/reminders');
  expect([minutesAhead(phone), phone.requests()]).toEqual([[], []]);

  await press('Remind me');
  expect(minutesAhead(phone)).toEqual([120]);
  server['/me/bookings'] = listOf(booking('a', 4 * HOUR), booking('b', 6 * HOUR));
  await refetch();
  expect(minutesAhead(phone)).toEqual([180, 300]);
  await press('15 min', 'radio');
  expect(minutesAhead(phone)).toEqual([225, 345]);

  phone.schedule.mockClear();
  server['/me/bookings'] = listOf(booking('b', 6 * HOUR));
  await refetch();
  expect(minutesAhead(phone)).toEqual([345]);
  expect(phone.schedule).not.toHaveBeenCalled();

  phone.delivered.add([...phone.scheduled.keys()][0]);
  await act(signOut);
  await waitForScreen();
  expect(minutesAhead(phone)).toEqual([]);
  expect(phone.delivered.size).toBe(0);
});

test('our own switch takes the notifications back, and leaves the reminder in the app', async () => {
  const phone = fakePhone({ notifications: GRANTED });
  answerWith({ '/me/bookings': listOf(booking('a', HOUR + MINUTE)) });
  await openApp('/app/discover');
  expect(minutesAhead(phone)).toEqual([1]);
  await act(async () => setSwitch('notifications', false));
  await elapse(MINUTE + 15_000);
  expect(minutesAhead(phone)).toEqual([]);
  await see('Class a at 18:30');
});

test('only the soonest 60 are scheduled, and the return to the foreground refills them', async () => {
  const phone = fakePhone({ notifications: GRANTED });
  const hours = Array.from({ length: 80 }, (_, index) => 81 - index);
  answerWith({ '/me/bookings': listOf(...hours.map((hour) => booking(`h${hour}`, hour * HOUR))) });
  await openApp('/app/discover');
  expect([phone.scheduled.size, Math.max(...minutesAhead(phone)) / 60]).toEqual([60, 60]);

  await phone.visitSettings(() => jest.setSystemTime(NOW + 10.5 * HOUR));
  await waitForScreen();
  expect([phone.scheduled.size, Math.max(...minutesAhead(phone)) / 60]).toEqual([60, 70]);
});

test('a reminder whose time has passed is left out, and shown in the app', async () => {
  const phone = fakePhone({ notifications: GRANTED });
  answerWith({ '/me/bookings': listOf(booking('soon', 20 * MINUTE)) });
  await openApp('/app/discover');
  await press(/Class soon at 18:30/);
  expect(phone.schedule).not.toHaveBeenCalled();
  await see('Booking soon');
});

test('the banner keeps off its own booking’s screen, and no other', async () => {
  fakePhone();
  answerWith({ '/me/bookings': listOf(booking('a', 20 * MINUTE)) });
  await openApp('/app/bookings/a');
  await see('Booking a');
  expect(screen.queryByText('Class a at 18:30')).toBeNull();
  screen.unmount();

  await openApp('/app/bookings/b');
  await see('Class a at 18:30');
});

test('one notification that the system rejects does not cost the others', async () => {
  const phone = fakePhone();
  await reconcile(
    systemPush,
    deriveReminders([booking('past', 0), booking('b', 2 * HOUR)], [], 60, words.formats),
  );
  expect(minutesAhead(phone)).toEqual([60]);
});

test('denied and offline: a banner when due, then an unread dot until the inbox is opened', async () => {
  const phone = fakePhone({ notifications: DENIED });
  answerWith({ '/me/bookings': listOf(booking('a', HOUR + MINUTE)) });
  await openApp('/app/discover');
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await refetch();
  expect(screen.queryByText('Class a at 18:30')).toBeNull();

  await elapse(MINUTE + 15_000);
  await press('Dismiss reminder');
  expect(screen.queryByText('Class a at 18:30')).toBeNull();
  await press('Inbox, with unread messages');
  expect(screen.getByRole('button', { name: 'Class a at 18:30' })).toHaveTextContent(/New$/);
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  expect(phone.requests()).toEqual([]);
});

test('what the system holds is left alone while the bookings are unknown', async () => {
  const phone = fakePhone({ notifications: GRANTED });
  answerWith({ '/me/bookings': listOf(booking('a', 3 * HOUR)) });
  await openApp('/app/discover');
  screen.unmount();
  queryClient.clear();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await launch();
  expect(minutesAhead(phone)).toEqual([120]);
});

test('the tap that launched the app opens its booking, once', async () => {
  const phone = fakePhone({ notifications: GRANTED });
  answerWith({ '/me/bookings': listOf(booking('a', 3 * HOUR)) });
  await openApp('/app/discover');
  screen.unmount();
  [phone.launchedBy] = phone.scheduled.values();
  await launch();
  await see('Booking a');
  expect(phone.launchedBy).toBeNull();
});

describe('an alert that arrives with the app open', () => {
  const alert = (id, kind = 'sessionCancelled') => ({
    ...{ id: `alert-${id}`, kind, bookingId: id, className: `Class ${id}`, facilityName: 'Han River' },
    ...{ day: '2026-09-15', startTime: '18:30', summary: 'Moved to 18:30.', before: null, unread: true },
    title: `Class ${id} was ${kind === 'sessionMoved' ? 'moved' : 'cancelled'}`,
    lines: ['Moved to 18:30.'],
  });
  const markedAsRead = () => requestsTo('/me/alerts/read').map(([, { body }]) => JSON.parse(body).throughId);

  test('gets a banner, and takes back the class’s reminders wherever they are', async () => {
    const phone = fakePhone({ notifications: GRANTED });
    const [due, next, kept] = [
      booking('a', 50 * MINUTE),
      booking('b', 62 * MINUTE),
      booking('c', 55 * MINUTE),
    ];
    const [dueId, keptId] = deriveReminders([due, kept], [], 60, words.formats).map(({ id }) => id);
    const server = answerWith({ '/me/bookings': listOf(due, kept, next) });
    await openApp('/app/settings/permissions');
    await see('Class a at 18:30');
    expect(minutesAhead(phone)).toEqual([2]);
    phone.delivered = new Set([dueId, keptId]);

    Object.assign(server, { '/me/bookings': listOf(kept), '/me/alerts': listOf(alert('b'), alert('a')) });
    await elapse(20_000);
    await waitForScreen();
    expect(screen.getByRole('button', { name: /Class b was cancelled/ })).toHaveTextContent(
      /And 1 more message/,
    );
    expect([minutesAhead(phone), [...phone.delivered]]).toEqual([[], [keptId]]);

    await press('Dismiss');
    await press('Dismiss reminder');
    await elapse(3 * MINUTE);
    expect(screen.queryByText(/^Class /)).toBeNull();
    expect(markedAsRead()).toEqual([]);
  });

  test('moves the notification, also when the first try to read the bookings fails', async () => {
    const phone = fakePhone({ notifications: GRANTED });
    const server = answerWith({ '/me/bookings': listOf(booking('a', 3 * HOUR)) });
    await openApp('/app/settings/permissions');
    const answer = fetch.getMockImplementation();
    fetch.mockImplementation((url) =>
      url.includes('/me/bookings') ? Promise.reject(new TypeError()) : answer(url),
    );
    server['/me/bookings'] = listOf(booking('a', 5 * HOUR));
    server['/me/alerts'] = listOf(alert('a', 'sessionMoved'));
    await elapse(20_000);
    await press(/Class a was moved/);
    await see('Booking a');
    expect([markedAsRead(), minutesAhead(phone)]).toEqual([['alert-a'], [120]]);

    fetch.mockImplementation(answer);
    await elapse(20_000);
    await waitForScreen();
    expect(minutesAhead(phone)).toEqual([240]);
  });

  test('lights the dot until it is read in the inbox', async () => {
    fakePhone();
    answerWith({ '/me/alerts': listOf(alert('a')) });
    await openApp('/app/discover');
    await press('Dismiss');
    expect(markedAsRead()).toEqual([]);
    await press('Inbox, with unread messages');
    await see('Class a was cancelled');
    expect(markedAsRead()).toEqual(['alert-a']);
  });
});

describe('Alarms & reminders', () => {
  const onVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  let version;
  afterEach(() => version.mockRestore());

  test('is not mentioned on iOS or before Android 12', async () => {
    version = onVersion(Platform.OS === 'ios' ? '27.0' : 30);
    const phone = fakePhone({ notifications: GRANTED });
    answerWith({ '/me/bookings': listOf(booking('a', 3 * HOUR)) });
    await openApp('/app/settings/permissions');
    expect(screen.queryByText('Alarms & reminders')).toBeNull();
    screen.unmount();
    await openApp('/app/reminders');
    expect(screen.queryByText(/approximate/)).toBeNull();
    expect(minutesAhead(phone)).toEqual([120]);
  });

  if (Platform.OS !== 'android') return;
  beforeEach(() => void (version = onVersion(34)));

  test('without it a class’s notification is an hour early and says so, and a grant needs no second tap', async () => {
    const phone = Object.assign(fakePhone(), { exactAlarms: false });
    phone.replies.notifications = GRANTED;
    answerWith({ '/me/bookings': listOf(booking('a', 3 * HOUR), booking('soon', 70 * MINUTE)) });
    await openApp('/app/reminders');
    await press('15 min', 'radio');
    expect(screen.queryByText(/approximate|Class soon/)).toBeNull();

    await press('Remind me');
    await see('The time is approximate');
    expect([minutesAhead(phone), phone.requests()]).toEqual([[105], ['notifications']]);
    // Too late to be sure of coming in time, so it is shown now.
    expect(screen.getAllByText('Class soon at 18:30')).not.toEqual([]);

    await press('Remind me on time');
    await phone.visitSettings();
    await see('The time is approximate');
    expect([minutesAhead(phone), phone.requests()]).toEqual([[105], ['notifications', 'alarms']]);

    await phone.visitSettings(() => (phone.exactAlarms = true));
    await waitForScreen();
    expect(minutesAhead(phone)).toEqual([55, 165]);
    expect(screen.queryByText(/approximate/)).toBeNull();
  });

  test('its switch leads to Android’s, and the alarms that a withdrawal drops are set again at launch', async () => {
    const phone = fakePhone({ notifications: GRANTED });
    answerWith({ '/me/bookings': listOf(booking('a', 3 * HOUR)), '/me/memberships': listOf(pass(8)) });
    await openApp('/app/settings/permissions');
    await press('Use exact times', 'switch');
    expect(phone.requests()).toEqual(['alarms']);
    expect(screen.getByRole('switch', { name: 'Use exact times' })).toBeChecked();

    // Android kills the app. expo-notifications still lists what it had scheduled.
    screen.unmount();
    phone.exactAlarms = false;
    useSystemStates.setState(useSystemStates.getInitialState());
    phone.schedule.mockClear();
    await launch();
    expect(screen.getByRole('switch', { name: 'Use exact times' })).not.toBeChecked();
    expect(phone.schedule.mock.calls.map(([, , { timestamp }]) => (timestamp - NOW) / HOUR)).toEqual([1, 25]);
  });
});
