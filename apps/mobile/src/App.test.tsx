import { act, render, screen, userEvent } from '@testing-library/react-native';
import { queryClient } from './api';
import { App } from './App';
import { endSession, startSession } from './session/store';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

const PROFILE = {
  id: 'u',
  role: 'instructor',
  name: 'Hana Seo',
  phone: '+821012345678',
  email: null,
  availability: [],
  workplaces: [],
};
const ANSWERS = {
  '/config': { mode: 'live', signInChannels: ['phone', 'email'], standInCode: null, sampleAccounts: [] },
  '/auth/otp/request': { sentTo: PROFILE.phone },
  '/auth/otp/verify': { token: 'token', refreshToken: 'refresh' },
  '/me': PROFILE,
};

const user = userEvent.setup();
const press = async (role, name) => user.press(await screen.findByRole(role, { name }, { timeout: 10_000 }));

beforeEach(() => {
  globalThis.fetch = jest.fn(async (url) =>
    Response.json(ANSWERS[new URL(url).pathname] ?? { items: [], nextCursor: null }),
  );
  endSession({ byChoice: true });
});

afterEach(() => queryClient.clear());

test('signing in sends what was typed, and opens the role’s tabs', async () => {
  render(<App />);
  await user.paste(screen.getByLabelText('Phone or e-mail'), '+82 10 1234 5678');
  await press('radio', 'Instructor');
  await press('button', 'Send code');
  await user.paste(await screen.findByLabelText('Code'), '481516');
  await press('button', 'Sign in');

  expect(await screen.findByText('No facility has added you yet', {}, { timeout: 10_000 })).toBeOnTheScreen();
  const [, { body }] = fetch.mock.calls.find(([url]) => url.endsWith('/verify'));
  expect(JSON.parse(body)).toMatchObject({ contact: '+82 10 1234 5678', code: '481516', role: 'instructor' });
});

test('the app reopens on the screen where the system killed it', async () => {
  startSession(ANSWERS['/auth/otp/verify']);
  render(<App />);
  await press('tab', 'Settings');
  await press('button', /Appearance/);
  await act(async () => screen.unmount());

  render(<App />);
  expect(await screen.findByRole('heading', { name: 'Appearance' }, { timeout: 10_000 })).toBeOnTheScreen();
});
