// Runs the whole app on a fake phone. Importing this resets both between tests.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { queryClient } from '../api';
import { App } from '../App';
import { rememberAddress } from '../navigation/address';
import { setLeadMinutes } from '../notifications/leadTime';
import { endSession, enterKiosk, startSession } from '../session/store';
import { PERMISSIONS } from '../permissions/states';
import { refresh, useSystemStates } from '../permissions/store';
import { setSwitch } from '../permissions/switches';
import { fakePhone, GRANTED } from './fakePhone';

export const PATIENCE = { timeout: 10_000 };
const NOTHING_YET = { items: [], nextCursor: null };

export const PROFILE = {
  id: 'user',
  role: 'consumer',
  name: 'Mina Park',
  phone: '+821011115678',
  email: null,
  availability: [],
  workplaces: [],
};

beforeEach(async () => {
  // Reading a grant makes the adapters forget the last test's refusals.
  fakePhone({ location: GRANTED, camera: GRANTED, notifications: GRANTED });
  endSession({ byChoice: true });
  for (const permission of PERMISSIONS) {
    await refresh(permission);
    setSwitch(permission, true);
  }
  useSystemStates.setState(useSystemStates.getInitialState());
  setLeadMinutes(60);
});

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

/** Answers by path. The result can be changed while the app runs, and an unknown path is an empty list. */
export function answerWith(answers = {}) {
  const server = { '/me': PROFILE, '/config': { signInChannels: ['phone'], sampleAccounts: [] }, ...answers };
  globalThis.fetch = jest.fn(async (url) => Response.json(server[new URL(url).pathname] ?? NOTHING_YET));
  return server;
}

export const requestsTo = (path) => fetch.mock.calls.filter(([url]) => new URL(url).pathname === path);

/** Starts the app again with whatever the device has stored, as after the system has killed it. */
export async function launch() {
  render(<App />);
  await screen.findAllByRole('heading', {}, PATIENCE);
  await waitForScreen();
}

export function openApp(path, tokens = { token: 'token', refreshToken: 'refresh' }) {
  startSession(tokens);
  rememberAddress(path);
  return launch();
}

export function openKiosk() {
  enterKiosk({ token: 'kiosk', facilityId: 'facility', facilityName: 'Han River Yoga' });
  return launch();
}

/** Lets promises and zero-length timers run, before asserting that something did not happen. */
export const waitForScreen = () => elapse(20);

export const elapse = (ms) =>
  act(() =>
    'clock' in setTimeout ? jest.advanceTimersByTimeAsync(ms) : new Promise((done) => setTimeout(done, ms)),
  );

export const see = (text) => screen.findByText(text, { exact: false }, PATIENCE);

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }, PATIENCE));
  await waitForScreen();
}

/** The camera's native view reports a code. */
export async function showCamera(data) {
  const camera = await screen.findByTestId('camera', {}, PATIENCE);
  await act(async () => camera.props.onBarcodeScanned({ nativeEvent: { type: 'qr', data } }));
}
