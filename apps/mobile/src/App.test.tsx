import { act, screen, userEvent } from '@testing-library/react-native';
import { answerWith, launch, openApp, press, PROFILE, requestsTo, see } from './testing/openApp';

beforeEach(() => {
  jest.useFakeTimers();
  answerWith({
    '/config': { signInChannels: ['phone', 'email'], sampleAccounts: [] },
    '/auth/otp/request': { sentTo: PROFILE.phone },
    '/auth/otp/verify': { token: 'token', refreshToken: 'refresh' },
    '/me': { ...PROFILE, role: 'instructor' },
  });
});

test('signing in sends what was typed, and opens the role’s tabs', async () => {
  await launch();
  await userEvent.paste(screen.getByLabelText('Phone or e-mail'), '+82 10 1234 5678');
  await press('Instructor', 'radio');
  await press('Send code');
  await userEvent.paste(await screen.findByLabelText('Code'), '481516');
  await press('Sign in');

  await see('No facility has added you yet');
  const [[, { body }]] = requestsTo('/auth/otp/verify');
  expect(JSON.parse(body)).toMatchObject({ contact: '+82 10 1234 5678', code: '481516', role: 'instructor' });
});

test('the app reopens on the screen where the system killed it', async () => {
  await openApp('/app/settings');
  await press(/Appearance/);
  await act(async () => screen.unmount());

  await launch();
  expect(screen.getByRole('heading', { name: 'Appearance' })).toBeOnTheScreen();
});
