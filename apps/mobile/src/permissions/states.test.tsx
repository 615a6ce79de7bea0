import { act, render, screen } from '@testing-library/react-native';
import CameraModule from 'expo-camera/build/ExpoCameraManager';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { PermissionPanel } from '../screens/Permissions/PermissionPanel';
import { Themed } from '../theme/Themed';
import { FEATURES } from './features';
import { refresh, useSystemStates } from './store';
import { setSwitch } from './switches';
import { DENIED, DENIED_ONCE, fakePhone, GRANTED, UNDETERMINED } from '../testing/fakePhone';
import { answerWith, openApp, press, see, waitForScreen } from '../testing/openApp';

async function showPanel(feature) {
  render(<PermissionPanel feature={feature} />, { wrapper: Themed });
  await waitForScreen();
}

const actions = () => [
  ...screen
    .queryAllByRole('button')
    .map((button) => button.props['aria-label'] ?? button.props.accessibilityLabel),
  ...screen.queryAllByRole('switch', { checked: true }).map(() => 'switch, on'),
  ...screen.queryAllByRole('switch', { checked: false }).map(() => 'switch, off'),
];

const FOR_ALL = [
  [{ kind: 'checking' }, 'Checking…', []],
  [{ kind: 'askable' }, 'asked for only when you turn it on', ['switch, off']],
  [{ kind: 'askable', declined: true }, 'You did not allow it', ['switch, off']],
  [{ kind: 'granted' }, 'Allowed.', ['switch, on']],
  [{ kind: 'blocked' }, 'is off for this app', ['Open settings']],
  [{ kind: 'unavailable', cause: 'failed' }, 'could not be started', ['Try again']],
  [{ kind: 'switchedOff' }, 'switched off', ['switch, off']],
];
const CASES = {
  sortByDistance: [
    ...FOR_ALL,
    [{ kind: 'granted', limit: 'approximate' }, 'distances are rounded', ['switch, on']],
    [{ kind: 'serviceOff' }, 'off for the whole device', ['Open settings']],
    [{ kind: 'unavailable', cause: 'insecureOrigin' }, 'needs a secure (https) address', []],
    [{ kind: 'unavailable', cause: 'unsupported' }, 'does not support it', []],
  ],
  scanCode: [
    ...FOR_ALL,
    [{ kind: 'unavailable', cause: 'noCamera' }, 'No camera was found', ['Try again']],
    [{ kind: 'unavailable', cause: 'cameraBusy' }, 'Another program is using the camera', ['Try again']],
  ],
  reminders: [
    ...FOR_ALL,
    [{ kind: 'granted', limit: 'quiet' }, 'without a sound', ['switch, on']],
    [{ kind: 'blocked', channelOnly: true }, 'Reminders category is off', ['Open settings']],
    [{ kind: 'unavailable', cause: 'unsupported' }, 'cannot remind you while the page is closed', []],
  ],
};

beforeEach(() => jest.useFakeTimers());

describe.each(Object.keys(CASES))('the permission behind %s', (feature) => {
  test.each(CASES[feature])('%j says "%s" and offers %j', async (state, words, offered) => {
    const { permission } = FEATURES[feature];
    fakePhone();
    await showPanel(feature);
    act(() =>
      state.kind === 'switchedOff'
        ? setSwitch(permission, false)
        : useSystemStates.setState({ [permission]: state }),
    );
    expect(screen.getByText(words, { exact: false })).toBeOnTheScreen();
    expect(actions()).toEqual(offered);
    expect(screen.getByText('Without it')).toBeOnTheScreen();
  });
});

test('Settings asks only on a switch, and a switch that is off outlasts a restart and beats a grant', async () => {
  const phone = fakePhone();
  phone.replies.location = GRANTED;
  answerWith();
  await openApp('/app/settings/permissions');
  await see('No permission is required');
  expect(screen.getAllByText('To withdraw it')).toHaveLength(3);
  expect(phone.requests()).toEqual([]);

  await press('Use location', 'switch');
  expect(screen.getByRole('switch', { name: 'Use location' })).toBeChecked();
  await press('Use location', 'switch');
  screen.unmount();
  phone.currentPosition.mockClear();
  await openApp('/app/discover');
  await press('Sort by distance');
  await see('switched off');
  expect(phone.currentPosition).not.toHaveBeenCalled();
  await press('Turn on');
  await see('Finding your position');
  expect(phone.requests()).toEqual(['location']);
});

test('a slow answer does not replace a newer one, and a module that throws is survived', async () => {
  const phone = fakePhone();
  let answerLate;
  phone.answers.camera = new Promise((resolve) => (answerLate = resolve));
  const slow = refresh('camera');
  phone.answers.camera = GRANTED;
  await refresh('camera');
  answerLate(UNDETERMINED);
  await slow;
  expect(useSystemStates.getState().camera.kind).toBe('granted');

  CameraModule.getCameraPermissionsAsync = () => Promise.reject(new Error('No such module'));
  expect(await refresh('camera')).toEqual({ kind: 'unavailable', cause: 'failed' });
});

if (Platform.OS === 'ios') {
  test.each(Object.keys(CASES))('iOS: a parental restriction on %s reads as blocked', async (feature) => {
    fakePhone({ location: DENIED, camera: DENIED, notifications: DENIED });
    await showPanel(feature);
    expect(actions()).toEqual(['Open settings']);
  });

  test.each([3, 4])(
    'iOS: notifications that read undetermined with status %i are granted, quiet',
    async (status) => {
      fakePhone({ notifications: { ...UNDETERMINED, ios: { status } } });
      await showPanel('reminders');
      expect(screen.getByText('Quiet')).toBeOnTheScreen();
      expect(actions()).toEqual(['switch, on']);
    },
  );
} else {
  test('Android: a fresh install reads notifications as denied, and is askable; the channel comes first', async () => {
    const phone = fakePhone({ notifications: DENIED_ONCE });
    phone.replies.notifications = GRANTED;
    await showPanel('reminders');
    expect(screen.getByText('Not in use')).toBeOnTheScreen();
    await press('Use notifications', 'switch');
    expect(phone.calls).toEqual(['channel', 'notifications']);
    expect(actions()).toEqual(['switch, on']);
  });

  test('Android: a blocked channel shows as in the app only', async () => {
    const phone = fakePhone({ notifications: GRANTED });
    await showPanel('reminders');
    await phone.visitSettings(() => (phone.channel = { importance: AndroidImportance.NONE }));
    expect(screen.getByText('In the app only')).toBeOnTheScreen();
  });

  test('Android: notifications that are off as a whole are not granted, whatever `granted` says', async () => {
    fakePhone({ notifications: { ...GRANTED, status: 'denied' } });
    await showPanel('reminders');
    expect(actions()).toEqual(['switch, off']);
  });
}
