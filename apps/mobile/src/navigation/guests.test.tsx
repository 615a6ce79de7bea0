import { act, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { endSession, startSession } from '../session/store';
import {
  answerWith,
  launch,
  openApp,
  PATIENCE,
  press,
  requestsTo,
  see,
  waitForScreen,
} from '../testing/openApp';
import { rememberAddress } from './address';

const FACILITY = {
  id: 'han',
  name: 'Han River Yoga',
  areaText: 'Mapo-gu, Seoul',
  rating: null,
  lowestTicketPrice: null,
  ...{ sports: [], photoIds: [], openHours: [], instructors: [], classTypes: [], passTypes: [], terms: {} },
};

beforeEach(() => {
  jest.useFakeTimers();
  answerWith({ '/facilities/han': FACILITY, '/facilities/han/slot-days': { today: '2026-09-15', days: [] } });
});

test('a guest who opens a link asks for nothing private, and is on the same screen after signing in', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('facilitybooking://app/facilities/han');
  await launch();
  await see('Mapo-gu, Seoul');
  await press('Report facility');
  await see('Sign in to continue');
  expect(fetch.mock.calls.filter(([url]) => new URL(url).pathname.startsWith('/me'))).toEqual([]);

  await act(async () => startSession({ token: 'token', refreshToken: 'refresh' }));
  await see('Mapo-gu, Seoul');
  await waitForScreen();
  expect(screen.queryByText('Sign in to continue', { exact: false })).toBeNull();
});

test('a facility is shared by its address on the web', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp('/app/facilities/han');
  await press('Share link');
  expect(share).toHaveBeenCalledWith({ message: 'http://localhost:3000/app/facilities/han' });
});

test('a guest’s search outlasts signing in, but not signing out', async () => {
  const sportSought = () => new URL(requestsTo('/facilities').at(-1)[0]).searchParams.get('sport');
  rememberAddress('/app/discover');
  await launch();
  await press('Boxing', 'radio');

  fetch.mockClear();
  await act(async () => startSession({ token: 'token', refreshToken: 'refresh' }));
  await screen.findByRole('tab', { name: 'Bookings' }, PATIENCE);
  await waitForScreen();
  expect(sportSought()).toBe('boxing');

  await act(async () => endSession({ byChoice: true }));
  await press('Look around without signing in');
  expect(sportSought()).toBeNull();
});
